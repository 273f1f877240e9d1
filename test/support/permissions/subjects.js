// Each takes a scene, makes something for a route to act on, and returns its params, query or body.
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { editInBulk, previewed } from '../changes.js';
import { codeSentTo } from '../codes.js';
import {
  addCategory,
  addDeal,
  addGroup,
  addMember,
  addProduct,
  createShop,
  createUser,
} from '../factories.js';
import { decideOn, lineFor, requestQuote, sendQuotation } from '../quotes.js';
import { addPicture, fileForm, plainPicture } from '../uploads.js';

export const product = async ({ shop }) => ({ productId: (await addProduct(shop)).id });

export const newCategory = () => ({ body: { nameEn: randomUUID() } });

export const category = async ({ shop }) => ({
  categoryId: (await addCategory(shop, newCategory().body)).id,
});

export const categoryOrder = async (scene) => ({
  body: { ids: [(await category(scene)).categoryId] },
});

export async function group({ shop }) {
  const { id, version } = await addGroup(shop);
  return { groupId: id, body: { version } };
}

export const productsToGroup = async ({ shop }) => ({
  body: { productIds: [(await addProduct(shop)).id, (await addProduct(shop)).id] },
});

export async function newGroup(scene) {
  const { productIds } = (await productsToGroup(scene)).body;
  const variants = productIds.map((productId, at) => ({ productId, optionValues: [`${at}`] }));
  return { body: { nameEn: 'Hammer', optionNames: ['Size'], variants } };
}

export const newGroups = async (scene) => ({ body: { groups: [(await newGroup(scene)).body] } });

const RAISE = { kind: 'prices', direction: 'raise', percent: 5, roundToVt: 10 };

export const bulkEdit = async ({ shop }) => ({
  body: await previewed(shop, { ids: [(await addProduct(shop)).id] }, { ...RAISE }),
});

export const change = async ({ shop }) => ({
  changeId: (await editInBulk(shop, [await addProduct(shop)], RAISE)).id,
});

export const invitee = () => ({ body: { inviteEmail: `${randomUUID()}@example.com` } });

const invite = async (shop, body) => ({
  membershipId: (await shop.owner.post(`${shop.path}/members`, body)).id,
});

export const member = ({ shop }) => invite(shop, invitee().body);

export const invitation = ({ shop, shopper }) => invite(shop, { inviteEmail: shopper.user.email });

export async function phoneCode({ server }, client) {
  await client.post('/me/phone/code');
  return { body: { code: codeSentTo(server.sms, client.user.phone) } };
}

export const newAddress = () => ({ body: { email: `${randomUUID()}@example.com` } });

export async function emailCode({ server }, client) {
  const { body } = newAddress();
  await client.post('/me/email/code', body);
  return { body: { ...body, code: codeSentTo(server.mailer, body.email) } };
}

export async function secondOwner({ server, shop }) {
  await addMember(server, shop, 'owner');
}

export async function unwantedRequest({ server, shop }) {
  const lines = [{ name: 'Kava', qty: 1 }];
  return { requestId: (await requestQuote(await createUser(server), shop, lines)).id };
}

export async function block(scene) {
  const { requestId } = await unwantedRequest(scene);
  return { blockId: (await scene.shop.owner.post(`/quote-requests/${requestId}/block`)).id };
}

export async function noShopOwned({ shop, otherShop }, client) {
  const owned = [shop, otherShop].find(({ owner }) => owner === client);
  if (owned) await client.delete(owned.path);
}

export const picture = async () => ({
  body: fileForm(await plainPicture('teal').png().toBuffer()),
});

export const productPhoto = async (scene) => ({ ...(await product(scene)), ...(await picture()) });

export const priceList = () => ({ body: fileForm('name,price\nSaw,900') });

export const brands = () => ({ body: { brands: ['Dove'] } });

export const direction = () => ({ query: { direction: 'en-fr' } });

export const jobSettings = ({ shop }) => ({ body: { businessId: shop.id, direction: 'en-fr' } });

export const job = ({ server, shop }) =>
  server.db.row(sql`
    insert into translation_jobs (business_id, direction, scope, status)
    values (${shop.id}, 'en-fr', 'missing', 'done') returning id as job_id`);

export async function cart({ shop }) {
  const lines = [lineFor(await addProduct(shop))];
  return { body: { businessId: shop.id, deliveryMethod: 'collection', lines } };
}

const sendRequest = async ({ shop, shopper }) =>
  requestQuote(shopper, shop, [lineFor(await addProduct(shop))]);

export async function waitingRequest(scene) {
  const { id, lines } = await sendRequest(scene);
  return { requestId: id, body: { lines, validUntil: '2099-01-01' } };
}

export async function quotedRequest(scene) {
  const { id, quotation } = await sendQuotation(scene.shop, await sendRequest(scene));
  return { requestId: id, body: { revision: quotation.revision } };
}

export const requestWith = (body) => async (scene) => ({
  requestId: (await sendRequest(scene)).id,
  body,
});

export async function order(scene) {
  const quoted = await sendQuotation(scene.shop, await sendRequest(scene));
  return { requestId: (await decideOn(scene.shopper, quoted, 'accept')).id };
}

export const question = async (scene) => ({ ...(await product(scene)), body: { text: 'Steel?' } });

export const dealPlan = () => ({
  body: {
    title: 'Paint week',
    productIds: [],
    startsAt: '2098-01-01T00:00:00Z',
    endsAt: '2098-01-08T00:00:00Z',
  },
});

export const deal = async ({ shop }) => ({ dealId: (await addDeal(shop)).id });

export const anotherDay = () => ({ query: { at: '2098-01-02T00:00:00Z' } });

export async function comparison(scene) {
  const [{ requestId, body }, other] = [await quotedRequest(scene), await sendRequest(scene)];
  const requestIds = [requestId, other.id];
  const { id } = await scene.shopper.post('/comparisons', { requestIds });
  const edits = [{ type: 'unpair', lineId: other.lines[0].id }];
  return { comparisonId: id, body: { ...body, requestId, requestIds, edits } };
}

export async function askedShops(scene) {
  const ask = { request: (await cart(scene)).body, matches: [{ item: 0 }] };
  return { body: { asks: [ask], itemLineIds: [null] } };
}

export const complaint = ({ shop }) => ({ body: { shopId: shop.id, reason: 'scam' } });

export const report = async (scene) => ({
  reportId: (await scene.shopper.post('/reports', complaint(scene).body)).id,
});

// Not the scene's shop: were its name verified, those of later scenes would wait for the operator.
const shopApart = ({ server, shop }) =>
  createShop(server, { owner: shop.owner, name: randomUUID() });

export const shopWith = (body) => async (scene) => ({ shopId: (await shopApart(scene)).id, body });

export const heir = (scene) => shopWith({ email: scene.shopper.user.email })(scene);

export async function deletedShop(scene) {
  const { id, owner, path } = await shopApart(scene);
  await owner.delete(path);
  return { shopId: id };
}

export const productToHide = async (scene) => ({
  ...(await product(scene)),
  body: { hidden: true },
});

export const pictureToHide = async ({ shop }) => ({
  body: { url: await addPicture(shop), hidden: true },
});

export const userToSuspend = async ({ server }) => ({
  userId: (await createUser(server)).user.id,
  body: { suspended: true },
});

export const accountToRestore = async ({ server }) => ({
  userId: (await createUser(server)).user.id,
  body: { phone: '771 0000' },
});
