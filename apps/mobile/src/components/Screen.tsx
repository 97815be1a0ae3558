import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles, spacing } from '../theme';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  header?: ReactNode;
  /** The main action, pinned under the content. */
  footer?: ReactElement;
  /** Pass false when the child is a list, which scrolls and pads its own content. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);
  return (
    <View style={styles.screen}>
      {header}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  fixedContent: { flex: 1 },
}));
