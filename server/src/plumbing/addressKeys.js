import { hash } from 'node:crypto';
import compact from 'lodash/compact.js';

/** Stands for an address or a number in what is counted. "mere+2@…" is the mailbox of "mere@…". */
export const addressKey = (address) =>
  hash('sha256', address.replace(/\+[^@]*@/, '@'), 'base64url');

/** What a user is known by after deleting their account: the addresses that they have proved. */
export const addressKeysOf = ({ email, phone, phoneConfirmed }) =>
  compact([email, phoneConfirmed && phone]).map(addressKey);
