import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks';
import { spacing } from '../../theme';
import { CountTile } from './CountTile';
import { useCountTiles } from './useCountTiles';

export function CountTileGrid(): ReactElement {
  const tiles = useCountTiles();
  const isSingleColumn = useIsNarrowWindow();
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
