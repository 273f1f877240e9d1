import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { id } from '../validation/fields.js';

/** Multipart `file`. It takes room in the shop `businessId`, or else in the sender's first. */
export const uploadPicture = endpoint('POST /media', {
  access: 'editCatalog',
  creates: true,
  query: z.object({ businessId: id.optional() }),
  reply: z.object({ url: z.string() }),
  status: 201,
});
