import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readSettings } from '@lukluk/server/settings';
import { editInBulk, undo } from '../../../test/support/changes.js';
import {
  addCategory,
  addMember,
  addProduct,
  createOperator,
  createShop,
  createUser,
} from '../../../test/support/factories.js';
import { namesAt } from '../../../test/support/lists.js';
import { mailTo } from '../../../test/support/mail.js';
import { lineFor, requestQuote } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { addPicture, fileForm, newPicture } from '../../../test/support/uploads.js';

const server = await startTestServer();
after(() => server.stop());
const { guest } = server;
const operator = await createOperator(server);

const actsOn = async (q) =>
  (await operator.get(`/operator/acts?q=${q}`)).items.map(({ kind, reason }) => [kind, reason]);

const isServed = async (url) => (await fetch(server.url + url)).ok;

test('operators are named as people type lists, and their addresses stay private', async () => {
  const read = (list) => readSettings({ OPERATOR_EMAILS: list }, ['operatorEmails']).operatorEmails;
  assert.deepEqual(read(' Anna@Example.com, jo@example.com;'), [
    'anna@example.com',
    'jo@example.com',
  ]);
  assert.deepEqual(read(''), []);
  assert.throws(() => read('anna'), /OPERATOR_EMAILS/);
  assert.deepEqual(await guest.get('/contact'), { email: 'hello@lukluk.test' });
});

test('an act is logged and told once, with its reason, and the owner cannot reverse it', async () => {
  const shop = await createShop(server, { name: 'Quick Cash' });
  const suspend = () =>
    operator.patch(`/operator/shops/${shop.id}`, { suspended: true, reason: 'Took deposits' });
  await suspend();
  await suspend();

  assert.deepEqual(await actsOn('quick'), [['suspendShop', 'Took deposits']]);
  assert.equal((await mailTo(server, shop.owner)).match(/Took deposits/g).length, 1);
  assert.equal(
    (await addProduct(shop)).listed,
    true,
    'its members do not see every product as hidden',
  );
  const own = await shop.owner.patch(shop.path, { suspended: false, verified: true });
  assert.deepEqual(
    [own.suspended, own.suspensionReason, own.verified],
    [true, 'Took deposits', false],
  );
});

test('a report waits for the operator, and the shop hears nothing of it', async () => {
  const shop = await createShop(server, { name: 'Reef Supplies' });
  const product = await addProduct(shop);
  const shopper = await createUser(server);
  const report = { shopId: shop.id, productId: product.id, reason: 'scam', text: 'It is plastic' };
  const elsewhere = { ...report, shopId: (await createShop(server)).id };
  await assert.rejects(shopper.post('/reports', elsewhere), { status: 404 });
  const { id } = await shopper.post('/reports', report);
  await shop.owner.delete(`${shop.path}/products/${product.id}`);

  const [open] = (await operator.get('/operator/reports')).items;
  assert.deepEqual(
    [open.productName, open.product, open.text, open.reporter.id],
    ['Claw hammer', null, 'It is plastic', shopper.user.id],
  );
  assert.deepEqual(await operator.get('/me/operator'), { waiting: { reports: 1, names: 0 } });
  assert.deepEqual(await shopper.get('/me/operator'), { waiting: null });

  await operator.post(`/operator/reports/${id}/close`, { reason: 'Already gone' });
  assert.deepEqual((await operator.get('/operator/reports')).items, []);
  assert.deepEqual(await actsOn('reef'), [['closeReport', 'Already gone']]);
  assert.doesNotMatch(await mailTo(server, shop.owner), /plastic|Already gone/);
});

test('a shop’s file counts what is under way, and one decision closes all its reports', async () => {
  const [fake, other] = [await createShop(server, { name: 'Mirage' }), await createShop(server)];
  const product = await addProduct(fake);
  const shopper = await createUser(server);
  await requestQuote(shopper, fake, [lineFor(product)]);
  await shopper.post('/reports', { shopId: fake.id, productId: product.id, reason: 'scam' });
  for (const { id } of [fake, other])
    await shopper.post('/reports', { shopId: id, reason: 'scam' });
  const path = `/operator/shops/${fake.id}`;
  const openReports = async () => (await operator.get('/operator/reports')).items;
  assert.deepEqual((await operator.get(path)).counts, {
    products: 1,
    openRequests: 1,
    openReports: 2,
  });
  assert.equal((await openReports())[0].product.listed, true);

  await operator.patch(path, { suspended: true });
  const [first] = await openReports();
  assert.deepEqual([first.shop.suspended, first.product.listed], [true, false]);

  await operator.patch(path, { closesReports: true, reason: 'Dealt with' });
  assert.deepEqual(
    (await openReports()).map(({ shop }) => shop.id),
    [other.id],
  );
  assert.deepEqual((await actsOn('mirage'))[0], ['closeReports', 'Dealt with']);
});

test('no edit, import or undo shows a product that the operator has hidden', async () => {
  const shop = await createShop(server);
  const product = await addProduct(shop, { sku: 'H1' });
  const path = `${shop.path}/products/${product.id}`;
  const earlier = await editInBulk(shop, [product], { kind: 'hide' });
  await operator.patch(`/operator/products/${product.id}`, { hidden: true, reason: 'A fake' });
  assert.match(await mailTo(server, shop.owner), /Claw hammer.*A fake/s);
  const importIt = () =>
    shop.owner.post(`${shop.path}/imports`, fileForm('sku,name,price,visible\nH1,Hammer,900,yes'));
  const listed = async () => (await guest.get(`/shops/${shop.id}/products`)).items.length;

  for (const attempt of [
    () => assert.rejects(shop.owner.patch(path, { visible: true }), { code: 'hidden_by_operator' }),
    () => undo(shop, earlier),
    () => editInBulk(shop, [product], { kind: 'show' }),
    importIt,
    async () => undo(shop, await editInBulk(shop, [product], { kind: 'delete' })),
    () => shop.owner.delete(path).then(importIt),
  ]) {
    await attempt();
    assert.equal(await listed(), 0, String(attempt));
  }

  const [hidden] = (await operator.get(`/operator/shops/${shop.id}/products?state=hidden`)).items;
  await operator.patch(`/operator/products/${hidden.id}`, { hidden: false });
  assert.equal(await listed(), 1);
});

test('a hidden product does not return as another, and its neighbours stay', async () => {
  const shop = await createShop(server);
  const [photo, brand] = [await addPicture(shop), await addPicture(shop)];
  const fake = await addProduct(shop, { sku: 'H1', imageUrls: [photo, brand] });
  await addProduct(shop, { nameEn: 'Saw', imageUrls: [brand] });
  await operator.patch(`/operator/products/${fake.id}`, { hidden: true });
  const edit = ({ id }, fields) => shop.owner.patch(`${shop.path}/products/${id}`, fields);
  const listed = async () =>
    (await guest.get(`/shops/${shop.id}/products`)).items.map(({ nameEn }) => nameEn).sort();

  await edit(fake, { nameEn: 'Old', sku: 'X', imageUrls: [] });
  await addProduct(shop, { nameEn: 'CLAW hammer' });
  const mallet = await addProduct(shop, { nameEn: 'Mallet', imageUrls: [photo] });
  await edit(await addProduct(shop, { nameEn: 'Gavel' }), { sku: 'H1' });
  await addProduct(shop, { nameEn: 'Drill', imageUrls: [brand] });
  assert.deepEqual(await listed(), ['Drill', 'Saw']);

  await operator.patch(`/operator/products/${mallet.id}`, { hidden: false });
  assert.deepEqual(await listed(), ['Drill', 'Mallet', 'Saw']);
});

test('a hidden picture leaves all that showed it, and can be neither fetched nor sent again', async () => {
  const shop = await createShop(server);
  const bytes = await newPicture();
  const [url, other] = [await addPicture(shop, bytes), await addPicture(shop)];
  const product = await addProduct(shop, { imageUrls: [url, other] });
  await addCategory(shop, { imageUrl: url });
  await shop.owner.patch(shop.path, { logoUrl: url });

  await operator.patch('/operator/pictures', { url, hidden: true, reason: 'Not your logo' });
  assert.deepEqual((await guest.get(`/products/${product.id}`)).imageUrls, [other]);
  assert.deepEqual((await operator.get(`/operator/shops/${shop.id}`)).pictureUrls, []);
  assert.equal(await isServed(url), false);
  assert.equal(await isServed(url.replace('/media/', '/media/.hidden/')), false);
  await assert.rejects(addPicture(shop, bytes), { code: 'picture_hidden' });
  assert.equal((await mailTo(server, shop.owner)).match(/Not your logo/g).length, 1);

  await operator.patch('/operator/pictures', { url, hidden: false });
  assert.equal(await isServed(url), true);
});

test('a suspended user is signed out, and cannot sign in until that is lifted', async () => {
  const client = await createUser(server, { name: 'Rémy Bule' });
  const password = 'kava at sunset';
  const { email } = await client.put('/me/password', { password });
  const signIn = () => guest.post('/auth/password', { email, password });
  const [found] = (await operator.get('/operator/users?q=bule remy')).items;
  await operator.patch(`/operator/users/${found.id}`, { suspended: true, reason: 'Threats' });

  await assert.rejects(client.get('/me'), { status: 401 });
  assert.match(await mailTo(server, client), /Threats/);
  await assert.rejects(signIn(), { code: 'account_suspended' });
  await assert.rejects(operator.patch(`/operator/users/${operator.user.id}`, { suspended: true }), {
    code: 'is_operator',
  });

  await operator.patch(`/operator/users/${found.id}`, { suspended: false });
  assert.match(await mailTo(server, client), /lifted/);
  assert.equal((await signIn()).user.id, found.id);
});

test('a new owner joins the others, or replaces them and their invitations', async () => {
  const shop = await createShop(server);
  const staff = await addMember(server, shop, 'staff');
  await shop.owner.post(`${shop.path}/members`, { inviteEmail: 'me2@example.com', role: 'owner' });
  const heir = await createUser(server);
  const { email } = heir.user;
  const appoint = (body) => operator.put(`/operator/shops/${shop.id}/owner`, body);

  await assert.rejects(appoint({ email: 'nobody@example.com' }), { status: 400 });
  assert.equal((await appoint({ email })).owners.length, 2);
  await appoint({ email, replacesOwners: true });

  const members = (await heir.get(`${shop.path}/members`)).items;
  assert.deepEqual(
    members.map(({ userId }) => userId),
    [staff.user.id, heir.user.id],
  );
  assert.equal((await heir.get(shop.path)).ownerId, heir.user.id);
  assert.match(await mailTo(server, shop.owner), /has changed hands/);
});

test('signs in a search stand for themselves', async () => {
  for (const name of ['Kava 50% a_b', 'Kava 500 axb', 'Kava a\\b'])
    await createUser(server, { name });
  const found = (q) => namesAt(operator, `/operator/users?${new URLSearchParams({ q })}`);
  for (const q of ['kava 50%', 'kava a_b']) assert.deepEqual(await found(q), ['Kava 50% a_b']);
  assert.deepEqual(await found('kava a\\'), ['Kava a\\b']);
});
