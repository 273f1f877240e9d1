import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { apiClient } from '../../../dev/apiClient.js';
import { RELEASES } from '../../../test/releases/index.js';
import { csv, importFile, productTable } from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';

// There, Lantern is hidden, Gift basket is in Gifts under a hidden Seasonal, and 0042 is unedited.
describe('importing into a catalog that 1.0.0 stored', async () => {
  const release = RELEASES.find(({ version }) => version === '1.0.0');
  const server = await startTestServer({ release });
  after(server.stop);
  const shop = { path: '/businesses/5', owner: apiClient(server.url, release.people.mere.token) };
  const stored = async (name, ...fields) =>
    (await productTable(shop, 'nameEn', ...fields)).find(([own]) => own === name).slice(1);

  it('shows nothing that the owner hid, or put in a category since renamed', async () => {
    for (const added of ['Ribbon', 'Card']) {
      const { shoppers, newCategories } = await importFile(
        shop,
        csv(
          'Name,Price,Category,Active',
          'Lantern,2000,,Y',
          'Gift basket,3600,Presents,Y',
          `${added},50,Presents,Y`,
        ),
      );
      assert.deepEqual([shoppers.added.count, shoppers.shown.count, newCategories], [0, 0, 0]);
      assert.deepEqual(await stored(added, 'category'), ['Seasonal > Gifts']);
    }
    assert.deepEqual(await stored('Lantern', 'priceVt', 'visible'), [2000, false]);
  });

  it('renames and moves a product that was never edited', async () => {
    await importFile(shop, csv('SKU,Name,Price,Category', '0042,Long rice,4200,Grain'));
    assert.deepEqual(await stored('Long rice', 'category'), ['Grain']);
  });

  it('takes a file that was written to make the change', async () => {
    await importFile(shop, csv('Name,Category', 'Sugar 1 kg,Baking'));
    assert.deepEqual(await stored('Sugar 1 kg', 'category'), ['Baking']);
    const exported = await (await shop.owner.send('GET', `${shop.path}/export`)).text();
    const { shoppers } = await importFile(shop, exported.replace(/(Lantern.*?),no,/, '$1,yes,'));
    assert.deepEqual(shoppers.shown.names, ['Lantern']);
  });
});
