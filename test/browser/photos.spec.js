import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { addProduct, createShop } from '../support/factories.js';
import { productTable } from '../support/priceLists.js';
import { chooseFiles, dropOn, photoFiles } from './files.js';
import { expect, expectAccessible, test } from './fixtures.js';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const UPLOADS = /\/products\/\d+\/photos/;

const photoCounts = async (shop) =>
  (await productTable(shop, 'imageUrls')).map(([urls]) => urls.length);

const keptCopies = (page, { id }) =>
  page.evaluate(
    async (name) => (await (await caches.open(name)).keys()).length,
    `photos/${id}/files`,
  );

async function openPhotos(server, pageFor) {
  const shop = await createShop(server);
  for (const [at, nameEn] of ['Axe', 'Bolt 8 mm', 'Bolt 10 mm', 'Saw'].entries()) {
    await addProduct(shop, { nameEn, sku: `BAN-100${at}` });
  }
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/products`);
  await page.getByRole('link', { name: 'Add many photos' }).click();
  await button(page, 'Choose photos').waitFor();
  return { shop, page };
}

async function folderOf(files) {
  const folder = test.info().outputPath('photos');
  for (const { name, buffer } of files) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), buffer);
  }
  return folder;
}

test('a folder is placed, goes on after a reload with no photo twice, and is undone', async ({
  server,
  pageFor,
}) => {
  const { shop, page } = await openPhotos(server, pageFor);
  const folder = await folderOf([
    ...(await photoFiles([
      'BAN-1000.jpg',
      'ban-1000 (2).JPG',
      'bolt.jpg',
      'IMG_7.jpg',
      'Saw/1.jpg',
    ])),
    { name: 'prices.txt', buffer: 'Axe 900' },
  ]);
  await dropOn(page, folder);
  await expect(page.getByText('1 file is not a photo')).toBeVisible();
  await button(page, '2 to place').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Bolt 10/ }).click();
  await button(page, 'Find its product: IMG_7.jpg').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Bolt 8/ })
    .click();

  // The first three arrive, and their replies never do.
  const heard = [];
  await page.route(UPLOADS, (route) => heard.push(route.request().url()) && route.continue());
  const session = await page.context().newCDPSession(page);
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*fileKey=*', requestStage: 'Response' }],
  });
  await button(page, 'Add 5 photos').click();
  await expect.poll(() => photoCounts(shop)).toEqual([1, 1, 1, 0]);
  await expect.poll(() => keptCopies(page, shop)).toBe(5);
  await page.reload();
  await session.detach();

  await button(page, 'Add 2 photos').click();
  await expect(page.getByText('All 5 photos are in your catalog.')).toBeVisible();
  expect(await photoCounts(shop)).toEqual([2, 1, 1, 1]);
  expect(heard).toHaveLength(5);
  await expect.poll(() => keptCopies(page, shop)).toBe(0);

  await button(page, 'Take these photos off again').click();
  await button(page, 'Undo it').click();
  await expect(button(page, 'Choose photos')).toBeVisible();
  expect(await photoCounts(shop)).toEqual([0, 0, 0, 0]);
});

test('with no room for copies, photos that are chosen again go where they were put', async ({
  server,
  pageFor,
}) => {
  const { page } = await openPhotos(server, pageFor);
  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new DOMException('', 'QuotaExceededError'));
  });
  const files = await photoFiles(['bolt.jpg']);
  await chooseFiles(page, 'Choose photos', files);
  await page.getByRole('button', { name: /^Bolt 10/ }).click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('isPlacedByHand'));
  await page.reload();

  await expect(page.getByText('Choose the same photos or folder again')).toBeVisible();
  await chooseFiles(page, 'Choose photos', files);
  await expect(button(page, 'Add 1 photo')).toBeVisible();
});

test('an upload outlasts a lost connection, a bad file and a visit elsewhere', async ({
  server,
  pageFor,
}) => {
  const { shop, page } = await openPhotos(server, pageFor);
  const axes = await photoFiles(Array.from({ length: 9 }, (_, at) => `Axe (${at + 1}).jpg`));
  const broken = { ...axes[0], name: 'Saw.jpg', buffer: Buffer.from('not a picture') };
  await chooseFiles(page, 'Choose photos', [...axes, broken]);
  await expect(button(page, '1 with no room')).toBeVisible();

  const cutOff = (route) =>
    page
      .context()
      .setOffline(true)
      .then(() => route.abort());
  await page.route(UPLOADS, cutOff, { times: 1 });
  await button(page, 'Add 9 photos').click();
  await expect(page.getByText('This will go on by itself')).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(false);
  await expect.poll(() => photoCounts(shop)).toEqual([8, 0, 0, 0]);

  await page.getByRole('link', { name: 'Add many photos' }).click();
  await expect(page.getByRole('group', { name: 'Saw.jpg' })).toContainText('cannot be opened');
  await button(page, 'Done').click();
  await button(page, 'Leave them out').click();
  await expect(page).toHaveURL(/\/products$/);
});

test('an upload stops when the shop has no room for pictures, and goes on once it has', async ({
  server,
  pageFor,
}) => {
  const { shop, page } = await openPhotos(server, pageFor);
  const { shopPicturesMb } = server.settings;
  const heard = [];
  await page.route(UPLOADS, (route) => heard.push(route.request().url()) && route.continue());
  const names = ['Axe.jpg', 'Axe (2).jpg', 'Axe (3).jpg'];
  await chooseFiles(page, 'Choose photos', await photoFiles(names));

  server.settings.shopPicturesMb = 0;
  await button(page, 'Add 3 photos').click();
  await expect(page.getByText('no room for more pictures')).toBeVisible();
  await expect(button(page, 'Add 3 photos')).toBeVisible();
  expect(heard).toHaveLength(1);

  server.settings.shopPicturesMb = shopPicturesMb;
  await button(page, 'Add 3 photos').click();
  await expect.poll(() => photoCounts(shop)).toEqual([3, 0, 0, 0]);
});
