import { ORDER_STAGES } from '@lukluk/domain/quotes/orders';
import { useRoute } from '@react-navigation/native';
import { useInbox } from '../../../../services/inbox';

/** What the address's `state` may name, the day's work first. `count` is a field of the counts. */
export const VIEWS = [
  { name: 'submitted', count: 'submitted', isDaily: true },
  { name: 'to_prepare', count: 'toPrepare', isDaily: true },
  { name: 'unread', count: 'unreadMessages', isDaily: true },
  { name: 'quoted' },
  { name: 'ready', count: 'ready' },
  { name: 'handed_over' },
  { name: 'accepted' },
  { name: 'declined' },
  { name: 'expired' },
  { name: 'cancelled' },
];

/** The `view` and the search `q` that the address asks for. No view is all requests. */
export function useInboxFilters() {
  const { state, q } = useRoute().params;
  return { view: VIEWS.find(({ name }) => name === state)?.name, q: q || undefined };
}

function filterOf(view) {
  if (view === 'unread') return { unread: true };
  return ORDER_STAGES.includes(view) ? { stage: view } : { state: view };
}

export function useFilteredInbox(businessId) {
  const { view, q } = useInboxFilters();
  return useInbox(businessId, { ...filterOf(view), q });
}
