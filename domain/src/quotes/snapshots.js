// What a request keeps of its two sides, as JSON that is never rewritten. These shapes read what
// every release stored, so they borrow nothing from the live ones, and a new field needs a default.
import { z } from 'zod/v3';

export const shopperSnapshotShape = z.object({
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string(),
});

/** It is also the request's VAT set-up. */
export const shopSnapshotShape = z.object({
  id: z.string(),
  slug: z.string(),
  name: z.string(),
  tagline: z.string(),
  town: z.string(),
  address: z.string(),
  phone: z.string(),
  logoUrl: z.string().nullable(),
  themeColor: z.string(),
  accentColor: z.string().nullable(),
  timezone: z.string(),
  hours: z.array(
    z.object({ weekday: z.number(), opens: z.string(), closes: z.string(), closed: z.boolean() }),
  ),
  vatRegistered: z.boolean(),
  vatRate: z.number(),
  pricesIncludeVat: z.boolean(),
});
