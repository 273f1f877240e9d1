import { addsVat } from '@lukluk/domain/money/vat';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { LARGEST_FONT_SCALE } from '../../theme/tokens';
import { cardTextHeight, columnsIn, PRODUCT_CARD, PRODUCT_LINE } from './measures';
import { ProductCard } from './ProductCard';
import { ProductLine } from './ProductLine';
import { PRODUCT_ROW, ProductRow } from './ProductRow';

function kindOfTile(shop) {
  if (!shop) return { Tile: ProductRow, ...PRODUCT_ROW };
  if (shop.layout === 'list') return { Tile: ProductLine, ...PRODUCT_LINE };
  return { Tile: ProductCard, ...PRODUCT_CARD, height: cardTextHeight(addsVat(shop)) };
}

/**
 * How products fill a width: `{ Tile, count, width, height }`, in a shop's chosen layout or, with no
 * shop, as rows. Knowing the height lets a list jump to any place without drawing what lies before.
 */
export function useTiles(shop, width) {
  const fontScale = Math.min(Math.max(1, useWindowDimensions().fontScale), LARGEST_FONT_SCALE);
  return useMemo(() => {
    const { Tile, pictureRatio = 0, height, ...fit } = kindOfTile(shop);
    const columns = columnsIn(width, fit);
    return { Tile, ...columns, height: columns.width * pictureRatio + height * fontScale };
  }, [shop, width, fontScale]);
}
