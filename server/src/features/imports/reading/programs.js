// What some programs' exports mean beyond their headings.
import { fold } from '@lukluk/domain/text/fold';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { FIRST_EXPORT_FIELDS } from '@lukluk/domain/imports/priceLists';
import maxBy from 'lodash/maxBy.js';
import mapValues from 'lodash/mapValues.js';
import { namesInPath } from '../categoryPaths.js';
import { headingKey, headingOf } from './headings.js';
import { yesOrNo } from './words.js';

/**
 * A heading may be given in several spellings, with commas between.
 *
 * @typedef {object} Program
 * @property {string[]} signs headings that its files all have
 * @property {object} [kinds] by heading, where that means something else here. Null for nothing.
 * @property {object} [helpers] the headings of columns that say how to read others
 * @property {Function} [mend] `(given, helpers)`: the row's cells that are to be read otherwise, by
 *   kind, and any `role` of the row. A helper that the file lacks is undefined.
 * @property {boolean} [isOurs] its text is as it was stored, and it speaks for the owner
 */

const NO_CATEGORY = /^(uncategori[sz]ed|non classe)$/;
const categoryOrNone = (path = '') => (NO_CATEGORY.test(fold(path)) ? '' : path);

const SHOPIFY = {
  signs: ['handle, url handle', 'title'],
  kinds: { type: 'category', 'product category': null, status: null },
  helpers: {
    taxonomy: 'product category',
    status: 'status',
    tracker: 'variant inventory tracker, inventory tracker',
  },
  mend: ({ category, visible, stock, option1Value }, { taxonomy, status, tracker }) => ({
    category: category || categoryOrNone(taxonomy),
    visible: status && !(yesOrNo(status) && visible) ? status : visible,
    // It writes 0 for what it does not track, and sells that all the same.
    stock: tracker === '' && stock && Number(stock) <= 0 ? 'not counted' : stock,
    option1Value: option1Value === 'Default Title' ? '' : option1Value,
  }),
};

/** Of "Sale, Clothing > Hats", the most exact. A comma within a name has a backslash before it. */
const deepestCategory = (list = '') =>
  maxBy(list.split(/(?<!\\),/), (path) => namesInPath(path).length).replaceAll('\\,', ',');

const WOOCOMMERCE = {
  signs: ['type', 'regular price, tarif régulier', 'parent, published, publié'],
  helpers: {
    id: 'id',
    type: 'type',
    parent: 'parent',
    summary: 'short description, description courte',
    shownIn: 'visibility in catalog, visibility in catalogue, visibilité dans le catalogue',
  },
  mend: ({ sku, desc, category, visible, stock }, { id, type, parent, summary, shownIn }) => ({
    desc: (desc || summary)?.replace(/(?<!\\)\\n/g, '\n'),
    category: categoryOrNone(deepestCategory(category)),
    visible: shownIn === 'hidden' || visible === '2' ? 'no' : visible,
    stock: stock === 'parent' ? '' : stock,
    group: type.includes('variation') ? parent : '',
    role: {
      parentOf: /variable|grouped/.test(type) ? [sku, `id:${id}`] : undefined,
      // Its attributes only describe it.
      isPlain: !type.includes('variation'),
    },
  }),
};

const LOYVERSE = {
  signs: ['handle', 'sold by weight'],
  helpers: { byWeight: 'sold by weight' },
  // With no price, the cashier types one.
  mend: (given, { byWeight }) => ({
    role: { ifNew: { priceVt: null, ...(yesOrNo(byWeight) && { unit: 'kg' }) } },
  }),
};

const XERO = {
  signs: ['item code', 'sales unit price'],
  mend: ({ name, desc }) => (name ? {} : { name: desc, desc: '' }),
};

const MYOB = {
  signs: ['item number', 'selling price'],
  kinds: { inventory: null },
  helpers: { isSold: 'sell', hasVat: 'sell price inclusive' },
  mend: ({ priceVt, hidden }, { isSold }) => ({
    // It writes Windows' currency sign, whatever the books are kept in.
    priceVt: priceVt?.replace('$', ''),
    hidden: isSold === '' || (isSold && yesOrNo(isSold) === false) ? 'yes' : hidden,
  }),
};

const OUR_EXPORTS = LANGUAGES.map((language) => ({
  signs: FIRST_EXPORT_FIELDS.map((field) => headingOf(language, field)),
  isOurs: true,
}));

const PROGRAMS = [...OUR_EXPORTS, SHOPIFY, WOOCOMMERCE, LOYVERSE, XERO, MYOB];

/** The program that wrote these headings, with `kinds` by column, and the column of each helper. */
export function programOf(headings) {
  const keys = headings.map(headingKey);
  const columnOf = (spellings) =>
    keys.findIndex((key) => spellings.split(',').map(headingKey).includes(key));
  const program = PROGRAMS.find(({ signs }) => signs.every((sign) => columnOf(sign) >= 0)) ?? {};
  const kinds = Object.entries(program.kinds ?? {}).map(([name, kind]) => [columnOf(name), kind]);
  return { ...program, kinds: new Map(kinds), helpers: mapValues(program.helpers, columnOf) };
}
