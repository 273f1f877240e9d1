import { DEAL_PHASES, phaseAt } from '@lukluk/domain/deals/phases';
import { hasContent } from '../../../components/kit';
import { useServerNow } from '../../../services/clock';
import { usePlannedDeals } from '../../../services/planner';

/** A shop's deals by phase. Each moves on to its next phase by the clock, with no new request. */
export function usePlan(businessId) {
  const queries = {
    live: usePlannedDeals(businessId, 'live'),
    scheduled: usePlannedDeals(businessId, 'scheduled'),
    ended: usePlannedDeals(businessId, 'ended'),
  };
  const all = Object.values(queries);
  const refetch = () => Promise.all(all.map((query) => query.refetch()));

  // The lists arrive apart, so for a moment a deal can be in two.
  const byId = new Map(all.flatMap(({ data = [] }) => data).map((deal) => [deal.id, deal]));
  const loaded = [...byId.values()];
  const now = useServerNow(loaded.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]));
  const deals = loaded.map((deal) => ({ ...deal, phase: phaseAt(deal, now) }));

  return {
    now,
    deals,
    query: { ...(all.find((query) => !hasContent(query)) ?? queries.live), refetch },
    sections: DEAL_PHASES.map((phase) => ({
      phase,
      query: queries[phase],
      deals: deals.filter((deal) => deal.phase === phase),
    })).filter((section) => section.deals.length > 0),
  };
}
