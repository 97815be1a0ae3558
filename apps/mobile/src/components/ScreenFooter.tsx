import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBottomInset, useIsTabScreen } from '../hooks/useBottomInset';
import { useToastClearance } from '../hooks/useToastClearance';
import { createThemedStyles, sizes, spacing } from '../theme';

/** Holds a screen's main action. It is a bar of its own unless it sits on the tab bar. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isTabScreen = useIsTabScreen();
  const bottomInset = useBottomInset();
  const [height, setHeight] = useState(sizes.button + 2 * spacing.md + bottomInset);
  useToastClearance(isTabScreen ? height + sizes.tabBar : height - bottomInset);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.footer,
        !isTabScreen && styles.bar,
        { paddingBottom: bottomInset + spacing.md },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
}));
