// A list's filters and order, applied to the products at hand while the server is out of reach.
import { priceAt } from '../deals/prices.js';
import { FILLERS, SMALL_WORDS } from '../names/smallWords.js';
import { stemOf } from '../names/stems.js';
import { fold, wordsOf } from '../text/fold.js';
import { nameIn } from '../text/languages.js';
import { pathTo } from './categoryTree.js';

const PRICE_DIRECTIONS = { price: 1, '-price': -1 };

const namesOf = ({ nameEn, nameFr }) => [nameEn, nameFr].filter(Boolean);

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

function inOrder(products, { sort, language }, now) {
  const direction = PRICE_DIRECTIONS[sort];
  const keyOf = (product) =>
    direction ? priceAt(product, product.shop, now).payableVt : fold(nameIn(language, product));
  const compare = (a, b) => (a.key > b.key) - (a.key < b.key) || a.product.id - b.product.id;
  return products
    .map((product) => ({ product, key: keyOf(product) }))
    .sort((a, b) => (direction ?? 1) * compare(a, b))
    .map(({ product }) => product);
}

/** `categories` are those of the products' shops. With no `sort`, the order is by name. */
export function narrowProducts(products, filters, { categories, now }) {
  const { q = '', category, deal, inStock } = filters;
  const typedWords = wantedWords(q);
  const categoryIds = new Set(products.map(({ categoryId }) => categoryId));
  const paths = new Map([...categoryIds].map((id) => [id, pathTo(categories, id)]));
  const matches = products.filter(
    (product) =>
      (!inStock || product.stock !== 0) &&
      (!deal || isOnDeal(product, deal, now)) &&
      (!category || isInCategory(paths.get(product.categoryId), category)) &&
      (!q || hasWords(product, paths.get(product.categoryId), typedWords)),
  );
  return inOrder(matches, filters, now);
}
