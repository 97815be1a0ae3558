import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, FormScreen, Notice, ScreenHeader } from '../../components';
import { useAppDispatch, useAppSelector, useRetryAdvice, useToast } from '../../hooks';
import type { RootStackScreenProps } from '../../navigation/types';
import { callBackend, selectIsOffline } from '../../store';
import { classifyPasswordFailure, type PasswordFailure } from './passwordErrors';
import { PasswordField, type PasswordFormValues } from './PasswordField';

export function ChangePasswordScreen({
  navigation,
}: RootStackScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const advice = useRetryAdvice();
  const isOffline = useAppSelector(selectIsOffline);
  const [failure, setFailure] = useState<Exclude<PasswordFailure, 'wrongPassword'> | null>(null);
  const { control, formState, handleSubmit, setError, setFocus } = useForm<PasswordFormValues>({
    defaultValues: { current_password: '', new_password: '', confirmation: '' },
  });

  async function changePassword({ confirmation, ...change }: PasswordFormValues): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    try {
      await dispatch(callBackend((backend, options) => backend.changePassword(change, options)));
    } catch (error) {
      const kind = classifyPasswordFailure(error);
      if (kind !== 'wrongPassword') return setFailure(kind);
      const message = t('profile.password.errors.wrongPassword');
      return setError('current_password', { message }, { shouldFocus: true });
    }
    showToast({
      variant: 'success',
      title: t('profile.password.changedTitle'),
      message: t('profile.password.changedMessage'),
    });
    if (navigation.isFocused()) navigation.goBack();
  }

  function submitForm(): void {
    if (!isOffline && !formState.isSubmitting) void handleSubmit(changePassword)();
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t('profile.password.title')} onBack={navigation.goBack} />}
      submitCount={formState.submitCount}
      footer={
        <Button
          label={t('profile.password.save')}
          isLoading={formState.isSubmitting}
          disabledReason={isOffline ? t('profile.password.offline') : undefined}
          onPress={submitForm}
        />
      }
    >
      {failure ? (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={t(`profile.password.failures.${failure}.title`)}
          message={t(`profile.password.failures.${failure}.message`, { advice })}
        />
      ) : (
        <Notice
          tone="info"
          icon="information-circle"
          message={t('profile.password.otherDevices')}
        />
      )}
      <PasswordField
        control={control}
        name="current_password"
        onSubmitEditing={() => setFocus('new_password')}
      />
      <PasswordField
        control={control}
        name="new_password"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <PasswordField control={control} name="confirmation" onSubmitEditing={submitForm} />
    </FormScreen>
  );
}
