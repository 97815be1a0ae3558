import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactColumns } from '../../../components';
import { useFormatters } from '../../../i18n';
import { useDueStatus } from '../useDueStatus';
import { useUserNames } from '../useUserNames';

export function OwnerAndDueDate({ action }: { action: CorrectiveAction }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndDate } = useFormatters();
  const getUserName = useUserNames();
  const { overdueText } = useDueStatus(action);
  return (
    <FactColumns
      facts={[
        { label: t('actions.form.owner'), value: getUserName(action.owner_id) },
        {
          label: t('actions.detail.due'),
          value: formatDayAndDate(action.due_date),
          warning: overdueText,
        },
      ]}
    />
  );
}
