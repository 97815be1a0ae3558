import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { EmptyState, Screen, ScreenHeader } from '../../components';

interface CrashScreenProps {
  footer: ReactElement;
}

export function CrashScreen({ footer }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t('common.crash.title');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Screen header={<ScreenHeader title={t('auth.appName')} />} footer={footer}>
      <EmptyState
        icon="construct"
        tone="warning"
        title={title}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}
