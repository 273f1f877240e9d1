export { NotFoundScreen as CartScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as MyQuotesScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as QuoteScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as InboxScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as InboxRequestScreen } from '../../screens/app/NotFoundScreen';
export { NotFoundScreen as ReplyScreen } from '../../screens/app/NotFoundScreen';
