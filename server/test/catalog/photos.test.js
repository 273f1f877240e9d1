import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { undo } from '../../../test/support/changes.js';
import { addGroup, addProduct, createShop } from '../../../test/support/factories.js';
import { productTable } from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { fileForm, plainPicture } from '../../../test/support/uploads.js';

describe('many photos', async () => {
  const server = await startTestServer();
  after(server.stop);

  /** Pictures of the same `width` are the same bytes. */
  async function add(shop, product, width, query) {
    const path = `${shop.path}/products/${product.id}/photos?${new URLSearchParams(query)}`;
    return shop.owner.post(path, fileForm(await plainPicture('teal', width).png().toBuffer()));
  }

  async function match(shop, ...files) {
    const { items } = await shop.owner.post(`${shop.path}/photo-matches`, { files });
    return items.map(({ product, isAdded }) => [product?.id, isAdded]);
  }

  it('are matched to the shop’s own products and groups, hidden ones too', async () => {
    const [shop, other] = [await createShop(server), await createShop(server)];
    const saw = await addProduct(shop, { sku: 'S-1', visible: false });
    const foreign = await addProduct(other, { sku: 'S-2' });
    const gloves = await addGroup(shop);
    const files = ['s-1 (2).JPG', 'S-2.jpg', 'gloves.png'].map((name) => ({ name }));
    assert.deepEqual(await match(shop, ...files), [
      [saw.id, false],
      [undefined, false],
      [gloves.variants[0].id, false],
    ]);
    await assert.rejects(add(shop, foreign, 8), { status: 404 });
  });

  it('are added once, whether the file or its bytes come again', async () => {
    const shop = await createShop(server);
    const saw = await addProduct(shop);
    await Promise.all([8, 9, 10].map((width) => add(shop, saw, width, { fileKey: 'a' })));
    await add(shop, saw, 11, { fileKey: 'b' });
    assert.equal((await add(shop, saw, 11)).imageUrls.length, 2);
  });

  it('are known again where they were placed, until they are removed', async () => {
    const shop = await createShop(server);
    const [saw, axe] = [await addProduct(shop), await addProduct(shop, { nameEn: 'Axe' })];
    const file = { name: '1.jpg', fileKey: 'a' };
    await add(shop, saw, 8, { fileKey: 'a' });
    assert.deepEqual(await match(shop, file, { ...file, folder: 'Axe' }), [
      [saw.id, true],
      [axe.id, false],
    ]);

    await shop.owner.patch(`${shop.path}/products/${saw.id}`, { imageUrls: [] });
    assert.deepEqual(await match(shop, file), [[undefined, false]]);
    assert.equal((await add(shop, saw, 9, { fileKey: 'a' })).imageUrls.length, 1);
  });

  it('of one batch are one change, whose undo keeps the photos from before', async () => {
    const shop = await createShop(server);
    const axe = await addProduct(shop, { nameEn: 'Axe' });
    const saw = await add(shop, await addProduct(shop, { nameEn: 'Saw' }), 7);
    const addInBatch = (product, at) => add(shop, product, 8 + at, { batch: 'a', fileKey: at });
    const added = await Promise.all([axe, saw, saw].map(addInBatch));

    const { items: changes } = await shop.owner.get(`${shop.path}/changes`);
    assert.deepEqual(
      changes.map(({ id, kind, productCount }) => [id, kind, productCount]),
      [[added[2].changeId, 'photos', 2]],
    );
    await undo(shop, changes[0]);
    assert.deepEqual(await productTable(shop, 'imageUrls'), [[[]], [saw.imageUrls]]);

    const again = await addInBatch(axe, 0);
    assert.deepEqual(again.imageUrls, added[0].imageUrls);
    assert.notEqual(again.changeId, changes[0].id);
  });

  it('fill a product to eight when sent at once, and no further', async () => {
    const shop = await createShop(server);
    const saw = await addProduct(shop);
    const tries = await Promise.allSettled(
      Array.from({ length: 9 }, (_, at) => add(shop, saw, 8 + at)),
    );
    assert.deepEqual(
      tries.flatMap(({ reason }) => reason?.code ?? []),
      ['too_many_photos'],
    );
    assert.equal((await shop.owner.get(`${shop.path}/products/${saw.id}`)).imageUrls.length, 8);
  });
});
