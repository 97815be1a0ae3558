import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { AppText } from './AppText';

interface LoadingStateProps {
  message?: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const label = message ?? t('common.loading');
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={tones.info.foreground} />
      <AppText tone="neutral">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
