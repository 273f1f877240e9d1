import { addCategory, addProduct, createShop } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';

const link = (page, name) => page.getByRole('link', { name });
const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name });
const products = (page) => link(page, /\d\sVT/);

/** A shop with no VAT. `prices` maps its products' names to their prices. */
async function shopSelling(server, name, prices) {
  const shop = await createShop(server, { name, vatRegistered: false });
  const stock = [];
  for (const [nameEn, priceVt] of Object.entries(prices)) {
    stock.push(await addProduct(shop, { nameEn, priceVt }));
  }
  return { ...shop, stock };
}

async function choose(page, filter, option) {
  await button(page, `${filter}:`).click();
  await page.getByRole('radio', { name: option }).click();
}

for (const path of ['/search', '/shops/banyan-hardware']) {
  test(`${path} sets close matches apart, shows a corrected word, and finds nothing for nonsense`, async ({
    page,
    server,
  }) => {
    await shopSelling(server, 'Banyan Hardware', {
      'White paint 4 L': 4200,
      'Red paint 4 L': 4400,
      'Tarpaulin 4 × 6 m': 3900,
    });
    const closeMatches = heading(page, 'Close matches');
    const listed = products(page).or(closeMatches);
    await page.goto(`${path}?q=white+paint`);
    await expect(listed).toHaveText([/White paint/, 'Close matches', /Red paint/]);
    await expectAccessible(page);

    await page.getByRole('searchbox').fill('tarpualin');
    await expect(page.getByText('Showing “tarpaulin” for “tarpualin”')).toBeVisible();
    await expect(listed).toHaveText([/Tarpaulin/]);

    await page.getByRole('searchbox').fill('camouflage tarpaulin');
    await expect(listed).toHaveText(['Close matches', /Tarpaulin/]);
    await expect(page.getByText('No product has all that you typed.')).toBeVisible();
    await expect(page.getByText(/^Showing/)).toBeHidden();

    await page.getByRole('searchbox').fill('xqzvk');
    await expect(page.getByText('No products match')).toBeVisible();
    await expect(listed).toHaveCount(0);
  });
}

test('categories of one name are told apart by what they are in', async ({ page, server }) => {
  const shop = await createShop(server);
  for (const nameEn of ['Plumbing', 'Marine']) {
    const parent = await addCategory(shop, { nameEn });
    const general = await addCategory(shop, { nameEn: 'General', parentId: parent.id });
    await addProduct(shop, { nameEn: `${nameEn} tape`, categoryId: general.id });
  }
  await page.goto(`/search?shop=${shop.slug}`);
  await button(page, 'Category: All categories').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('general');
  await page.getByRole('radio', { name: 'General Marine' }).click();
  await expect(page.getByRole('link', { name: 'tape' })).toHaveText([/Marine tape/]);
});

test("a mistyped shop's name finds its card", async ({ page, server }) => {
  await shopSelling(server, 'Tamtam Traders', { 'Cement 40 kg': 1350 });
  await page.goto('/search?q=tamtan+tradres');
  await link(page, /Tamtam Traders.*Hours not set/).click();
  await expect(page).toHaveURL('/shops/tamtam-traders');
});

test('a category holds in either language, and from one shop to the next', async ({
  page,
  server,
}) => {
  for (const [name, nameFr] of [['Banyan', 'Toiture'], ['Coral']]) {
    const shop = await shopSelling(server, name, { Hammer: 1800 });
    const { id: categoryId } = await addCategory(shop, { nameEn: 'Roofing', nameFr });
    await addProduct(shop, { nameEn: 'Ridge cap', categoryId });
  }
  await page.goto('/search?category=Toiture');
  await expect(products(page)).toHaveText([/Ridge cap/, /Ridge cap/]);

  await choose(page, 'Shop', 'Coral');
  await expect(products(page)).toHaveText([/Ridge cap.*Coral/]);
  await button(page, 'Category: Roofing').click();
  await expect(page.getByRole('radio', { name: 'Roofing' })).toBeChecked();
  await page.getByRole('radio', { name: 'All categories' }).click();
  await expect(products(page)).toHaveCount(2);

  await choose(page, 'Category', 'Roofing');
  await choose(page, 'Shop', 'Banyan');
  await expect(products(page)).toHaveText([/Ridge cap.*Banyan/]);
  await choose(page, 'Shop', 'All shops');
  await expect(products(page)).toHaveText([/Ridge cap/, /Ridge cap/]);
});

test('a category may be named with digits', async ({ page, server }) => {
  const shop = await shopSelling(server, 'Papeterie', { Pencil: 40 });
  const { id: categoryId } = await addCategory(shop, { nameEn: '2027' });
  await addProduct(shop, { nameEn: 'Diary', categoryId });
  await page.goto('/search');
  await button(page, '2027').click();
  await choose(page, 'Shop', 'Papeterie');
  await expect(button(page, 'Category: 2027')).toBeVisible();
  await expect(products(page)).toHaveText([/Diary/]);
});

test.describe('At other shops', () => {
  let cement;
  test.beforeEach(async ({ server }) => {
    [cement] = (await shopSelling(server, 'Banyan', { 'Cement 40 kg': 1200, Sand: 900 })).stock;
    await shopSelling(server, 'Coral', { 'CEMENT 40KG': 1160 });
    await shopSelling(server, 'Tamtam', { 'Cement 25 kg': 800 });
    await shopSelling(server, 'Reef', { 'Cement mixer 140 L': 60_000 });
  });

  test('prices unlike packs by the kilo for a shopper who came from Search', async ({ page }) => {
    await page.goto('/search?q=cement');
    await link(page, /Cement 40 kg.*Banyan/).click();
    const offers = link(page, /per kg/);
    const expected = [
      /Coral.*1\s160\sVT.*29\sVT per kg/,
      /Tamtam.*25\skg instead of 40\skg.*800\sVT.*32\sVT per kg/,
    ];
    await expect(offers).toHaveText(expected);
    await expect(page.getByText('Banyan asks 30 VT per kg.')).toBeVisible();
    await expect(link(page, /mixer/)).toHaveCount(0);
    await expectAccessible(page);

    await page.reload();
    await offers.last().click();
    await expect(page.getByText('Tamtam asks 32 VT per kg.')).toBeVisible();
  });

  test("is kept from a shopper who came by a shop's own link", async ({ page }) => {
    const asked = [];
    page.on('request', (request) => asked.push(request.url()));
    const moreFromShop = heading(page, 'More from Banyan');
    await page.goto(`/products/${cement.id}`);
    await expect(moreFromShop).toBeVisible();

    await page.goto('/shops/banyan');
    await expect(page.locator('#first-screen')).toHaveCount(0);
    await link(page, /Cement 40 kg/).click();
    await expect(moreFromShop).toBeVisible();
    await page.reload();
    await expect(moreFromShop).toBeVisible();
    expect(asked.filter((url) => url.includes('elsewhere'))).toEqual([]);
    await expect(heading(page, 'At other shops')).toBeHidden();

    await page.getByRole('link', { name: 'Shops', exact: true }).click();
    await link(page, /Banyan/).click();
    await link(page, /Cement 40 kg/).click();
    await expect(heading(page, 'At other shops')).toBeVisible();
  });
});
