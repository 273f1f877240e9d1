import { addDeal, addProduct, createShop, createUser } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { giveContactDetails, signInByCode } from './signIn.js';

const button = (within, name) => within.getByRole('button', { name, exact: true });
const groupOf = (page, shop) => page.getByRole('region', { name: shop.name });
const breakdown = (within) =>
  within.getByRole('list', { name: 'Price breakdown' }).getByRole('listitem');
const requestsOf = async (shopper) => (await shopper.get('/quote-requests')).items;

/** Adds one of each product from its shop's catalog, and opens the cart. */
async function fillCart(page, ...products) {
  for (const { businessId, nameEn } of products) {
    await page.goto(`/shops/${businessId}`);
    await button(page, `Add ${nameEn} to the cart`).click();
  }
  await page.getByRole('link', { name: /^Cart, / }).click();
  await expect(page.getByRole('radiogroup', { name: 'Delivery method' })).toHaveCount(
    new Set(products.map(({ businessId }) => businessId)).size,
  );
}

test('acceptance check 1: with no account, an added item shows in the cart with VAT and total', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  await addProduct(shop);
  await page.goto('/');
  await page.getByRole('link', { name: shop.name }).click();
  await button(page, 'Add Claw hammer to the cart').click();
  await page.getByRole('link', { name: 'Cart, 1 item' }).click();
  await expect(groupOf(page, shop)).toContainText('Claw hammer');

  await page.reload();
  await expect(breakdown(page)).toContainText([/VAT \(15%\)150\sVT/, /Total1\s150\sVT/]);
  await expect(page).toHaveURL('/cart');
  await expectAccessible(page);
});

test('acceptance check 2: Request quote leads a guest to sign in, and back to the same cart', async ({
  page,
  server,
}) => {
  await fillCart(page, await addProduct(await createShop(server)));
  await button(page, 'One more: Quantity of Claw hammer').click();
  await button(page, 'Request quote').click();
  await signInByCode(page, server, 'mere@example.com');
  await giveContactDetails(page);

  await expect(page).toHaveURL('/cart');
  await expect(page.getByRole('textbox', { name: 'Quantity of Claw hammer' })).toHaveValue('2');
  await expect(page.getByText('Your request has not been sent yet')).toBeInViewport();
  await button(page, 'Request quote').click();
  await page.getByRole('link', { name: /Q-1001/ }).click();
  await expect(page.getByText('Banyan Hardware has your request.')).toBeVisible();
});

test('a guest comes back to the top of a long cart, however soon sign-in covered it', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await fillCart(page, await addProduct(await createShop(server)));
  await button(page, 'Request quote').evaluate(async (element) => {
    const { requestAnimationFrame, addEventListener } = globalThis;
    element.scrollIntoView();
    await new Promise(requestAnimationFrame);
    // A fast browser hides the cart before it has reported its next scroll.
    addEventListener('scroll', (event) => event.stopPropagation(), { capture: true });
  });
  await button(page, 'Request quote').click();
  await signInByCode(page, server, 'mere@example.com');
  await giveContactDetails(page);

  await expect(page.getByText('Your request has not been sent yet')).toBeInViewport();
});

test('acceptance check 3: 2 × 1 000 VT before VAT makes 2 000, 300 and 2 300', async ({
  page,
  server,
}) => {
  await fillCart(page, await addProduct(await createShop(server)));
  await page.getByRole('textbox', { name: 'Quantity of Claw hammer' }).fill('2');
  await expect(breakdown(page)).toHaveText([
    'Subtotal2 000 VT',
    'VAT (15%)300 VT',
    'Total2 300 VT',
  ]);
});

test('a cart of three shops makes three requests, and a blocked group waits', async ({
  server,
  pageFor,
}) => {
  const reef = await createShop(server, {
    name: 'Reef Supplies',
    deliveryOptions: [
      { method: 'collection', enabled: true },
      { method: 'subcontractor', enabled: true, feeVt: 500 },
    ],
  });
  const shops = [reef, await createShop(server), await createShop(server, { name: 'Tamtam' })];
  const shopper = await createUser(server, { phone: '' });
  const page = await pageFor(shopper);
  await fillCart(page, ...(await Promise.all(shops.map((shop) => addProduct(shop)))));

  await button(page, 'Send 3 requests').click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('555 1234');
  await button(page, 'Save and send').click();
  await expect(page.getByText('2 requests sent')).toBeVisible();

  const group = groupOf(page, reef);
  await expect(group.getByRole('alert')).toHaveText([
    'Choose a delivery method.',
    /Check the fields marked in red/,
  ]);
  await expect(group.getByRole('radio')).toHaveText([/In-store collection/, /Sub-contractor/]);
  await group.getByRole('radio', { name: 'Sub-contractor' }).click();
  await group.getByRole('textbox', { name: 'Delivery address' }).fill('Freswota 4');
  await button(group, 'Add a note').click();
  await group.getByRole('textbox', { name: 'Note to the shop' }).fill('By Friday');
  await group.getByRole('textbox', { name: 'Quantity' }).fill('60');
  await expect(group).toContainText('Only 50 in stock');
  await expectAccessible(page);

  await button(group, 'Request quote').click();
  await expect(page.getByText('3 requests sent')).toBeVisible();
  expect(await requestsOf(shopper)).toMatchObject([
    { deliveryAddress: 'Freswota 4', note: 'By Friday', requestedTotalVt: 69_575 },
    { requestedTotalVt: 1150 },
    { requestedTotalVt: 1150 },
  ]);
});

test('a changed price and a sold-out item are flagged, and nothing is sent until then', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const [hammer, ladder] = [await addProduct(shop), await addProduct(shop, { nameEn: 'Ladder' })];
  const shopper = await createUser(server);
  const page = await pageFor(shopper);
  await fillCart(page, hammer, ladder);
  await shop.owner.patch(`${shop.path}/products/${hammer.id}`, { priceVt: 1200 });
  await shop.owner.patch(`${shop.path}/products/${ladder.id}`, { stock: 0 });

  await button(page, 'Request quote').click();
  await expect(page.getByText('Nothing was sent')).toBeVisible();
  await expect(page.getByText('The price has changed from 1 150 VT to 1 380 VT.')).toBeVisible();
  await expect(page.getByText('Now out of stock')).toBeVisible();
  await button(page, 'Request quote').click();
  await expect(page.getByText('Remove the items that are no longer available')).toBeVisible();

  await button(page, 'Remove Ladder').click();
  await button(page, 'Request quote').click();
  await expect(page.getByText('Request sent')).toBeVisible();
  expect(await requestsOf(shopper)).toMatchObject([{ requestedTotalVt: 1380 }]);
});

test('a cart shows the saving of a deal, and flags its end, offline too', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  const hammer = await addProduct(shop);
  const endsAt = new Date(Date.now() + 3600_000).toISOString();
  await addDeal(shop, { percentOff: 20, productIds: [hammer.id], endsAt });
  await page.clock.install();
  await fillCart(page, hammer);
  await expect(groupOf(page, shop)).toContainText(/920\sVT1\s150\sVT.*Deals save you 230\sVT/);

  await page.context().setOffline(true);
  await page.clock.fastForward('01:00:00');
  await expect(page.getByText('The deal has ended: 1 150 VT instead of 920 VT.')).toBeVisible();
  await expect(breakdown(page).last()).toHaveText('Total1 150 VT');
  await expect(button(page, 'Request quote')).toBeDisabled();
});

test('a lost reply neither doubles a request nor loses it, across a restart', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server);
  const hammer = await addProduct(shop);
  const shopper = await createUser(server);
  const page = await pageFor(shopper);
  await fillCart(page, hammer);

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/quote-requests', loseReply, { times: 1 });
  await button(page, 'Request quote').click();
  await expect(page.getByText('We could not confirm that this was sent')).toBeVisible();

  await shop.owner.patch(`${shop.path}/products/${hammer.id}`, { priceVt: 1200, stock: 0 });
  await page.reload();
  await button(page, 'Send again').click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await expect(groupOf(page, shop)).toBeHidden();
  expect(await requestsOf(shopper)).toMatchObject([{ requestedTotalVt: 1150 }]);
});

test('a typed quantity outlives a reload or Back that comes with its key', async ({
  page,
  server,
}) => {
  const quantity = page.getByRole('textbox', { name: 'Quantity of Claw hammer' });
  async function typeAndGo(text, steps) {
    await quantity.evaluate((input, delta) => {
      input.addEventListener('input', () => history.go(delta), { once: true });
    }, steps);
    await Promise.all([page.waitForEvent('framenavigated'), quantity.fill(text)]);
  }
  await fillCart(page, await addProduct(await createShop(server)));
  await typeAndGo('18', -1);
  await page.goForward();
  await expect(breakdown(page).last()).toContainText(/20\s700\sVT/);

  // A slow phone may draw no frame before the page goes.
  await page.evaluate(() => (window.requestAnimationFrame = () => {}));
  await typeAndGo('35', 0);
  await expect(breakdown(page).last()).toContainText(/40\s250\sVT/);
  await expect(quantity).toHaveValue('35');
});
