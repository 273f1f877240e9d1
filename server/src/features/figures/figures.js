// What worked, for a shop's last days or for one deal. `dates` are `{ first, last }`, the shop's own.
import { notFound } from '@lukluk/domain/api/problem';
import { fromShopTime, inShopTime, shopDate } from '@lukluk/domain/time/shopTime';
import sql from 'sql-template-tag';
import { IS_FROM_SHOPPER, selectRequestsOf } from './requests.js';

const TOP = 5;
const MOST_CHARTED_DAYS = 31;

/**
 * @typedef {object} Scope conditions that say what the figures are of
 * @property {object} isVisit on daily_counts
 * @property {object} isCall on daily_counts
 * @property {object} isProduct on products `p`
 * @property {object} isRequest on quote_requests `r`
 * @property {object} isOrder on quote_requests `r`
 */

function readFigures(db, businessId, { first, last }, scope) {
  const counts = sql`daily_counts where business_id = ${businessId} and day between ${first} and ${last}`;
  const requests = sql`quote_requests r where r.business_id = ${businessId} and ${IS_FROM_SHOPPER}`;
  const total = (which) => sql`(select coalesce(sum(count), 0)::int from ${counts} and ${which})`;
  const bySubject = (kind) =>
    sql`select subject, sum(count) as count from ${counts} and kind = ${kind} group by subject`;
  return db.row(sql`
    select ${total(scope.isVisit)} as visits, ${total(scope.isCall)} as calls,
      (select count(*)::int from ${requests} and ${scope.isRequest}) as requests,
      (select coalesce(sum(order_total_vt), 0)::float from ${requests}
        and r.state = 'accepted' and ${scope.isOrder}) as accepted_vt,
      to_json(array(
        select json_build_object('date', charted, 'visits', ${total(sql`${scope.isVisit} and day = charted`)})
        from generate_series(0, ${MOST_CHARTED_DAYS - 1}) ago,
          lateral (select ${last}::date - ago as charted) days
        where charted >= ${first} order by charted
      )) as days,
      to_json(array(
        select json_build_object('id', subject, 'nameEn', name_en, 'nameFr', name_fr, 'views', count)
        from (${bySubject('product_view')}) viewed join products p on p.id = subject::bigint
        where ${scope.isProduct} order by count desc, p.id limit ${TOP}
      )) as products,
      to_json(array(
        select json_build_object('text', subject, 'count', count)
        from (${bySubject('missed_search')}) missed order by count desc, subject limit ${TOP}
      )) as missed_searches`);
}

export async function readShopFigures(db, businessId, { days }, now) {
  const shop = await db.row(sql`select timezone from businesses where id = ${businessId}`);
  if (!shop) throw notFound('shop');
  const today = inShopTime(now, shop.timezone);
  const dates = { first: today.minus({ days: days - 1 }).toISODate(), last: today.toISODate() };
  const since = fromShopTime(dates.first, shop.timezone).toJSDate();
  return readFigures(db, businessId, dates, {
    isVisit: sql`kind = 'visit'`,
    isCall: sql`kind = 'call'`,
    isProduct: sql`true`,
    isRequest: sql`r.created_at >= ${since}`,
    isOrder: sql`r.closed_at >= ${since}`,
  });
}

export async function readDealFigures(db, { businessId, dealId }, now) {
  const deal = await db.row(sql`
    select d.*, b.timezone from deals d join businesses b on b.id = d.business_id
    where d.id = ${dealId} and b.id = ${businessId}`);
  if (!deal) throw notFound('deal');
  const dates = {
    first: shopDate(deal.startsAt, deal.timezone),
    last: shopDate(Math.min(now, Date.parse(deal.endsAt) - 1), deal.timezone),
  };
  const isOfDeal = sql`r.id in (select id from (${selectRequestsOf(businessId, [deal])}) counted)`;
  return readFigures(db, businessId, dates, {
    isVisit: sql`kind = 'deal_visit' and subject = ${deal.id}`,
    isCall: sql`kind = 'deal_call' and subject = ${deal.id}`,
    isProduct: sql`(${deal.wholeShop}
      or p.id in (select product_id from deal_products where deal_id = ${dealId})
      or p.category_id in (select id from categories where path && ${deal.categoryIds}::bigint[]))`,
    isRequest: isOfDeal,
    isOrder: isOfDeal,
  });
}
