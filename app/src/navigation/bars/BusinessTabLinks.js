import { can } from '@lukluk/domain/businesses/roles';
import { useBusiness } from '../../services/businesses';
import { useInboxCounts } from '../../services/inbox';
import { TabLink } from './TabLink';

export function BusinessTabLinks({ tabs, activeTab, businessId }) {
  const role = useBusiness(businessId).data?.role;
  const counts = { Inbox: useInboxCounts(businessId).data?.toAnswer };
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
