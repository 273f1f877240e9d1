// Quotations in the database. Every revision is kept, and none is ever changed.
import sql from 'sql-template-tag';
import { insertion, jsonb } from '../../plumbing/db/fragments.js';

/** What a line `l`, of a request or of a quotation, says of its item and its price. */
export const LINE_FIELDS = sql`
  l.id::text, l.product_id::text as "productId", coalesce(l.name_en, l.name_fr) as name,
  l.name_en as "nameEn", l.name_fr as "nameFr", l.sku, l.unit, l.image_url as "imageUrl", l.qty,
  l.unit_price_vt as "unitPriceVt", l.saving_vt as "savingVt"`;

const LINES_JSON = sql`(
  select json_agg(line order by line.position) from (
    select ${LINE_FIELDS}, l.position, l.available, l.covers, l.ready_in_days as "readyInDays",
      l.note, l.kind = 'extra' as extra,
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

/** A new extra gets its id here. */
export async function insertQuotation(tx, { lines, ...columns }) {
  await tx.rows(sql`insert into quotations ${insertion(columns)}`);
  const numbered = lines.map((line, index) => ({ ...line, position: index + 1 }));
  await tx.rows(sql`
    insert into quotation_lines (request_id, revision, id, kind, position, product_id, name_en,
      name_fr, sku, unit, image_url, available, qty, covers, unit_price_vt, saving_vt,
      ready_in_days, note)
    select ${columns.requestId}, ${columns.revision},
      coalesce(id, nextval(pg_get_serial_sequence('quote_request_lines', 'id'))),
      case when extra then 'extra' when instead is null then 'requested' else 'instead' end,
      position, "productId", "nameEn", "nameFr", sku, unit, "imageUrl", available, qty, covers,
      "unitPriceVt", "savingVt", "readyInDays", note
    from jsonb_to_recordset(${jsonb(numbered)}) as line (
      id bigint, extra boolean, instead jsonb, position integer, "productId" bigint, "nameEn" text,
      "nameFr" text, sku text, unit text, "imageUrl" text, available boolean, qty integer,
      covers integer, "unitPriceVt" integer, "savingVt" numeric, "readyInDays" integer, note text)`);
}
