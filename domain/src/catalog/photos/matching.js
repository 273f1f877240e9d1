// Finds the product that a photo's file is named after. A doubt gives candidates, never a guess.
import { fold } from '../../text/fold.js';
import { namesOf } from '../../text/languages.js';
import { MAX_PRODUCT_PICTURES } from '../inventory/inputs.js';
import { readFileName } from './fileNames.js';

const MOST_CANDIDATES = 4;
const MOST_PIECES = 16;
const MOST_PIECES_OF_A_SKU = 5;

// "BAN-1001" or a barcode is in a name on purpose. "20" or "M12" may be a size.
const UNMISTAKABLE_SKU = /^[a-z]{2}.*\d{3}|^\d{12}/;
const YEAR_OR_MONTH = /^(20\d\d|\d\d?)$/;

const wordsIn = (folded) =>
  (folded.replace(/[×*]/g, 'x').match(/\d+|\p{L}+/gu) ?? []).filter(
    (word) => word !== 'and' && word !== 'et',
  );

const isDigit = (character) => character >= '0' && character <= '9';

const joined = (key, word) => key + (isDigit(key.at(-1)) && isDigit(word[0]) ? '.' : '') + word;

/** What a text's spellings share. "2.5 L" is "2-5l" but not "25l", and a spreadsheet's 7 is "007". */
const keyOf = (folded) =>
  wordsIn(folded)
    .reduce(joined, '')
    .replace(/^0+(?=\d)/, '');

const textsOf = ({ sku, nameEn, nameFr }) => [sku, nameEn, nameFr].filter(Boolean).map(fold);

/** Each run of a name's pieces that could be a SKU, with the `rest` of the name. */
function runsIn(text) {
  const pieces = text.split(/[^\p{L}\d]+/u).filter(Boolean);
  return pieces.slice(0, MOST_PIECES).flatMap((_, start) =>
    pieces.slice(start, start + MOST_PIECES_OF_A_SKU).map((_piece, more) => {
      const end = start + more + 1;
      return {
        key: keyOf(pieces.slice(start, end).join(' ')),
        rest: [...pieces.slice(0, start), ...pieces.slice(end)].join(' '),
        // Followed by "250" or "XL", it may be only the start of another SKU.
        standsApart: end === pieces.length || (start === 0 && /^\p{L}{3}/u.test(pieces[end])),
      };
    }),
  );
}

function isConfirmedBy(rest, product) {
  const own = textsOf(product).flatMap(wordsIn);
  const words = wordsIn(rest);
  return words.some((word) => /\p{L}{3}/u.test(word)) && words.every((word) => own.includes(word));
}

const inDoubt = (products) => ({
  product: null,
  candidates: [...new Set(products)].slice(0, MOST_CANDIDATES),
});

const ifOnlyOne = (products) =>
  new Set(products).size === 1 ? { product: products[0], candidates: [] } : inDoubt(products);

/**
 * For files of `{ name, folder }`. Show it each product through `consider`, as
 * `{ sku, nameEn, nameFr }`, and each group likewise, with `isGroup`. It keeps only those that a
 * file may mean. `matches()` then gives each file's `{ product, candidates, isByFolder }`.
 */
export function photoMatcher(files) {
  const [bySku, byName, byStartOfName] = [new Map(), new Map(), new Map()];
  const readings = new Map();
  const folderSizes = new Map();

  for (const { name, folder = '' } of files) {
    folderSizes.set(folder, (folderSizes.get(folder) ?? 0) + 1);
    for (const text of [name, folder].filter((each) => !readings.has(each))) {
      const reading = readFileName(text);
      const runs = reading.isNameless ? [] : runsIn(reading.original);
      readings.set(text, { ...reading, runs });
      for (const { key } of runs) bySku.set(key, []);
      for (const key of [reading.literal, reading.original, reading.subject].map(keyOf)) {
        for (const index of [bySku, byName, byStartOfName]) index.set(key, []);
      }
    }
  }

  function consider(product) {
    const keep = (index, key) => key && index.get(key)?.push(product);
    keep(bySku, product.sku && keyOf(fold(product.sku)));
    for (const name of namesOf(product)) {
      let key = '';
      for (const word of wordsIn(fold(name))) {
        if (byStartOfName.get(key)?.length < MOST_CANDIDATES) keep(byStartOfName, key);
        key = joined(key, word);
      }
      keep(byName, key);
    }
  }

  const called = (text) => [bySku, byName].flatMap((index) => index.get(keyOf(text)));
  const startingWith = (text) => byStartOfName.get(keyOf(text));

  /** The whole name is a product's SKU or name, give or take a mark that says which photo it is. */
  function matchWhole({ literal, original, subject }) {
    for (const text of [literal, original]) {
      const exact = called(text).filter((product) => textsOf(product).includes(text));
      if (exact.length > 0) return ifOnlyOne(exact);
    }
    const [whole, shorter] = [called(original), called(subject)];
    // A variant's name is its group's, and more.
    if (whole.length > 0) return ifOnlyOne([...whole, ...shorter.filter((one) => !one.isGroup)]);
    // "Rice 5" may be the fifth photo of Rice, or Rice 5 kg.
    if (shorter.length > 0) return ifOnlyOne([...shorter, ...startingWith(original)]);
    return undefined;
  }

  /** A SKU stands among other words, or the name is only the start of a product's. */
  function matchPart({ runs, original, subject }) {
    const hits = runs.flatMap((run) => bySku.get(run.key).map((product) => ({ ...run, product })));
    const longest = hits.filter(
      ({ key }) => !hits.some((other) => other.key !== key && other.key.includes(key)),
    );
    const isTelling = ({ key, rest, product }) =>
      UNMISTAKABLE_SKU.test(key) || isConfirmedBy(rest, product);
    const telling = longest.filter(isTelling);
    const isSure = ({ standsApart, rest, product }) => standsApart || isConfirmedBy(rest, product);
    const productsOf = (some) => some.map(({ product }) => product);
    if (telling.some(isSure)) return ifOnlyOne(productsOf(telling));
    return inDoubt([...productsOf(telling), ...startingWith(original), ...startingWith(subject)]);
  }

  const matchName = (name) => matchWhole(readings.get(name)) ?? matchPart(readings.get(name));

  function match({ name, folder = '' }) {
    const own = matchName(name);
    const { product } = YEAR_OR_MONTH.test(folder) ? {} : matchName(folder);
    if (!product) return own;
    // A fuller folder is more likely a department that is called like one of its products.
    if (readings.get(name).isNameless && folderSizes.get(folder) <= MAX_PRODUCT_PICTURES) {
      return { product, candidates: [], isByFolder: true };
    }
    return own.product ? own : inDoubt([...own.candidates, product]);
  }

  return { consider, matches: () => files.map(match) };
}
