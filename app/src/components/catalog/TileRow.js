import { StyleSheet, View } from 'react-native';
import { TILE_GAP } from './measures';

export const inRowsOf = (count, items) =>
  Array.from({ length: Math.ceil(items.length / count) }, (_, row) =>
    items.slice(row * count, (row + 1) * count),
  );

/** `row` comes from `useTileRows`. */
export function TileRow({ row: { Tile, tiles, height, gap, ...ends }, style }) {
  return (
    <View style={[styles.row, { height: height + gap, paddingBottom: gap }, style]}>
      {tiles.map((tile) => (
        <Tile key={tile.product.id} {...tile} {...ends} />
      ))}
    </View>
  );
}

/** A few rows, all drawn at once. */
export function TileRows({ rows }) {
  return (
    <View>
      {rows.map((row) => (
        <TileRow key={row.tiles[0].product.id} row={row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: TILE_GAP } });
