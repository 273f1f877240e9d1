// What a shop has told the translator: brands to keep, and the translations that it typed.
import sql, { join } from 'sql-template-tag';
import { holdBusiness } from '../businesses/access.js';
import { TABLES, textsOf } from './texts.js';

/**
 * @typedef {object} Wording
 * @property {string[]} brands
 * @property {{ source: string, target: string }[]} pairs the most telling first
 */

const MOST_PAIRS = 2000;

export async function readBrands(db, businessId) {
  const settings = await db.row(
    sql`select brands from translation_settings where business_id = ${businessId}`,
  );
  return settings?.brands ?? [];
}

export const saveBrands = (db, businessId, brands) =>
  db.transaction(async (tx) => {
    await holdBusiness(tx, businessId);
    await tx.rows(sql`
      insert into translation_settings values (${businessId}, ${brands})
      on conflict (business_id) do update set brands = excluded.brands`);
  });

const roughWordsOf = (text) =>
  sql`string_to_array(lower(replace(${text}, ',', '') collate "C"), ' ')`;

/**
 * The typed pairs that could bear on these texts. A word on both sides of a pair is a brand or a
 * size, so "Rope 10 m, Cordage 10 m" bears on any text that has "rope".
 */
function readTypedPairs(db, job, texts) {
  const typed = TABLES.map(
    (table) =>
      sql`select field, source, target from ${textsOf(job, table)} and is_typed and target <> source`,
  );
  return db.rows(sql`
    with given as materialized (
      select array(select distinct unnest(${roughWordsOf(texts.join(' '))})) as words
    )
    select source, target from (${join(typed, ' union all ')}) typed, given
    where target <> '' and (source = any(${texts})
      or field = 'name' and ${roughWordsOf(sql`source`)} <@ (${roughWordsOf(sql`target`)} || words))
    group by source, target
    order by source = any(${texts}) desc, count(*) desc, source, target limit ${MOST_PAIRS}`);
}

/** A job over everything is there to replace what was typed, so it learns nothing from it. */
export const readWording = async (db, job, texts) => ({
  brands: await readBrands(db, job.businessId),
  pairs: job.scope === 'all' ? [] : await readTypedPairs(db, job, texts),
});
