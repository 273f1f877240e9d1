import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { wordListTranslator } from '../../../dev/standIns/wordList.js';
import { addHammers } from '../../../test/support/bulkProducts.js';
import { addProduct, createShop } from '../../../test/support/factories.js';
import { productTable } from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { translate } from '../../../test/support/translation.js';

describe('before a translation', async () => {
  const translator = { ...wordListTranslator };
  const server = await startTestServer({ translator });
  after(server.stop);

  async function samplesOf({ owner, path }) {
    const { items } = await owner.get(`${path}/translation-samples?direction=en-fr`);
    return Object.fromEntries(items.map(({ source, translation }) => [source, translation]));
  }

  it('20 samples save nothing, and are what the job then writes', async () => {
    const shop = await createShop(server);
    await addHammers(server.db, shop, 30);
    const samples = Object.entries(await samplesOf(shop));
    assert.equal(samples.length, 20);
    assert.deepEqual((await productTable(shop, 'nameFr')).flat().filter(Boolean), []);
    await translate(shop);
    const written = new Map(await productTable(shop, 'nameEn', 'nameFr'));
    for (const [source, translation] of samples) assert.equal(written.get(source), translation);
    assert.deepEqual(await samplesOf(shop), {});
  });

  it('a shop’s brands and typed pairs count for it, and for no other shop', async () => {
    const [shop, other] = [await createShop(server), await createShop(server)];
    for (const nameEn of ['Blue Water soap', 'Ryobi Bucket 20 L']) {
      await Promise.all([addProduct(shop, { nameEn }), addProduct(other, { nameEn })]);
    }
    await addProduct(shop, { nameEn: 'Makita bucket, 10 L', nameFr: 'Baquet Makita 10 L' });
    const settings = `${shop.path}/translation-settings`;
    await shop.owner.put(settings, { brands: [' blue water ', '', 'blue water'] });
    assert.deepEqual((await shop.owner.get(settings)).brands, ['blue water']);

    const expected = {
      'Blue Water soap': 'Blue Water savon',
      'Ryobi Bucket 20 L': 'Ryobi Baquet 20 L',
    };
    assert.deepEqual(await samplesOf(shop), expected);
    assert.deepEqual(Object.values(await samplesOf(other)), ['Bleu eau savon', 'Ryobi Seau 20 L']);
    await translate(shop);
    assert.deepEqual(Object.fromEntries(await productTable(shop, 'nameEn', 'nameFr')), {
      ...expected,
      'Makita bucket, 10 L': 'Baquet Makita 10 L',
    });
  });

  it('a missing model or a broken translator is told', async (test) => {
    const shop = await createShop(server);
    await addProduct(shop);
    test.mock.method(translator, 'translate', () => assert.fail('out of order'));
    await assert.rejects(samplesOf(shop), { status: 409, code: 'translator_failed' });
    test.mock.method(translator, 'hasModel', (direction) => direction === 'fr-en');
    await assert.rejects(samplesOf(shop), { status: 409, code: 'model_missing' });
    assert.deepEqual((await shop.owner.get(`${shop.path}/translation-settings`)).directions, [
      'fr-en',
    ]);
  });
});
