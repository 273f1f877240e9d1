// A shop's answer to a request: a quotation, a correction or a refusal.
import { accessDenied, conflict } from '@lukluk/domain/api/problem';
import { withBundles } from '@lukluk/domain/deals/prices';
import { requireAllowed } from '@lukluk/domain/quotes/guards';
import { MAX_REVISIONS } from '@lukluk/domain/quotes/limits';
import { buildQuotation, refusalReply } from '@lukluk/domain/quotes/quotations';
import { productIdsIn } from '@lukluk/domain/quotes/quotedLines';
import { repeats } from '@lukluk/domain/quotes/revisions';
import { isRefused } from '@lukluk/domain/quotes/states';
import { endOfShopDay } from '@lukluk/domain/time/shopTime';
import sql from 'sql-template-tag';
import { findShopProducts } from '../catalog/products.js';
import { itemTextOf } from './filters.js';
import { tell } from './notices.js';
import { findQuotation, insertQuotation } from './quotations.js';
import { findRequest, lockRequests, updateRequest } from './requests.js';
import { recordEvent } from './timeline.js';

/** The shop may have been deleted since its member was let in. */
async function findQuoteSettings(db, { businessId }) {
  const settings = await db.row(sql`
    select tax_number, payment_details, terms, allows_part from businesses where id = ${businessId}`);
  if (!settings) throw accessDenied();
  return settings;
}

/** The products of `lines` and of the request's last quotation, as they are today. */
const findProductsOf = (db, { businessId, quotation }, lines, now) =>
  findShopProducts(db, businessId, productIdsIn([...lines, ...(quotation?.lines ?? [])]), now);

export async function readReplyFacts(db, requestId, now) {
  const request = await findRequest(db, requestId, now);
  const { allowsPart } = await findQuoteSettings(db, request);
  const products = await findProductsOf(db, request, request.lines, now);
  return { allowsPart, products: products.map(withBundles) };
}

async function draftQuotation(tx, request, reply, now) {
  const business = await findQuoteSettings(tx, request);
  const products = await findProductsOf(tx, request, reply.lines, now);
  return buildQuotation(request, reply, { business, products, now });
}

/** Whether this reply made the latest revision, and is sent again because its answer was lost. */
async function isRetry(tx, request, reply, now) {
  if (request.revision !== reply.replacesRevision + 1) return false;
  const quotation = await findQuotation(tx, request.id, reply.replacesRevision);
  return repeats(
    await draftQuotation(tx, { ...request, quotation }, reply, now),
    request.quotation,
  );
}

async function storeQuotation(tx, request, quotation) {
  const { revision, validUntil } = quotation;
  if (revision > MAX_REVISIONS) {
    throw conflict('too_many_revisions', `A quotation has at most ${MAX_REVISIONS} revisions.`);
  }
  const comparedWith = request.readRevision || request.revision || null;
  await insertQuotation(tx, { ...quotation, comparedWith });
  const expiresAt = endOfShopDay(validUntil, request.shop.timezone);
  const itemText = itemTextOf([...request.lines, ...quotation.lines]);
  await updateRequest(tx, request, { state: 'quoted', revision, expiresAt, itemText });
}

const rememberPartChoice = (tx, { businessId }, { allowsPart = null }) =>
  tx.rows(sql`
    update businesses set allows_part = ${allowsPart}
    where id = ${businessId} and allows_part <> ${allowsPart}`);

function noticeOf(request) {
  if (isRefused(request)) return 'cannotSupply';
  return request.revision > 1 ? 'corrected' : 'quoted';
}

/** A correction that changes nothing makes no revision, and the shopper hears nothing of it. */
async function answer(tx, request, { reply, author }, context) {
  const { now } = context;
  if (await isRetry(tx, request, reply, now)) return request;
  requireAllowed(request, { action: 'quote', revision: reply.replacesRevision }, now);
  const quotation = await draftQuotation(tx, request, reply, now);
  if (request.quotation && repeats(quotation, request.quotation)) return request;

  await storeQuotation(tx, request, quotation);
  await rememberPartChoice(tx, request, reply);

  const quoted = await findRequest(tx, request.id, now);
  await recordEvent(tx, quoted, { kind: isRefused(quoted) ? 'refused' : 'quoted', author }, now);
  const notice = noticeOf(quoted);
  await tell(tx, quoted, { side: 'shopper', notice, text: quotation.message }, context);
  return quoted;
}

export async function addQuotation(tx, { requestId, author, ...reply }, context) {
  const [request] = await lockRequests(tx, [requestId], context.now);
  return answer(tx, request, { reply, author }, context);
}

export async function refuseRequest(tx, { requestId, author, ...refusal }, context) {
  const [request] = await lockRequests(tx, [requestId], context.now);
  const reply = refusalReply(request, refusal, context.now);
  return answer(tx, request, { reply, author }, context);
}
