const NUMBER_AND_UNIT = /(\d) (%|(?:[cm]?[lm]|k?[gw]|oz|lb|ft|v|ah?|hp)(?=$|[\s,.;)²³]))/gi;

/** Keeps "150 mm" and "20 %" on one line. */
export const bindUnits = (text) => text.replace(NUMBER_AND_UNIT, '$1\u00a0$2');
