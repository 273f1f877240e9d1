import { addProduct, createShop } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';

const WHITE = 'rgb(255, 255, 255)';
const DARK_INK = 'rgb(15, 31, 36)';

test('an owner previews a new look, and shoppers get it once it is saved', async ({
  page,
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  await addProduct(shop);
  const owner = await pageFor(shop.owner);
  await owner.goto(`/business/${shop.id}/appearance`);
  const preview = owner.getByRole('img', { name: 'Preview' });
  await expect(preview.getByText('Claw hammer')).toBeVisible();

  await owner.getByRole('radio', { name: 'Ocean' }).click();
  await expect(preview.getByText('Banyan Hardware')).toHaveCSS('color', WHITE);
  await owner.getByRole('textbox', { name: 'Theme colour' }).fill('ffe600');
  await expect(preview.getByText('Banyan Hardware')).toHaveCSS('color', DARK_INK);
  await owner.getByLabel('Tagline').fill('Built to last');
  await owner.getByRole('radio', { name: 'Compact list' }).click();
  await expect(preview.getByText('Built to last')).toBeInViewport();
  await expectAccessible(owner);
  expect(await server.guest.get(`/shops/${shop.id}`)).toMatchObject({ tagline: '' });

  await owner.getByRole('button', { name: 'Save' }).click();
  await expect(owner.getByText('Saved')).toBeVisible();
  await page.goto(`/shops/${shop.slug}`);
  await expect(page.getByRole('heading', { name: 'Banyan Hardware' }).last()).toHaveCSS(
    'color',
    DARK_INK,
  );
  expect(await server.guest.get(`/shops/${shop.id}`)).toMatchObject({
    themeColor: '#ffe600',
    tagline: 'Built to last',
    layout: 'list',
  });
});

test('an owner copies the shop’s link, and saves its poster and QR code', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const page = await pageFor(shop.owner, { permissions: ['clipboard-read', 'clipboard-write'] });
  async function fileSavedBy(name) {
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name }).click();
    return (await download).suggestedFilename();
  }

  await page.goto(`/business/${shop.id}/share`);
  await expect(page.getByAltText('QR code of Banyan Hardware')).toHaveJSProperty(
    'naturalWidth',
    1000,
  );
  await expectAccessible(page);

  expect(await fileSavedBy('Save an A4 poster')).toBe('banyan-hardware-poster.pdf');
  expect(await fileSavedBy('Save the QR code')).toBe('banyan-hardware-qr.png');
  await page.getByRole('button', { name: 'Copy link' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.url}/shops/banyan-hardware`,
  );
});
