// A till goes on listing a product as it always has, whatever the owner has made of it since. So
// what a file says is noted, and counts again only when it changes.
import isEqual from 'lodash/isEqual.js';
import { GROUP_FIELDS } from './groupPlan.js';

const NOTED_FIELDS = [
  'nameEn',
  'nameFr',
  'categoryEn',
  'categoryFr',
  'visible',
  'featured',
  ...GROUP_FIELDS,
];

const twinOf = (field) =>
  field.replace(/(En|Fr)$/, (language) => (language === 'En' ? 'Fr' : 'En'));

/** Whether the file says what the last one did, and the product has been changed since. */
export function isEditedSince(product, { values, variant, source }, field) {
  const { lastImported } = product;
  // An export is the owner's own word.
  if (!lastImported || source.isExport || values[field] === undefined) return false;
  if (GROUP_FIELDS.includes(field) && !lastImported.wasGrouped) return false;
  // The file's language may have been judged otherwise last time.
  const said = lastImported[field] ?? (product[field] && lastImported[twinOf(field)]) ?? null;
  const spellings = [values, ...(variant?.spellings ?? [])];
  return product[field] !== said && spellings.some((given) => given[field] === said);
}

/** What to note of a step's product, or undefined if that is noted already. */
export function noteOf({ product, values: written, entry: { values, section, source } }) {
  const before = product?.lastImported ?? {};
  const { wasMissing: _, ...note } = before;
  if (!source.isExport) {
    for (const field of NOTED_FIELDS) if (field in values) note[field] = values[field];
    if (section) note.section = section;
    if (values.options && (written.options || product?.group)) note.wasGrouped = true;
  }
  return isEqual(note, before) ? undefined : note;
}

/** A product that is hidden for being missing from a file shows again when it is back in one. */
export function noteOfMissing({ lastImported }) {
  const { visible: _, ...note } = lastImported ?? {};
  return { ...note, wasMissing: true };
}
