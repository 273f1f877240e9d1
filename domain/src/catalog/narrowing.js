// A list's filters and order, applied to the products at hand while the server is out of reach.
import { priceAt } from '../deals/prices.js';
import { FILLERS, SMALL_WORDS } from '../names/smallWords.js';
import { stemOf } from '../names/stems.js';
import { fold, wordsOf } from '../text/fold.js';
import { nameIn, namesOf } from '../text/languages.js';
import { compareKeys, sortKeyOf } from '../text/sortKey.js';
import { pathTo } from './categoryTree.js';

const PRICE_DIRECTIONS = { price: 1, '-price': -1 };

/** `wanted` is an id or, in a search of all shops, a name. */
const isInCategory = (path, wanted) =>
  path.some((step) => step.id === wanted || namesOf(step).map(fold).includes(fold(wanted)));

const isOnDeal = ({ deals }, wanted, now) =>
  deals.some(({ id, endsAt }) => [id, 'any'].includes(wanted) && now < new Date(endsAt));

// This is in the first script, which the word lists behind `readName` are too large for.
function wantedWords(text) {
  const words = wordsOf(text);
  const telling = words.filter((word) => !SMALL_WORDS.has(word) && !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

// Stemming is the slow part, and keeps a word's first letter.
const answers = (word, typed) =>
  word[0] === typed[0] && (word.startsWith(typed) || stemOf(word) === stemOf(typed));

function hasWords(product, path, typedWords) {
  const texts = [...[product, ...path].flatMap(namesOf), product.sku, product.shop.name];
  const words = wordsOf(texts.join(' '));
  return typedWords.every((typed) => words.some((word) => answers(word, typed)));
}

/** Each group's cheapest product, in place of all of its variants. */
function oneOfEachGroup(products, priceOf) {
  const leaders = new Map();
  const isCheaper = (a, b) => (priceOf(a) ?? Infinity) < (priceOf(b) ?? Infinity);
  for (const product of products) {
    const { id } = product.group ?? product;
    if (!leaders.has(id) || isCheaper(product, leaders.get(id))) leaders.set(id, product);
  }
  return [...leaders.values()];
}

function inOrder(items, { sort, language, grouped }, priceOf) {
  const direction = PRICE_DIRECTIONS[sort];
  function placeOf(item) {
    const shown = (grouped && item.group) || item;
    return {
      item,
      id: shown.id,
      key: direction ? priceOf(item) : sortKeyOf(nameIn(language, shown)),
    };
  }
  const compare = (a, b) => (direction ?? 1) * (compareKeys(a.key, b.key) || a.id - b.id);
  return items
    .map(placeOf)
    .sort((a, b) => (a.key === null) - (b.key === null) || compare(a, b))
    .map(({ item }) => item);
}

/** `categories` are those of the products' shops. With no `sort`, the order is by name. */
export function narrowProducts(products, filters, { categories, now }) {
  const { q = '', category, deal, inStock, featured, grouped } = filters;
  const typedWords = wantedWords(q);
  const categoryIds = new Set(products.map(({ categoryId }) => categoryId));
  const paths = new Map([...categoryIds].map((id) => [id, pathTo(categories, id)]));
  const priceOf = (product) => priceAt(product, product.shop, now).payableVt;
  const passing = products.filter(
    (product) =>
      (!inStock || product.stock !== 0) &&
      (!featured || product.featured) &&
      (!deal || isOnDeal(product, deal, now)) &&
      (!category || isInCategory(paths.get(product.categoryId), category)),
  );
  const isMatch = (product) => !q || hasWords(product, paths.get(product.categoryId), typedWords);
  const matches = passing.filter(isMatch);
  if (!grouped) return inOrder(matches, filters, priceOf);

  // A text that leaves some variants out has asked for one of the others, and not for the group.
  const narrowed = new Set(
    passing.filter((product) => product.group && !isMatch(product)).map(({ group }) => group.id),
  );
  // A pick with a cheaper variant would give its group a wrong "from" price.
  const isUndercut = ({ group, priceVt }) =>
    featured &&
    products.some(
      (other) =>
        other.group?.id === group.id &&
        !other.featured &&
        (other.priceVt ?? Infinity) < (priceVt ?? Infinity),
    );
  const items = oneOfEachGroup(matches, priceOf).map((product) =>
    product.group?.variantCount > 1 && !narrowed.has(product.group.id) && !isUndercut(product)
      ? { ...product, standsForGroup: true }
      : product,
  );
  return inOrder(items, filters, priceOf);
}
