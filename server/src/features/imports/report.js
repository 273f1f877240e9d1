import { mainName } from './planning/keys.js';
import { excerpt } from './refusals.js';

const MOST_ERRORS = 1000;
const MOST_EXAMPLES = 50;

const shown = (value) => (typeof value === 'string' ? excerpt(value) : value);

const describeCreation = ({ row, values }) => ({
  row,
  name: mainName(values),
  sku: values.sku ?? null,
  priceVt: values.priceVt,
});

const describeUpdate = ({ row, values, product }) => ({
  row,
  name: mainName(product),
  changes: Object.entries(values).map(([field, value]) => ({
    field,
    from: shown(product[field]),
    to: shown(value),
  })),
});

export const describeColumns = ({ header, rows }, fields) =>
  header.cells.map((heading, column) => ({
    heading: excerpt(heading),
    example: excerpt(rows.find(({ cells }) => cells[column])?.cells[column]),
    field: fields[column] ?? null,
  }));

/** A plan in counts, with the first rows of each kind. */
export const describePlan = ({ created, updated, unchanged, refused, newCategories }) => ({
  created: created.length,
  updated: updated.length,
  unchanged: unchanged.length,
  refused: refused.length,
  newCategories: newCategories.length,
  createdWithoutStock: created.filter(({ values }) => values.stock === undefined).length,
  errors: refused.slice(0, MOST_ERRORS).map(({ row, fault }) => ({ row, ...fault })),
  firstCreated: created.slice(0, MOST_EXAMPLES).map(describeCreation),
  firstUpdated: updated.slice(0, MOST_EXAMPLES).map(describeUpdate),
});
