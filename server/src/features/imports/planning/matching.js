import memoize from 'lodash/memoize.js';
import { mainName, nameKey, skuKey } from './keys.js';

const nameKeysOf = ({ nameEn, nameFr }) => [nameEn, nameFr].filter(Boolean).map(nameKey);

/** Names are compared in one language where possible, since a French "Raisin" is a grape. */
function haveSameName(one, other) {
  const shared = ['nameEn', 'nameFr'].find((field) => one[field] && other[field]);
  const [first, second] = [one, other].map((named) => nameKey(named[shared] ?? mainName(named)));
  return first === second;
}

/** Returns a function that finds the products which have a row's name. */
function indexByName(products) {
  const index = new Map();
  for (const product of products) {
    for (const key of nameKeysOf(product)) {
      if (!index.has(key)) index.set(key, []);
      index.get(key).push(product);
    }
  }
  return memoize(
    (values) => {
      const found = new Set(nameKeysOf(values).flatMap((key) => index.get(key) ?? []));
      const all = [...found].filter((product) => haveSameName(values, product));
      const withoutSku = all.filter(({ sku }) => !sku);
      return withoutSku.length > 0 ? withoutSku : all;
    },
    ({ nameEn, nameFr }) => JSON.stringify([nameEn, nameFr]),
  );
}

/** The product has no SKU yet, or has this one with the zeros that a spreadsheet drops. */
const mayAnswerTo = (product, sku) =>
  !product.sku || product.sku.replace(/^0+(?=\d+$)/, '') === sku;

/**
 * Adds to each entry the stored products that it may mean, as `matches`. A SKU decides. Where the
 * row or the product has none the name does, among the products that no surer row has taken.
 */
export function matchEntries(entries, products) {
  const bySku = new Map(
    products.filter(({ sku }) => sku).map((product) => [skuKey(product.sku), product]),
  );
  const withSkuOf = ({ sku }) => sku && bySku.get(skuKey(sku));
  const taken = new Set(entries.map(({ values }) => withSkuOf(values)));

  const namesakesOf = indexByName(products.filter((product) => !taken.has(product)));
  for (const { values } of entries) if (!values.sku) taken.add(namesakesOf(values)[0]);

  for (const { values } of entries) {
    if (!values.sku || withSkuOf(values)) continue;
    const [namesake, another] = namesakesOf(values);
    if (!namesake || another || taken.has(namesake) || !mayAnswerTo(namesake, values.sku)) continue;
    taken.add(namesake);
    bySku.set(skuKey(values.sku), namesake);
  }

  return entries.map(({ row, values }) => ({
    row,
    values,
    matches: values.sku ? [withSkuOf(values)].filter(Boolean) : namesakesOf(values),
  }));
}
