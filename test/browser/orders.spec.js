import { askBanyan } from '../support/banyan.js';
import { addProduct, createShop } from '../support/factories.js';
import { decideOn, pathOfRequest } from '../support/quotes.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { giveContactDetails, signInByCode } from './signIn.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });
const link = (page, name) => page.getByRole('link', { name });
const main = (page) => page.getByRole('main');
const sheet = (page) => page.getByRole('dialog');

test('a shopper asks a question, takes two lines, and sees when they are ready', async ({
  server,
  pageFor,
}) => {
  const { shop, shopper, request, quote } = await askBanyan(server);
  await quote();
  const page = await pageFor(shopper);
  await page.goto(`/quotes/${request.id}`);
  await expect(main(page)).toContainText(
    /235\s279\sVT.*Roof paint 10\sL.*Instead of Roof paint 20\sL.*Ready in 14 days.*Discount \(5%\)/,
  );
  await field(page, 'Write to Banyan Hardware').fill('Is the paint fit for tanks?');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Write to Banyan Hardware')).toHaveValue('');

  await shop.owner.post(`${pathOfRequest(request)}/messages`, { text: 'Yes, it is.' });
  await button(page, 'Back').click();
  await link(page, /Banyan Hardware.*1 new message/).click();
  await expect(page.getByText('Yes, it is.')).toBeInViewport();

  for (const name of [/^Cement/, /^Timber/]) await page.getByRole('checkbox', { name }).uncheck();
  await expectAccessible(page);
  await button(page, 'Accept').click();
  await button(sheet(page), 'Organisation or order number').click();
  await field(page, 'Order number').fill('PO-77');
  await button(page, /Accept for 109\s641\sVT/).click();
  await expect(page.getByText('Accepted for 109 641 VT')).toBeVisible();

  await shop.owner.patch(shop.path, { phone: '24680' });
  const order = await shop.owner.post(`${pathOfRequest(request)}/ready`);
  expect(order).toMatchObject({ orderNumber: 'PO-77', order: { totalVt: 109_641 } });
  await button(page, 'Refresh').click();
  await expect(main(page)).toContainText(
    /Order total109\s641\sVT.*Your order is ready.*\+678 24680.*Not in the order.*Cement/,
  );
});

test('a double tap buys nothing once the offer has changed', async ({ server, pageFor }) => {
  const { shopper, request, quote } = await askBanyan(server);
  await quote();
  // A read receipt would refresh the screen, which has to be stale.
  await shopper.post(`${pathOfRequest(request)}/read`, { revision: 1 });
  const page = await pageFor(shopper);
  await page.goto(`/quotes/${request.id}`);
  await button(page, 'Accept').click();
  await quote({ discountPercent: 0 });

  await button(page, 'Accept quotation').click();
  await expect(sheet(page)).toContainText('The total was 235 279 VT. It is now 247 480 VT.');
  await page.mouse.down();
  await page.mouse.up();
  await expect(button(page, /Accept for 247\s480\sVT/)).toBeDisabled();
  await expectAccessible(page);
  expect((await shopper.get(pathOfRequest(request))).state).toBe('quoted');
});

test('the order of a deleted shop sends nobody to collect', async ({ server, pageFor }) => {
  const { shop, shopper, request, quote } = await askBanyan(server);
  await decideOn(shopper, await quote(), 'accept');
  await shop.owner.delete(shop.path);
  const page = await pageFor(shopper);
  await page.goto(`/quotes/${request.id}`);
  await expect(main(page)).toContainText('Banyan Hardware left Lukluk after you ordered');
  await expect(main(page)).not.toContainText(/arrange delivery|Ask again/);
});

test('a guest asks about a sold-out product, signing up on the way', async ({ server, page }) => {
  const shop = await createShop(server);
  await page.goto(`/products/${(await addProduct(shop, { stock: 0 })).id}`);
  await link(page, 'Ask about this').click();
  await signInByCode(page, server, 'mere@example.com');
  await giveContactDetails(page);
  await field(page, 'Your question').fill('When is it back?');
  await expectAccessible(page);
  await button(page, 'Send question').click();
  await expect(main(page)).toContainText(/Q-1001.*Claw hammer.*When is it back\?/);
});
