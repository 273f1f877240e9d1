import { skuKey } from '@lukluk/domain/catalog/skuKey';
import { optionsKey } from '@lukluk/domain/catalog/variants/inputs';
import { stemOf } from '@lukluk/domain/names/stems';
import { wordsOf } from '@lukluk/domain/text/fold';
import { namesOf } from '@lukluk/domain/text/languages';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { mayBeFalseFriend } from '../reading/languages.js';
import { mainName, nameKey, numberKey } from './keys.js';

const nameKeysOf = (named) => namesOf(named ?? {}).map(nameKey);

/** Returns a function that finds the items with any of some keys. */
function indexBy(items, keysOf) {
  const build = once(() => {
    const index = new Map();
    for (const item of items) {
      for (const key of keysOf(item)) {
        if (!index.has(key)) index.set(key, []);
        index.get(key).push(item);
      }
    }
    return index;
  });
  return (keys) => [...new Set(keys.flatMap((key) => build().get(key) ?? []))];
}

const firstFilled = (...lists) => lists.find(({ length }) => length > 0) ?? [];

/** Names are compared in one language where possible, since a French "Raisin" is a grape. */
function haveSameName(one, other) {
  const shared = ['nameEn', 'nameFr'].find((field) => one[field] && other[field]);
  const [first, second] = [one, other].map((named) => nameKey(named[shared] ?? mainName(named)));
  return first === second;
}

const variantKeys = (group, optionValues) =>
  nameKeysOf(group).map((name) => `${name}\n${optionsKey(optionValues)}`);

/** Returns a function that finds the products which have an entry's name, or were imported by it. */
function indexByName(products, entries) {
  const named = indexBy(products, nameKeysOf);
  const renamed = indexBy(products, ({ lastImported }) => nameKeysOf(lastImported));
  const variants = indexBy(products, ({ group, optionValues }) => variantKeys(group, optionValues));
  const listed = once(() => new Set(entries.flatMap(({ values }) => nameKeysOf(values))));

  const namesakesOf = memoize(
    ({ values, variant, source }) => {
      const keys = nameKeysOf(values);
      const found = named(keys);
      const hasNoRowOfItsOwn = (product) =>
        nameKeysOf(product).every((key) => keys.includes(key) || !listed().has(key));
      const imported = renamed([...keys, ...(variant?.spellings ?? []).flatMap(nameKeysOf)]);
      const mayBeTranslated = () =>
        'name' in source.inAnyLanguage && !mayBeFalseFriend(mainName(values));
      const all = firstFilled(
        found.filter((product) => haveSameName(values, product)),
        imported.filter(
          (one) => one.lastImported.options === values.options && hasNoRowOfItsOwn(one),
        ),
        found.filter(
          (one) => !haveSameName(values, one) && hasNoRowOfItsOwn(one) && mayBeTranslated(),
        ),
      );
      return firstFilled(
        all.filter(({ sku }) => !sku),
        all,
      );
    },
    ({ values: { nameEn, nameFr, options } }) => JSON.stringify([nameEn, nameFr, options]),
  );

  return (entry) => {
    const { family, optionValues } = entry.variant ?? {};
    const inPlace = variants(variantKeys(family, optionValues));
    return inPlace.length === 1 ? inPlace : namesakesOf(entry);
  };
}

const wordsInNames = (named) =>
  namesOf(named ?? {})
    .flatMap(wordsOf)
    .filter((word) => /^\D{3}/.test(word))
    .map((word) => stemOf(word));

function mayBeNamed(product, values) {
  if (!mainName(values) || haveSameName(values, product)) return true;
  const words = [product, product.lastImported].flatMap(wordsInNames);
  return wordsInNames(values).some((word) => words.includes(word));
}

const numberKeysOf = ({ sku }) => (sku && numberKey(sku) ? [numberKey(sku)] : []);

/** Returns a function that finds 0042 for the SKU 42, unless the row is plainly something else. */
function indexByNumber(products, entries) {
  const stored = indexBy(products, numberKeysOf);
  const listed = indexBy([...new Set(entries.map(({ values }) => values.sku))], (sku) =>
    numberKeysOf({ sku }),
  );
  return ({ values }) => {
    const keys = numberKeysOf(values);
    const found = stored(keys).filter((product) => mayBeNamed(product, values));
    const namesakes = found.filter((product) => mainName(values) && haveSameName(values, product));
    return firstFilled(namesakes, found.length > 0 && listed(keys).length === 1 ? found : []);
  };
}

/**
 * Gives each entry the stored products that it may mean, as `matches`. A SKU decides. Where the
 * row or the product has none the name does, among the products that no surer row has taken.
 */
export function matchEntries(entries, products) {
  const bySku = new Map();
  for (const product of products) if (product.sku) bySku.set(skuKey(product.sku), [product]);
  const withSkuOf = ({ values: { sku } }) => (sku && bySku.get(skuKey(sku))) || [];
  const taken = new Set(entries.flatMap(withSkuOf));

  const free = products.filter((product) => !taken.has(product));
  const unknown = entries.filter((entry) => entry.values.sku && withSkuOf(entry).length === 0);
  const [namesakesOf, withNumberOf] = [indexByName(free, entries), indexByNumber(free, unknown)];
  for (const entry of entries) if (!entry.values.sku) taken.add(namesakesOf(entry)[0]);

  for (const entry of free.length > 0 ? unknown : []) {
    if (withSkuOf(entry).length > 0) continue;
    const namesakes = namesakesOf(entry);
    const withoutSku = namesakes.length === 1 && !namesakes[0].sku ? namesakes : [];
    const found = firstFilled(withNumberOf(entry), withoutSku).filter((one) => !taken.has(one));
    if (found.length === 1) taken.add(found[0]);
    if (found.length > 0) bySku.set(skuKey(entry.values.sku), found);
  }

  for (const entry of entries) {
    entry.matches = entry.values.sku ? withSkuOf(entry) : namesakesOf(entry);
  }
}
