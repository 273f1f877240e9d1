import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';

const showsAllShops = (route) => ['Home', 'Search'].includes(getFocusedRouteNameFromRoute(route));

/**
 * Whether the way to this screen began at a link, such as a shop's own, and has not passed through
 * Home or Search since. Only a screen that a link opened has a `path`.
 */
export function useCameByLink() {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const way = routes.slice(0, routes.findIndex((route) => route.key === key) + 1);
    const start = way.findLast((route) => route.path || showsAllShops(route));
    return start !== undefined && !showsAllShops(start);
  });
}
