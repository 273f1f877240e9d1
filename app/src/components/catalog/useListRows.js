import { startTransition, useMemo, useState } from 'react';

export const LEADING_PARTS = ['banner', 'pinned', 'header'];

export const isPart = (row) => typeof row === 'string';

function rowsOf(products, arrange) {
  const near = products.filter(({ match }) => match === 'near');
  const others = products.filter(({ match }) => match !== 'near');
  const rows = [...LEADING_PARTS, ...arrange(others)];
  return near.length > 0 ? [...rows, 'closeMatches', ...arrange(near)] : rows;
}

function layOut(rows, partHeights) {
  let end = 0;
  return rows.map((row, index) => {
    const length = isPart(row) ? (partHeights[row] ?? 0) : row.height + row.gap;
    const layout = { index, offset: end, length };
    end += length;
    return layout;
  });
}

/** How many rows after the leading parts begin within `room`, before any part is measured. */
export const countFilling = (rows, room) =>
  layOut(rows.slice(LEADING_PARTS.length), {}).filter(({ offset }) => offset < room).length;

/**
 * The rows of a <ProductList>, and where each lies. A row is a TileRow from `arrange`, whose height
 * is known, or the name of a part, which `measurePart` measures.
 */
export function useListRows(products, arrange) {
  const [partHeights, setPartHeights] = useState({ banner: 0 });
  const rows = useMemo(() => rowsOf(products ?? [], arrange), [products, arrange]);
  const layouts = useMemo(() => layOut(rows, partHeights), [rows, partHeights]);

  const measurePart = (part) => (event) => {
    const { width, height } = event.nativeEvent.layout;
    // On the web, a screen that is out of view measures nothing.
    if (width > 0) startTransition(() => setPartHeights((known) => ({ ...known, [part]: height })));
  };
  return {
    rows,
    getItemLayout: (_, index) => layouts[index],
    measurePart,
    bannerHeight: partHeights.banner,
  };
}
