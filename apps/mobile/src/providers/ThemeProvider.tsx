import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../hooks/usePreferences';
import { ThemeContext } from '../theme';
import { darkTheme, lightTheme } from '../theme/colors';
import { useDevice } from './DeviceContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useDevice();
  const preference = usePreferences().theme;
  const systemScheme = useColorScheme();
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;

  // These also run on mount, because Android resets both whenever it creates the activity.
  useEffect(() => appearance.setColorScheme(preference), [appearance, preference]);
  useEffect(() => appearance.setBackgroundColor(theme.colors.page), [appearance, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
