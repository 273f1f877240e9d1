import { z } from 'zod/v3';
import { amount, fault, id, percentage, text, wholeNumber } from '../../validation/fields.js';
import { ownProductFilters } from '../inventory/endpoints.js';

const MAX_TICKED = 50_000;
const MAX_ROUNDING_VT = 1000;

const ids = z.array(id).max(MAX_TICKED);

const editOf = (kind, fields) => z.object({ kind: z.literal(kind), ...fields });

export const priceEdit = editOf('prices', {
  direction: z.enum(['raise', 'lower']),
  percent: percentage.optional(),
  amountVt: amount.optional(),
  roundToVt: wholeNumber(1, MAX_ROUNDING_VT).default(1),
});

const isEither = (one, other) => (one === undefined) !== (other === undefined);

const edit = z
  .discriminatedUnion('kind', [
    priceEdit,
    editOf('move', { categoryId: id.nullable() }),
    editOf('deal', { dealId: id }),
    ...['hide', 'show', 'feature', 'unfeature', 'delete'].map((kind) => editOf(kind)),
  ])
  .refine(
    ({ kind, percent, amountVt }) => kind !== 'prices' || isEither(percent, amountVt),
    fault('invalid', 'needs either percent or amountVt'),
  );

// These are strict, since a misspelt filter would otherwise reach more than was meant.
const selection = z
  .object({
    ids,
    matching: z.object(ownProductFilters).omit({ ids: true }).strict(),
    exceptIds: ids,
  })
  .partial()
  .strict()
  .refine(
    (given) => isEither(given.ids, given.matching),
    fault('invalid', 'needs either ids or matching'),
  );

export const bulkEdit = z.object({ selection, edit });

export const previewedEdit = bulkEdit.extend({ fingerprint: text(64) });
