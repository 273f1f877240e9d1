import { MAX_DEAL_PRODUCTS } from '../planner/inputs.js';
import { isSale } from '../planner/terms.js';
import { BEST_FEW } from '../shapes.js';

const MOST_CHOSEN = { flyer: 500, picture: BEST_FEW, tickets: MAX_DEAL_PRODUCTS };
// A sale may cover a whole catalog. Its papers give the percentage, and its best products.
const MOST_OF_A_SALE = { flyer: 45, picture: BEST_FEW, tickets: 200 };

/** How many of a deal's products its 'flyer', 'picture' or 'tickets' can show. */
export const mostProductsOn = (paper, deal) => (isSale(deal) ? MOST_OF_A_SALE : MOST_CHOSEN)[paper];
