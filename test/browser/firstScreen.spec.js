import { PICTURE_SIZES } from '@lukluk/domain/media/pictures';
import { drawIcon, uploadPicture } from '../../dev/demo/pictures.js';
import { addCategory, addDeal, addProduct, createShop } from '../support/factories.js';
import { expect, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const drawing = (page) => page.locator('#first-screen');
const loadIcons = (page) =>
  page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));

/** Keeps the requests that match `pattern` waiting, until the function that it returns is called. */
async function holdBack(page, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}

/** Opens a path with the app's script held back. The function that it returns lets the app start. */
async function openEarly(page, path) {
  const release = await holdBack(page, '**/index-*.js');
  await page.goto(path, { waitUntil: 'commit' });
  await expect(drawing(page)).toHaveAttribute('data-width', String(page.viewportSize().width));
  return async function startApp() {
    release();
    await expect(drawing(page)).toHaveCount(0);
  };
}

async function stockShop(server, bolts = 3) {
  const shop = await createShop(server);
  const photo = await uploadPicture(shop.owner, drawIcon('coral'));
  const tools = await addCategory(shop, { nameEn: 'Tools' });
  const hammer = await addProduct(shop, {
    nameFr: 'Marteau',
    imageUrls: [photo],
    categoryId: tools.id,
  });
  const deal = await addDeal(shop, { percentOff: 20, productIds: [hammer.id] });
  for (let number = 100; number < 100 + bolts; number++) {
    await addProduct(shop, { nameEn: `Hex bolt ${number}` });
  }
  return { shopPath: `/shops/${shop.slug}`, photo, hammer, deal };
}

/** Runs in the page. Each text in the window, with its place and colour. */
function textsInView() {
  return [...document.querySelectorAll('[dir=auto]')].flatMap((element) => {
    const { x, y } = element.getBoundingClientRect();
    const { color } = getComputedStyle(element);
    return y < innerHeight
      ? `${element.textContent} ${Math.round(x)},${Math.round(y)} ${color}`
      : [];
  });
}

for (const [width, colorScheme] of [
  [412, 'dark'],
  [1100, 'light'],
]) {
  test(`six pages show before the script, and stay put after, at ${width} px`, async ({
    page,
    server,
  }) => {
    await page.setViewportSize({ width, height: 800 });
    await page.emulateMedia({ colorScheme });
    const { shopPath, photo, hammer, deal } = await stockShop(server);
    const listShop = await createShop(server, { name: 'Reef', layout: 'list', coverUrl: photo });
    await addProduct(listShop);

    const paths = ['/', '/search?q=bolt', shopPath, `/shops/${listShop.slug}`];
    for (const path of [...paths, `/products/${hammer.id}`, '/deals', `/deals/${deal.id}`]) {
      const startApp = await openEarly(page, path);
      await loadIcons(page);
      const drawn = await page.evaluate(textsInView);
      expect(drawn.length, path).toBeGreaterThan(10);
      await startApp();
      expect(await page.evaluate(textsInView), path).toEqual(drawn);
    }
  });
}

test('links and search work before the script, and no tap on Add is lost', async ({
  page,
  server,
}) => {
  const { shopPath } = await stockShop(server);
  const startApp = await openEarly(page, shopPath);
  await button(page, 'Add Hex bolt 101 to the cart').dblclick();
  await page.getByRole('link', { name: 'Tools' }).first().click();
  await expect(page.getByText('Hex bolt 101')).toBeHidden();
  await page.getByRole('searchbox').fill('claw');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`${shopPath}?q=claw`);
  await page.getByRole('link', { name: 'Claw hammer' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('12');
  await button(page, 'Add to cart').click();

  await startApp();
  await expect(page.getByRole('link', { name: /^Cart, 2/ })).toBeVisible();
  await page.goto(shopPath);
  await expect(button(page, 'Add Claw hammer to the cart, 12 there already').first()).toBeVisible();
  await expect(button(page, 'Add Hex bolt 101 to the cart, 2 there already').first()).toBeVisible();
});

test('the app goes on from what was scrolled, typed or pressed', async ({ page, server }) => {
  await stockShop(server, 20);
  let startApp = await openEarly(page, '/search?q=bolt');
  const lastBolt = page.getByText(await page.getByText('Hex bolt').nth(19).textContent());
  await lastBolt.scrollIntoViewIfNeeded();
  const { y } = await lastBolt.boundingBox();
  await startApp();
  expect((await lastBolt.boundingBox()).y).toBeCloseTo(y, 0);

  startApp = await openEarly(page, '/search');
  await page.getByRole('searchbox').pressSequentially('ham');
  await startApp();
  await page.keyboard.type('mer');
  await expect(page).toHaveURL('/search?q=hammer');

  startApp = await openEarly(page, '/');
  await button(page, 'Open now').dblclick();
  await startApp();
  await expect(page).toHaveURL('/?open=now');
});

test('until the script has come, a picture is fetched only once it is in view', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  for (let size = 1; size <= 14; size++) await addProduct(shop, { nameEn: `Bolt ${size}` });
  await addProduct(shop, { imageUrls: [await uploadPicture(shop.owner, drawIcon('coral'))] });
  await openEarly(page, `/shops/${shop.slug}`);
  await loadIcons(page);
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 0);
  await page.getByText('Claw hammer').scrollIntoViewIfNeeded();
  await expect(page.locator('img')).toBeVisible();
  await expect(page.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test("a card's thumbnail stays on show until its photo has come", async ({ page, server }) => {
  const shop = await createShop(server);
  const imageUrls = [await uploadPicture(shop.owner, drawIcon('coral'))];
  for (const nameEn of ['Axe', 'Saw']) await addProduct(shop, { nameEn, imageUrls });
  const sendPhotos = await holdBack(page, '**/card.webp');
  const startApp = await openEarly(page, `/shops/${shop.slug}`);
  const photo = page.getByRole('link', { name: 'Axe' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', PICTURE_SIZES.thumb);

  await startApp();
  await expect(photo).toHaveCSS('background-image', /thumb\.webp/);
  sendPhotos();
  await expect(photo).toHaveJSProperty('naturalWidth', PICTURE_SIZES.card);
  await expect(photo).toHaveCSS('background-image', 'none');
});

test("a link's category is in view before the script", async ({ page, server }) => {
  const shop = await createShop(server);
  let category;
  for (const nameEn of ['Adhesives', 'Brushes', 'Cement', 'Doors', 'Electrical', 'Fencing']) {
    category = await addCategory(shop, { nameEn, nameFr: nameEn });
    await addProduct(shop, { nameEn: `Item ${category.id}`, categoryId: category.id });
  }
  // After one visit the server knows the window, and the page is not drawn again.
  await openEarly(page, '/deals');
  await openEarly(page, `/shops/${shop.slug}?category=${category.id}`);
  await expect(page.locator('[data-chosen]').last()).toBeInViewport();
});

test("a page from the browser's cache does not set the clock back", async ({ page, server }) => {
  const shop = await createShop(server);
  const hammer = await addProduct(shop);
  await addDeal(shop, { percentOff: 20, productIds: [hammer.id] });
  // A page is cached for its cookie, which the first visit sets.
  await page.goto('/deals');
  await page.goto(`/products/${hammer.id}`);
  await expect(page.getByText('920 VT').first()).toBeVisible();
  server.clock.runFrom('2100-01-01T00:00:00Z');
  await page.goto('/cart');
  await page.waitForFunction(() => /"serverMs":41\d{11}/.test(localStorage['lukluk.serverClock']));

  await page.context().setOffline(true);
  await page.goBack();
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(page.getByText('1 150 VT').first()).toBeVisible();
  await expect(page.getByText('920 VT')).toHaveCount(0);
});

test('a page arrives in the language that was chosen in the app', async ({ page, server }) => {
  const { hammer } = await stockShop(server, 0);
  await page.goto('/account');
  await page.getByRole('radio', { name: 'Français' }).click();
  await openEarly(page, `/products/${hammer.id}`);
  await expect(page.getByRole('heading', { name: 'Marteau' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});
