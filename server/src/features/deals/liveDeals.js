import { phaseAt } from '@lukluk/domain/deals/phases';
import { fold } from '@lukluk/domain/text/fold';
import { id } from '@lukluk/domain/validation/fields';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod/v3';
import { readCursor, toPage } from '../../plumbing/db/paging.js';
import { dealIsLive, productIsListed, shopIsListed } from '../catalog/listing.js';
import { shopIsAt } from '../catalog/shops.js';

/** A place in a list of deals that is ordered by one of their dates. */
export const datePosition = z.tuple([
  z
    .string()
    .datetime()
    .transform((at) => new Date(at)),
  id,
]);

// Given a join in place of the array, PostgreSQL may scan all products for each deal.
const selectDeals = sql`
  select d.*, json_build_object(
      'id', b.id::text, 'slug', b.slug, 'name', b.name, 'town', b.town, 'logoUrl', b.logo_url,
      'themeColor', b.theme_color, 'timezone', b.timezone
    ) as shop,
    (
      select count(*)::int from products p
      where p.id = any(array(select product_id from deal_products where deal_id = d.id))
        and ${productIsListed('p')}
    ) as product_count
  from deals d join businesses b on b.id = d.business_id
  where ${shopIsListed('b')}`;

/** A page of the deals that are live at `now`, those ending soonest first. */
export async function readLiveDeals(db, { shop, town, cursor, limit }, now) {
  const after = readCursor(cursor, datePosition);
  const deals = await db.rows(
    sql`
      ${selectDeals} and ${dealIsLive('d', now)}
      ${shop ? sql`and ${shopIsAt(shop)}` : empty}
      ${town ? sql`and fold_text(b.town) = ${fold(town)}` : empty}
      ${after ? sql`and (d.ends_at, d.id) > (${after[0]}, ${after[1]})` : empty}
      order by d.ends_at, d.id limit ${limit + 1}`,
    { prepared: true },
  );
  return toPage(deals, limit, (deal) => [deal.endsAt, deal.id]);
}

/** A live or ended deal with its `phase`. To shoppers, one that has not started does not exist. */
export async function findStartedDeal(db, dealId, now) {
  const deal = await db.row(sql`${selectDeals} and d.id = ${dealId} and d.starts_at <= ${now}`, {
    prepared: true,
  });
  return deal && { ...deal, phase: phaseAt(deal, now) };
}

export const readDealSchedule = (db, now) =>
  db.row(
    sql`
      select min(case when live then d.ends_at else d.starts_at end) as next_change_at,
        md5(coalesce(
          string_agg(d.id || '.' || d.version, ' ' order by d.id) filter (where live), ''
        )) as fingerprint
      from deals d join businesses b on b.id = d.business_id,
        lateral (select ${dealIsLive('d', now)} as live) phase
      where d.ends_at > ${now} and ${shopIsListed('b')}`,
    { prepared: true },
  );
