import { addProduct, createShop, createUser } from '../support/factories.js';
import { productTable } from '../support/priceLists.js';
import { decideOn, lineFor, requestQuote } from '../support/quotes.js';
import { createRoofShops, roofLines } from '../support/roofRepair.js';
import { expect, expectAccessible, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const itemsAt = async (client, path) => (await client.get(path)).items;

/** Presses a button whose call does its work on the server, and waits for the app's complaint. */
async function pressAndLoseReply(page, name) {
  await page.route('**/api/**', async (route) => {
    if (['GET', 'HEAD'].includes(route.request().method())) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await button(page, name).first().click();
  await expect(
    page.getByText(/cannot be reached|could not confirm/).filter({ visible: true }),
  ).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

test('Create shop makes one shop, also from a draft after a reload', async ({
  server,
  pageFor,
}) => {
  const user = await createUser(server);
  const page = await pageFor(user);
  await page.goto('/business/new');
  await field(page, 'Shop name').fill('Kava Bar');
  await pressAndLoseReply(page, 'Create shop');
  await page.reload();
  await button(page, 'Restore draft').click();
  await field(page, 'Town').fill('Lenakel');
  await button(page, 'Create shop').click();
  await expect(page.getByText('Kava Bar is on Lukluk')).toBeVisible();
  expect(await itemsAt(user, '/me/businesses')).toMatchObject([{ town: 'Lenakel' }]);
});

test('a product that is edited after a lost reply is saved once, with the edit', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const page = await pageFor(shop.owner);
  async function fillNew(name) {
    await page.goto(`/business/${shop.id}/products/new`);
    await field(page, 'Name in English').fill(name);
    await field(page, 'Price').fill('900');
    await field(page, 'Stock').fill('5');
  }
  async function save() {
    await button(page, 'Save').click();
    await expect(page).toHaveURL(/products$/);
  }
  await fillNew('Axe');
  await pressAndLoseReply(page, 'Save');
  await field(page, 'Price').fill('950');
  await save();

  // With its draft left aside, the same product is still one, and another does not replace it.
  await fillNew('Rake');
  await pressAndLoseReply(page, 'Save');
  await fillNew('Saw');
  await save();
  await fillNew('Rake');
  await save();
  expect((await productTable(shop, 'nameEn', 'priceVt')).sort()).toEqual([
    ['Axe', 950],
    ['Rake', 900],
    ['Saw', 900],
  ]);
});

test('a deal is started once, and duplicated once for each time that it is meant', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const page = await pageFor(shop.owner);
  const countDeals = async () => (await itemsAt(shop.owner, `${shop.path}/deals`)).length;
  await page.goto(`/business/${shop.id}/deals/new`);
  await field(page, 'Title').fill('Paint week');
  await pressAndLoseReply(page, 'Start deal now');
  await button(page, 'Start deal now').click();
  await expect(page).toHaveURL(/deals$/);
  expect(await countDeals()).toBe(1);

  await pressAndLoseReply(page, 'Duplicate');
  await page.reload();
  await button(page, 'Duplicate').first().click();
  await expect(page.getByText('Copy scheduled')).toBeVisible();
  expect(await countDeals()).toBe(2);
  await button(page, 'Duplicate').first().click();
  await expect.poll(countDeals).toBe(3);
});

test('a price that is typed back after a lost reply is the one that stays', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const { id } = await addProduct(shop);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/products/${id}`);
  await field(page, 'Price').fill('100');
  await pressAndLoseReply(page, 'Save');
  await field(page, 'Price').fill('1000');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/products$/);
  expect(await productTable(shop, 'priceVt')).toEqual([[1000]]);
});

for (const origin of ['a cart', 'a request']) {
  test(`other shops are asked once from ${origin}, after a lost reply and a reload`, async ({
    server,
    pageFor,
  }) => {
    const [shop] = await createRoofShops(server);
    const shopper = await createUser(server);
    const page = await pageFor(shopper);
    if (origin === 'a cart') {
      await page.goto(`/products/${shop.products[0].id}`);
      await button(page, 'Add to cart').click();
      await page.goto('/cart');
      await page.getByRole('radio', { name: /collection/ }).click();
    } else {
      await page.goto(`/quotes/${(await requestQuote(shopper, shop, roofLines(shop))).id}`);
    }
    await page.getByText('Ask other shops').click();
    await button(page, /^Continue with/).click();
    await pressAndLoseReply(page, /^Send \d requests/);
    await page.reload();
    await expect(button(page, 'Send again')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Send again').click();
    await expect(page.getByRole('main')).toContainText('0 of 4 shops replied');
    expect(await itemsAt(shopper, '/quote-requests')).toHaveLength(4);
    expect(await itemsAt(shopper, '/comparisons')).toHaveLength(1);
  });
}

test('Ask again sends one request, and another once that is closed', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const shopper = await createUser(server);
  const request = await requestQuote(shopper, shop, [lineFor(await addProduct(shop))]);
  await decideOn(shopper, request, 'cancel');
  const page = await pageFor(shopper);
  async function askAgain() {
    await page.goto(`/quotes/${request.id}`);
    await page.getByRole('link', { name: 'Ask again' }).click();
  }
  await askAgain();
  await button(page, 'Request quote').click();
  await expect(page.getByRole('main')).toContainText('Q-1002');
  await askAgain();
  await expect(page.getByRole('main')).toContainText('Already asked · Q-1002');

  await decideOn(shopper, (await itemsAt(shopper, '/quote-requests'))[0], 'cancel');
  await askAgain();
  await expect(button(page, 'Request quote')).toBeEnabled();
  await pressAndLoseReply(page, 'Request quote');
  await askAgain();
  await button(page, 'Send again').click();
  await expect(page.getByRole('main')).toContainText('Q-1003');
  expect(await itemsAt(shopper, '/quote-requests')).toHaveLength(3);
});
