// Mere's browser and the server's data, as 1.0.0 left them, under today's code.
import { FIRST_RELEASE } from '../releases/index.js';
import { expect, test as base } from './fixtures.js';

const { device, people, recordedAt } = FIRST_RELEASE;

const button = (within, name) => within.getByRole('button', { name });
const link = (page, name) => page.getByRole('link', { name });
const field = (within, name) => within.getByRole('textbox', { name }).first();
const groupOf = (page, name) => page.getByRole('region', { name });
const main = (page) => page.getByRole('main');

const test = base.extend({
  storageState({ server }, provide) {
    const localStorage = Object.entries(device).map(([name, value]) => ({ name, value }));
    return provide({ cookies: [], origins: [{ origin: server.url, localStorage }] });
  },
});

test.use({ serverOptions: { release: FIRST_RELEASE } });

test.beforeEach(({ page }) => page.clock.setSystemTime(recordedAt));

/** She last pressed a shop's FR switch. */
async function switchToEnglish(page) {
  await page.goto('/account');
  await expect(page.getByRole('radio', { name: 'Sombre' })).toBeChecked();
  await page.getByRole('radio', { name: 'English' }).first().click();
}

test('the cart, its unconfirmed request and the history are as they were left', async ({
  page,
}) => {
  await switchToEnglish(page);
  await link(page, 'Recently viewed').click();
  await expect(main(page)).toContainText(/Timber.*Roofing screws.*Roofing sheet/);

  await page.goto('/cart');
  await expect(groupOf(page, 'Tamtam')).toContainText(/Total47\s900\sVT/);
  await expect(groupOf(page, 'Épicerie')).toContainText(/Bucket.*Total585\sVT/);
  await button(groupOf(page, 'Banyan'), 'Send again').click();
  await link(page, /Q-1016/).click();
  await expect(main(page)).toContainText(/22\s770\sVT.*behind the school.*Treated timber only/);
});

test('a cart with nobody signed in shows its goods, and its details only to who claims them', async ({
  page,
}) => {
  await page.addInitScript(() => localStorage.removeItem('lukluk.token'));
  await switchToEnglish(page);
  await page.goto('/cart');
  const group = groupOf(page, 'Banyan');
  await expect(group).toContainText(/22\s770\sVT/);
  await expect(field(group, 'Delivery address')).toBeEmpty();

  await button(page, 'They are mine').click();
  await expect(field(group, 'Delivery address')).toHaveValue(/behind the school/);
  await expect(button(group, 'Send again')).toBeVisible();
});

test('screens open over the replies that were kept for offline use', async ({ page }) => {
  await page.goto('/quotes');
  await expect(link(page, /Church roof/)).toBeVisible();
  await page.goto('/');
  await link(page, /^Épicerie d’Érakor 3 promos/).click();
  await expect(link(page, /Riz 25 kg/)).toContainText(/4\s725\sVT/);
});

test('each form offers its draft back', async ({ page }) => {
  await switchToEnglish(page);
  for (const [path, label, typed, opener] of [
    ['new', 'Shop name', 'Mere’s Kava Bar'],
    ['5/settings', 'Shop name', 'Épicerie du Lagon'],
    ['5/appearance', 'Tagline', 'Open late on Saturdays'],
    ['5/delivery', 'Note', 'At the side door'],
    ['5/categories', 'Name in English', 'Groceries', 'Edit Food'],
    ['5/products/new', 'Name in English', 'Tinned tuna'],
    ['5/deals/new', 'Title', 'Easter specials'],
    ['5/deals/5', 'Title', 'Back to class'],
    ['5/quotes/9/reply', 'Unit price: Farine', '1 725'],
    ['5/products/13', 'Price', '4 350'],
  ]) {
    await page.goto(`/business/${path}`);
    if (opener) await button(page, opener).click();
    await button(page, 'Restore draft').click();
    await expect(field(page, label), path).toHaveValue(typed);
  }
  await button(page, /^Save$/).click();
  await expect(link(page, /Rice 25 kg/)).toContainText(/4\s350\sVT/);
});

test('a price list is imported, and the cart goes to three shops and is accepted', async ({
  page,
  pageFor,
}) => {
  test.slow();
  const [tamtam, banyan, coral] = await Promise.all(
    [people.tamtam, people.banyan, people.coral].map((owner) => pageFor(owner)),
  );
  for (const [desk, shopId, priceVt] of [
    [tamtam, 1, 1200],
    [banyan, 3, 900],
  ]) {
    await desk.goto(`/business/${shopId}/import`);
    const chooser = desk.waitForEvent('filechooser');
    await button(desk, 'Choose a file').click();
    const buffer = Buffer.from(`sku,name,price,stock\nCEM-40,Cement 40 kg,${priceVt},200\n`);
    await (await chooser).setFiles({ name: 'prices.csv', mimeType: 'text/csv', buffer });
    await button(desk, 'Import 1 product').click();
    await expect(button(desk, 'See my products')).toBeVisible();
  }

  await switchToEnglish(page);
  await page.goto('/shops/tamtam-traders');
  await button(page, 'Add Cement 40 kg to the cart').click();
  await link(page, 'Cart, 5 items').click();
  await field(page, 'Quantity of Cement').fill('10');
  await button(page, /^Remove Bucket/).click();
  await link(page, 'Ask other shops').click();
  await page.getByRole('checkbox', { name: /Reef/ }).uncheck();
  await button(page, 'Continue with 3 shops').click();
  await button(page, 'Send 3 requests').click();
  await expect(main(page)).toContainText('0 of 3 shops replied');

  for (const [desk, shopId] of [
    [tamtam, 1],
    [banyan, 3],
    [coral, 4],
  ]) {
    await desk.goto(`/business/${shopId}/quotes`);
    await link(desk, /Mere Kalo.*New/)
      .first()
      .click();
    await expect(main(desk)).toContainText('Erakor, behind the school');
    await link(desk, 'Write quotation').click();
    // Coral lists no cement, so it was asked for by name.
    if (desk === coral) await field(desk, 'Unit price: Cement').fill('1150');
    await button(desk, 'Send quotation').click();
    await expect(link(desk, 'Correct quotation')).toBeVisible();
  }

  // 12 sheets, 2 boxes of screws, 10 bags of cement and delivery.
  await page.reload();
  await expect(main(page)).toContainText(/Best offer.*Banyan Hardware.*59\s340\sVT/);
  await expect(button(page, /Tamtam Traders 59\s900\sVT/)).toBeVisible();
  await expect(button(page, /Coral Builders 61\s700\sVT/)).toBeVisible();
  await button(page, /^Accept/).click();
  await button(page, /Accept for 59\s340\sVT/).click();
  await expect(page.getByRole('dialog')).toContainText('What happens next');

  await Promise.all([banyan.reload(), tamtam.reload()]);
  await expect(main(banyan)).toContainText('Accepted');
  await expect(main(tamtam)).toContainText(/Declined.*Ring at the blue gate/);
});
