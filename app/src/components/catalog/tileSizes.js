// How much room a product's tile needs, reckoned from its words. A list that knows this can jump to
// any place without drawing what lies before, and the server, which measures nothing, can draw it.
import { photoOf } from '@lukluk/domain/catalog/arrangement';
import { dotted, priceText, stockBadge, stockNote } from '@lukluk/domain/catalog/wording';
import { priceAt } from '@lukluk/domain/deals/prices';
import { multiBuyText } from '@lukluk/domain/deals/wording';
import { sumOf } from '@lukluk/domain/money/amounts';
import { keepTogether } from '@lukluk/domain/text/units';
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
const LETTER_WIDTH = { regular: 0.6, bold: 0.69 };
const NARROW_OR_WIDE = 0.28;
const CAPITAL_EXTRA = 0.07;

const MOST_LINES_ON_A_CARD = 3;
const BORDERS = 2;
const BADGE_HEIGHT = 24;
const BADGE_PADDING = 20;
const DEAL_TAG_WIDTH = 80;
const FROM_WIDTH = 36;
const EACH_WIDTH = 44;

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
  for (const word of keepTogether(text).split(' ')) {
    left -= widthOf(` ${word}`, style);
    if (left >= 0) continue;
    const taken = Math.ceil(widthOf(word, style) / room);
    lines += taken;
    left = taken * room - widthOf(word, style);
  }
  return lines;
}

const heightOf = (text, style, room, mostLines = Infinity) =>
  Math.min(mostLines, linesOf(text, style, room)) * style.lineHeight;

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

/** How many stand by the leading amount: a struck price, and a multi-buy's price of one. */
function lesserPricesOf(product) {
  const price = dealPriceOf(product);
  return [price?.multiBuy, price && price.dealPriceVt !== null].filter(Boolean).length;
}

const fromWidth = ({ isFromPrice }) => (isFromPrice ? FROM_WIDTH : 0);

/** The box of a price whose parts follow each other, and wrap where they must. */
function priceInARow(product, label, language, style, room) {
  const lesser = lesserPricesOf(product);
  const lead = fromWidth(label) + leadWidth(product, language, style);
  const width =
    lead +
    lesser * (amountWidth(product, language, type.small) + space.xs) +
    (dealPriceOf(product)?.multiBuy ? EACH_WIDTH : 0);
  const below = width > room ? lesser * type.small.lineHeight : 0;
  return { width, height: style.lineHeight * (lead > room ? 2 : 1) + below };
}

export function cardSize(product, label, { width, fontScale, language }) {
  const { pictureRatio, inset, textInset } = PRODUCT_CARD;
  const pictureHeight = Math.round(width * pictureRatio);
  const padding = 2 * (inset + textInset);
  const room = (width - padding) / fontScale;
  const words =
    heightOf(label.name, type.label, room, MOST_LINES_ON_A_CARD) +
    heightOf(notesOf(language, product, label), type.small, room, MOST_LINES_ON_A_CARD) +
    priceInARow(product, label, language, type.price, room).height;
  return {
    pictureHeight,
    nameLines: MOST_LINES_ON_A_CARD,
    height: pictureHeight + padding + space.xs + words * fontScale,
  };
}

export const rowSize = (product, label, { fontScale }) => ({
  height: (PRODUCT_ROW.height + (label.detail ? type.small.lineHeight : 0)) * fontScale,
});

/** Of boxes, each `{ width, height }` or missing, that stand side by side and wrap. */
function flowHeight(boxes, room) {
  const rows = [];
  let left = -Infinity;
  for (const { width, height } of boxes.filter(Boolean)) {
    left -= PRODUCT_LINE.gap + width;
    rows.push(left < 0 ? height : Math.max(rows.pop(), height));
    if (left < 0) left = room - width;
  }
  return sumOf(rows);
}

/** Of a line's name and all that is under it, which may end in the box of its price. */
function wordsHeight(product, label, { language, namesShop }, room, priceBox) {
  const note = (text, mostLines) =>
    text && {
      width: widthOf(text, type.small),
      height: heightOf(text, type.small, room, mostLines),
    };
  const badge = (width) => ({ width, height: BADGE_HEIGHT });
  const tag = (product.deals.length > 0 || product.variantOnDeal) && badge(DEAL_TAG_WIDTH);
  const name = heightOf(label.name, type.label, room);
  if (!namesShop) {
    return name + flowHeight([note(notesOf(language, product, label)), tag, priceBox], room);
  }
  const stock = stockBadge(language, label.stock, dealPriceOf(product)).label;
  return (
    name +
    flowHeight([note(label.detail), note(product.shop.name, 1)], room) +
    flowHeight([badge(widthOf(stock, type.caption) + BADGE_PADDING), tag, priceBox], room)
  );
}

/** The price has a column of its own, or stands beside the name or under it, whichever is lower. */
function placePrice(product, label, setting, room) {
  const { gap, columns, leastName } = PRODUCT_LINE;
  const price = {
    width: fromWidth(label) + leadWidth(product, setting.language, type.strong),
    height: type.strong.lineHeight + lesserPricesOf(product) * type.small.lineHeight,
  };
  const others = [setting.namesShop && columns.shop, columns.stock, columns.price].filter(Boolean);
  const inTable = room - sumOf(others) - others.length * gap;
  if (inTable >= leastName.inTable) {
    const words =
      heightOf(label.name, type.label, inTable) + heightOf(label.detail, type.small, inTable, 1);
    return { pricePlace: 'column', nameRoom: inTable, height: Math.max(words, price.height) };
  }

  const inARow = priceInARow(product, label, setting.language, type.strong, room);
  const under = wordsHeight(product, label, setting, room, inARow);
  const nameRoom = room - gap - price.width;
  if (nameRoom >= (setting.namesShop ? leastName.aboveShop : leastName.alone)) {
    const height = Math.max(wordsHeight(product, label, setting, nameRoom), price.height);
    if (height <= under) return { pricePlace: 'beside', nameRoom, height };
  }
  return { pricePlace: 'under', nameRoom: room, height: under };
}

export function lineSize(product, label, setting) {
  const { width, fontScale } = setting;
  const { minHeight, padding, frame, picture, gap } = PRODUCT_LINE;
  const room = (width - frame - BORDERS - (photoOf(product) ? picture + gap : 0)) / fontScale;
  const { pricePlace, nameRoom, height } = placePrice(product, label, setting, room);
  return {
    pricePlace,
    // The padding has room for one line more than was reckoned.
    nameLines: linesOf(label.name, type.label, nameRoom) + 1,
    height: Math.max(minHeight, height + padding) * fontScale,
  };
}
