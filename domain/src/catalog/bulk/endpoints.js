import { z } from 'zod/v3';
import { endpoint } from '../../api/endpoint.js';
import { changeShape } from '../../changes/shapes.js';
import { namesShape } from '../shapes.js';
import { bulkEdit, previewedEdit } from './inputs.js';

// A kind of edit may need more: see changes/kinds.js.
const access = 'editCatalog';

const price = z.number().nullable();

export const previewBulkEdit = endpoint('POST /businesses/:businessId/bulk-edits/preview', {
  access,
  creates: false,
  body: bulkEdit,
  reply: z.object({
    count: z.number(),
    samples: z.array(namesShape.extend({ id: z.string(), fromVt: price, toVt: price })),
    leftOut: z.object({ unchanged: z.number(), onRequest: z.number(), outOfRange: z.number() }),
    forShoppers: z.object({ appear: z.number(), disappear: z.number(), stayHidden: z.number() }),
    fingerprint: z.string(),
  }),
});

/** It is refused unless it would do just what the preview with that `fingerprint` showed. */
export const applyBulkEdit = endpoint('POST /businesses/:businessId/bulk-edits', {
  access,
  creates: true,
  body: previewedEdit,
  reply: changeShape,
  status: 201,
});
