import { z } from 'zod/v3';
import { requiredText } from '../validation/fields.js';
import { conflict } from './problem.js';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

export const idempotencyHeaders = z.object({ [IDEMPOTENCY_HEADER]: requiredText(200).optional() });

/** `details` say what the key's first use created. */
export const keyReused = (details) =>
  conflict('idempotency_key_reused', 'That key was used for something else.', details);

/** The key of one among several things that a call creates, such as its request to one shop. */
export const keyOfPart = (key, part) => key && `${key}/${part}`;
