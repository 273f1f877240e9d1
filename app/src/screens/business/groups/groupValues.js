// A group as its form holds it, and as it is sent.
import { optionsKey } from '@lukluk/domain/catalog/variants/inputs';
import { isSameValue } from '../../../components/form/mergeEdits';

export const OWN_FIELDS = ['priceVt', 'stock', 'sku'];

const rowOf = ({ productId, optionValues, priceVt, stock, sku }) => ({
  productId,
  optionValues,
  priceVt: priceVt ?? '',
  stock: stock ?? '',
  sku: sku ?? '',
});

export const newRowLike = ({ priceVt }, optionValues) => rowOf({ optionValues, priceVt });

export const valuesOf = ({ nameEn, nameFr, optionNames, variants }) => ({
  nameEn: nameEn ?? '',
  nameFr: nameFr ?? '',
  optionNames,
  variants: variants.map(rowOf),
});

/** A blank price is on request, and a blank stock is not counted. Only what was edited is sent. */
export function toInput({ variants: rows, ...group }, base) {
  const keptIds = rows.map(({ productId }) => productId);
  // A row that was removed and added again is still the same product.
  const isSaved = (row) => (saved) =>
    row.productId
      ? saved.productId === row.productId
      : !keptIds.includes(saved.productId) &&
        optionsKey(saved.optionValues) === optionsKey(row.optionValues);

  function variantOf(row) {
    const saved = base.variants.find(isSaved(row));
    const edited = OWN_FIELDS.filter((field) => !saved || !isSameValue(row[field], saved[field]));
    const fields = edited.map((field) => [field, String(row[field]).trim() || null]);
    const productId = row.productId ?? saved?.productId;
    return { productId, optionValues: row.optionValues, ...Object.fromEntries(fields) };
  }
  return { ...group, variants: rows.map(variantOf) };
}
