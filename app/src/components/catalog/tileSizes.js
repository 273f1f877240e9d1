// How much room a product's tile needs, reckoned from its words. A list that knows this can jump to
// any place without drawing what lies before, and the server, which measures nothing, can draw it.
import { photoOf } from '@lukluk/domain/catalog/arrangement';
import { dotted, priceText, stockBadge, stockNote } from '@lukluk/domain/catalog/wording';
import { priceAt } from '@lukluk/domain/deals/prices';
import { multiBuyText } from '@lukluk/domain/deals/wording';
import { bindUnits } from '@lukluk/domain/text/units';
import { space, type } from '../../theme/tokens';
import { PRODUCT_CARD, PRODUCT_LINE, PRODUCT_ROW } from './measures';

/**
 * @typedef {object} TileSetting
 * @property {number} width of the tile
 * @property {number} fontScale
 * @property {string} language
 * @property {boolean} namesShop the tile stands among other shops' products
 */

// Shares of the font's size, in the widest of system fonts.
const LETTER_WIDTH = { regular: 0.6, bold: 0.67 };
const NARROW_OR_WIDE = 0.28;
const CAPITAL_EXTRA = 0.07;

const MOST_LINES = 3;
const BADGE_HEIGHT = 24;
const BADGE_PADDING = 20;
const DEAL_TAG_WIDTH = 80;
const FROM_WIDTH = 36;

function widthOf(text, { fontSize, fontWeight }) {
  const letter = LETTER_WIDTH[fontWeight === '400' ? 'regular' : 'bold'];
  const countOf = (letters) => text.match(letters)?.length ?? 0;
  const unusual = (countOf(/[mwMW]/g) - countOf(/[\sfijlrtI.,·/-]/g)) * NARROW_OR_WIDE;
  return (text.length * letter + unusual + countOf(/[A-Z]/g) * CAPITAL_EXTRA) * fontSize;
}

function linesOf(text, style, room) {
  if (!text) return 0;
  let lines = 0;
  let left = -Infinity;
  for (const word of bindUnits(text).split(' ')) {
    left -= widthOf(` ${word}`, style);
    if (left >= 0) continue;
    const taken = Math.ceil(widthOf(word, style) / room);
    lines += taken;
    left = taken * room - widthOf(word, style);
  }
  return Math.min(MOST_LINES, lines);
}

const heightOf = (text, style, room) => linesOf(text, style, room) * style.lineHeight;

/** Under all the deals that it came with. One that ends on screen only leaves room to spare. */
const dealPriceOf = (product) =>
  product.deals.length > 0 ? priceAt(product, product.shop, new Date(0)) : undefined;

const notesOf = (language, product, { detail, stock }) =>
  dotted(detail, stockNote(language, stock, dealPriceOf(product))?.label);

const amountWidth = ({ priceVt, payableVt = priceVt }, language, style) =>
  widthOf(priceText(language, payableVt), payableVt === null ? type.small : style);

/** Of the amount that leads: a multi-buy's, or else the price of one. */
function leadWidth(product, language, style) {
  const multiBuy = dealPriceOf(product)?.multiBuy;
  return multiBuy
    ? widthOf(multiBuyText(language, multiBuy), style)
    : amountWidth(product, language, style);
}

/** Of a struck price and the price of one, each on a line of its own. */
const underLeadHeight = (price) =>
  [price?.multiBuy, price && price.dealPriceVt !== null].filter(Boolean).length *
  type.small.lineHeight;

const fromWidth = ({ isFromPrice }) => (isFromPrice ? FROM_WIDTH : 0);

function cardPricesHeight(product, label, language, room) {
  const price = dealPriceOf(product);
  const lead = fromWidth(label) + leadWidth(product, language, type.price);
  if (price?.multiBuy)
    return type.price.lineHeight * (lead > room ? 2 : 1) + underLeadHeight(price);
  const struck = price ? amountWidth(product, language, type.small) : 0;
  return type.price.lineHeight * (lead + struck > room ? 2 : 1);
}

export function cardSize(product, label, { width, fontScale, language }) {
  const { pictureRatio, inset, textInset } = PRODUCT_CARD;
  const pictureHeight = Math.round(width * pictureRatio);
  const padding = 2 * (inset + textInset);
  const room = (width - padding) / fontScale;
  const words =
    heightOf(label.name, type.label, room) +
    heightOf(notesOf(language, product, label), type.small, room) +
    cardPricesHeight(product, label, language, room);
  return {
    pictureHeight,
    nameLines: MOST_LINES,
    height: pictureHeight + padding + space.xs + words * fontScale,
  };
}

export const rowSize = (product, label, { fontScale }) => ({
  height: (PRODUCT_ROW.height + (label.detail ? type.small.lineHeight : 0)) * fontScale,
});

/** The price stands beside the name, or cramped there, or under it: whichever leaves it room. */
function placePrice(product, label, language, room) {
  const besideAmount = room - leadWidth(product, language, type.strong) - space.sm;
  if (besideAmount - fromWidth(label) >= PRODUCT_LINE.easyName) {
    return { pricePlace: 'beside', nameRoom: besideAmount - fromWidth(label) };
  }
  return besideAmount >= PRODUCT_LINE.leastName
    ? { pricePlace: 'cramped', nameRoom: besideAmount }
    : { pricePlace: 'under', nameRoom: room };
}

/** Of all that follows a line's name. A deal's tag shares the last line of it, if it fits. */
function notesHeight(product, label, { language, namesShop }, room) {
  const notes = notesOf(language, product, label);
  const [height, lastWidth] = namesShop
    ? [
        heightOf(label.detail, type.small, room) +
          heightOf(product.shop.name, type.small, room) +
          BADGE_HEIGHT,
        widthOf(stockBadge(language, label.stock, dealPriceOf(product)).label, type.caption) +
          BADGE_PADDING,
      ]
    : [heightOf(notes, type.small, room), widthOf(notes, type.small)];
  if (product.deals.length === 0 && !product.variantOnDeal) return height;
  return lastWidth + DEAL_TAG_WIDTH > room ? height + BADGE_HEIGHT : Math.max(height, BADGE_HEIGHT);
}

export function lineSize(product, label, setting) {
  const { width, fontScale, language, namesShop } = setting;
  const { minHeight, padding, frame, picture, tableFrom, column } = PRODUCT_LINE;
  if (width / fontScale >= tableFrom + (namesShop ? column : 0)) {
    return { pricePlace: 'column', nameLines: MOST_LINES, height: minHeight * fontScale };
  }
  const room = (width - frame - (photoOf(product) ? picture + space.md : 0)) / fontScale;
  const { pricePlace, nameRoom } = placePrice(product, label, language, room);
  const nameLines = linesOf(label.name, type.label, nameRoom);
  const words = nameLines * type.label.lineHeight + notesHeight(product, label, setting, nameRoom);
  const price =
    type.strong.lineHeight * (label.isFromPrice && pricePlace === 'cramped' ? 2 : 1) +
    underLeadHeight(dealPriceOf(product));
  const content = pricePlace === 'under' ? words + price : Math.max(words, price - space.xs);
  return {
    pricePlace,
    // The padding has room for one line more than was reckoned.
    nameLines: nameLines + 1,
    height: Math.max(minHeight, content + padding) * fontScale,
  };
}
