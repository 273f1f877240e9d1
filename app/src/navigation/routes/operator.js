import { deferred } from '../deferred/load';

export const operatorRoutes = [
  { name: 'Privacy', path: '/privacy', screen: deferred('PrivacyScreen'), parent: 'Account' },
  {
    name: 'ReportShop',
    path: '/shops/:slug/report',
    screen: deferred('ReportShopScreen'),
    parent: 'Shop',
    access: 'user',
  },
  {
    name: 'ReportProduct',
    path: '/products/:productId/report',
    screen: deferred('ReportProductScreen'),
    parent: 'Product',
    access: 'user',
  },
  {
    name: 'Operator',
    path: '/operator',
    screen: deferred('OperatorScreen'),
    parent: 'Account',
    access: 'user',
  },
  {
    name: 'OperatorShop',
    path: '/operator/shops/:shopId',
    screen: deferred('ShopFileScreen'),
    parent: 'Operator',
    access: 'user',
  },
];
