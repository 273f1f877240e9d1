import { can } from '@lukluk/domain/businesses/roles';
import { useBusiness, useDashboard } from '../../services/businesses';
import { useInboxCounts } from '../../services/inbox';
import { TabLink } from './TabLink';

export function BusinessTabLinks({ tabs, activeTab, businessId }) {
  const role = useBusiness(businessId).data?.role;
  const { newQuotes = 0 } = useDashboard(businessId).data ?? {};
  const { unreadMessages = 0 } = useInboxCounts(businessId).data ?? {};
  const counts = { Inbox: newQuotes + unreadMessages };
  return tabs
    .filter(({ access }) => can(role, access))
    .map((tab) => (
      <TabLink
        key={tab.name}
        tab={tab}
        businessId={businessId}
        isActive={tab.name === activeTab}
        count={counts[tab.name]}
      />
    ));
}
