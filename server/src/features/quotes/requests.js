// Requests in the database. Each comes out whole, as its shopper sees it at `now`.
import { stateAt } from '@lukluk/domain/quotes/states';
import sql from 'sql-template-tag';
import { assignments } from '../../plumbing/db/fragments.js';
import { dealIsLive } from '../catalog/listing.js';
import { unreadBy } from './filters.js';
import { LINE_FIELDS, quotationJson, toQuotation } from './quotations.js';

const linesJson = (now) => sql`(
  select json_agg(line order by line.id::bigint) from (
    select ${LINE_FIELDS}, l.regular_price_vt as "regularPriceVt", l.deal_id::text as "dealId",
      case when l.bundle_qty is not null
        then json_build_object('qty', l.bundle_qty, 'priceVt', l.bundle_price_vt) end as bundle,
      (l.unit_price_vt < l.regular_price_vt or l.saving_vt > 0) is true
        and not exists (select from deals d where d.id = l.deal_id and ${dealIsLive('d', now)})
        as "dealEnded"
    from quote_request_lines l where l.request_id = r.id
  ) line)`;

const CONTACTS_JSON = sql`json_build_object(
  'shopper', (select to_json(u) from (
    select name, email, phone from users where id = r.shopper_id) u),
  'shop', (select to_json(b) from (
    select name, town, address, phone, timezone, hours from businesses where id = r.business_id) b))`;

const COMPARED_REVISION = sql`(
  select compared_with from quotations where (request_id, revision) = (r.id, r.revision))`;

// Deleting a shop must not lift a suspension. A deleted one is found by the request's copy of its id,
// and an erased one has left a mark in that copy.
const IS_SHOP_SUSPENDED = sql`r.shop ? 'suspended' or exists (
  select from businesses where id = coalesce(r.business_id, (r.shop ->> 'id')::bigint) and suspended)`;

function toRequest(row, now) {
  const state = stateAt(row, now);
  // A suspended shop may be a fake one, so no screen or PDF says where to pay it.
  const shown = (json) =>
    json && { ...toQuotation(json), ...(row.shopSuspended && { paymentDetails: '' }) };
  return {
    ...row,
    state,
    quotation: shown(row.quotation),
    previousQuotation: shown(row.previousQuotation),
    order: row.orderLineIds && { lineIds: row.orderLineIds, totalVt: row.orderTotalVt },
    unread: state === 'quoted' && row.readRevision < row.revision,
  };
}

/** The requests that `chosen` selects from quote_requests, newest first. */
export async function selectRequests(db, chosen, now, options) {
  const rows = await db.rows(
    sql`
    select r.*, ${linesJson(now)} as lines, ${CONTACTS_JSON} as contacts,
      ${IS_SHOP_SUSPENDED} as shop_suspended,
      ${quotationJson(sql`r.id`, sql`r.revision`)} as quotation,
      ${quotationJson(sql`r.id`, COMPARED_REVISION)} as previous_quotation,
      (select count(*)::int from ${unreadBy('shopper')}) as unread_messages,
      (select count(*)::int from ${unreadBy('shop')}) as messages_unread_by_shop
    from (${chosen}) r
    order by r.id desc`,
    options,
  );
  return rows.map((row) => toRequest(row, now));
}

/** Those of `ids` that exist, in the order given. The caller checks whose they are. */
export async function findRequests(db, ids, now) {
  const chosen = sql`select * from quote_requests where id = any(${ids})`;
  const requests = await selectRequests(db, chosen, now, { prepared: true });
  return requests.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export const findRequest = async (db, requestId, now) =>
  (await findRequests(db, [requestId], now))[0];

/**
 * Locks requests until the transaction ends, always in the same order so that none deadlocks.
 * They are read in a second statement, which sees all that the lock's last holder wrote.
 */
export async function lockRequests(tx, ids, now) {
  await tx.rows(
    sql`select from quote_requests where id = any(${ids}) order by id for no key update`,
  );
  return findRequests(tx, ids, now);
}

export const updateRequest = (tx, { id }, columns) =>
  tx.rows(sql`update quote_requests set ${assignments(columns)} where id = ${id}`);

/** What the shopper has read is not the shop's to know. */
export const asSeenByShop = (request) => ({
  ...request,
  unread: false,
  unreadMessages: request.messagesUnreadByShop,
  previousQuotation: null,
});
