import { conflict, notFound } from '@lukluk/domain/api/problem';
import { arrangeRows } from '@lukluk/domain/comparisons/arrangement';
import { joinsAsChoice } from '@lukluk/domain/comparisons/choice';
import { MAX_OFFERS } from '@lukluk/domain/comparisons/limits';
import { editRows, rowsAfterSwap } from '@lukluk/domain/comparisons/rowEdits';
import { nameIn } from '@lukluk/domain/text/languages';
import pick from 'lodash/pick.js';
import truncate from 'lodash/truncate.js';
import sql from 'sql-template-tag';
import { insertion, jsonb } from '../../plumbing/db/fragments.js';
import { versionedChanges } from '../../plumbing/db/versions.js';
import { stringsIn } from '../../plumbing/strings.js';
import { lockUser } from '../accounts/users.js';
import { findRequests } from '../quotes/requests.js';
import { lockComparison } from './comparisons.js';

export const COMPARISONS_PER_SHOPPER = { name: 'comparisons', times: 1000, perSeconds: 3600 };

const DEFAULT_NAME_LENGTH = 60;

/** "Roofing sheet 3 m and 2 more": the first item, and how many follow it. */
function defaultName({ requests, rows }, language) {
  const listed = rows.flatMap(({ item }) => item ?? []);
  const [first, ...others] = listed.length > 0 ? listed : requests[0].lines;
  const item = truncate(nameIn(language, first), { length: DEFAULT_NAME_LENGTH, omission: '…' });
  if (others.length === 0) return item;
  return stringsIn(language, 'comparisons')('defaultName', { item, others: others.length });
}

export async function requireOwnRequests(db, { shopperId, requestIds }, now) {
  const requests = await findRequests(db, requestIds, now);
  const own = requests.filter((request) => request.shopperId === shopperId);
  if (own.length < requestIds.length) throw notFound('request');
  return own;
}

async function setRequests(tx, comparisonId, requests) {
  if (requests.length > MAX_OFFERS) {
    throw conflict('too_many_offers', `A comparison has at most ${MAX_OFFERS} requests.`, {
      max: MAX_OFFERS,
    });
  }
  const ids = requests.map(({ id }) => id);
  const areChosen = requests.map((request) => joinsAsChoice(request, requests));
  await tx.rows(sql`
    delete from comparison_requests
    where comparison_id = ${comparisonId} and request_id <> all(${ids})`);
  await tx.rows(sql`
    insert into comparison_requests (comparison_id, request_id, chosen)
    select ${comparisonId}, * from unnest(${ids}::bigint[], ${areChosen}::boolean[])
    on conflict do nothing`);
}

/** Stores a new comparison for a shopper whom the caller has locked, and returns its id. */
export async function insertComparison(tx, shopper, { name, neededBy, requests, rows }, now) {
  const columns = {
    shopperId: shopper.id,
    name: name || defaultName({ requests, rows }, shopper.language),
    neededBy,
    rows: jsonb(arrangeRows({ requests, rows })),
    createdAt: now,
  };
  const { id } = await tx.row(sql`insert into comparisons ${insertion(columns)} returning id`);
  await setRequests(tx, id, requests);
  return id;
}

/** Changes any of the name, day, requests and rows of a comparison that the caller has locked. */
export async function saveComparison(tx, current, changes) {
  const { requests = current.requests, rows = current.rows, name, neededBy, version } = changes;
  const saved = pick(current, 'id', 'name', 'neededBy', 'requestIds', 'version');
  const assignments = versionedChanges(saved, {
    name,
    neededBy,
    version,
    rows: jsonb(arrangeRows({ requests, rows })),
  });
  await tx.rows(sql`update comparisons set ${assignments} where id = ${current.id}`);
  if (requests !== current.requests) await setRequests(tx, current.id, requests);
}

/** The first day by which the shops were told that the goods are needed. A past order's does not count. */
const firstNeeded = (requests) =>
  requests.flatMap(({ neededBy, order }) => (neededBy && !order ? neededBy : [])).sort()[0];

export async function createComparison(tx, { shopperId, requestIds, ...fields }, { now }) {
  const shopper = await lockUser(tx, shopperId);
  const requests = await requireOwnRequests(tx, { shopperId, requestIds }, now);
  const { name, neededBy = firstNeeded(requests) } = fields;
  return insertComparison(tx, shopper, { name, neededBy, requests, rows: [] }, now);
}

export async function updateComparison(tx, { name, neededBy, version, ...which }, { now }) {
  const current = await lockComparison(tx, which, now);
  const requests = which.requestIds && (await requireOwnRequests(tx, which, now));
  const rows = requests && rowsAfterSwap(current, requests);
  await saveComparison(tx, current, { name, neededBy, version, requests, rows });
}

export async function rearrangeComparison(tx, { edits, ...which }, { now }) {
  const current = await lockComparison(tx, which, now);
  await saveComparison(tx, current, { rows: editRows(current, edits) });
}

/** Its requests stay as they are. */
export async function deleteComparison(db, { shopperId, comparisonId }) {
  const deleted = await db.row(sql`
    delete from comparisons where id = ${comparisonId} and shopper_id = ${shopperId} returning id`);
  if (!deleted) throw notFound('comparison');
}
