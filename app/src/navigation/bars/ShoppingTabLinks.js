import { TabLink } from './TabLink';
import { useShoppingCounts } from './useShoppingCounts';

/** `paramsOf` gives a tab's own params back, so that a search outlives a look at the cart. */
export function ShoppingTabLinks({ tabs, activeTab, paramsOf }) {
  const counts = useShoppingCounts();
  return tabs.map((tab) => (
    <TabLink
      key={tab.name}
      tab={tab}
      params={paramsOf?.(tab.name)}
      isActive={tab.name === activeTab}
      count={counts[tab.name]}
    />
  ));
}
