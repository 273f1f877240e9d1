import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { addCategory, addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { httpHandlers } from '../../src/features/index.js';
import { DatabaseUnavailable } from '../../src/plumbing/db/database.js';
import { createApp } from '../../src/plumbing/http/app.js';

const SCRIPT = `index-${'a1'.repeat(16)}.js`;
const BUILD = {
  'index.html': '<html lang="en"><title>Lukluk</title><body><div id="root"></div></body></html>',
  'sw.js': 'worker',
  [SCRIPT]: 'script',
  [`${SCRIPT}.br`]: brotliCompressSync('script'),
};

const tagOf = (page, name) => new RegExp(`property="og:${name}" content="(.*?)"`).exec(page)?.[1];
const dataOf = (page) => JSON.parse(/id="first-screen-data">(.*?)<\/script>/.exec(page)[1]);
const drawingOf = (page) => /<main>(.*)<\/main>/s.exec(page)[1].replaceAll('\u00a0', ' ');

describe('the web pages', async () => {
  const server = await startTestServer();
  const cleanUps = [server.stop];
  after(() => Promise.all(cleanUps.map((cleanUp) => cleanUp())));

  /** Serves a web build made of `files`, and returns a function that opens a path of it. */
  async function serveBuild(files, replacements) {
    const webDir = await mkdtemp(join(tmpdir(), 'lukluk-web-'));
    for (const [name, bytes] of Object.entries(files)) await writeFile(join(webDir, name), bytes);
    const settings = { ...server.settings, webDir };
    const services = { ...server.services, settings, ...replacements };
    const site = createApp(services, httpHandlers(services)).listen(0, '127.0.0.1');
    await once(site, 'listening');
    cleanUps.push(() => site.close() && rm(webDir, { recursive: true }));
    return async (path, headers) => {
      const reply = await fetch(`http://127.0.0.1:${site.address().port}${path}`, { headers });
      return { status: reply.status, headers: reply.headers, text: await reply.text() };
    };
  }

  const open = await serveBuild(BUILD);
  const shop = await createShop(server, { tagline: 'Tools and paint', town: 'Port Vila' });
  const shopPath = `/shops/${shop.slug}`;
  const tools = await addCategory(shop);
  const hammer = await addProduct(shop, { nameFr: 'Marteau', categoryId: tools.id });
  await addProduct(shop, { nameEn: 'Bucket', stock: 0 });
  const hidden = await addProduct(shop, { nameEn: 'Secret saw', visible: false });
  await addDeal(shop, { percentOff: 20, productIds: [hammer.id] });

  it("previews a deal's link from its start on, and then says that it has ended", async () => {
    const seller = await createShop(server, { name: 'Reef Supplies' });
    const pageOf = async (fields) => open(`/deals/${(await addDeal(seller, fields)).id}`);

    const live = await pageOf({ title: 'Rope week', description: 'By the metre' });
    assert.equal(tagOf(live.text, 'title'), 'Rope week');
    assert.match(tagOf(live.text, 'description'), /^Reef Supplies · .* · By the metre$/);
    const ended = await pageOf({ endsAt: '2020-02-01T00:00:00Z' });
    assert.equal(tagOf(ended.text, 'description'), 'This deal has ended · Reef Supplies');
    const future = await pageOf({ title: 'Surprise', startsAt: '2098-01-01T00:00:00Z' });
    assert.equal(future.status, 404);

    const catalog = await open(`/shops/${seller.slug}`);
    assert.match(drawingOf(catalog.text), /Rope week/);
    assert.doesNotMatch(future.text + catalog.text, /Surprise/);
  });

  it('serves a hashed file compressed and for good, and has the rest revalidated', async () => {
    const script = await open(`/${SCRIPT}`, { 'accept-encoding': 'gzip, br' });
    assert.equal(script.text, 'script');
    assert.equal(script.headers.get('content-encoding'), 'br');
    assert.match(script.headers.get('cache-control'), /immutable/);
    for (const path of ['/sw.js', '/index.html', '/cart', shopPath]) {
      assert.equal((await open(path)).headers.get('cache-control'), 'no-cache', path);
    }
  });

  it('answers a missing file with 404, and any other address with the app', async () => {
    const missing = await open('/index-gone.js');
    assert.equal(missing.status, 404);
    assert.doesNotMatch(missing.text, /<html/);
    assert.match((await open('/business/1/products')).text, /<div id="root">/);
  });

  it('opens the shop of a link in capitals, or with punctuation after it', async () => {
    for (const path of [shopPath.toUpperCase(), ...['.', '%', ').'].map((end) => shopPath + end)]) {
      assert.equal(tagOf((await open(path)).text, 'title'), shop.name, path);
    }
  });

  it('gives a person the app at an address that cannot be read', async () => {
    for (const path of ['/shops/50%off', '/%E0%A4', `${shopPath}.Thanks`]) {
      assert.match((await open(path, { accept: 'text/html' })).text, /<div id="root">/, path);
    }
  });

  it('says what to do when there is no build', async () => {
    const openUnbuilt = await serveBuild({});
    assert.match((await openUnbuilt('/')).text, /npm run build/);
  });

  it('still serves the app while the database is down', async () => {
    const row = () => Promise.reject(new DatabaseUnavailable(new Error('refused')));
    const openDown = await serveBuild(BUILD, { db: { row } });
    assert.equal((await openDown(shopPath)).status, 200);
  });

  it("draws a shop's header and listed products, with deal prices", async () => {
    const { text } = await open(shopPath);
    assert.match(text, /<title>Banyan Hardware · Lukluk<\/title>/);
    assert.equal(tagOf(text, 'description'), 'Tools and paint · Port Vila');
    assert.equal(tagOf(text, 'url'), `http://lukluk.test${shopPath}`);
    assert.match(drawingOf(text), /Hours not set.*Bucket.*Out of stock/s);
    assert.match(drawingOf(text), /Claw hammer.*920 VT.*1 150 VT.*800 VT \+ VAT.*−20%/s);
    assert.doesNotMatch(text, /Secret saw/);
  });

  it('embeds what the API gives for the same filters, and drops unreadable ones', async () => {
    const productsAt = async (query) =>
      dataOf((await open(shopPath + query)).text).catalog.products;
    const fromApi = (query) => server.guest.get(`/shops/${shop.id}/products${query}`);
    for (const query of [`?category=${tools.id}`, '?inStock=true', '?sort=price', '?deal=any']) {
      assert.deepEqual(await productsAt(query), await fromApi(query), query);
    }
    assert.deepEqual(await productsAt('?category=x&sort=up&deal=1&deal=2'), await fromApi(''));
    assert.deepEqual(
      await productsAt('?q=buck'),
      await server.guest.get(`/search?q=buck&shop=${shop.id}`),
    );
  });

  it("previews a product in the reader's language", async () => {
    const { text } = await open(`/products/${hammer.id}`, { 'accept-language': 'fr-VU, en;q=0.5' });
    assert.match(text, /<html lang="fr">/);
    assert.equal(tagOf(text, 'title'), 'Marteau');
    assert.equal(tagOf(text, 'description'), '920\u00a0VT · Banyan Hardware');
    assert.match(drawingOf(text), /800 VT \+ TVA/);
  });

  it('tells nothing of what is not listed', async () => {
    for (const path of [`/products/${hidden.id}`, '/products/x', '/shops/none', '/shops/%00']) {
      const { status, text } = await open(path);
      assert.equal(status, 404, path);
      assert.equal(tagOf(text, 'title'), 'Lukluk');
    }
  });

  it('shows names as they were typed, never as markup', async () => {
    const name = `</script><b>"Fish" & $' chips`;
    const odd = await createShop(server, { name, tagline: name });
    const category = await addCategory(odd, { nameEn: name });
    const fields = { nameEn: name, descEn: name, sku: name, categoryId: category.id };
    const product = await addProduct(odd, fields);
    for (const path of [`/shops/${odd.slug}?q=<b>fish`, `/products/${product.id}`]) {
      const { text } = await open(path);
      assert.doesNotMatch(text, /<b>/);
      assert.match(drawingOf(text), /&lt;b&gt;&quot;Fish&quot; &amp; \$&#39; chips/);
      assert.equal(dataOf(text).shop.name, name);
    }
  });
});
