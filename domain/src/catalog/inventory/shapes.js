// Products and categories as the members of their shop get them, hidden ones included.
import { z } from 'zod/v3';
import { countedCategoryShape, productDetailShape } from '../shapes.js';

// `visible` is the item's own switch. `listed` is false too if a category above it is hidden.
const editable = { visible: z.boolean(), listed: z.boolean(), version: z.number() };

export const ownCategoryShape = countedCategoryShape.extend(editable);

export const ownProductShape = productDetailShape
  .omit({ dealPriceVt: true, payableVt: true, deals: true, shop: true })
  .extend({
    ...editable,
    translationStatus: z.enum(['none', 'done', 'failed']),
    updatedAt: z.string(),
  });
