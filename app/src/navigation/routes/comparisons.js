import { deferred } from '../deferred/load';

export const comparisonsRoutes = [
  {
    name: 'Comparison',
    path: '/comparisons/:comparisonId',
    screen: deferred('ComparisonScreen'),
    parent: 'MyQuotes',
    access: 'user',
  },
  {
    name: 'AskOtherShops',
    path: '/ask',
    screen: deferred('AskOtherShopsScreen'),
    parent: 'Cart',
    access: 'user',
    steps: ['step'],
  },
];
