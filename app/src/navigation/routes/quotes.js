import { deferred } from '../deferred/load';

export const quotesRoutes = [
  { name: 'Cart', path: '/cart', screen: deferred('CartScreen') },
  {
    name: 'MyQuotes',
    path: '/quotes',
    screen: deferred('MyQuotesScreen'),
    parent: 'Account',
    access: 'user',
    tabBar: true,
  },
  {
    name: 'Quote',
    path: '/quotes/:requestId',
    screen: deferred('QuoteScreen'),
    parent: 'MyQuotes',
    access: 'user',
  },
  {
    name: 'Inbox',
    path: '/business/:businessId/quotes',
    screen: deferred('InboxScreen'),
    access: 'viewQuotes',
    steps: ['open'],
  },
  {
    name: 'InboxRequest',
    path: '/business/:businessId/quotes/:requestId',
    screen: deferred('InboxRequestScreen'),
    parent: 'Inbox',
    access: 'viewQuotes',
  },
  {
    name: 'Reply',
    path: '/business/:businessId/quotes/:requestId/reply',
    screen: deferred('ReplyScreen'),
    parent: 'InboxRequest',
    access: 'replyToQuotes',
  },
];
