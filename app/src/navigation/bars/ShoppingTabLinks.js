import { TabLink } from './TabLink';
import { useShoppingCounts } from './useShoppingCounts';

export function ShoppingTabLinks({ tabs, activeTab }) {
  const counts = useShoppingCounts();
  return tabs.map((tab) => (
    <TabLink key={tab.name} tab={tab} isActive={tab.name === activeTab} count={counts[tab.name]} />
  ));
}
