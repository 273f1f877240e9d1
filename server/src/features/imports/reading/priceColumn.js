// Which column holds the prices as the shop enters them. A guess could save wrong amounts, so none
// is made: the owner is asked.
import { addsVat } from '@lukluk/domain/money/vat';
import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';
import { excerpt, rowFault } from '../refusals.js';
import { headingKey, isCost, mayBeThePrice } from './headings.js';
import { yesOrNo } from './words.js';

const AMOUNT = /^(vt|vuv|vatu|\$)?\s?\d[\d\s.,]*\D{0,6}$/i;
// As Shopify's "Price / International".
const OF_ANOTHER_MARKET = /price \/ /i;

const hasAmounts = ({ cells }) => cells().some((cell) => AMOUNT.test(cell));

const askAbout = (code, column, more) => ({
  fault: rowFault(code, { value: excerpt(column.heading), ...more }),
});

const offering = (columns) => ({ priceColumns: columns.map(({ at }) => at) });

/** An empty column is no rival, nor is a copy. Of a till's branches that differ, its default wins. */
function rivalsAmong(prices) {
  if (prices.length < 2) return prices;
  const filled = prices.filter(({ cells }) => cells().length > 0);
  const rivals = uniqWith(filled, (one, other) => isEqual(one.cells(), other.cells()));
  const standard = rivals.find(({ heading }) => headingKey(heading) === 'defaultprice');
  if (standard && filled.length > 2) return [standard];
  return rivals.length > 0 ? rivals : prices.slice(0, 1);
}

function withoutAPrice(unread) {
  const sale = unread.find(({ heading }) => headingKey(heading) === 'saleprice');
  const likely = unread.filter(({ heading }) => mayBeThePrice(heading));
  if (sale && likely.length === 1) return { price: sale };
  if (likely.length > 0) return askAbout('likely_price', likely[0], offering(likely));
  // A stock count has no other figures, and so nothing to ask about.
  if (unread.length === 0) return {};
  return {
    fault: rowFault('no_price_column', offering(unread.filter(({ heading }) => !isCost(heading)))),
  };
}

/** `{ price }` with the column, `{ fault }`, or neither for a list with no prices. */
export function choosePrice(columns, { helpers }, shop) {
  const prices = columns.filter(({ kind }) => kind === 'priceVt');
  const unread = columns.filter(({ kind, heading }) => !kind && !OF_ANOTHER_MARKET.test(heading));
  if (prices.length === 0) return withoutAPrice(unread.filter(hasAmounts));

  const inShopMode = prices.filter(({ hasVat }) => hasVat === !addsVat(shop));
  const unmarked = prices.filter(({ hasVat }) => hasVat === undefined || !shop.vatRegistered);
  const [price, ...rivals] = rivalsAmong(inShopMode.length > 0 ? inShopMode : unmarked);
  if (!price) return askAbout('other_vat_mode', prices[0]);

  const isLikely = (column) =>
    !column.isHidden && mayBeThePrice(column.heading) && hasAmounts(column);
  // Beside a regular price, a sale price is a special.
  const isSpecial = ({ heading }) =>
    headingKey(heading) === 'saleprice' && headingKey(price.heading) === 'regularprice';
  rivals.push(...unread.filter((column) => isLikely(column) && !isSpecial(column)));
  if (rivals.length > 0) return { fault: rowFault('several_prices', offering([price, ...rivals])) };

  const vatMarks = shop.vatRegistered ? (columns[helpers.hasVat]?.cells() ?? []) : [];
  return vatMarks.some((mark) => yesOrNo(mark) === addsVat(shop))
    ? askAbout('other_vat_mode', price)
    : { price };
}
