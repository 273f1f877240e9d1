export const APP_ID = 'vu.lukluk.app';

/** Addresses that begin with these open the installed app. `/shared`, `/api` and `/media` must not. */
export const LINKED_PATHS = [
  '/shops',
  '/products',
  '/deals',
  '/quotes',
  '/comparisons',
  '/business',
];
