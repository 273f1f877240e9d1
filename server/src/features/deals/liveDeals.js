import { phaseAt } from '@lukluk/domain/deals/phases';
import { fold } from '@lukluk/domain/text/fold';
import { id } from '@lukluk/domain/validation/fields';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod/v3';
import { readCursor, toPage } from '../../plumbing/db/paging.js';
import { dealIsShown, listedProductCount } from '../catalog/dealCover.js';
import { dealIsLive, shopIsListed } from '../catalog/listing.js';
import { shopIsAt } from '../catalog/shops.js';

/** A place in a list of deals that is ordered by one of their dates. */
export const datePosition = z.tuple([
  z
    .string()
    .datetime()
    .transform((at) => new Date(at)),
  id,
]);

const selectDeals = sql`
  select d.*, json_build_object(
      'id', b.id::text, 'slug', b.slug, 'name', b.name, 'town', b.town, 'logoUrl', b.logo_url,
      'themeColor', b.theme_color, 'timezone', b.timezone
    ) as shop,
    ${listedProductCount('d')} as product_count
  from deals d join businesses b on b.id = d.business_id
  where ${shopIsListed('b')}`;

/** A page of the deals that are shown at `now`, those ending soonest first. */
export async function readLiveDeals(db, { shop, town, cursor, limit }, now) {
  const after = readCursor(cursor, datePosition);
  const deals = await db.rows(
    sql`
      ${selectDeals} and ${dealIsShown('d', now)}
      ${shop ? sql`and ${shopIsAt(shop)}` : empty}
      ${town ? sql`and fold_text(b.town) = ${fold(town)}` : empty}
      ${after ? sql`and (d.ends_at, d.id) > (${after[0]}, ${after[1]})` : empty}
      order by d.ends_at, d.id limit ${limit + 1}`,
    { prepared: true },
  );
  return toPage(deals, limit, (deal) => [deal.endsAt, deal.id]);
}

/** A deal with its `phase`, if shoppers may know of it: once it has started, or is announced. */
export async function findSharedDeal(db, dealId, now) {
  const deal = await db.row(
    sql`
      ${selectDeals} and d.id = ${dealId}
        and (d.ends_at <= ${now} or (d.announced and ${now} < d.starts_at) or ${dealIsShown('d', now)})`,
    { prepared: true },
  );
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
