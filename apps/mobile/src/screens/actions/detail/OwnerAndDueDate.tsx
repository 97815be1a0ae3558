import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { SummaryFields } from '../../../components';
import { useAppSelector, useLabelContext } from '../../../hooks';
import { getUserName } from '../../../i18n/labelContext';
import { selectActionsToReassign } from '../../../store';
import { useDueStatus } from '../useDueStatus';

export function OwnerAndDueDate({ action }: { action: CorrectiveAction }): ReactElement {
  const context = useLabelContext();
  const { t, formatDayAndDate } = context;
  const { overdueText } = useDueStatus(action);
  const needsNewOwner = useAppSelector((state) =>
    selectActionsToReassign(state).some(({ record }) => record.id === action.id),
  );
  return (
    <SummaryFields
      fields={[
        {
          label: t('actions.form.owner'),
          value: getUserName(context, action.owner_id),
          warning: needsNewOwner ? t('actions.unavailableUser') : null,
        },
        {
          label: t('actions.detail.due'),
          value: formatDayAndDate(action.due_date),
          warning: overdueText,
        },
      ]}
    />
  );
}
