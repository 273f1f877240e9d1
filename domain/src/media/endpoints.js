import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';

/** Multipart `file`. A picture belongs to no one shop, so a member of any may send it. */
export const uploadPicture = endpoint('POST /media', {
  access: 'editCatalog',
  creates: true,
  reply: z.object({ url: z.string() }),
  status: 201,
});
