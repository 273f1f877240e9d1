import * as endpoints from '@lukluk/domain/deals/endpoints';
import { BEST_FEW } from '@lukluk/domain/deals/shapes';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServerNow } from './clock';
import { findListed, itemsOf, useApiQuery, usePagedQuery, useRefreshOnFocus } from './queries';

// Starts and ends are known ahead. Only a manager's edit has to be discovered by asking.
const SCHEDULE_CHECK_MS = 60_000;
const OVERDUE_CHECK_MS = 2000;
// A screen shows two to six of them, and the server counts and weighs the products of each.
const DEALS_A_PAGE = 6;

const listKey = (filters) => ['catalog', 'deals', filters];

/** `deals` is the query's data less those that have ended since, which works offline too. */
export function useLiveDeals(filters) {
  const client = useQueryClient();
  const query = usePagedQuery(endpoints.listDeals, {
    queryKey: listKey(filters),
    query: { ...filters, inTurns: true, limit: DEALS_A_PAGE },
    // Home's banners stand in until the best products come, and offline.
    placeholderData: () => client.getQueryData(listKey({ ...filters, best: undefined })),
  });
  const loaded = query.data ?? [];
  const now = useServerNow(loaded.map(({ endsAt }) => endsAt));
  return { query, deals: loaded.filter(({ endsAt }) => now < new Date(endsAt)) };
}

function findLiveDeal(client, dealId) {
  const listed = findListed(client, dealId, { queryKey: listKey({}) });
  return listed && { ...listed, phase: 'live' };
}

/** A deal whose banner was on show opens at once, and offline too. */
export function useDeal(dealId) {
  const client = useQueryClient();
  const query = useApiQuery(endpoints.getDeal, {
    queryKey: ['catalog', 'deal', dealId],
    params: { dealId },
    initialData: () => findLiveDeal(client, dealId),
  });
  useRefreshOnFocus(query);
  const { phase, endsAt } = query.data ?? {};
  const now = useServerNow([endsAt]);
  return { query, hasEnded: phase === 'ended' || now >= new Date(endsAt) };
}

export const useBestOfDeal = (dealId, { enabled }) =>
  useApiQuery(endpoints.getDeal, {
    queryKey: ['catalog', 'deal', dealId, 'best'],
    params: { dealId },
    query: { best: BEST_FEW },
    select: ({ bestProducts = [] }) => bestProducts,
    enabled,
  });

export const useDealCategories = (dealId) =>
  useApiQuery(endpoints.listDealCategories, {
    queryKey: ['catalog', 'dealCategories', dealId],
    params: { dealId },
    select: itemsOf,
  });

/** Refreshes the deals and prices on show, the cart's too, whenever the live deals change. */
export function useDealWatcher() {
  const client = useQueryClient();
  const { data, refetch } = useApiQuery(endpoints.getDealSchedule, {
    queryKey: ['deals', 'schedule'],
    refetchInterval: SCHEDULE_CHECK_MS,
    meta: { stored: false },
  });
  const { nextChangeAt, fingerprint } = data ?? {};
  const now = useServerNow([nextChangeAt]);
  const isDue = Boolean(nextChangeAt) && now >= new Date(nextChangeAt);

  useEffect(() => {
    if (!isDue) return undefined;
    refetch();
    const retry = setInterval(() => refetch({ cancelRefetch: false }), OVERDUE_CHECK_MS);
    return () => clearInterval(retry);
  }, [isDue, nextChangeAt, refetch]);

  const lastSeen = useRef(fingerprint);
  useEffect(() => {
    if (lastSeen.current && lastSeen.current !== fingerprint) {
      client.invalidateQueries({ queryKey: ['catalog'] });
    }
    lastSeen.current = fingerprint;
  }, [client, fingerprint]);
}
