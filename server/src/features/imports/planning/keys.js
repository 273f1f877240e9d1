/** Repeats the database's sku_key, by which a shop's SKUs are unique. */
export const skuKey = (sku) =>
  sku.normalize('NFD').replace(/[A-ZŒÆØ]+/g, (capitals) => capitals.toLowerCase());

/** A name but for case and spacing. Accents count: "Pâtes" are not "Pâtés". */
export const nameKey = (name) => name.toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ');

export const mainName = ({ nameEn, nameFr }) => nameEn ?? nameFr;
