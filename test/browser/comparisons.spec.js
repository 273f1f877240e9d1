import { createUser } from '../support/factories.js';
import { requestQuote } from '../support/quotes.js';
import {
  compareRoofRepair,
  createRoofShops,
  QUANTITIES,
  roofLines,
} from '../support/roofRepair.js';
import { expect, expectAccessible, test } from './fixtures.js';

const DESKTOP = { width: 1280, height: 900 };
const WORDINGS = {
  'Reef Supplies': ['ROOF SHEETS 300CM', 'Vis de toiture, boîte', 'Timber 50 x 100mm'],
  'Coral Builders': ['Roofing sheet 3 m', 'Roof screws 65 mm', 'Timber 100×50'],
};

const button = (page, name) => page.getByRole('button', { name });
const link = (page, name) => page.getByRole('link', { name });
const main = (page) => page.getByRole('main');
const sheet = (page) => page.getByRole('dialog');
const inboxOf = async (shop) => (await shop.owner.get(`${shop.path}/quote-requests`)).items;

async function fillCart(page, shop) {
  for (const [index, product] of shop.products.entries()) {
    await page.goto(`/products/${product.id}`);
    await page.getByRole('textbox', { name: 'Quantity' }).fill(String(QUANTITIES[index]));
    await button(page, /^Add to cart/).click();
  }
  await page.goto('/cart');
  await page.getByRole('radio', { name: /Delivery by the shop/ }).click();
  await page.getByRole('textbox', { name: 'Delivery address' }).fill('Freshwota 3');
}

test('one cart goes to four shops, and the best offer is accepted', async ({ server, pageFor }) => {
  test.slow();
  const shops = await createRoofShops(server, WORDINGS);
  const page = await pageFor(await createUser(server));
  await fillCart(page, shops[0]);

  await link(page, 'Ask other shops').click();
  await expect(
    page.getByRole('checkbox', { name: /Reef Supplies.*3 of 3.*Port Vila/ }),
  ).toBeChecked();
  await expectAccessible(page);
  await button(page, 'This list').click();
  await page.getByRole('textbox', { name: 'Name of the list' }).fill('Roof repair');
  await button(page, 'Done').click();
  await button(page, 'Continue with 4 shops').click();
  await expectAccessible(page);
  await button(page, 'Pick a product for 1 item').click();
  await page.getByRole('radio', { name: 'Roof screws 65 mm' }).click();
  await expect(button(page, 'Done')).toBeDisabled();
  await button(page, 'Also 6').click();
  await button(page, 'Done').click();
  await button(page, 'Send 4 requests').click();
  await expect(main(page)).toContainText(
    /Roof repair.*0 of 4 shops replied.*Waiting for the shops/,
  );

  for (const shop of shops) await shop.reply((await inboxOf(shop))[0]);
  await page.reload();
  await expect(main(page)).toContainText(
    /Best offer.*Tamtam Traders.*196\s900\sVT.*4\s810\sVT less/,
  );
  await expect(button(page, /Reef Supplies 201\s710\sVT Complete/)).toBeVisible();
  await expect(button(page, /Banyan Hardware 153\s870\sVT No Timber/)).toBeVisible();
  await expect(button(page, /Coral Builders 170\s200\sVT 30 of 40/)).toBeVisible();
  await expectAccessible(page);

  await page.setViewportSize(DESKTOP);
  const cells = (name) => page.getByRole('row', { name }).getByRole('cell');
  await expect(cells(/^Total to pay/)).toContainText(['196 900', '201 710', '153 870', '170 200']);
  await expect(cells(/^Same goods/)).toContainText(['111 900', '114 885', '115 920', '115 200']);
  await expectAccessible(page);

  await button(page, 'Accept: Tamtam Traders').click();
  await expect(page.getByRole('checkbox', { name: 'Turn down the other shops' })).toBeChecked();
  await expectAccessible(page);
  await button(page, /Accept for 196\s900\sVT/).click();
  await expect(sheet(page)).toContainText(/What happens next.*Q-1001/);
  await button(page, 'Done').click();
  await expect(cells(/^Same goods/)).toContainText(['111 900', '114 885', '115 920', '115 200']);
  await page.goto('/cart');
  await expect(main(page)).toContainText('Your cart is empty');

  for (const shop of shops) {
    const desk = await pageFor(shop.owner);
    await desk.goto(`/business/${shop.id}/quotes/${(await inboxOf(shop))[0].id}`);
    await expect(main(desk)).toContainText(shop === shops[0] ? 'Accepted' : 'Declined');
    const others = shops.filter((other) => other !== shop).map(({ name }) => name);
    await expect(main(desk)).not.toContainText(new RegExp(['Roof repair', ...others].join('|')));
  }
});

test('a changed price is flagged, and a lost reply doubles no request', async ({
  server,
  pageFor,
}) => {
  const shops = await createRoofShops(server);
  const [tamtam, reef] = shops;
  const shopper = await createUser(server);
  const request = await requestQuote(shopper, tamtam, roofLines(tamtam));
  const page = await pageFor(shopper);
  await page.goto(`/ask?requestId=${request.id}`);
  await button(page, 'Continue with 3 shops').click();

  await reef.owner.patch(`${reef.path}/products/${reef.products[0].id}`, { priceVt: 4000 });
  await button(page, 'Send 3 requests').click();
  await expect(page.getByRole('alert')).toContainText(/Reef Supplies.*Nothing was sent/);
  await expect(button(page, /The price has changed 4\s600\sVT/)).toBeVisible();

  const loseReply = (route) => route.fetch().then(() => route.fulfill({ status: 502 }));
  await page.route('**/api/comparisons/ask', loseReply, { times: 1 });
  await button(page, 'Send 3 requests').click();
  await expect.poll(() => inboxOf(reef)).toHaveLength(1);
  await button(page, 'Send again').click();
  await expect(main(page)).toContainText('0 of 4 shops replied');
  for (const shop of shops) expect(await inboxOf(shop)).toHaveLength(1);
});

test('a near miss is never preselected, and says what differs', async ({ server, pageFor }) => {
  const [tamtam] = await createRoofShops(server, {
    'Reef Supplies': ['Roofing sheet 6 m', 'Roofing screws, box', 'Treated timber 100×50'],
  });
  const shopper = await createUser(server);
  const request = await requestQuote(shopper, tamtam, roofLines(tamtam));
  const page = await pageFor(shopper);
  await page.goto(`/ask?requestId=${request.id}`);
  await button(page, 'Continue with 3 shops').click();

  await button(page, /^Reef Supplies/).click();
  await expect(button(page, /VT each/)).toHaveText([/Roofing screws, box/]);
  await button(page, /Timber 100×50/).click();
  await page.getByRole('radio', { name: /Treated timber.*Also says “Treated”/ }).click();
  await button(page, 'Done').click();
  await expect(button(page, /Treated timber.*For 20 × Timber.*VT each/)).toBeVisible();

  await button(page, /Roofing sheet 3/).click();
  await expect(page.getByRole('radio', { name: /6\sm instead of 3\sm/ })).not.toBeChecked();
});

test('ticked requests are compared, paired, trimmed and renamed', async ({ server, pageFor }) => {
  const shopper = await createUser(server);
  for (const shop of (await createRoofShops(server, WORDINGS)).slice(0, 2)) {
    await shop.reply(await requestQuote(shopper, shop, roofLines(shop)));
  }
  const page = await pageFor(shopper);
  await page.goto('/quotes');
  await button(page, 'Compare').click();
  await page.getByRole('checkbox', { name: /Tamtam/ }).click();
  await page.getByRole('checkbox', { name: /Reef/ }).click();
  await button(page, 'Compare 2 requests').click();

  await expect(main(page)).toContainText(/Same item\?.*3 to check.*No offer has everything/);
  await button(page, 'Yes, the same').click();
  await button(page, 'See all 2 close matches').click();
  await expect(sheet(page).getByRole('checkbox', { checked: true })).toHaveCount(2);
  await button(page, 'Pair 2 items').click();
  await expect(main(page)).toContainText(/Best offer.*Tamtam Traders/);

  await button(page, /^20\s× Timber 100×50/).click();
  await expectAccessible(page);
  await button(page, 'I no longer need this').click();
  await expect(main(page)).toContainText('Includes 48 000 VT for an item that is not wanted');

  await button(page, 'More actions').click();
  await button(page, 'Rename').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await expect(name).toBeFocused();
  await name.fill('Church roof');
  await name.press('Enter');
  await button(page, 'Back').click();
  await expect(link(page, /Church roof.*2 of 2 shops replied/)).toBeVisible();
  await expectAccessible(page);
});

test('a correction stops an accept, and missing items are asked for elsewhere', async ({
  server,
  pageFor,
}) => {
  const shops = await createRoofShops(server);
  const { shopper, requests, path } = await compareRoofRepair(server, shops);
  const page = await pageFor(shopper);
  // Read receipts refresh the comparison, which could bring in the correction too early.
  for (const { id } of requests) await shopper.post(`/quote-requests/${id}/read`, { revision: 1 });
  await page.goto(path);
  await button(page, /^Coral Builders/).click();
  await button(sheet(page), /Accept this offer/).click();
  await expect(sheet(page)).toContainText(/still to find.*10\s×\sRoofing sheet/);

  await shops[3].reply(requests[3], { deliveryFeeVt: 6000 });
  await button(page, /Accept for 170\s200\sVT/).dblclick({ delay: 200 });
  await expect(sheet(page)).toContainText(/corrected.*Delivery fee.*5\s000\sVT.*6\s000\sVT/);
  await expect(button(page, /Accept for 171\s200\sVT/)).toBeDisabled();
  await page.getByRole('checkbox', { name: /171\s200\sVT/ }).click();
  await button(page, /Accept for 171\s200\sVT/).click();
  await expect(sheet(page)).toContainText('Your order comes to 171 200 VT');
  await button(page, 'Done').click();

  await link(page, 'Ask for the missing items').click();
  await expect(page.getByRole('textbox', { name: 'Quantity of Roofing sheet' })).toHaveValue('10');
  await button(page, 'Continue with 3 shops').click();
  await button(page, 'Send 3 requests').click();
  await expect(main(page)).toContainText('1 item · 0 of 3 shops replied');
});

test('an expired offer is asked for again, and another shop joins', async ({ server, pageFor }) => {
  server.clock.runFrom('2027-01-08T00:00:00Z');
  const shops = (await createRoofShops(server)).slice(0, 3);
  const { shopper, path } = await compareRoofRepair(server, shops, { validUntil: '2027-01-10' });
  server.clock.runFrom('2027-01-11T00:00:00Z');
  const page = await pageFor(shopper);
  await page.goto(path);
  await expect(main(page)).toContainText('None of these offers can be accepted');
  await expect(button(page, /Accept/)).toBeHidden();

  await link(page, 'Ask again').first().click();
  await button(page, 'Request quote').click();
  await expect(main(page)).toContainText('3 items · 2 of 3 shops replied');

  await link(page, 'Ask another shop').click();
  await button(page, 'Continue with 1 shop').click();
  await button(page, 'Request quote').click();
  await expect(main(page)).toContainText('3 items · 2 of 4 shops replied');
});
