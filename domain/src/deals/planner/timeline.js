import { inShopTime } from '../../time/shopTime.js';

export const MOST_BARS = 12;

/**
 * Lays deals over `weeks` weeks, which begin `weeksAhead` after this one's Monday. Every position is
 * a share of the whole, from 0 to 1; `nowAt` is null when the present is out of view.
 */
export function layOutTimeline(deals, { now, timezone, weeks, weeksAhead = 0 }) {
  const first = inShopTime(now, timezone).startOf('week').plus({ weeks: weeksAhead });
  const mondays = Array.from({ length: weeks + 1 }, (_, week) => first.plus({ weeks: week }));
  const shareOf = (instant) => (new Date(instant) - first) / (mondays.at(-1) - first);
  const bars = deals
    .map((deal) => ({
      deal,
      from: Math.max(0, shareOf(deal.startsAt)),
      to: Math.min(1, shareOf(deal.endsAt)),
    }))
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from || a.to - b.to);
  const nowAt = shareOf(now);
  return { mondays, bars, nowAt: nowAt >= 0 && nowAt < 1 ? nowAt : null };
}
