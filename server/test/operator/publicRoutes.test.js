// Walks every public route and page, and looks for any trace of a shop that has been taken down.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pathOf } from '@lukluk/domain/api/endpoint';
import { apiRoutes } from '@lukluk/server/features/index';
import {
  addCategory,
  addDeal,
  addGroup,
  addProduct,
  createOperator,
  createShop,
  createUser,
} from '../../../test/support/factories.js';
import { lineFor, requestQuote } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { APP_PAGE, serveBuild } from '../../../test/support/webBuild.js';

const server = await startTestServer();
// A page's drawing reads only the public routes, so its preview is all that is left to check.
const files = { 'index.html': APP_PAGE, 'drawPage.cjs': 'exports.drawPage = () => null;' };
const site = await serveBuild(server, { files });
after(() => Promise.all([site.stop(), server.stop()]));
const operator = await createOperator(server);

const shop = await createShop(server, { name: 'Zanzibar Traders', town: 'Zanzibar Bay' });
const category = await addCategory(shop, { nameEn: 'Zanzibar tools' });
const product = await addProduct(shop, { categoryId: category.id });
const group = await addGroup(shop);
const deal = await addDeal(shop, {
  title: 'Zanzibar week',
  productIds: [product.id],
  percentOff: 10,
});
const rival = await addProduct(await createShop(server));
const decide = (decision) => operator.patch(`/operator/shops/${shop.id}`, decision);

// A new public route fails the test until it either shows the shop or is named here.
const ABOUT_NO_SHOP = /^\/(health|contact|activity|auth\/|shared\/|downloads\/)/;

const PARAMS = {
  shopId: shop.id,
  idOrSlug: shop.slug,
  productId: product.id,
  groupId: group.id,
  dealId: deal.id,
};

const CALLS = {
  'GET /shops': [{}, { query: 'q=zanzibar' }, { query: 'q=zanzibra' }],
  'GET /products': [{ query: `ids=${product.id}` }],
  'GET /search': ['', 'q=hammer', 'q=zanzibra', 'q=gloves&grouped=true', 'sort=price'].map(
    (query) => ({ query }),
  ),
  'GET /deals': [{}, { query: 'inTurns=true' }],
  'GET /deal-schedule': [{ trace: /2099/ }],
  'GET /products/:productId/elsewhere': [{ params: { productId: rival.id } }],
  'POST /stockists': [
    { body: { items: [{ nameEn: 'Claw hammer', qty: 1 }], includeShopIds: [shop.id] } },
  ],
};

async function hasTrace(response, trace = /zanzibar/i) {
  const text = await response.text();
  assert.ok([200, 403, 404].includes(response.status), `${response.url}: ${text}`);
  const isFile = /image|pdf/.test(response.headers.get('content-type'));
  return response.ok && (isFile || trace.test(text));
}

async function readSitemaps() {
  const read = async (path) => (await site.open(path)).text;
  const parts = (await read('/sitemap.xml')).match(/(?<=<loc>http:\/\/lukluk.test).*?(?=<)/g);
  return (await Promise.all(parts.map(read))).join();
}

/** Whether each place shows the shop. */
async function walk() {
  const seen = {};
  for (const { endpoint } of apiRoutes(server.services)) {
    if (endpoint.access !== 'public' || ABOUT_NO_SHOP.test(endpoint.path)) continue;
    for (const { params, query = '', body, trace } of CALLS[endpoint.signature] ?? [{}]) {
      const path = `${pathOf(endpoint, { ...PARAMS, ...params })}?${query}`;
      seen[`/api${path}`] = await hasTrace(
        await server.guest.send(endpoint.method, path, body),
        trace,
      );
    }
  }
  for (const paper of ['flyer', 'tickets', 'picture']) {
    const path = `${shop.path}/deals/${deal.id}/${paper}`;
    seen[path] = await hasTrace(await shop.owner.send('GET', path));
  }
  const sitemaps = await readSitemaps();
  for (const page of [`/shops/${shop.slug}`, `/products/${product.id}`, `/deals/${deal.id}`]) {
    seen[page] = /zanzibar/i.test((await site.open(page)).text.replaceAll(page, ''));
    seen[`${page} in a sitemap`] = sitemaps.includes(`${page}<`);
  }
  return seen;
}

async function expectShown(isShown) {
  const wrong = Object.entries(await walk()).filter(([, isSeen]) => isSeen !== isShown);
  assert.deepEqual(wrong, []);
}

test('a suspended shop is gone from everywhere, until the suspension is lifted', async () => {
  await expectShown(true);
  await decide({ suspended: true });
  await expectShown(false);
  await assert.rejects(requestQuote(await createUser(server), shop, [lineFor(product)]), {
    status: 404,
  });
  await decide({ suspended: false });
  await expectShown(true);
});

test('a deleted shop is gone from everywhere, until it is brought back', async () => {
  await shop.owner.delete(shop.path);
  await expectShown(false);
  await operator.post(`/operator/shops/${shop.id}/restore`);
  await expectShown(true);
});

test('a shop that takes a verified name is gone from everywhere, until that is allowed', async () => {
  const real = await createShop(server, { name: 'Zanzibar Market' });
  await operator.patch(`/operator/shops/${real.id}`, { verified: true });
  await shop.owner.patch(shop.path, { name: 'ZANZIBAR market' });
  await real.owner.delete(real.path);
  await expectShown(false);
  await decide({ nameAllowed: true });
  await expectShown(true);
});
