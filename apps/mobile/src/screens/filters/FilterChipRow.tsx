import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** One line of chips. It scrolls to the edges of the screen when they do not fit. */
export function FilterChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
