import { skuKey } from '@lukluk/domain/catalog/skuKey';
import { groupedBy } from '@lukluk/domain/collections/groupedBy';
import groupBy from 'lodash/groupBy.js';
import isEmpty from 'lodash/isEmpty.js';
import { rowFault } from '../refusals.js';
import { planCategories } from './categoryPlan.js';
import { planGroups } from './groupPlan.js';
import { mainName, nameKey } from './keys.js';
import { isEditedSince, noteOf, noteOfMissing } from './lastImported.js';
import { matchEntries } from './matching.js';
import { planCreation, planUpdate } from './productPlan.js';

/**
 * @typedef {object} Step what one row does
 * @property {import('../reading/entries.js').Entry} entry
 * @property {object} [fault] why it is refused
 * @property {object} [product] the stored one that it is about
 * @property {object} [values] those to write
 * @property {object} [kept] those not written, since the owner has changed them
 * @property {object} [category] where the product goes
 * @property {object} [note] its next `lastImported`
 *
 * @typedef {object} Plan
 * @property {Step[]} created
 * @property {Step[]} updated
 * @property {Step[]} unchanged
 * @property {Step[]} refused
 * @property {object[]} missing the visible products that the file does not have
 * @property {Step[]} hidden those, if they are to be hidden. They have no entry.
 * @property {object[]} newCategories
 * @property {object[]} groups
 * @property {{ added: Step[], shown: Step[], hidden: Step[] }} shoppers what changes for them
 */

/** What rows about one product share. */
function subjectOf(entry) {
  const { values, matches, fault } = entry;
  if (fault) return entry;
  if (matches.length === 1) return matches[0];
  if (values.sku) return `sku ${skuKey(values.sku)}`;
  return matches.length === 0 && mainName(values) ? `name ${nameKey(mainName(values))}` : entry;
}

const agree = (one, other) =>
  Object.keys(one).every(
    (field) => field === 'sku' || !(field in other) || one[field] === other[field],
  );

/** Rows about one product count as one. Of rows that disagree, none can be trusted. */
function planSubject(entries, context) {
  const [first, ...repeats] = entries;
  if (first.fault) return [{ entry: first, fault: first.fault }];
  for (const repeat of repeats) {
    if (!agree(repeat.values, first.values)) {
      return entries.map((entry) => {
        const { row, source } = entry === repeat ? first : repeat;
        const fault = rowFault('conflicting_rows', { otherRow: row, otherSheet: source.sheet });
        return { entry, fault };
      });
    }
    first.values = { ...repeat.values, ...first.values };
    first.variant ??= repeat.variant;
  }
  const planFirst = first.matches.length === 0 ? planCreation : planUpdate;
  return [planFirst(first, context), ...repeats.map((entry) => ({ entry }))];
}

function outcomeOf({ fault, product, values }) {
  if (fault) return 'refused';
  if (isEmpty(values)) return 'unchanged';
  return product ? 'updated' : 'created';
}

function effectOnShoppers({ product, values, category }, categories) {
  const home = categories.withId(product?.categoryId ?? null);
  const isListed = (values.visible ?? product?.visible ?? true) && (category ?? home).listed;
  if (!product) return isListed ? 'added' : 'none';
  if (isListed === (product.visible && home.listed)) return 'none';
  return isListed ? 'shown' : 'hidden';
}

const hide = (product) => ({ product, values: { visible: false }, note: noteOfMissing(product) });

/**
 * Decides what a file's entries do to the catalog, and writes nothing.
 * @returns {Plan}
 */
export function planImport({ entries, unread }, catalog, { hideMissing, overwriteEdits }) {
  matchEntries(entries, catalog.products);
  if (unread.length > 0) matchEntries(unread, catalog.products);
  const isOwnersEdit = overwriteEdits ? () => false : isEditedSince;
  const categories = planCategories(catalog, entries, isOwnersEdit);

  const stepOf = new Map();
  for (const subject of groupedBy(entries, subjectOf).values()) {
    for (const step of planSubject(subject, { categories, isOwnersEdit }))
      stepOf.set(step.entry, step);
  }
  const steps = entries.map((entry) => stepOf.get(entry));
  const groups = planGroups(steps, catalog.groups, isOwnersEdit);
  for (const step of steps) if (step.values) step.note = noteOf(step);
  const { created = [], updated = [], unchanged = [], refused = [] } = groupBy(steps, outcomeOf);

  const inFile = new Set(
    [...new Set([...entries, ...unread].map(({ matches }) => matches))].flat(),
  );
  // A file of which nothing could be read does not say that the shop is empty.
  const isOfUse = refused.length < steps.length;
  const missing = catalog.products.filter((one) => isOfUse && one.visible && !inFile.has(one));
  const hidden = hideMissing ? missing.map(hide) : [];
  const effects = groupBy([...created, ...updated, ...hidden], (step) =>
    effectOnShoppers(step, categories),
  );

  return {
    created,
    updated,
    unchanged,
    refused,
    missing,
    hidden,
    groups,
    newCategories: categories.added,
    shoppers: { added: [], shown: [], hidden: [], ...effects },
  };
}
