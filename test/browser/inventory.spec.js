import sharp from 'sharp';
import { addCategory, addProduct, createShop } from '../support/factories.js';
import { productTable } from '../support/priceLists.js';
import { plainPicture } from '../support/uploads.js';
import { chooseFiles, photoFiles } from './files.js';
import { expect, expectAccessible, test } from './fixtures.js';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });

const pictureFile = async (picture, format) => ({
  name: `picture.${format}`,
  mimeType: `image/${format}`,
  buffer: await picture.toFormat(format).toBuffer(),
});

test('an owner adds a product with photos and a new category, then deletes it', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/products`);
  await page.getByRole('link', { name: 'Add your first product' }).click();
  await page.getByLabel('Name in English').fill('Bush knife');
  await page.getByLabel('Price').fill('1 000');
  await page.getByLabel('Stock').fill('12');
  await expect(page.getByText('Shoppers pay 1 150 VT with VAT.')).toBeVisible();

  await page.route(/\/api\/media\b/, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await chooseFiles(page, 'Add photos', [
    await pictureFile(plainPicture('transparent', 2000, 1000), 'png'),
    await pictureFile(plainPicture('teal'), 'jpeg'),
  ]);
  await expect(button(page, 'Main photo')).toBeVisible();
  await button(page, 'Try again').click();
  await button(page, 'Photo 2').click();
  await button(page, 'Move photo earlier').click();

  await button(page, 'New category').click();
  await page.getByRole('dialog').getByLabel('Name in English').fill('Garden');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('button', { name: /Category.*Garden/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await page.getByRole('link', { name: 'Bush knife' }).click();
  const [[[mainUrl]]] = await productTable(shop, 'imageUrls');
  const main = sharp(await (await page.request.get(mainUrl)).body());
  expect(await main.metadata()).toMatchObject({ width: 1600, height: 800, hasAlpha: true });

  await button(page, 'Delete product').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No products yet')).toBeVisible();
});

test('an owner finds products, and hides one from the list', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  const tools = await addCategory(shop);
  const hammer = await addProduct(shop, { sku: 'H-20', categoryId: tools.id });
  await addProduct(shop, { nameEn: 'Ladder', stock: 0 });
  const page = await pageFor(shop.owner);
  const rows = page.getByRole('link').filter({ hasText: 'VT' });
  await page.goto(`/business/${shop.id}/products`);

  await page.getByRole('switch', { name: 'Claw hammer' }).click();
  await expect(rows).toHaveText([/Hidden/, /Out of stock/]);
  await expect(server.guest.get(`/products/${hammer.id}`)).rejects.toMatchObject({ status: 404 });
  await expectAccessible(page);

  await button(page, 'Hidden').click();
  await expect(page).toHaveURL(/hidden=true/);
  await page.reload();
  await expect(rows).toHaveText([/Claw hammer/]);
  await button(page, 'Out of stock').click();
  await button(page, 'Clear filters').click();
  await page.getByRole('searchbox').fill('lader');
  await expect(rows).toHaveText([/Ladder/]);
  await button(page, 'Clear search').click();
  await page.getByRole('button', { name: 'All categories' }).click();
  await page.getByRole('radio', { name: 'Tools' }).click();
  await expect(rows).toHaveText([/Claw hammer/]);
});

test("a product's draft outlives a reload, and a colleague's edit meanwhile", async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const { id } = await addProduct(shop);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/products/${id}`);
  await page.getByLabel('Name in French').fill('Marteau');
  await shop.owner.patch(`${shop.path}/products/${id}`, { nameFr: 'Masse' });
  await page.reload();

  await button(page, 'Restore draft').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Someone else changed this')).toBeVisible();
  await button(page, 'Save my version').click();
  await expect(page.getByRole('link', { name: 'Claw hammer' })).toBeVisible();
  expect(await productTable(shop, 'nameFr')).toEqual([['Marteau']]);
});

test('an owner orders, nests, hides and deletes categories', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  for (const nameEn of ['Paint', 'Saws', 'Tools']) await addCategory(shop, { nameEn });
  const page = await pageFor(shop.owner);
  const rows = page.getByRole('button', { name: /^Edit / });
  await page.goto(`/business/${shop.id}/categories`);

  await button(page, 'Edit Saws').click();
  await page.getByLabel('Name in English').fill('Hand saws');
  await page.getByRole('button', { name: 'Inside' }).click();
  await page.getByRole('radio', { name: 'Tools' }).click();
  await button(page, 'Save').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move Tools up').click();
  await button(page, 'Done').click();
  await page.getByRole('switch', { name: 'Tools' }).click();
  await expect(rows).toHaveText([/Tools.*Hidden/, /Hand saws.*In a hidden category/, /Paint/]);
  await expectAccessible(page);

  await button(page, 'Edit Paint').click();
  await button(page, 'Delete category').click();
  await button(page, 'Delete').click();
  await button(page, 'Subcategories of Tools').click();
  await expect(rows).toHaveText([/Tools/]);
});

test('a category gets a picture but no twin, and hands on its products', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const [tools, saws] = [await addCategory(shop), await addCategory(shop, { nameEn: 'Saws' })];
  await addProduct(shop, { categoryId: saws.id });
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/categories`);

  await button(page, 'Edit Tools').click();
  await chooseFiles(page, 'Choose: Picture', await photoFiles(['tools.jpg']));
  await button(page, 'Change: Picture').waitFor();
  await page.getByLabel('Name in English').fill('saws');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Name in English')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Name in English').fill('Tools');
  await button(page, 'Save').click();

  await button(page, 'Edit Saws').click();
  await button(page, 'Delete category').click();
  await page.getByRole('button', { name: 'Move to' }).click();
  await page.getByRole('radio', { name: 'Tools' }).click();
  await button(page, 'Move them and delete it').click();
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveText([/Tools.*1 product/]);
  const { items } = await shop.owner.get(`${shop.path}/categories`);
  expect(items).toMatchObject([{ id: tools.id, imageUrl: expect.stringContaining('/media/') }]);
});
