import groupBy from 'lodash/groupBy.js';
import isEmpty from 'lodash/isEmpty.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import { mainName } from './planning/keys.js';
import { isCost } from './reading/headings.js';
import { tablesRead } from './reading/priceList.js';
import { isBodyRow } from './reading/table.js';
import { excerpt } from './refusals.js';

const MOST_ERRORS = 1000;
const MOST_EXAMPLES = 50;
// A rise of half, or a fall of a third.
const LARGE_PRICE_RATIO = 1.5;

const shown = (value) => (typeof value === 'string' ? excerpt(value) : (value ?? null));
const placeOf = ({ source, row }) => ({ sheet: source.sheet, row });
const examples = (items, describe) => items.slice(0, MOST_EXAMPLES).map(describe);
const count = (items, isCounted) => items.filter(isCounted).length;

function whyUnread({ header, hiddenColumns, program }, column) {
  if (Object.values(program.helpers).includes(column)) return 'helper';
  if (hiddenColumns.includes(column)) return 'hidden';
  return isCost(header.cells[column]) ? 'cost' : undefined;
}

function describeColumns(table) {
  const products = table.rows.filter(
    (row) => isBodyRow(row) && row.cells.findIndex(Boolean) < row.cells.findLastIndex(Boolean),
  );
  return table.header.cells.map((heading, column) => ({
    heading: excerpt(heading),
    example: excerpt(products.find(({ cells }) => cells[column])?.cells[column]),
    field: table.fields[column] ?? null,
    reason: table.fields[column] ? undefined : whyUnread(table, column),
  }));
}

function cellWithAccents({ rows, header }) {
  const hasAccents = (cell) => /[^\s -~]/.test(cell);
  return (rows.find(({ cells }) => cells.some(hasAccents)) ?? header).cells.find(hasAccents);
}

const questionOf = ({ fault, header, nameInReport }) =>
  fault && { sheet: nameInReport, row: header.row || 1, ...fault };

/** How a file is read. Where its columns have to be chosen first, that is the report's one error. */
export function describeFile(priceList) {
  const { tables, main, encoding } = priceList;
  const sheets = tables.map((table) => ({
    number: table.number,
    name: excerpt(table.name),
    rowCount: count(table.rows, isBodyRow),
    leftOut: table.leftOut,
    columns: describeColumns(table),
    question: table.leftOut ? undefined : questionOf(table),
  }));
  const question = sheets.find((sheet) => sheet.question)?.question;
  return {
    encoding,
    encodingExample: excerpt(encoding ? cellWithAccents(main) : ''),
    sheets,
    columns: sheets[main.number - 1].columns,
    usesEarlierChoices: tablesRead(priceList).some(({ earlier }) => earlier),
    needsColumns: Boolean(question),
    ...(question && { refused: 1, errors: [question] }),
  };
}

export const describeSkipped = (skipped) =>
  Object.entries(groupBy(skipped, 'reason')).map(([reason, rows]) => ({
    reason,
    count: rows.length,
    rows: examples(rows, (row) => ({
      ...placeOf(row),
      text: excerpt(row.cells.filter(Boolean).join(' · ')),
    })),
  }));

const describeCreation = ({ entry, values }) => ({
  ...placeOf(entry),
  name: mainName(values),
  sku: values.sku ?? null,
  priceVt: values.priceVt,
});

const describeChanges = ({ entry, product }, values) => ({
  ...placeOf(entry),
  name: mainName(product),
  changes: Object.entries(values).map(([field, value]) => ({
    field,
    from: shown(product[field]),
    to: shown(value),
  })),
});

/** How many times dearer or cheaper a product gets. Losing its price counts as a large change. */
function priceRatio({ product: { priceVt: from }, values: { priceVt: to } }) {
  if (to === undefined) return 0;
  if (!from) return 1;
  return to === null ? LARGE_PRICE_RATIO : Math.max(to / from, from / to);
}

const describeProducts = (products) => ({
  count: products.length,
  names: examples(products, mainName),
});

const describeFaults = (steps, faultOf) =>
  steps.slice(0, MOST_ERRORS).map((step) => ({ ...placeOf(step.entry), ...faultOf(step) }));

/** A plan in counts, with the first rows of each kind. */
export function describePlan(plan) {
  const { created, updated, unchanged, refused } = plan;
  const taken = [...created, ...updated, ...unchanged];
  const warned = sortBy(
    taken.filter(({ entry }) => entry.warning),
    'entry.row',
  );
  const kept = taken.filter((step) => !isEmpty(step.kept));
  return {
    created: created.length,
    updated: updated.length,
    unchanged: unchanged.length,
    refused: refused.length,
    newCategories: plan.newCategories.length,
    newGroups: count(plan.groups, ({ id }) => !id),
    createdWithoutStock: count(created, ({ values }) => values.stock === undefined),
    roundedPrices: count(taken, ({ entry }) => entry.isRounded),
    pricesOnRequest: count(taken, ({ values }) => values?.priceVt === null),
    largePriceChanges: count(updated, (step) => priceRatio(step) >= LARGE_PRICE_RATIO),
    warned: warned.length,
    keptEdits: kept.length,
    errors: describeFaults(refused, ({ fault }) => fault),
    warnings: describeFaults(warned, ({ entry }) => entry.warning),
    firstCreated: examples(created, describeCreation),
    firstUpdated: examples(
      sortBy(updated, (step) => -priceRatio(step)),
      (step) => describeChanges(step, step.values),
    ),
    firstKept: examples(kept, (step) => describeChanges(step, step.kept)),
    shoppers: mapValues(plan.shoppers, (steps) =>
      describeProducts(steps.map(({ product, values }) => product ?? values)),
    ),
    missing: describeProducts(plan.missing),
  };
}
