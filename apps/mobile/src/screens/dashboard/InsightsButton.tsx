import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable, AppText, Icon } from '../../components';
import { useIsNarrowWindow } from '../../hooks';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';

/** Sits in the Dashboard's header, where it takes no room from the user's own work. */
export function InsightsButton(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <AppPressable
      aria-label={t('insights.title')}
      onPress={() => navigation.navigate('Insights')}
      style={styles.button}
    >
      <Icon name="stats-chart" color={colors.onPrimary} />
      {!isNarrowWindow && (
        <AppText variant="chip" maxFontSizeMultiplier={1.3} style={styles.label}>
          {t('insights.title')}
        </AppText>
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.headerControl,
  },
  label: { color: colors.onPrimary },
}));
