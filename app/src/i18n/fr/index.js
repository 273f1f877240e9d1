export { default as common } from './common.json';
export { default as deals } from './deals.json';
export { default as storefront } from './storefront.json';
