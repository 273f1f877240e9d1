/** How long things are kept. The sweeps, the notices and the privacy page all read these. */
export const RESTORE_SHOP_DAYS = 30;
export const UNUSED_PICTURE_DAYS = 60;
export const OPERATOR_RECORD_DAYS = 730;
