// What makes a call succeed on a public route, as table.js says it of the others.
import { codeSentTo } from '../codes.js';
import { addDeal, addProduct } from '../factories.js';
import * as given from './subjects.js';

async function catalog({ shop }) {
  const [product, deal] = [await addProduct(shop), await addDeal(shop)];
  return { shopId: shop.id, idOrSlug: shop.slug, productId: product.id, dealId: deal.id };
}

async function signInCode({ server }, guest) {
  const { body } = given.newAddress();
  await guest.post('/auth/code', body);
  return { body: { ...body, code: codeSentTo(server.mailer, body.email) } };
}

async function password({ shopper }) {
  const body = { email: shopper.user.email, password: 'kava at sunset' };
  await shopper.put('/me/password', { password: body.password });
  return { body };
}

async function sharedLink(scene) {
  const { requestId } = await given.quotedRequest(scene);
  const { path } = await scene.shopper.put(`/quote-requests/${requestId}/link`);
  return { token: path.split('/').at(-1) };
}

async function download(scene) {
  const { requestId } = await given.quotedRequest(scene);
  const { path } = await scene.shopper.get(`/quote-requests/${requestId}/pdf?as=address`);
  const [token, name] = path.split('/').slice(-2);
  return { token, name };
}

const PUBLIC_CALLS = {
  'GET /products': async ({ shop }) => ({ query: { ids: (await addProduct(shop)).id } }),
  'GET /product-groups/:groupId': given.group,
  'POST /stockists': () => ({ body: { items: [{ nameEn: 'Claw hammer' }] } }),
  'POST /activity': ({ shop }) => ({
    body: { acts: [{ shopId: shop.id, kind: 'missed_search', subject: 'saw' }] },
  }),
  'POST /auth/code': given.newAddress,
  'POST /auth/verify': signInCode,
  'POST /auth/password': password,
  'GET /shared/:token/pdf': sharedLink,
  'GET /downloads/:token/:name': download,
};

/** A row like those of PERMISSION_TABLE. */
export const publicRow = (signature) => [['guest'], PUBLIC_CALLS[signature] ?? catalog];
