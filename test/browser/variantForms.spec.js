import { addGroup, addProduct, createShop } from '../support/factories.js';
import { productTable } from '../support/priceLists.js';
import { expect, expectAccessible, test } from './fixtures.js';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a product is sold by the metre, on request and uncounted', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  const { id } = await addProduct(shop, { nameEn: 'Chain', stock: 0 });
  const stored = () => productTable(shop, 'priceVt', 'stock', 'unit', 'featured');
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/products/${id}`);
  await page.getByRole('checkbox', { name: 'On request' }).click();
  await page.getByRole('checkbox', { name: 'Not counted' }).click();
  await field(page, 'Selling unit').fill('per metre');
  await page.getByRole('switch', { name: 'Featured' }).click();
  await button(page, 'Save').click();
  await expect.poll(stored).toEqual([[null, null, 'per metre', true]]);

  await page.getByRole('link', { name: 'Chain' }).click();
  await page.getByRole('checkbox', { name: 'On request' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await field(page, 'Price').fill('450');
  await button(page, 'Save').click();
  await expect.poll(stored).toEqual([[450, null, 'per metre', true]]);
});

test('a new product gets sizes and colours', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  const page = await pageFor(shop.owner, { viewport: { width: 1280, height: 800 } });
  await page.goto(`/business/${shop.id}/products/new`);
  await expect(page.getByRole('link', { name: 'Banyan Hardware: switch shop' })).toBeVisible();
  await field(page, 'Name in English').fill('Boot');
  await field(page, 'Price').fill('6900');
  await field(page, 'Stock').fill('4');
  await page.getByRole('button', { name: 'Add sizes or colours' }).click();

  await field(page, 'Size: add values').fill('9, 10');
  await page.keyboard.press('Enter');
  await field(page, 'Price of 10').fill('7 400');
  await button(page, 'Add an option').click();
  await field(page, 'Colour: add values').fill('Black, Tan');
  await button(page, 'Add to Colour').click();
  await button(page, 'Take out 9, Tan').click();
  await field(page, 'Stock of 10, Tan').fill('2');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/products$/);
  expect(await productTable(shop, 'nameEn', 'priceVt', 'stock')).toEqual([
    ['Boot 9, Black', 6900, 4],
    ['Boot 10, Black', 7400, null],
    ['Boot 10, Tan', 7400, 2],
  ]);
});

test('a group is edited around a colleague, and then ungrouped', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  const [medium] = (await addGroup(shop)).variants;
  const address = `/business/${shop.id}/products/${medium.id}`;
  const page = await pageFor(shop.owner);
  await page.goto(address);
  await page.getByRole('button', { name: 'Edit all variants' }).click();
  await field(page, 'Size of L').fill('m');
  await button(page, 'Save').click();
  await expect(page.getByText('Another variant has these options.')).toBeVisible();

  await field(page, 'Size of m').fill('L');
  await field(page, 'Name in English').fill('Mitts');
  await shop.owner.patch(`${shop.path}/products/${medium.id}`, { stock: 3 });
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/products$/);

  await page.goto(`${address}/variants`);
  await button(page, 'Ungroup').click();
  await button(page.getByRole('dialog'), 'Ungroup').click();
  await expect(page).toHaveURL(/\/products$/);
  expect(await productTable(shop, 'nameEn', 'stock', 'group')).toEqual([
    ['Mitts L', 10, null],
    ['Mitts M', 3, null],
  ]);
});

test('suggested groups are confirmed together, and undone', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  for (const name of ['Glue', 'Oil', 'Paint']) {
    for (const size of ['1 L', '4 L']) await addProduct(shop, { nameEn: `${name} ${size}` });
  }
  const grouped = async () =>
    (await productTable(shop, 'group')).flatMap(([group]) => group?.nameEn ?? []);
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/products`);
  await page.getByRole('link', { name: 'Group variants' }).click();
  await page.getByRole('checkbox', { name: 'Oil' }).click();
  await expectAccessible(page);
  await button(page, 'Make 2 groups').click();
  await expect.poll(grouped).toEqual(['Glue', 'Glue', 'Paint', 'Paint']);

  await button(page, 'Undo').click();
  await expect.poll(grouped).toEqual([]);
  await expect(button(page, 'Make 2 groups')).toBeEnabled();
});
