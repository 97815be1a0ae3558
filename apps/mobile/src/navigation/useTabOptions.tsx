import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components';
import { useAppSelector } from '../hooks';
import { useTerms } from '../i18n';
import { selectFailedRecordIds } from '../store';
import { fontFamilies, sizes, typography, useTheme } from '../theme';
import type { TabParamList } from './types';

const MAX_TAB_COUNT = 5;
const TAB_PADDING = 5;
const LABEL_OVERFLOW = 3;
const SMALL_LABEL_WINDOW_WIDTH = 360;

const ICON_BY_TAB = {
  Dashboard: 'home',
  Records: 'documents',
  Inspections: 'clipboard',
  Sync: 'cloud-upload',
  Profile: 'person',
} as const;

/** A label may be slightly wider than its tab, or "Inspecciones" would be cut short. */
function getLabelStyle(windowWidth: number): TextStyle {
  return {
    ...typography.tab,
    ...(windowWidth <= SMALL_LABEL_WINDOW_WIDTH && { fontSize: 11, letterSpacing: -0.2 }),
    minWidth: windowWidth / MAX_TAB_COUNT + 2 * LABEL_OVERFLOW,
    marginHorizontal: -(TAB_PADDING + LABEL_OVERFLOW),
  };
}

export function useTabOptions(): (tabName: keyof TabParamList) => BottomTabNavigationOptions {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const failedCount = useAppSelector((state) => selectFailedRecordIds(state).length);

  return function getTabOptions(tabName) {
    const title = tabName === 'Inspections' ? getTerm('inspections') : t(`common.tabs.${tabName}`);
    const icon = ICON_BY_TAB[tabName];
    const hasBadge = tabName === 'Sync' && failedCount > 0;
    return {
      title,
      headerShown: false,
      tabBarAccessibilityLabel: hasBadge
        ? t('common.syncTabWithFailures', { count: failedCount })
        : title,
      tabBarBadge: hasBadge ? failedCount : undefined,
      tabBarBadgeStyle: { fontFamily: fontFamilies.semiBold },
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
      ),
      tabBarInactiveTintColor: colors.textSecondary,
      // The bar has a fixed height. At large text sizes, iOS magnifies a tab on long press.
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: getLabelStyle(width),
      tabBarStyle: { height: sizes.tabBar + insets.bottom },
    };
  };
}
