// Offers as shops write them: "790", "3 for 500", "3 for 2", "buy 2 get 1 free", "20% off".
import { priceUnderDeal } from '../prices.js';

/**
 * @typedef {object} WrittenOffer
 * @property {number} qty
 * @property {string | number} [price] as written: it takes the whole list to tell what "1.250" means
 * @property {number} [percentOff]
 */

export const LONGEST_OFFER = 40;

const PRICE = String.raw`((?:vt|vuv)? ?\d(?:[\d .,'’]*\d)? ?(?:vt|vuv|vatus?)?)`;
const SINGLE = new RegExp(
  String.raw`^(?:(?:now|only|for|à) )?${PRICE}(?: each| ea| ?/ ?\p{L}+)?$`,
  'iu',
);
const MULTI_BUY = new RegExp(
  String.raw`^(?:(?:buy|any|les|lot de) )?(\d{1,3}) ?(?:for|pour|blong|à|[x×/=]) ?${PRICE}$`,
  'iu',
);
const SOME_FREE =
  /^(?:buy )?([1-9]\d?)(?: get | ?\+ ?| achet[eé]e?s? ?= ?)([1-9]) (?:free|(?:offert|gratuit)e?s?)$/i;
const PERCENTAGE = /^[-−]?([1-9]\d?) ?%(?: off)?$/i;

/** @returns {?WrittenOffer} */
export function readOffer(written) {
  if (written.length > LONGEST_OFFER) return null;
  const text = written.replace(/\s+/g, ' ').replace(/[ .!]+$/, '');
  const [, qty, priceOfAll] = MULTI_BUY.exec(text) ?? [];
  if (qty > 0) return { qty: Number(qty), price: priceOfAll };
  const [, paid, free] = SOME_FREE.exec(text) ?? [];
  if (paid) return { qty: Number(paid) + Number(free), price: paid };
  const [, percentOff] = PERCENTAGE.exec(text) ?? [];
  if (percentOff) return { qty: 1, percentOff: Number(percentOff) };
  const [, price] = SINGLE.exec(text) ?? [];
  return price ? { qty: 1, price } : null;
}

/** What an offer comes to for a product: `{ qty, priceVt }`, or `{ fault }`. */
export function priceOffer({ qty, price, percentOff }, regularVt, readPrice) {
  if (regularVt === null) return { fault: 'on_request' };
  const { value, fault } = percentOff
    ? { value: priceUnderDeal(regularVt, { percentOff }) }
    : readPrice(price);
  if (fault) return { fault };
  // "3 for 2" counts tins, not Vatu.
  const priceVt = value < qty ? value * regularVt : value;
  return priceVt > 0 ? { qty, priceVt } : { fault: 'free_price' };
}
