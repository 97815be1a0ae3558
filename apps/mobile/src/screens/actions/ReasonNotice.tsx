import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { Notice } from '../../components';
import { useLabelContext } from '../../hooks';
import { getUserName } from '../../i18n/labelContext';

/** Why the action was reopened, or closed without being done, while it has that status. */
export function ReasonNotice({ action }: { action: CorrectiveAction }): ReactElement | null {
  const context = useLabelContext();
  const { t } = context;
  const lastEvent = action.status_events.at(-1);
  if (!lastEvent?.reason || lastEvent.transition === 'complete') return null;

  const name = getUserName(context, lastEvent.actor_id);
  return action.status === 'reopened' ? (
    <Notice
      tone="warning"
      icon="arrow-undo"
      title={t('actions.detail.reopenedBy', { name })}
      message={lastEvent.reason}
    />
  ) : (
    <Notice
      tone="neutral"
      title={t('actions.detail.closedBy', { name })}
      message={lastEvent.reason}
    />
  );
}
