import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components';
import { useDevice } from '../../hooks';

export function AppVersion(): ReactElement {
  const { t } = useTranslation();
  const { buildNumber } = useDevice();
  return (
    <AppText selectable variant="captionStrong" tone="neutral" style={styles.text}>
      {buildNumber === null
        ? t('profile.version', { version })
        : t('profile.versionWithBuild', { version, buildNumber })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
