export const MIN_OFFERS = 2;
export const MAX_OFFERS = 8;
export const MAX_COMPARISON_NAME_LENGTH = 120;
