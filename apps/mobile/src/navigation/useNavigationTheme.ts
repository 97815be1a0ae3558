import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme';

export function useNavigationTheme(): Theme {
  const { isDark, colors, tones } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: tones.info.foreground,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.badge,
      },
    }),
    [isDark, colors, tones],
  );
}
