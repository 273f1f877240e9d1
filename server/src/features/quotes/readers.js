// What a shopper, and what a shop's member, may read.
import { notFound } from '@lukluk/domain/api/problem';
import compact from 'lodash/compact.js';
import sql, { join } from 'sql-template-tag';
import { newestFirst, toPageById } from '../../plumbing/db/paging.js';
import { IS_AT_STAGE, isInState, matchesSearch, unreadBy } from './filters.js';
import { requireParticipant } from './participants.js';
import { asSeenByShop, findRequest, selectRequests } from './requests.js';

const ofShopper = (id) => ({ side: 'shopper', belongs: sql`r.shopper_id = ${id}` });
const ofShop = (id) => ({ side: 'shop', belongs: sql`r.business_id = ${id}` });

const hasUnread = (side) => sql`exists (select from ${unreadBy(side)})`;

async function readPage(db, { side, belongs }, { state, stage, unread, q, ...page }, now) {
  const conditions = compact([
    belongs,
    state && isInState(state, now),
    stage && IS_AT_STAGE[stage],
    unread && hasUnread(side),
    q && matchesSearch(q),
  ]);
  const chosen = sql`
    select * from quote_requests r where ${join(conditions, ' and ')} ${newestFirst('id', page)}`;
  return toPageById(await selectRequests(db, chosen, now), page);
}

export const readShopperRequests = (db, shopperId, query, now) =>
  readPage(db, ofShopper(shopperId), query, now);

export async function readInbox(db, businessId, query, now) {
  const page = await readPage(db, ofShop(businessId), query, now);
  return { ...page, items: page.items.map(asSeenByShop) };
}

/** One request, for its shopper or a member of its shop. `asker` is `{ user, requestId, side }`. */
export async function readRequestAs(db, asker, now) {
  const { requestId, side } = await requireParticipant(db, asker, 'viewQuotes');
  const request = await findRequest(db, requestId, now);
  return side === 'shop' ? asSeenByShop(request) : request;
}

const countRequests = ({ belongs }, condition) =>
  sql`(select count(*)::int from quote_requests r where ${belongs} and ${condition})`;

const countMessages = ({ side, belongs }) => sql`(
  select count(*)::int from quote_requests r, lateral (select from ${unreadBy(side)}) message
  where ${belongs})`;

export function countUnread(db, shopperId, now) {
  const own = ofShopper(shopperId);
  const isUnread = sql`read_revision < revision and ${isInState('quoted', now)}`;
  return db.row(
    sql`select ${countRequests(own, isUnread)} as count, ${countMessages(own)} as messages`,
  );
}

export async function countInbox(db, businessId, now) {
  const own = ofShop(businessId);
  const { writtenTo, ...counts } = await db.row(sql`
    select ${countRequests(own, isInState('submitted'))} as submitted,
      ${countRequests(own, isInState('quoted', now))} as quoted,
      ${countRequests(own, IS_AT_STAGE.to_prepare)} as to_prepare,
      ${countRequests(own, IS_AT_STAGE.ready)} as ready,
      ${countMessages(own)} as unread_messages,
      ${countRequests(own, sql`state <> 'submitted' and ${hasUnread('shop')}`)} as written_to`);
  return { ...counts, toAnswer: counts.submitted + writtenTo };
}

export async function markRead(db, { shopperId, requestId, revision }) {
  const marked = await db.row(sql`
    update quote_requests set read_revision = greatest(read_revision, least(revision, ${revision}))
    where id = ${requestId} and shopper_id = ${shopperId} returning id`);
  if (!marked) throw notFound('request');
}
