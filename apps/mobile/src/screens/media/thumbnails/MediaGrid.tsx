import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../../theme';

/** The window width that one column needs, at the default text size, for its labels to fit. */
const MIN_COLUMN_WIDTH = 90;
const MIN_COLUMN_COUNT = 2;

/** Lays out each non-null child in a square cell. Larger text gets fewer, larger cells. */
export function MediaGrid({ children }: PropsWithChildren): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / fontScale / MIN_COLUMN_WIDTH));
  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), (child) => (
        // Rounding down keeps floating-point error from wrapping a row's last cell.
        <View style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
          <View style={styles.tile}>{child}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.input },
});
