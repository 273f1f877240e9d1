import { rowsByPhotos } from '@lukluk/domain/catalog/arrangement';
import { labelOf } from '@lukluk/domain/catalog/labels';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLanguage } from '../../stores/preferences';
import { LARGEST_FONT_SCALE } from '../../theme/tokens';
import { columnsIn, PRODUCT_CARD, PRODUCT_ROW, TILE_GAP } from './measures';
import { ProductCard } from './ProductCard';
import { ProductLine } from './ProductLine';
import { ProductRow } from './ProductRow';
import { cardSize, lineSize, rowSize } from './tileSizes';

/**
 * @typedef {object} TileRow
 * @property {Function} Tile the component that draws each of `tiles`
 * @property {object[]} tiles its props: `product`, `label`, `size` and `namesShop`
 * @property {number} height
 * @property {number} gap the room under it. Lines have none between them, and read as one card.
 * @property {boolean} isFirst no line is joined to its top
 * @property {boolean} isLast nor to its foot
 */

/** A product's tile is made once, so that the next page of a long list draws no earlier one again. */
function kindOfTile(Tile, sizeOf, setting) {
  const made = new WeakMap();
  function tileOf(product) {
    if (!made.has(product)) {
      const label = labelOf(setting.language, product);
      const size = { width: setting.width, ...sizeOf(product, label, setting) };
      made.set(product, { product, label, size, namesShop: setting.namesShop });
    }
    return made.get(product);
  }
  return { Tile, tileOf };
}

function arranger({ layout, width, cardWidth, ...reader }) {
  const setting = { ...reader, namesShop: !layout };
  const [Pictured, picturedSize, fit] = layout
    ? [ProductCard, cardSize, PRODUCT_CARD]
    : [ProductRow, rowSize, PRODUCT_ROW];
  const columns = cardWidth ? { count: Infinity, width: cardWidth } : columnsIn(width, fit);
  const pictured = kindOfTile(Pictured, picturedSize, { ...setting, width: columns.width });
  const line = kindOfTile(ProductLine, lineSize, { ...setting, width });

  const split = (products) =>
    layout === 'list'
      ? products.map((product) => ({ isPictured: false, products: [product] }))
      : rowsByPhotos(products, columns.count);

  return (products) =>
    split(products).map((row, at, rows) => {
      const { Tile, tileOf } = row.isPictured ? pictured : line;
      const tiles = row.products.map(tileOf);
      const endsAt = (other) => !other || other.isPictured || row.isPictured;
      const [isFirst, isLast] = [endsAt(rows[at - 1]), endsAt(rows[at + 1])];
      const height = Math.ceil(Math.max(...tiles.map(({ size }) => size.height)));
      return { Tile, tiles, height, gap: isLast ? TILE_GAP : 0, isFirst, isLast };
    });
}

/**
 * Returns a function that lays products out as TileRows across `width`. `layout` is their shop's;
 * with none they are of many shops. With `cardWidth`, cards go into one row, however long.
 */
export function useTileRows({ layout, width, cardWidth }) {
  const language = useLanguage();
  const fontScale = Math.min(Math.max(1, useWindowDimensions().fontScale), LARGEST_FONT_SCALE);
  return useMemo(
    () => arranger({ layout, width, cardWidth, language, fontScale }),
    [layout, width, cardWidth, language, fontScale],
  );
}
