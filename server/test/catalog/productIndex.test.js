import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { addHammers } from '../../../test/support/bulkProducts.js';
import { eventually } from '../../../test/support/eventually.js';
import { addCategory, addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { fullMatches, namesAt } from '../../../test/support/lists.js';
import { countWaiting } from '../../../test/support/races.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { guest, db, clock } = server;

const KEPT_AND_FRESH = [
  [sql`table product_index`, sql`table fresh_product_index`],
  [sql`table deal_prices`, sql`table fresh_deal_prices`],
  [sql`table card_index`, sql`select * from fresh_cards(array(select id from products))`],
  [
    sql`
      select business_id, deal_id, category_id, visible, priced, sum(products) from product_counts
      group by 1, 2, 3, 4, 5 having sum(products) <> 0`,
    sql`table fresh_product_counts`,
  ],
];

async function assertTablesAreTrue() {
  for (const [kept, fresh] of KEPT_AND_FRESH) {
    const differing = sql`(${kept} except all ${fresh}) union all (${fresh} except all ${kept})`;
    assert.deepEqual(await db.rows(differing), []);
  }
}

test('prices sort with their VAT: 1 100 incl. comes before 1 000 excl.', async () => {
  const excluding = await createShop(server);
  await addProduct(excluding, { nameEn: 'Rope excl.', priceVt: 1000 });
  await addProduct(await createShop(server, { pricesIncludeVat: true }), {
    nameEn: 'Rope incl.',
    priceVt: 1100,
  });
  const byPrice = () => namesAt(guest, '/search?q=rope&sort=price');
  assert.deepEqual(await byPrice(), ['Rope incl.', 'Rope excl.']);

  await excluding.owner.patch(excluding.path, { vatRegistered: false });
  assert.deepEqual(await byPrice(), ['Rope excl.', 'Rope incl.']);
});

test('a deal prices and sorts its products from its start to its end, and shows nothing before', async (t) => {
  t.after(() => clock.runFrom(new Date()));
  const shop = await createShop(server);
  await addProduct(shop, { nameEn: 'Bucket', priceVt: 600 });
  const { id } = await addProduct(shop, { nameEn: 'Ladder', priceVt: 1000 });
  const deal = await addDeal(shop, {
    productIds: [id],
    percentOff: 50,
    startsAt: '2027-01-11T00:00:00+11:00',
    endsAt: '2027-01-12T00:00:00+11:00',
  });

  async function catalogAt(instant) {
    clock.stopAt(instant);
    const { dealPriceVt, payableVt, deals } = await guest.get(`/products/${id}`);
    const list = (query) => namesAt(guest, `/shops/${shop.id}/products?${query}`);
    return [dealPriceVt, payableVt, deals, await list('sort=price'), await list(`deal=${deal.id}`)];
  }
  const regular = [null, 1150, [], ['Bucket', 'Ladder'], []];
  const shown = {
    id: deal.id,
    percentOff: 50,
    setPriceVt: null,
    bundle: null,
    whileStocksLast: false,
    hasDiscount: true,
    endsAt: deal.endsAt,
  };
  assert.deepEqual(await catalogAt('2027-01-10T12:59:59Z'), regular);
  assert.deepEqual(await catalogAt('2027-01-10T13:00:00Z'), [
    500,
    575,
    [shown],
    ['Ladder', 'Bucket'],
    ['Ladder'],
  ]);
  assert.deepEqual(await catalogAt('2027-01-11T13:00:00Z'), regular);
});

test('a discount passes over a product for as long as its price is on request', async () => {
  const shop = await createShop(server);
  const { id } = await addProduct(shop, { nameEn: 'Ladder', priceVt: 1000 });
  const deal = await addDeal(shop, { productIds: [id], percentOff: 50 });
  async function onDealAt(priceVt) {
    await shop.owner.patch(`${shop.path}/products/${id}`, { priceVt });
    const paths = [`/shops/${shop.id}/products?deal=any`, `/search?deal=${deal.id}`];
    return Promise.all(paths.map((path) => namesAt(guest, path)));
  }
  assert.deepEqual(await onDealAt(null), [[], []]);
  assert.deepEqual(await onDealAt(800), [['Ladder'], ['Ladder']]);
});

test('the index stays true when a product, its category, its deal and its shop change at once', async () => {
  const shop = await createShop(server);
  const category = await addCategory(shop);
  const product = await addProduct(shop, { categoryId: category.id });
  const deal = await addDeal(shop, { productIds: [product.id], percentOff: 50 });
  const edit = (path, changes) => shop.owner.patch(shop.path + path, changes);

  for (let round = 1; round <= 10; round++) {
    await Promise.all([
      addProduct(shop, { categoryId: category.id }),
      addDeal(shop, { productIds: [product.id], percentOff: round }),
      edit('', { name: `Shop ${round}`, vatRate: round }),
      edit(`/products/${product.id}`, { priceVt: round % 3 ? round * 1000 : null }),
      edit(`/categories/${category.id}`, { nameEn: `Aisle ${round * 100}` }),
      edit(`/deals/${deal.id}`, { percentOff: round }),
    ]);
    await assertTablesAreTrue();
  }
});

test("a shop's long transaction holds up neither another shop nor its own product edits", async () => {
  const [importing, other] = [await createShop(server), await createShop(server)];
  await db.transaction(async (tx) => {
    await addHammers(tx, importing, 10);
    await addHammers(db, other, 10);
    await other.owner.patch(other.path, { name: 'Reef Supplies' });
    await addProduct(importing);
  });
  assert.equal((await fullMatches(guest, { q: 'reef hammer' })).length, 10);
  await assertTablesAreTrue();
});

test('a deal that swaps its products does not deadlock with an editor of them', async () => {
  const shop = await createShop(server);
  const [leaving, joining] = [await addProduct(shop), await addProduct(shop)];
  const deal = await addDeal(shop, { productIds: [leaving.id] });
  let swap;
  await db.transaction(async (tx) => {
    const reprice = ({ id }) => tx.rows(sql`update products set price_vt = 7 where id = ${id}`);
    await reprice(joining);
    swap = shop.owner.patch(`${shop.path}/deals/${deal.id}`, { productIds: [joining.id] });
    await eventually(() => countWaiting(db));
    // Shorter than it takes to notice a deadlock, which a retry would then hide.
    await tx.rows(sql`set local lock_timeout = 500`);
    await reprice(leaving);
  });
  await swap;
  await assertTablesAreTrue();
});

test('a new deal does not rewrite the rows that its products already have', async () => {
  const shop = await createShop(server);
  const { id } = await addProduct(shop);
  const countWriters = () =>
    db.row(sql`select count(distinct xmin::text)::int from card_index where card_id = ${id}`);
  for (const percentOff of [10, 20]) await addDeal(shop, { productIds: [id], percentOff });
  assert.deepEqual(await countWriters(), { count: 3 });
  await assertTablesAreTrue();
});
