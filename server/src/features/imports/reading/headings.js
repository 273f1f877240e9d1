/* eslint-disable no-restricted-syntax -- These are headings to recognise, not wording. */
import { wordsOf } from '@lukluk/domain/text/fold';

// By kind and language, the surest first. `any` holds words that both languages use.
const HEADINGS = {
  sku: {
    any: `sku, product sku, item sku, variant sku, sku code, ugs, item code, product code, stock code,
      code article, code produit, référence, réf, référence article, référence produit, réf article,
      réf produit, code, item no, item number, part no, part number, plu, barcode, code barre,
      code barres, ean, upc`,
  },
  name: {
    en: 'name, product name, item name, product, item, title',
    fr: 'nom, nom du produit, nom produit, nom de l’article, désignation, libellé, produit, article, titre',
  },
  desc: {
    any: 'description, desc, product description, item description, description du produit, details, descriptif',
  },
  category: {
    en: 'category, categories, product category, category path, department, dept, product group, group',
    fr: 'catégorie, rayon, famille, groupe',
  },
  priceVt: {
    any: `price, selling price, sell price, sales price, retail price, unit price, regular price, retail,
      prix, prix de vente, prix vente, prix unitaire, prix public, tarif, pu, pv`,
  },
  stock: {
    any: `stock, in stock, en stock, stock level, stock qty, stock quantity, stock on hand, soh, on hand,
      qty on hand, quantity on hand, qty in stock, quantity in stock, quantité en stock, qté en stock,
      inventory, quantity, qty, quantité, qté`,
  },
  visible: {
    any: 'visible, visibility, visibilité, published, publié, active, actif, show, afficher, online, en ligne',
  },
};

// What may stand beside a heading: "Name (French)", "Prix TTC".
const QUALIFIERS = [
  [/^$/, {}],
  [/^(en|eng|(in)?english|(en)?anglais)$/, { language: 'en' }],
  [/^(fr|(in)?french|(en)?francais)$/, { language: 'fr' }],
  [/^(ttc|tva(comprise|incluse)|(inc|incl|including|with)(vat|tax)?|vatincl?)$/, { hasVat: true }],
  [
    /^(ht|hors(tva|taxes?)|(ex|exc|excl|excluding|before|without)(vat|tax)?|vatexcl?)$/,
    { hasVat: false },
  ],
];
const CURRENCY = /(in|en)?(vt|vuv|vatu)/;
const LONGEST_HEADING = 60;

const squeezed = (text) => wordsOf(text).join('');

const KNOWN = Object.entries(HEADINGS).flatMap(([kind, languages]) =>
  Object.entries(languages).flatMap(([language, list]) =>
    list.split(',').map((heading, rank) => ({ letters: squeezed(heading), kind, language, rank })),
  ),
);

/** What a heading says of its column, as `{ kind, language, rank, hasVat }`, if it is a known one. */
export function readHeading(heading) {
  if (heading.length > LONGEST_HEADING) return undefined;
  const written = squeezed(heading);
  for (const { letters, ...meaning } of KNOWN) {
    if (!written.includes(letters)) continue;
    const rest = written.replace(letters, '').replace(CURRENCY, '');
    const [, qualities] = QUALIFIERS.find(([pattern]) => pattern.test(rest)) ?? [];
    if (qualities) return { ...meaning, ...qualities };
  }
  return undefined;
}
