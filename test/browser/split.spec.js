import { decideOn } from '../support/quotes.js';
import { askForSlab, compareRoofAndSlab, createSlabShops } from '../support/roofAndSlab.js';
import { expect, expectAccessible, test } from './fixtures.js';

const DESKTOP = { width: 1280, height: 900 };

const button = (page, name) => page.getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const order = (page, name) => page.getByRole('group', { name });
const main = (page) => page.getByRole('main');
const sheet = (page) => page.getByRole('dialog');

async function openList(server, pageFor) {
  const shops = await createSlabShops(server);
  const { shopper, requests, path } = await compareRoofAndSlab(server, shops);
  // Read receipts refresh the screen, which some of these tests need stale.
  for (const { id } of requests) await shopper.post(`/quote-requests/${id}/read`, { revision: 1 });
  const page = await pageFor(shopper);
  await page.goto(path);
  await expect(radio(page, /Two shops 224\s641/)).toBeChecked();
  const orderTotals = async () =>
    (await shopper.get(path)).requests.map((request) => request.order?.totalVt ?? request.state);
  return { shops, shopper, requests, page, orderTotals };
}

test('a row is moved on a phone and in the table, and one act makes the orders', async ({
  server,
  pageFor,
}) => {
  const { page, orderTotals } = await openList(server, pageFor);
  await expect(radio(page, /One shop 232\s200/)).toBeVisible();
  await expect(order(page, 'Banyan Hardware')).toContainText(/109\s641.*4\s×\sRoof paint 10\sL/);
  await expectAccessible(page);

  await button(page, /Cement/).click();
  await expectAccessible(page);
  await radio(page, /Coral Builders.*3\s000\sVT more in all/).click();
  await expect(order(page, 'Coral Builders')).toContainText('51 000 VT');
  await page.reload();
  await expect(main(page)).toContainText(/Your own split.*227\s641\sVT/);

  await page.setViewportSize(DESKTOP);
  const row = (name) => page.getByRole('row', { name });
  await radio(row(/^40\s× Cement/), /48\s000/).click();
  await expect(row(/^Total to pay/).getByRole('cell')).toHaveText(['115 000 VT', '109 641 VT', '']);
  await expectAccessible(page);

  await button(page, 'Review 2 orders').click();
  await expect(order(sheet(page), 'Banyan Hardware')).toContainText(/Roof paint 10\sL/);
  await button(page, /Accept for 224\s641\sVT/).click();
  await expect(sheet(page)).toContainText(/2 orders placed.*224\s641\sVT/);
  expect(await orderTotals()).toEqual([109_641, 115_000, 'declined']);
  await page.goto('/quotes');
  await expect(main(page)).toContainText('You chose Banyan Hardware, Tamtam Traders');
});

test('a split that a shop has corrected is not bought by a second tap', async ({
  server,
  pageFor,
}) => {
  const { shops, requests, page, orderTotals } = await openList(server, pageFor);
  await button(page, 'Review 2 orders').click();
  await shops[1].reply(requests[1], { deliveryFeeVt: 49_000 });
  await button(page, /Accept for 224\s641\sVT/).dblclick({ delay: 200 });
  await expect(sheet(page)).toContainText(/was 224\s641\sVT. It is now 269\s641\sVT/);
  await expect(button(page, /Accept for 269\s641\sVT/)).toBeDisabled();
  expect(await orderTotals()).toEqual(['quoted', 'quoted', 'quoted']);
});

test('a quotation’s own screen asks before buying twice, and closes the rest', async ({
  server,
  pageFor,
}) => {
  const { shopper, requests, page, orderTotals } = await openList(server, pageFor);
  await page.goto(`/quotes/${requests[1].id}`);
  await button(page, /^Accept$/).click();
  await expect(checkbox(page, 'Turn down the other shops')).toBeChecked();

  await decideOn(shopper, requests[2], 'accept');
  await button(page, 'Accept quotation').click();
  await expect(sheet(page)).toContainText(/already ordered 3 of these.*from Coral Builders/);
  await expect(button(page, 'Accept quotation')).toBeDisabled();
  await checkbox(page, 'Yes, buy them a second time').click();
  await button(page, 'Accept quotation').click();
  await expect.poll(orderTotals).toEqual(['declined', 232_200, 207_600]);
});

test('a day can be set, and what a choice leaves out is bought from an open offer', async ({
  server,
  pageFor,
}) => {
  const { page, orderTotals } = await openList(server, pageFor);
  await radio(page, /One shop/).click();
  await button(page, 'When do you need it?').click();
  await page.getByLabel('Needed by').fill(server.clock.now().toISOString().slice(0, 10));
  await button(sheet(page), 'Save').click();
  await expect(button(page, /^Banyan Hardware.*Late: Timber/)).toBeVisible();

  await button(page, /^Coral Builders/).click();
  await button(sheet(page), /Accept this offer/).click();
  await expect(checkbox(page, 'Turn down the other shops')).not.toBeChecked();
  await button(page, /Accept for 207\s600\sVT/).click();
  await button(page, 'Done').click();
  await button(page, 'Review the order').click();
  await button(page, /Accept for 36\s225\sVT/).click();
  await expect.poll(orderTotals).toEqual([36_225, 'declined', 207_600]);
});

test('My Quotes does not take an old order for the choice', async ({ server, pageFor }) => {
  const shops = await createSlabShops(server);
  const { shopper, requests } = await compareRoofAndSlab(server, shops);
  const old = await decideOn(shopper, requests[1], 'accept', { closeOthers: true });
  const itemLineIds = old.lines.map(({ id }) => id);
  await askForSlab(shopper, [shops[0]], { name: 'Next house', requestIds: [old.id], itemLineIds });
  const page = await pageFor(shopper);
  await page.goto('/quotes');
  await expect(page.getByRole('link', { name: /Next house/ })).toContainText(
    '1 of 2 shops replied',
  );
});
