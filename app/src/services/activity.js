// Counts a shopper's visit for the shop's figures. Nothing waits for it, and nothing is stored.
import {
  impersonalSearch,
  MOST_ACTS_AT_ONCE,
  reportGuestActivity,
  reportUserActivity,
} from '@lukluk/domain/figures/activity';
import { useFocusEffect } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useApi } from '../api/ApiContext';
import { currentToken } from '../stores/session';

// Within one visit a thing counts once. After this long a pause, the next visit begins.
const VISIT_PAUSE_MS = 30 * 60_000;
// The first report is early, since many visits are short. The others gather, to spare data.
const REPORT_AFTER_MS = { visit: 2000, call: 0, other: 20_000 };
// Longer than the pause between two letters.
const SEARCH_SETTLES_MS = 2000;

const visit = { acts: [], unsent: [], lastAt: 0, onAct: null };

function note(shopId, kind, subject) {
  if (Date.now() - visit.lastAt > VISIT_PAUSE_MS) visit.acts = [];
  visit.lastAt = Date.now();
  const isSame = (act) => act.shopId === shopId && act.kind === kind && act.subject === subject;
  if (visit.acts.some(isSame)) return;
  const act = { shopId, kind, subject };
  visit.acts.push(act);
  visit.unsent.push(act);
  visit.onAct?.(kind);
}

/** Counts a visit to a shop and, with a `kind`, to one of its deals or products. */
export function useCountedVisit(shopId, kind, subject) {
  useFocusEffect(
    useCallback(() => {
      note(shopId, 'visit');
      if (kind) note(shopId, kind, subject);
    }, [shopId, kind, subject]),
  );
}

/** A tap on Call or WhatsApp. It also counts for each of the shop's deals that this visit opened. */
export function countCall(shopId) {
  const opened = visit.acts.filter((act) => act.shopId === shopId && act.kind === 'deal_visit');
  for (const { subject } of opened) note(shopId, 'deal_call', subject);
  note(shopId, 'call');
}

/** Counts a search of the whole shop for which the query `products` has no full match. */
export function useCountedSearch(shopId, { q, category, inStock, deal, featured }, products) {
  const isAnswered = products.isSuccess && !products.isPlaceholderData && !products.isPartial;
  const isMiss = q && isAnswered && products.data[0]?.match !== 'full';
  const text = isMiss && !(category || inStock || deal || featured) && impersonalSearch(q);
  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(() => note(shopId, 'missed_search', text), SEARCH_SETTLES_MS);
    return () => clearTimeout(timer);
  }, [shopId, text]);
}

/** Sends what was counted, after a while or as the app is left. A report that fails is let go. */
export function useActivityReports() {
  const api = useApi();
  useEffect(() => {
    const timers = [];
    const stopWaiting = () => timers.splice(0).forEach((timer) => clearTimeout(timer));
    function report() {
      stopWaiting();
      if (visit.unsent.length === 0 || !onlineManager.isOnline()) return;
      const body = { acts: visit.unsent.splice(0, MOST_ACTS_AT_ONCE) };
      api.call(currentToken() ? reportUserActivity : reportGuestActivity, { body }).catch(() => {});
    }
    visit.onAct = (kind) =>
      timers.push(setTimeout(report, REPORT_AFTER_MS[kind] ?? REPORT_AFTER_MS.other));
    // The first screen's effects ran before this one.
    if (visit.unsent.length > 0) visit.onAct('visit');
    const stopWatching = focusManager.subscribe(report);
    return () => {
      stopWatching();
      stopWaiting();
      Object.assign(visit, { acts: [], unsent: [], onAct: null });
    };
  }, [api]);
}
