// What a shopper, and what a shop's member, may read.
import { notFound } from '@lukluk/domain/api/problem';
import sql, { empty } from 'sql-template-tag';
import { newestFirst, toPageById } from '../../plumbing/db/paging.js';
import { requirePermission } from '../businesses/access.js';
import { asSeenByShop, findRequest, selectRequests } from './requests.js';

/** `stateAt`, as a filter that indexes can serve. */
function isInState(state, now) {
  if (state === 'quoted') return sql`(state = 'quoted' and ${now} < expires_at)`;
  if (state === 'expired') return sql`(state in ('quoted', 'expired') and expires_at <= ${now})`;
  return sql`state = ${state}`;
}

async function readPage(db, belongs, { state, ...page }, now) {
  const chosen = sql`
    select * from quote_requests where ${belongs}
    ${state ? sql`and ${isInState(state, now)}` : empty}
    ${newestFirst('id', page)}`;
  return toPageById(await selectRequests(db, chosen, now), page);
}

export const readShopperRequests = (db, shopperId, query, now) =>
  readPage(db, sql`shopper_id = ${shopperId}`, query, now);

export async function readInbox(db, businessId, query, now) {
  const page = await readPage(db, sql`business_id = ${businessId}`, query, now);
  return { ...page, items: page.items.map(asSeenByShop) };
}

/** One request, for its shopper or a member of its shop. */
export async function readRequestAs(db, { userId, requestId }, now) {
  const request = await findRequest(db, requestId, now);
  if (!request) throw notFound('request');
  if (request.shopperId === userId) return request;
  await requirePermission(db, { userId, businessId: request.businessId, permission: 'viewQuotes' });
  return asSeenByShop(request);
}

export const countUnread = (db, shopperId, now) =>
  db.row(sql`
    select count(*)::int from quote_requests
    where shopper_id = ${shopperId} and read_revision < revision and ${isInState('quoted', now)}`);

export async function markRead(db, { shopperId, requestId, revision }) {
  const marked = await db.row(sql`
    update quote_requests set read_revision = greatest(read_revision, least(revision, ${revision}))
    where id = ${requestId} and shopper_id = ${shopperId} returning id`);
  if (!marked) throw notFound('request');
}
