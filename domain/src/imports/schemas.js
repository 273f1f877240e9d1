import { z } from 'zod/v3';
import { flag } from '../catalog/filters.js';
import { productFields } from '../catalog/inventory/inputs.js';
import { fault } from '../validation/fields.js';
import { IMPORT_FIELDS, MAX_IMPORT_COLUMNS } from './priceLists.js';

const field = z.enum(IMPORT_FIELDS);

const hasNoRepeats = (fields) =>
  fields.every((name, column) => name === null || fields.indexOf(name) === column);

/** "sku,,priceVt": the field of each column in turn, or nothing for one to leave out. */
const columnFields = z
  .string()
  .transform((list) => list.split(',').map((name) => name || null))
  .pipe(
    z
      .array(field.nullable())
      .max(MAX_IMPORT_COLUMNS)
      .refine(hasNoRepeats, fault('invalid', 'names a field twice')),
  );

export const importOptions = z.object({
  dryRun: flag,
  columns: columnFields.optional(),
  defaultStock: productFields.stock.default(0),
});

const value = z.union([z.string(), z.number(), z.boolean()]).nullable();

/** What `code` refers to comes with it: the `field` and its `value`, another row, or a limit. */
const rowErrorShape = z.object({
  row: z.number(),
  code: z.string(),
  message: z.string(),
  field: field.optional(),
  value: z.string().optional(),
  otherRow: z.number().optional(),
  max: z.number().optional(),
});

const exampleShape = z.object({ row: z.number(), name: z.string() });

export const importReportShape = z.object({
  columns: z.array(z.object({ heading: z.string(), example: z.string(), field: field.nullable() })),
  // No row was read, because the columns have to be chosen first. The one error says why.
  needsColumns: z.boolean(),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  refused: z.number(),
  newCategories: z.number(),
  createdWithoutStock: z.number(),
  errors: z.array(rowErrorShape),
  firstCreated: z.array(
    exampleShape.extend({ sku: z.string().nullable(), priceVt: z.number().nullable() }),
  ),
  firstUpdated: z.array(
    exampleShape.extend({ changes: z.array(z.object({ field, from: value, to: value })) }),
  ),
});
