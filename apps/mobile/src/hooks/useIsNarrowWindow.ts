import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const NARROW_WINDOW_WIDTH = 340;

/** True on a small phone or with large text, where a row holds less than usual. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
