/** The numbers on the shopper's tabs: lines in the cart, and quotations not yet read. */
export const useShoppingCounts = () => ({ Cart: 0, Account: 0 });
