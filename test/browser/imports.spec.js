import { addProduct, createShop } from '../support/factories.js';
import { csv, productTable, xlsx } from '../support/priceLists.js';
import { chooseFiles, csvFile, dropOn } from './files.js';
import { expect, expectAccessible, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('an owner says which column is the price, imports a list and exports it', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  await addProduct(shop, { sku: 'H-20' });
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/import`);
  await chooseFiles(
    page,
    'Choose a file',
    csvFile(csv('sku;Samting;New price', 'H-20;;1 200', '0042;Thé;350', 'B;Rice;soon')),
  );

  await expect(page.getByText('“New price” may be the price.')).toBeVisible();
  await button(page, 'The price is “New price”, such as 1 200').click();
  await expect(button(page, 'Import 1 product')).toBeVisible();
  await button(page, 'Choose the columns').click();
  await page.getByRole('button', { name: 'Samting' }).click();
  await page.getByRole('radio', { name: 'Name in English', exact: true }).click();
  await button(page, 'Update the preview').click();
  await expect(page.getByText('Price: 1 000 VT → 1 200 VT')).toBeVisible();
  await expect(page.getByText('Row 4 · Price “soon”')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Import 2 products').click();
  await expect(page.getByRole('link', { name: 'Group variants' })).toBeVisible();
  await page.getByRole('link', { name: 'Add many photos' }).click();
  await expect(button(page, 'Choose a folder')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'See my products').click();
  await expect(page.getByRole('link', { name: 'Thé' })).toContainText('0042');

  await page.getByRole('link', { name: 'Import or export' }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  const saved = await download;
  expect(saved.suggestedFilename()).toMatch(/^banyan-hardware-.*\.csv$/);
  await dropOn(page, await saved.path());
  await expect(page.getByText('There is nothing new to import')).toBeVisible();
});

test('an owner switches on what a workbook hides, hides what it lacks, and undoes it all', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  await addProduct(shop);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/import`);
  const headings = ['Item', 'Price'];
  const book = xlsx({
    Tools: { rows: [headings, ['Axe', 900], ['Saw', 800]], hiddenRows: [3] },
    Paint: { rows: [headings, ['Primer', 500]], isHidden: true },
  });
  await chooseFiles(page, 'Choose a file', {
    name: 'Février.xlsx',
    mimeType: 'application/zip',
    buffer: book,
  });

  await expect(page.getByText('Left out: hidden in the workbook')).toBeVisible();
  await page.getByRole('switch', { name: 'Paint' }).click();
  await expect(button(page, 'Import 2 products')).toBeVisible();
  await page.getByRole('switch', { name: 'Hidden or filtered rows' }).click();
  await expect(button(page, 'Import 3 products')).toBeVisible();
  await page.getByRole('switch', { name: 'Hide the product that is not in this file' }).click();
  await expect(page.getByText('One product disappears.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Import 3 products').click();
  await page.getByRole('button', { name: /^Undo/ }).click();
  expect(await productTable(shop, 'visible')).toEqual([[true], [false], [true], [true]]);
  await button(page, 'Undo it').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  expect(await productTable(shop, 'nameEn', 'visible')).toEqual([['Claw hammer', true]]);
  const { items } = await shop.owner.get(`${shop.path}/changes`);
  expect(items[0].details.fileName).toBe('Février.xlsx');
});
