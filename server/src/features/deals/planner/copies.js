import { conflict, notFound } from '@lukluk/domain/api/problem';
import { nextFreeDates, repeatsOf, runTogether } from '@lukluk/domain/deals/planner/repeats';
import { instant } from '@lukluk/domain/validation/fields';
import sql from 'sql-template-tag';
import { jsonb } from '../../../plumbing/db/fragments.js';

const MAX_UNENDED_DEALS = 1000;
// A year of 500 weekly specials.
const MAX_COPIED_PRODUCTS = 26_000;

const COPIED_COLUMNS = sql`
  business_id, series_id, title, title_fr, description, description_fr, image_url, announced,
  percent_off, sets_prices, whole_shop, category_ids`;
const COPIED_LINK_COLUMNS = sql`
  product_id, set_price_vt, bundle_qty, bundle_price_vt, while_stocks_last`;

/** Whoever may add deals to a shop takes turns here. Gives its `{ timezone, now }`. */
export async function lockCalendar(tx, businessId, now) {
  const shop = await tx.row(
    sql`select timezone from businesses where id = ${businessId} for no key update`,
  );
  if (!shop) throw notFound('shop');
  return { timezone: shop.timezone, now };
}

export async function requireRoomForDeals(tx, businessId, wanted, now) {
  const { count } = await tx.row(sql`
    select count(*)::int from deals where business_id = ${businessId} and ends_at > ${now}`);
  if (count + wanted <= MAX_UNENDED_DEALS) return;
  throw conflict('too_many_deals', 'This shop has too many live and scheduled deals.', {
    max: MAX_UNENDED_DEALS,
  });
}

function requireCopyable({ productIds, prices }, periods) {
  if (productIds.length * periods.length > MAX_COPIED_PRODUCTS) {
    const max = 1 + Math.floor(MAX_COPIED_PRODUCTS / productIds.length);
    throw conflict('too_many_repeats', `A deal of this size can run ${max} times.`, { max });
  }
  if (Object.values(prices).includes(0))
    throw conflict('free_price', 'A price of 0 must be corrected before the deal is copied.');
  if (periods.some(({ endsAt }) => !instant.safeParse(endsAt).success))
    throw conflict('bad_date', 'A copy would end after the year 2999.');
}

async function addCopies(tx, deal, periods, now) {
  requireCopyable(deal, periods);
  await requireRoomForDeals(tx, deal.businessId, periods.length, now);
  const copies = await tx.rows(sql`
    insert into deals (${COPIED_COLUMNS}, starts_at, ends_at)
    select ${COPIED_COLUMNS}, dates.* from deals,
      jsonb_to_recordset(${jsonb(periods)}) dates ("startsAt" timestamptz, "endsAt" timestamptz)
    where id = ${deal.id} order by "startsAt" returning id`);
  const ids = copies.map(({ id }) => id);
  await tx.rows(sql`
    insert into deal_products (deal_id, ${COPIED_LINK_COLUMNS})
    select unnest(${ids}::bigint[]), ${COPIED_LINK_COLUMNS} from deal_products
    where deal_id = ${deal.id}`);
  return ids;
}

const readSeries = (tx, { businessId, id }, now) =>
  tx.rows(sql`
    select starts_at, ends_at from deals
    where business_id = ${businessId} and ends_at > ${now}
      and series_id = (select series_id from deals where id = ${id})`);

/** A period that is over, or that has a copy already, gets none. */
export async function addRepeats(tx, deal, repeat, { timezone, now }) {
  const taken = await readSeries(tx, deal, now);
  const periods = repeatsOf(deal, repeat, timezone).filter(
    (dates) => new Date(dates.endsAt) > now && !taken.some((other) => runTogether(dates, other)),
  );
  await addCopies(tx, deal, periods, now);
}

/** Gives the id of the copy. */
export async function addNextCopy(tx, deal, { timezone, now }) {
  const taken = await readSeries(tx, deal, now);
  const [id] = await addCopies(tx, deal, [nextFreeDates(deal, { taken, timezone, now })], now);
  return id;
}
