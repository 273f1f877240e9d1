import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, describe, it } from 'node:test';
import { translationLane } from '@lukluk/server/features/translation/batches';
import { createModelTranslator } from '@lukluk/server/features/translation/engine/modelTranslator';
import { startJob } from '@lukluk/server/features/translation/jobs';
import { supervise, TranslatorHangs } from '@lukluk/server/features/translation/supervisor';
import sql from 'sql-template-tag';
import { wordListTranslator } from '../../../dev/standIns/wordList.js';
import { addHammers } from '../../../test/support/bulkProducts.js';
import { editInBulk, undo } from '../../../test/support/changes.js';
import { addCategory, addProduct, createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { ended, startTranslation, translate } from '../../../test/support/translation.js';

describe('translation jobs', async () => {
  const translator = { ...wordListTranslator };
  const server = await startTestServer({ translator });
  after(server.stop);

  const reread = (shop, { id }) => shop.owner.get(`${shop.path}/products/${id}`);
  const countFrench = async ({ id }) =>
    (await server.db.row(sql`select count(name_fr)::int from products where business_id = ${id}`))
      .count;

  async function shopOfHammers(count) {
    const shop = await createShop(server);
    await addHammers(server.db, shop, count);
    return shop;
  }

  /** Holds the translator inside one of its calls until the test lets it go. */
  function holdCall(test, callIndex) {
    const gate = new EventEmitter();
    const { mock } = test.mock.method(translator, 'translate');
    mock.mockImplementationOnce(async (...call) => {
      gate.emit('reached');
      await once(gate, 'released');
      return wordListTranslator.translate(...call);
    }, callIndex);
    return { mock, reached: once(gate, 'reached'), release: () => gate.emit('released') };
  }

  it('translates 250 products in three batches, with category names, searchable at once', async () => {
    const shop = await shopOfHammers(250);
    await addCategory(shop, { nameEn: 'Tools' });
    const job = await translate(shop);
    assert.deepEqual([job.status, job.doneBatches, job.totalBatches], ['done', 3, 3]);
    assert.equal(await countFrench(shop), 250);
    assert.equal((await shop.owner.get(`${shop.path}/categories`)).items[0].nameFr, 'Outils');
    const found = await server.guest.get(`/search?shop=${shop.id}&q=marteau+250`);
    assert.equal(found.items[0].nameFr, 'Marteau 250');
  });

  it('fills only missing fields, unless the scope is "all"', async () => {
    const shop = await createShop(server);
    const product = await addProduct(shop, { nameEn: 'Rope', nameFr: 'Cordage', descEn: 'Blue' });
    await translate(shop, { scope: 'missing' });
    const { nameFr, descFr } = await reread(shop, product);
    assert.deepEqual([nameFr, descFr], ['Cordage', 'Bleu']);
    assert.equal((await startTranslation(shop)).totalBatches, 0);
    await translate(shop, { scope: 'all' });
    assert.equal((await reread(shop, product)).nameFr, 'Corde');
  });

  it('translates from French to English', async () => {
    const shop = await createShop(server);
    const product = await addProduct(shop, { nameEn: null, nameFr: 'Riz 10 kg' });
    await translate(shop, { direction: 'fr-en' });
    assert.equal((await reread(shop, product)).nameEn, 'Rice 10 kg');
  });

  it('retries a batch twice, lists its products as failed, and retries only those', async (test) => {
    const shop = await shopOfHammers(150);
    const { mock } = test.mock.method(translator, 'translate', () => assert.fail('out of order'), {
      times: 3,
    });
    const job = await translate(shop, { scope: 'all' });
    assert.deepEqual([job.status, job.failedProductIds.length, mock.callCount()], ['done', 100, 3]);
    assert.equal(await countFrench(shop), 50);
    const failed = await shop.owner.get(`/translation-jobs/${job.id}/failed-products`);
    assert.equal(failed.items[0].nameEn, 'Hammer 100');

    const retry = await ended(shop, await shop.owner.post(`/translation-jobs/${job.id}/retry`));
    assert.deepEqual([retry.totalBatches, retry.failedProductIds], [1, []]);
    assert.equal(await countFrench(shop), 150);
  });

  it('saves nothing of a product that has one text refused', async (test) => {
    const shop = await createShop(server);
    const product = await addProduct(shop, { nameEn: 'Rope', descEn: 'Blue' });
    test.mock.method(translator, 'translate', async (texts) =>
      texts.map((text) => (text === 'Blue' ? null : 'Corde')),
    );
    assert.deepEqual((await translate(shop)).failedProductIds, [product.id]);
    assert.equal((await reread(shop, product)).nameFr, null);
  });

  it('runs one job a shop, and keeps finished batches when it is cancelled', async (test) => {
    const shop = await shopOfHammers(250);
    const secondBatch = holdCall(test, 1);
    const job = await startTranslation(shop);
    await secondBatch.reached;
    await assert.rejects(startTranslation(shop), { status: 409, code: 'translation_running' });
    await shop.owner.post(`/translation-jobs/${job.id}/cancel`);
    secondBatch.release();
    await translate(await shopOfHammers(1));

    const { status, doneBatches } = await ended(shop, job);
    assert.deepEqual([status, doneBatches, await countFrench(shop)], ['cancelled', 1, 100]);
  });

  it('never overwrites an edit made while its batch runs', async (test) => {
    const shop = await createShop(server);
    const edits = [{ nameFr: 'Cordage' }, { nameEn: 'Chain' }, { priceVt: 5 }];
    const products = await Promise.all(edits.map(() => addProduct(shop, { nameEn: 'Rope' })));
    const batch = holdCall(test, 0);
    const job = await startTranslation(shop, { scope: 'all' });
    await batch.reached;
    await Promise.all(
      products.map(({ id }, index) =>
        shop.owner.patch(`${shop.path}/products/${id}`, edits[index]),
      ),
    );
    batch.release();

    assert.deepEqual((await ended(shop, job)).failedProductIds, [products[1].id]);
    const saved = await Promise.all(products.map((product) => reread(shop, product)));
    assert.deepEqual(
      saved.map(({ nameEn, nameFr, priceVt }) => [nameEn, nameFr, priceVt]),
      [
        ['Rope', 'Cordage', 1000],
        ['Chain', null, 1000],
        ['Rope', 'Corde', 5],
      ],
    );
  });

  it('serves other shops while one hangs, and that shop too once it cancels', async (test) => {
    const [stuck, other] = [await shopOfHammers(1), await shopOfHammers(150)];
    const hanging = holdCall(test, 0);
    const job = await startTranslation(stuck);
    await hanging.reached;
    assert.equal((await translate(other)).status, 'done');

    await stuck.owner.post(`/translation-jobs/${job.id}/cancel`);
    assert.equal((await translate(stuck)).status, 'done');
    assert.ok(hanging.mock.calls[0].arguments[2].signal.aborted);
  });

  it('holds up no edit while it starts', async () => {
    const shop = await createShop(server);
    const [product, category] = [await addProduct(shop), await addCategory(shop)];
    const job = await server.db.transaction(async (tx) => {
      const input = { businessId: shop.id, direction: 'en-fr', scope: 'all' };
      const started = await startJob(tx, input, { userId: null, now: server.clock.now() });
      await shop.owner.patch(`${shop.path}/products/${product.id}`, { nameEn: 'Rice' });
      await shop.owner.patch(`${shop.path}/categories/${category.id}`, { nameEn: 'Food' });
      await shop.owner.patch(shop.path, { name: 'Banyan Foods' });
      await editInBulk(shop, [product], { kind: 'hide' });
      return started;
    });
    await ended(shop, job);
    assert.equal((await reread(shop, product)).nameFr, 'Riz');
  });

  it('stops when it is undone on its way', async (test) => {
    const shop = await shopOfHammers(250);
    const secondBatch = holdCall(test, 1);
    const job = await startTranslation(shop);
    await secondBatch.reached;
    await undo(shop, (await shop.owner.get(`${shop.path}/changes`)).items[0]);
    secondBatch.release();
    const { status, undone } = await ended(shop, job);
    assert.deepEqual([status, undone, await countFrench(shop)], ['cancelled', true, 0]);
  });

  it('has failed, and is no change, when nothing was translated', async (test) => {
    const shop = await shopOfHammers(150);
    test.mock.method(translator, 'translate', async (texts) => texts.map(() => null));
    const job = await translate(shop);
    assert.deepEqual(
      [job.status, job.failure.code, job.doneBatches, job.failedProductIds.length, job.changeId],
      ['failed', 'nothing_translated', 2, 150, null],
    );
    assert.deepEqual((await shop.owner.get(`${shop.path}/changes`)).items, []);
  });

  it('stops at a batch on which the translator hangs at every try', async (test) => {
    const shop = await shopOfHammers(150);
    const hang = () => Promise.reject(new TranslatorHangs());
    const { mock } = test.mock.method(translator, 'translate', hang);
    const { status, failure } = await translate(shop);
    assert.deepEqual([status, failure.code, mock.callCount()], ['failed', 'translator_failed', 3]);
  });

  it('gives no category the name of its sibling', async (test) => {
    const shop = await createShop(server);
    for (const nameEn of ['Shovels', 'Spades']) await addCategory(shop, { nameEn });
    test.mock.method(translator, 'translate', async (texts) => texts.map(() => 'Pelles'));
    assert.equal((await translate(shop)).failedNameCount, 1);
    const { items } = await shop.owner.get(`${shop.path}/categories`);
    assert.deepEqual(
      items.map(({ nameFr }) => nameFr),
      ['Pelles', null],
    );
  });

  it('counts a batch once when two servers run it', async (test) => {
    const shop = await shopOfHammers(150);
    const firstBatch = holdCall(test, 0);
    const job = await startTranslation(shop);
    await firstBatch.reached;
    const otherServer = { ...server.services, translateInTurn: supervise(translator) };
    await translationLane(otherServer).tasks.translateBatch(
      { jobId: job.id, number: 0 },
      { abortSignal: test.signal },
    );
    firstBatch.release();
    assert.deepEqual([(await ended(shop, job)).doneBatches, await countFrench(shop)], [2, 150]);
  });

  it('fails with the reason, and writes nothing, when the model is not in its folder', async (test) => {
    const { hasModel } = createModelTranslator({ modelsDir: server.settings.mediaDir });
    test.mock.method(translator, 'hasModel', hasModel);
    const shop = await shopOfHammers(3);
    const { status, failure } = await translate(shop);
    assert.deepEqual(
      [status, failure.code, await countFrench(shop)],
      ['failed', 'model_missing', 0],
    );
  });
});
