// Text-search queries for product_index.words, whose lexemes the database's search_lexemes makes.
import { fold } from '@lukluk/domain/text/fold';
import { wordForms } from './wordForms.js';

const LONGEST_WORD = 40;

// A lexeme's mark tells where it is from. The surroundings are the SKU, categories and shop name.
const NAME = '';
const SURROUNDINGS = '#';
const EXACT_SKU = '!';
const SKU_ENDING = '~';
const WHOLE_NAME_OR_SKU = '=';
const SHOP_ID = '@';
const CATEGORY_ID = '/';
const CATEGORY_NAME = '%';

function lexeme(mark, word) {
  const kept = word.length > LONGEST_WORD ? [...word].slice(0, LONGEST_WORD).join('') : word;
  return `'${mark}${kept.replace(/['\\]/g, '\\$&')}'`;
}

/** Falsy queries are left out. With none left, the result is falsy too. */
const combine = (operator) => (queries) => {
  const combined = queries.filter(Boolean).join(operator);
  return combined && `(${combined})`;
};

export const anyOf = combine('|');
export const allOf = combine('&');

const whole = (mark) => (word) => anyOf(wordForms(word).map((form) => lexeme(mark, form)));

// Each lexeme costs time for every match, so forms that the beginning covers are left out.
const begun = (mark) => (word) =>
  anyOf([
    `${lexeme(mark, word)}:*`,
    ...wordForms(word).map((form) => !form.startsWith(word) && lexeme(mark, form)),
  ]);

/** A folded word, singular or plural, in either language. */
export const inName = whole(NAME);
export const inSurroundings = whole(SURROUNDINGS);

/** The same, or any word that begins so. */
export const beginsInName = begun(NAME);
export const beginsInSurroundings = begun(SURROUNDINGS);

export const isSku = (typed) => lexeme(EXACT_SKU, fold(typed));
export const inSku = (words) => `${lexeme(SKU_ENDING, words.join(''))}:*`;
export const isWholeNameOrSku = (words) => lexeme(WHOLE_NAME_OR_SKU, words.join(''));

export const ofShop = (shopId) => lexeme(SHOP_ID, shopId);
export const underCategory = (categoryId) => lexeme(CATEGORY_ID, categoryId);
export const underCategoryNamed = (name) => lexeme(CATEGORY_NAME, fold(name));
