// Reads and writes the translatable texts of products and categories.
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
} from '@lukluk/domain/catalog/inventory/inputs';
import { languagesOf } from '@lukluk/domain/translation/jobs';
import sql, { empty, join, raw } from 'sql-template-tag';
import { jsonb } from '../../plumbing/db/fragments.js';

const LONGEST_TEXTS = {
  products: { name: MAX_NAME_LENGTH, desc: MAX_DESCRIPTION_LENGTH },
  categories: { name: MAX_CATEGORY_NAME_LENGTH },
};

const fieldsOf = (table) => Object.keys(LONGEST_TEXTS[table]);

/** Whether there is a translation, and the item's form would accept it. */
export const fits = (table, field, translation) =>
  translation?.length <= LONGEST_TEXTS[table][field];

const column = (field, language) => raw(`${field}_${language}`);

/** Joins each row to its texts that are in the job's scope, as `text (field, source, target)`. */
function textsInScope(job, table, ids) {
  const { source, target } = languagesOf(job.direction);
  const texts = fieldsOf(table).map(
    (field) => sql`(${field}, ${column(field, source)}, ${column(field, target)})`,
  );
  return sql`
    ${raw(table)} item, lateral (values ${join(texts)}) text (field, source, target)
    where business_id = ${job.businessId} and source <> ''
      ${job.scope === 'missing' ? sql`and coalesce(target, '') = ''` : empty}
      ${ids ? sql`and id = any(${ids})` : empty}`;
}

export async function idsToTranslate(db, job, table, amongIds) {
  const rows = await db.rows(
    sql`select distinct id from ${textsInScope(job, table, amongIds)} order by id`,
  );
  return rows.map(({ id }) => id);
}

/** In a transaction, the rows stay as read until it ends. */
export const readTexts = (db, job, table, ids) =>
  db.rows(sql`
    select id, field, source, target from ${textsInScope(job, table, ids)}
    order by id for no key update of item`);

/**
 * Saves `{ id, status, name, desc }` records; a text left out stays as it is. The version moves
 * with the text, so that a form opened earlier cannot erase the translation unnoticed.
 */
export function saveTexts(tx, job, table, records) {
  const { target } = languagesOf(job.direction);
  const texts = fieldsOf(table).map(
    (field) =>
      sql`${column(field, target)} = coalesce(record ->> ${field}, ${column(field, target)})`,
  );
  return tx.rows(sql`
    update ${raw(table)} set ${join(texts)},
      ${table === 'products' ? sql`translation_status = record ->> 'status', updated_at = now(),` : empty}
      version = version + (record ->> 'status' = 'done')::int
    from jsonb_array_elements(${jsonb(records)}) record
    where id = (record ->> 'id')::bigint`);
}
