import { credentialsSchema, LIMITS, type Credentials } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Button, Notice, SessionEndedNotice, TextField } from '../../components';
import { useRuntime } from '../../hooks';
import type { EndedSession } from '../../store';
import { classifySignInError, type SignInErrorKind } from './classifySignInError';

export interface SignInFormProps {
  endedSession: EndedSession | null;
}

const CREDENTIAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: LIMITS.textLength,
} as const;

function validateField(name: keyof Credentials, value: string): boolean {
  return credentialsSchema.shape[name].safeParse(value).success;
}

export function SignInForm({ endedSession }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [errorKind, setErrorKind] = useState<SignInErrorKind | null>(null);
  const { control, formState, handleSubmit, setFocus } = useForm<Credentials>({
    defaultValues: { email: endedSession?.email ?? '', password: '' },
  });

  const submitForm = handleSubmit(async (credentials) => {
    Keyboard.dismiss();
    setErrorKind(null);
    try {
      await runtime.signIn(credentials);
    } catch (error) {
      const kind = classifySignInError(error);
      setErrorKind(kind);
      AccessibilityInfo.announceForAccessibility(t(`auth.errors.${kind}.title`));
    }
  });

  return (
    <>
      {errorKind && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={t(`auth.errors.${errorKind}.title`)}
          message={t(`auth.errors.${errorKind}.message`)}
        />
      )}
      {!errorKind && endedSession && <SessionEndedNotice reason={endedSession.reason} />}
      <Controller
        control={control}
        name="email"
        rules={{ validate: (value) => validateField('email', value) }}
        render={({ field, fieldState }) => (
          <TextField
            {...CREDENTIAL_INPUT_PROPS}
            ref={field.ref}
            label={t('auth.email')}
            value={field.value}
            error={fieldState.error && t('auth.emailRequired')}
            onChangeText={field.onChange}
            onSubmitEditing={() => setFocus('password')}
            autoComplete="username"
            inputMode="email"
            enterKeyHint="next"
            submitBehavior="submit"
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        rules={{ validate: (value) => validateField('password', value) }}
        render={({ field, fieldState }) => (
          <TextField
            {...CREDENTIAL_INPUT_PROPS}
            isPassword
            ref={field.ref}
            label={t('auth.password')}
            value={field.value}
            error={fieldState.error && t('auth.passwordRequired')}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
            autoComplete="current-password"
            enterKeyHint="go"
          />
        )}
      />
      <Button
        label={t('auth.signIn')}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
