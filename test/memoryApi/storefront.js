import { notFound } from '@lukluk/domain/api/problem';
import * as catalog from '@lukluk/domain/catalog/endpoints';
import { narrowProducts } from '@lukluk/domain/catalog/narrowing';
import { groupDetailOf } from '@lukluk/domain/catalog/variants/optionValues';
import { listElsewhere } from '@lukluk/domain/matching/endpoints';
import { compareNames, readNames } from '@lukluk/domain/names/compareNames';
import { packsOf } from '@lukluk/domain/names/packs';
import { sideBySide } from '@lukluk/domain/names/unitPacks';
import * as search from '@lukluk/domain/search/endpoints';
import { fold } from '@lukluk/domain/text/fold';
import { byId, counted, onePage } from './replies';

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

  const productsOf = (shop) =>
    listedProducts().filter(({ businessId }) => !shop || businessId === findShop(shop).id);

  // A test that wants a deal ended takes it off its products.
  const findProducts = ({ shop, ...filters }) =>
    narrowProducts(productsOf(shop), filters, { categories: data.categories, now: new Date(0) });

  function findGroup(id) {
    const variants = listedProducts().filter(({ group }) => group?.id === id);
    if (variants.length === 0) throw notFound('group');
    return groupDetailOf(variants);
  }

  const findShops = ({ q, town }) =>
    data.shops.filter((shop) => holds(shop.name, q) && holds(shop.town, town)).map(asListed);

  function categoriesOf(shopId) {
    const categories = data.categories.filter(({ businessId }) => businessId === shopId);
    const products = productsOf(shopId);
    return {
      ...onePage(categories.map((each) => counted(each, products))),
      productCount: products.length,
    };
  }

  const productsWith = (ids) => ids.flatMap((id) => listedProducts().filter((it) => it.id === id));

  const elsewhere = (wanted) =>
    listedProducts()
      .filter(({ businessId }) => businessId !== wanted.businessId)
      .map((product) => ({
        ...product,
        ...compareNames(...sideBySide(wanted, product).map(readNames)),
      }))
      .filter(({ fit }) => fit)
      .map((offer) => ({ ...offer, packs: packsOf(offer.differences) }));

  const towns = () => [...new Set(data.shops.map(({ town }) => town))].map((name) => ({ name }));

  return [
    [catalog.listShops, ({ query }) => onePage(findShops(query))],
    [catalog.listTowns, () => onePage(towns())],
    [catalog.getShop, ({ params }) => findShop(params.idOrSlug)],
    [catalog.listShopCategories, ({ params }) => categoriesOf(params.shopId)],
    [
      catalog.listShopProducts,
      ({ params, query }) => onePage(findProducts({ ...query, shop: params.shopId })),
    ],
    [catalog.listProductsById, ({ query }) => onePage(productsWith(query.ids))],
    [catalog.getProduct, ({ params }) => byId(listedProducts(), params.productId)],
    [catalog.getGroup, ({ params }) => findGroup(params.groupId)],
    [listElsewhere, ({ params }) => onePage(elsewhere(byId(listedProducts(), params.productId)))],
    [search.searchProducts, ({ query }) => onePage(findProducts(query))],
    [search.listCategoryNames, () => onePage(data.categories)],
  ];
}
