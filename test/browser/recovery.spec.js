import sql from 'sql-template-tag';
import { addProduct, createShop } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { signInByCode } from './signIn.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name });
const shopName = (page) => page.getByRole('textbox', { name: 'Shop name' });

const expectStored = (page, key, text) =>
  expect.poll(() => page.evaluate((row) => localStorage[row] ?? '', key)).toContain(text);

async function draftName(page, name) {
  await shopName(page).fill(name);
  await expectStored(page, 'lukluk.drafts.v2', name);
}

test('an expired session leads to sign-in, and keeps the cart and the draft', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  await addProduct(shop);
  const page = await pageFor(shop.owner);
  await page.goto(`/shops/${shop.slug}`);
  await button(page, 'Add Claw hammer to the cart').click();
  await page.goto(`/business/${shop.id}/settings`);
  await draftName(page, 'Banyan Timber');

  await server.db.rows(sql`delete from sessions`);
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/sign-in');
  await signInByCode(page, server, shop.owner.user.email);

  await button(page, 'Restore draft').click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/more$/);
  await page.goto('/');
  await expect(link(page, 'Banyan Timber')).toBeVisible();
  await expect(link(page, 'Cart, 1 item')).toBeVisible();
});

test('a draft outlives a restart, and does not overwrite a newer edit unasked', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/settings`);
  await draftName(page, 'Banyan Timber');
  await shop.owner.patch(shop.path, { name: 'Banyan & Sons' });

  await page.reload();
  await expect(shopName(page)).toHaveValue('Banyan & Sons');
  await expectAccessible(page);
  await button(page, 'Restore draft').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Someone else changed this')).toBeVisible();
  await expect(shopName(page)).toHaveValue('Banyan Timber');

  await button(page, 'Save my version').click();
  await link(page, /settings/i).click();
  await expect(shopName(page)).toHaveValue('Banyan Timber');
  await expect(button(page, 'Restore draft')).toBeHidden();

  await shopName(page).fill('Banyan Paint');
  await shop.owner.patch(shop.path, { name: 'Banyan Roofing' });
  await button(page, 'Save').click();
  await button(page, 'Load their version').click();
  await expect(shopName(page)).toHaveValue('Banyan Roofing');
});

test('a crash shows a recovery screen, from which the app starts again', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  await addProduct(shop);
  await page.goto('/');
  await expectStored(page, 'lukluk.queries', shop.name);
  await page.addInitScript(() => {
    const stored = localStorage['lukluk.queries'];
    localStorage['lukluk.queries'] = stored.replaceAll('"hours":[]', '"hours":null');
  });

  // Home itself would arrive with fresh replies, which replace the stored ones.
  await page.goto('/cart');
  await link(page, /^Shops$/).click();
  await expect(page.getByRole('alert')).toContainText('Your cart and drafts are safe.');
  await button(page, 'Start again').click();
  await link(page, /^Shops$/).click();
  await expect(link(page, shop.name)).toBeVisible();
});

test('a cart that cannot be read is set aside, and the user is told', async ({ page }) => {
  await page.addInitScript(() => (localStorage['lukluk.cart'] = '{"state":{"gro'));
  await page.goto('/');
  await expect(page.getByText('could not be opened')).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage))).toContain('{"state":{"gro');
});

test('two tabs share one cart, and Back retraces the steps through the tabs', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  await addProduct(shop);
  await addProduct(shop, { nameEn: 'Bucket' });
  const other = await page.context().newPage();
  for (const tab of [page, other]) await tab.goto(`/shops/${shop.slug}`);
  await button(other, 'Add Bucket to the cart').click();
  await expect(link(page, 'Cart, 1 item')).toBeVisible();
  await button(page, 'Add Claw hammer to the cart').click();

  await link(page, 'Cart, 2 items').click();
  await link(page, 'Account').click();
  await expect(page).toHaveTitle('Account · Lukluk');
  await page.goBack();
  await expect(page).toHaveTitle('Cart · Lukluk');
  await page.goBack();
  await expect(page).toHaveTitle(`${shop.name} · Lukluk`);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
});
