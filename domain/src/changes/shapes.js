import { z } from 'zod/v3';
import { CHANGE_KINDS } from './kinds.js';

/** What a change's title says, as it was on the day. Each kind has the few that concern it. */
const detailsShape = z
  .object({
    fileName: z.string(),
    direction: z.string(),
    percent: z.number(),
    amountVt: z.number(),
    // Of the category, group or deal.
    nameEn: z.string().nullable(),
    nameFr: z.string().nullable(),
  })
  .partial();

// A person's name, or null once their account is deleted.
const person = z.string().nullable();

export const changeShape = z.object({
  id: z.string(),
  kind: z.enum(CHANGE_KINDS),
  details: detailsShape,
  madeBy: person,
  madeAt: z.string(),
  productCount: z.number(),
  newProductCount: z.number(),
  undoneBy: person,
  undoneAt: z.string().nullable(),
  // What the undo left alone: fields that could not go back, and new products that are in use.
  keptFieldCount: z.number(),
  keptProductCount: z.number(),
});
