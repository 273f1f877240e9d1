import { conflict, notFound } from '@lukluk/domain/api/problem';
import { phaseAt } from '@lukluk/domain/deals/phases';
import { dealReplacing } from '@lukluk/domain/deals/planner/inputs';
import { datesInNewZone } from '@lukluk/domain/deals/planner/schedule';
import { hasOffers, NO_TERMS, termsAfter } from '@lukluk/domain/deals/planner/terms';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sql from 'sql-template-tag';
import { insertion } from '../../../plumbing/db/fragments.js';
import { newestFirst, toPageById } from '../../../plumbing/db/paging.js';
import { versionedChanges } from '../../../plumbing/db/versions.js';
import { parseInput } from '../../../plumbing/http/route.js';
import { addNextCopy, addRepeats, lockCalendar, requireRoomForDeals } from './copies.js';
import { linkProducts, requireOwnCategories } from './dealProducts.js';

const TERMS = Object.keys(NO_TERMS);

const selectOwnDeals = (businessId) => sql`
  select d.*, links.* from deals d, lateral (
    select coalesce(array_agg(product_id order by product_id), '{}') as product_ids,
      coalesce(json_strip_nulls(json_object_agg(product_id, set_price_vt)), '{}') as prices,
      coalesce(
        json_object_agg(product_id, json_build_object('qty', bundle_qty, 'priceVt', bundle_price_vt))
          filter (where bundle_qty is not null),
        '{}') as bundles,
      coalesce(array_agg(product_id order by product_id) filter (where while_stocks_last), '{}')
        as while_stocks_last
    from deal_products where deal_id = d.id
  ) links
  where d.business_id = ${businessId}`;

export async function readOwnDeals(db, businessId, page) {
  const deals = await db.rows(sql`${selectOwnDeals(businessId)} ${newestFirst('d.id', page)}`);
  return toPageById(deals, page);
}

export async function requireOwnDeal(db, { businessId, dealId }) {
  const deal = await db.row(sql`${selectOwnDeals(businessId)} and d.id = ${dealId}`);
  if (!deal) throw notFound('deal');
  return deal;
}

async function lockOwnDeal(tx, { businessId, dealId }) {
  await tx.rows(sql`
    select from deals where id = ${dealId} and business_id = ${businessId} for no key update`);
  return requireOwnDeal(tx, { businessId, dealId });
}

/** The deal's own row and its terms after an edit, checked as a whole. */
async function afterEdit(tx, current, changes) {
  const terms = termsAfter(current, changes);
  const deal = parseInput(dealReplacing(current), { ...current, ...changes, ...terms });
  await requireOwnCategories(tx, current, terms);
  // As Dates, they are stored to the millisecond, which is all that a device can compare.
  const [startsAt, endsAt] = [new Date(deal.startsAt), new Date(deal.endsAt)];
  const columns = {
    ...omit(changes, ...TERMS, 'repeat'),
    ...pick(terms, 'percentOff', 'categoryIds', 'wholeShop'),
    startsAt,
    endsAt,
    setsPrices: isEqual(terms, pick(current, TERMS)) ? undefined : hasOffers(terms),
    plannedEndsAt: endsAt.toISOString() === current.endsAt ? undefined : null,
  };
  return { columns, terms };
}

export async function createDeal(tx, businessId, fields, now) {
  const calendar = await lockCalendar(tx, businessId, now);
  await requireRoomForDeals(tx, businessId, 1, now);
  const { columns, terms } = await afterEdit(tx, { ...NO_TERMS, businessId }, fields);
  const which = await tx.row(sql`
    insert into deals ${insertion({ ...columns, businessId })} returning business_id, id as deal_id`);
  await linkProducts(tx, which, terms);
  const deal = await requireOwnDeal(tx, which);
  if (fields.repeat) await addRepeats(tx, deal, fields.repeat, calendar);
  return deal;
}

const saveColumns = (tx, current, columns) =>
  tx.rows(sql`update deals set ${versionedChanges(current, columns)} where id = ${current.id}`);

export async function updateDeal(tx, which, changes, now) {
  const calendar = await lockCalendar(tx, which.businessId, now);
  const current = await lockOwnDeal(tx, which);
  const { columns, terms } = await afterEdit(tx, current, changes);
  await saveColumns(tx, current, columns);
  await linkProducts(tx, which, terms);
  const deal = await requireOwnDeal(tx, which);
  if (changes.repeat) await addRepeats(tx, deal, changes.repeat, calendar);
  return deal;
}

export async function duplicateDeal(tx, which, now) {
  const calendar = await lockCalendar(tx, which.businessId, now);
  const dealId = await addNextCopy(tx, await lockOwnDeal(tx, which), calendar);
  return requireOwnDeal(tx, { ...which, dealId });
}

export async function endDeal(tx, which, now) {
  const current = await lockOwnDeal(tx, which);
  const phase = phaseAt(current, now);
  if (phase === 'ended') return current;
  if (phase === 'scheduled') throw conflict('deal_not_started', 'This deal has not started.');
  // Even a deal that is ended in its first millisecond must end after it starts.
  const startsAt = new Date(Math.min(new Date(current.startsAt), now - 1));
  await saveColumns(tx, current, { startsAt, endsAt: now, plannedEndsAt: current.endsAt });
  return requireOwnDeal(tx, which);
}

export async function deleteDeal(tx, { businessId, dealId }) {
  const deleted = await tx.row(sql`
    delete from deals where id = ${dealId} and business_id = ${businessId} returning id`);
  if (!deleted) throw notFound('deal');
}

/** Keeps live and scheduled deals at their hours when a shop moves `from` one time zone `to` another. */
export async function keepDealHours(tx, businessId, zones, now) {
  const deals = await tx.rows(sql`
    select id, version, starts_at, ends_at from deals
    where business_id = ${businessId} and ends_at > ${now} order by id for no key update`);
  for (const deal of deals) await saveColumns(tx, deal, datesInNewZone(deal, zones, now));
}
