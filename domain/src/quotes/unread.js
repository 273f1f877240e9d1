// Apart from the other endpoints of quotes, which the web's first script does without.
import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';

export const countUnreadQuotes = endpoint('GET /me/unread-quotes', {
  access: 'user',
  reply: z.object({ count: z.number(), messages: z.number() }),
});
