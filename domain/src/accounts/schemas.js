import { z } from 'zod';
import { LANGUAGES } from '../text/languages.js';
import { text } from '../validation/fields.js';

export const personName = text(100);

/** The server reads it with `normalizePhone`, and reports a fault like any other field's. */
export const typedPhone = text(40);

export const language = z.enum(LANGUAGES);

export const userShape = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string(),
  phoneConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  language,
  createdAt: z.string(),
});
