import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { articlesOf, priceListOf } from '../../dev/demo/priceList.js';
import { readCatalog } from '../../dev/demo/seedShop.js';
import { createShop } from '../support/factories.js';
import { chooseFiles, csvFile, photoFiles } from './files.js';
import { expect as expectSoon, test } from './fixtures.js';

const expect = expectSoon.configure({ timeout: 60_000 });

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name });

const PAINT = 'Acrylic low sheen';

const FILE_NAMINGS = [
  ({ sku }) => `${sku}.jpg`,
  ({ sku }) => `${sku.toLowerCase()} (2).JPG`,
  ({ name }) => `${name.replace(/[ /,]+/g, '-')}.jpeg`,
];

test('a till export gains photos, a group and new prices, which a guest sees', async ({
  server,
  page: guest,
  pageFor,
}) => {
  test.slow();
  const articles = articlesOf(await readCatalog({ slug: 'pandanus-trade-centre' }));
  const paint = articles.find(({ name }) => name === PAINT);
  const pictured = [...articles.slice(0, 59), paint].map(({ variants }) => variants[0]);
  const [tool] = pictured;
  const shop = await createShop(server, { vatRegistered: false });
  const page = await pageFor(shop.owner, { viewport: { width: 1280, height: 800 } });

  await test.step('the owner imports it', async () => {
    await page.goto(`/business/${shop.id}/import`);
    await chooseFiles(page, 'Choose a file', csvFile(priceListOf(articles)));
    await button(page, /^Import \d\s\d{3} products$/).click();
    await expect(button(page, 'See my products')).toBeVisible();
    await page.goto(`/business/${shop.id}/products`);
  });

  await test.step('attaches 60 photos in one go', async () => {
    const names = pictured.map((product, at) => FILE_NAMINGS[at % FILE_NAMINGS.length](product));
    await link(page, 'Add many photos').click();
    await chooseFiles(page, 'Choose photos', await photoFiles(names));
    await button(page, 'Add 60 photos').click();
    await expect(page.getByText('All 60 photos are in your catalog.')).toBeVisible();
    await button(page, 'Done').click();
  });

  await test.step('groups a paint', async () => {
    await page.getByRole('searchbox').fill(PAINT);
    await button(page, 'Select all 50').click();
    await button(page, 'Group as variants').click();
    await button(page, 'Group 50 products').click();
    await expect(button(page, '50 variants')).toBeVisible();
    await button(page, 'Clear search').click();
  });

  await test.step('raises its department by 5%', async () => {
    const inDepartment = articles.filter(({ category }) => category.startsWith('Paint'));
    const count = formatNumber(inDepartment.flatMap(({ variants }) => variants).length);
    await page.getByRole('button', { name: 'All categories' }).click();
    await page.getByRole('radio', { name: 'Paint', exact: true }).click();
    await button(page, `Select all ${count}`).click();
    await button(page, 'Change prices').click();
    await page.getByRole('textbox', { name: 'Percentage' }).fill('5');
    await button(page, `Change ${count} prices`).click();
    await expect(page.getByText(`Raised ${count} prices by 5%`)).toBeVisible();
  });

  await test.step('a guest sees one pictured card for the paint, at the new prices', async () => {
    await guest.goto(`/shops/${shop.slug}`);
    await guest.getByRole('searchbox').fill(PAINT);
    await expect(link(guest, PAINT)).toHaveText([/5 sizes · 10 colours.*from 1\s365/]);
    await expect(link(guest, PAINT).locator('img')).toBeVisible();

    await link(guest, PAINT).click();
    await button(guest, '4 L').click();
    await button(guest, 'Red').click();
    // It was 6 240.
    await expect(guest.getByText(/^6\s552\sVT/).first()).toBeVisible();
  });

  await test.step('and a tool with its photo, at its old price', async () => {
    await guest.goto(`/shops/${shop.slug}?q=${tool.sku}`);
    await expect(link(guest, tool.name)).toContainText(formatVatu(tool.priceVt));
    await expect(link(guest, tool.name).locator('img')).toHaveJSProperty('naturalWidth', 20);
  });
});
