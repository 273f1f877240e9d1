import { addMember, addProduct, addDeal, createShop, createUser } from '../support/factories.js';
import { lineFor, requestQuote, sendQuotation } from '../support/quotes.js';
import { expect, expectAccessible, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name });
const field = (page, name) => page.getByRole('textbox', { name });
const main = (page) => page.getByRole('main');

async function openShop(server) {
  server.clock.runFrom('2027-01-09T00:00:00Z');
  const shop = await createShop(server, { phone: '22333', address: 'Lini Highway' });
  return { shop, hammer: await addProduct(shop), shopper: await createUser(server) };
}

test('acceptance check 7: a quotation is sent, seen and accepted, on both sides', async ({
  server,
  pageFor,
}) => {
  const { shop, hammer, shopper } = await openShop(server);
  await requestQuote(shopper, shop, [lineFor(hammer, 2)], { note: 'By Friday' });

  const desk = await pageFor(shop.owner);
  await desk.goto(`/business/${shop.id}/quotes`);
  await link(desk, /Mere Kalo.*New/).click();
  await expect(main(desk)).toContainText(/\+678 555 1234.*By Friday/);
  await expectAccessible(desk);
  await link(desk, 'Write quotation').click();
  await field(desk, 'Unit price: Claw hammer').fill('900');
  await button(desk, 'Tomorrow').click();
  await expect(main(desk)).toContainText('Total to pay2 070 VT');
  await expectAccessible(desk);
  await button(desk, 'Send quotation').click();
  await expect(link(desk, 'Correct quotation')).toBeVisible();

  const phone = await pageFor(shopper);
  await phone.goto('/quotes');
  await expect(link(phone, 'Account, 1 new reply')).toBeVisible();
  await expectAccessible(phone);
  await link(phone, /Banyan Hardware.*Quoted.*2\s070\sVT/).click();
  await expect(main(phone)).toContainText('until the end of 10 January 2027');
  await expect(main(phone)).toContainText(/2 × 900\sVT.*Requested: 2 × 1\s000\sVT/);
  await expectAccessible(phone);
  await button(phone, 'Accept').click();
  await expect(phone.getByRole('dialog')).toContainText('Accept 2 070 VT?');
  await button(phone, 'Accept quotation').click();
  await expect(main(phone)).toContainText(/Accepted.*Q-1001.*Lini Highway.*\+678 22333/);

  await button(desk, 'Back').click();
  await expect(link(desk, /Mere Kalo.*Accepted/)).toBeVisible();
  await button(desk, 'New').click();
  await expect(link(desk, /Mere Kalo/)).toBeHidden();
});

test('acceptance check 8: a quotation past its date shows expired, with no Accept', async ({
  server,
  pageFor,
}) => {
  const { shop, hammer, shopper } = await openShop(server);
  const request = await requestQuote(shopper, shop, [lineFor(hammer, 2)]);
  await sendQuotation(shop, request, { validUntil: '2027-01-10' });
  await shop.owner.patch(`${shop.path}/products/${hammer.id}`, { priceVt: 1200 });
  server.clock.runFrom('2027-01-10T13:00:00Z');

  const page = await pageFor(shopper);
  await page.goto(`/quotes/${request.id}`);
  await expect(page.getByText('Expired')).toBeVisible();
  await expect(button(page, 'Accept')).toBeHidden();

  await link(page, 'Ask again').click();
  await expect(main(page)).toContainText('about 2 760 VT');
  await button(page, 'Request quote').click();
  await expect(main(page)).toContainText(/Q-1002.*Waiting.*2\s760\sVT/);
});

test('a shopper sees what a correction changed before accepting it', async ({
  server,
  pageFor,
}) => {
  const { shop, hammer, shopper } = await openShop(server);
  const request = await requestQuote(shopper, shop, [lineFor(hammer, 2)]);
  await sendQuotation(shop, request);
  const phone = await pageFor(shopper);
  await phone.goto(`/quotes/${request.id}`);
  await button(phone, 'Accept').click();

  const desk = await pageFor(shop.owner);
  await desk.goto(`/business/${shop.id}/quotes/${request.id}/reply`);
  await field(desk, 'Unit price').fill('1,200 VT');
  await button(desk, 'Send correction').click();
  await expect(desk.getByText('Revision 2')).toBeVisible();

  await button(phone, 'Accept quotation').click();
  await expect(phone.getByRole('dialog')).toContainText('Claw hammerUnit price1 000 VT → 1 200 VT');
  await expect(button(phone, 'Accept for 2 760 VT')).toBeDisabled();
});

test('a reply prices an item asked by name, notes an ended deal and survives as a draft', async ({
  server,
  pageFor,
}) => {
  const { shop, hammer, shopper } = await openShop(server);
  const endsAt = '2027-01-10T13:00:00Z';
  await addDeal(shop, { percentOff: 20, productIds: [hammer.id], endsAt });
  const request = await requestQuote(shopper, shop, [
    { ...lineFor(hammer), unitPriceVt: 800 },
    { name: 'Nails', qty: 3 },
    { name: 'Timber', qty: 20 },
  ]);
  server.clock.runFrom(endsAt);

  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/quotes/${request.id}/reply`);
  await expect(page.getByText('This deal has ended since the request.')).toBeVisible();
  await button(page, 'Use the regular price').click();
  await page.getByRole('checkbox', { name: 'Available: Timber' }).click();
  await field(page, 'Unit price: Nails').fill('12,50');
  await button(page, 'Send quotation').click();
  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await expect(field(page, 'Unit price: Nails')).toBeFocused();
  await field(page, 'Unit price: Nails').fill('200');
  await expect(main(page)).toContainText('Total to pay1 840 VT');

  await page.reload();
  await button(page, 'Restore draft').click();
  await button(page, 'Send quotation').click();
  await expect(main(page)).toContainText(/Quoted total1\s840\sVT.*Timber.*Not available/);
});

test('requests ticked in My Quotes become a comparison, which is then listed there', async ({
  server,
  pageFor,
}) => {
  const { shop, hammer, shopper } = await openShop(server);
  const reef = await createShop(server, { name: 'Reef Supplies' });
  await requestQuote(shopper, shop, [lineFor(hammer)]);
  await requestQuote(shopper, reef, [lineFor(await addProduct(reef))]);

  const page = await pageFor(shopper);
  await page.goto('/quotes');
  await button(page, 'Compare').click();
  for (const { name } of [shop, reef]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Compare 2 requests').click();
  await expect(page).toHaveURL('/comparisons/1');
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Comparisons' })).toBeVisible();
});

test('staff read a request, and cannot reply', async ({ server, pageFor }) => {
  const { shop, hammer, shopper } = await openShop(server);
  const request = await requestQuote(shopper, shop, [lineFor(hammer)]);
  const page = await pageFor(await addMember(server, shop, 'staff'));
  await page.goto(`/business/${shop.id}/quotes/${request.id}`);
  await expect(page.getByText('Only an owner or a manager can reply.')).toBeVisible();
  await page.goto(`${page.url()}/reply`);
  await expect(page.getByRole('heading', { name: 'Access denied' })).toBeVisible();
});
