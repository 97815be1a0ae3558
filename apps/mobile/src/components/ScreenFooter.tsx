import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useBottomInset, useIsTabScreen } from '../hooks/useBottomInset';
import { createThemedStyles, spacing } from '../theme';

/** Holds a screen's main action. It is a bar of its own unless it sits on the tab bar. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isTabScreen = useIsTabScreen();
  const paddingBottom = useBottomInset() + spacing.md;
  return (
    <View style={[styles.footer, !isTabScreen && styles.bar, { paddingBottom }]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
}));
