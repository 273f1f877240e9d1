// All that a deal's flyer, picture and tickets say, worded once for the three.
import { unitText } from '@lukluk/domain/catalog/sellingUnits';
import { dealTagText, priceText } from '@lukluk/domain/catalog/wording';
import { isMidnight, lastDayOf } from '@lukluk/domain/deals/calendar';
import { priceAt } from '@lukluk/domain/deals/prices';
import { descriptionIn, multiBuyText, titleIn } from '@lukluk/domain/deals/wording';
import { contactLine } from '@lukluk/domain/documents/paper';
import { formatVatu } from '@lukluk/domain/money/format';
import { nameIn } from '@lukluk/domain/text/languages';
import { bindUnits } from '@lukluk/domain/text/units';
import { formatShopTime, inShopTime } from '@lukluk/domain/time/shopTime';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import { stringsIn } from '../../../plumbing/strings.js';

const fullDayText = (day, language) =>
  `${formatShopTime(day, 'weekday', language)} ${formatShopTime(day, 'date', language)}`;

/** A day's words, with the hour of `moment` unless that is midnight. */
function withHour(dayText, moment, { language, timezone }) {
  const time = inShopTime(moment, timezone);
  return isMidnight(time) ? dayText : `${dayText}, ${formatShopTime(time, 'time', language)}`;
}

/** "Monday 11 to Sunday 17 January 2027". Paper outlasts its week, so it has the year. */
function fullPeriodText(deal, place) {
  const { language, timezone } = place;
  const t = stringsIn(language, 'deals');
  const start = inShopTime(deal.startsAt, timezone);
  if (!deal.endsAt)
    return t('starts', { day: withHour(fullDayText(start, language), deal.startsAt, place) });
  const end = lastDayOf(deal, timezone);
  const last = withHour(fullDayText(end, language), deal.endsAt, place);
  if (isMidnight(start) && last === fullDayText(start, language)) return last;
  const firstDay = start.hasSame(end, 'month')
    ? `${formatShopTime(start, 'weekday', language)} ${formatShopTime(start, 'dayOfMonth', language)}`
    : fullDayText(start, language);
  const first = withHour(firstDay, deal.startsAt, place);
  return t('period', { first, last });
}

/** When a product's price next changes. Where deals overlap, that may be another deal's end. */
function priceEnd(product, shop, at) {
  const amountsAt = (moment) => {
    const { payableVt, multiBuy } = priceAt(product, shop, new Date(moment));
    return [payableVt, multiBuy];
  };
  const ends = product.deals.map(({ endsAt }) => endsAt).sort();
  return ends.find((end) => !isEqual(amountsAt(end), amountsAt(at)));
}

/**
 * @typedef {object} Special one product on paper. A part that it lacks is empty.
 * @property {string} name
 * @property {string} tag "−17%"
 * @property {string} price "790 VT" or "3 for 500 VT"
 * @property {string} unit "per kg"
 * @property {string} single "200 VT each" or "200 VT per kg", beside a multi-buy
 * @property {string} was the regular price of one, where that is lowered
 * @property {string} limit "While stocks last"
 * @property {string} until when this price ends
 * @property {boolean} endsEarly it does so before the deal
 */

function specialsOf({ deal, shop, products, language, at }) {
  const t = stringsIn(language, 'dealPapers');
  const { timezone } = shop;
  const untilText = memoize((endsAt) => {
    const day = formatShopTime(lastDayOf({ endsAt }, timezone), 'date', language);
    return t('until', { date: withHour(day, endsAt, { language, timezone }) });
  });
  const singleText = (price, unit) =>
    unit ? `${formatVatu(price)} ${unit}` : t('deals:each', { price });
  return products.map((product) => {
    const price = priceAt(product, shop, at);
    const { multiBuy, payableVt } = price;
    const isLowered = price.dealPriceVt !== null;
    const endsAt = priceEnd(product, shop, at) ?? deal.endsAt;
    const unit = unitText(language, product.unit);
    return {
      name: bindUnits(nameIn(language, product)),
      sku: product.sku,
      categoryId: product.categoryId,
      photoUrl: product.photoUrl,
      tag: isLowered || multiBuy ? dealTagText(language, price) : '',
      price: multiBuy ? multiBuyText(language, multiBuy) : priceText(language, payableVt),
      unit: multiBuy ? '' : unit,
      single: multiBuy ? singleText(payableVt, unit) : '',
      was: isLowered ? formatVatu(price.regularPayableVt) : '',
      limit: price.whileStocksLast ? t('deals:whileStocksLast') : '',
      until: untilText(endsAt),
      endsEarly: endsAt < deal.endsAt,
    };
  });
}

function saleOf({ deal: { percentOff, wholeShop, productCount }, categories, language }) {
  if (!productCount || !(wholeShop || categories.length > 0)) return null;
  const t = stringsIn(language, 'dealPapers');
  const names = categories.map((category) => nameIn(language, category));
  return {
    cut: t('sale.cut', { percent: percentOff }),
    reach: wholeShop ? t('sale.wholeShop') : new Intl.ListFormat(language).format(names),
  };
}

/** The words of a Subject. An announced deal comes with no end, and says only when it starts. */
export function wordDeal(subject) {
  const { deal, shop, language, link } = subject;
  const t = stringsIn(language, 'dealPapers');
  return {
    t,
    shop,
    link,
    title: bindUnits(titleIn(language, deal)),
    description: descriptionIn(language, deal),
    imageUrl: deal.imageUrl,
    period: fullPeriodText(deal, { language, timezone: shop.timezone }),
    sale: saleOf(subject),
    specials: specialsOf(subject),
    productCount: deal.productCount,
    contact: contactLine(shop),
    vatNote: shop.vatRegistered && deal.productCount > 0 ? t('withVat') : '',
  };
}
