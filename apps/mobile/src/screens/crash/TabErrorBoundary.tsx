import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components';
import { useDevice } from '../../hooks';
import { CrashScreen } from './CrashScreen';
import { ErrorBoundary } from './ErrorBoundary';

/**
 * A restart opens a tab, so it cannot escape a tab that always crashes. This boundary keeps the
 * other tabs and New report usable.
 */
export function TabErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { logError } = useDevice();
  const navigation = useNavigation();

  function renderFallback(remountTab: () => void): ReactElement {
    const footer = (
      <ButtonRow>
        <Button
          variant="tinted"
          label={t('common.newReport')}
          onPress={() => navigation.navigate('NewReport')}
        />
        <Button label={t('common.tryAgain')} onPress={remountTab} />
      </ButtonRow>
    );
    return <CrashScreen footer={footer} />;
  }

  return (
    <ErrorBoundary onError={logError} renderFallback={renderFallback}>
      {children}
    </ErrorBoundary>
  );
}
