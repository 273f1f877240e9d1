import { z } from 'zod/v3';
import { endpoint } from './endpoint.js';

export const getHealth = endpoint('GET /health', {
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
});
