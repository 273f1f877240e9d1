import { z } from 'zod/v3';
import { id } from '../validation/fields.js';
import { ACTIVE_STATUSES, DIRECTIONS, SCOPES } from './jobs.js';

export const translationJobInput = z.object({
  businessId: id,
  direction: z.enum(DIRECTIONS),
  scope: z.enum(SCOPES).default('missing'),
});

export const translationJobShape = z.object({
  id: z.string(),
  businessId: z.string(),
  direction: z.enum(DIRECTIONS),
  scope: z.enum(SCOPES),
  status: z.enum([...ACTIVE_STATUSES, 'done', 'cancelled', 'failed']),
  totalBatches: z.number(),
  doneBatches: z.number(),
  failedProductIds: z.array(z.string()),
  failure: z.object({ code: z.string(), message: z.string() }).nullable(),
});

export const failedProductShape = z.object({
  id: z.string(),
  nameEn: z.string().nullable(),
  nameFr: z.string().nullable(),
});
