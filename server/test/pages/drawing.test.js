import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { bundlePages } from '../../../app/scripts/bundlePages.mjs';
import { addCategory, addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { APP_PAGE, serveBuild } from '../../../test/support/webBuild.js';

const dataOf = (page) => JSON.parse(/id="first-screen-data">(.*?)<\/script>/.exec(page)[1]);

const wordsOf = (page) =>
  page
    .replace(/<(script|style|title).*?<\/\1>/gs, '')
    .replace(/<.*?>/g, ' ')
    .replace(/\s+/g, ' ');

const asViewer = (viewer) => ({ cookie: `other=1; lukluk.viewer=${new URLSearchParams(viewer)}` });

describe("the app's screens, drawn on the server", async () => {
  const server = await startTestServer();
  const files = { 'index.html': APP_PAGE };
  const { open, stop } = await serveBuild(server, { files, finish: bundlePages });
  after(() => Promise.all([stop(), server.stop()]));

  const shop = await createShop(server, { tagline: 'Tools and paint', town: 'Port Vila' });
  const shopPath = `/shops/${shop.slug}`;
  const tools = await addCategory(shop);
  const hammer = await addProduct(shop, { nameFr: 'Marteau', categoryId: tools.id });
  await addProduct(shop, { nameEn: 'Bucket', stock: 0 });
  await addProduct(shop, { nameEn: 'Secret saw', visible: false });
  const deal = await addDeal(shop, { title: 'Tool week', percentOff: 20, productIds: [hammer.id] });
  await addDeal(shop, { title: 'Surprise', startsAt: '2098-01-01T00:00:00Z' });

  const HAMMER_ON_DEAL = /Claw hammer.*920 VT.*1 150 VT/;
  const PAGES = {
    '/': /Tool week.*Banyan Hardware/,
    '/search?q=hammer': HAMMER_ON_DEAL,
    [shopPath]: HAMMER_ON_DEAL,
    [`/products/${hammer.id}`]: HAMMER_ON_DEAL,
    '/deals': /Tool week/,
    [`/deals/${deal.id}`]: HAMMER_ON_DEAL,
  };

  it('draws six pages whole, on a phone and a computer, with nothing that is unlisted', async () => {
    for (const [path, words] of Object.entries(PAGES)) {
      for (const width of [360, 1280]) {
        const { text } = await open(path, asViewer({ width }));
        assert.match(wordsOf(text), words, path);
        assert.doesNotMatch(text, /Secret saw|Surprise|role="progressbar"/, path);
      }
    }
  });

  it('leaves every other screen to the app', async () => {
    for (const path of ['/cart', '/business/1/products', '/nowhere']) {
      assert.doesNotMatch((await open(path)).text, /first-screen/, path);
    }
  });

  it('embeds what the API gives for the same filters, and drops unreadable ones', async () => {
    async function productsAt(query) {
      const { queries } = dataOf((await open(shopPath + query)).text);
      return queries.find(({ queryKey }) => queryKey[1] === 'shopProducts').data.pages[0];
    }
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

  it("prefers the saved language to the browser's, and ignores a spoilt cookie", async () => {
    const wordsFor = async (viewer) =>
      wordsOf((await open(shopPath, { 'accept-language': 'fr', ...asViewer(viewer) })).text);
    assert.match(await wordsFor({ language: 'en' }), /Prices include VAT.*Claw hammer/);
    assert.match(
      await wordsFor({ language: '"><b>', scheme: 'pink', width: '1e99' }),
      /Prix TTC.*Marteau/,
    );
  });

  it('draws the same page for a visitor, whoever comes before or meanwhile', async () => {
    const other = await createShop(server, { name: 'Reef', themeColor: '#aa3377' });
    const visits = [
      [shopPath, { language: 'en', scheme: 'light', width: 360 }],
      [shopPath, { language: 'fr', scheme: 'dark', width: 1280 }],
      [`/shops/${other.slug}?q=rope`, { language: 'fr', scheme: 'light', width: 412 }],
      [`/products/${hammer.id}`, { language: 'en', scheme: 'dark', width: 768 }],
    ];
    const visit = async ([path, viewer]) =>
      (await open(path, asViewer(viewer))).text.replaceAll(/"now":".*?"/g, '');
    const alone = [];
    for (const each of visits) alone.push(await visit(each));
    assert.deepEqual(await Promise.all([...visits, ...visits].map(visit)), [...alone, ...alone]);
  });

  it('shows names as they were typed, never as markup', async () => {
    const name = `</script><b>"Fish" & $' chips`;
    const odd = await createShop(server, { name, tagline: name });
    const category = await addCategory(odd, { nameEn: name });
    const fields = { nameEn: name, descEn: name, sku: name, categoryId: category.id };
    const product = await addProduct(odd, fields);
    const offer = await addDeal(odd, { title: name, description: name, productIds: [product.id] });
    const search = `?q=${encodeURIComponent('"><b>fish')}`;
    const paths = [`/shops/${odd.slug}${search}`, `/products/${product.id}`, `/deals/${offer.id}`];
    for (const path of [...paths, '/', '/deals', `/search${search}`]) {
      const { text } = await open(path);
      assert.doesNotMatch(text, /<b>/, path);
      assert.match(wordsOf(text), /&lt;b&gt;&quot;Fish&quot; &amp; \$&#x27; chips/, path);
      assert.ok(JSON.stringify(dataOf(text)).includes(JSON.stringify(name)), path);
    }
  });

  it('lets one inline script run, by its hash', async () => {
    const { text, headers } = await open(shopPath);
    const digest = hash('sha256', /<script>(.*?)<\/script>/s.exec(text)[1], 'base64');
    const policy = headers.get('content-security-policy').split(';');
    assert.ok(policy.includes(`script-src 'self' 'sha256-${digest}'`));
  });

  it("prices by the server's clock", async () => {
    server.clock.runFrom('2100-01-01T00:00:00Z');
    assert.doesNotMatch(wordsOf((await open(shopPath)).text), /920 VT/);
    server.clock.runFrom('2030-01-01T00:00:00Z');
    assert.match(wordsOf((await open(shopPath)).text), HAMMER_ON_DEAL);
  });
});
