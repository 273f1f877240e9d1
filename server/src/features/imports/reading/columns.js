import { addsVat } from '@lukluk/domain/money/vat';
import minBy from 'lodash/minBy.js';
import { rowFault } from '../refusals.js';
import { readHeading } from './headings.js';

const BILINGUAL_KINDS = ['name', 'desc', 'category'];

/** The column of prices as the shop enters them. A guess could save wrong amounts, so none is made. */
function choosePrice(prices, shop) {
  const inShopMode = prices.filter(({ hasVat }) => hasVat === !addsVat(shop));
  const unmarked = prices.filter(({ hasVat }) => hasVat === undefined || !shop.vatRegistered);
  const fitting = inShopMode.length > 0 ? inShopMode : unmarked;
  if (fitting.length > 1) return { fault: rowFault('several_prices') };
  if (fitting.length === 0 && prices.length > 0) {
    return { fault: rowFault('other_vat_mode', { value: prices[0].heading }) };
  }
  return { price: fitting[0] };
}

/** The field that each heading stands for, or null; and a `fault` if the owner has to choose. */
export function recogniseColumns(headings, shop) {
  const columns = headings.map((heading) => ({ heading, ...readHeading(heading) }));
  const speaks = (language) => columns.some((column) => column.language === language);
  const fileLanguage = speaks('fr') && !speaks('en') ? 'fr' : 'en';
  const hasNames = columns.some(({ kind }) => kind === 'name');
  const prices = columns.filter(({ kind }) => kind === 'priceVt');

  function fieldOf({ kind, language }) {
    if (!BILINGUAL_KINDS.includes(kind)) return kind;
    // A till's price list calls a product's name its description.
    const stem = kind === 'desc' && !hasNames && prices.length > 0 ? 'name' : kind;
    return stem + ((language === 'any' ? fileLanguage : language) === 'fr' ? 'Fr' : 'En');
  }

  const { price, fault } = choosePrice(prices, shop);
  const surestFor = (field) =>
    field === 'priceVt'
      ? price
      : minBy(
          columns.filter((column) => fieldOf(column) === field),
          'rank',
        );
  const fields = columns.map((column) =>
    surestFor(fieldOf(column)) === column ? fieldOf(column) : null,
  );
  return { fields, fault };
}
