import sql from 'sql-template-tag';
import { drawIcon, uploadPicture } from '../../dev/demo/pictures.js';
import { addHammers } from '../support/bulkProducts.js';
import { addCategory, addDeal, addProduct, createShop } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { keptOnDevice } from './keptOnDevice.js';

const PARTIAL = 'Only the products on your device are shown';

const link = (page, name) => page.getByRole('link', { name });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const products = (page) => link(page, /\d\sVT/);
const hammerIn = (page) => link(page, /Claw hammer/);

const change = (shop, { id }, fields) => shop.owner.patch(`${shop.path}/products/${id}`, fields);

async function open(page, path) {
  await page.goto(path);
  await expect(page.locator('#first-screen')).toHaveCount(0);
}

/** From here on lists get no answer, so they can show only what other screens have learnt. */
const silenceLists = (page) => page.route(/\/api\/(search|shops\/\d+\/products)\?/, () => {});

const LISTS = {
  'a catalog': ({ shop }) => `/shops/${shop.slug}`,
  'a search': () => '/search?q=claw',
  "a deal's page": ({ deal }) => `/deals/${deal.id}`,
};

for (const [list, pathOf] of Object.entries(LISTS)) {
  test(`what a product's page learns reaches ${list}`, async ({ page, server }) => {
    const shop = await createShop(server);
    const hammer = await addProduct(shop);
    const bar = await addProduct(shop, { nameEn: 'Claw bar' });
    const deal = await addDeal(shop, { productIds: [hammer.id, bar.id] });
    await open(page, pathOf({ shop, deal }));
    await expect(hammerIn(page)).toContainText(/1\s150\sVT/);

    await silenceLists(page);
    await change(shop, hammer, { priceVt: 2000 });
    await change(shop, bar, { visible: false });

    await hammerIn(page).click();
    await expect(page.getByText(/2\s300\sVT/).filter({ visible: true })).toBeVisible();
    await page.goBack();
    await expect(hammerIn(page)).toContainText(/2\s300\sVT/);

    await link(page, /Claw bar/).click();
    await expect(page.getByText('Nothing here')).toBeVisible();
    await page.goBack();
    await expect(products(page)).toHaveText([/Claw hammer/]);
  });
}

test('after a restart offline, every screen has the newest price', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  const hammer = await addProduct(shop);
  const saw = await addProduct(shop, { nameEn: 'Saw' });
  const page = await pageFor(shop.owner, { serviceWorkers: 'allow' });
  await open(page, `/shops/${shop.slug}`);
  await button(page, 'Add Claw hammer to the cart').click();
  await link(page, /Saw/).click();
  await hammerIn(page).click();
  await expect(page.getByRole('heading', { name: 'Claw hammer' })).toBeVisible();
  await keptOnDevice(page, `["catalog","product","${hammer.id}"]`);

  await change(shop, hammer, { priceVt: 2000 });
  await change(shop, saw, { visible: false });
  await link(page, 'See all').click();
  await keptOnDevice(page, '"isGone":true');

  await page.context().setOffline(true);
  for (const path of ['/recently-viewed', `/shops/${shop.slug}`, '/search?inStock=true', '/cart']) {
    await page.goto(path);
    await expect(products(page)).toHaveText([/Claw hammer.*2\s300\sVT/]);
  }
  await page.goto(`/products/${saw.id}`);
  await expect(page.getByText('Nothing here')).toBeVisible();
});

function scrollItsListBy(row, distance) {
  let list = row;
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  list.scrollTop += distance;
}

const LONG_LISTS = {
  'a long catalog': (shop) => `/shops/${shop.slug}`,
  "the owner's long list": (shop) => `/business/${shop.id}/products`,
};

for (const [list, pathOf] of Object.entries(LONG_LISTS)) {
  test(`${list} keeps its place, and refreshes only what is looked at`, async ({
    server,
    pageFor,
  }) => {
    const shop = await createShop(server, { pricesIncludeVat: true });
    await addHammers(server.db, shop, 300);
    const page = await pageFor(shop.owner);
    const fetchedPages = new Set();
    const isLaterPage = (url) => /\/products\?.*cursor=/.test(url);
    page.on('request', (request) => isLaterPage(request.url()) && fetchedPages.add(request.url()));
    await open(page, pathOf(shop));

    const hammer = (number) => link(page, new RegExp(`Hammer ${number}\\s`));
    async function scrollTo(product, step) {
      await expect(async () => {
        await products(page).first().evaluate(scrollItsListBy, step);
        expect(await product.count()).toBe(1);
      }).toPass({ intervals: [50] });
      await product.scrollIntoViewIfNeeded();
    }
    // By name, these are on the third page and the seventh.
    const [early, late] = [hammer(150), hammer(240)];
    await scrollTo(late, 600);
    const place = await late.boundingBox();
    await late.click();
    await expect(page).toHaveURL(/products\/\d+/);
    await page.waitForLoadState('networkidle');

    await server.db.rows(sql`update products set price_vt = 2000`);
    const passedPages = [...fetchedPages].slice(0, 3);
    expect(passedPages).toHaveLength(3);
    fetchedPages.clear();
    await page.goBack();
    await expect(late).toContainText(/2\s000\sVT/);
    expect(await late.boundingBox()).toEqual(place);
    expect(passedPages.filter((url) => fetchedPages.has(url))).toEqual([]);

    await scrollTo(early, -600);
    await expect(early).toContainText(/2\s000\sVT/);
  });
}

test('a list draws rows beyond its first in a browser that is never idle', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  await addHammers(server.db, shop, 20);
  const page = await pageFor(shop.owner);
  await page.addInitScript('requestIdleCallback = () => 1');
  await page.goto(`/business/${shop.id}/products`);
  await expect(products(page)).toHaveCount(20);
});

test('a list with Show more refreshes only what is looked at', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  for (let count = 0; count < 80; count++) await addDeal(shop, { title: 'Paint week' });
  const page = await pageFor(shop.owner);
  const cards = page.getByRole('group', { name: /(Paint|Tool) week/ });
  await page.goto(`/business/${shop.id}/deals`);
  for (const shown of [48, 72, 80]) {
    await button(page, 'Show more').click();
    await expect(cards).toHaveCount(shown);
  }
  await link(page, 'See my catalog on another day').click();
  await expect(page).toHaveURL(/preview/);

  await server.db.rows(sql`update deals set title = 'Tool week'`);
  await page.goBack();
  await expect(cards.first()).toContainText('Tool week');
  const onSecondPage = cards.nth(30);
  await expect(onSecondPage).toContainText('Paint week');
  await onSecondPage.scrollIntoViewIfNeeded();
  await expect(onSecondPage).toContainText('Tool week');
});

test('offline, a catalog is narrowed from what the device has', async ({ page, server }) => {
  const shop = await createShop(server, { bilingual: true });
  const tools = await addCategory(shop);
  const saws = await addCategory(shop, { nameEn: 'Saws', parentId: tools.id });
  await addProduct(shop, { nameFr: 'Marteau', categoryId: tools.id, stock: 0 });
  await addProduct(shop, { nameEn: 'Bow saw', nameFr: 'Scie à bûches', categoryId: saws.id });
  const rope = await addProduct(shop, { nameEn: 'Rope', nameFr: 'Corde', priceVt: 1200 });
  await addDeal(shop, { productIds: [rope.id], percentOff: 50 });
  await open(page, `/shops/${shop.slug}`);
  await expect(products(page)).toHaveText([/Bow saw/, /Claw hammer/, /Rope/]);
  await page.context().setOffline(true);

  const toggle = (name) => page.getByRole('checkbox', { name }).click();
  await toggle('In stock only');
  await expect(products(page)).toHaveText([/Bow saw/, /Rope/]);
  await expect(page.getByText(PARTIAL)).toBeVisible();
  await expectAccessible(page);
  await toggle('On deal');
  await expect(products(page)).toHaveText([/Rope/]);
  await toggle('On deal');
  await toggle('In stock only');
  await expect(page.getByText(PARTIAL)).toBeHidden();

  await page.getByRole('searchbox').fill('buche');
  await expect(products(page)).toHaveText([/Bow saw/]);
  await page.getByRole('searchbox').fill('');

  await page.getByRole('radio', { name: 'FR' }).click();
  await expect(products(page)).toHaveText([/Corde/, /Marteau/, /Scie/]);
  await page.getByRole('radio', { name: 'EN' }).click();

  await button(page, 'Sort by: Name').click();
  await page.getByText('Lowest price').click();
  await expect(products(page)).toHaveText([/Rope/, /Claw hammer/, /Bow saw/]);

  await page.getByRole('button', { name: /^Tools/ }).click();
  await expect(products(page)).toHaveText([/Claw hammer/, /Bow saw/]);

  await addProduct(shop, { nameEn: 'Axe', priceVt: 5000, categoryId: tools.id });
  await page.context().setOffline(false);
  await expect(products(page)).toHaveText([/Claw hammer/, /Bow saw/, /Axe/]);
  await expect(page.getByText(PARTIAL).filter({ visible: true })).toHaveCount(0);
});

test("offline, a product's page shows the picture that its card had", async ({ page, server }) => {
  const shop = await createShop(server);
  await addProduct(shop, { imageUrls: [await uploadPicture(shop.owner, drawIcon('hammer'))] });
  await open(page, `/shops/${shop.slug}`);
  await expect(hammerIn(page).locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  await page.context().setOffline(true);
  await hammerIn(page).click();
  const photo = page.getByRole('button', { name: /Photo 1 of 1/ }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});
