// What each kind of bulk edit does to a product `p`. The preview and the edit both go by this.
import { invalidFields } from '@lukluk/domain/api/problem';
import { MAX_AMOUNT_VT } from '@lukluk/domain/money/amounts';
import sql, { raw } from 'sql-template-tag';
import { addToDeal, requireRoomOnDeal } from '../../deals/planner/dealProducts.js';
import { UNKNOWN_CATEGORY } from '../inventory/refusals.js';

/**
 * @typedef {object} Effect
 * @property {object} leftOutAs SQL for a key of the preview's `leftOut`, or null to take the product
 * @property {object} after SQL by column, for what shoppers would then get
 * @property {object} [details] of the change
 * @property {Function} [check] `(count)`: refuses to take that many
 * @property {Function} write `(ids)`
 */

const setting = ({ tx, now }, column, value) => ({
  leftOutAs: sql`case when p.${raw(column)} is not distinct from ${value} then 'unchanged' end`,
  after: { [column]: value },
  write: (ids) =>
    tx.rows(sql`
      update products p set ${raw(column)} = ${value}, version = version + 1, updated_at = ${now}
      where id = any (${ids})`),
});

function prices(context, { direction, percent, amountVt, roundToVt }) {
  const sign = direction === 'raise' ? 1 : -1;
  const details =
    amountVt === undefined ? { percent: sign * percent } : { amountVt: sign * amountVt };
  const exact = sql`
    p.price_vt * (1 + ${details.percent ?? 0}::numeric * 0.01) + ${details.amountVt ?? 0}::integer`;
  // Rounding must not turn a small rise into a fall, nor the other way round.
  const price = sql`${sign > 0 ? sql`greatest` : sql`least`}(
    p.price_vt, round((${exact}) / ${roundToVt}::integer) * ${roundToVt}::integer)`;
  return {
    ...setting(context, 'price_vt', price),
    details,
    leftOutAs: sql`case
      when p.price_vt is null then 'onRequest'
      when ${price} = p.price_vt then 'unchanged'
      when ${price} not between 1 and ${MAX_AMOUNT_VT} then 'outOfRange' end`,
  };
}

async function move(context, { categoryId }) {
  const details = await context.tx.row(sql`
    select name_en, name_fr from categories
    where id = ${categoryId} and business_id = ${context.businessId} for key share`);
  if (categoryId && !details) throw invalidFields({ 'edit.categoryId': UNKNOWN_CATEGORY });
  return { ...setting(context, 'category_id', sql`${categoryId}::bigint`), details };
}

async function deal({ tx, businessId, now }, { dealId }) {
  const found = await tx.row(sql`
    select title as name_en, title_fr as name_fr, percent_off from deals
    where id = ${dealId} and business_id = ${businessId} and ends_at > ${now} and not is_sale
    for no key update`);
  if (!found) {
    const message = 'is not a live or scheduled deal of this shop on chosen products';
    throw invalidFields({ 'edit.dealId': { code: 'unknown_deal', message } });
  }
  const { percentOff, ...details } = found;
  return {
    details,
    leftOutAs: sql`case
      when p.id in (select product_id from deal_products where deal_id = ${dealId}) then 'unchanged'
      when p.price_vt is null and ${percentOff !== null} then 'onRequest' end`,
    after: { price_vt: sql`round(p.price_vt * 0.01 * ${100 - (percentOff ?? 0)})` },
    check: (count) => requireRoomOnDeal(tx, dealId, count),
    write: (ids) => addToDeal(tx, dealId, ids),
  };
}

/** By kind, `({ tx, businessId, now }, edit)` gives its `Effect`. */
export const EFFECTS = {
  prices,
  move,
  deal,
  hide: (context) => setting(context, 'visible', sql`false`),
  show: (context) => setting(context, 'visible', sql`(not p.hidden_by_operator)`),
  feature: (context) => setting(context, 'featured', sql`true`),
  unfeature: (context) => setting(context, 'featured', sql`false`),
  delete: ({ tx }) => ({
    leftOutAs: sql`null::text`,
    after: { visible: sql`false` },
    write: (ids) => tx.rows(sql`delete from products where id = any (${ids})`),
  }),
};
