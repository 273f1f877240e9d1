import { chromium } from '@playwright/test';
import playwrightConfig from '../../../playwright.config.js';
import { signInByCode } from '../../browser/signIn.js';

const button = (within, name) => within.getByRole('button', { name });
const field = (within, name) => within.getByRole('textbox', { name }).first();

const untilStored = (page, row, text) =>
  page.waitForFunction(([key, part]) => localStorage[key]?.includes(part), [`lukluk.${row}`, text]);

async function leaveDrafts(page, { id, path, owner, products }) {
  const [waiting] = (await owner.get(`${path}/quote-requests?state=submitted`)).items;
  const [deal] = (await owner.get(`${path}/deals`)).items;
  for (const [address, label, text, opener] of [
    ['new', 'Shop name', 'Mere’s Kava Bar'],
    [`${id}/settings`, 'Shop name', 'Épicerie du Lagon'],
    [`${id}/appearance`, 'Tagline', 'Open late on Saturdays'],
    [`${id}/delivery`, 'Note', 'At the side door'],
    [`${id}/categories`, 'Name in English', 'Groceries', 'Edit Food'],
    [`${id}/products/new`, 'Name in English', 'Tinned tuna'],
    [`${id}/products/${products[0].id}`, 'Price', '4 350'],
    [`${id}/deals/new`, 'Title', 'Easter specials'],
    [`${id}/deals/${deal.id}`, 'Title', 'Back to class'],
    [`${id}/quotes/${waiting.id}/reply`, 'Unit price: Farine', '1 725'],
  ]) {
    await page.goto(`/business/${address}`);
    if (opener) await button(page, opener).click();
    await field(page, label).fill(text);
    await untilStored(page, 'drafts', text);
  }
}

/** One group has an address and a note. The other reached its shop, but the reply was lost. */
async function fillCart(page, { tamtam, banyan }) {
  for (const [product, qty] of [
    [tamtam.products[0], '12'],
    [tamtam.products[1], '2'],
    [banyan.products[2], '8'],
  ]) {
    await page.goto(`/products/${product.id}`);
    await field(page, 'Quantity').fill(qty);
    await button(page, /^Add to cart/).click();
  }
  await page.goto('/cart');
  for (const [{ name }, note] of [
    [tamtam, 'Ring at the blue gate'],
    [banyan, 'Treated timber only'],
  ]) {
    const group = page.getByRole('region', { name });
    await group.getByRole('radio', { name: /Delivery by the shop/ }).click();
    await field(group, 'Delivery address').fill('Erakor, behind the school');
    await button(group, 'Add a note').click();
    await field(group, 'Note to the shop').fill(note);
  }
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/quote-requests', loseReply, { times: 1 });
  await button(page.getByRole('region', { name: banyan.name }), 'Request quote').click();
  await page.getByText('We could not confirm that this was sent').waitFor();
}

/** Uses the web build as `person`, and returns the rows that it left in the browser. */
export async function recordDevice(server, shops, person) {
  const { launchOptions, ...contextOptions } = playwrightConfig.use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ ...contextOptions, baseURL: server.url, bypassCSP: true });
    await page.clock.setSystemTime(server.clock.now());
    await page.goto('/sign-in');
    await signInByCode(page, server, person.user.email);
    await page.getByRole('radio', { name: 'Dark' }).click();
    await leaveDrafts(page, shops.grocer);

    // From here the mail server is down, so the shop's notice stays in the queue.
    server.mailer.send = () => Promise.reject(new Error('The mail server is down.'));
    await fillCart(page, shops);
    await page.goto('/quotes');
    await untilStored(page, 'queries', 'Church roof');
    await page.goto(`/shops/${shops.grocer.slug}`);
    await button(page, 'Add Bucket to the cart').click();
    await page.getByRole('radio', { name: 'FR' }).click();
    await untilStored(page, 'queries', '"language":"fr"');
    return await page.evaluate(() => ({ ...localStorage }));
  } finally {
    await browser.close();
  }
}
