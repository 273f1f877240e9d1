import { keyOfPart } from '@lukluk/domain/api/idempotency';
import { askShops, getComparison, getRivals } from '@lukluk/domain/comparisons/endpoints';
import { asSent } from '@lukluk/domain/lists/listEdits';
import {
  itemsToLookUp,
  keyOfItem,
  NO_FINDINGS,
  toLookUp,
  withStockists,
} from '@lukluk/domain/lists/stockists';
import { findStockists } from '@lukluk/domain/matching/endpoints';
import { getRequest } from '@lukluk/domain/quotes/endpoints';
import { MAX_REQUEST_LINES } from '@lukluk/domain/quotes/limits';
import { replaceEqualDeep, useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useApi } from '../api/ApiContext';
import { unlessGone } from '../api/failures';
import { useAttempt } from '../stores/attempts';
import { findCartGroup, removeSentFromCart } from '../stores/cart';
import { keepSentList } from '../stores/lists';
import { currentOwner } from '../stores/session';
import { attemptOfGroup } from './cart';
import { attemptNamed, sendUntilAnswered } from './once';
import { UNCACHED } from './queries';
import { QUOTES, useRefreshQuotes } from './quotes';

/**
 * The `findings` for a list's items, at the shops that have most and at `shopIds`. Data is prepaid,
 * so `lookUp`, a query, asks only about what is new. `refresh()` asks about everything again.
 */
export function useFindings(items, shopIds) {
  const api = useApi();
  const [findings, setFindings] = useState(NO_FINDINGS);
  const unknown = itemsToLookUp(findings, items, shopIds).slice(0, MAX_REQUEST_LINES);

  async function find(wanted, signal) {
    const body = { items: wanted.map(toLookUp), includeShopIds: shopIds };
    const reply = await api.call(findStockists, { body, signal });
    // What has not changed stays the same object, so that its rows are not drawn again.
    return (known) =>
      replaceEqualDeep(known, withStockists(known, { items: wanted, shopIds }, reply.items));
  }

  const lookUp = useQuery({
    queryKey: ['stockists', useId(), unknown.map(keyOfItem), shopIds],
    async queryFn({ signal }) {
      setFindings(await find(unknown, signal));
      return null;
    },
    enabled: unknown.length > 0,
    ...UNCACHED,
  });
  const refresh = async () => setFindings((await find(items))(NO_FINDINGS));
  return { findings, lookUp, areComplete: unknown.length === 0, refresh };
}

/** `{ comparison, request }` for a list's `sentAs`. A request brings its newest comparison, if any. */
export function useSentAs(sentAs) {
  const api = useApi();
  return useQuery({
    queryKey: [...QUOTES, 'sentAs', sentAs],
    enabled: Boolean(sentAs),
    ...UNCACHED,
    async queryFn({ signal }) {
      const get = (endpoint, params) => api.call(endpoint, { params, signal }).catch(unlessGone);
      if (sentAs.comparisonId) return { comparison: await get(getComparison, sentAs) };
      const [request, rivals] = await Promise.all([
        get(getRequest, sentAs),
        get(getRivals, sentAs),
      ]);
      const comparisonId = rivals?.comparisons[0]?.id;
      return { request, comparison: comparisonId && (await get(getComparison, { comparisonId })) };
    },
  });
}

const cartLinesAt = ({ items }, shopId) =>
  items.flatMap(({ cartLine }) => (cartLine?.shopId === shopId ? cartLine : []));

/** A cart group that goes out with the list keeps its part as an attempt, so it cannot send a second. */
function togetherWithCart(home, list, asks) {
  const groups = asks.flatMap(({ request }) => {
    const group = findCartGroup(request.businessId);
    const isOwn =
      !group?.attempt || group.attempt.key === keyOfPart(home.unconfirmed?.key, request.businessId);
    const goesOut = group && isOwn && cartLinesAt(list, request.businessId).length > 0;
    return goesOut ? { request, ...attemptOfGroup(group.shop) } : [];
  });
  const keepParts = ({ key }) =>
    groups.map(({ keep, request }) => keep({ key: keyOfPart(key, request.businessId), request }));
  return {
    ...home,
    keep: (attempt) => Promise.all([home.keep(attempt), ...keepParts(attempt)]),
    drop: (key, owner) => Promise.all([home, ...groups].map(({ drop }) => drop(key, owner))),
  };
}

/**
 * Takes the body of `askShops` for a kept list. While the mutation has an `unconfirmed` attempt, it
 * sends that again instead. What the server found changed is on the screen by the time its refusal is.
 */
export function useAskShops(list, refreshFindings) {
  const api = useApi();
  const refreshQuotes = useRefreshQuotes();
  const name = `list/${list.id}`;

  async function send({ key, request: body }) {
    const owner = currentOwner();
    const outcome = await api.call(askShops, { body, key });
    for (const { shop } of outcome.requests) {
      const lines = cartLinesAt(list, shop.id);
      if (lines.length > 0) await removeSentFromCart({ shop, lines });
    }
    // The same cart, filled again, is a new list.
    const source = list.items.some(({ cartLine }) => cartLine) ? null : list.source;
    await keepSentList({ ...asSent(list, outcome), source }, owner);
    return outcome;
  }

  const mutation = useMutation({
    mutationFn(request) {
      const home = attemptNamed(name);
      const { asks } = home.unconfirmed?.request ?? request;
      return sendUntilAnswered(togetherWithCart(home, list, asks), { request }, send);
    },
    onSuccess() {
      refreshQuotes();
    },
    onError: ({ status }) =>
      [400, 404, 409].includes(status) && Promise.allSettled([refreshFindings(), refreshQuotes()]),
  });
  return { ...mutation, unconfirmed: useAttempt(name) };
}
