export const MAX_REQUEST_LINES = 500;
export const MAX_QUANTITY = 1_000_000;
export const MAX_ITEM_NAME_LENGTH = 300;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REVISIONS = 100;
