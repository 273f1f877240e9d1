import { notFound } from '@lukluk/domain/api/problem';
import * as endpoints from '@lukluk/domain/catalog/endpoints';
import { wholeList } from '../../plumbing/db/paging.js';
import { route } from '../../plumbing/http/route.js';
import { readListedCategories } from './categories.js';
import { findListedProduct, findListedProducts } from './products.js';
import { readShopProducts } from './shopProducts.js';
import { readTowns, requireListedShop } from './shops.js';

export function catalogRoutes({ db, searchIndex }) {
  /** Only an empty list leaves it open whether the shop is there, so only that costs a look-up. */
  const ofListedShop = (readList) => async (call) => {
    const list = await readList(call);
    if (list.items.length === 0) await requireListedShop(db, call.params.shopId, call.now);
    return list;
  };

  return [
    route(endpoints.listTowns, () => readTowns(db)),
    route(endpoints.getShop, ({ params, now }) => requireListedShop(db, params.idOrSlug, now)),
    route(
      endpoints.listShopCategories,
      ofListedShop(({ params, query }) => readListedCategories(db, params.shopId, query)),
    ),
    route(
      endpoints.listShopProducts,
      ofListedShop(({ params, query, now }) =>
        readShopProducts({ db, searchIndex }, params.shopId, query, now),
      ),
    ),
    route(endpoints.listProductsById, async ({ query, now }) =>
      wholeList(await findListedProducts(db, query.ids, now)),
    ),
    route(endpoints.getProduct, async ({ params, now }) => {
      const product = await findListedProduct(db, params.productId, now);
      if (!product) throw notFound('product');
      return product;
    }),
  ];
}
