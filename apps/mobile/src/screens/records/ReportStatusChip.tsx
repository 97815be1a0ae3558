import type { ReportStatus } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import type { Tone } from '../../theme';

const TONE_BY_STATUS: Record<ReportStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  in_review: 'warning',
  approved: 'success',
  rejected: 'danger',
  closed: 'neutral',
};

export function ReportStatusChip({ status }: { status: ReportStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`records.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
