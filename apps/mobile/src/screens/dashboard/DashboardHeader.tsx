import { useIsFocused } from '@react-navigation/native';
import { isReviewer } from '@toeboard/shared';
import dayjs from 'dayjs';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components';
import { useAppSelector, useCurrentTime } from '../../hooks';
import { joinDetails, useTerms } from '../../i18n';
import { selectConfig, selectUser } from '../../store';
import { createThemedStyles, radii, spacing } from '../../theme';
import { InsightsButton } from './InsightsButton';

/** The header does not scroll, so its text is limited to leave room for the content. */
const TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

function getDayPeriod(timeMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = dayjs(timeMs).hour();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function DashboardHeader(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const dayPeriod = getDayPeriod(useCurrentTime());
  const user = useAppSelector(selectUser);
  const config = useAppSelector(selectConfig);

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.greeting}>
        <AppText {...TEXT_LIMITS} style={styles.secondaryText}>
          {t(`dashboard.greeting.${dayPeriod}`)}
        </AppText>
        <AppText {...TEXT_LIMITS} role="heading" variant="title" style={styles.name}>
          {user.name}
        </AppText>
        <AppText {...TEXT_LIMITS} variant="caption" style={styles.secondaryText}>
          {joinDetails([config?.tenant.name, getTerm(user.role)])}
        </AppText>
      </View>
      {isReviewer(user.role) && <InsightsButton />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingBottom: 18,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
  greeting: { flex: 1 },
  name: { color: colors.onPrimary },
  secondaryText: { color: colors.onHeaderSecondary },
}));
