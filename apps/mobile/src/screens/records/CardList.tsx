import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset, usePullToRefresh } from '../../hooks';
import { spacing } from '../../theme';

interface CardListRow {
  id: string;
  /** A view is recycled only for a row of the same type. */
  type: string;
}

interface CardListProps<Row> {
  rows: Row[];
  /** Views are recycled, so a row must hold no state of its own. Its dialogs belong to the screen. */
  renderRow: (row: Row) => ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
  ref?: Ref<FlashListRef<Row>>;
}

/** FlashList's default anchors the old first row, which leaves a new first row scrolled out of view. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** A virtualised list of cards, with pull to refresh. */
export function CardList<Row extends CardListRow>({
  rows,
  renderRow,
  header,
  emptyState,
  footer,
  onEndReached,
  ref,
}: CardListProps<Row>): ReactElement {
  const refreshControl = usePullToRefresh();
  const paddingBottom = spacing.xs + useBottomInset();
  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* The gap before this view spaces the first row, and is absent when `header` is empty. */}
          <View />
        </View>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
