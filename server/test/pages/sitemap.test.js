import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { addCategory, addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

describe('the sitemap', async () => {
  const server = await startTestServer();
  after(server.stop);

  const read = async (path) => (await fetch(server.url + path)).text();
  const pathsIn = async (path) =>
    (await read(path)).match(/(?<=<loc>http:\/\/lukluk.test).*?(?=<)/g);

  it('is named in robots.txt', async () => {
    assert.match(await read('/robots.txt'), /^Sitemap: http:\/\/lukluk.test\/sitemap.xml$/m);
  });

  it('holds each listed page once, over as many files as it takes', async () => {
    const shop = await createShop(server);
    const products = [];
    for (const id of [9_999, 10_000, 70_001]) {
      await server.db.row(sql`select setval(pg_get_serial_sequence('products', 'id'), ${id - 1})`);
      products.push(await addProduct(shop));
    }
    const live = await addDeal(shop);
    await addDeal(shop, { startsAt: '2098-01-01T00:00:00Z' });
    await addProduct(shop, { visible: false });
    await addProduct(shop, { categoryId: (await addCategory(shop, { visible: false })).id });

    const files = await Promise.all((await pathsIn('/sitemap.xml')).map(pathsIn));
    assert.deepEqual(files, [
      ['/', '/deals'],
      [`/shops/${shop.slug}`],
      ...products.map(({ id }) => [`/products/${id}`]),
      [`/deals/${live.id}`],
    ]);
  });
});
