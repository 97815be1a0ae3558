import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useDevice } from '../../hooks';
import { CrashScreen } from './CrashScreen';
import { ErrorBoundary } from './ErrorBoundary';

/**
 * A restart mounts the screens again, starting from the Dashboard. The store lives outside React,
 * so it keeps the drafts, unsaved ones too, and goes on sending the queue.
 */
export function AppErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { logError } = useDevice();

  function renderFallback(restartApp: () => void): ReactElement {
    const footer = <Button icon="refresh" label={t('common.crash.restart')} onPress={restartApp} />;
    return <CrashScreen footer={footer} />;
  }

  return (
    <ErrorBoundary onError={logError} renderFallback={renderFallback}>
      {children}
    </ErrorBoundary>
  );
}
