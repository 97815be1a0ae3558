import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 740;

/** True on a small phone, where decoration would push the content off the screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
