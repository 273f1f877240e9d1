import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { editInBulk, undo } from '../../../test/support/changes.js';
import {
  addCategory,
  addGroup,
  addProduct,
  createShop,
  editGroup,
} from '../../../test/support/factories.js';
import { csv, importFile, productTable } from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { translate } from '../../../test/support/translation.js';

describe('a machine’s text', async () => {
  const server = await startTestServer();
  after(server.stop);

  async function translatedRice(fields, jobFields) {
    const shop = await createShop(server);
    const product = await addProduct(shop, {
      sku: 'R1',
      nameEn: 'Rice',
      descEn: 'White',
      ...fields,
    });
    const { changeId } = await translate(shop, jobFields);
    const path = `${shop.path}/products/${product.id}`;
    return {
      shop,
      product,
      change: { id: changeId },
      edit: (changes) => shop.owner.patch(path, changes),
      french: async () => (await productTable(shop, 'nameFr', 'descFr', 'machineFields'))[0],
    };
  }
  const BY_MACHINE = ['Riz', 'Blanc', ['nameFr', 'descFr']];

  it('goes when its own source changes, and only then', async () => {
    const { edit, french } = await translatedRice();
    await edit({ nameEn: 'Rice', nameFr: 'Riz', priceVt: 5 });
    assert.deepEqual(await french(), BY_MACHINE);
    assert.equal((await edit({ nameEn: 'Flour', nameFr: 'Riz' })).translationStatus, 'none');
    assert.deepEqual(await french(), [null, 'Blanc', ['descFr']]);
    await edit({ descEn: null });
    assert.deepEqual(await french(), [null, null, []]);
  });

  it('stays for good once someone has corrected it', async () => {
    const { edit, french } = await translatedRice();
    await edit({ nameFr: 'Riz long', descEn: 'Brown', descFr: 'Complet' });
    await edit({ nameEn: 'Long rice', descEn: 'Whole' });
    assert.deepEqual(await french(), ['Riz long', 'Complet', []]);
  });

  it('stays when it is the only name left', async () => {
    const { edit, french } = await translatedRice();
    await edit({ nameEn: null });
    assert.deepEqual(await french(), ['Riz', 'Blanc', ['descFr']]);
  });

  it('follows a French source too, and is never translated back over it', async () => {
    const { shop, edit } = await translatedRice(
      { nameEn: null, descEn: null, nameFr: 'Riz' },
      { direction: 'fr-en' },
    );
    assert.equal((await translate(shop, { scope: 'all' })).totalBatches, 0);
    assert.equal((await edit({ nameFr: 'Farine' })).nameEn, null);
  });

  it('is left as it is by its own export, and cleared by a list that renames it', async () => {
    const { shop, french } = await translatedRice();
    const exported = await (await shop.owner.send('GET', `${shop.path}/export`)).text();
    assert.equal((await importFile(shop, exported)).unchanged, 1);
    assert.deepEqual(await french(), BY_MACHINE);
    await importFile(shop, exported.replace('White', 'Brown'));
    assert.deepEqual(await french(), ['Riz', null, ['nameFr']]);
    await importFile(shop, csv('SKU,Name (English),Price', 'R1,Flour,900'));
    assert.deepEqual(await french(), [null, null, []]);
  });

  it('does not come back as typed when an edited export is imported twice', async () => {
    const { shop, french } = await translatedRice();
    const exported = await (await shop.owner.send('GET', `${shop.path}/export`)).text();
    const edited = exported.replace('Rice', 'Flour').replace('White', 'Brown');
    await importFile(shop, edited);
    assert.equal((await importFile(shop, edited)).unchanged, 1);
    assert.deepEqual(await french(), [null, null, []]);
    await importFile(shop, edited.replace('Riz', 'Farine'));
    assert.deepEqual(await french(), ['Farine', null, []]);
  });

  it('does not keep the products of an import that is undone', async () => {
    const shop = await createShop(server);
    const list = csv('Name,Price,Category', 'Flour,1,', 'Hammer,2,Tools');
    const { changeId } = await importFile(shop, list);
    await translate(shop);
    const [[flourId]] = await productTable(shop, 'id');
    await shop.owner.patch(`${shop.path}/products/${flourId}`, { nameFr: 'Farine de blé' });
    await undo(shop, { id: changeId });
    assert.deepEqual(await productTable(shop, 'nameEn'), [['Flour']]);
    assert.deepEqual((await shop.owner.get(`${shop.path}/categories`)).items, []);
  });

  it('comes back with an undo, as a machine’s, unless its source has moved on', async () => {
    const { shop, product, edit, french } = await translatedRice();
    const list = csv('SKU,Name (English),Price', 'R1,Flour,900');
    const rename = async () => ({ id: (await importFile(shop, list)).changeId });
    await undo(shop, await rename());
    assert.deepEqual(await french(), BY_MACHINE);
    await undo(shop, await editInBulk(shop, [product], { kind: 'delete' }));
    assert.deepEqual(await french(), BY_MACHINE);

    const renaming = await rename();
    await edit({ nameEn: 'Sugar' });
    await undo(shop, renaming);
    assert.deepEqual(await french(), [null, 'Blanc', ['descFr']]);
  });

  it('is listed under Recent changes, and its undo spares what was corrected', async () => {
    const { shop, change, edit, french } = await translatedRice(
      { nameFr: 'Riz rond' },
      { scope: 'all' },
    );
    const [listed] = (await shop.owner.get(`${shop.path}/changes`)).items;
    assert.deepEqual(
      [listed.id, listed.kind, listed.details, listed.productCount, listed.madeBy],
      [change.id, 'translation', { direction: 'en-fr' }, 1, (await shop.owner.get('/me')).name],
    );
    await edit({ descFr: 'Très blanc' });
    assert.equal((await undo(shop, change)).keptFieldCount, 1);
    await edit({ nameEn: 'Round rice' });
    assert.deepEqual(await french(), ['Riz rond', 'Très blanc', []]);
  });

  it('follows the name of a category', async () => {
    const shop = await createShop(server);
    const categories = [
      await addCategory(shop, { nameEn: 'Tools' }),
      await addCategory(shop, { nameEn: 'Paint', nameFr: 'Peintures' }),
    ];
    await translate(shop);
    const rename = async ({ id, nameEn }) =>
      (await shop.owner.patch(`${shop.path}/categories/${id}`, { nameEn: `New ${nameEn}` })).nameFr;
    assert.deepEqual(await Promise.all(categories.map(rename)), [null, 'Peintures']);
  });

  it('of a category or a group is left as it is by its own export', async () => {
    const shop = await createShop(server);
    const category = await addCategory(shop, { nameEn: 'Tools' });
    await addProduct(shop, { categoryId: category.id });
    const group = await addGroup(shop, { nameEn: 'Bucket' });
    const { changeId } = await translate(shop);
    await importFile(shop, await (await shop.owner.send('GET', `${shop.path}/export`)).text());
    assert.equal((await shop.owner.get(`${shop.path}/changes`)).items[0].id, changeId);
    const renaming = { nameEn: 'Basin' };
    const renamed = await shop.owner.patch(`${shop.path}/categories/${category.id}`, renaming);
    assert.equal(renamed.nameFr, null);
    assert.equal((await editGroup(shop, group, renaming)).nameFr, null);
  });

  it('is not proposed as the name of a new group', async () => {
    const shop = await createShop(server);
    const sacks = [
      await addProduct(shop, { nameEn: 'Rice 5 kg' }),
      await addProduct(shop, { nameEn: 'Rice 25 kg' }),
    ];
    await translate(shop);
    const productIds = sacks.map(({ id }) => id);
    const group = await shop.owner.post(`${shop.path}/product-groups/preview`, { productIds });
    assert.deepEqual([group.nameEn, group.nameFr], ['Rice', null]);
  });

  it('follows the name of a group, and is not passed on to its variants as typed', async () => {
    const shop = await createShop(server);
    const { id, variants } = await addGroup(shop, { nameEn: 'Bucket' });
    await translate(shop);
    async function frenchAfter(changes) {
      const group = await editGroup(shop, { id }, changes);
      return [group, ...group.variants].map(({ nameFr }) => nameFr);
    }
    const resized = ['M', 'XL', 'XXL'].map((size, at) => ({
      productId: variants[at]?.id,
      optionValues: [size],
      priceVt: 500,
    }));
    assert.deepEqual(await frenchAfter({ variants: resized }), ['Seau', 'Seau M', null, null]);
    assert.deepEqual(await frenchAfter({ nameEn: 'Basin' }), [null, null, null, null]);
  });
});
