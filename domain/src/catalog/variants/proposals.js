// Reads a group from its products' names: what they all say is its name, and the rest its options.
import { stringsIn } from '../../text/i18n.js';
import { nameIn } from '../../text/languages.js';
import { MAX_OPTION_LENGTH, MAX_OPTIONS, MAX_VARIANTS, optionsKey } from './inputs.js';
import { partsOfName, textOf } from './nameParts.js';
import { inOptionOrder } from './optionValues.js';

const KINDS = ['size', 'colour', 'word'];

const keyOf = (parts) => parts.map(({ key }) => key).join('|');
const ofKind = (parts, ...kinds) => parts.filter(({ kind }) => kinds.includes(kind));
const countKinds = (names, ...kinds) =>
  new Set(names.map((parts) => keyOf(ofKind(parts, ...kinds)))).size;

/** The `name` that some names share, and the parts that are each one's `own`. */
function compare(names) {
  const all = names.map(partsOfName);
  const isIn = (parts, { key }) => parts.some((part) => part.key === key);
  const shared = all[0].filter((part) => all.every((parts) => isIn(parts, part)));
  // A bracket may have lost its other half.
  const name = textOf(
    shared.map((part) => ({ ...part, gap: part.gap.replace(/.*[()[\]].*/, ' ') })),
  );
  return {
    name: name || null,
    own: withLengthsApart(all.map((parts) => parts.filter((part) => !isIn(shared, part)))),
  };
}

/** Timber in nine sections and eight lengths has two options, and not 72 sizes. */
function withLengthsApart(own) {
  const split = own.map((parts) => {
    const [, second] = ofKind(parts, 'size');
    const isLength = (part) => part === second && part.key.endsWith(' length');
    return parts.map((part) => (isLength(part) ? { ...part, kind: 'length' } : part));
  });
  const varyApart =
    split.every((parts) => ofKind(parts, 'length').length > 0) &&
    countKinds(own, 'size') > Math.max(countKinds(split, 'size'), countKinds(split, 'length'));
  return varyApart && optionsAmong(split).length <= MAX_OPTIONS ? split : own;
}

/** The kinds of parts that make each option. The "Alpine" of Alpine Blue is part of a colour. */
function optionsAmong(own) {
  const [colours, words] = [countKinds(own, 'colour'), countKinds(own, 'word')];
  const hasBoth = (parts) => ['colour', 'word'].every((kind) => ofKind(parts, kind).length > 0);
  const varyApart =
    own.every(hasBoth) && countKinds(own, 'colour', 'word') > Math.max(colours, words);
  const options = varyApart || colours === 1 ? [['colour'], ['word']] : [['colour', 'word']];
  const varying = [['size'], ['length'], ...options].filter(
    (kinds) => countKinds(own, ...kinds) > 1,
  );
  return varying.length > 0 ? varying : [['size']];
}

/** One option's value for each name. "4L" and "4 litres" get the spelling that comes first. */
function valuesOf(own, kinds) {
  const spellings = new Map();
  return own.map((all) => {
    const parts = ofKind(all, ...kinds);
    const key = keyOf(parts);
    if (!spellings.has(key)) spellings.set(key, parts.map(({ text }) => text).join(' '));
    return spellings.get(key);
  });
}

/** A `proposedGroupShape` for products of `{ id, nameEn, nameFr }`. */
export function proposalFor(products) {
  const language = products.some(({ nameEn }) => nameEn) ? 'en' : 'fr';
  const t = stringsIn(language, 'storefront');
  const { name, own } = compare(products.map((product) => nameIn(language, product)));
  const inFrench = products.map(({ nameFr }) => nameFr);
  const options = optionsAmong(own);
  const values = options.map((kinds) => valuesOf(own, kinds));
  return {
    nameEn: language === 'en' ? name : null,
    nameFr: inFrench.every(Boolean) ? compare(inFrench).name : null,
    optionNames: options.map(([kind]) => t(`options.${kind === 'word' ? 'type' : kind}`)),
    variants: inOptionOrder(
      products.map(({ id, nameEn, nameFr }, at) => ({
        productId: id,
        nameEn,
        nameFr,
        optionValues: values.map((ofOption) => ofOption[at]),
      })),
    ),
  };
}

/** What products share if they differ only by size or colour. Undefined if the name has neither. */
export function familyOf(product) {
  const parts = partsOfName(nameIn('en', product));
  const [sizes, colours, words] = KINDS.map((kind) => ofKind(parts, kind));
  if (words.length === 0 || words.length === parts.length) return undefined;
  return [product.categoryId, sizes.length, colours.length, keyOf(words)].join();
}

/** Those that have every option, in a way that no other has. Of two namesakes it takes the first. */
function distinctVariants(variants, others = []) {
  const taken = new Set(others.map(({ optionValues }) => optionsKey(optionValues)));
  return variants.filter(({ optionValues }) => {
    const key = optionsKey(optionValues);
    const isWhole = optionValues.every((value) => value && value.length <= MAX_OPTION_LENGTH);
    return isWhole && !taken.has(key) && taken.add(key);
  });
}

/** A proposal that can be saved as it is, or undefined. */
export function suggestionFor(family) {
  if (family.length < 2 || family.length > MAX_VARIANTS) return undefined;
  const proposal = proposalFor(family);
  const variants = distinctVariants(proposal.variants);
  return variants.length > 1 ? { ...proposal, variants } : undefined;
}

/**
 * The variants that `newcomers` would be among a group's `members`. Undefined if the members' own
 * names do not give the options that they have, since the newcomers' would not either.
 */
export function variantsBeside(members, newcomers) {
  if (members.length + newcomers.length > MAX_VARIANTS) return undefined;
  const { variants } = proposalFor([...members, ...newcomers]);
  const keys = new Map(variants.map((one) => [one.productId, optionsKey(one.optionValues)]));
  const isAsNamed = ({ id, optionValues }) => keys.get(id) === optionsKey(optionValues);
  return members.every(isAsNamed) ? distinctVariants(variants, members) : undefined;
}
