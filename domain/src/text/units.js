const NUMBER_AND_UNIT = /(\d) (%|(?:[cm]?[lm]|k?[gw]|oz|lb|ft|v|ah?|hp)(?=$|[\s,.;)²³]))/gi;
const SPACE_BEFORE_MARK = / (?=[:;!?](?: |$))/g;

/** Keeps "150 mm" and "20 %" on one line. */
export const bindUnits = (text) => text.replace(NUMBER_AND_UNIT, '$1\u00a0$2');

/** The same, and no line begins with the mark of a French "Promo :" or "Soldes !". */
export const keepTogether = (text) => bindUnits(text).replace(SPACE_BEFORE_MARK, '\u00a0');
