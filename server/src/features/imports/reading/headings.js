/* eslint-disable no-restricted-syntax -- These are headings to recognise, not wording. */
import { CELL_FIELDS, FIRST_EXPORT_FIELDS, OPTION_FIELDS } from '@lukluk/domain/imports/priceLists';
import { wordsOf } from '@lukluk/domain/text/fold';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import difference from 'lodash/difference.js';
import { stringsIn } from '../../../plumbing/strings.js';

/** What an export calls a field: its label in the form, unless it has a heading of its own. */
export const headingOf = (language, field) =>
  stringsIn(
    language,
    'exports',
  )([`headings.${field}`, `imports:fields.${field}`, `inventory:fields.${field}`]);

const OUR_HEADINGS = difference(CELL_FIELDS, FIRST_EXPORT_FIELDS).map((field) => [
  field,
  { any: LANGUAGES.map((language) => headingOf(language, field)).join() },
]);

const OPTION_HEADINGS = OPTION_FIELDS.flatMap(({ name, value }, at) =>
  [
    [
      name,
      'option # name, option name #, attribute # name, nom de l’option #, nom de l’attribut #',
    ],
    [
      value,
      `option # value, option value #, attribute # value(s), valeur de l’option #,
    valeur(s) de l’attribut #`,
    ],
  ].map(([kind, list]) => [kind, { any: list.replaceAll('#', at + 1) }]),
);

// By kind and language, the surest first. `any` holds words that tell no language.
const HEADINGS = {
  ...Object.fromEntries(OUR_HEADINGS),
  sku: {
    any: `sku, product sku, item sku, variant sku, sku code, ugs, item code, product code, stock code,
      code article, code produit, référence, réf, référence article, référence produit, réf article,
      réf produit, code, item no, item number, stock no, stock number, product no, product number,
      item id, ref no, code no, no article, n article, part no, part number, plu, plu code, plu no, 货号,
      商品编码, 编码, barcode, code barre, code barres, ean, upc, 条码, 商品条码, 条形码`,
  },
  name: {
    en: 'name, product name, item name, product, item, title, products, items, particulars, goods',
    fr: `nom, nom du produit, nom produit, nom de l’article, désignation, libellé, désignation article,
      libellé article, libellé produit, produit, article, titre, produits, articles`,
    any: '商品名称, 品名, 名称',
  },
  desc: {
    any: `description, desc, product description, item description, sales description, item desc,
      stock description, long description, body html, description du produit, details, descriptif,
      short description, description courte`,
  },
  department: { en: 'department, dept, department name, main category', fr: 'rayon, département' },
  category: {
    en: `category, product category, item category, category name, category path,
      product group, item group, stock group, group`,
    fr: 'catégorie, famille, groupe',
    any: 'categories, 分类, 类别, 商品分类',
  },
  subcategory: {
    any: `sub department, sub dept, sub category, sub group, sous rayon, sous catégorie, sous famille,
      sous groupe`,
  },
  priceVt: {
    any: `price, selling price, sell price, sales price, retail price, unit price, regular price, retail,
      variant price, item price, sales unit price, unit selling price, default price, shelf price,
      price 1, sell price 1, selling price 1, prix, prix de vente, prix vente, prix unitaire,
      prix public, tarif, tarif régulier, prix 1, tarif 1, pu, pv, 零售价, 售价, 销售价, 价格, 单价`,
  },
  stock: {
    any: `stock, stock level, stock qty, stock quantity, stock on hand, soh, on hand, qty on hand, qoh,
      quantity on hand, on hand qty, units on hand, qty in stock, quantity in stock, current stock,
      quantité en stock, qté en stock, stock actuel, stock disponible, in stock, en stock,
      variant inventory qty, inventory quantity, qty available, available qty, inventory, quantity,
      qty, quantité, qté, 库存, 库存数量, 数量`,
  },
  inStock: { any: 'stock status, availability, disponibilité' },
  counted: { any: 'track stock, track inventory, inventory type, suivi du stock, suivre le stock' },
  unit: {
    any: `unit, uom, unit of measure, sell unit measure, selling unit, sell unit, sales unit, sold by,
      per, units, unité, unité de vente, unité de mesure, 单位`,
  },
  visible: {
    any: `visible, visibility, visibilité, published, publié, published on online store,
      available for sale, disponible à la vente, active, is active, actif, show, afficher, online,
      en ligne`,
  },
  hidden: { any: 'hidden, inactive, inactive item, discontinued, archived, masqué, inactif' },
  status: { any: 'status, statut' },
  featured: { any: 'featured, is featured, en vedette, mis en avant' },
  group: { any: 'variant group, groupe de variantes, handle, url handle' },
  groupName: { any: 'variant group name, nom du groupe de variantes' },
  ...Object.fromEntries(OPTION_HEADINGS),
  // The heading is the option's name.
  option: { any: 'size, colour, color, taille, pointure, couleur' },
};

// What may stand beside a heading: "Name (French)", "Prix TTC".
const QUALIFIERS = [
  [/^(each|ea|perunit)?$/, {}],
  [/^(en|eng|(in)?english|(en)?anglais)$/, { language: 'en', statesLanguage: true }],
  [/^(fr|(in)?french|(en)?francais)$/, { language: 'fr', statesLanguage: true }],
  [
    /^(ttc|tva(comprise|incluse)|(inc|incl|including|with)(vat|tax|gst)?|(vat|tax)inc(l|luded|lusive)?)$/,
    { hasVat: true },
  ],
  [
    /^(ht|hors(tva|taxes?)|(ex|exc|excl|excluding|before|without)(vat|tax|gst)?|(vat|tax)exc(l|luded|lusive)?)$/,
    { hasVat: false },
  ],
];
const CURRENCY = /(in|en)?(vt|vuv|vatu)/;
// Loyverse writes "Price [Port Vila]".
const BRANCH = /\[.*]$/;
const LONGEST_HEADING = 80;

/** What two spellings of a heading share. */
export const headingKey = (heading) => wordsOf(heading).join('');

const KNOWN = new Map(
  Object.entries(HEADINGS).flatMap(([kind, languages]) =>
    Object.entries(languages).flatMap(([language, list]) =>
      list.split(',').map((heading, rank) => [headingKey(heading), { kind, language, rank }]),
    ),
  ),
);

function qualified(known, rest) {
  if (!KNOWN.has(known)) return undefined;
  const qualifier = QUALIFIERS.find(([pattern]) => pattern.test(rest.replace(CURRENCY, '')));
  return qualifier && { ...KNOWN.get(known), ...qualifier[1] };
}

function meaningOf(heading) {
  const written = headingKey(heading);
  for (let cut = written.length; cut > 0; cut--) {
    const [start, end] = [written.slice(0, cut), written.slice(cut)];
    const meaning = qualified(start, end) ?? qualified(end, start);
    if (meaning) return meaning;
  }
  return undefined;
}

/** What a known heading says of its column: `{ kind, rank, language, statesLanguage, hasVat }`. */
export function readHeading(heading) {
  if (heading.length > LONGEST_HEADING) return undefined;
  const hasBranch = BRANCH.test(heading);
  return meaningOf(heading) ?? (hasBranch ? meaningOf(heading.replace(BRANCH, '')) : undefined);
}

const spaced = (heading) => wordsOf(heading.replace(/(?<=[a-z])(?=[A-Z])/g, ' ')).join(' ');

const COST =
  /\b(costs?|buy(ing)? price|(purchases?|supplier|landed)( unit)? price|achat|revient|cout)\b|进价|进货价|成本/;
const PRICE = /\b(prices?|prix|tarifs?|retail|sell|selling|praes)\b/;
const OTHER_PRICE =
  /\b(wholesale|trade|staff|member|gros|old|previous|last|was|ancien|compare|level|special|promo|min|max|(price|prix|tarif) [2-9])\b/;
const OTHER_FIGURE = /\b(total|change|increase|items|qty|measure|date|by|code)\b/;

export const isCost = (heading) => COST.test(spaced(heading));

/** Such as "New price" or "Prix 2027", but not "Wholesale price". */
export const mayBeThePrice = (heading) =>
  PRICE.test(spaced(heading)) &&
  ![OTHER_PRICE, OTHER_FIGURE, COST].some((other) => other.test(spaced(heading)));
