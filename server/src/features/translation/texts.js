// Reads and writes the translatable texts of products, categories and groups of variants.
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
} from '@lukluk/domain/catalog/inventory/inputs';
import { languagesOf } from '@lukluk/domain/translation/jobs';
import { requiredText } from '@lukluk/domain/validation/fields';
import sql, { empty, join, raw } from 'sql-template-tag';
import { jsonb } from '../../plumbing/db/fragments.js';

const TEXTS = {
  categories: { name: requiredText(MAX_CATEGORY_NAME_LENGTH) },
  product_groups: { name: requiredText(MAX_NAME_LENGTH) },
  products: { name: requiredText(MAX_NAME_LENGTH), desc: requiredText(MAX_DESCRIPTION_LENGTH) },
};

export const TABLES = Object.keys(TEXTS);

const fieldsOf = (table) => Object.keys(TEXTS[table]);

/** A translation as the item's form would store it. Undefined if the form would refuse it. */
export const asStored = (table, field, translation) =>
  TEXTS[table][field].safeParse(translation).data;

const column = (field, language) => raw(`${field}_${language}`);
const mark = (field, language) => raw(`${field}_${language}_mark`);

/**
 * Joins each `item` of a shop to its `text (field, source, target, is_typed)`. A machine's text is no
 * source: translating it back would replace the original.
 */
export function textsOf({ businessId, direction }, table) {
  const { source, target } = languagesOf(direction);
  const texts = fieldsOf(table).map(
    (field) => sql`(
      ${field}, ${column(field, source)}, ${column(field, target)},
      ${mark(field, source)} is null, ${mark(field, target)} is null)`,
  );
  return sql`
    ${raw(table)} item,
      lateral (values ${join(texts)}) text (field, source, target, is_original, is_typed)
    where business_id = ${businessId} and source <> '' and is_original`;
}

export const textsInScope = (job, table, ids) => sql`
  ${textsOf(job, table)}
  ${job.scope === 'missing' ? sql`and coalesce(target, '') = ''` : empty}
  ${ids ? sql`and id = any(${ids})` : empty}`;

export async function idsToTranslate(db, job, table, amongIds) {
  const rows = await db.rows(
    sql`select distinct id from ${textsInScope(job, table, amongIds)} order by id`,
  );
  return rows.map(({ id }) => id);
}

export const readTexts = (db, job, table, ids, lock = empty) =>
  db.rows(sql`
    select id, field, source, target from ${textsInScope(job, table, ids)} order by id ${lock}`);

/**
 * Saves `{ id, name, desc }` records as a machine's; a text left out stays as it is. The version
 * moves, so that a form opened earlier cannot erase the translation unnoticed.
 */
export function saveTexts(tx, job, table, records) {
  const { source, target } = languagesOf(job.direction);
  const texts = fieldsOf(table).map(
    (field) => sql`
      ${column(field, target)} = coalesce(record ->> ${field}, ${column(field, target)}),
      ${mark(field, target)} = case when record ? ${field}
        then machine_mark(record ->> ${field}, ${column(field, source)})
        else ${mark(field, target)} end`,
  );
  return tx.rows(sql`
    update ${raw(table)} set ${join(texts)},
      ${table === 'products' ? sql`translation_status = 'done', updated_at = now(),` : empty}
      version = version + 1
    from jsonb_array_elements(${jsonb(records)}) record
    where id = (record ->> 'id')::bigint`);
}

export const markFailed = (tx, productIds) =>
  tx.rows(sql`update products set translation_status = 'failed' where id = any(${productIds})`);
