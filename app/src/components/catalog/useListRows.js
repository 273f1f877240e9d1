import { useMemo, useState } from 'react';
import { TILE_GAP } from './measures';
import { inRowsOf } from './TileRow';

export const LEADING_PARTS = ['banner', 'pinned', 'header'];

function rowsOf(products, columns) {
  const near = products.filter(({ match }) => match === 'near');
  const others = products.filter(({ match }) => match !== 'near');
  const rows = [...LEADING_PARTS, ...inRowsOf(columns, others)];
  return near.length > 0 ? [...rows, 'closeMatches', ...inRowsOf(columns, near)] : rows;
}

function layOut(rows, heightOf) {
  let end = 0;
  return rows.map((row, index) => {
    const layout = { index, offset: end, length: heightOf(row) };
    end += layout.length;
    return layout;
  });
}

/**
 * The rows of a <ProductList>, and where each lies. A row is an array of products, whose height is
 * known, or the name of a part, which `measurePart` measures.
 */
export function useListRows(products, tiles) {
  const [partHeights, setPartHeights] = useState({ banner: 0 });
  const rows = useMemo(() => rowsOf(products ?? [], tiles.count), [products, tiles.count]);
  const layouts = useMemo(
    () =>
      layOut(rows, (row) =>
        Array.isArray(row) ? tiles.height + TILE_GAP : (partHeights[row] ?? 0),
      ),
    [rows, tiles.height, partHeights],
  );

  const measurePart = (part) => (event) => {
    const { width, height } = event.nativeEvent.layout;
    // On the web, a screen that is out of view measures nothing.
    if (width > 0) setPartHeights((known) => ({ ...known, [part]: height }));
  };
  return {
    rows,
    getItemLayout: (_, index) => layouts[index],
    measurePart,
    bannerHeight: partHeights.banner,
  };
}
