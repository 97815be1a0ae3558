import type { ActionStatus } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import type { Tone } from '../../theme';

const TONE_BY_STATUS: Record<ActionStatus, Tone> = {
  open: 'info',
  done_pending_verification: 'warning',
  closed: 'neutral',
  reopened: 'accent',
};

export function ActionStatusChip({ status }: { status: ActionStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`actions.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
