import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components';
import { useRuntime } from '../../hooks';

export function StorageErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={() => void runtime.start()} />}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.storage.errorTitle')}
        message={t('common.storage.errorMessage')}
      />
    </Screen>
  );
}
