import { routeNamed } from './routes';

const tab = (name, icon, activeIcon) => ({ name, icon, activeIcon });

/** The two sets of tabs, by the name of the navigator that holds each. */
export const TAB_SETS = {
  Shopping: [
    tab('Home', 'storefront-outline', 'storefront'),
    tab('Search', 'search-outline', 'search'),
    tab('Deals', 'pricetag-outline', 'pricetag'),
    tab('Cart', 'cart-outline', 'cart'),
    tab('Account', 'person-outline', 'person'),
  ],
  Business: [
    tab('Dashboard', 'grid-outline', 'grid'),
    tab('Inbox', 'receipt-outline', 'receipt'),
    tab('Products', 'cube-outline', 'cube'),
    tab('DealPlanner', 'pricetag-outline', 'pricetag'),
    tab('More', 'menu-outline', 'menu'),
  ],
};

/** The set that a screen is a tab of, if it is one. */
export const tabSetOf = (name) =>
  Object.keys(TAB_SETS).find((set) => TAB_SETS[set].some((each) => each.name === name));

/** The tab that a screen belongs under. */
export const tabAbove = (name) => (tabSetOf(name) ? name : tabAbove(routeNamed(name).parent));
