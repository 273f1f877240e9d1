import pickBy from 'lodash/pickBy.js';
import { pathKey } from '../categoryPaths.js';
import { mainName, nameKey } from './keys.js';

const withPlainBreaks = (value) =>
  typeof value === 'string' ? value.replace(/\r\n?/g, '\n') : value;

const withPlainSpaces = (text) => text.replace(/\s+/g, ' ');

/** What a text is compared with: its own field, or both where the file states no language. */
function storedTexts(product, { source }, field) {
  const kind = field.slice(0, -2);
  const fields = kind in source.inAnyLanguage ? [`${kind}En`, `${kind}Fr`] : [field];
  return fields.flatMap((one) => product[one] ?? []);
}

function hasName(product, entry, field) {
  // What a product was found by is not respelled.
  const key = entry.values.sku ? withPlainSpaces : nameKey;
  const stored = storedTexts(product, entry, field).map(key);
  const [plain, full] = entry.variant?.spellings ?? [];
  const spellings = [entry.values, full, product.group && plain];
  return spellings.some((names) => names?.[field] && stored.includes(key(names[field])));
}

function isAsStored(product, entry, field, given) {
  const stored = product[field];
  if (given === stored) return true;
  if (field.startsWith('name')) return hasName(product, entry, field);
  if (field.startsWith('desc')) {
    return storedTexts(product, entry, field).map(withPlainBreaks).includes(given);
  }
  if (!stored) return false;
  // A shop may have both "Misc" and "Misc.", so a looser likeness is for its categories to judge.
  if (field.startsWith('category')) return pathKey(given, nameKey) === pathKey(stored, nameKey);
  return field === 'sku' || given === withPlainBreaks(stored);
}

/** An entry's values as they apply to a product, or to a new one. */
export function valuesFor(product, { values, variant, ifNew, isInStock }) {
  const meant = product ? { ...values } : { ...ifNew, ...values };
  // A list may have only one of a group's variants, under the group's name.
  if (product?.group && variant && mainName(values) === mainName(variant.family)) {
    Object.assign(meant, variant.spellings.at(-1));
  }
  // A till writes 0 for a price that the cashier types.
  if (meant.priceVt === 0 && product?.priceVt !== 0) meant.priceVt = null;
  if (isInStock && meant.stock === undefined && !(product?.stock > 0)) meant.stock = null;
  if (product?.lastImported?.wasMissing) meant.visible ??= true;
  return meant;
}

/** Those of an entry's values that the product does not have yet, but for a machine's old texts. */
export const changedValues = (product, entry) =>
  pickBy(
    valuesFor(product, entry),
    (value, field) =>
      !isAsStored(product, entry, field, value) &&
      value !== product.lastImported?.outdated?.[field],
  );
