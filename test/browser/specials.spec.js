import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { addCategory, addDeal, addProduct, createShop, createUser } from '../support/factories.js';
import { readPdf } from '../support/pdfs.js';
import { requestQuote } from '../support/quotes.js';
import { fileForm, plainPicture } from '../support/uploads.js';
import { expect, expectAccessible, test } from './fixtures.js';

const FRIDAY = '2027-01-08T09:00:00+11:00';
const IN_THE_FOURTH_WEEK = '2027-02-02T09:00:00+11:00';

const link = (scope, name) => scope.getByRole('link', { name });
const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const field = (page, label) => page.getByLabel(label, { exact: true });

async function save(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await download.path());
}

/** A grocer, its tin of mackerel, and forty specials as its spreadsheet has them. */
async function openGrocer(server) {
  const shop = await createShop(server, { name: 'Lagoon Grocer', pricesIncludeVat: true });
  const tin = await addProduct(shop, { nameEn: 'Tinned mackerel 425 g', priceVt: 200 });
  const rows = ['Product\tOffer', 'tinned mackerel 425g\t3 for 500\twhile stocks last'];
  for (let kilos = 1; kilos < 40; kilos++) {
    await addProduct(shop, { nameEn: `Rice ${kilos} kg`, sku: `R-${kilos}`, priceVt: 200 * kilos });
    rows.push(`R-${kilos}\t${(170 * kilos).toLocaleString('en')}`);
  }
  return { shop, tin, list: rows.join('\n') };
}

test('forty pasted specials run for four weeks, and seven tins cost 1 200 VT', async ({
  pageFor,
  server,
}) => {
  server.clock.runFrom(FRIDAY);
  const { shop, tin, list } = await openGrocer(server);
  const manager = await pageFor(shop.owner);
  await manager.goto(`/business/${shop.id}/deals`);

  await link(manager, 'Plan your first deal').click();
  await field(manager, 'Title').fill('Weekly specials');
  await button(manager, 'Next week').click();
  await radio(manager, 'Weekly').click();
  await button(manager, 'Paste or upload specials').click();
  await field(manager, 'Your specials').fill(list);
  await button(manager, 'Add these specials').click();
  await expect(field(manager, 'Deal price of Rice 10 kg')).toHaveValue('1700');
  await expectAccessible(manager);
  await button(manager, 'Schedule deal').click();

  const weeks = manager.getByRole('group', { name: 'Weekly specials' });
  await expect(weeks).toHaveText(
    ['11 Jan', '18 Jan', '25 Jan', '1 Feb'].map(
      (day) => new RegExp(`Set prices on 39 products · 1\\smulti-buyMon ${day}`),
    ),
  );

  await button(weeks.last(), /^Flyer and tickets/).click();
  for (const paper of [/^Save the flyer/, /^Save the shelf tickets/]) {
    const text = (await readPdf(await save(manager, paper))).join();
    for (const price of [/3 for 500\sVT/, /6\s630\sVT/]) expect(text).toMatch(price);
  }
  const { width, height } = await sharp(await save(manager, /^Save the picture/)).metadata();
  expect([width, height]).toEqual([1080, 1080]);

  server.clock.runFrom(IN_THE_FOURTH_WEEK);
  const shopper = await pageFor(await createUser(server));
  await shopper.goto(`/products/${tin.id}`);
  await shopper.getByRole('textbox', { name: /Quantity/ }).fill('5');
  await button(shopper, 'Add to cart').click();
  await shopper.goto('/cart');
  const line = shopper.getByRole('listitem').filter({ hasText: 'Tinned mackerel' });
  await expect(line).toContainText(/One more makes 3 for 500\sVT/);
  await button(line, /^Add 1/).click();
  await expect(line).toContainText(/1\s000\sVT.*saves you 200\sVT/);
  await line.getByRole('textbox').fill('7');
  await expect(line).toContainText(/While stocks last.*1\s200\sVT/);
  await button(shopper, /^Request quote/).click();
  await expect(line.getByRole('textbox')).toHaveCount(0);

  const [{ id }] = (await shop.owner.get(`${shop.path}/quote-requests`)).items;
  await manager.goto(`/business/${shop.id}/quotes/${id}/reply`);
  await Promise.all([
    manager.waitForResponse('**/quotation'),
    button(manager, /^Send quotation/).click(),
  ]);
  await shopper.goto(`/quotes/${id}`);
  await expect(button(shopper, /^Accept/)).toBeVisible();
  await expect(line).toContainText(/1\s200\sVT/);
});

test('last week’s specials run again this week with one price changed, and the old link leads there', async ({
  page,
  pageFor,
  server,
}) => {
  server.clock.runFrom('2027-01-18T07:00:00+11:00');
  const { shop, tin } = await openGrocer(server);
  const { items } = await server.guest.get(`/shops/${shop.id}/products?limit=40`);
  const prices = Object.fromEntries(items.map(({ id, priceVt }) => [id, priceVt - 20]));
  const past = await addDeal(shop, {
    startsAt: '2027-01-11T00:00:00+11:00',
    endsAt: '2027-01-18T00:00:00+11:00',
    prices: { ...prices, [tin.id]: 200 },
  });
  const manager = await pageFor(shop.owner);
  const priceFields = manager.getByRole('textbox', { name: /^Deal price/ });
  await manager.goto(`/business/${shop.id}/deals`);
  await link(manager, 'Run again').click();
  await expect(field(manager, 'Last day')).toHaveValue('2027-01-24');
  await manager.getByRole('searchbox').fill('rice 39kg');
  await expect(priceFields).toHaveCount(1);
  await expect(priceFields).toHaveValue('7780');
  await button(manager, 'Show it').click();
  await field(manager, 'Deal price of Tinned mackerel 425 g').fill('120');
  await expect(priceFields).toHaveCount(1);
  await button(manager, 'Start deal now').click();
  await expect(manager.getByRole('heading', { name: 'Live' })).toBeVisible();

  await page.goto(`/deals/${past.id}`);
  await link(page, /40 products · Ends Sunday/).click();
  await expect(link(page, /\d\sVT/).first()).toContainText(/Tinned mackerel.*120\sVT/);
});

async function tinsOnMultiBuy(server) {
  const shop = await createShop(server, { pricesIncludeVat: true });
  const tin = await addProduct(shop, { nameEn: 'Tinned mackerel 425 g', priceVt: 200 });
  await addDeal(shop, { bundles: { [tin.id]: { qty: 3, priceVt: 500 } } });
  return shop;
}

test('seven tins cost 1 200 VT from a list', async ({ pageFor, server }) => {
  await tinsOnMultiBuy(server);
  const page = await pageFor(await createUser(server));
  await page.goto('/');
  await link(page, /Get quotes for a list/).click();
  await page.getByRole('textbox', { name: 'Type an item' }).fill('7 tinned mackerel 425 g');
  await page.keyboard.press('Enter');
  await button(page, 'Continue with 1 shop').click();
  await expect(page.getByText(/about 1\s200\sVT/)).toBeVisible();
  await button(page, 'Request quote').click();
  await expect(page.getByRole('main')).toContainText(/Total at catalog prices1\s200\sVT/);
});

test('tins that were asked for by name are quoted with their multi-buy', async ({
  pageFor,
  server,
}) => {
  const shop = await tinsOnMultiBuy(server);
  const lines = [{ name: 'tinned mackerel', qty: 7 }];
  const { id } = await requestQuote(await createUser(server), shop, lines);
  const quoted = async () => (await shop.owner.get(`/quote-requests/${id}`)).quotation?.totalVt;
  const page = await pageFor(shop.owner, { viewport: { width: 1280, height: 800 } });
  await page.goto(`/business/${shop.id}/quotes/${id}`);
  await button(page, /^Take Tinned mackerel/).click();
  await expect(page.getByRole('main')).toContainText(/1\s200\sVT/);
  await page.getByRole('textbox', { name: /^Quantity/ }).fill('9');
  await button(page, /^Send quotation/).click();
  await expect.poll(quoted).toBe(1500);
});

test('neither a pasted row nor a typed price is dropped unasked', async ({ pageFor, server }) => {
  const shop = await createShop(server);
  const { id } = await addProduct(shop);
  const deals = async () => (await shop.owner.get(`${shop.path}/deals`)).items;
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/deals/new`);
  await field(page, 'Title').fill('Tool week');
  await button(page, 'Paste or upload specials').click();
  await field(page, 'Your specials').fill('Claw hammer 790\nAnvil 9000');
  await button(page, 'Add these specials').click();
  const multiBuy = page.getByRole('checkbox', { name: /^Multi-buy/ });
  await multiBuy.check();
  await multiBuy.uncheck();

  await button(page, 'Start deal now').click();
  await expect(page.getByRole('dialog')).toContainText('Anvil 9000');
  await button(page, 'Go back and correct').click();
  await expect(page.getByText('Not saved yet')).toBeVisible();
  expect(await deals()).toEqual([]);
  await button(page, 'Start deal now').click();
  await button(page, 'Save anyway').click();
  await expect.poll(deals).toMatchObject([{ prices: { [id]: 790 } }]);
});

test('a multi-buy that ends while it is in the cart is flagged', async ({ page, server }) => {
  const shop = await createShop(server);
  const { id } = await addProduct(shop);
  const deal = await addDeal(shop, { bundles: { [id]: { qty: 2, priceVt: 1500 } } });
  await page.goto(`/products/${id}`);
  await page.getByRole('textbox', { name: /Quantity/ }).fill('2');
  await button(page, 'Add to cart').click();
  await shop.owner.post(`${shop.path}/deals/${deal.id}/end`);
  await page.goto('/cart');
  await expect(page.getByRole('listitem').first()).toContainText(
    /2\s000\sVT.*Its multi-buy has ended/,
  );
});

test('a sale on a category is previewed and ended with the other deal in mind', async ({
  pageFor,
  server,
}) => {
  const shop = await createShop(server);
  const { id: categoryId } = await addCategory(shop, { nameEn: 'Paint' });
  const primer = await addProduct(shop, { nameEn: 'Primer', priceVt: 2000, categoryId });
  await addProduct(shop, { nameEn: 'Roof paint', categoryId });
  await addDeal(shop, { percentOff: 30, productIds: [primer.id] });
  const page = await pageFor(shop.owner);

  await page.goto(`/business/${shop.id}/deals/new`);
  await field(page, 'Title').fill('Paint sale');
  await radio(page, 'Percentage').click();
  await field(page, 'Percentage off').fill('20');
  await radio(page, 'Categories').click();
  await button(page, 'Categories: Choose').click();
  await page.getByRole('checkbox', { name: 'Paint' }).click();
  await button(page, 'Done').click();
  await expect(page.getByText(/^(1\s610|1\s840|920)\sVT$/)).toHaveText([/1\s610/, /920/]);
  await button(page, 'Start deal now').click();

  const sale = page.getByRole('group', { name: 'Paint sale' });
  await expect(sale).toContainText('20% off Paint');
  await button(sale, 'End now').click();
  await expect(page.getByRole('dialog')).toContainText('another deal, such as “Cyclone season”');
});

test('a price of 0 is refused, and one of over 90% off is asked about', async ({
  pageFor,
  server,
}) => {
  const shop = await createShop(server);
  const { id } = await addProduct(shop);
  const deal = await addDeal(shop, { prices: { [id]: 790 } });
  const dealPrice = async () => (await server.guest.get(`/products/${id}`)).dealPriceVt;
  const page = await pageFor(shop.owner);
  await page.goto(`/business/${shop.id}/deals/${deal.id}`);

  await field(page, 'Deal price of Claw hammer').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByText('A deal price is at least 1 VT.')).toBeVisible();
  await field(page, 'Deal price of Claw hammer').fill('79');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(/79\sVT instead of 1\s000\sVT/);
  await button(page, 'Go back and correct').click();
  await expect(page.getByText('Not saved yet')).toBeVisible();
  expect(await dealPrice()).toBe(790);

  await button(page, 'Save').click();
  await button(page, 'Yes, that is right').click();
  await expect.poll(dealPrice).toBe(79);
});

test('at 320 px a date keeps its year, the picture is cut as in the banner, and the preview has the text', async ({
  pageFor,
  server,
}) => {
  const shop = await createShop(server);
  const { url: imageUrl } = await shop.owner.post(
    '/media',
    fileForm(await plainPicture('teal').png().toBuffer()),
  );
  const deal = await addDeal(shop, { description: 'Free delivery in town.', imageUrl });
  const page = await pageFor(shop.owner, { viewport: { width: 320, height: 640 } });
  await page.goto(`/business/${shop.id}/deals/${deal.id}`);
  await expect(field(page, 'Starts at')).toBeVisible();
  expect((await field(page, 'First day').boundingBox()).width).toBeGreaterThan(150);
  await expect(page.getByRole('img', { name: 'Picture' })).toHaveCSS('object-fit', 'cover');

  await page.goto(`/business/${shop.id}/preview`);
  await expect(page.getByText('Free delivery in town.')).toBeVisible();
});
