import * as endpoints from '@lukluk/domain/catalog/inventory/endpoints';
import { addProductPhoto, matchPhotos } from '@lukluk/domain/catalog/photos/endpoints';
import { photoMatcher } from '@lukluk/domain/catalog/photos/matching';
import { uploadPicture } from '@lukluk/domain/media/endpoints';
import { fold } from '@lukluk/domain/text/fold';
import { changesHandlers } from './changes';
import { byId, counted, nextId, onePage } from './replies';

export const UPLOADED_URL = `/media/${'a'.repeat(32)}/full.webp`;

const asOwnProduct = (product) => ({
  unit: null,
  featured: false,
  group: null,
  optionValues: null,
  deals: [],
  ...product,
  listed: product.visible,
  translationStatus: 'none',
  updatedAt: '2027-01-07T00:00:00.000Z',
});

const passes =
  ({ q, category, hidden, outOfStock, noPhoto, featured, ids }) =>
  (product) =>
    fold(product.nameEn).includes(fold(q)) &&
    (!category || product.categoryId === category) &&
    (!ids || ids.includes(product.id)) &&
    (!hidden || !product.visible) &&
    (!noPhoto || !(product.imageUrls[0] ?? product.group?.imageUrl)) &&
    (!featured || product.featured) &&
    (!outOfStock || product.stock === 0);

const ofShop = (items, params) =>
  items.filter(({ businessId }) => businessId === params.businessId);

function add(items, fields) {
  items.push({ id: nextId(items), version: 1, ...fields });
  return items.at(-1);
}

const change = (item, changes) => Object.assign(item, changes, { version: item.version + 1 });

export function inventoryHandlers({ products, categories }) {
  const asOwnCategory = (category) => ({
    imageUrl: null,
    ...counted(category, products),
    listed: category.visible,
  });
  return [
    [
      endpoints.listOwnProducts,
      ({ params, query }) =>
        onePage(ofShop(products, params).filter(passes(query)).map(asOwnProduct)),
    ],
    [
      endpoints.countOwnProducts,
      ({ params, query }) => {
        const ids = ofShop(products, params)
          .filter(passes(query))
          .map(({ id }) => id);
        return { count: ids.length, ids };
      },
    ],
    ...changesHandlers(products),
    [endpoints.getOwnProduct, ({ params }) => asOwnProduct(byId(products, params.productId))],
    [
      endpoints.createProduct,
      ({ params, body }) => asOwnProduct(add(products, { ...params, ...body })),
    ],
    [
      endpoints.updateProduct,
      ({ params, body }) => asOwnProduct(change(byId(products, params.productId), body)),
    ],
    [
      endpoints.listOwnCategories,
      ({ params }) => onePage(ofShop(categories, params).map(asOwnCategory)),
    ],
    [
      endpoints.createCategory,
      ({ params, body }) => asOwnCategory(add(categories, { ...params, ...body })),
    ],
    [
      matchPhotos,
      ({ params, body }) => {
        const matcher = photoMatcher(body.files);
        ofShop(products, params).forEach(matcher.consider);
        return { items: matcher.matches().map((match) => ({ ...match, isAdded: false })) };
      },
    ],
    [
      addProductPhoto,
      ({ params }) =>
        asOwnProduct(change(byId(products, params.productId), { imageUrls: [UPLOADED_URL] })),
    ],
    [uploadPicture, () => ({ url: UPLOADED_URL })],
  ];
}
