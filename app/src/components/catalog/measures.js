export const SHOP_HEADER = {
  narrow: { logo: 44, coverRatio: 1 / 4, tallestCover: 160 },
  wide: { logo: 84, height: 128, heightWithCover: 184, coverShare: 0.5, fadeShare: 0.3 },
};

export const wideHeaderHeight = ({ coverUrl }) =>
  coverUrl ? SHOP_HEADER.wide.heightWithCover : SHOP_HEADER.wide.height;

export const SIDEBAR_WIDTH = 240;
export const TILE_GAP = 12;

export const CATEGORY_TILE = {
  minWidth: 84,
  maxWidth: 136,
  picture: 40,
  pillPicture: 30,
  wideMinWidth: 120,
  widePicture: 56,
};

export const PRODUCT_CARD = {
  minWidth: 156,
  minColumns: 2,
  pictureRatio: 0.76,
  inset: 6,
  textInset: 6,
};

export const PRODUCT_ROW = { minWidth: 340, height: 124 };

export const PRODUCT_LINE = {
  minHeight: 60,
  padding: 22,
  picture: 44,
  indent: 14,
  // The indent, and the room for quick add.
  frame: 78,
  gap: 10,
  // The least room in which a name still reads: alone, above its shop's, and in a table.
  leastName: { alone: 100, aboveShop: 220, inTable: 320 },
  columns: { shop: 200, stock: 160, price: 216 },
};

export const PRODUCT_PAGE = {
  barLogo: 36,
  gallery: { wideShare: 0.46, ratio: 0.9, maxHeight: 500 },
};

export function galleryBox(contentWidth, isWide) {
  const { wideShare, ratio, maxHeight } = PRODUCT_PAGE.gallery;
  const width = isWide ? Math.round(contentWidth * wideShare) : contentWidth;
  return { width, height: isWide ? width * ratio : Math.min(width * ratio, maxHeight) };
}

export const evenColumns = (width, count) => ({
  count,
  width: (width - (count - 1) * TILE_GAP) / count,
});

/** How many tiles fit side by side, and how wide that makes each. */
export const columnsIn = (width, { minWidth, minColumns = 1 }) =>
  evenColumns(width, Math.max(minColumns, Math.floor((width + TILE_GAP) / (minWidth + TILE_GAP))));
