import { notFound } from '@lukluk/domain/api/problem';
import * as catalog from '@lukluk/domain/catalog/endpoints';
import { listElsewhere } from '@lukluk/domain/matching/endpoints';
import { compareNames, readNames } from '@lukluk/domain/names/compareNames';
import * as search from '@lukluk/domain/search/endpoints';
import { fold } from '@lukluk/domain/text/fold';
import { byId, onePage } from './replies';

const PRICE_ORDERS = { price: 1, '-price': -1 };

const holds = (text, typed = '') => fold(text).includes(fold(typed));

export function storefrontHandlers(data) {
  const listedProducts = () => data.products.filter(({ visible }) => visible);

  const asListed = (shop) => ({
    ...shop,
    activeDeals: (data.deals ?? []).filter(({ businessId }) => businessId === shop.id).length,
  });

  function findShop(idOrSlug) {
    const shop = data.shops.find(({ id, slug }) => [id, slug].includes(idOrSlug));
    if (!shop) throw notFound('shop');
    return asListed(shop);
  }

  const findProducts = ({ q, shop, category, deal, inStock, sort }) =>
    listedProducts()
      .filter(({ nameEn, nameFr }) => holds([nameEn, nameFr].join(' '), q))
      .filter(({ businessId }) => !shop || businessId === findShop(shop).id)
      .filter(({ categoryId }) => !category || categoryId === category)
      .filter(({ deals }) => !deal || deals.some(({ id }) => [id, 'any'].includes(deal)))
      .filter(({ stock }) => !inStock || stock > 0)
      .sort((a, b) => (PRICE_ORDERS[sort] ?? 0) * (a.payableVt - b.payableVt));

  const findShops = ({ q, town }) =>
    data.shops.filter((shop) => holds(shop.name, q) && holds(shop.town, town)).map(asListed);

  const categoriesOf = (shopId) =>
    data.categories
      .filter(({ businessId }) => businessId === shopId)
      .map((each) => ({ ...each, productCount: findProducts({ category: each.id }).length }));

  const productsWith = (ids) => ids.flatMap((id) => listedProducts().filter((it) => it.id === id));

  const elsewhere = (wanted) =>
    listedProducts()
      .filter(({ businessId }) => businessId !== wanted.businessId)
      .map((product) => ({ ...product, ...compareNames(readNames(wanted), readNames(product)) }))
      .filter(({ fit }) => fit);

  const towns = () => [...new Set(data.shops.map(({ town }) => town))].map((name) => ({ name }));

  return [
    [catalog.listShops, ({ query }) => onePage(findShops(query))],
    [catalog.listTowns, () => onePage(towns())],
    [catalog.getShop, ({ params }) => findShop(params.idOrSlug)],
    [catalog.listShopCategories, ({ params }) => onePage(categoriesOf(params.shopId))],
    [
      catalog.listShopProducts,
      ({ params, query }) => onePage(findProducts({ ...query, shop: params.shopId })),
    ],
    [catalog.listProductsById, ({ query }) => onePage(productsWith(query.ids))],
    [catalog.getProduct, ({ params }) => byId(listedProducts(), params.productId)],
    [listElsewhere, ({ params }) => onePage(elsewhere(byId(listedProducts(), params.productId)))],
    [search.searchProducts, ({ query }) => onePage(findProducts(query))],
    [search.listCategoryNames, () => onePage(data.categories)],
  ];
}
