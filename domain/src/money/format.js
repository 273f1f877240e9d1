const NO_BREAK_SPACE = '\u00a0';

export const formatNumber = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);

/** "1 250 VT" in both languages, never broken across lines. */
export const formatVatu = (amountVt) => `${formatNumber(amountVt)}${NO_BREAK_SPACE}VT`;
