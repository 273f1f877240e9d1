// The one user is on both sides of each request, so a call is the shop's only if it names that side.
import * as api from '@lukluk/domain/quotes/endpoints';
import { eventAsSeenBy } from '@lukluk/domain/quotes/timeline';
import { nextId, onePage } from './replies';

export function addEvent({ events, shopperId, shopper, quotation }, side, kind, text = '') {
  events.push({
    id: nextId(events),
    kind,
    side,
    authorId: shopperId,
    authorName: shopper.name,
    revision: quotation?.revision ?? null,
    text,
    unread: kind === 'message',
    createdAt: new Date().toISOString(),
  });
  return events.at(-1);
}

export const unreadBy = (side, { events }) =>
  events.filter((event) => event.unread && event.side !== side);

export function timelineHandlers(data, named) {
  const sideOf = ({ query, body }) => (body ?? query).side ?? 'shopper';
  const readerIn = (call) => ({
    userId: data.user.id,
    side: sideOf(call),
    shopName: named(call).shop.name,
  });
  const eventsFor = (call) => named(call).events.map((each) => eventAsSeenBy(readerIn(call), each));

  function markRead(call) {
    for (const message of unreadBy(sideOf(call), named(call))) message.unread = false;
  }

  function write(call) {
    markRead(call);
    addEvent(named(call), sideOf(call), 'message', call.body.text);
    return eventsFor(call).at(-1);
  }

  return [
    [api.getTimeline, (call) => onePage(eventsFor(call))],
    [api.listMessages, (call) => onePage(eventsFor(call).filter(({ kind }) => kind === 'message'))],
    [api.sendMessage, write],
    [api.markMessagesRead, markRead],
  ];
}
