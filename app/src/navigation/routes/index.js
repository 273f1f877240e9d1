// Every screen of the app, listed by its feature. An entry has:
//   name     what `navigation.navigate` takes, from anywhere
//   path     its address; other params go in the query string
//   screen   the component, or `deferred('ItsName')` to keep it out of the first script
//   parent   where Back leads when the screen was opened by a link; a tab has none
//   access   'user', or the permission needed in the shop `params.businessId`; public if left out
//   tabBar   whether a phone keeps the tabs at the foot of this screen
//   steps    the params whose changes are steps, which Back undoes: see `useStep` in the kit
//   drawnOnServer  whether its page arrives drawn; for public screens of the first script
import { NotFoundScreen } from '../../screens/app/NotFoundScreen';
import { accountsRoutes } from './accounts';
import { comparisonsRoutes } from './comparisons';
import { dealsRoutes } from './deals';
import { inventoryRoutes } from './inventory';
import { operatorRoutes } from './operator';
import { quotesRoutes } from './quotes';
import { storefrontRoutes } from './storefront';
import { translationRoutes } from './translation';

export const ROUTES = [
  ...storefrontRoutes,
  ...dealsRoutes,
  ...quotesRoutes,
  ...comparisonsRoutes,
  ...accountsRoutes,
  ...inventoryRoutes,
  ...translationRoutes,
  ...operatorRoutes,
  { name: 'NotFound', path: '*', screen: NotFoundScreen, parent: 'Home', tabBar: true },
];

export const routeNamed = (name) => ROUTES.find((route) => route.name === name);

/** Those of `params` that a screen's path names. */
export function pathParams(name, params = {}) {
  const names = routeNamed(name).path.match(/:\w+/g) ?? [];
  return Object.fromEntries(names.map((param) => [param.slice(1), params[param.slice(1)]]));
}

/** Tells one shop or product from another. */
export const subjectOf = (name, params) => JSON.stringify(pathParams(name, params));

/** A screen that is not public shows the steps of signing in as well as its own. */
export function stepParams(name) {
  const { steps = [], access } = routeNamed(name) ?? {};
  return access ? [...steps, ...stepParams('SignIn')] : steps;
}
