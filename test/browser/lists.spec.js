import { addProduct, createShop, createUser } from '../support/factories.js';
import { decideOn, lineFor, requestQuote } from '../support/quotes.js';
import { createSlabShops } from '../support/roofAndSlab.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { giveContactDetails, signInByCode } from './signIn.js';

const MESSAGE = `Halo, plis kwotem olgeta ia:
1. 40 × Cement 40 kg
2. Roofing sheet 3 m x 24
3. 20 L Roof paint 2
4. 30x Timber 100×50`;

const button = (page, name) => page.getByRole('button', { name, exact: true });
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const field = (page, name) => page.getByRole('textbox', { name });
const link = (page, name) => page.getByRole('link', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const main = (page) => page.getByRole('main');
const inboxOf = async (shop) => (await shop.owner.get(`${shop.path}/quote-requests`)).items;

test('a pasted list gets three replies, and is bought from two shops', async ({
  server,
  pageFor,
}) => {
  test.slow();
  const shops = await createSlabShops(server);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await pageFor(await createUser(server), { permissions });
  await page.goto('/');
  await page.evaluate((text) => navigator.clipboard.writeText(text), MESSAGE);

  await link(page, /Get quotes for a list/).click();
  await button(page, 'Paste').click();
  await expect(button(page, /^Cement 40\skg 3 shops · from 1\s150\sVT/)).toBeVisible();
  await expect(button(page, 'Put back: Halo, plis kwotem olgeta ia:')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Yes, 2: 1 × 20 L Roof paint 2/).click();
  await button(page, 'Continue with 3 shops').click();
  await field(page, 'Name of the list').fill('Tanna house');
  await field(page, 'Delivery address').fill('Freswota 4');
  await expectAccessible(page);
  await button(page, 'Send 3 requests').click();
  await expect(main(page)).toContainText('Tanna house4 items · 0 of 3 shops replied');

  for (const shop of shops) await shop.reply((await inboxOf(shop))[0]);
  await page.reload();
  await expect(radio(page, /One shop 232\s200/)).toBeVisible();
  await expect(radio(page, /Two shops 224\s641/)).toBeChecked();
  await button(page, 'Review 2 orders').click();
  await button(page, /Accept for 224\s641\sVT/).click();
  await expect(page.getByRole('dialog')).toContainText(/2 orders placed.*224\s641\sVT/);

  const inboxes = await Promise.all(shops.map(inboxOf));
  expect(inboxes.flat().map(({ order }) => order?.totalVt)).toEqual([109_641, 115_000, undefined]);
  for (const [at, shop] of shops.entries()) {
    const others = shops.filter((other) => other !== shop).map(({ name }) => name);
    expect(JSON.stringify(inboxes[at])).not.toMatch(new RegExp([...others, '224641'].join('|')));
  }
  const desk = await pageFor(shops[0].owner);
  await desk.goto(`/business/${shops[0].id}/quotes/${inboxes[0][0].id}`);
  await expect(main(desk)).toContainText(/Order total109\s641\sVT/);
});

test('a guest’s list starts from a search, is kept offline, and asks no shop twice', async ({
  server,
  page,
}) => {
  test.slow();
  const shop = await createShop(server);
  await addProduct(shop, { nameEn: 'Cement 20 kg' });
  await page.goto('/search?q=anvil');
  await link(page, 'Ask shops for this').click();
  await expect(main(page)).toContainText('In no catalog');

  await page.context().setOffline(true);
  await field(page, 'Type an item').fill('20 cement 40 kg');
  await page.keyboard.press('Enter');
  await expect(main(page)).toContainText('2 items · saved on this device');
  await page.context().setOffline(false);
  await page.reload();

  await button(page, /^cement.*Check size/).click();
  await radio(page, /Cement 20\skg.*You need 40/).click();
  await button(page, 'Done').click();
  await button(page, 'Continue with 1 shop').click();
  await page.getByLabel('Needed by').fill('2099-01-20');
  await button(page, 'Request quote').click();
  await signInByCode(page, server, 'mere@example.com');
  await giveContactDetails(page);
  await expect(page.getByText('Your request has not been sent yet')).toBeVisible();
  await button(page, 'Request quote').click();
  await expect(main(page)).toContainText(
    /Q-1001.*anvil.*Cement 20\skg40\s×.*Needed by 20 January 2099/,
  );

  await page.goto('/ask');
  await button(page, /^anvil, cement.*Sent/).click();
  await expect(link(page, /Banyan Hardware.*Already asked/)).toBeVisible();
  await expect(button(page, 'Tick the shops to ask')).toBeDisabled();
});

test('a whole cart goes to each shop, and one that lacks the delivery is chosen for', async ({
  server,
  pageFor,
}) => {
  const deliveryOptions = [
    { method: 'collection', enabled: true },
    { method: 'business_delivery', enabled: true, feeVt: 500 },
  ];
  const shops = [
    await createShop(server, { deliveryOptions }),
    await createShop(server, { name: 'Reef Supplies' }),
  ];
  const products = [await addProduct(shops[0]), await addProduct(shops[1], { nameEn: 'Anchor' })];
  const page = await pageFor(await createUser(server));
  for (const { id } of products) {
    await page.goto(`/products/${id}`);
    await button(page, 'Add to cart').click();
  }
  await shops[1].owner.patch(`${shops[1].path}/products/${products[1].id}`, { stock: 0 });
  await page.goto('/cart');
  await button(page, 'Add a note').first().click();
  await field(page, 'Note to the shop').fill('By Friday');

  await link(page, /Ask other shops/).click();
  await expect(checkbox(page, /Reef Supplies.*0 of 2 listed/)).toBeChecked();
  await button(page, 'Continue with 2 shops').click();
  await radio(page, /Delivery by the shop/).click();
  await field(page, 'Delivery address').fill('Freswota 4');
  await button(page, 'Send 2 requests').click();
  await expect(page.getByText('Choose a delivery method.')).toBeVisible();
  await page
    .getByRole('radiogroup', { name: /Reef Supplies does not/ })
    .getByRole('radio')
    .click();
  await button(page, 'Send 2 requests').click();
  await expect(main(page)).toContainText('2 items · 0 of 2 shops replied');

  const lines = [{ name: 'Claw hammer' }, { name: 'Anchor', productId: null }];
  expect((await Promise.all(shops.map(inboxOf))).flat()).toMatchObject([
    { lines, note: 'By Friday', deliveryMethod: 'business_delivery' },
    { lines, note: 'By Friday', deliveryMethod: 'collection' },
  ]);
  await page.goBack();
  await expect(main(page)).toContainText('Your cart is empty');
});

test('Ask again sends nothing under a VAT rate that it did not show', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const shopper = await createUser(server);
  const request = await requestQuote(shopper, shop, [lineFor(await addProduct(shop))]);
  await decideOn(shopper, request, 'cancel');
  const page = await pageFor(shopper);
  await page.goto(`/quotes/${request.id}`);
  await link(page, 'Ask again').click();
  await expect(main(page)).toContainText('about 1 150 VT');

  await shop.owner.patch(shop.path, { vatRate: 20 });
  await button(page, 'Request quote').click();
  await expect(main(page)).toContainText(/about 1\s200\sVT.*Nothing was sent/);
  expect(await inboxOf(shop)).toHaveLength(1);
});
