// One product shows one price: what any reply says of it is written into every copy on the device.
// So stored replies agree with each other, and whatever is learnt after a restart is newer than all.
import { ownProductShape } from '@lukluk/domain/catalog/inventory/shapes';
import { productDetailShape } from '@lukluk/domain/catalog/shapes';
import { replaceEqualDeep } from '@tanstack/react-query';
import { updateCartProducts } from '../../stores/cart';
import { copiesIn, holdsRealReply, isOwnCopy, withCopies } from './copies';

/**
 * @typedef {object} ProductFacts A product's `id` and any of its other fields, with:
 * @property {boolean} isGone shoppers cannot get it
 * @property {boolean} [isDeleted] nor can its shop, until an undo brings it back
 */

// Any other field, such as a search's `match`, belongs to the list that it came in.
const PRODUCT_FIELDS = Object.keys({ ...productDetailShape.shape, ...ownProductShape.shape });

const ON_SHOW = { visible: true, listed: true };

/** @returns {ProductFacts[]} */
export const factsIn = (reply) =>
  copiesIn(reply).map((copy) => {
    const fields = PRODUCT_FIELDS.filter((field) => field in copy);
    const facts = {
      ...ON_SHOW,
      ...Object.fromEntries(fields.map((field) => [field, copy[field]])),
    };
    return { ...facts, isGone: !facts.listed, isDeleted: false };
  });

/** A copy keeps its own set of fields, and so does a record inside it, such as its shop. */
function overwritten(copy, facts) {
  const newest = (value, fact = value) =>
    value?.id && value.id === fact?.id ? overwritten(value, fact) : fact;
  return Object.fromEntries(
    Object.entries(copy).map(([field, value]) => [field, newest(value, facts[field])]),
  );
}

function corrected(copy, facts) {
  if (!facts) return copy;
  const isGone = isOwnCopy(copy) ? facts.isDeleted : facts.isGone;
  return replaceEqualDeep(copy, isGone ? { ...copy, isGone } : overwritten(copy, facts));
}

/** Unlike `setQueryData`, this leaves the query as old, stale or failed as it was. */
function correctQuery(query, factsById) {
  if (!holdsRealReply(query)) return;
  const data = withCopies(query.state.data, (copy) => corrected(copy, factsById.get(copy.id)));
  if (data !== query.state.data) query.setState({ data });
}

/** What one query client has learnt. Replies overtake each other, so each takes a numbered turn. */
export function createKnownProducts(queryCache) {
  const factsById = new Map();
  const turnsById = new Map();
  let lastTurn = 0;
  const takeTurn = () => ++lastTurn;

  // Field by field, since only some replies have the description, and only some the deals.
  function remember(news, turn) {
    const facts = { ...factsById.get(news.id) };
    const turns = { ...turnsById.get(news.id) };
    for (const [field, value] of Object.entries(news)) {
      if (turns[field] > turn) continue;
      facts[field] = value;
      turns[field] = turn;
    }
    factsById.set(news.id, facts);
    turnsById.set(news.id, turns);
    return facts;
  }

  /** @param {ProductFacts[]} news */
  function learn(news, turn = takeTurn()) {
    if (news.length === 0) return;
    const learnt = new Map(news.map((facts) => [facts.id, remember(facts, turn)]));
    for (const query of queryCache.getAll()) correctQuery(query, learnt);
    updateCartProducts(learnt);
  }

  // Older copies keep arriving: from storage, in slow replies, and back from cancelled fetches.
  queryCache.subscribe(({ type, action, query }) => {
    const hasNewData = type === 'added' || ['success', 'setState'].includes(action?.type);
    if (hasNewData) correctQuery(query, factsById);
  });

  return { takeTurn, learn };
}
