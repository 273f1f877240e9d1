// Products and categories as the members of their shop get them, hidden ones included.
import { z } from 'zod/v3';
import { countedCategoryShape, listItemShape, productDetailShape } from '../shapes.js';

// `visible` is the item's own switch. `listed` is false too if a category above it is hidden.
const editable = { visible: z.boolean(), listed: z.boolean(), version: z.number() };

export const ownCategoryShape = countedCategoryShape.extend({
  ...editable,
  imageUrl: z.string().nullable(),
});

export const ownProductShape = productDetailShape
  .omit({ dealPriceVt: true, payableVt: true, deals: true, shop: true })
  .extend({
    ...editable,
    hiddenByOperator: z.boolean().default(false),
    translationStatus: z.enum(['none', 'done', 'failed']),
    // The texts that a machine wrote, such as `nameFr`.
    machineFields: z.array(z.string()).default([]),
    updatedAt: z.string(),
  });

/** A row that `standsForGroup` has `variants`: the totals of those that pass the list's filters. */
export const ownListItemShape = ownProductShape
  .merge(listItemShape.pick({ deals: true, standsForGroup: true, variantOnDeal: true }))
  .extend({
    variants: z
      .object({
        ids: z.array(z.string()),
        minPriceVt: z.number().nullable(),
        maxPriceVt: z.number().nullable(),
        stock: z.number().nullable(),
        visibleCount: z.number(),
        featured: z.boolean(),
        imageUrl: z.string().nullable(),
      })
      .optional(),
  });
