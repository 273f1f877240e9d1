// Decides what one entry does to its product.
import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';
import { fieldIn } from '../reading/languages.js';
import { excerpt, rowFault } from '../refusals.js';
import { isTotal } from '../totalRows.js';
import { changedValues, valuesFor } from './changes.js';
import { mainName } from './keys.js';

const CATEGORY_FIELDS = ['categoryEn', 'categoryFr'];
// What Excel saves of a barcode that it took for a number: 9.31007E+12.
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d\d$/i;

const namesCategory = (values) => CATEGORY_FIELDS.some((field) => values[field]);

const sectionAsCategory = ({ section, values, source }) =>
  section && !namesCategory(values) ? { [fieldIn(source.language, 'category')]: section } : {};

export function planCreation(entry, { categories }) {
  const values = Object.assign(valuesFor(undefined, entry), sectionAsCategory(entry));
  if (ROUNDED_NUMBER.test(values.sku)) {
    return { entry, fault: rowFault('rounded_sku', { value: excerpt(values.sku) }) };
  }
  if (isTotal(entry)) return { entry, fault: rowFault('total_row') };
  if (!mainName(values)) return { entry, fault: rowFault('name_missing') };
  if (values.priceVt === undefined) return { entry, fault: rowFault('price_missing') };
  const { category, fault } = categories.place(values);
  return fault ? { entry, fault } : { entry, values, category };
}

/** A section is a weak hint: it moves a product that has a category only when it is another. */
function isInNewSection({ categoryId, lastImported }, { section }) {
  return lastImported?.section ? lastImported.section !== section : !categoryId;
}

export function planUpdate(entry, { categories, isOwnersEdit }) {
  const [product, another] = entry.matches;
  if (another) {
    if (entry.values.sku) return { entry, fault: rowFault('ambiguous_sku') };
    const fitsOne = entry.matches.some((match) => isEmpty(changedValues(match, entry)));
    return fitsOne ? { entry } : { entry, fault: rowFault('ambiguous_name') };
  }

  let changed = changedValues(product, entry);
  if (isInNewSection(product, entry)) Object.assign(changed, sectionAsCategory(entry));
  const paths = { ...entry.values, ...changed };
  if (namesCategory(changed) && categories.find(paths)?.id === product.categoryId) {
    changed = omit(changed, CATEGORY_FIELDS);
  }
  const kept = pickBy(changed, (_, field) => isOwnersEdit(product, entry, field));
  const values = pickBy(changed, (_, field) => !(field in kept));
  const { category, fault } = namesCategory(values) ? categories.place(paths) : {};
  return fault ? { entry, fault } : { entry, product, values, kept, category };
}
