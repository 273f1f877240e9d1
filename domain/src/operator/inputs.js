import { z } from 'zod/v3';
import { requiredPhone } from '../accounts/schemas.js';
import { email, id, pictureUrl, text, tidied } from '../validation/fields.js';

export const REPORT_REASONS = ['impostor', 'scam', 'forbidden', 'offensive', 'wrong', 'other'];

export const MAX_REASON_LENGTH = 1000;

export const newReport = z.object({
  shopId: id,
  productId: id.optional(),
  reason: z.string().min(1).pipe(z.enum(REPORT_REASONS)),
  text: text(MAX_REASON_LENGTH).default(''),
});

/** The reason goes into the log, and to whoever is told of the act. */
const act = (fields) => z.object({ ...fields, reason: text(MAX_REASON_LENGTH).default('') });

const decision = z.boolean().optional();

export const reportClosing = act({});

export const shopDecisions = act({
  suspended: decision,
  verified: decision,
  nameAllowed: decision,
  closesReports: decision,
});

export const newOwner = act({ email, replacesOwners: z.boolean().default(false) });

/** With an `email`, that user comes back as the only owner. */
export const restoration = act({
  email: tidied((typed) => typed.trim() || undefined, email.optional()),
});

export const productDecision = act({ hidden: z.boolean() });

export const pictureDecision = act({ url: pictureUrl, hidden: z.boolean() });

export const userDecision = act({ suspended: z.boolean() });

export const accountRestoration = act({ phone: requiredPhone });
