import { addHammers } from '../support/bulkProducts.js';
import { addDeal, addProduct, createShop, createUser } from '../support/factories.js';
import { readAllPages } from '../support/lists.js';
import { mailsAbout } from '../support/mail.js';
import { lineFor, pathOfRequest, requestQuote } from '../support/quotes.js';
import { expect, expectAccessible, test } from './fixtures.js';

const COMPUTER = { viewport: { width: 1280, height: 800 } };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name });
const field = (page, name) => page.getByRole('textbox', { name });
const tick = (page, name) => page.getByRole('checkbox', { name });
const main = (page) => page.getByRole('main');

/** Presses keys, which must bring the focus to `target`, and types `text` there. */
async function keysTo(target, keys, text = '') {
  const { keyboard } = target.page();
  for (const key of keys) await keyboard.press(key);
  await expect(target).toBeFocused();
  if (!text) return;
  // What is typed must replace what was there.
  await expect(target).toHaveJSProperty('selectionStart', 0);
  await expect(target).toHaveJSProperty('selectionEnd', (await target.inputValue()).length);
  await keyboard.type(text);
}

/** Banyan's side of the worked example in docs/rules.md. */
async function askBanyan(server) {
  const deliveryOptions = [
    { method: 'collection', enabled: true, feeVt: 0 },
    { method: 'business_delivery', enabled: true, feeVt: 2500 },
  ];
  const shop = await createShop(server, { deliveryOptions });
  const stocked = (nameEn, priceVt, stock) => addProduct(shop, { nameEn, priceVt, stock });
  const lines = [
    lineFor(await stocked('Cement 40 kg', 1150, 300), 40),
    { name: 'roofing iron 10ft', qty: 24 },
    lineFor(await stocked('Roof paint 20 L', 14500, 1), 2),
    lineFor(await stocked('Timber 100×50', 2300, 12), 30),
  ];
  await stocked('Roofing sheet 3 m', 3000, 120);
  await stocked('Roof paint 10 L', 7500, 9);
  const shopper = await createUser(server);
  const delivery = { deliveryMethod: 'business_delivery', deliveryAddress: 'Freswota 4' };
  return { shop, shopper, request: await requestQuote(shopper, shop, lines, delivery) };
}

test('the worked example is quoted by keyboard, taken in part and made ready', async ({
  server,
  pageFor,
}) => {
  const { shop, shopper, request } = await askBanyan(server);
  const tom = await createUser(server, { name: 'Tom Iata' });
  await requestQuote(tom, shop, [{ name: 'Nails', qty: 1 }]);
  const desk = await pageFor(shop.owner, COMPUTER);
  const price = (item) => field(desk, `Unit price: ${item}`);
  await desk.goto(`/business/${shop.id}/quotes/${request.id}`);

  const match = button(desk, /^Take Roofing sheet 3\sm/);
  await expect(match).toBeVisible();
  await keysTo(price('Cement'), []);
  await keysTo(match, ['Enter', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']);
  await keysTo(price('roofing iron'), ['Enter'], '2800');

  await keysTo(button(desk, /else: Roof paint/), ['Enter', 'Shift+Tab', 'Shift+Tab']);
  await keysTo(field(desk, 'Name or SKU'), ['Enter'], 'paint 10 l');
  await keysTo(price('Roof paint'), ['Enter']);
  await expect(field(desk, 'Quantity: Roof paint')).toHaveValue('4');
  await expect(field(desk, 'Covers: Roof paint')).toHaveValue('2');

  await keysTo(field(desk, 'Days until ready: Timber'), ['ArrowDown', 'Tab'], '14');
  await keysTo(field(desk, 'Discount'), ['Enter', 'Tab'], '5');
  await keysTo(field(desk, 'Delivery fee'), ['Tab'], '3000');
  await expect(main(desk)).toContainText('Total to pay235 279 VT');
  await expectAccessible(desk);
  await keysTo(price('Nails'), ['Control+Enter']);
  await expect(link(desk, /Mere Kalo.*Quoted.*235\s279/)).toBeVisible();

  const phone = await pageFor(shopper);
  await phone.goto(`/quotes/${request.id}`);
  await field(phone, /^Write to/).fill('Is the paint fit for rainwater tanks?');
  await button(phone, /^Send/).click();
  for (const item of ['Cement', 'Timber']) await tick(phone, item).click();
  await button(phone, /^Accept/).click();
  await expect(phone.getByRole('dialog')).toContainText('109 641 VT');
  await button(phone.getByRole('dialog'), /^Accept/).click();
  await expect(main(phone)).toContainText('Accepted');

  await button(desk, 'Refresh').click();
  await button(desk, 'To prepare 1').click();
  await link(desk, /Mere Kalo.*2 items.*1 unread.*109\s641/).click();
  await expect(main(desk)).toContainText('Is the paint fit for rainwater tanks?');
  await expect(link(desk, /unread/)).toBeHidden();
  await expectAccessible(desk);
  await button(desk, 'Mark as ready').click();
  await expect(desk.getByText('No orders to prepare')).toBeVisible();

  expect((await mailsAbout(server, shopper, request)).at(-1).subject).toMatch(/ready/);
  await button(phone, 'Refresh').click();
  await expect(main(phone)).toContainText(/Ready.*109\s641\sVT/);
  await button(desk, 'Handed over').click();
  await button(desk, 'Yes, handed over').click();
  await expect(desk.getByText('Order closed')).toBeVisible();
});

test('a long reply has twelve lines in view, takes extras and remembers “whole only”', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server, { vatRegistered: false });
  const lines = [];
  for (let size = 1; size <= 14; size++) {
    lines.push(lineFor(await addProduct(shop, { nameEn: `Bolt M${size}`, sku: `B-${size}` })));
  }
  await addProduct(shop, { nameEn: 'Spanner', sku: 'SP-77', priceVt: null, stock: null });
  const shopper = await createUser(server);
  await requestQuote(shopper, shop, lines.slice(0, 2));
  const request = await requestQuote(shopper, shop, lines, { note: 'Galvanised, please.' });

  const desk = await pageFor(shop.owner, COMPUTER);
  await desk.goto(`/business/${shop.id}/quotes`);
  await expect(desk.getByRole('row', { name: 'Bolt M12' })).toBeInViewport({ ratio: 1 });

  await field(desk, 'Add an item').pressSequentially('sp-77');
  await keysTo(field(desk, 'Quantity: Spanner'), ['Enter'], '2');
  await keysTo(field(desk, 'Unit price: Spanner'), ['Tab'], '600');
  await keysTo(field(desk, 'Add an item'), ['Enter'], 'Threading');
  await keysTo(field(desk, 'Quantity: Threading'), ['Enter']);
  await keysTo(field(desk, 'Unit price: Threading'), ['Control+Enter'], '300');
  await tick(desk, 'only some items').uncheck();
  await button(desk, 'Send, and open the next').click();

  await expect(main(desk)).toContainText('Q-1001');
  await expect(tick(desk, 'only some items')).not.toBeChecked();
  const { quotation } = await shopper.get(pathOfRequest(request));
  expect(quotation).toMatchObject({ totalVt: 15500, allowsPart: false });
  await desk.goBack();
  await expect(field(desk, 'Unit price: Threading')).toHaveValue('300');
});

test('the oldest request leads to the next oldest, which warns of no stock and a late line', async ({
  server,
  pageFor,
}) => {
  server.clock.runFrom('2027-01-09T00:00:00Z');
  const shop = await createShop(server);
  const hammers = [lineFor(await addProduct(shop))];
  await addProduct(shop, { nameEn: 'Ladder', stock: 0 });
  const shopper = await createUser(server);
  const oldest = await requestQuote(shopper, shop, hammers);
  await requestQuote(shopper, shop, [{ name: 'ladder', qty: 1 }], { neededBy: '2027-01-15' });
  await requestQuote(shopper, shop, [{ name: 'Nails', qty: 1 }]);

  const desk = await pageFor(shop.owner, COMPUTER);
  await desk.goto(`/business/${shop.id}/quotes/${oldest.id}`);
  await expect(desk.getByRole('columnheader', { name: 'Price ex VAT' })).toBeVisible();
  await button(desk, 'Send, and open the next').click();
  await button(desk, 'Take Ladder · Out of stock').click();
  await field(desk, 'Days until ready: ladder').fill('7');
  await expect(desk.getByText('Later than they need it')).toBeVisible();
  await field(desk, 'Days until ready: ladder').fill('6');
  await expect(desk.getByText('Later than they need it')).toBeHidden();
});

test('on a tablet the table fits a thumb, and shows units and grouped prices', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server, { vatRegistered: false });
  const chain = await addProduct(shop, { nameEn: 'Chain', unit: 'm', priceVt: 1150 });
  const lines = [lineFor(chain, 10), { name: 'Anchor', qty: 1 }];
  const request = await requestQuote(await createUser(server), shop, lines);
  const tablet = await pageFor(shop.owner, { ...COMPUTER, hasTouch: true });
  await tablet.goto(`/business/${shop.id}/quotes/${request.id}`);
  await expect(link(tablet, /11\s500\sVT \+\s1\sto be priced/)).toBeVisible();

  const price = field(tablet, 'Unit price: Chain (per metre)');
  await expect(price).toHaveValue(/^1\s150$/);
  expect((await price.boundingBox()).height).toBeGreaterThanOrEqual(44);
  // The tablet's keyboard would cover the request.
  await expect(price).not.toBeFocused();
  await price.tap();
  await keysTo(price, [], '12500');
  await expect(price).toHaveValue('12500');
  await keysTo(field(tablet, 'Unit price: Anchor'), ['Enter'], '900');
  await expect(price).toHaveValue(/^12\s500$/);
  await price.fill((await price.inputValue()).slice(0, -1));
  await expect(main(tablet)).toContainText('Total to pay13 400 VT');
});

test('a reply goes on through every change of the window’s width', async ({ server, pageFor }) => {
  const shop = await createShop(server, { vatRegistered: false });
  const shopper = await createUser(server);
  const older = await requestQuote(shopper, shop, [{ name: 'Anchor', qty: 1 }]);
  await requestQuote(shopper, shop, [{ name: 'Nails', qty: 1 }]);
  const tablet = await pageFor(shop.owner, COMPUTER);
  const price = field(tablet, 'Unit price');
  async function typeAndTurn(typed, width, address) {
    await price.fill(typed);
    await expect(main(tablet)).toContainText(`${typed} VT`);
    await tablet.setViewportSize({ width, height: 800 });
    await expect(tablet).toHaveURL(address);
    await expect(price).toHaveValue(typed);
  }

  await tablet.goto(`/business/${shop.id}/quotes`);
  await typeAndTurn('700', 1024, /open=/);
  await button(tablet, 'Send, and open the next').click();
  await expect(field(tablet, 'Unit price: Anchor')).toBeVisible();
  await typeAndTurn('800', 768, /reply$/);
  await typeAndTurn('900', 1280, /open=/);
  await button(tablet, 'Send quotation').click();
  await expect(button(tablet, 'Send correction')).toBeVisible();
  expect((await shopper.get(pathOfRequest(older))).quotation.totalVt).toBe(900);
});

test('a long reply that is sent before it is all drawn goes to its fault, and loses no line', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server, { vatRegistered: false });
  const shopper = await createUser(server);
  await addHammers(server.db, shop, 99);
  const hammers = await readAllPages(server.guest, `/shops/${shop.id}/products?limit=100`);
  const lines = [...hammers.map((hammer) => lineFor(hammer)), { name: 'Anchor', qty: 1 }];
  const request = await requestQuote(shopper, shop, lines);
  const desk = await pageFor(shop.owner, COMPUTER);
  await desk.addInitScript(() => {
    const keys = { key: 'Enter', ctrlKey: true, bubbles: true };
    const send = ({ target }) => target.dispatchEvent(new KeyboardEvent('keydown', keys));
    document.addEventListener('focusin', (event) => {
      if (event.target.ariaLabel === 'Unit price: Hammer 1') queueMicrotask(() => send(event));
    });
  });
  await desk.goto(`/business/${shop.id}/quotes/${request.id}`);

  await keysTo(field(desk, 'Unit price: Anchor'), [], '500');
  await desk.keyboard.press('Control+Enter');
  await expect(button(desk, 'Send correction')).toBeVisible();
  expect((await shopper.get(pathOfRequest(request))).quotation.totalVt).toBe(99500);
});

test('the inbox shows waits, finds a caller, and refuses in two presses', async ({
  server,
  pageFor,
}) => {
  server.clock.runFrom('2027-01-09T00:00:00Z');
  const shop = await createShop(server);
  const anne = await createUser(server, { name: 'Anne Bule', phone: '+6785550142' });
  const request = await requestQuote(anne, shop, [{ name: 'Outboard motor', qty: 1 }]);
  server.clock.runFrom('2027-01-11T01:00:00Z');
  await requestQuote(await createUser(server), shop, [{ name: 'Nails', qty: 1 }]);

  const desk = await pageFor(shop.owner, COMPUTER);
  await desk.goto(`/business/${shop.id}/quotes?state=quoted`);
  await expect(button(desk, 'New 2')).toBeVisible();
  await desk.getByRole('searchbox').fill('555 0142');
  await link(desk, /Anne Bule.*2 days/).click();
  await expect(link(desk, /Mere Kalo/)).toBeHidden();

  await desk.setViewportSize({ width: 375, height: 780 });
  await expect(desk).toHaveURL(`/business/${shop.id}/quotes/${request.id}`);
  await button(desk, 'Cannot supply').click();
  await button(desk, 'We do not sell this').click();
  await expect(desk.getByText('Anne Bule has been told')).toBeVisible();
  expect((await anne.get(pathOfRequest(request))).quotation.refusalReason).toBe('not_sold');
  await desk.goBack();
  await expect(link(desk, /Anne Bule.*Cannot supply/)).toBeVisible();
});

test('a product that was searched for keeps its multi-buy in a reloaded reply', async ({
  server,
  pageFor,
}) => {
  const shop = await createShop(server, { vatRegistered: false });
  const tin = await addProduct(shop, { nameEn: 'Mackerel', sku: 'M-425', priceVt: 200 });
  await addDeal(shop, { bundles: { [tin.id]: { qty: 3, priceVt: 500 } } });
  const lines = [lineFor(await addProduct(shop, { priceVt: 1000 }))];
  const request = await requestQuote(await createUser(server), shop, lines);
  const desk = await pageFor(shop.owner, COMPUTER);
  await desk.goto(`/business/${shop.id}/quotes/${request.id}`);
  await field(desk, 'Add an item').pressSequentially('m-425');
  await keysTo(field(desk, 'Quantity: Mackerel'), ['Enter'], '3');
  await expect(main(desk)).toContainText(/Total to pay1\s500\sVT/);

  await desk.reload();
  await button(desk, 'Restore draft').click();
  await field(desk, 'Quantity: Mackerel').fill('6');
  await expect(main(desk)).toContainText(/Total to pay2\s000\sVT/);
});

test('an inbox that is left open shows a new request by itself', async ({ server, pageFor }) => {
  const shop = await createShop(server);
  const desk = await pageFor(shop.owner, COMPUTER);
  await desk.clock.install();
  await desk.goto(`/business/${shop.id}/quotes`, { waitUntil: 'networkidle' });
  await expect(desk.getByText('No requests yet')).toBeVisible();
  await requestQuote(await createUser(server), shop, [{ name: 'Nails', qty: 1 }]);
  await desk.clock.fastForward('01:00');
  await expect(link(desk, /Mere Kalo.*New/)).toBeVisible();
});
