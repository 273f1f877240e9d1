import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../kit';
import { TILE_GAP } from './measures';

const SKELETON_FADES = [1, 0.6, 0.3];

export const inRowsOf = (count, items) =>
  Array.from({ length: Math.ceil(items.length / count) }, (_, row) =>
    items.slice(row * count, (row + 1) * count),
  );

/** `tiles` comes from `useTiles`. */
export function TileRow({ products, tiles: { Tile, width, height } }) {
  return (
    <View style={styles.row}>
      {products.map((product) => (
        <View key={product.id} style={{ width, height }}>
          <Tile product={product} width={width} />
        </View>
      ))}
    </View>
  );
}

/** A few products, all drawn at once. */
export function TileRows({ products, tiles }) {
  return (
    <View>
      {inRowsOf(tiles.count, products).map((row) => (
        <TileRow key={row[0].id} products={row} tiles={tiles} />
      ))}
    </View>
  );
}

export function TileSkeletons({ tiles: { count, width, height } }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {SKELETON_FADES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          {Array.from({ length: count }, (_, column) => (
            <Skeleton key={column} width={width} height={height} radius="lg" />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
