// Quotations in the database. Every revision is kept, and none is ever changed.
import { DETAIL_NAMES } from '@lukluk/domain/quotes/lineDetails';
import snakeCase from 'lodash/snakeCase.js';
import sql, { raw } from 'sql-template-tag';
import { insertion, jsonb } from '../../plumbing/db/fragments.js';

/** What a line `l`, of a request or of a quotation, says of its item and its price. */
export const LINE_FIELDS = sql`
  l.id::text, l.product_id::text as "productId", coalesce(l.name_en, l.name_fr) as name,
  l.name_en as "nameEn", l.name_fr as "nameFr", l.sku, l.unit, l.image_url as "imageUrl", l.qty,
  l.unit_price_vt as "unitPriceVt", l.saving_vt as "savingVt"`;

const DETAILS = raw(DETAIL_NAMES.map((name) => `l.${snakeCase(name)} as "${name}"`).join());

/** `[column, field]`, for what a quoted line stores as it is. */
const STORED = [
  ...['productId', 'nameEn', 'nameFr', 'sku', 'unit', 'imageUrl'],
  ...['available', 'qty', 'covers', 'unitPriceVt', 'savingVt'],
  ...DETAIL_NAMES,
].map((field) => [snakeCase(field), field]);

const LINES_JSON = sql`(
  select json_agg(line order by line.position) from (
    select ${LINE_FIELDS}, l.position, l.available, l.covers, ${DETAILS}, l.kind = 'extra' as extra,
      case l.kind when 'instead' then json_build_object(
        'productId', l.product_id::text, 'name', coalesce(l.name_en, l.name_fr)) end as instead
    from quotation_lines l where (l.request_id, l.revision) = (q.request_id, q.revision)
  ) line)`;

/** One revision as JSON, or null, for `toQuotation`. The arguments are values or SQL. */
export const quotationJson = (requestId, revision) => sql`(
  select to_json(quotation) from (
    select q.request_id::text as "requestId", q.revision, ${LINES_JSON} as lines,
      q.discount_percent as "discountPercent", q.discount_vt as "discountVt",
      q.delivery_fee_vt as "deliveryFeeVt", q.subtotal_vt as "subtotalVt", q.vat_vt as "vatVt",
      q.total_vt as "totalVt", q.allows_part as "allowsPart", q.valid_until as "validUntil",
      q.message, q.refusal_reason as "refusalReason", q.tax_number as "taxNumber",
      q.payment_details as "paymentDetails", q.terms, q.sent_at as "sentAt"
    from quotations q where q.request_id = ${requestId} and q.revision = ${revision}
  ) quotation)`;

export const toQuotation = (json) =>
  json && { ...json, sentAt: new Date(json.sentAt).toISOString() };

export async function findQuotation(db, requestId, revision) {
  const { json } = await db.row(sql`select ${quotationJson(requestId, revision)} as json`);
  return toQuotation(json);
}

/** The revision that each request had at an instant, if it had one. */
export async function findQuotationsAsOf(db, requestIds, instant) {
  const rows = await db.rows(sql`
    select ${quotationJson(sql`stood.request_id`, sql`stood.revision`)} as json from (
      select request_id, max(revision) as revision from quotations
      where request_id = any(${requestIds}) and sent_at <= ${instant} group by request_id
    ) stood order by request_id`);
  return rows.map(({ json }) => toQuotation(json));
}

const toLineRow = (line, index) => ({
  id: line.id,
  kind: ['extra', 'instead'].find((kind) => line[kind]) ?? 'requested',
  position: index + 1,
  ...Object.fromEntries(STORED.map(([column, field]) => [column, line[field]])),
});

/** A new extra gets its id here. */
export async function insertQuotation(tx, { lines, ...columns }) {
  await tx.rows(sql`insert into quotations ${insertion(columns)}`);
  const stored = raw(STORED.map(([column]) => column).join());
  await tx.rows(sql`
    insert into quotation_lines (request_id, revision, id, kind, position, ${stored})
    select ${columns.requestId}, ${columns.revision},
      coalesce(id, nextval(pg_get_serial_sequence('quote_request_lines', 'id'))),
      kind, position, ${stored}
    from jsonb_populate_recordset(null::quotation_lines, ${jsonb(lines.map(toLineRow))})`);
}
