export const SHOP_HEADER = {
  narrow: { logo: 64, cover: 124 },
  wide: { logo: 84, height: 136, heightWithCover: 176, coverShare: 0.5, fadeShare: 0.45 },
};

export const logoMeasures = (size) => ({ borderRadius: size / 4, fontSize: size * 0.38 });

export const SIDEBAR_WIDTH = 240;
export const TILE_GAP = 12;

export const PRODUCT_CARD = { minWidth: 156, minColumns: 2, pictureRatio: 0.86 };
export const PRODUCT_LINE = {
  minWidth: 340,
  minColumns: 1,
  height: 80,
  picture: 56,
  roomForAdd: 64,
};

/** The height of a card's words. A shop that adds VAT needs a line for its entered price. */
export const cardTextHeight = (addsVat) => (addsVat ? 102 : 84);

export const PRODUCT_PAGE = {
  barLogo: 36,
  gallery: { wideShare: 0.46, ratio: 0.9, maxHeight: 500 },
  // With no photo there is little to look at, so the price comes sooner.
  emptyGallery: { wideShare: 0.3, ratio: 0.9, maxHeight: 132 },
};

const galleryMeasures = ({ imageUrls }) =>
  imageUrls.length > 0 ? PRODUCT_PAGE.gallery : PRODUCT_PAGE.emptyGallery;

export function galleryBox(product, contentWidth, isWide) {
  const { wideShare, ratio, maxHeight } = galleryMeasures(product);
  const width = isWide ? Math.round(contentWidth * wideShare) : contentWidth;
  return { width, height: isWide ? width * ratio : Math.min(width * ratio, maxHeight) };
}

/** How many tiles fit side by side, and how wide that makes each. */
export function columnsIn(width, { minWidth, minColumns = 1 }) {
  const count = Math.max(minColumns, Math.floor((width + TILE_GAP) / (minWidth + TILE_GAP)));
  return { count, width: (width - (count - 1) * TILE_GAP) / count };
}
