import { conflict } from '@lukluk/domain/api/problem';
import { requireAllowed } from '@lukluk/domain/quotes/guards';
import { MAX_REVISIONS } from '@lukluk/domain/quotes/limits';
import { buildQuotation } from '@lukluk/domain/quotes/quotations';
import { quotationChanges } from '@lukluk/domain/quotes/revisions';
import { endOfShopDay } from '@lukluk/domain/time/shopTime';
import sql from 'sql-template-tag';
import { insertion, jsonb } from '../../plumbing/db/fragments.js';
import { tellShopper } from './notices.js';
import { findRequest, lockRequests } from './requests.js';

/** Whether this reply was already stored, and is being sent again because its answer was lost. */
const isRetry = (request, reply, now) =>
  request.revision === reply.replacesRevision + 1 &&
  quotationChanges(request.quotation, buildQuotation(request, reply, now)).length === 0;

async function storeQuotation(tx, request, quotation) {
  const comparedWith = request.readRevision || request.revision || null;
  const columns = { ...quotation, lines: jsonb(quotation.lines), comparedWith };
  await tx.rows(sql`insert into quotations ${insertion(columns)}`);
  await tx.rows(sql`
    update quote_requests
    set state = 'quoted', revision = ${quotation.revision},
      expires_at = ${endOfShopDay(quotation.validUntil, request.shop.timezone)}
    where id = ${request.id}`);
}

/** Answers a request, or corrects its quotation, and tells the shopper. */
export async function addQuotation(tx, { requestId, reply }, { now, publicUrl }) {
  const [request] = await lockRequests(tx, [requestId], now);
  if (isRetry(request, reply, now)) return request;

  requireAllowed(request, { action: 'quote', revision: reply.replacesRevision }, now);
  if (request.revision >= MAX_REVISIONS) {
    throw conflict('too_many_revisions', `A quotation has at most ${MAX_REVISIONS} revisions.`);
  }
  await storeQuotation(tx, request, buildQuotation(request, reply, now));

  const quoted = await findRequest(tx, requestId, now);
  await tellShopper(tx, quoted, publicUrl);
  return quoted;
}
