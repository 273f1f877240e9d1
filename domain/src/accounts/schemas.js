import { z } from 'zod/v3';
import { LANGUAGES } from '../text/languages.js';
import {
  email,
  fault,
  nameText,
  requiredName,
  requiredText,
  text,
  tidied,
} from '../validation/fields.js';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
/** The code that signs in once strangers have used up an address's limits. */
export const LONG_CODE_DIGITS = 10;
export const LONG_CODE_MINUTES = 30;
/** Carriers give numbers out again, so one does not open an account that was unused for this long. */
export const NUMBER_LAPSES_DAYS = 180;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_NAME_LENGTH = 100;
const MAX_PHONE_LENGTH = 40;

/** The server reads it with `normalizePhone`, and reports a fault like any other field's. */
export const typedPhone = text(MAX_PHONE_LENGTH);
export const requiredPhone = requiredText(MAX_PHONE_LENGTH);

const language = z.enum(LANGUAGES);

const code = requiredText(20)
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .refine(
    (digits) => [CODE_DIGITS, LONG_CODE_DIGITS].includes(digits.length) && /^\d+$/.test(digits),
    fault('bad_code', `must be ${CODE_DIGITS} or ${LONG_CODE_DIGITS} digits`),
  );

// A secret of the device that asks for a code. Only calls that carry it can try or replace that code.
const deviceKey = requiredText(100).optional();

// Keyboards differ in how they encode an accent, which must not make it another password.
const passwordOf = (min) =>
  tidied((typed) => typed.normalize('NFKC'), z.string().min(min).max(200));

const password = passwordOf(1);

export const newPassword = passwordOf(MIN_PASSWORD_LENGTH);

export const profileChanges = z
  .object({ name: nameText(MAX_NAME_LENGTH), phone: typedPhone, language })
  .partial();

/** What a shop needs to know of whoever asks it for a quote. */
export const contactDetails = z.object({
  name: requiredName(MAX_NAME_LENGTH),
  phone: requiredPhone,
});

const addressed = (fields) =>
  z
    .object({ email, phone: requiredPhone, language, deviceKey })
    .partial()
    .extend(fields)
    .refine(
      (input) => (input.email === undefined) !== (input.phone === undefined),
      fault('invalid', 'needs either `email` or `phone`'),
    );

export const codeRequest = addressed({});

export const codeEntry = z.object({ code, deviceKey });

export const phoneCodeRequest = z.object({ deviceKey });

export const emailCodeRequest = z.object({ email, deviceKey });

export const emailConfirmation = codeEntry.extend({ email });

/** With a `password`, signing in also sets it. That is how a forgotten one is replaced. */
export const codeSignIn = addressed({ code, password: newPassword.optional() });

export const passwordSignIn = z.object({ email, password });

export const passwordChange = z.object({
  password: newPassword,
  currentPassword: password.optional(),
});

export const userShape = z.object({
  id: z.string(),
  email: z.string().nullable(),
  name: z.string(),
  phone: z.string(),
  phoneConfirmed: z.boolean(),
  pendingPhone: z.string().nullable().default(null),
  hasPassword: z.boolean(),
  language,
  createdAt: z.string(),
});

export const sessionShape = z.object({ token: z.string(), user: userShape });

export const sentCodeShape = z.object({
  expiresInSeconds: z.number(),
  digits: z.number().default(CODE_DIGITS),
});
