import { drawIcon, uploadPicture } from '../../dev/demo/pictures.js';
import { addCategory, addDeal, addGroup, addProduct, createShop } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';

const link = (page, name) => page.getByRole('link', { name });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const products = (page) => page.getByRole('link', { name: /\d\sVT/ });

const photoOf = (shop, icon) => uploadPicture(shop.owner, drawIcon(icon));
const topOf = async (locator) => (await locator.boundingBox()).y;

async function addBoots(shop) {
  const photo = await photoOf(shop, 'hiking-boot');
  const boot = (size, colour, priceVt, fields) => ({
    optionValues: [size, colour],
    priceVt,
    stock: 10,
    unit: 'PR',
    ...fields,
  });
  await addGroup(shop, {
    nameEn: 'Safety boot',
    optionNames: ['Size', 'Colour'],
    variants: [
      boot('9', 'Brown', 6000, { imageUrls: [photo] }),
      boot('10', 'Brown', 6200, { stock: 0 }),
      boot('10', 'Black', 6200),
      boot('12', 'Black', 7000, { stock: null }),
    ],
  });
}

test('a front has deals, category tiles, picks and products, in that order', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  const imageUrls = [await photoOf(shop, 'hammer')];
  const tools = await addCategory(shop);
  const paint = await addCategory(shop, { nameEn: 'Paint' });
  await addCategory(shop, { nameEn: 'Empty shelf' });
  for (const nameEn of ['Club hammer', 'Mallet', 'Sledge']) {
    await addProduct(shop, { nameEn, imageUrls, featured: true, categoryId: tools.id });
  }
  for (const litres of [100, 20, 8, 4]) {
    await addProduct(shop, { nameEn: `Acrylic ${litres} L`, categoryId: paint.id });
  }
  await addDeal(shop);
  await page.goto(`/shops/${shop.slug}`);
  await expectAccessible(page);

  const parts = [link(page, 'Cyclone season'), button(page, 'Tools'), heading(page, 'Our picks')];
  const tops = await Promise.all([...parts, heading(page, 'All products')].map(topOf));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  await expect(button(page, 'Tools').locator('img')).toBeVisible();
  await expect(button(page, 'Paint').locator('img')).toHaveCount(0);
  await expect(page.getByText('Empty shelf')).toHaveCount(0);

  // Few of all the products have a photo, so they are lines. The picks all have one.
  const acrylics = link(page, 'Acrylic');
  await expect(acrylics).toHaveText([/ 4\sL/, / 8\sL/, / 20\sL/, / 100\sL/]);
  expect((await topOf(acrylics.nth(1))) - (await topOf(acrylics.first()))).toBe(60);
  await button(page, 'See all').click();
  await expect(products(page)).toHaveText([/Club hammer/, /Mallet/, /Sledge/]);
  expect(await topOf(link(page, 'Mallet'))).toBe(await topOf(link(page, 'Club hammer')));
  await page.goBack();
  await expect(button(page, 'Paint')).toBeVisible();

  // A cover above the deal leaves room only for pills.
  const tile = await button(page, 'Paint').boundingBox();
  await shop.owner.patch(shop.path, { coverUrl: imageUrls[0] });
  await page.reload();
  await expect
    .poll(async () => (await button(page, 'Paint').boundingBox()).height)
    .toBeLessThan(tile.height * 0.6);
});

test('a link shows its category among many, or says that it is hidden', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  let last;
  for (let number = 10; number < 35; number++) {
    last = await addCategory(shop, { nameEn: `Aisle ${number}` });
    await addProduct(shop, { nameEn: `Bolt ${number}`, categoryId: last.id });
  }
  const path = `/shops/${shop.slug}?category=${last.id}`;
  await page.route('**/index-*.js', (route) => route.abort(), { times: 1 });
  await page.goto(path, { waitUntil: 'load' });
  await expect(link(page, 'Aisle 34')).toBeInViewport({ ratio: 0.99 });
  await page.goto(path);
  await expect(button(page, 'Aisle 34')).toBeInViewport({ ratio: 0.99 });

  await page.setViewportSize({ width: 1280, height: 600 });
  const sidebar = page.getByRole('navigation', { name: 'Categories' });
  await expect(sidebar.getByRole('button', { name: 'Aisle 34' })).toBeInViewport({ ratio: 0.99 });

  await shop.owner.patch(`${shop.path}/categories/${last.id}`, { visible: false });
  await page.reload();
  await expect(heading(page, 'This category is not on show')).toBeVisible();
  await button(page, 'See all products').click();
  await expect(link(page, 'Bolt 10')).toBeVisible();
});

test('a deep category of a wordy shop opens with its products in view on a phone', async ({
  page,
  server,
}) => {
  const shop = await createShop(server, {
    name: 'Namba Wan General Merchants and Sons (Santo) Limited',
    tagline: 'Wholesale and retail hardware, marine goods and groceries since 1974',
    phone: '+6785550110',
    whatsapp: '+6785550111',
    bilingual: true,
  });
  let category;
  for (const nameEn of ['PLUMBING', 'PIPES AND FITTINGS', 'PVC PRESSURE', 'ELBOWS AND BENDS']) {
    category = await addCategory(shop, { nameEn, parentId: category?.id });
  }
  await addProduct(shop, { nameEn: 'ELBOW 90DEG SOLVENT WELD 25MM', categoryId: category.id });
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto(`/shops/${shop.slug}?category=${category.id}`);
  await expect(products(page)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'PVC PRESSURE')).toBeInViewport({ ratio: 0.99 });

  await button(page, 'PLUMBING').click();
  await expect(heading(page, 'PLUMBING')).toBeVisible();
});

test('a group is one card, whose pickers show what is sold out and lead to the cart', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  await addBoots(shop);
  await page.goto(`/shops/${shop.slug}`);
  await expect(products(page)).toHaveText([
    /^Safety boot3 sizes · 2 colours · per pairfrom 6\s900/,
  ]);
  await expect(page.getByRole('button', { name: /^Add/ })).toHaveCount(0);

  await products(page).click();
  await button(page, '10 · Out of stock').click();
  await expect(button(page, 'Add to cart')).toBeDisabled();
  await expect(button(page, '10 · Out of stock')).toBeFocused();
  await expectAccessible(page);
  await button(page, 'Black').click();
  await button(page, '12').click();
  await page.reload();
  await expect(heading(page, 'Safety boot 12, Black')).toBeVisible();
  await expect(button(page, 'Photo 1 of 1: view full screen')).toBeVisible();
  await button(page, 'Add to cart').click();
  await page.goBack();
  await expect(page).toHaveURL(`/shops/${shop.slug}`);

  await link(page, /^Cart/).click();
  const line = page.getByRole('listitem').first();
  await expect(line).toContainText(/Safety boot 12, Black8\s050\sVTper pair.*Ask about stock/);
  await expect(line.locator('img')).toBeVisible();
  await page.goto('/recently-viewed');
  await expect(products(page)).toHaveText([/Safety boot 12, Black/]);
});

test('a search gives the group, or the one size that was typed, offline too', async ({
  page,
  server,
}) => {
  const shop = await createShop(server);
  await addBoots(shop);
  await page.goto('/search?q=boot');
  await expect(products(page)).toHaveText([/3 sizes.*Banyan Hardware.*In stock.*from 6\s900/]);
  await page.getByRole('searchbox').fill('boot 12');
  await link(page, 'Safety boot 12, Black').click();
  await expect(button(page, '12')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, '10')).toBeVisible();

  await page.goBack();
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('safety');
  await expect(products(page)).toHaveText([/3 sizes.*from 6\s900/]);
  await page.getByRole('searchbox').fill('10 black');
  await expect(products(page)).toHaveText([/Safety boot 10, Black/]);
});

test('a header keeps its links off the cover, and a logo on white in the dark', async ({
  page,
  server,
}) => {
  const shop = await createShop(server, {
    phone: '+6785550110',
    whatsapp: '+6785550111',
    facebook: 'https://www.facebook.com/banyan.example',
    bilingual: true,
  });
  const [logoUrl, coverUrl] = await Promise.all(['spider', 'coral'].map((it) => photoOf(shop, it)));
  await shop.owner.patch(shop.path, { logoUrl, coverUrl });
  const hammer = await addProduct(shop);
  async function expectLinks() {
    await expect(link(page, 'Call')).toHaveAttribute('href', 'tel:+6785550110');
    await expect(link(page, 'WhatsApp')).toHaveAttribute('href', 'https://wa.me/6785550111');
    await expect(link(page, 'Facebook')).toHaveAttribute('href', shop.facebook);
  }

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(`/shops/${shop.slug}`);
  await expectLinks();
  const pictureOf = (url) => page.locator(`img[src*="${url.replace('full.webp', '')}"]`);
  await expect(pictureOf(logoUrl).locator('..')).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
  for (const width of [320, 900]) {
    await page.setViewportSize({ width, height: 700 });
    await expect(async () => {
      const cover = await pictureOf(coverUrl).boundingBox();
      for (const control of [link(page, 'Call'), page.getByRole('radio', { name: 'FR' })]) {
        const { x, y, width: across, height } = await control.boundingBox();
        const sides = [y + height <= cover.y, y >= cover.y + cover.height, x + across <= cover.x];
        expect(sides).toContain(true);
      }
    }).toPass();
  }

  await page.goto(`/products/${hammer.id}`);
  await expectLinks();
});

test.describe('in French, at 320 px', () => {
  test.use({ locale: 'fr-FR', viewport: { width: 320, height: 700 } });

  test('no word of the filters or of a line is cut', async ({ page, server }) => {
    const shop = await createShop(server);
    await addProduct(shop, { nameEn: 'ANCHOR BOLT GALVANISED M12 X 100', unit: 'box of 25' });
    await addProduct(shop, { nameEn: 'Anchor chain', priceVt: null, stock: null, unit: 'm' });
    const isCut = (text) =>
      text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 2;
    for (const path of ['/search?q=anchor', `/shops/${shop.slug}?q=anchor`]) {
      await page.goto(path);
      for (const words of ['Pertinence', 'M12 X 100', 'boîte de 25', 'Stock à confirmer']) {
        expect(await page.getByText(words).evaluate(isCut), words).toBe(false);
      }
    }
  });
});
