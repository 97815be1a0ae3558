import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PHONE_INSETS } from '../phoneMetrics';

/** Replaces `SafeAreaProvider`, which measures zero insets in a desktop browser. */
export function PhoneSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
