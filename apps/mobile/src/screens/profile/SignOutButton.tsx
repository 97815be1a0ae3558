import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, ConfirmDialog } from '../../components';
import { useRuntime, useToast } from '../../hooks';
import { useUnsentWork } from './useUnsentWork';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runtime = useRuntime();
  const unsentWork = useUnsentWork();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'signing_out'>('idle');
  const hasUnsentWork = unsentWork.length > 0;
  // The queue can finish draining while the dialog is open.
  if (status === 'confirming' && !hasUnsentWork) setStatus('idle');

  function signOut(): void {
    setStatus('signing_out');
    runtime.signOut().catch(() => {
      setStatus('idle');
      showToast({ variant: 'error', message: t('profile.signOutFailed') });
    });
  }

  return (
    <>
      <AppText variant="caption" tone="neutral" style={styles.hint}>
        {t('profile.signOutHint')}
      </AppText>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('profile.signOut')}
        isLoading={status === 'signing_out'}
        onPress={hasUnsentWork ? () => setStatus('confirming') : signOut}
      />
      <ConfirmDialog
        isVisible={status === 'confirming'}
        title={t('profile.unsent.title')}
        message={t('profile.unsent.message')}
        items={unsentWork}
        confirmLabel={t('profile.unsent.confirm')}
        cancelLabel={t('profile.unsent.cancel')}
        onConfirm={signOut}
        onCancel={() => setStatus('idle')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
