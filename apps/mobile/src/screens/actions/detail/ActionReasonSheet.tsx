import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { ReasonSheet } from '../../../components';
import { useLabelContext } from '../../../hooks';
import { getUserName } from '../../../i18n/labelContext';
import { enqueueTransition } from '../../../store';

export interface ReasonRequest {
  transition: 'close' | 'reopen';
  /** The action as it was on screen when the sheet opened. */
  action: CorrectiveAction;
}

interface ActionReasonSheetProps extends ReasonRequest {
  onClose: () => void;
}

export function ActionReasonSheet({
  transition,
  action,
  onClose,
}: ActionReasonSheetProps): ReactElement {
  const { id, owner_id, status_version } = action;
  const context = useLabelContext();
  const { t, getTerm, getInlineTerm } = context;
  const terms = { action: getInlineTerm('action') };
  return (
    <ReasonSheet
      title={t(`actions.${transition}.title`, terms)}
      message={t(`actions.${transition}.message`, { name: getUserName(context, owner_id) })}
      confirmLabel={t(`actions.${transition}.confirm`, terms)}
      confirmVariant={transition === 'close' ? 'danger' : 'primary'}
      successTitle={t(`actions.${transition}.success`, { action: getTerm('action') })}
      buildCommand={(reason) =>
        enqueueTransition(id, { table: 'corrective_actions', transition, status_version, reason })
      }
      onClose={onClose}
    />
  );
}
