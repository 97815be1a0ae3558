import type { Module } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, type FormFieldProps } from '../../components';
import { useAppSelector } from '../../hooks';
import { isAssignable, selectConfig } from '../../store';

interface UserSelectFieldProps extends FormFieldProps {
  module: Module;
  value: string | null;
  onChange: (userId: string) => void;
}

/** Lists the active users whose role has `module`, and the selected user in any case. */
export function UserSelectField({ module, ...fieldProps }: UserSelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const config = useAppSelector(selectConfig);
  const users = config?.users ?? [];
  const selectedUser = users.find(({ id }) => id === fieldProps.value);

  const options = users
    .filter((user) => isAssignable(user, module, config) || user === selectedUser)
    .map(({ id, name }) => ({ value: id, label: name }));
  const hasLostAccess = selectedUser !== undefined && !isAssignable(selectedUser, module, config);
  return (
    <SelectField
      {...fieldProps}
      options={options}
      hint={hasLostAccess ? t('actions.unavailableUser') : fieldProps.hint}
    />
  );
}
