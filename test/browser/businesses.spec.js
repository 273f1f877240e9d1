import { addMember, addProduct, createShop, createUser } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { giveContactDetails, signInByCode } from './signIn.js';

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const link = (page, name) => page.getByRole('link', { name });

test('a user opens a shop, and takes its first steps', async ({ server, pageFor }) => {
  const page = await pageFor(await createUser(server));
  await page.goto('/business');
  await link(page, 'Create shop').click();
  await page.getByLabel('Shop name').fill('Nakamal d’Érakor');
  await press(page, 'Port Vila');
  await page.getByRole('switch', { name: 'Registered for VAT' }).check();
  await page.getByLabel('VAT rate').fill('12,5');
  await press(page, 'Create shop');
  await expect(page.getByText('0 of 4 steps done')).toBeVisible();
  await expectAccessible(page);

  await link(page, 'Choose how you deliver').click();
  const delivery = page.getByRole('group', { name: 'Delivery by the shop' });
  await delivery.getByRole('switch').check();
  await delivery.getByLabel('Fee').fill('1 500');
  await expectAccessible(page);
  await press(page, 'Save');

  await link(page, 'Set your opening hours').click();
  await press(page, 'Set opening hours');
  await page.getByRole('button', { name: 'Friday' }).click();
  await page.getByLabel('Opens').fill('18:00');
  await page.getByLabel('Closes').fill('02:00');
  await expect(page.getByText('Closes after midnight')).toBeVisible();
  await press(page, 'Done');
  await page.getByRole('radio', { name: 'Exclude VAT' }).click();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('will pay 11 250 VT instead of 10 000 VT');
  await press(page, 'Change VAT and save');
  await expect(page.getByText('2 of 4 steps done')).toBeVisible();

  const shop = await server.guest.get('/shops/nakamal-derakor');
  expect(shop).toMatchObject({ town: 'Port Vila', vatRate: 12.5, pricesIncludeVat: false });
  expect(shop.hours).toContainEqual({ weekday: 5, opens: '18:00', closes: '02:00', closed: false });
  expect(shop.deliveryOptions[1]).toMatchObject({ enabled: true, feeVt: 1500 });
});

test('someone invited in capitals signs up in lower case, and joins', async ({
  page,
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const owner = await pageFor(shop.owner);
  await owner.goto(`/business/${shop.id}/staff`);
  await press(owner, 'Invite');
  await owner.getByLabel('E-mail address').fill('First.Last@Example.com');
  await press(owner, 'Send invitation');
  await owner.getByRole('button', { name: 'Role of first.last@example.com' }).click();
  await owner.getByRole('radio', { name: /^Manager/ }).click();
  await expect(owner.getByText('Saved')).toBeVisible();
  await expectAccessible(owner);

  await page.goto('/business');
  await signInByCode(page, server, 'first.last@example.com');
  await giveContactDetails(page);
  await press(page, 'Accept');
  await expect(link(page, 'Staff: 2')).toBeVisible();
});

test('acceptance check 6: a hidden product leaves the catalog, and active listings drop by 1', async ({
  page,
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  await addProduct(shop, { nameEn: 'Claw hammer' });
  await addProduct(shop, { nameEn: 'Hand saw' });
  await page.goto(`/shops/${shop.slug}`);
  await expect(link(page, 'Claw hammer')).toBeVisible();

  const owner = await pageFor(shop.owner);
  await owner.goto(`/business/${shop.id}`);
  await link(owner, 'Active listings: 2').click();
  await link(owner, 'Claw hammer').click();
  await owner.getByRole('switch', { name: /^Visible/ }).uncheck();
  await press(owner, 'Save');
  await link(owner, 'Dashboard').click();
  await expect(link(owner, 'Active listings: 1')).toBeVisible();
  await expect(link(owner, 'Total products: 2')).toBeVisible();

  await page.reload();
  await expect(link(page, 'Hand saw')).toBeVisible();
  await expect(link(page, 'Claw hammer')).toBeHidden();
});

test('acceptance check 9: staff are denied Business settings, and its menu item is hidden', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const page = await pageFor(await addMember(server, shop, 'staff'));

  await page.goto(`/business/${shop.id}/more`);
  await expect(link(page, 'Categories')).toBeVisible();
  await expect(link(page, 'Business settings')).toBeHidden();
  await expectAccessible(page);

  await page.goto(`/business/${shop.id}/settings`);
  await expect(page.getByRole('heading', { name: 'Access denied' })).toBeVisible();
  await expect(page.getByLabel('Shop name')).toBeHidden();
});

test('acceptance check 10: a disabled manager refreshes, and the shop leaves their switcher', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const manager = await pageFor(await addMember(server, shop, 'manager'));
  await manager.goto('/business');
  await expect(link(manager, 'Banyan Hardware')).toBeVisible();

  const owner = await pageFor(shop.owner);
  await owner.goto(`/business/${shop.id}/staff`);
  await owner.getByRole('switch', { name: 'Access for Mere Kalo' }).click();
  await expect(owner.getByText('Disabled')).toBeVisible();

  await press(manager, 'Refresh');
  await expect(manager.getByRole('heading', { name: 'No shop yet' })).toBeVisible();
  await expect(link(manager, 'Banyan Hardware')).toBeHidden();
});

test('an owner gives the shop’s WhatsApp number and Facebook page', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/settings`);
  await page.getByLabel('WhatsApp number').fill('771 2345');
  await page.getByLabel('Facebook page').fill('www.example.com/banyan');
  await press(page, 'Save');
  await expect(page.getByText('Paste your page’s link')).toBeVisible();
  await page.getByLabel('Facebook page').fill('@banyan');
  await press(page, 'Save');
  await expect
    .poll(() => shop.owner.get(shop.path))
    .toMatchObject({ whatsapp: '+6787712345', facebook: 'https://www.facebook.com/banyan' });
});
