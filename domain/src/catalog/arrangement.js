// Whether a list shows its products as pictures or as compact lines. Their photos decide.

/** No more than a first page holds, so that the next page changes nothing above it. */
const OPENING_LENGTH = 20;
const RUN_LENGTH = 6;

/** A product's first photo, or else its group's. */
export const photoOf = ({ imageUrls, group }) => imageUrls[0] ?? group?.imageUrl ?? null;

/**
 * A list's rows, each `{ isPictured, products }`: up to `columns` pictures, or one line. It opens
 * with pictures if half of its first products have a photo, and changes wherever a whole run is of
 * the other kind. So a grid never fills with stand-ins, however a shop's photos are spread.
 */
export function rowsByPhotos(products, columns) {
  const photos = products.map((product) => photoOf(product) !== null);
  const opening = photos.slice(0, OPENING_LENGTH);
  let isPictured = 2 * opening.filter(Boolean).length >= opening.length;

  const rows = [];
  for (let at = 0; at < products.length; at += rows.at(-1).products.length) {
    const ahead = photos.slice(at, at + RUN_LENGTH);
    if (ahead.length === RUN_LENGTH && !ahead.includes(isPictured)) isPictured = !isPictured;
    rows.push({ isPictured, products: products.slice(at, at + (isPictured ? columns : 1)) });
  }
  return rows;
}
