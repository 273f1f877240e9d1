// A model translates "Dove", but copies a code. So a shop's brands pass through it as codes.
import escapeRegExp from 'lodash/escapeRegExp.js';
import orderBy from 'lodash/orderBy.js';

const CODE = /\bXQ(\d+)\b/g;

const spellingsOf = (brand) =>
  escapeRegExp(brand)
    .replace(/\s+/g, String.raw`\s+`)
    .replace(/['’]/g, "['’]");

/** Gives a function from a text to `{ masked, unmask }`. Brands come back as the text spelled them. */
export function brandMasker(brands) {
  // Longer brands are tried first. A product's own code could pass for ours, so it is masked too.
  const patterns = [...orderBy(brands, 'length', 'desc').map(spellingsOf), CODE.source];
  const anyBrand = new RegExp(
    String.raw`(?<![\p{L}\d])(?:${patterns.join('|')})(?![\p{L}\d])`,
    'giu',
  );
  return (text) => {
    const found = [];
    return {
      masked: text.replace(anyBrand, (brand) => `XQ${found.push(brand)}`),
      unmask: (translation) => translation.replace(CODE, (code, at) => found[at - 1] ?? code),
    };
  };
}
