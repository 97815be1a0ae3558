import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme';

interface DoubleTapGuardProps {
  /** Must change whenever the buttons are replaced, and when a sheet over them opens or closes. */
  contentKey: string | number;
  /** For a button that appears in the position of the one that opened its screen. */
  isInitiallyBlocked?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Ignores touches briefly after `contentKey` changes or the screen regains focus, so that the second
 * tap of a double tap cannot press a button that the first one revealed.
 */
export function DoubleTapGuard({
  contentKey,
  isInitiallyBlocked = false,
  style,
  children,
}: DoubleTapGuardProps): ReactElement {
  const isFocused = useIsFocused();
  const currentKey = `${contentKey}:${isFocused}`;
  const [state, setState] = useState({ key: currentKey, isBlocked: isInitiallyBlocked });
  // Set during render, so that no frame shows the new buttons unblocked.
  if (state.key !== currentKey) setState({ key: currentKey, isBlocked: true });

  useEffect(() => {
    if (!state.isBlocked) return;
    const timer = setTimeout(
      () => setState({ ...state, isBlocked: false }),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [state]);

  return (
    // Fabric would otherwise reparent the children each time that `pointerEvents` changes.
    <View collapsable={false} style={[styles.guard, style, state.isBlocked && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guard: { gap: spacing.sm },
  blocked: { pointerEvents: 'none' },
});
