// Reading requests. Each comes out whole, with its state as of `now`.
import { notFound } from '@lukluk/domain/api/problem';
import { stateAt } from '@lukluk/domain/quotes/states';
import sql, { raw } from 'sql-template-tag';
import { dealIsLive } from '../catalog/listing.js';

const linesJson = (now) => sql`(
  select json_agg(line order by line.id::bigint) from (
    select l.id::text, l.product_id::text as "productId", coalesce(l.name_en, l.name_fr) as name,
      l.name_en as "nameEn", l.name_fr as "nameFr", l.sku, l.image_url as "imageUrl", l.qty,
      l.unit_price_vt as "unitPriceVt", l.regular_price_vt as "regularPriceVt",
      l.deal_id::text as "dealId",
      (l.unit_price_vt < l.regular_price_vt) is true
        and not exists (select from deals d where d.id = l.deal_id and ${dealIsLive('d', now)})
        as "dealEnded"
    from quote_request_lines l where l.request_id = r.id
  ) line)`;

const quotationJson = (q) =>
  raw(`case when ${q}.revision is not null then json_build_object(
    'requestId', ${q}.request_id::text, 'revision', ${q}.revision, 'lines', ${q}.lines,
    'deliveryFeeVt', ${q}.delivery_fee_vt, 'subtotalVt', ${q}.subtotal_vt, 'vatVt', ${q}.vat_vt,
    'totalVt', ${q}.total_vt, 'validUntil', ${q}.valid_until, 'message', ${q}.message,
    'sentAt', ${q}.sent_at) end`);

const toQuotation = (json) => json && { ...json, sentAt: new Date(json.sentAt).toISOString() };

function toRequest(row, now) {
  const state = stateAt(row, now);
  return {
    ...row,
    state,
    quotation: toQuotation(row.quotation),
    previousQuotation: toQuotation(row.previousQuotation),
    unread: state === 'quoted' && row.readRevision < row.revision,
  };
}

/** The requests that `chosen` selects from quote_requests, newest first. */
export async function selectRequests(db, chosen, now, options) {
  const rows = await db.rows(
    sql`
    select r.*, ${linesJson(now)} as lines,
      ${quotationJson('latest')} as quotation, ${quotationJson('previous')} as previous_quotation
    from (${chosen}) r
    left join quotations latest on (latest.request_id, latest.revision) = (r.id, r.revision)
    left join quotations previous
      on (previous.request_id, previous.revision) = (r.id, latest.compared_with)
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

/** Whether the shopper has read a quotation is not the shop's to know. */
export const asSeenByShop = (request) => ({ ...request, unread: false, previousQuotation: null });

export async function businessOfRequest(db, requestId) {
  const row = await db.row(sql`select business_id from quote_requests where id = ${requestId}`);
  if (!row) throw notFound('request');
  return row.businessId;
}
