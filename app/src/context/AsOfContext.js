import { createContext } from 'react';

/**
 * A Date makes the catalog components inside a preview of that moment: prices and opening status
 * stand still, and products can be neither opened nor added to the cart.
 */
export const AsOfContext = createContext(null);
