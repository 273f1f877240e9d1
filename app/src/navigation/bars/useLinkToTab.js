import { createContext, useContext, useMemo } from 'react';

/** The routes of the root stack, oldest first. */
export const StackedRoutesContext = createContext([]);

/** The tabs of a set that the user has opened. A set has no state until the user moves within it. */
function openedTabs({ params, state }) {
  if (!state) return params?.screen ? [{ name: params.screen, params: params.params }] : [];
  const wasVisited = (tab) => state.history?.some(({ key }) => key === tab.key);
  return state.routes.filter((tab) => tab.params || wasVisited(tab));
}

/** Leads to a tab as the user left it, with its search or town. A shop's tabs take its `businessId`. */
export function useLinkToTab(name, businessId) {
  const left = useContext(StackedRoutesContext)
    .flatMap(openedTabs)
    .filter((tab) => tab.name === name && tab.params?.businessId === businessId)
    .at(-1);
  const params = left?.params;
  return useMemo(
    () => ({ screen: name, params: { businessId, ...params } }),
    [name, businessId, params],
  );
}
