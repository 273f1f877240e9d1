/** A SKU but for its case: accents count. Repeats sku_key, by which a shop's SKUs are unique. */
export const skuKey = (sku) =>
  sku.normalize('NFD').replace(/[A-ZŒÆØ]+/g, (capitals) => capitals.toLowerCase());
