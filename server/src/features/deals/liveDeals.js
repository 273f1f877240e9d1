import { phaseAt } from '@lukluk/domain/deals/phases';
import { fold } from '@lukluk/domain/text/fold';
import { id, storedCount } from '@lukluk/domain/validation/fields';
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

const DEALS_A_TURN = 3;

const turnPosition = datePosition.rest(storedCount);

/** A shop's first few deals have turn 0, its next few 1, and so on. */
const TURN = sql`
  (row_number() over (partition by business_id order by ends_at, id)::int - 1) / ${DEALS_A_TURN}`;

/** A page of the deals that are shown at `now`. In each turn, those ending soonest come first. */
export async function readLiveDeals(db, { shop, town, inTurns, cursor, limit }, now) {
  const [endsAt, lastId, turn = 0] = readCursor(cursor, turnPosition) ?? [];
  const page = sql`
    select id, turn from (
      select id, ends_at, ${inTurns ? TURN : sql`0`} as turn from deals d
      where ${dealIsShown('d', now)} and business_id in (
        select id from businesses b where ${shopIsListed('b')}
        ${shop ? sql`and ${shopIsAt(shop)}` : empty}
        ${town ? sql`and fold_text(b.town) = ${fold(town)}` : empty})
    ) shown
    ${lastId ? sql`where (turn, ends_at, id) > (${turn}, ${endsAt}, ${lastId})` : empty}
    order by turn, ends_at, id limit ${limit + 1}`;
  const deals = await db.rows(
    sql`select * from (${selectDeals}) deal join (${page}) page using (id) order by turn, ends_at, id`,
    { prepared: true },
  );
  return toPage(deals, limit, (deal) => [deal.endsAt, deal.id, deal.turn]);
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
