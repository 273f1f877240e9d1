import { addCategory, addDeal, addMember, addProduct, createShop } from '../support/factories.js';
import { expect, expectAccessible, test } from './fixtures.js';

const FRIDAY = '2027-01-08T09:00:00+11:00';
const NEXT_WEEK = { startsAt: '2027-01-10T13:00:00.000Z', endsAt: '2027-01-17T13:00:00.000Z' };

const link = (scope, name) => scope.getByRole('link', { name });
const button = (scope, name) => scope.getByRole('button', { name });
const field = (page, label) => page.getByLabel(label, { exact: true });
const secondsBefore = (instant, seconds) => new Date(Date.parse(instant) - seconds * 1000);

/** Opens a path, and waits until the app knows when the deals next change. */
async function open(page, path) {
  await Promise.all([page.waitForResponse('**/api/deal-schedule'), page.goto(path)]);
  await expect(page.locator('#first-screen')).toHaveCount(0);
}

async function shopWithDeal(server, dates, shopFields) {
  const shop = await createShop(server, shopFields);
  const hammer = await addProduct(shop);
  await addProduct(shop, { nameEn: 'Bucket' });
  const deal = await addDeal(shop, {
    description: 'Be ready before the wind.',
    percentOff: 20,
    productIds: [hammer.id],
    ...dates,
  });
  return { shop, deal };
}

test('acceptance check 11: a deal that starts tomorrow is not shown until then', async ({
  page,
  server,
}) => {
  server.clock.stopAt('2027-01-10T09:00:00+11:00');
  const { shop } = await shopWithDeal(server, NEXT_WEEK);
  await open(page, `/shops/${shop.slug}`);
  await expect(link(page, /Claw hammer/)).toContainText(/1\s150\sVT/);
  await expect(page.getByText('Cyclone season')).toHaveCount(0);

  server.clock.stopAt(NEXT_WEEK.startsAt);
  await open(page, `/shops/${shop.slug}`);
  await expect(link(page, /Cyclone season/)).toContainText('Ends Sunday');
  await expect(link(page, /Claw hammer/)).toContainText(/920\sVT/);
  await expectAccessible(page);
});

test.describe('in Paris, with a wrong clock', () => {
  test.use({ timezoneId: 'Europe/Paris' });

  test('a deal starts, counts down and ends on an open screen', async ({ page, server }) => {
    const dates = { startsAt: NEXT_WEEK.startsAt, endsAt: '2027-01-10T14:00:00Z' };
    const { shop } = await shopWithDeal(server, dates);
    const [banner, hammer] = [link(page, /Cyclone season/), link(page, /Claw hammer/)];
    await page.clock.install({ time: '2031-06-01T12:00:00+02:00' });
    server.clock.stopAt(secondsBefore(dates.startsAt, 1));
    await open(page, `/shops/${shop.slug}`);
    await expect(hammer).toContainText(/1\s150\sVT/);
    await expect(banner).toHaveCount(0);

    server.clock.runFrom(dates.startsAt);
    await expect(banner).toContainText(/Ends in 00:59:\d\d/);
    await expect(hammer).toContainText(/920\sVT/);

    // With no server to ask, the end comes from the time that has passed.
    await page.context().setOffline(true);
    await page.clock.fastForward('55:00');
    await expect(banner).toContainText(/Ends in 00:04:\d\d/);
    await page.clock.fastForward('05:00');
    await expect(banner).toHaveCount(0);
    await expect(hammer).not.toContainText('920');
  });
});

test('a shopper finds a deal by town, and its address outlives it', async ({ page, server }) => {
  server.clock.runFrom(NEXT_WEEK.startsAt);
  const { deal } = await shopWithDeal(server, NEXT_WEEK, { town: 'Port Vila' });
  const reef = await createShop(server, { name: 'Reef Supplies', town: 'Luganville' });
  await addDeal(reef, { title: 'Free rope splicing' });
  const banners = link(page, /Ends /);

  await open(page, '/');
  await expect(banners).toHaveText([/Cyclone season/, /Free rope splicing/]);
  await open(page, '/deals');
  await button(page, /All towns/).click();
  await page.getByRole('radio', { name: 'Port Vila' }).click();
  await expect(banners).toHaveText([/Cyclone season/]);
  await expectAccessible(page);

  await banners.click();
  await expect(page).toHaveURL(`/deals/${deal.id}`);
  await expect(page.getByText('Mon 11 Jan to Sun 17 Jan')).toBeVisible();
  await expect(link(page, /\d\sVT/)).toHaveText([/Claw hammer/]);
  await expectAccessible(page);

  server.clock.runFrom(NEXT_WEEK.endsAt);
  await page.reload();
  await expect(page.getByText('This deal has ended')).toBeVisible();
  await link(page, 'Visit Banyan Hardware').click();
  await expect(link(page, /Bucket/)).toBeVisible();
});

test('a manager abroad plans a deal, duplicates it and sees that day', async ({
  pageFor,
  server,
}) => {
  server.clock.runFrom(FRIDAY);
  const shop = await createShop(server);
  const paint = await addCategory(shop, { nameEn: 'Paint' });
  await addProduct(shop, { nameEn: 'Roof paint', categoryId: paint.id });
  await addProduct(shop, { nameEn: 'Primer', categoryId: paint.id, stock: 0, priceVt: 3000 });
  await addProduct(shop);
  const page = await pageFor(await addMember(server, shop, 'manager'), {
    timezoneId: 'Europe/Paris',
  });

  await page.goto(`/business/${shop.id}/deals`);
  await link(page, 'Plan your first deal').click();
  await field(page, 'Title').fill('Paint week');
  await expect(page.getByText(/Dates and times are in Vanuatu time/)).toBeVisible();
  await field(page, 'Last day').fill('2027-01-07');
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await page.getByRole('button', { name: 'Next week', exact: true }).click();
  await page.getByRole('radio', { name: 'Percentage' }).click();
  await field(page, 'Percentage off').fill('20');

  await button(page, 'Choose products').click();
  await button(page, /All categories/).click();
  await page.getByRole('radio', { name: /Paint/ }).click();
  await button(page, 'Add whole category').click();
  await expect(page.getByRole('checkbox', { name: 'Primer' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Done · 2 chosen').click();
  await expect(page.getByText('1 of its products is out of stock')).toBeVisible();
  await expect(page.getByText(/^920\sVT$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Schedule deal').click();

  await button(page, 'Duplicate').click();
  await expect(page.getByRole('group', { name: 'Paint week' })).toHaveText([
    /In 3 days20% off 2 productsMon 11 Jan to Sun 17 Jan \(Vanuatu time\)/,
    /In 10 days20% off 2 productsMon 18 Jan to Sun 24 Jan/,
  ]);
  expect((await shop.owner.get(`${shop.path}/deals`)).items.at(-1)).toMatchObject(NEXT_WEEK);
  await expectAccessible(page);

  await link(page, 'See my catalog on another day').click();
  await expect(page.getByText('No deal runs at this time.')).toBeVisible();
  await button(page, /Sat 9 Jan 2027, 09:00/).click();
  await field(page, 'Day').fill('2027-01-19');
  await button(page, 'Show my catalog').click();
  await expect(button(page, /Paint week/)).toContainText('Ends Sunday');
  await expect(page.getByText(/^920\sVT$/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Roof paint/, disabled: false })).toHaveCount(0);
  await expectAccessible(page);

  await open(page, `/shops/${shop.slug}`);
  await expect(link(page, /Roof paint/)).not.toContainText('920');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('/preview/');
});

test('a manager sets a price on a live deal, ends it and deletes it', async ({
  pageFor,
  server,
}) => {
  server.clock.runFrom(NEXT_WEEK.startsAt);
  const { shop } = await shopWithDeal(server, NEXT_WEEK);
  const dealPrices = async () =>
    (await server.guest.get(`/shops/${shop.id}/products`)).items.map(
      ({ dealPriceVt }) => dealPriceVt,
    );
  const page = await pageFor(shop.owner);

  await page.goto(`/business/${shop.id}/deals`);
  await link(page, /Cyclone season/).click();
  await page.getByRole('radio', { name: 'Set prices' }).click();
  await field(page, 'Deal price of Claw hammer').fill('750 VT');
  await button(page, 'Save').click();
  await expect(page.getByText('Set price on 1 product')).toBeVisible();
  expect(await dealPrices()).toEqual([null, 750]);

  await button(page, 'End now').click();
  await button(page.getByRole('dialog'), 'End now').click();
  await expect(page.getByRole('heading', { name: 'Ended' })).toBeVisible();
  expect(await dealPrices()).toEqual([null, null]);

  await button(page, 'Delete deal').click();
  await button(page.getByRole('dialog'), 'Delete deal').click();
  await expect(page.getByText('No deals yet')).toBeVisible();
});
