import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../FormField';
import { InputValue } from '../InputValue';
import { Select } from './Select';
import type { SelectProps } from './selectProps';

export function SelectField<Value extends string>({
  hint,
  error,
  style,
  ...selectProps
}: FormFieldProps & SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { label, options, value } = selectProps;
  return (
    <FormField label={label} hint={hint} error={error} style={style}>
      <Select {...selectProps}>
        <InputValue
          text={options.find((option) => option.value === value)?.label}
          placeholder={t('common.choose')}
          trailingIcon="chevron-down"
          isInvalid={error !== undefined}
        />
      </Select>
    </FormField>
  );
}
