import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The padding that clears the home indicator. In a tab, the tab bar already clears it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}
