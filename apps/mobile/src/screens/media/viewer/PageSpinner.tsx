import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { mediaColors } from '../../../theme';

export function PageSpinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={mediaColors.foreground}
      style={StyleSheet.absoluteFill}
    />
  );
}
