// Only the server imports this: the numbering plans are too heavy to send to every shopper.
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { invalidFields } from '../api/problem.js';

/**
 * A typed number as it is stored: "555 1234" is "+6785551234". It need only be of a possible length,
 * since carriers open new ranges sooner than libraries learn of them. A blank stays as it is.
 */
export function normalizePhone(typed, field = 'phone') {
  if (!typed) return typed;
  const parsed = parsePhoneNumberFromString(typed, 'VU');
  if (parsed?.isPossible()) return parsed.number;
  throw invalidFields({ [field]: { code: 'bad_phone', message: 'is not a phone number' } });
}
