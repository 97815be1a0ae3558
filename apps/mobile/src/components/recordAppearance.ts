import type { RecordKind } from '../store';
import type { IconAppearance } from './IconDisc';

export const RECORD_APPEARANCE: Record<RecordKind, IconAppearance> = {
  incident: { icon: 'medkit', tone: 'danger' },
  near_miss: { icon: 'warning', tone: 'warning' },
  observation: { icon: 'eye', tone: 'info' },
  action: { icon: 'hammer', tone: 'accent' },
  inspection: { icon: 'clipboard', tone: 'success' },
};

const UNCACHED_RECORD_APPEARANCE: IconAppearance = { icon: 'document', tone: 'neutral' };

/** `kind` is undefined for unsent work whose record is no longer cached. */
export function getRecordAppearance(kind: RecordKind | undefined): IconAppearance {
  return kind ? RECORD_APPEARANCE[kind] : UNCACHED_RECORD_APPEARANCE;
}
