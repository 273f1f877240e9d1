// A till goes on listing a product as it always has, whatever the owner has made of it since. So
// what a file says is noted, and counts again only when it changes.
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { pathKey } from '../categoryPaths.js';
import { GROUP_FIELDS } from './groupPlan.js';

const ORIGIN_FIELDS = ['nameEn', 'nameFr', 'categoryEn', 'categoryFr', 'visible'];
const NOTED_FIELDS = [...ORIGIN_FIELDS, 'featured', ...GROUP_FIELDS];

const twinOf = (field) =>
  field.replace(/(En|Fr)$/, (language) => (language === 'En' ? 'Fr' : 'En'));

/** What two spellings of a field's value share. */
const keyOf = (value) => (typeof value === 'string' ? pathKey(value) : value);

/** Whether a row gives a value that the product has since been changed from. */
function goesBackTo(earlier, product, { values, variant }, field) {
  const spellings = [values, ...(variant?.spellings ?? [])];
  return (
    product[field] !== earlier && spellings.some((given) => keyOf(given[field]) === keyOf(earlier))
  );
}

/** For a field that no import has given. Where it is not known what it was, the owner's stays. */
function isEditedFromOrigin(product, entry, field) {
  const { origin } = product;
  // A row with no price or stock is no till's: it was written to make this change.
  const isListing = 'priceVt' in entry.values || 'stock' in entry.values;
  if (!origin || !isListing || !ORIGIN_FIELDS.includes(field)) return false;
  if (field in origin) return goesBackTo(origin[field], product, entry, field);
  return field === 'visible' ? !product.visible : product[field] !== null;
}

/** Whether the file says what it did before, and the product has been changed since. */
export function isEditedSince(product, entry, field) {
  // An export is the owner's own word.
  if (entry.source.isExport || entry.values[field] === undefined) return false;
  const noted = product.lastImported ?? {};
  if (GROUP_FIELDS.includes(field) && !noted.wasGrouped) return false;
  // The file's language may have been judged otherwise last time.
  const said = noted[field] ?? (product[field] ? noted[twinOf(field)] : undefined);
  return said === undefined
    ? isEditedFromOrigin(product, entry, field)
    : goesBackTo(said, product, entry, field);
}

/** The machine's texts that a row repeats while it changes their source, which clears them. */
function outdatedTexts({ product, values: written, entry: { values } }) {
  const isOutdated = (field) => twinOf(field) in written && !(field in written);
  return pick(values, product?.machineFields.filter(isOutdated) ?? []);
}

/** What to note of a step's product, or undefined if that is noted already. */
export function noteOf(step) {
  const { product, values: written, entry } = step;
  const { values, section, source } = entry;
  const before = product?.lastImported ?? {};
  const { wasMissing: _, ...note } = before;
  if (!source.isExport) {
    for (const field of NOTED_FIELDS) if (field in values) note[field] = values[field];
    if (section) note.section = section;
    if (values.options && (written.options || product?.group)) note.wasGrouped = true;
  }
  const outdated = outdatedTexts(step);
  if (!isEmpty(outdated)) note.outdated = { ...note.outdated, ...outdated };
  return isEqual(note, before) ? undefined : note;
}

/** A product that is hidden for being missing from a file shows again when it is back in one. */
export function noteOfMissing({ lastImported }) {
  const { visible: _, ...note } = lastImported ?? {};
  return { ...note, wasMissing: true };
}
