import { StyleSheet, View } from 'react-native';
import { TILE_GAP } from './measures';

export const inRowsOf = (count, items) =>
  Array.from({ length: Math.ceil(items.length / count) }, (_, row) =>
    items.slice(row * count, (row + 1) * count),
  );

/** `row` comes from `useTileRows`. */
export function TileRow({ row: { Tile, tiles, height, gap, ...ends } }) {
  return (
    <View style={[styles.row, { paddingBottom: gap }]}>
      {tiles.map((tile) => (
        <View key={tile.product.id} style={{ width: tile.size.width, height }}>
          <Tile {...tile} {...ends} />
        </View>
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
