import { z } from 'zod/v3';
import { flag, unlessBlank } from '../catalog/filters.js';
import { productFields } from '../catalog/inventory/inputs.js';
import { fault, wholeNumber } from '../validation/fields.js';
import {
  ENCODINGS,
  IMPORT_FIELDS,
  MAX_IMPORT_COLUMNS,
  OPTIONAL_ROWS,
  SKIPPED_ROWS,
} from './priceLists.js';

const MAX_SHEETS = 1000;

const field = z.enum(IMPORT_FIELDS);
const sheetNumber = wholeNumber(1, MAX_SHEETS);

/** "a,,b", where nothing is null. */
const listOf = (items) =>
  z
    .string()
    .transform((list) => list.split(',').map((item) => item || null))
    .pipe(items);

const hasNoRepeats = (fields) =>
  fields.every((name, column) => name === null || fields.indexOf(name) === column);

/** "sku,,priceVt": the field of each column in turn, or nothing for one to leave out. */
const columnFields = listOf(
  z
    .array(field.nullable())
    .max(MAX_IMPORT_COLUMNS)
    .refine(hasNoRepeats, fault('invalid', 'names a field twice')),
);

/** "2:sku,,priceVt;3:nameEn,priceVt" */
const sheetColumns = z
  .string()
  .transform((sheets) => sheets.split(';').map((sheet) => sheet.split(':')))
  .pipe(z.array(z.tuple([sheetNumber, columnFields])))
  .transform(Object.fromEntries);

export const importOptions = z.object({
  dryRun: flag,
  columns: columnFields.optional(),
  sheetColumns: sheetColumns.optional(),
  sheets: listOf(z.array(sheetNumber)).optional(),
  includeRows: listOf(z.array(z.enum(OPTIONAL_ROWS))).optional(),
  encoding: unlessBlank(z.enum(ENCODINGS).optional()),
  defaultStock: productFields.stock.default(null),
  skipTotals: flag,
  hideMissing: flag,
  overwriteEdits: flag,
});

const value = z.union([z.string(), z.number(), z.boolean()]).nullable();

// Only a workbook with several sheets names one.
const placeShape = z.object({ sheet: z.string().optional(), row: z.number() });

/** What `code` refers to comes with it: the `field` and its `value`, another row, or a limit. */
const rowErrorShape = placeShape.extend({
  code: z.string(),
  message: z.string(),
  field: field.optional(),
  value: z.string().optional(),
  otherRow: z.number().optional(),
  otherSheet: z.string().optional(),
  max: z.number().optional(),
});

const columnShape = z.object({
  heading: z.string(),
  example: z.string(),
  field: field.nullable(),
  // Why it has no field. A `helper` says how to read another column.
  reason: z.enum(['cost', 'hidden', 'helper']).optional(),
});

const sheetShape = z.object({
  number: z.number(),
  name: z.string(),
  rowCount: z.number(),
  // Null for a sheet that is read.
  leftOut: z.enum(['hidden', 'empty', 'no_headings', 'no_prices', 'switched_off']).nullable(),
  columns: z.array(columnShape),
  // Why its columns must be chosen, with the places of those that could be the price.
  question: rowErrorShape.extend({ priceColumns: z.array(z.number()).default([]) }).optional(),
});

const exampleShape = placeShape.extend({ name: z.string() });

const updateShape = exampleShape.extend({
  changes: z.array(z.object({ field: field.or(z.literal('options')), from: value, to: value })),
});

/** How many products, and the names of the first. */
const productsShape = z.object({ count: z.number(), names: z.array(z.string()) });

export const importReportShape = z.object({
  // Null where nothing was saved.
  changeId: z.string().nullable(),
  // Of a text file, with a cell that would show whether it is the right one.
  encoding: z.string().nullable(),
  encodingExample: z.string(),
  sheets: z.array(sheetShape),
  // Those of the main sheet.
  columns: z.array(columnShape),
  usesEarlierChoices: z.boolean(),
  // No row was read, because the columns have to be chosen first. The one error says why.
  needsColumns: z.boolean(),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  refused: z.number(),
  newCategories: z.number(),
  newGroups: z.number(),
  createdWithoutStock: z.number(),
  roundedPrices: z.number(),
  pricesOnRequest: z.number(),
  largePriceChanges: z.number(),
  warned: z.number(),
  keptEdits: z.number(),
  errors: z.array(rowErrorShape),
  warnings: z.array(rowErrorShape),
  skipped: z.array(
    z.object({
      reason: z.enum(SKIPPED_ROWS),
      count: z.number(),
      rows: z.array(placeShape.extend({ text: z.string() })),
    }),
  ),
  firstCreated: z.array(
    exampleShape.extend({ sku: z.string().nullable(), priceVt: z.number().nullable() }),
  ),
  firstUpdated: z.array(updateShape),
  firstKept: z.array(updateShape),
  shoppers: z.object({ added: productsShape, shown: productsShape, hidden: productsShape }),
  missing: productsShape,
});
