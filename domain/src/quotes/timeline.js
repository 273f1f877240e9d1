// Who did what to a request, and when. Its messages are events too.
import { z } from 'zod/v3';

export const SIDES = ['shopper', 'shop'];

export const otherSide = (side) => (side === 'shop' ? 'shopper' : 'shop');

const EVENT_KINDS = [
  'submitted',
  'quoted',
  'refused',
  'accepted',
  'declined',
  'cancelled',
  'ready',
  'handed_over',
  'buyer_named',
  'message',
  // The shop, or the shopper's account, was deleted while the other side was waiting on it.
  'left',
];

export const eventShape = z.object({
  id: z.string(),
  kind: z.enum(EVENT_KINDS),
  // These two are null where 1.0.0 did not record them. A shopper reads the shop's name, not a member's.
  side: z.enum(SIDES).nullable(),
  authorName: z.string().nullable(),
  isMine: z.boolean(),
  // The quotation's revision at the time.
  revision: z.number().nullable(),
  text: z.string(),
  // A message from the other side, which this side has not marked read.
  unread: z.boolean(),
  createdAt: z.string(),
});

export const messageShape = eventShape.omit({ kind: true, revision: true });

/** An event as one reader may see it. Neither side learns what the other has read. */
export function eventAsSeenBy({ userId, side, shopName }, event) {
  const isOwnSide = event.side === side;
  return {
    ...event,
    authorName: event.side === 'shop' && !isOwnSide ? shopName : event.authorName,
    isMine: isOwnSide && event.authorId === userId,
    unread: event.unread && !isOwnSide,
  };
}
