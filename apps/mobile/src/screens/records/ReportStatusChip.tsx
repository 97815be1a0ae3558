import type { ReportStatus } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import { TONE_BY_STATUS } from './statusTones';

export function ReportStatusChip({ status }: { status: ReportStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`records.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
