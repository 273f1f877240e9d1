import { readFile } from 'node:fs/promises';
import { devices } from '@playwright/test';
import { addCategory, addDeal, addProduct, createShop } from '../support/factories.js';
import { readPdf } from '../support/pdfs.js';
import { expect, expectAccessible, test } from './fixtures.js';

const link = (scope, name) => scope.getByRole('link', { name });
const button = (scope, name) => scope.getByRole('button', { name });

// A headless browser's own name would have it left out of the figures.
test.use({
  userAgent: devices['Pixel 7'].userAgent,
  viewport: { width: 360, height: 640 },
  permissions: ['clipboard-read', 'clipboard-write'],
});

async function grocer(server, dealFields) {
  const shop = await createShop(server, { name: 'Lagoon Grocer', pricesIncludeVat: true });
  const tins = await addCategory(shop, { nameEn: 'Tins' });
  const grains = await addCategory(shop, { nameEn: 'Grains' });
  const tin = await addProduct(shop, { nameEn: 'Mackerel', priceVt: 200, categoryId: tins.id });
  const rice = await addProduct(shop, { nameEn: 'Rice', priceVt: 950, categoryId: grains.id });
  await addProduct(shop, { nameEn: 'Corned beef', categoryId: tins.id });
  const deal = await addDeal(shop, {
    prices: { [rice.id]: 790 },
    bundles: { [tin.id]: { qty: 3, priceVt: 500 } },
    whileStocksLast: [rice.id],
    ...dealFields,
  });
  return { shop, deal };
}

async function saved(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return download;
}

const textOf = async (download) => (await readPdf(await readFile(await download.path()))).join();

test('under a multi-buy, what is sold by the kilo is not priced "each"', async ({
  page,
  server,
}) => {
  const shop = await createShop(server, { pricesIncludeVat: true });
  const onions = await addProduct(shop, { nameEn: 'Onions', priceVt: 200, unit: 'kg' });
  const deal = await addDeal(shop, { bundles: { [onions.id]: { qty: 3, priceVt: 500 } } });
  for (const path of ['/deals', '/search?q=onions', `/deals/${deal.id}`]) {
    await page.goto(path);
    await expect(link(page, /Onions/)).toContainText(/3 for 500\sVT1 for 200\sVT/);
  }
  await expect(link(page, /Onions/)).toContainText('per kg');
});

test("a deal's page has prices at once, keeps to the deal, and gives its link and flyer", async ({
  page,
  server,
}) => {
  const { deal } = await grocer(server);
  await page.goto('/deals');
  await expect(link(page, /Mackerel/)).toContainText(/3 for 500\sVT/);
  await expectAccessible(page);

  await page.goto(`/deals/${deal.id}`);
  await expect(page.getByText(/^790\sVT/)).toBeInViewport();
  await expect(link(page, /Rice/)).toContainText('While stocks last');
  await expect(link(page, /Mackerel/)).toContainText(/3 for 500\sVT200\sVT each/);
  await expectAccessible(page);

  await button(page, 'Tins').click();
  await expect(link(page, /Rice|Corned beef/)).toHaveCount(0);
  await expect(link(page, /Mackerel/)).toBeVisible();
  await button(page, 'Share deal').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.url}/deals/${deal.id}`,
  );
  expect(await textOf(await saved(page, link(page, 'Flyer')))).toContain('3 for 500 VT');
});

test("an announced deal's page gives its title and start, and no price", async ({
  page,
  server,
}) => {
  const { deal } = await grocer(server, { startsAt: '2098-01-06T00:00:00+11:00', announced: true });
  const response = await page.goto(`/deals/${deal.id}`);
  await expect(page.getByText('Starts 6 January 2098')).toBeVisible();
  expect(await response.text()).not.toContain('Mackerel');
});

test('a manager gets the papers right after saving a deal', async ({ pageFor, server }) => {
  const { shop, deal } = await grocer(server, { startsAt: '2098-01-06T00:00:00+11:00' });
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/deals/${deal.id}`);
  await page.getByLabel('Title', { exact: true }).fill('Rice week');
  await button(page, /^Save/).click();
  await button(page.locator('[aria-live]'), 'Flyer and tickets').click();
  await page.getByRole('radio', { name: 'Français' }).click();
  expect(await textOf(await saved(page, button(page, 'Save the flyer')))).toContain('Rice week');
  expect(await textOf(await saved(page, button(page, 'Save the shelf')))).toContain('3 pour 500');
  expect((await saved(page, button(page, 'Save the picture'))).suggestedFilename()).toBe(
    'lagoon-grocer-2098-01-06-image.jpg',
  );
  await button(page, 'Announce it now').click();
  await expect(button(page, 'Share its link')).toBeVisible();
  expect(await server.guest.get(`/deals/${deal.id}`)).toMatchObject({ phase: 'scheduled' });
});

test("a shopper's visit reaches the dashboard", async ({ page, pageFor, server }) => {
  const { shop } = await grocer(server);
  const figures = () => shop.owner.get(`${shop.path}/figures`);
  await page.clock.install();
  await page.goto(`/shops/${shop.slug}?q=outboard`);
  await expect(page.getByText('No products match')).toBeVisible();
  await page.clock.fastForward(3000);
  await button(page, 'Clear filters').click();
  await link(page, /Rice/).click();
  await expect(button(page, 'Add to cart')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect.poll(figures).toMatchObject({ visits: 1, products: [{ views: 1 }] });

  const owner = await pageFor(shop.owner);
  await owner.goto(`/business/${shop.id}`);
  await owner.getByRole('radio', { name: '30 days' }).click();
  await expect(owner.getByRole('group', { name: 'Most viewed' })).toContainText('Rice');
  await expect(owner.getByRole('group', { name: /found nothing/ })).toContainText('outboard');
  await expectAccessible(owner);
});
