// Groups as the members of their shop get them. Either can be sent back as it is.
import { z } from 'zod/v3';
import { ownProductShape } from '../inventory/shapes.js';
import { namesShape } from '../shapes.js';

const variantFields = { productId: z.string(), optionValues: z.array(z.string()) };

export const proposedGroupShape = namesShape.extend({
  optionNames: z.array(z.string()),
  variants: z.array(namesShape.extend(variantFields)),
});

/** Its `version` changes with any of its variants too. */
export const ownGroupShape = proposedGroupShape.extend({
  id: z.string(),
  version: z.number(),
  variants: z.array(ownProductShape.extend(variantFields)),
});
