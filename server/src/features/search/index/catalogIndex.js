// Every shop's products as search needs them, in memory. follower.js keeps it current.
import { keysOf } from '@lukluk/domain/names/compareMeasures';
import { readNames } from '@lukluk/domain/names/compareNames';
import { isNamedAfterAnother } from '@lukluk/domain/names/goods';
import { remembering } from '@lukluk/domain/names/remember';
import pull from 'lodash/pull.js';
import { SHOWN_FIELDS } from '../../catalog/products.js';
import { createPostings, PLACE } from './postings.js';
import { createShelves } from './shelves.js';
import { createSkus } from './skus.js';
import { keyIn, piecesOf, spellingsOf } from './spellings.js';
import { createVocabulary } from './vocabulary.js';

/** How much a word and a measure add to the length of a name. */
export const LENGTH = { word: 3, measure: 1 };

export const isTelling = ({ role }) => role === 'word' || role === 'code';

const lengthOf = ({ words, measures }) =>
  LENGTH.word * words.filter(isTelling).length + LENGTH.measure * measures.length || 1;

/** The key, among measures, of whatever comes several to a pack. */
export const SEVERAL = 'several';

/** Takes the keys of each measure of a name. Repeats are marked, so that 100×50 is no 100×100. */
export const withRepeatsMarked = (keysByMeasure) =>
  keysByMeasure.map((keys, at) =>
    keys.map((key) =>
      keysByMeasure.findIndex((others) => others.includes(key)) < at ? `${key} again` : key,
    ),
  );

/** A fixed, even order in which no two ids tie, so that no shop leads among equally good matches. */
export function shuffled(id) {
  const mixed = Math.imul(id ^ (id >>> 16), 0x45d9f3b);
  return Math.imul(mixed ^ (mixed >>> 16), 0x45d9f3b);
}

/** A product's shelf tells its category. */
export const OWN_FIELDS = SHOWN_FIELDS.filter((field) => field !== 'categoryId');

const KEPT_AS_READ = [
  ...OWN_FIELDS,
  'inStock',
  'imageUrlsJson',
  'optionValues',
  'regularPayableVt',
  'offers',
  'wordingHash',
];
const WORKED_OUT = ['id', 'shelf', 'group', 'nameLength', 'isNamesake'];

export function createCatalogIndex() {
  const vocabulary = createVocabulary();
  const shelves = createShelves(vocabulary);
  // A list for each field, with a slot for each product: objects would be several times slower.
  const products = Object.fromEntries([...KEPT_AS_READ, ...WORKED_OUT].map((field) => [field, []]));
  const [words, measures, skus] = [createPostings(), createPostings(), createSkus(products.sku)];
  const [slotsById, groupsById] = [new Map(), new Map()];

  const listOf = remembering((word) => words.listOf(vocabulary.learn(word)));
  const listsOf = remembering((piece) => spellingsOf(piece).map(listOf));

  function addWording(row) {
    const slot = products.id.length;
    const names = readNames(row);
    function postText(text, place) {
      for (const piece of piecesOf(text)) for (const list of listsOf(piece)) list.post(slot, place);
    }
    postText(row.descEn, PLACE.description);
    postText(row.descFr, PLACE.description);
    for (const name of names) {
      postText(name.text, PLACE.name);
      for (const word of name.words) {
        const place = word === name.thing?.head ? PLACE.thing : PLACE.name;
        listOf(word.text).post(slot, place);
        const asSynonym = keyIn(name.language, word.stem);
        // With an English name, a "clé plate" is known to be a spanner, and so is no key.
        if (name === names[0] && asSynonym !== word.stem && word.role !== 'small')
          words.listOf(asSynonym).post(slot, place);
      }
      for (const keys of withRepeatsMarked(name.measures.map(keysOf)))
        for (const key of keys) measures.listOf(key).post(slot, PLACE.name);
      if (name.measures.some(({ kind }) => kind === 'count'))
        measures.listOf(SEVERAL).post(slot, PLACE.name);
    }
    skus.add(slot, row.sku);
    products.id[slot] = Number(row.id);
    products.nameLength[slot] = Math.min(...names.map(lengthOf));
    products.isNamesake[slot] = names.some(({ thing }) => thing && isNamedAfterAnother(thing));
    return slot;
  }

  /** Postings are never taken out. A slot with no shelf is passed over. */
  function remove(id) {
    const slot = slotsById.get(id);
    if (!slotsById.delete(id)) return;
    products.shelf[slot].slots.delete(slot);
    products.shelf[slot].runs.clear();
    products.shelf[slot] = null;
    pull(products.group[slot]?.slots, slot);
  }

  function joinGroup(slot, { groupId, groupSummary }) {
    if (!groupsById.has(groupId))
      groupsById.set(groupId, { id: Number(groupId), summary: null, slots: [] });
    const group = groupsById.get(groupId);
    group.summary = groupSummary;
    group.slots.push(slot);
    return group;
  }

  function put(row) {
    const id = Number(row.id);
    const last = slotsById.get(id);
    remove(id);
    const slot = products.wordingHash[last] === row.wordingHash ? last : addWording(row);
    slotsById.set(id, slot);
    products.shelf[slot] = shelves.shelfFor(row);
    products.shelf[slot].slots.add(slot);
    products.shelf[slot].runs.clear();
    products.group[slot] = row.groupId && joinGroup(slot, row);
    for (const field of KEPT_AS_READ) products[field][slot] = row[field];
  }

  return {
    /** Whoever changes the index replaces this. */
    version: Symbol(),
    vocabulary,
    shelves,
    words,
    measures,
    skus,
    products,
    slotOf: (id) => slotsById.get(Number(id)),
    countProducts: () => slotsById.size,

    /** `rows` are those of `readProducts` for `ids`. A deleted product has none. */
    setProducts(ids, rows) {
      const kept = new Set(rows.map(({ id }) => Number(id)));
      ids.filter((id) => !kept.has(id)).forEach(remove);
      rows.forEach(put);
    },
  };
}
