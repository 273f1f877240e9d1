import { z } from 'zod';
import { endpoint } from './endpoint.js';

export const getHealth = endpoint('GET /health', {
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
});
