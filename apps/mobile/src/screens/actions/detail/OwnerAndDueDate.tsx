import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { SummaryFields } from '../../../components';
import { useLabelContext } from '../../../hooks';
import { getUserName } from '../../../i18n/labelContext';
import { useDueStatus } from '../useDueStatus';

export function OwnerAndDueDate({ action }: { action: CorrectiveAction }): ReactElement {
  const context = useLabelContext();
  const { t, formatDayAndDate } = context;
  const { overdueText } = useDueStatus(action);
  return (
    <SummaryFields
      fields={[
        { label: t('actions.form.owner'), value: getUserName(context, action.owner_id) },
        {
          label: t('actions.detail.due'),
          value: formatDayAndDate(action.due_date),
          warning: overdueText,
        },
      ]}
    />
  );
}
