import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { narrowProducts } from '../src/catalog/narrowing.js';

const now = new Date('2027-01-08T00:00:00Z');
const shop = { name: 'Banyan', vatRegistered: false, vatRate: 15, pricesIncludeVat: true };
const categories = [
  { id: '1', parentId: null, nameEn: 'Tools', nameFr: 'Matériel' },
  { id: '2', parentId: '1', nameEn: 'Saws', nameFr: null },
];
const halfPrice = (id, endsAt) => [{ id, percentOff: 50, setPriceVt: null, endsAt }];

const products = [
  { nameEn: 'Hammer', nameFr: 'Marteau', categoryId: '1', stock: 0, sku: 'BH-0042' },
  { nameEn: 'Bow saw', nameFr: 'Scie à bûches', categoryId: '2', deals: halfPrice('8', now) },
  { nameEn: 'Rope 10m', nameFr: 'Corde', priceVt: 1200, deals: halfPrice('9', '2027-02-01') },
].map((fields, index) => ({
  ...{ id: String(index + 1), shop, categoryId: null, priceVt: 1000, stock: 5, deals: [] },
  ...fields,
}));

describe('narrowing the products at hand', () => {
  for (const [filters, names] of [
    [{}, 'Bow saw, Hammer, Rope 10m'],
    [{ language: 'fr' }, 'Rope 10m, Hammer, Bow saw'],
    [{ sort: 'price' }, 'Rope 10m, Hammer, Bow saw'],
    [{ sort: '-price' }, 'Bow saw, Hammer, Rope 10m'],
    [{ category: '1' }, 'Bow saw, Hammer'],
    [{ category: 'materiel', inStock: true }, 'Bow saw'],
    [{ deal: 'any' }, 'Rope 10m'],
    [{ deal: '8' }, ''],
    [{ q: 'BUCHE sci' }, 'Bow saw'],
    [{ q: 'bh 0042' }, 'Hammer'],
    [{ q: '10 m rope' }, 'Rope 10m'],
    [{ q: 'price of hammers' }, 'Hammer'],
    [{ q: 'tools' }, 'Bow saw, Hammer'],
    [{ q: 'rope saw' }, ''],
  ]) {
    it(`${JSON.stringify(filters)} gives ${names || 'nothing'}`, () => {
      const found = narrowProducts(products, filters, { categories, now });
      assert.equal(found.map(({ nameEn }) => nameEn).join(', '), names);
    });
  }
});
