import { LIMITS, type PasswordChange } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';
import { findPasswordFieldError } from './passwordErrors';

export interface PasswordFormValues extends PasswordChange {
  confirmation: string;
}

interface PasswordFieldProps {
  control: Control<PasswordFormValues>;
  name: keyof PasswordFormValues;
  onSubmitEditing: () => void;
}

export function PasswordField({
  control,
  name,
  onSubmitEditing,
}: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const minLength = LIMITS.passwordMinLength;

  function validateField(value: string, values: PasswordFormValues): true | string {
    if (name === 'confirmation')
      return value === values.new_password || t('profile.password.errors.mismatch');
    const fieldError = findPasswordFieldError(name, values);
    return fieldError === null || t(`profile.password.errors.${fieldError}`, { minLength });
  }

  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: validateField }}
      render={({ field, fieldState }) => (
        <TextField
          isPassword
          ref={field.ref}
          label={t(`profile.password.fields.${name}`)}
          hint={name === 'new_password' ? t('profile.password.hint', { minLength }) : undefined}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={onSubmitEditing}
          autoComplete={name === 'current_password' ? 'current-password' : 'new-password'}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.textLength}
          enterKeyHint={name === 'confirmation' ? 'done' : 'next'}
          submitBehavior="submit"
        />
      )}
    />
  );
}
