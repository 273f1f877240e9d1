import { z } from 'zod/v3';
import { fault, id, isStorable } from '../validation/fields.js';
import { ACTIVE_STATUSES, DIRECTIONS, SCOPES } from './jobs.js';

const MAX_BRANDS = 1000;
const MAX_BRAND_LENGTH = 80;

export const translationChoice = z.object({
  direction: z.enum(DIRECTIONS),
  scope: z.enum(SCOPES).default('missing'),
});

export const translationJobInput = translationChoice.extend({ businessId: id });

export const translationSettingsInput = z.object({
  brands: z
    .array(z.string().trim())
    .max(MAX_BRANDS)
    .refine(
      (brands) => brands.every((brand) => brand.length <= MAX_BRAND_LENGTH && isStorable(brand)),
      fault('bad_brand', `must each be a name of up to ${MAX_BRAND_LENGTH} characters`, {
        max: MAX_BRAND_LENGTH,
      }),
    )
    .transform((brands) => [...new Set(brands.filter(Boolean).map((brand) => brand.normalize()))]),
});

export const translationSettingsShape = z.object({
  brands: z.array(z.string()),
  // Those for which the server has a model.
  directions: z.array(z.enum(DIRECTIONS)),
});

/** `translation` is null where a job would list the item as failed. */
export const sampleShape = z.object({ source: z.string(), translation: z.string().nullable() });

export const translationJobShape = z.object({
  id: z.string(),
  businessId: z.string(),
  direction: z.enum(DIRECTIONS),
  scope: z.enum(SCOPES),
  status: z.enum([...ACTIVE_STATUSES, 'done', 'cancelled', 'failed']),
  totalBatches: z.number(),
  doneBatches: z.number(),
  failedProductIds: z.array(z.string()),
  // Of categories and groups.
  failedNameCount: z.number(),
  // Null until the job has changed something, and once its change is too old to undo.
  changeId: z.string().nullable(),
  undone: z.boolean(),
  failure: z.object({ code: z.string(), message: z.string() }).nullable(),
});

export const failedProductShape = z.object({
  id: z.string(),
  nameEn: z.string().nullable(),
  nameFr: z.string().nullable(),
});
