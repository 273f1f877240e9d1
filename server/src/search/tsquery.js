// Text-search queries for product_index.words, whose lexemes the database's search_lexemes makes.
import { fold } from '@lukluk/domain/text/fold';
import { wordForms } from './wordForms.js';

const LONGEST_LEXEME = 40;

function lexeme(mark, word) {
  const kept = [...word].slice(0, LONGEST_LEXEME).join('');
  return `'${mark}${kept.replace(/['\\]/g, '\\$&')}'`;
}

const beginning = (mark, word) => `${lexeme(mark, word)}:*`;

const combine = (operator) => (queries) => `(${queries.filter(Boolean).join(operator)})`;

export const anyOf = combine('|');
export const allOf = combine('&');

/** A folded word, singular or plural, in the name in either language. */
export const inName = (word) => anyOf(wordForms(word).map((form) => lexeme('', form)));
export const beginsInName = (word) => beginning('', word);

/** The same in the product's SKU, its categories or its shop's name. */
export const inSurroundings = (word) => anyOf(wordForms(word).map((form) => lexeme('#', form)));
export const beginsInSurroundings = (word) => beginning('#', word);

export const isSku = (typed) => lexeme('!', fold(typed));
export const inSku = (words) => beginning('~', words.join(''));

/** These words are the whole of a name or of the SKU. */
export const isAllOf = (words) => lexeme('=', words.join(''));
