import { useUnreadQuotes } from '../../services/unreadQuotes';
import { useCartCount } from '../../stores/cart';

/** The numbers on the shopper's tabs: lines in the cart, and quotations not yet read. */
export const useShoppingCounts = () => ({ Cart: useCartCount(), Account: useUnreadQuotes() });
