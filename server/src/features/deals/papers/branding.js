// What a flyer and a picture have around their cards, in the shop's colours.
import { paletteFor } from '@lukluk/domain/branding/palette';
import { initialsOf } from '@lukluk/domain/catalog/wording';
import { onOneLine } from '@lukluk/domain/documents/paper';
import { block, stack } from '../../documents/artwork/lettering.js';
import { box, cutLeft, cutTop, inset, photo } from '../../documents/artwork/shapes.js';

export const MARGIN = 20;
export const BAND_HEIGHT = 112;
const LOGO_SIDE = 68;

function logoTile(frame, shop) {
  const { white, brandText } = paletteFor(shop);
  const room = inset(frame, 6);
  const initials = block(initialsOf(shop.name), {
    ...room,
    size: 27,
    bold: true,
    color: brandText,
  });
  return [
    box(frame, { fill: white, radius: 16 }),
    ...(shop.logoUrl ? [photo(room, shop.logoUrl)] : stack(room, [initials], { isCentred: true })),
  ];
}

/** The head of a page. With no products the title has the page itself, so the shop takes its place. */
export function band(frame, { shop, title, period, specials }) {
  const { brand, onBrand: color } = paletteFor(shop);
  const middle = inset(frame, MARGIN, (frame.height - LOGO_SIDE) / 2);
  const [logoRoom, room] = cutLeft(middle, LOGO_SIDE, 14);
  const { width } = room;
  const [above, heading, below] =
    specials.length > 0 ? [shop.name, title, period] : ['', shop.name, onOneLine(shop.tagline)];
  return [
    box(frame, { fill: brand }),
    ...logoTile(logoRoom, shop),
    ...stack(room, [
      block(above, { width, size: 15, smallest: 10, bold: true, color }),
      block(heading, { width, height: 50, size: 32, smallest: 13, bold: true, color }),
      block(below, { width, size: 15, smallest: 9, color }),
    ]),
  ];
}

/** "20% off", and what of. */
export function saleStrip(frame, { sale, shop }) {
  const { dealGradient, onDeal: color } = paletteFor(shop);
  const inside = inset(frame, 18, 6);
  const cut = block(sale.cut, { width: inside.width / 2, size: 36, bold: true, color });
  const [cutRoom, room] = cutLeft(inside, cut.width, 16);
  return [
    box(frame, { fill: dealGradient[0], radius: 13 }),
    ...stack(cutRoom, [cut]),
    ...stack(room, [block(sale.reach, { ...room, size: 20, bold: true, color })]),
  ];
}

/** The body of a deal that has no products: its picture, title, dates and text. */
export function announcement(frame, { shop, title, period, description, imageUrl }) {
  const { card, line, ink, brandText } = paletteFor(shop);
  const inside = inset(frame, 28, 22);
  const [pictureRoom, room] = imageUrl ? cutTop(inside, 0.45 * inside.height, 12) : [null, inside];
  const { width, height } = room;
  const titleHeight = height * (description ? 0.32 : 0.7);
  const words = [
    block(title, { width, height: titleHeight, size: 60, smallest: 14, bold: true, color: ink }),
    block(period, { width, size: 22, bold: true, color: brandText }),
    block(description, { width, height: 0.42 * height, size: 21, smallest: 10, color: ink }),
  ];
  return [
    box(frame, { fill: card, stroke: line, radius: 20 }),
    ...(imageUrl ? [photo(pictureRoom, imageUrl)] : []),
    ...stack(room, words, { gap: 0.04 * height, isCentred: true }),
  ];
}
