import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addHammers } from '../../../test/support/bulkProducts.js';
import { editInBulk, previewed, undo } from '../../../test/support/changes.js';
import {
  addCategory,
  addDeal,
  addMember,
  addProduct,
  createShop,
} from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

const ALL = { matching: {} };
const RAISE = { kind: 'prices', direction: 'raise', percent: 5 };

const preview = (shop, selection, edit) =>
  shop.owner.post(`${shop.path}/bulk-edits/preview`, { selection, edit });
const apply = (shop, body) => shop.owner.post(`${shop.path}/bulk-edits`, body);
const valuesOf = async (shop, field) =>
  (await shop.owner.get(`${shop.path}/products`)).items.map((product) => product[field]);

async function shopWith(...products) {
  const shop = await createShop(server);
  const added = [];
  for (const fields of products) added.push(await addProduct(shop, fields));
  return [shop, ...added];
}

test('prices change as the preview shows, and never to nothing or the wrong way', async () => {
  const before = [1010, 104, 30, 0, null, 1_000_000_000];
  const [shop] = await shopWith(...before.map((priceVt) => ({ priceVt })));
  for (const [terms, expected, [unchanged, outOfRange]] of [
    [{ direction: 'raise', percent: '5%' }, [1061, 109, 32, 0, null, 1e9], [1, 1]],
    [{ direction: 'raise', percent: '2,5', roundToVt: 50 }, [1050, 104, 50, 0, null, 1e9], [2, 1]],
    [{ direction: 'lower', amountVt: 30 }, [980, 74, 30, 0, null, 999_999_970], [0, 2]],
  ]) {
    const edit = { kind: 'prices', ...terms };
    const { samples, leftOut, fingerprint } = await preview(shop, ALL, edit);
    assert.deepEqual(leftOut, { unchanged, outOfRange, onRequest: 1 });
    assert.deepEqual(
      samples.map(({ toVt }) => toVt),
      expected.filter((price, at) => price !== before[at]),
    );
    assert.deepEqual(await valuesOf(shop, 'priceVt'), before);

    const change = await apply(shop, { selection: ALL, edit, fingerprint });
    assert.deepEqual(await valuesOf(shop, 'priceVt'), expected);
    await undo(shop, change);
  }
});

test('all that match are the full matches as typed, less those unticked', async () => {
  const names = ['Roof paint red', 'Roof paint white', 'Roof screw', 'Wall paint'];
  const [shop, red] = await shopWith(...names.map((nameEn) => ({ nameEn })));
  const hide = { kind: 'hide' };
  for (const q of ['roof piant', 'banyan', '!!']) {
    assert.equal((await preview(shop, { matching: { q } }, hide)).count, 0, q);
  }
  await apply(
    shop,
    await previewed(shop, { matching: { q: 'roof paint' }, exceptIds: [red.id] }, hide),
  );
  assert.deepEqual(await valuesOf(shop, 'visible'), [true, false, true, true]);
});

test('a selection that is unclear is refused, and another shop’s products are not reached', async () => {
  const [[shop], [, theirs]] = [await shopWith({}), await shopWith({})];
  for (const selection of [{}, { matching: { categoryId: '1' } }, { ...ALL, ids: [] }]) {
    await assert.rejects(preview(shop, selection, RAISE), { status: 400 });
  }
  assert.equal((await editInBulk(shop, [theirs], { kind: 'delete' })).productCount, 0);
});

test('an edit is refused once it would do more than its preview, or something else', async () => {
  const [shop, hammer] = await shopWith({});
  for (const meanwhile of [
    () => addProduct(shop),
    () => shop.owner.patch(`${shop.path}/products/${hammer.id}`, { priceVt: 2000 }),
  ]) {
    const body = await previewed(shop, ALL, RAISE);
    await meanwhile();
    await assert.rejects(apply(shop, body), { status: 409, code: 'preview_outdated' });
  }
  assert.deepEqual(await valuesOf(shop, 'priceVt'), [2000, 1000]);
});

test('a move says what shoppers will lose or gain', async () => {
  const [shop, ...products] = await shopWith({}, { visible: false });
  const { id: categoryId } = await addCategory(shop, { nameEn: 'Attic', visible: false });
  const movedTo = async (id) =>
    (await preview(shop, ALL, { kind: 'move', categoryId: id })).forShoppers;
  assert.deepEqual(await movedTo(categoryId), { appear: 0, disappear: 1, stayHidden: 0 });
  const { details } = await editInBulk(shop, products, { kind: 'move', categoryId });
  assert.equal(details.nameEn, 'Attic');
  assert.deepEqual(await movedTo(null), { appear: 1, disappear: 0, stayHidden: 0 });
  assert.equal((await preview(shop, ALL, { kind: 'show' })).forShoppers.stayHidden, 1);
  await assert.rejects(movedTo((await addCategory(await createShop(server))).id), { status: 400 });
});

test('a manager puts products on a deal that has room, and an undo takes only those off', async () => {
  const [shop, ...products] = await shopWith({}, {}, { priceVt: null });
  const deal = await addDeal(shop, { percentOff: 20, productIds: [products[0].id] });
  const edit = { kind: 'deal', dealId: deal.id };
  const readDeal = () => shop.owner.get(`${shop.path}/deals/${deal.id}`);
  await assert.rejects(editInBulk(shop, products, edit, await addMember(server, shop, 'staff')), {
    status: 403,
  });

  const change = await editInBulk(shop, products, edit);
  assert.equal(change.productCount, 1);
  assert.equal((await server.guest.get(`/products/${products[1].id}`)).dealPriceVt, 800);
  await undo(shop, change);
  assert.deepEqual(await readDeal(), { ...deal, version: deal.version + 2 });

  await addHammers(server.db, shop, 5000);
  await assert.rejects(preview(shop, ALL, edit), { code: 'too_many_for_deal' });
});

test('grouping is a change too', async () => {
  const [shop, ...products] = await shopWith({}, {});
  const variants = products.map(({ id }, at) => ({ productId: id, optionValues: [`${at}`] }));
  const groups = [{ nameEn: 'Hammer', optionNames: ['Size'], variants }];
  const { change } = await shop.owner.post(`${shop.path}/product-groups/batch`, { groups });
  await undo(shop, change);
  assert.deepEqual(await valuesOf(shop, 'group'), [null, null]);
  assert.deepEqual(await valuesOf(shop, 'nameEn'), ['Claw hammer', 'Claw hammer']);
});
