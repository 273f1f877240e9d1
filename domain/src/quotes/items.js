// What a line says of its item. It is a copy, which later edits to the catalog leave alone.
import { photoOf } from '../catalog/arrangement.js';
import { nameIn } from '../text/languages.js';

export const itemOfProduct = (product) => ({
  productId: product.id,
  name: nameIn('en', product),
  nameEn: product.nameEn,
  nameFr: product.nameFr,
  sku: product.sku,
  unit: product.unit,
  imageUrl: photoOf(product),
});

export const typedItem = (name) => ({
  productId: null,
  name,
  nameEn: name,
  nameFr: null,
  sku: null,
  unit: null,
  imageUrl: null,
});

/** What a line calls its item. */
export const itemOfLine = ({ productId, name, nameEn, nameFr, sku, unit }) => ({
  productId,
  name,
  nameEn,
  nameFr,
  sku,
  unit,
});

/** The same product or, where neither is one, the same typed name. */
export const isSameItem = (a, b) =>
  a.productId || b.productId ? a.productId === b.productId : a.name === b.name;

export const haveSameLines = (a, b) =>
  a.lines.length === b.lines.length &&
  a.lines.every((line, at) => line.qty === b.lines[at].qty && isSameItem(line, b.lines[at]));
