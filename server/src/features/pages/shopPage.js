import { PAGE_SIZE } from '@lukluk/domain/api/paging';
import { readCatalogFilters } from '@lukluk/domain/catalog/addresses';
import { getShop, listShopCategories, listShopProducts } from '@lukluk/domain/catalog/endpoints';
import { dotted } from '@lukluk/domain/catalog/wording';
import { listDeals } from '@lukluk/domain/deals/endpoints';
import { searchProducts as searchEndpoint } from '@lukluk/domain/search/endpoints';
import { shopPath } from '@lukluk/domain/sharing/links';
import { isStorable } from '@lukluk/domain/validation/fields';
import { wholeList } from '../../plumbing/db/paging.js';
import { findListedCategories } from '../catalog/categories.js';
import { readShopProducts } from '../catalog/shopProducts.js';
import { findListedShop } from '../catalog/shops.js';
import { readLiveDeals } from '../deals/liveDeals.js';
import { searchProducts } from '../search/search.js';
import { drawCatalog } from './firstScreen/catalog.js';

function readFirstProducts(services, shopId, { sort, ...filters }, now) {
  const query = { ...filters, limit: PAGE_SIZE };
  return filters.q
    ? searchProducts(services, { ...query, shop: shopId, sort: sort ?? 'relevance' }, now)
    : readShopProducts(services.db, shopId, { ...query, sort: sort ?? 'name' }, now);
}

export async function readShopPage(services, { params: { slug }, query, language, now }) {
  const { db } = services;
  const shop = isStorable(slug) && (await findListedShop(db, slug, now));
  if (!shop) return undefined;

  const filters = { ...readCatalogFilters(query), language };
  const [categories, products, deals] = await Promise.all([
    findListedCategories(db, shop.id),
    readFirstProducts(services, shop.id, filters, now),
    readLiveDeals(db, { shop: shop.id, limit: PAGE_SIZE }, now),
  ]);
  // Each part passes through its endpoint's reply, so the page tells no more than the API does.
  const data = {
    now,
    shop: getShop.reply.parse(shop),
    catalog: {
      filters,
      categories: listShopCategories.reply.parse(wholeList(categories)),
      products: (filters.q ? searchEndpoint : listShopProducts).reply.parse(products),
      deals: listDeals.reply.parse(deals),
    },
  };
  return {
    title: shop.name,
    description: dotted(shop.tagline, shop.town),
    path: shopPath(shop),
    pictureUrl: shop.coverUrl ?? shop.logoUrl,
    drawing: drawCatalog(data, language),
    data,
  };
}
