// A shop's choices of columns, sheets and encoding are used again for files with the same headings.
import { hash } from 'node:crypto';
import groupBy from 'lodash/groupBy.js';
import sql from 'sql-template-tag';
import { startOf } from '../../plumbing/tables/csv.js';
import { headingKey } from './reading/headings.js';

const MOST_KEPT = 100;

/** Undefined for a list with no headings, which could be any list. */
export function headingsKey(headings) {
  const keys = headings.map(headingKey);
  return keys.some(Boolean) ? hash('sha1', keys.join().replace(/,+$/, '')) : undefined;
}

/** The latest first, each as `{ key, headings, fields, sheets, encoding }`. */
export async function readEarlierChoices(db, businessId) {
  const rows = await db.rows(sql`
    select key, choices from import_choices where business_id = ${businessId} order by made_at desc`);
  return rows.map(({ key, choices }) => ({ key, ...choices }));
}

/** The encoding that the owner picked for a file that began with the same headings. */
export function earlierEncoding(bytes, earlierChoices) {
  const fits = ({ encoding, headings }) => {
    const start = encoding && headingKey(startOf(bytes, encoding));
    return start && headings.every((heading) => start.includes(heading));
  };
  return earlierChoices.find(fits)?.encoding;
}

/** What is chosen for tables that have the same headings, or undefined if nothing ever was. */
function choicesFor(tables, { encoding }) {
  const [{ earlier, header }] = tables;
  const fields = tables.find(({ chosenFields }) => chosenFields)?.chosenFields;
  if (!earlier && !fields && !encoding && !tables.some(({ isSwitched }) => isSwitched))
    return undefined;
  const sheets = tables.map(({ name, isSwitched, leftOut }) => [
    name,
    isSwitched ? !leftOut : undefined,
  ]);
  return {
    headings: header.cells.map(headingKey),
    fields: fields ?? earlier?.fields,
    sheets: { ...earlier?.sheets, ...Object.fromEntries(sheets) },
    encoding: encoding ?? earlier?.encoding,
  };
}

export async function keepChoices(tx, { tables }, options) {
  const { businessId, now } = options;
  for (const [key, alike] of Object.entries(
    groupBy(
      tables.filter((table) => table.key),
      'key',
    ),
  )) {
    const choices = choicesFor(alike, options);
    if (!choices) continue;
    await tx.rows(sql`
      insert into import_choices values (${businessId}, ${key}, ${JSON.stringify(choices)}, ${now})
      on conflict (business_id, key) do update set choices = excluded.choices, made_at = ${now}`);
  }
  await tx.rows(sql`
    delete from import_choices where business_id = ${businessId} and key in (
      select key from import_choices where business_id = ${businessId}
      order by made_at desc offset ${MOST_KEPT})`);
}
