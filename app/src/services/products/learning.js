// What each call to the server teaches about products.
import { listProductsById } from '@lukluk/domain/catalog/endpoints';
import { copiesIn } from './copies';
import { factsIn } from './knownProducts';

const isAboutOneProduct = ({ path }) => path.endsWith('/products/:productId');

/** Shoppers are not told whether a product is hidden or deleted. Its shop misses only the deleted. */
const missing = ({ access }, id) => ({
  id,
  isGone: true,
  ...(access !== 'public' && { isDeleted: true }),
});

/** Those of the products that a call named which are gone, unless its reply holds them. */
function idsInQuestion(endpoint, { params, query }) {
  if (endpoint === listProductsById) return query.ids.split(',').filter(Boolean);
  return endpoint.method === 'DELETE' && isAboutOneProduct(endpoint) ? [params.productId] : [];
}

function newsIn(endpoint, options, reply) {
  const found = factsIn(reply);
  const foundIds = new Set(found.map(({ id }) => id));
  const goneIds = idsInQuestion(endpoint, options).filter((id) => !foundIds.has(id));
  return [...found, ...goneIds.map((id) => missing(endpoint, id))];
}

/** The same api, telling a query client of the products in every reply. */
export const learningApi = (api, { knownProducts }) => ({
  ...api,
  async call(endpoint, options = {}) {
    if (endpoint.isPreview) return api.call(endpoint, options);
    // A read is as old as its question. An edit outranks every read begun before it was answered.
    const isRead = endpoint.method === 'GET';
    const turn = isRead ? knownProducts.takeTurn() : undefined;
    try {
      const reply = await api.call(endpoint, options);
      knownProducts.learn(newsIn(endpoint, options, reply), turn);
      return reply;
    } catch (error) {
      if (error.status === 404 && isRead && isAboutOneProduct(endpoint)) {
        knownProducts.learn([missing(endpoint, options.params.productId)], turn);
      }
      throw error;
    }
  },
});

/** A product that has left a page may be hidden, sold out or only moved. The answer teaches which. */
export function askAboutDropped(api, pageBefore, page) {
  const keptIds = new Set(copiesIn(page).map(({ id }) => id));
  const ids = copiesIn(pageBefore).flatMap(({ id }) => (keptIds.has(id) ? [] : id));
  // After a failure, each of the other lists finds out at its own refresh.
  if (ids.length > 0) api.call(listProductsById, { query: { ids: ids.join() } }).catch(() => {});
}
