export { InboxRequestScreen } from '../../screens/business/quotes/InboxRequestScreen';
export { InboxScreen } from '../../screens/business/quotes/InboxScreen';
export { ReplyScreen } from '../../screens/business/quotes/ReplyScreen';
export { CartScreen } from '../../screens/shopper/cart/CartScreen';
export { MyQuotesScreen } from '../../screens/shopper/quotes/MyQuotesScreen';
export { QuoteScreen } from '../../screens/shopper/quotes/QuoteScreen';
