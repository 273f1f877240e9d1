import { deferred } from '../deferred/load';

export const comparisonsRoutes = [
  {
    name: 'Comparison',
    path: '/comparisons/:comparisonId',
    screen: deferred('ComparisonScreen'),
    parent: 'MyQuotes',
    access: 'user',
  },
  { name: 'List', path: '/ask', screen: deferred('ListScreen'), parent: 'Home', steps: ['step'] },
];
