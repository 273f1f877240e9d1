import { deferred } from '../deferred/load';

export const storefrontRoutes = [
  { name: 'Home', path: '/', screen: deferred('HomeScreen') },
  { name: 'Search', path: '/search', screen: deferred('SearchScreen') },
  {
    name: 'Shop',
    path: '/shops/:slug',
    screen: deferred('ShopScreen'),
    parent: 'Home',
    tabBar: true,
  },
  {
    name: 'Product',
    path: '/products/:productId',
    screen: deferred('ProductScreen'),
    parent: 'Home',
    tabBar: true,
  },
  {
    name: 'RecentlyViewed',
    path: '/recently-viewed',
    screen: deferred('RecentlyViewedScreen'),
    parent: 'Account',
    tabBar: true,
  },
];
