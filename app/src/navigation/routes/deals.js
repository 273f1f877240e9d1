import { DealScreen } from '../../screens/shopper/deals/DealScreen';
import { DealsScreen } from '../../screens/shopper/deals/DealsScreen';
import { deferred } from '../deferred/load';

export const dealsRoutes = [
  { name: 'Deals', path: '/deals', screen: DealsScreen, drawnOnServer: true },
  {
    name: 'Deal',
    path: '/deals/:dealId',
    screen: DealScreen,
    drawnOnServer: true,
    parent: 'Deals',
    tabBar: true,
    steps: ['category', 'featured'],
  },
  {
    name: 'DealPlanner',
    path: '/business/:businessId/deals',
    screen: deferred('DealPlannerScreen'),
    access: 'viewDeals',
  },
  {
    name: 'DealEditor',
    path: '/business/:businessId/deals/:dealId',
    screen: deferred('DealEditorScreen'),
    parent: 'DealPlanner',
    access: 'manageDeals',
  },
  {
    name: 'CatalogPreview',
    path: '/business/:businessId/preview',
    screen: deferred('CatalogPreviewScreen'),
    parent: 'DealPlanner',
    access: 'viewDeals',
    steps: ['category'],
  },
];
