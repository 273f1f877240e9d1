import { drawIcon, uploadPicture } from '../../dev/demo/pictures.js';
import { addProduct, createShop, createUser } from '../support/factories.js';
import { lineFor, requestQuote } from '../support/quotes.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { keptOnDevice } from './keptOnDevice.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name });
const banner = (page) => page.getByRole('alert').filter({ hasText: 'Offline' });

test('what was seen stays readable offline after a restart, and all resumes by itself', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const imageUrls = [await uploadPicture(shop.owner, drawIcon('hammer'))];
  const hammer = await addProduct(shop, { imageUrls });
  const shopper = await createUser(server);
  await requestQuote(shopper, shop, [lineFor(hammer, 2)]);
  const unseen = await createShop(server, { name: 'Reef Supplies' });

  const page = await pageFor(shopper, { serviceWorkers: 'allow' });
  await page.goto('/');
  await link(page, shop.name).click();
  await button(page, 'Add Claw hammer to the cart').click();
  await link(page, /Claw hammer/).click();
  await link(page, /^Cart/).click();
  await expect(button(page, 'Request quote')).toBeEnabled();
  await link(page, 'Account').click();
  await link(page, /My quotes/i).click();
  await keptOnDevice(page, 'submitted');

  await page.context().setOffline(true);
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(link(page, /Banyan Hardware/)).toBeVisible();

  await page.goto(`/shops/${shop.slug}`);
  await expect(page.locator('img[src*="/media/"]')).not.toHaveJSProperty('naturalWidth', 0);
  await page.goto('/recently-viewed');
  await expect(link(page, /Claw hammer/)).toBeVisible();
  await link(page, /^Cart/).click();
  await expect(button(page, 'Request quote')).toBeDisabled();
  await expect(page.getByText('You need a connection to do this.')).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/shops/${unseen.slug}`);
  await expect(page.getByText('This is not on your device yet.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: unseen.name })).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test('pages come from the server while it answers, so a new release is picked up', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  await addProduct(shop);
  const page = await pageFor(shop.owner, { serviceWorkers: 'allow' });
  await page.goto('/');
  await keptOnDevice(page, shop.name);

  const newRelease = { contentType: 'text/html', body: '<h1>Next release</h1>' };
  await page.context().route('/', (route) => route.fulfill(newRelease));
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText('Next release');
});

test('a network that leads nowhere counts as offline', async ({ page, server }) => {
  const shop = await createShop(server);
  await addProduct(shop);
  await page.route('/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(banner(page)).toBeVisible();

  await page.unrouteAll();
  await expect(link(page, shop.name)).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test('a call that takes over 20 seconds ends with a way to try again', async ({ page, server }) => {
  const shop = await createShop(server);
  await addProduct(shop);
  await page.route(
    ({ pathname }) => pathname === '/api/shops',
    () => {},
    { times: 1 },
  );
  await page.goto('/');
  await expect(page.getByText('This is taking too long.')).toBeVisible({ timeout: 60_000 });

  await button(page, 'Try again').click();
  await expect(link(page, shop.name)).toBeVisible();
});
