// Several pages of every kind of list, with many ties of name and of price.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fold } from '@lukluk/domain/text/fold';
import { nameIn } from '@lukluk/domain/text/languages';
import orderBy from 'lodash/orderBy.js';
import pg from 'pg';
import sql from 'sql-template-tag';
import { addCategory, addDeal, createShop } from '../../../test/support/factories.js';
import { readAllPages } from '../../../test/support/lists.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { findListedProducts } from '../../src/features/catalog/products.js';

const server = await startTestServer();
after(() => server.stop());
const { guest, db, clock } = server;

async function stockShop(fields) {
  const shop = await createShop(server, fields);
  const top = await addCategory(shop, { nameEn: 'Building' });
  const fixings = await addCategory(shop, { nameEn: 'Screws and bolts', parentId: top.id });
  const rows = await db.rows(sql`
    insert into products (business_id, category_id, name_en, name_fr, price_vt, stock, visible, featured)
    select ${shop.id}, (${[top.id, fixings.id]}::bigint[])[n % 3],
      (array['Screw', 'screwdriver', 'Étau', 'Generator'])[n % 4 + 1] || ' ' || n % 9,
      case when n % 5 = 0 then 'Divers' end,
      100 + n % 17 * 10 + n % 4 / 3 * 90000, n % 7, n % 11 > 0, n % 40 = 0
    from generate_series(1, 400) n returning id`);
  const ids = rows.map(({ id }) => id);
  const everyNth = (step) => ids.filter((_, at) => at % step === 0);
  await addDeal(shop, { productIds: everyNth(5), percentOff: 20 });
  await addDeal(shop, { productIds: everyNth(10), percentOff: 20 });
  await addDeal(shop, { productIds: everyNth(7) });
  await addDeal(shop, {
    productIds: everyNth(2),
    percentOff: 90,
    startsAt: '2098-01-01T00:00:00Z',
  });
  await addDeal(shop, { prices: Object.fromEntries(everyNth(6).map((id) => [id, 150])) });
  return { ...shop, top, fixings, ids };
}

const shop = await stockShop();
const other = await stockShop({ pricesIncludeVat: true });
const sale = await addDeal(other, { categoryIds: [other.fixings.id], percentOff: 15 });
await db.rows(sql`analyze`);
const products = await findListedProducts(db, [...shop.ids, ...other.ids], clock.now());

const idsOf = (list) => list.map(({ id }) => Number(id));
const inShop = ({ businessId }) => businessId === shop.id;
const named =
  (pattern) =>
  ({ nameEn }) =>
    pattern.test(nameEn);

const onDeal =
  (dealId) =>
  ({ deals }) =>
    deals.some(({ id }) => id === dealId);

const PRICE_ORDERS = { 'sort=price': ['payableVt', 'asc'], 'sort=-price': ['payableVt', 'desc'] };
const NAME_ORDERS = {
  'language=en': [(product) => fold(nameIn('en', product)), 'asc'],
  'language=fr': [(product) => fold(nameIn('fr', product)), 'asc'],
};

async function assertPaged(path, expected, orders) {
  assert.ok(expected.length > 0);
  for (const [order, [key, direction]] of Object.entries(orders)) {
    const sorted = orderBy(expected, [key, ({ id }) => Number(id)], [direction, direction]);
    assert.deepEqual(idsOf(await readAllPages(guest, `${path}&${order}`)), idsOf(sorted), order);
  }
}

const all = () => true;
const isOnAnyDeal = ({ deals }) => deals.length > 0;

// The shop, the query, which products it gives, and its way of listing by name and then by price.
// A way is the column that tells its runs apart, or 'memory'.
const CATALOGS = [
  [shop, 'limit=50', all, 'business_id', 'business_id'],
  [shop, 'inStock=true', ({ stock }) => stock > 0, 'business_id', 'business_id'],
  [shop, 'featured=true&limit=4', ({ featured }) => featured, 'card_id', 'card_id'],
  [shop, `category=${shop.top.id}`, ({ categoryId }) => categoryId, 'category_id', 'category_id'],
  [shop, 'deal=any', isOnAnyDeal, 'deal_id', 'business_id'],
  [shop, 'deal=2', onDeal('2'), 'deal_id', 'business_id'],
  [shop, 'deal=3', onDeal('3'), 'deal_id', 'business_id'],
  [
    shop,
    `deal=3&category=${shop.top.id}`,
    (product) => product.categoryId && onDeal('3')(product),
    'category_id',
    'category_id',
  ],
  [other, 'limit=60', all, 'business_id', 'memory'],
  [other, 'deal=any&limit=60', isOnAnyDeal, 'business_id', 'memory'],
  [other, `deal=${sale.id}`, onDeal(sale.id), 'category_id', 'memory'],
];

/** The ways of listing that a spy on the database has seen. */
function waysSeenBy({ mock }) {
  const wayOf = ({ arguments: [{ text = '' }] }) => /(\w+) = run\.id/.exec(text)?.[1] ?? [];
  const ways = new Set(mock.calls.flatMap(wayOf));
  return ways.size > 0 ? [...ways] : ['memory'];
}

for (const [{ id }, query, isWanted, ...ways] of CATALOGS) {
  test(`a catalog with ${query} gives each product once, in order`, async (t) => {
    const expected = products.filter(({ businessId }) => businessId === id).filter(isWanted);
    const spy = t.mock.method(pg.Client.prototype, 'query');
    for (const [at, orders] of [NAME_ORDERS, PRICE_ORDERS].entries()) {
      spy.mock.resetCalls();
      await assertPaged(`/shops/${id}/products?${query}`, expected, orders);
      assert.deepEqual(waysSeenBy(spy), [ways[at]]);
    }
  });
}

const SEARCHES = {
  'limit=100': () => true,
  'q=etau+8': named(/Étau 8/),
  'deal=any&limit=100': ({ deals }) => deals.length > 0,
  'q=generator&deal=3': (product) => named(/Generator/)(product) && onDeal('3')(product),
  'q=generator': named(/Generator/),
  'q=screwdirver': named(/screwdriver/),
  [`q=hardware&shop=${shop.slug}`]: inShop,
  'category=BUILDING&inStock=true': ({ categoryId, stock }) => categoryId && stock > 0,
};

for (const [query, isWanted] of Object.entries(SEARCHES)) {
  test(`a search with ${query} gives each product once, by payable price`, () =>
    assertPaged(`/search?${query}`, products.filter(isWanted), PRICE_ORDERS));
}

test('relevance goes through its ranks in the same order whatever the size of a page', async () => {
  const found = await readAllPages(guest, '/search?q=screw&limit=7');
  assert.deepEqual(idsOf(found), idsOf(await readAllPages(guest, '/search?q=screw&limit=100')));

  const isFixing = ({ categoryId }) => ![null, shop.top.id, other.top.id].includes(categoryId);
  const ranks = [named(/Screw /), named(/screwdriver/), isFixing];
  const rankOf = (product) => ranks.findIndex((holds) => holds(product));
  assert.deepEqual(found.map(rankOf), found.map(rankOf).sort());
  assert.deepEqual(idsOf(found).sort(), idsOf(products.filter((each) => rankOf(each) >= 0)).sort());
});

test('products that come and go between pages make no other repeat or go missing', async () => {
  const path = '/search?q=generatr+3+screwdriver&limit=40';
  const before = await readAllPages(guest, path);
  const busy = await createShop(server);
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await guest.get(`${path}&cursor=${cursor}`);
    seen.push(...page.items.filter(({ businessId }) => businessId !== busy.id));
    // These make one of the words far less rare.
    if (cursor === '') {
      await db.rows(sql`
        insert into products (business_id, name_en, price_vt)
        select ${busy.id}, 'Screwdriver', 1 from generate_series(1, 300)`);
    }
    cursor = page.nextCursor;
  }
  await busy.owner.delete(busy.path);
  assert.deepEqual(idsOf(seen), idsOf(before));
});

test('a cursor of another order is refused', async () => {
  const { nextCursor } = await guest.get(`/shops/${shop.id}/products`);
  for (const sort of ['relevance', 'price']) {
    await assert.rejects(guest.get(`/search?sort=${sort}&cursor=${nextCursor}`), {
      code: 'bad_cursor',
    });
  }
});
