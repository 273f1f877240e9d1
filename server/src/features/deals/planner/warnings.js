// What a manager should know of a deal's products. Those that the deals treat alike are counted
// together, in one pass: comparing each pair of large deals product by product takes seconds.
import { runTogether } from '@lukluk/domain/deals/planner/repeats';
import {
  doubtsAbout,
  hasOffers,
  isSale,
  NO_TERMS,
  saleCovers,
  termsAfter,
} from '@lukluk/domain/deals/planner/terms';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import unionBy from 'lodash/unionBy.js';
import sql, { empty } from 'sql-template-tag';
import { productIsListed } from '../../catalog/listing.js';
import { selectLinks } from './dealProducts.js';

const MOST_OVERLAPS_NAMED = 3;
const UNSAVED_ID = '0';

/**
 * @typedef {object} Lot products that are on the same deals, and in the same state
 * @property {number} count
 * @property {boolean} listed
 * @property {boolean} soldOut
 * @property {boolean} priced
 * @property {string[]} dealIds
 */

function linksOf(deals) {
  const unsaved = deals.find(({ id }) => id === UNSAVED_ID);
  return sql`(
    select * from deal_products where deal_id = any (${deals.map(({ id }) => id)})
    ${unsaved ? sql`union all ${selectLinks(UNSAVED_ID, unsaved)}` : empty}) link`;
}

/** @returns {Promise<Map<string, Lot[]>>} by deal id */
async function readLots(db, businessId, deals) {
  const sales = deals.filter(isSale);
  const rows = await db.rows(sql`
    select lots.*, path from (
      select deal_ids, ${productIsListed('p')} as listed, p.stock = 0 as sold_out,
        p.price_vt is not null as priced,
        case when ${sales.length > 0} then p.category_id end as category_id, count(*)::int
      from products p ${sales.length > 0 ? sql`left` : empty} join (
        select product_id as id, array_agg(deal_id)::text collate "C" as deal_ids
        from ${linksOf(deals)} group by product_id
      ) linked using (id)
      where p.business_id = ${businessId} group by 1, 2, 3, 4, 5
    ) lots left join categories c on c.id = category_id`);

  const byDeal = new Map(deals.map(({ id }) => [id, []]));
  for (const lot of rows) {
    const covering = sales.filter((sale) => lot.priced && saleCovers(sale, lot.path));
    lot.dealIds = covering.map(({ id }) => id).concat(lot.dealIds?.match(/\d+/g) ?? []);
    for (const id of lot.dealIds) byDeal.get(id).push(lot);
  }
  return byDeal;
}

/** By deal id, how many products a deal of set prices makes no cheaper. */
async function countNotLowered(db, businessId, deals) {
  const rows = await db.rows(sql`
    select deal_id, count(*)::int from ${linksOf(deals.filter(({ setsPrices }) => setsPrices))}
    join products p on p.id = product_id and p.business_id = ${businessId}
    where (set_price_vt < price_vt or bundle_price_vt < bundle_qty::bigint * price_vt) is not true
    group by deal_id`);
  return new Map(rows.map(({ dealId, count }) => [dealId, count]));
}

function overlapsOf(lots, rivals) {
  const shared = new Map();
  for (const { dealIds, count } of lots)
    for (const id of dealIds) shared.set(id, (shared.get(id) ?? 0) + count);
  const overlaps = rivals
    .filter(({ id }) => shared.has(id))
    .map((rival) => ({ ...rival, sharedProducts: shared.get(rival.id) }));
  return orderBy(overlaps, 'sharedProducts', 'desc').slice(0, MOST_OVERLAPS_NAMED);
}

/** For each of a shop's deals, stored or not, its `productCount` and its `warnings`. */
export async function reviewDeals(db, businessId, deals, now) {
  if (deals.length === 0) return [];
  const unended = await db.rows(sql`
    select id, title, title_fr, greatest(starts_at, ${now}) as starts_at, ends_at,
      whole_shop, category_ids
    from deals where business_id = ${businessId} and ends_at > ${now} order by id`);
  const rivals = deals.map((deal) =>
    unended.filter(
      (other) => other.id !== (deal.replacesId ?? deal.id) && runTogether(deal, other),
    ),
  );
  const [lotsByDeal, notLowered] = await Promise.all([
    readLots(db, businessId, unionBy(deals, ...rivals, 'id')),
    countNotLowered(db, businessId, deals),
  ]);

  return deals.map(({ id, hasDiscount }, at) => {
    const lots = lotsByDeal.get(id);
    const count = (isCounted) => sumBy(lots.filter(isCounted), 'count');
    return {
      productCount: sumBy(lots, 'count'),
      warnings: {
        hiddenProducts: count(({ listed }) => !listed),
        soldOutProducts: count(({ listed, soldOut }) => listed && soldOut),
        notLoweredProducts: notLowered.get(id) ?? 0,
        notShown: hasDiscount && !lots.some(({ listed, priced }) => listed && priced),
        overlaps: overlapsOf(lots, rivals[at]),
      },
    };
  });
}

export async function checkDeal(db, businessId, outline, now) {
  const terms = termsAfter(NO_TERMS, outline);
  const setsPrices = hasOffers(terms);
  const deal = {
    ...outline,
    ...terms,
    id: UNSAVED_ID,
    replacesId: outline.dealId,
    setsPrices,
    hasDiscount: setsPrices || terms.percentOff !== null,
  };
  const [{ warnings, productCount }] = await reviewDeals(db, businessId, [deal], now);
  const products = await db.rows(sql`
    select id, name_en, name_fr, price_vt, stock, ${productIsListed('p')} as listed from products p
    where business_id = ${businessId} and id = any (${terms.productIds}) order by id`);
  return { ...warnings, productCount, ...doubtsAbout(terms, products) };
}
