// The measures of a catalog. The app and the server's first screen both draw from these, so that
// nothing moves when the app takes over.

export const SHOP_HEADER = {
  narrow: { logo: 64, cover: 140 },
  wide: { logo: 84, height: 136, heightWithCover: 176, coverShare: 0.55 },
};

export const SEARCH_HEIGHT = 48;
export const SIDEBAR_WIDTH = 240;
export const TILE_GAP = 12;

export const PRODUCT_CARD = { minWidth: 156, minColumns: 2, pictureRatio: 0.86, nameLines: 2 };
export const PRODUCT_LINE = { minWidth: 340, minColumns: 1, height: 84, picture: 56 };

/** The height of a card's words. A shop that adds VAT needs a line for its entered price. */
export const cardTextHeight = (addsVat) => (addsVat ? 102 : 84);

export const PRODUCT_PAGE = { barLogo: 36, galleryRatio: 0.86, maxGalleryHeight: 480 };

/** How many tiles fit side by side, and how wide that makes each. */
export function columnsIn(width, { minWidth, minColumns = 1 }) {
  const count = Math.max(minColumns, Math.floor((width + TILE_GAP) / (minWidth + TILE_GAP)));
  return { count, width: (width - (count - 1) * TILE_GAP) / count };
}
