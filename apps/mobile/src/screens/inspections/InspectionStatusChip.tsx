import type { InspectionStatus } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import type { Tone } from '../../theme';

const TONE_BY_STATUS: Record<InspectionStatus, Tone> = {
  planned: 'info',
  in_progress: 'warning',
  overdue: 'danger',
  completed: 'success',
  cancelled: 'neutral',
};

export function InspectionStatusChip({ status }: { status: InspectionStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`inspections.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
