import { inShopTime } from '../../time/shopTime.js';

export const MOST_BARS = 12;

/** The Mondays that bound `weeks` weeks, which begin `weeksAhead` after this one. */
export function mondaysOf({ now, timezone, weeks, weeksAhead = 0 }) {
  const first = inShopTime(now, timezone).startOf('week').plus({ weeks: weeksAhead });
  return Array.from({ length: weeks + 1 }, (_, week) => first.plus({ weeks: week }));
}

/** Every position is a share of the whole, from 0 to 1. `nowAt` is null when it is out of view. */
export function layOutTimeline(deals, mondays, now) {
  const shareOf = (instant) => (new Date(instant) - mondays[0]) / (mondays.at(-1) - mondays[0]);
  const bars = deals
    .map((deal) => ({
      deal,
      from: Math.max(0, shareOf(deal.startsAt)),
      to: Math.min(1, shareOf(deal.endsAt)),
    }))
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from || a.to - b.to);
  const nowAt = shareOf(now);
  return { bars, nowAt: nowAt >= 0 && nowAt < 1 ? nowAt : null };
}
