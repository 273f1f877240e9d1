import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { APP_PAGE, serveBuild } from '../../../test/support/webBuild.js';
import { DatabaseUnavailable } from '../../src/plumbing/db/failures.js';

const SCRIPT = `index-${'a1'.repeat(16)}.js`;
const BUILD = {
  'index.html': APP_PAGE,
  'drawPage.cjs': 'exports.drawPage = () => null;',
  'sw.js': 'worker',
  [SCRIPT]: 'script',
  [`${SCRIPT}.br`]: brotliCompressSync('script'),
};

const tagOf = (page, name) => new RegExp(`property="og:${name}" content="(.*?)"`).exec(page)?.[1];
const productDataOf = (page) => JSON.parse(/ld\+json">(.*?)<\/script>/.exec(page)[1]);

describe('the web pages', async () => {
  const server = await startTestServer();
  const cleanUps = [server.stop];
  after(() => Promise.all(cleanUps.map((cleanUp) => cleanUp())));

  async function siteWith(build) {
    const site = await serveBuild(server, { files: BUILD, ...build });
    cleanUps.push(site.stop);
    return site.open;
  }

  const open = await siteWith();
  const shop = await createShop(server, { tagline: 'Tools and paint', town: 'Port Vila' });
  const shopPath = `/shops/${shop.slug}`;
  const hammer = await addProduct(shop, { nameFr: 'Marteau' });
  const hidden = await addProduct(shop, { nameEn: 'Secret saw', visible: false });
  const deal = await addDeal(shop, { percentOff: 20, productIds: [hammer.id] });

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
    assert.doesNotMatch(future.text, /Surprise/);
  });

  it('previews a deal with its picture, at an address that changes with its prices', async () => {
    const seller = await createShop(server);
    const rope = await addProduct(seller);
    const { id } = await addDeal(seller, { percentOff: 10, productIds: [rope.id] });
    const pictureOf = async () => tagOf((await open(`/deals/${id}`)).text, 'image');
    const before = await pictureOf();
    assert.ok(before.includes(`/api/deals/${id}/picture?language=en`));
    await seller.owner.patch(`${seller.path}/products/${rope.id}`, { priceVt: 500 });
    assert.notEqual(await pictureOf(), before);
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
    const openUnbuilt = await siteWith({ files: {} });
    assert.match((await openUnbuilt('/')).text, /npm run build/);
  });

  it('still serves the app while the database is down', async () => {
    const row = () => Promise.reject(new DatabaseUnavailable(new Error('refused')));
    const openDown = await siteWith({ db: { row, rows: row } });
    assert.equal((await openDown(shopPath)).status, 200);
  });

  it('gives the app and the preview when a drawing fails, and logs why', async () => {
    const logged = [];
    const openBroken = await siteWith({
      files: { ...BUILD, 'drawPage.cjs': 'exports.drawPage = () => window.oops;' },
      logger: { error: ({ err }) => logged.push(err.message) },
    });
    const { status, text } = await openBroken(shopPath);
    assert.deepEqual([status, tagOf(text, 'title')], [200, shop.name]);
    assert.match(text, /<body><div id="root">/);
    assert.deepEqual(logged, ['window is not defined']);
  });

  it("previews a shop's link", async () => {
    const { text } = await open(shopPath);
    assert.match(text, /<title>Banyan Hardware · Lukluk<\/title>/);
    assert.equal(tagOf(text, 'description'), 'Tools and paint · Port Vila');
    assert.equal(tagOf(text, 'url'), `http://lukluk.test${shopPath}`);
  });

  it("previews a product in the reader's language", async () => {
    const { text } = await open(`/products/${hammer.id}`, { 'accept-language': 'fr-VU, en;q=0.5' });
    assert.match(text, /<html lang="fr">/);
    assert.equal(tagOf(text, 'title'), 'Marteau');
    assert.equal(tagOf(text, 'description'), '920\u00a0VT · Banyan Hardware');
  });

  it("tells search engines a product's price with VAT, and until when it holds", async () => {
    const { name, offers } = productDataOf((await open(`/products/${hammer.id}`)).text);
    assert.equal(name, 'Claw hammer');
    assert.deepEqual(offers, {
      '@type': 'Offer',
      url: `http://lukluk.test/products/${hammer.id}`,
      price: 920,
      priceCurrency: 'VUV',
      priceValidUntil: deal.endsAt,
      availability: 'https://schema.org/InStock',
      seller: { '@type': 'Organization', name: shop.name, url: `http://lukluk.test${shopPath}` },
    });
  });

  it('tells nothing of what is not listed', async () => {
    for (const path of [`/products/${hidden.id}`, '/products/x', '/shops/none', '/shops/%00']) {
      const { status, text } = await open(path);
      assert.equal(status, 404, path);
      assert.equal(tagOf(text, 'title'), 'Lukluk');
    }
  });
});
