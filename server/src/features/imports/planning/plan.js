import groupBy from 'lodash/groupBy.js';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { rowFault } from '../refusals.js';
import { planCategories } from './categoryPlan.js';
import { changedValues } from './changes.js';
import { mainName, nameKey, skuKey } from './keys.js';
import { matchEntries } from './matching.js';

export const EMPTY_PLAN = {
  created: [],
  updated: [],
  unchanged: [],
  refused: [],
  newCategories: [],
};

const TOTAL = /^(grand |sub[ -]?|sous[ -])?totals?( général)?\s*:?$/i;

const refuse = ({ row }, fault) => ({ outcome: 'refused', row, fault });
const leave = ({ row }) => ({ outcome: 'unchanged', row });

/** What rows about one product share. */
function subjectOf({ row, values, matches }) {
  if (matches.length === 1) return `product ${matches[0].id}`;
  if (values.sku) return `sku ${skuKey(values.sku)}`;
  return matches.length === 0 && mainName(values)
    ? `name ${nameKey(mainName(values))}`
    : `row ${row}`;
}

function planCreation(entry, categories) {
  const { row, values } = entry;
  const labels = [values.sku, mainName(values)].filter(Boolean);
  if (labels.length === 1 && TOTAL.test(labels[0])) return refuse(entry, rowFault('total_row'));
  if (!mainName(values)) return refuse(entry, rowFault('name_missing'));
  if (values.priceVt === undefined) return refuse(entry, rowFault('price_missing'));
  const { category, fault } = categories.place(values);
  return fault ? refuse(entry, fault) : { outcome: 'created', row, values, category };
}

function planUpdate(entry, categories) {
  const { row, matches } = entry;
  if (matches.some((match) => isEmpty(changedValues(match, entry.values)))) return leave(entry);
  if (matches.length > 1) return refuse(entry, rowFault('ambiguous_name'));

  const [product] = matches;
  const changed = changedValues(product, entry.values);
  const { category, fault } =
    changed.categoryEn || changed.categoryFr ? categories.place(entry.values) : {};
  if (fault) return refuse(entry, fault);
  const isMoved = category && category.id !== product.categoryId;
  const values = isMoved ? changed : omit(changed, 'categoryEn', 'categoryFr');
  return isEmpty(values) ? leave(entry) : { outcome: 'updated', row, values, category, product };
}

/** A row that is merely repeated counts once. Of rows that disagree, none can be trusted. */
function planSubject([first, ...repeats], categories) {
  const agrees = ({ values }) => isEqual(omit(values, 'sku'), omit(first.values, 'sku'));
  const dissenter = repeats.find((entry) => !agrees(entry));
  if (dissenter) {
    return [first, ...repeats].map((entry) => {
      const otherRow = agrees(entry) ? dissenter.row : first.row;
      return refuse(entry, rowFault('conflicting_rows', { otherRow }));
    });
  }
  const planFirst = first.matches.length === 0 ? planCreation : planUpdate;
  return [planFirst(first, categories), ...repeats.map(leave)];
}

/**
 * Decides what each entry does to the catalog, and changes nothing. Gives the rows that are
 * `created`, `updated`, `unchanged` and `refused`, and the `newCategories` that they need.
 */
export function planImport(entries, catalog) {
  const [faulty, readable] = partition(entries, 'fault');
  const categories = planCategories(catalog.categories);
  const subjects = Object.values(groupBy(matchEntries(readable, catalog.products), subjectOf));
  const steps = [
    ...faulty.map((entry) => refuse(entry, entry.fault)),
    ...subjects.flatMap((subject) => planSubject(subject, categories)),
  ];
  return {
    ...EMPTY_PLAN,
    ...groupBy(sortBy(steps, 'row'), 'outcome'),
    newCategories: categories.added,
  };
}
