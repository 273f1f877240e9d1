import deburr from 'lodash/deburr.js';
import sql from 'sql-template-tag';
import { lockByName } from '../../plumbing/db/locks.js';

const LONGEST_STEM = 60;

/** "Café d'Éfaté" is "cafe-defate". There is always a letter, so a slug never reads as an id. */
function slugOf(name) {
  const latin = deburr(name.normalize('NFKC')).toLowerCase().replace(/['’]/g, '');
  const words = latin.slice(0, LONGEST_STEM).match(/[a-z0-9]+/g) ?? [];
  return (words.some((word) => /[a-z]/.test(word)) ? words : ['shop', ...words]).join('-');
}

/** A slug that no shop has or had. It stays free until the transaction ends. */
export async function reserveSlug(tx, name) {
  // One lock for all names, since the second "Reef" and the first "Reef 2" want the same slug.
  await lockByName(tx, 'shop slugs');
  const stem = slugOf(name);
  const rows = await tx.rows(sql`
    select slug from (select slug from businesses union all select slug from retired_slugs) used
    where starts_with(slug, ${stem})`);
  const taken = new Set(rows.map(({ slug }) => slug));
  let slug = stem;
  for (let number = 2; taken.has(slug); number++) slug = `${stem}-${number}`;
  return slug;
}
