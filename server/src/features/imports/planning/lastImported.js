// A till goes on listing a product as it always has, whatever the owner has made of it since. So
// what a file says is noted, and counts again only when it changes.
import isEqual from 'lodash/isEqual.js';

const NOTED_FIELDS = [
  'nameEn',
  'nameFr',
  'categoryEn',
  'categoryFr',
  'visible',
  'featured',
  'options',
  'groupEn',
  'groupFr',
];

/** Whether the last import said this too, in either language. An export is the owner's own word. */
export function wasSaidBefore({ lastImported }, { values, variant, source }, field) {
  if (!lastImported || source.isExport || values[field] === undefined) return false;
  const twin = field.replace(/(En|Fr)$/, (language) => (language === 'En' ? 'Fr' : 'En'));
  const said = lastImported[field] ?? lastImported[twin] ?? null;
  return [values, ...(variant?.spellings ?? [])].some((given) => given[field] === said);
}

/** What to note of a product after an entry, or undefined if that is noted already. */
export function noteOf(product, { values, section, source }) {
  const before = product?.lastImported ?? {};
  const { wasMissing: _, ...note } = before;
  if (!source.isExport) {
    for (const field of NOTED_FIELDS) if (field in values) note[field] = values[field];
    if (section) note.section = section;
  }
  return isEqual(note, before) ? undefined : note;
}

/** A product that is hidden for being missing from a file shows again when it is back in one. */
export function noteOfMissing({ lastImported }) {
  const { visible: _, ...note } = lastImported ?? {};
  return { ...note, wasMissing: true };
}
