import { conflict, notFound } from '@lukluk/domain/api/problem';
import { phaseAt } from '@lukluk/domain/deals/phases';
import { dealOutline, NO_TERMS, termsAfter } from '@lukluk/domain/deals/planner/inputs';
import sql from 'sql-template-tag';
import { insertion } from '../../../plumbing/db/fragments.js';
import { newestFirst, toPageById } from '../../../plumbing/db/paging.js';
import { versionedChanges } from '../../../plumbing/db/versions.js';
import { parseInput } from '../../../plumbing/http/route.js';
import { lockBusiness } from '../../businesses/access.js';
import { linkProducts } from './dealProducts.js';

const MAX_UNENDED_DEALS = 1000;

const selectOwnDeals = (businessId) => sql`
  select d.*, links.* from deals d, lateral (
    select coalesce(array_agg(product_id order by product_id), '{}') as product_ids,
      coalesce(json_strip_nulls(json_object_agg(product_id, set_price_vt)), '{}') as prices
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

async function requireRoomForDeal(tx, businessId, now) {
  const [business] = await lockBusiness(tx, businessId);
  if (!business) throw notFound('shop');
  const { count } = await tx.row(sql`
    select count(*)::int from deals where business_id = ${businessId} and ends_at > ${now}`);
  if (count < MAX_UNENDED_DEALS) return;
  throw conflict('too_many_deals', 'This shop has too many live and scheduled deals.', {
    max: MAX_UNENDED_DEALS,
  });
}

/** The deal's own row and its terms after an edit, checked as a whole. */
function afterEdit(current, { productIds, prices, ...fields }) {
  const terms = termsAfter(current, { productIds, prices, percentOff: fields.percentOff });
  const { startsAt, endsAt } = parseInput(dealOutline, { ...current, ...fields, ...terms });
  // As Dates, they are stored to the millisecond, which is all that a device can compare.
  const dates = { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
  return { columns: { ...fields, ...dates, percentOff: terms.percentOff }, terms };
}

export async function createDeal(tx, businessId, fields, now) {
  await requireRoomForDeal(tx, businessId, now);
  const { columns, terms } = afterEdit(NO_TERMS, fields);
  const which = await tx.row(sql`
      insert into deals ${insertion({ ...columns, businessId })}
      returning business_id, id as deal_id`);
  await linkProducts(tx, which, terms);
  return requireOwnDeal(tx, which);
}

const saveColumns = (tx, current, columns) =>
  tx.rows(sql`update deals set ${versionedChanges(current, columns)} where id = ${current.id}`);

export const updateDeal = (db, which, changes) =>
  db.transaction(async (tx) => {
    const current = await lockOwnDeal(tx, which);
    const { columns, terms } = afterEdit(current, changes);
    await saveColumns(tx, current, columns);
    await linkProducts(tx, which, terms);
    return requireOwnDeal(tx, which);
  });

export const endDeal = (db, which, now) =>
  db.transaction(async (tx) => {
    const current = await lockOwnDeal(tx, which);
    const phase = phaseAt(current, now);
    if (phase === 'ended') return current;
    if (phase === 'scheduled') throw conflict('deal_not_started', 'This deal has not started.');
    // Even a deal that is ended in its first millisecond must end after it starts.
    const startsAt = new Date(Math.min(new Date(current.startsAt), now - 1));
    await saveColumns(tx, current, { startsAt, endsAt: now });
    return requireOwnDeal(tx, which);
  });

export const deleteDeal = (db, { businessId, dealId }) =>
  db.transaction(async (tx) => {
    const deleted = await tx.row(sql`
      delete from deals where id = ${dealId} and business_id = ${businessId} returning id`);
    if (!deleted) throw notFound('deal');
  });
