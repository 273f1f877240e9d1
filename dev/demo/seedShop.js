import { readFile } from 'node:fs/promises';
import { inShopTime } from '@lukluk/domain/time/shopTime';
import Papa from 'papaparse';
import { drawCover, drawIcon, uploadPicture } from './pictures.js';

const WHOLE_PRODUCT = 28;
const CLOSE_UP = -12;

const readCatalogFile = (name) => readFile(new URL(`catalogs/${name}`, import.meta.url), 'utf8');

const FRENCH_CATEGORIES = JSON.parse(await readCatalogFile('categories.fr.json'));

export async function readCatalog({ slug }) {
  const file = await readCatalogFile(`${slug}.csv`);
  return Papa.parse(file, { header: true, delimiter: ';', skipEmptyLines: true }).data;
}

export const uploadProductPicture = (owner, picture, margin = WHOLE_PRODUCT) =>
  uploadPicture(owner, drawIcon(picture, margin));

async function seedCategories({ owner, path, bilingual }, rows) {
  const ids = new Map();
  async function ensure(names) {
    const key = names.join(' > ');
    if (names.length > 0 && !ids.has(key)) {
      const nameEn = names.at(-1);
      const nameFr = bilingual ? FRENCH_CATEGORIES[nameEn] : null;
      const parentId = await ensure(names.slice(0, -1));
      const fields = { nameEn, nameFr, parentId, sortOrder: ids.size };
      ids.set(key, (await owner.post(`${path}/categories`, fields)).id);
    }
    return ids.get(key);
  }
  for (const { category } of rows) await ensure(category.split(' > '));
  return ids;
}

async function seedProducts(shop) {
  const { owner, path, slug } = shop;
  const rows = await readCatalog(shop);
  const categoryIds = await seedCategories(shop, rows);

  const products = [];
  for (const [index, { category, picture, ...fields }] of rows.entries()) {
    const margins = fields.descEn ? [WHOLE_PRODUCT, CLOSE_UP] : [WHOLE_PRODUCT];
    const upload = (margin) => uploadProductPicture(owner, picture, margin);
    const product = await owner.post(`${path}/products`, {
      ...fields,
      sku: `${slug.slice(0, 3).toUpperCase()}-${1001 + index}`,
      categoryId: categoryIds.get(category),
      imageUrls: picture ? await Promise.all(margins.map(upload)) : [],
    });
    products.push({ ...product, category });
  }
  return products;
}

/** Specials are written by product name, each as its `priceVt` and perhaps a `qty`. */
function termsOf(shop, specials) {
  const terms = { prices: {}, bundles: {}, whileStocksLast: [] };
  for (const [name, { qty, priceVt, whileStocksLast }] of Object.entries(specials)) {
    const { id } = shop.products.find(({ nameEn }) => nameEn === name);
    if (qty) terms.bundles[id] = { qty, priceVt };
    else terms.prices[id] = priceVt;
    if (whileStocksLast) terms.whileStocksLast.push(id);
  }
  return terms;
}

async function seedDeal(shop, { picture, days, category, specials = {}, ...fields }, now) {
  const today = inShopTime(now, shop.timezone).startOf('day');
  const [startsAt, endsAt] = days.map((offset) => today.plus({ days: offset }).toISO());
  const products = category ? shop.products.filter((one) => one.category.startsWith(category)) : [];
  return shop.owner.post(`${shop.path}/deals`, {
    ...fields,
    ...termsOf(shop, specials),
    startsAt,
    endsAt,
    productIds: products.map(({ id }) => id),
    imageUrl: picture && (await uploadPicture(shop.owner, drawIcon(picture))),
  });
}

export const seedDeals = (shop, deals, now) =>
  Promise.all(deals.map((deal) => seedDeal(shop, deal, now)));

/** A shop with its look and delivery methods, and nothing on its shelves. */
export async function openShop(owner, { business, logo, cover, delivery }) {
  const created = await owner.post('/businesses', business);
  const shop = { ...created, owner, path: `/businesses/${created.id}` };
  await owner.put(`${shop.path}/delivery-options`, { items: delivery });
  await owner.patch(shop.path, {
    logoUrl: logo && (await uploadPicture(owner, drawIcon(logo, 16))),
    coverUrl: cover && (await uploadPicture(owner, drawCover(cover, business.themeColor))),
  });
  return shop;
}

export async function seedShop(owner, demo, now) {
  const shop = await openShop(owner, demo);
  shop.products = await seedProducts(shop);
  shop.deals = await seedDeals(shop, demo.deals ?? [], now);
  return shop;
}
