// A shop of thousands of products and few photos, set up as its owner would: from a price list.
import sql from 'sql-template-tag';
import { articlesOf, priceListOf } from './priceList.js';
import { openShop, readCatalog, seedDeals, uploadProductPicture } from './seedShop.js';
import { pandanusTradeCentre } from './shops/pandanusTradeCentre.js';

/** Left as the till has them, so that the owner has groups to be suggested. */
const UNGROUPED_CATEGORY = 'Plumbing > Fittings';

function importPriceList({ owner, path }, articles) {
  const form = new FormData();
  form.set('file', new Blob([priceListOf(articles)]), 'till-export.csv');
  return owner.post(`${path}/imports`, form);
}

function groupVariants({ owner, path }, articles, idOf) {
  const groups = articles
    .filter(({ variants, category }) => variants.length > 1 && category !== UNGROUPED_CATEGORY)
    .map(({ name, optionNames, variants }) => ({
      nameEn: name,
      optionNames,
      variants: variants.map((it) => ({ productId: idOf(it), optionValues: it.optionValues })),
    }));
  return owner.post(`${path}/product-groups/batch`, { groups });
}

export async function seedLargeShop({ services: { db, clock } }, owner) {
  const { picks, deals } = pandanusTradeCentre;
  const shop = await openShop(owner, pandanusTradeCentre);
  const articles = articlesOf(await readCatalog(shop));
  const pictured = articles.filter(({ picture }) => picture);
  const [, ...photos] = await Promise.all([
    importPriceList(shop, articles),
    ...pictured.map(({ picture }) => uploadProductPicture(owner, picture)),
  ]);

  const saved = await db.rows(sql`select sku, id from products where business_id = ${shop.id}`);
  const ids = new Map(saved.map(({ sku, id }) => [sku, id]));
  const idOf = ({ sku }) => ids.get(sku);
  for (const [at, { name, variants }] of pictured.entries()) {
    const changes = { imageUrls: [photos[at]], featured: picks.includes(name) };
    await owner.patch(`${shop.path}/products/${idOf(variants[0])}`, changes);
  }
  await groupVariants(shop, articles, idOf);

  shop.products = articles.flatMap(({ category, variants }) =>
    variants.map((variant) => ({ ...variant, id: idOf(variant), category })),
  );
  shop.deals = await seedDeals(shop, deals, clock.now());
  return shop;
}
