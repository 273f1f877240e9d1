import { addHammers } from '../support/bulkProducts.js';
import { addCategory, addDeal, addMember, addProduct, createShop } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';

const DESKTOP = { viewport: { width: 1280, height: 800 } };

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const cell = (page, name) => page.getByRole('textbox', { name, exact: true });
const tick = (page, name) => page.getByRole('checkbox', { name: `Select ${name}`, exact: true });
const names = (page) => page.getByRole('table').getByRole('link');

async function openTable(pageFor, shop, client = shop.owner) {
  const page = await pageFor(client, DESKTOP);
  await page.goto(`/business/${shop.id}/products`);
  return page;
}

const stored = async (shop, field) =>
  (await shop.owner.get(`${shop.path}/products`)).items.map((product) => product[field]);

test('prices and stock are typed down the table, which sorts', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  const adze = await addProduct(shop, { nameEn: 'Adze' });
  for (const nameEn of ['Bolt', 'Chisel']) await addProduct(shop, { nameEn });
  const page = await openTable(pageFor, shop);
  async function enter(text, key) {
    await page.keyboard.type(text);
    await page.keyboard.press(key);
  }

  await cell(page, 'Price of Adze').click();
  await enter('2 400', 'Enter');
  await enter('12.5', 'Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number, with no decimals.');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await page.keyboard.press('ArrowDown');
  await enter('3000', 'Tab');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect.poll(() => stored(shop, 'stock')).toEqual([50, 50, null]);
  await expect.poll(() => stored(shop, 'priceVt')).toEqual([2400, 1000, 3000]);

  await shop.owner.patch(`${shop.path}/products/${adze.id}`, { stock: 7 });
  await cell(page, 'Stock of Adze').click();
  await enter('9', 'Enter');
  await expect(page.getByRole('alert')).toContainText('Someone else has made it 7');
  await cell(page, 'Stock of Adze').press('Enter');
  await expect(page.getByText('Stock of Adze saved: 9')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(cell(page, 'Stock of Adze')).toHaveValue('7');

  await button(page, 'Price, before VAT').click();
  await expect(names(page)).toHaveText([/Bolt/, /Adze/, /Chisel/]);
  await button(page, 'Price, before VAT').click();
  await expect(page).toHaveURL(/sort=-price/);
  await page.reload();
  await expect(names(page)).toHaveText([/Chisel/, /Adze/, /Bolt/]);
});

test('staff raise all prices but one, and undo it around a later edit', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  await addHammers(server.db, shop, 300);
  const page = await openTable(pageFor, shop, await addMember(server, shop, 'staff'));

  await button(page, 'Select all 300').click();
  await tick(page, 'Hammer 2').click();
  await expect(button(page, 'Put on a deal')).toHaveCount(0);
  await button(page, 'Change prices').click();
  await cell(page, 'Percentage').fill('5');
  await expect(page.getByText(/1\s000 → 1\s050\sVT/)).toHaveCount(5);
  await addProduct(shop, { nameEn: 'Saw' });
  await button(page, 'Change 299 prices').click();
  await expect(page.getByText('nothing was done')).toBeVisible();
  await button(page, 'Change 300 prices').click();
  await expect(cell(page, 'Price of Hammer 1')).toHaveValue(/1\s050/);
  await expect(cell(page, 'Price of Hammer 2')).toHaveValue(/1\s000/);

  await cell(page, 'Price of Hammer 3').fill('990');
  await page.keyboard.press('Enter');
  await page.getByRole('link', { name: 'Recent changes' }).click();
  await button(page, 'Undo: Raised 300 prices by 5%').click();
  await button(page, 'Undo it').click();
  await expect(page.getByRole('main').getByText('1 field was left alone')).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await expect(cell(page, 'Price of Hammer 1')).toHaveValue(/1\s000/);
  await expect(cell(page, 'Price of Hammer 3')).toHaveValue('990');
});

test('the table goes on loading as its scroll bar is dragged to the end', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  await addHammers(server.db, shop, 300);
  const page = await openTable(pageFor, shop);
  await expect(async () => {
    await page
      .getByRole('table')
      .evaluate(({ firstChild: list }) => (list.scrollTop = list.scrollHeight));
    expect(await tick(page, 'Hammer 300').count()).toBe(1);
  }).toPass({ intervals: [300] });
  expect(await page.getByRole('row').count()).toBeLessThan(100);
});

test('a range of rows is grouped, put on a deal, deleted and brought back', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  for (const litres of [1, 4, 10])
    await addProduct(shop, { nameEn: `Roof paint ${litres} L`, priceVt: 900 * litres });
  await addProduct(shop, { nameEn: 'Saw' });
  await addDeal(shop, { percentOff: 20 });
  const page = await openTable(pageFor, shop);
  const paint = page.getByRole('row').filter({ hasText: '3 variants' });

  await tick(page, 'Roof paint 1 L').click();
  await tick(page, 'Roof paint 10 L').click({ modifiers: ['Shift'] });
  await button(page, 'Group as variants').click();
  await expect(page.getByLabel('Name in English')).toHaveValue('Roof paint');
  await button(page, 'Group 3 products').click();
  await button(page, '3 variants').click();
  await cell(page, 'Price of Roof paint 10 L').fill('8500');
  await page.keyboard.press('Enter');
  await expect(paint).toContainText(/900 – 8\s500/);

  await tick(page, 'Roof paint').click();
  await button(page, 'Put on a deal').click();
  await page.getByRole('radio', { name: 'Cyclone season' }).click();
  await button(page, 'Put 3 products on this deal').click();
  await expect(paint).toContainText('−20%');

  await tick(page, 'Roof paint').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete 3 products').click();
  await expect(names(page)).toHaveText([/Saw/]);
  await button(page, 'Undo').click();
  await expect(paint).toContainText('−20%');
});

test('on a phone, all that match a search are moved, but not corrected matches', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const tools = await addCategory(shop);
  for (const nameEn of ['Claw hammer', 'Ladder', 'Sledge hammer'])
    await addProduct(shop, { nameEn });
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/products?q=hamer`);

  await button(page, 'Select').click();
  await expect(page.getByText('0 exact matches')).toBeVisible();
  await page.getByRole('searchbox').fill('hammer');
  await button(page, 'Select all 2').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Choose an action').click();
  await button(page, 'Move').click();
  await page.getByRole('button', { name: 'Move to' }).click();
  await page.getByRole('radio', { name: 'Tools' }).click();
  await button(page, 'Move 2 products').click();
  await expect(page.getByText('Moved 2 products to “Tools”')).toBeVisible();
  expect(await stored(shop, 'categoryId')).toEqual([tools.id, null, tools.id]);
});
