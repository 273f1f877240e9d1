import { HomeScreen } from '../../screens/shopper/home/HomeScreen';
import { ProductScreen } from '../../screens/shopper/product/ProductScreen';
import { SearchScreen } from '../../screens/shopper/search/SearchScreen';
import { ShopScreen } from '../../screens/shopper/shop/ShopScreen';
import { deferred } from '../deferred/load';

export const storefrontRoutes = [
  { name: 'Home', path: '/', screen: HomeScreen, drawnOnServer: true },
  {
    name: 'Search',
    path: '/search',
    screen: SearchScreen,
    drawnOnServer: true,
    steps: ['shop', 'category'],
  },
  {
    name: 'Shop',
    path: '/shops/:slug',
    screen: ShopScreen,
    drawnOnServer: true,
    parent: 'Home',
    tabBar: true,
    steps: ['category', 'featured'],
  },
  {
    name: 'Product',
    path: '/products/:productId',
    screen: ProductScreen,
    drawnOnServer: true,
    parent: 'Home',
    tabBar: true,
    steps: ['view'],
  },
  {
    name: 'AskAboutProduct',
    path: '/products/:productId/ask',
    screen: deferred('AskAboutProductScreen'),
    parent: 'Product',
    access: 'user',
  },
  {
    name: 'RecentlyViewed',
    path: '/recently-viewed',
    screen: deferred('RecentlyViewedScreen'),
    parent: 'Account',
    tabBar: true,
  },
];
