import { deferred } from '../deferred/load';

export const translationRoutes = [
  {
    name: 'Translate',
    path: '/business/:businessId/translate',
    screen: deferred('TranslateScreen'),
    parent: 'More',
    access: 'translateCatalog',
  },
];
