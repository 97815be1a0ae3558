import type { ActionStatus } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import { TONE_BY_STATUS } from '../records/statusTones';

export function ActionStatusChip({ status }: { status: ActionStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`actions.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
