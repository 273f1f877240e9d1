import omitBy from 'lodash/omitBy.js';
import { pathKey } from './categoryPlan.js';
import { nameKey } from './keys.js';

const withPlainBreaks = (value) =>
  typeof value === 'string' ? value.replace(/\r\n?/g, '\n') : value;

function isAsStored(product, values, field) {
  const [given, stored] = [values[field], product[field]];
  if (stored === null) return given === null;
  // What a product was found by is not respelled.
  if (field === 'sku') return true;
  if (field.startsWith('name') && !values.sku) return nameKey(given) === nameKey(stored);
  if (field.startsWith('category')) return pathKey(given) === pathKey(stored);
  return withPlainBreaks(given) === withPlainBreaks(stored);
}

/** Those of a row's values that the product does not have yet. */
export const changedValues = (product, values) =>
  omitBy(values, (value, field) => isAsStored(product, values, field));
