import { drawIcon, uploadPicture } from '../../dev/demo/pictures.js';
import { addCategory, addProduct, createShop, createUser } from '../support/factories.js';
import { requestQuote } from '../support/quotes.js';
import { compareRoofRepair, createRoofShops, roofLines } from '../support/roofRepair.js';
import { expect, test } from './fixtures.js';
import { fillCode } from './signIn.js';

const link = (page, name) => page.getByRole('link', { name });
const tab = (page, name) => page.getByRole('navigation').getByRole('link', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });
const products = (page) => link(page, /\d\sVT/);

async function enterShop(page) {
  await page.goto('/');
  await link(page, /Banyan Hardware/).click();
}

test('each category is a step, for both Back buttons and after a reload; typing is none', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  const tools = await addCategory(shop);
  const handTools = await addCategory(shop, { nameEn: 'Hand tools', parentId: tools.id });
  await addProduct(shop, { categoryId: handTools.id });
  await addProduct(shop, { nameEn: 'Drill', categoryId: tools.id });
  await addProduct(shop, { nameEn: 'Bucket' });
  await enterShop(page);
  await button(page, 'Tools').click();
  await button(page, 'Hand tools').click();
  await expect(products(page)).toHaveCount(1);

  await page.goBack();
  await expect(products(page)).toHaveCount(2);
  await page.goForward();
  await expect(products(page)).toHaveCount(1);
  await page.reload();
  await expect(page.locator('#first-screen')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(`/shops/${shop.slug}?category=${tools.id}`);
  await page.goBack();
  await expect(products(page)).toHaveCount(3);

  await button(page, 'Tools').click();
  for (const words of ['buck', 'bucket', '']) {
    await page.getByRole('searchbox').fill(words);
    await expect(page).toHaveURL(`/shops/${shop.slug}${words && `?q=${words}`}`);
  }
  await page.goBack();
  await expect(button(page, 'Open now')).toBeVisible();
});

test('a category chosen from the end of a long sheet is one step', async ({ page, server }) => {
  const shop = await createShop(server);
  for (let number = 10; number < 55; number++) {
    const { id } = await addCategory(shop, { nameEn: `Aisle ${number}` });
    await addProduct(shop, { nameEn: `Bolt ${number}`, categoryId: id });
  }
  await enterShop(page);
  await button(page, 'More categories').click();
  await page.getByRole('radio', { name: 'Aisle 54' }).click();
  await expect(products(page)).toHaveText([/Bolt 54/]);

  await page.goBack();
  await expect(link(page, 'Bolt 10')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/');
});

test('Back finds a catalog where it was scrolled before a category was chosen', async ({
  page,
  server,
}) => {
  const shop = await createShop(server, { layout: 'list' });
  await addProduct(shop, { categoryId: (await addCategory(shop)).id });
  for (let size = 10; size < 30; size++) await addProduct(shop, { nameEn: `Bolt ${size}` });
  await page.setViewportSize({ width: 1280, height: 600 });
  await enterShop(page);
  await expect(async () => {
    await products(page).last().scrollIntoViewIfNeeded();
    await expect(link(page, 'Bolt 29')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await button(page.getByRole('navigation', { name: 'Categories' }), /^Tools/).click();
  await expect(products(page)).toHaveText([/Claw hammer/]);
  await page.goBack();
  await expect(link(page, 'Bolt 29')).toBeInViewport();
});

test('Back retraces a long trail of related products, each where it was left', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  const descEn = 'Forged steel.\n'.repeat(40);
  const hammer = await addProduct(shop, { descEn });
  await addProduct(shop, { nameEn: 'Bucket', descEn });
  await page.goto(`/products/${hammer.id}`);
  const trail = Array(4).fill(['Bucket', 'Claw hammer']).flat();
  for (const name of trail) {
    await link(page, name).scrollIntoViewIfNeeded();
    await expect(link(page, name)).toBeInViewport();
    await link(page, name).click();
    await expect(heading(page, name)).toBeInViewport();
  }

  for (const name of trail.toReversed()) {
    await page.goBack();
    await expect(link(page, name)).toBeInViewport();
  }
});

test('Back works while a reloaded page still waits for its script', async ({ page, server }) => {
  const shop = await createShop(server);
  await addProduct(shop);
  await enterShop(page);
  await expect(page).toHaveURL(`/shops/${shop.slug}`);
  const script = new Promise((hold) => page.route('**/index-*.js', hold, { times: 1 }));
  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('#first-screen')).toBeVisible();
  await page.goBack({ waitUntil: 'commit' });

  await (await script).continue();
  await expect(page.locator('#first-screen')).toHaveCount(0);
  await expect(button(page, 'Open now')).toBeVisible();
});

test('an open photo is a step', async ({ page, server }) => {
  const shop = await createShop(server);
  const imageUrls = [await uploadPicture(shop.owner, drawIcon('hammer'))];
  const path = `/products/${(await addProduct(shop, { imageUrls })).id}`;
  await enterShop(page);
  await link(page, 'Claw hammer').click();
  await button(page, /view full screen/).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, 'Claw hammer')).toBeVisible();
  await page.goForward();
  await button(page, 'Close').click();
  await expect(page).toHaveURL(path);
  await page.goBack();
  await expect(page).toHaveURL(`/shops/${shop.slug}`);

  await page.goto(`${path}?view=photos`);
  await button(page, 'Close').click();
  await expect(page).toHaveURL(path);
});

test('Back closes a dialog and then its sheet, and no way of closing leaves a step', async ({
  server,
  pageFor,
}) => {
  const shops = (await createRoofShops(server)).slice(0, 2);
  const { shopper, path } = await compareRoofRepair(server, shops);
  const page = await pageFor(shopper);
  const [menu, question] = [button(page, /^Rename/), button(page, 'Cancel')];
  // A sheet has its screen's address, so only the browser's place in its history tells them apart.
  const place = () => page.evaluate('navigation.currentEntry.index');
  async function askToDelete() {
    await button(page, 'More actions').click();
    await button(page, /^Delete/).click();
    await expect(question).toBeVisible();
  }
  await page.goto('/quotes');
  await link(page, /Roof repair/)
    .first()
    .click();
  await expect(page).toHaveURL(path);
  const comparison = await place();

  await askToDelete();
  await page.goBack();
  await expect(question).toBeHidden();
  await expect(menu).toBeVisible();
  await page.goBack();
  await expect(menu).toBeHidden();
  await expect(page).toHaveURL(path);
  await page.goForward();
  await expect.poll(place).toBe(comparison);

  await askToDelete();
  await question.click();
  await button(page, 'Close').click();
  await expect.poll(place).toBe(comparison);

  await askToDelete();
  await page.reload();
  await expect.poll(place).toBe(comparison);

  await askToDelete();
  await button(page, 'Delete').last().click();
  await expect(page).toHaveURL('/quotes');
  expect(await place()).toBe(comparison - 1);
});

test('asking other shops keeps its picks through Back and a reload, and leaves no step', async ({
  server,
  pageFor,
}) => {
  const [shop] = await createRoofShops(server);
  const shopper = await createUser(server);
  const request = await requestQuote(shopper, shop, roofLines(shop), {
    deliveryMethod: 'business_delivery',
    deliveryAddress: 'Freshwota 3',
  });
  const page = await pageFor(shopper);
  const reef = page.getByRole('checkbox', { name: /Reef Supplies/ });
  await page.goto(`/quotes/${request.id}`);
  await link(page, 'Ask other shops').click();
  await reef.click();
  await button(page, 'Continue with 2 shops').click();
  await field(page, 'Delivery address').fill('Erakor');

  await page.goBack();
  await expect(reef).not.toBeChecked();
  await page.goForward();
  await page.reload();
  await expect(field(page, 'Delivery address')).toHaveValue('Erakor');
  await button(page, 'Back').click();
  await button(page, 'Continue with 2 shops').click();
  await button(page, 'Send 2 requests').click();
  await expect(page).toHaveURL(/comparisons/);
  await page.goBack();
  await expect(page).toHaveURL(`/quotes/${request.id}`);
});

for (const [way, end] of [
  ['Sign in or sign up', '/account'],
  ['My quotes', '/quotes'],
]) {
  test(`the code step behind "${way}" survives Back and a reload`, async ({ page, server }) => {
    const { email } = (await createUser(server)).user;
    await page.goto('/account');
    await link(page, way).click();
    await field(page, 'E-mail address').fill(email);
    await button(page, 'Send me a code').click();
    await expect(page).toHaveURL(/\/[a-z-]+\?signIn=code$/);

    await page.goBack();
    await expect(field(page, 'E-mail address')).toHaveValue(email);
    await page.goForward();
    await page.reload();
    await fillCode(page, server.mailer, email);
    await button(page, 'Sign in').click();
    await expect(page).toHaveURL(end);
  });
}

for (const width of [375, 1280]) {
  test(`tabs keep their search and town at ${width} px`, async ({ page, server }) => {
    await addProduct(await createShop(server, { town: 'Luganville' }));
    await page.setViewportSize({ width, height: 800 });
    await page.goto('/');
    await button(page, /^Town/).click();
    await page.getByRole('radio', { name: 'Luganville' }).click();
    await tab(page, 'Search').click();
    await page.getByRole('searchbox').fill('hammer');
    await link(page, 'Claw hammer').click();
    await expect(heading(page, 'Claw hammer')).toBeVisible();

    await tab(page, 'Cart').click();
    await tab(page, 'Search').click();
    await expect(page.getByRole('searchbox')).toHaveValue('hammer');
    await page.reload();
    await tab(page, 'Shops').click();
    await expect(button(page, 'Town: Luganville')).toBeVisible();

    for (const title of [/^Search/, /^Cart/, /^Claw hammer/, /^Search/]) {
      await page.goBack();
      await expect(page).toHaveTitle(title);
    }
    for (const title of [/^Claw hammer/, /^Cart/, /^Search/]) {
      await page.goForward();
      await expect(page).toHaveTitle(title);
    }
  });
}

test('a spoilt link opens its screen, or says that nothing is there', async ({ page, server }) => {
  const shop = await createShop(server);
  await addProduct(shop);
  await page.goto(`/SHOPS/${shop.slug.toUpperCase()}).`);
  await expect(page).toHaveURL(`/shops/${shop.slug}`);
  await expect(button(page, 'Add Claw hammer to the cart')).toBeVisible();

  for (const path of [
    '/shops/50%off',
    `/shops/${shop.slug}.Thanks`,
    '/no%where.html',
    '/media/ab/fu',
  ]) {
    await page.goto(path);
    await expect(page.getByText('Nothing here')).toBeVisible();
    await expect(page).toHaveURL(encodeURI(path.toLowerCase()));
  }

  const picture = await uploadPicture(shop.owner, drawIcon('hammer'));
  const opened = await page.request.get(`${picture}.`, { headers: { accept: 'text/html' } });
  expect(opened.headers()['content-type']).toBe('image/webp');
});
