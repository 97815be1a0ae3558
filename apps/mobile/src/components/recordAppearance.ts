import type { ReportType } from '@toeboard/shared';
import type { IconAppearance } from './IconDisc';

/** Each kind is also the terminology key of its name. */
export type RecordKind = ReportType | 'action' | 'inspection';

export const RECORD_APPEARANCE: Record<RecordKind, IconAppearance> = {
  incident: { icon: 'medkit', tone: 'danger' },
  near_miss: { icon: 'warning', tone: 'warning' },
  observation: { icon: 'eye', tone: 'info' },
  action: { icon: 'hammer', tone: 'accent' },
  inspection: { icon: 'clipboard', tone: 'success' },
};
