import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { CountTile } from './CountTile';
import { useCountTiles } from './useCountTiles';

/** In points at the default text size. Below it, the labels of two columns would wrap. */
const MIN_TWO_COLUMN_WIDTH = 340;

export function CountTileGrid(): ReactElement {
  const tiles = useCountTiles();
  const { width, fontScale } = useWindowDimensions();
  const isSingleColumn = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const unpairedIndex = tiles.length % 2 === 1 ? tiles.length - 1 : null;
  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) => (
        <CountTile key={tile.label} {...tile} isWide={isSingleColumn || index === unpairedIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
