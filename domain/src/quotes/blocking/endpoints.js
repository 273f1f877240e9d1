import { z } from 'zod/v3';
import { endpoint } from '../../api/endpoint.js';
import { pageOf } from '../../api/paging.js';

/** `userId` is null once the account is deleted. The block still holds for its addresses. */
const blockShape = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  name: z.string(),
  createdAt: z.string(),
});

/** Blocks whoever sent the request, and refuses all of theirs that are waiting. */
export const blockSender = endpoint('POST /quote-requests/:requestId/block', {
  access: 'replyToQuotes',
  creates: false,
  reply: blockShape,
});

export const listBlockedSenders = endpoint('GET /businesses/:businessId/blocked-senders', {
  access: 'viewQuotes',
  reply: pageOf(blockShape),
});

export const unblockSender = endpoint('DELETE /businesses/:businessId/blocked-senders/:blockId', {
  access: 'replyToQuotes',
});
