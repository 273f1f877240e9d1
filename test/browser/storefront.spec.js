import { uploadPicture, drawIcon } from '../../dev/demo/pictures.js';
import { addCategory, addDeal, addProduct, createShop } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';

const everyDay = (opens, closes) =>
  [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens, closes }));

const link = (page, name) => page.getByRole('link', { name });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const products = (page) => page.getByRole('link', { name: /\d\sVT/ });

/** Opens a path, and waits for the app to take over from the server's first screen. */
async function open(page, path) {
  await page.goto(path);
  await expect(page.locator('#first-screen')).toHaveCount(0);
}

async function addBolts(shop, count) {
  for (let number = 100; number < 100 + count; number++) {
    await addProduct(shop, { nameEn: `Bolt ${number}` });
  }
}

test('acceptance check 4: at 17:30, a shop open 08:00–17:00 reads Closed', async ({
  page,
  server,
}) => {
  const shop = await createShop(server, { hours: everyDay('08:00', '17:00') });
  await page.clock.setFixedTime('2027-01-11T17:30:00+11:00');
  await open(page, `/shops/${shop.slug}`);

  await page
    .getByRole('button', { name: /Closed.*Opens tomorrow 08:00.*Today 08:00–17:00/ })
    .click();
  await expect(page.getByRole('dialog')).toContainText(
    /Opens tomorrow 08:00.*Monday\s*08:00–17:00/,
  );
  await expectAccessible(page);
});

test('acceptance check 5: a sold-out product is filtered out, or cannot be added', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  await addProduct(shop, { nameEn: 'Timber ladder', stock: 0 });
  await addProduct(shop, { nameEn: 'Step ladder' });
  await page.goto('/search');
  await page.getByRole('searchbox').fill('ladder');
  await expect(products(page)).toHaveCount(2);
  await expectAccessible(page);

  const inStockOnly = page.getByRole('checkbox', { name: 'In stock only' });
  await inStockOnly.click();
  await expect(products(page)).toHaveText([/Step ladder.*Banyan Hardware.*In stock.*1\s150\sVT/]);
  await page.reload();
  await expect(products(page)).toHaveText([/Step ladder/]);

  await inStockOnly.click();
  await expect(button(page, 'Add Timber ladder to the cart')).toBeDisabled();
  await link(page, 'Timber ladder').click();
  await expect(button(page, 'Add to cart')).toBeDisabled();
  await expect(button(page, 'One more: Quantity')).toBeDisabled();
});

test('acceptance check 6: a hidden product leaves the catalog, its link and Recently Viewed', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  const hammer = await addProduct(shop);
  const bucket = await addProduct(shop, { nameEn: 'Bucket' });
  for (const { id } of [bucket, hammer]) {
    await page.goto(`/products/${id}`);
    // The server's drawing shows the product before the app can record the view.
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('lukluk.viewHistory.v2') ?? ''))
      .toContain(`"productId":"${id}"`);
  }
  await page.goto('/recently-viewed');
  await expect(products(page)).toHaveText([/Claw hammer/, /Bucket/]);
  await expectAccessible(page);

  await shop.owner.patch(`${shop.path}/products/${hammer.id}`, { visible: false });
  await page.reload();
  await expect(products(page)).toHaveText([/Bucket/]);
  await open(page, `/shops/${shop.slug}`);
  await expect(products(page)).toHaveText([/Bucket/]);
  await page.goto(`/products/${hammer.id}`);
  await expect(page.getByText('Nothing here')).toBeVisible();
});

test('Home filters by town and open now, and its badges flip by themselves', async ({
  page,
  server,
}) => {
  await addProduct(
    await createShop(server, { town: 'Port Vila', hours: everyDay('08:00', '17:00') }),
  );
  await addProduct(
    await createShop(server, {
      name: 'Reef',
      town: 'Luganville',
      hours: everyDay('17:00', '02:00'),
    }),
  );
  await page.clock.install({ time: '2027-01-11T16:50:00+11:00' });
  await page.goto('/');
  await expect(link(page, 'Reef')).toContainText(/Closed\s*Opens 17:00/);
  await expectAccessible(page);

  await button(page, 'Open now').click();
  await expect(link(page, 'Reef')).toBeHidden();
  await page.clock.fastForward('10:00');
  await expect(link(page, 'Reef')).toContainText(/Open\s*Until 02:00/);
  await expect(link(page, 'Banyan Hardware')).toBeHidden();

  await button(page, 'Town: All towns').click();
  await page.getByRole('radio', { name: 'Port Vila' }).click();
  await button(page, 'Show all shops').click();
  await expect(link(page, 'Banyan Hardware')).toBeVisible();
});

test('a catalog is drilled into, sorted, searched and read in French, across reloads', async ({
  page,
  server,
}) => {
  const shop = await createShop(server, { bilingual: true, themeColor: '#facc15' });
  const tools = await addCategory(shop);
  const saws = await addCategory(shop, { nameEn: 'Saws', parentId: tools.id });
  await addProduct(shop, { categoryId: tools.id });
  await addProduct(shop, { nameEn: 'Hand saw', nameFr: 'Scie', priceVt: 900, categoryId: saws.id });
  await addProduct(shop, { nameEn: 'White paint' });
  await open(page, `/shops/${shop.slug}`);
  await expectAccessible(page);

  await button(page, 'Tools').click();
  await expect(products(page)).toHaveText([/Claw hammer/, /Hand saw/]);
  await button(page, 'Sort by: Name').click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect(products(page)).toHaveText([/Hand saw/, /Claw hammer/]);

  await button(page, 'Saws').click();
  await page.getByRole('radio', { name: 'FR' }).click();
  await expect(products(page)).toHaveText([/Scie/]);
  await open(page, page.url());
  await expect(products(page)).toHaveText([/Scie/]);

  await page.getByRole('searchbox').fill('paint');
  await expect(products(page)).toHaveText([/White paint/]);
});

test('a long catalog keeps five screenfuls mounted, its search in view, and its place after Back', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  await addBolts(shop, 120);
  await open(page, `/shops/${shop.slug}`);

  const deepBolt = link(page, 'Bolt 200');
  await expect(async () => {
    await products(page).last().scrollIntoViewIfNeeded();
    await expect(deepBolt).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await deepBolt.scrollIntoViewIfNeeded();
  await expect.poll(() => products(page).count()).toBeLessThan(70);
  await expect(page.getByRole('searchbox')).toBeInViewport();

  await deepBolt.click();
  await expect(page.getByRole('heading', { name: 'Bolt 200' })).toBeVisible();
  await page.goBack();
  await expect(deepBolt).toBeInViewport();
});

test('a deal price shows on its card, and ends on time offline', async ({
  page,
  context,
  server,
}) => {
  server.clock.runFrom('2027-01-10T12:00:00Z');
  const shop = await createShop(server, { layout: 'list', themeColor: '#d1264a' });
  const hammer = await addProduct(shop);
  await addProduct(shop, { nameEn: 'Bucket' });
  await addDeal(shop, { percentOff: 20, productIds: [hammer.id], endsAt: '2027-01-10T13:00:00Z' });
  await page.clock.install();
  await open(page, `/shops/${shop.slug}`);
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'On deal' }).click();
  await expect(products(page)).toHaveText([/Claw hammer.*−20%\s*920\sVT\s*1\s150\sVT/]);
  await context.setOffline(true);
  await page.clock.fastForward('01:00:00');
  await expect(products(page)).toHaveText([/Claw hammer\s*1\s150\sVT/]);
});

test('Product Detail shows its photos in turn and full screen, and adds to the cart', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  const imageUrls = await Promise.all(
    ['hammer', 'wrench'].map((icon) => uploadPicture(shop.owner, drawIcon(icon))),
  );
  const hammer = await addProduct(shop, { imageUrls, sku: '0042', descEn: 'Forged steel.' });
  await addProduct(shop, { nameEn: 'Bucket' });
  await open(page, `/products/${hammer.id}`);
  await expect(page.getByRole('main')).toContainText(/SKU 0042.*Forged steel.*Bucket/);
  await expectAccessible(page);

  await button(page, 'Next photo').click();
  const second = button(page, 'Photo 2 of 2: view full screen');
  await expect(second).toBeInViewport({ ratio: 0.9 });
  await second.click();
  await expect(page.getByRole('dialog').getByAltText('Photo 2 of 2')).toBeInViewport();
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await page.getByRole('textbox', { name: 'Quantity' }).fill('12');
  await button(page, 'Add to cart').click();
  await link(page, 'Banyan Hardware').first().click();
  await expect(button(page, 'Add Claw hammer to the cart, 12 there already')).toBeVisible();
});
