// Reading comparisons. Someone else's is never told apart from one that does not exist.
import { notFound } from '@lukluk/domain/api/problem';
import { chosenIn } from '@lukluk/domain/comparisons/choice';
import { compareOffers } from '@lukluk/domain/comparisons/compare';
import { stateAt } from '@lukluk/domain/quotes/states';
import sql from 'sql-template-tag';
import { newestFirst, toPageById } from '../../plumbing/db/paging.js';
import { lockUser } from '../accounts/users.js';
import { findQuotationsAsOf } from '../quotes/quotations.js';
import { findRequests } from '../quotes/requests.js';

/** The revisions that stood when the choice was made, where a shop has corrected one since. */
function findEarlierQuotations(db, comparison) {
  const chosenAt = chosenIn(comparison)[0]?.closedAt;
  const corrected = comparison.requests.filter(
    ({ quotation }) => chosenAt && quotation?.sentAt > chosenAt,
  );
  if (corrected.length === 0) return [];
  const requestIds = corrected.map(({ id }) => id);
  return findQuotationsAsOf(db, requestIds, chosenAt);
}

const requestIdsWhere = (condition) => sql`array(
  select request_id from comparison_requests where comparison_id = c.id and ${condition}
  order by request_id)`;

const CHOSEN_IDS = sql`${requestIdsWhere(sql`chosen`)} as chosen_request_ids`;

const selectStored = (shopperId, condition) => sql`
  select c.id, c.name, c.needed_by, c.rows, c.version, c.created_at, ${CHOSEN_IDS},
    ${requestIdsWhere(sql`true`)} as request_ids
  from comparisons c where c.shopper_id = ${shopperId} and ${condition} order by c.id desc`;

/** The shopper's comparisons that hold any of `requestIds`, as stored and without their requests. */
export function findComparisonsWith(db, shopperId, requestIds) {
  const holders = sql`select comparison_id from comparison_requests where request_id = any(${requestIds})`;
  return db.rows(selectStored(shopperId, sql`c.id in (${holders})`));
}

export const withRequests = (stored, requests) => ({
  ...stored,
  requests: requests.filter(({ id }) => stored.requestIds.includes(id)),
});

async function findStored(db, { shopperId, comparisonId }, now) {
  const stored = await db.row(selectStored(shopperId, sql`c.id = ${comparisonId}`), {
    prepared: true,
  });
  if (!stored) throw notFound('comparison');
  return { ...stored, requests: await findRequests(db, stored.requestIds, now) };
}

/** All that `compareOffers` takes. */
export async function readUnjudged(db, which, now) {
  const stored = await findStored(db, which, now);
  return { ...stored, earlierQuotations: await findEarlierQuotations(db, stored) };
}

/** A shopper's comparison with its `requests`, and all that `compareOffers` makes of them. */
export async function readComparison(db, which, now) {
  const stored = await readUnjudged(db, which, now);
  return { ...stored, ...compareOffers(stored, now) };
}

/** A comparison as stored, with its `requests`. Its shopper's other changes and choices wait. */
export async function lockComparison(tx, { shopperId, comparisonId }, now) {
  await lockUser(tx, shopperId);
  await tx.rows(sql`
    select from comparisons where id = ${comparisonId} and shopper_id = ${shopperId} for update`);
  return findStored(tx, { shopperId, comparisonId }, now);
}

function summaryAt(request, now) {
  const state = stateAt(request, now);
  return { ...request, state, unread: request.unread && state === 'quoted' };
}

export async function readComparisons(db, shopperId, page, now) {
  const rows = await db.rows(sql`
    select c.id, c.name, c.created_at, ${CHOSEN_IDS}, (
      select json_agg(json_build_object(
        'id', r.id::text, 'state', r.state, 'expiresAt', r.expires_at, 'shop', r.shop,
        'unread', r.read_revision < r.revision) order by r.id)
      from comparison_requests cr join quote_requests r on r.id = cr.request_id
      where cr.comparison_id = c.id
    ) as requests
    from comparisons c
    where c.shopper_id = ${shopperId} ${newestFirst('c.id', page)}`);
  for (const row of rows) row.requests = row.requests.map((request) => summaryAt(request, now));
  return toPageById(rows, page);
}
