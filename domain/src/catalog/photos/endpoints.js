import { z } from 'zod/v3';
import { endpoint } from '../../api/endpoint.js';
import { requiredText, text } from '../../validation/fields.js';
import { ownProductShape } from '../inventory/shapes.js';

export const MAX_PHOTOS_AT_ONCE = 2000;

const MAX_FILE_NAME_LENGTH = 255;

const access = 'editCatalog';

/** The client's own mark for an original file, the same each time that the file is chosen. */
const fileKey = requiredText(300).optional();

const targetShape = ownProductShape.pick({
  id: true,
  nameEn: true,
  nameFr: true,
  sku: true,
  imageUrls: true,
});

/** One item for each file. `isAdded` means that the product has it from an earlier upload. */
export const matchPhotos = endpoint('POST /businesses/:businessId/photo-matches', {
  access,
  creates: false,
  body: z.object({
    files: z
      .array(
        z.object({
          name: requiredText(MAX_FILE_NAME_LENGTH),
          folder: text(MAX_FILE_NAME_LENGTH).optional(),
          fileKey,
        }),
      )
      .max(MAX_PHOTOS_AT_ONCE),
  }),
  reply: z.object({
    items: z.array(
      z.object({
        product: targetShape.nullable(),
        candidates: z.array(targetShape),
        isAdded: z.boolean(),
      }),
    ),
  }),
});

/**
 * Multipart `file`. It takes no key: a photo that the product has is never added again. A user's
 * photos with the same `batch` are one change, which can be undone.
 */
export const addProductPhoto = endpoint('POST /businesses/:businessId/products/:productId/photos', {
  access,
  creates: false,
  query: z.object({ fileKey, batch: requiredText(64).optional() }),
  reply: ownProductShape.extend({ changeId: z.string().optional() }),
});
