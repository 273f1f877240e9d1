// Lists of a random catalog, under random filters, against what the rules say they hold.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { narrowProducts } from '@lukluk/domain/catalog/narrowing';
import { nameIn } from '@lukluk/domain/text/languages';
import { sortKeyOf } from '@lukluk/domain/text/sortKey';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import orderBy from 'lodash/orderBy.js';
import sum from 'lodash/sum.js';
import sql from 'sql-template-tag';
import { addCategory, addDeal, createShop } from '../../../test/support/factories.js';
import { readAllPages } from '../../../test/support/lists.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { findListedProducts } from '../../src/features/catalog/products.js';
import { jsonb } from '../../src/plumbing/db/fragments.js';

const server = await startTestServer();
after(() => server.stop());
const { guest, db, clock } = server;

const SEED = 2027;
const mostly = (usual, other) => fc.constantFrom(usual, usual, usual, other);

const shop = await createShop(server);
const top = await addCategory(shop, { nameEn: 'Building' });
const inner = await addCategory(shop, { nameEn: 'Fixings', parentId: top.id });
const hidden = await addCategory(shop, { nameEn: 'Attic', visible: false });

const rows = fc.sample(
  fc.noBias(
    fc.record({
      name_en: fc.constantFrom('Bolt 8', 'Bolt 20', 'Étau', 'saw'),
      name_fr: mostly(null, 'Divers'),
      category_id: fc.constantFrom(null, top.id, inner.id, inner.id, hidden.id),
      price_vt: fc.constantFrom(null, 0, 100, 120, 200, 200, 900),
      stock: fc.constantFrom(null, 0, 3, 40),
      visible: mostly(true, false),
      featured: mostly(false, true),
      image_urls: mostly([], ['/media/photo']),
      group: fc.nat(35),
    }),
  ),
  { seed: SEED, numRuns: 130 },
);
const ids = (
  await db.rows(sql`
    insert into products
      (business_id, name_en, name_fr, category_id, price_vt, stock, visible, featured, image_urls)
    select ${shop.id}, name_en, name_fr, category_id, price_vt, stock, visible, featured, image_urls
    from jsonb_populate_recordset(null::products, ${jsonb(rows)}) returning id`)
).map(({ id }) => id);

await db.rows(sql`update products set sku = 'A' || id * 37 % 131 where id % 3 > 0`);

const families = Object.values(groupBy(ids, (id) => rows[ids.indexOf(id)].group)).slice(0, 24);
await shop.owner.post(`${shop.path}/product-groups/batch`, {
  groups: families
    .filter((family) => family.length > 1)
    .map((family, at) => ({
      nameEn: ['Anvil', 'Bolt 9', 'Zinc'][at % 3],
      nameFr: at % 2 ? 'Lot' : null,
      optionNames: ['Size'],
      variants: family.map((productId, size) => ({ productId, optionValues: [`${size} kg`] })),
    })),
});

const everyNth = (step) => ids.filter((_, at) => at % step === 0);
const deals = [
  await addDeal(shop, { productIds: everyNth(3), percentOff: 10 }),
  await addDeal(shop, { productIds: everyNth(4), percentOff: 50 }),
  await addDeal(shop, { productIds: everyNth(5) }),
  await addDeal(shop, { productIds: ids, percentOff: 90, startsAt: '2098-01-01T00:00:00Z' }),
];
const IN_2050 = { startsAt: '2050-01-01T00:00:00Z', endsAt: '2051-01-01T00:00:00Z' };
const IN_JUNE = { startsAt: '2050-06-01T00:00:00Z', endsAt: '2050-07-01T00:00:00Z' };
const sales = [
  await addDeal(shop, { categoryIds: [inner.id], percentOff: 60, ...IN_2050 }),
  await addDeal(shop, { categoryIds: [top.id], percentOff: 5, ...IN_2050 }),
  await addDeal(shop, { wholeShop: true, percentOff: 20, ...IN_JUNE }),
];

let listed;
async function goTo(instant) {
  clock.runFrom(instant);
  listed = await findListedProducts(db, ids, clock.now());
}
await goTo(new Date());

const filters = {
  category: fc.constantFrom('', '', top.id, inner.id),
  grouped: mostly(true, false),
  language: fc.constantFrom('en', 'fr'),
  limit: fc.integer({ min: 5, max: 16 }),
};
const shoppersFilters = {
  ...filters,
  deal: fc.constantFrom('', '', 'any', ...deals.map(({ id }) => id)),
  inStock: fc.boolean(),
};

const holdsFor = (query, check, numRuns = 60) =>
  fc.assert(fc.asyncProperty(fc.noBias(fc.record(query)), check), { seed: SEED, numRuns });

const readAll = (client, path, query) =>
  readAllPages(client, `${path}?${new URLSearchParams(query)}`);

const isIn = (category, { categoryId }) =>
  !category || categoryId === category || (category === top.id && categoryId === inner.id);

const passes =
  ({ category, deal, inStock, featured }) =>
  (product) =>
    isIn(category, product) &&
    (!deal || product.deals.some(({ id }) => [id, 'any'].includes(deal))) &&
    (!inStock || product.stock !== 0) &&
    (!featured || product.featured);

const cardOf = ({ grouped }, product) => (grouped && product.group) || product;
const nameKey = (query, product) => sortKeyOf(nameIn(query.language, cardOf(query, product)));

/** Each card's `[id, key]`, in order, with those that have no key last. */
function cardsInOrder(query, products, keyOf, tieKeyOf = () => 0) {
  const direction = query.sort.startsWith('-') ? 'desc' : 'asc';
  const cards = Object.entries(groupBy(products, (product) => cardOf(query, product).id)).map(
    ([id, passing]) => [Number(id), keyOf(passing) ?? null, tieKeyOf(passing[0])],
  );
  const keys = [([, key]) => key === null, 1, 2, 0];
  return orderBy(cards, keys, ['asc', direction, direction, direction]).map((card) =>
    card.slice(0, 2),
  );
}

function assertShown(items, query) {
  const keyOf = (passing) =>
    query.sort === 'name'
      ? nameKey(query, passing[0])
      : min(passing.map(({ payableVt }) => payableVt));
  assert.deepEqual(
    items.map((item) => [Number(cardOf(query, item).id), keyOf([item]) ?? null]),
    cardsInOrder(query, listed.filter(passes(query)), keyOf),
  );
  for (const item of items) {
    const rivals = listed
      .filter(passes(query))
      .filter((other) => cardOf(query, other).id === cardOf(query, item).id);
    assert.ok(rivals.some(({ id }) => id === item.id));
    assert.equal(item.payableVt, min(rivals.map(({ payableVt }) => payableVt)) ?? null);
    const undercuts = ({ group, featured, priceVt }) =>
      group?.id === item.group.id &&
      !featured &&
      (priceVt ?? Infinity) < (item.priceVt ?? Infinity);
    assert.equal(
      Boolean(item.standsForGroup),
      query.grouped && item.group?.variantCount > 1 && !(query.featured && listed.some(undercuts)),
    );
  }
}

const byPrice = fc.constantFrom('price', '-price');
const byNameOrPrice = fc.oneof(fc.constant('name'), byPrice);

test('a catalog gives each card once and in order, as its cheapest product that passes', () =>
  holdsFor(
    {
      ...shoppersFilters,
      featured: mostly(false, true),
      sort: byNameOrPrice,
    },
    async (query) => assertShown(await readAll(guest, `/shops/${shop.id}/products`, query), query),
    120,
  ));

test('so does a search by price', () =>
  holdsFor({ ...shoppersFilters, q: fc.constantFrom('', 'banyan'), sort: byPrice }, async (query) =>
    assertShown(await readAll(guest, '/search', query), query),
  ));

for (const [sale, { startsAt }] of Object.entries({ categories: IN_2050, 'the shop': IN_JUNE })) {
  test(`so do both during a sale on ${sale}`, async (t) => {
    t.after(() => goTo(new Date()));
    await goTo(startsAt);
    const deal = fc.constantFrom('', '', 'any', 'any', ...[...sales, deals[1]].map(({ id }) => id));
    await holdsFor(
      { ...shoppersFilters, deal, featured: mostly(false, true), sort: byNameOrPrice },
      async (query) =>
        assertShown(await readAll(guest, `/shops/${shop.id}/products`, query), query),
    );
    await holdsFor(
      { ...shoppersFilters, deal, sort: byPrice },
      async (query) => assertShown(await readAll(guest, '/search', query), query),
      15,
    );
  });
}

test('so does a list whose pages come in turn from the tables and from memory', async (t) => {
  t.after(() => goTo(new Date()));
  // It changes no listed price, only where the list is read from.
  const period = { startsAt: '2060-01-01T00:00:00Z', endsAt: '2061-01-01T00:00:00Z' };
  await addDeal(shop, { categoryIds: [hidden.id], percentOff: 50, ...period });
  await holdsFor(
    { ...shoppersFilters, sort: byPrice },
    async (query) => {
      let isOn = false;
      function get(path) {
        isOn = !isOn;
        clock.stopAt(isOn ? period.startsAt : period.endsAt);
        return guest.get(path);
      }
      assertShown(await readAll({ get }, `/shops/${shop.id}/products`, query), query);
    },
    20,
  );
});

test('so does the device, offline', () =>
  holdsFor({ ...shoppersFilters, featured: mostly(false, true), sort: byPrice }, async (query) =>
    assertShown(
      narrowProducts(listed, query, { categories: [top, inner], now: clock.now() }),
      query,
    ),
  ));

test('a search by relevance gives each card once, at the best rank of its variants', () =>
  holdsFor(
    { ...shoppersFilters, q: fc.constantFrom('bolt', 'bolt 20', 'saw 1 kg') },
    async (query) => {
      const ranksOf = async (grouped) =>
        (await readAll(guest, '/search', { ...query, grouped })).map((item) => [
          (item.group ?? item).id,
          item.match,
        ]);
      const best = new Map((await ranksOf(false)).reverse());
      assert.deepEqual((await ranksOf(true)).sort(), [...best].sort());
    },
    25,
  ));

test("the owner's list gives each row once by any column, and counts the products in them", async () => {
  const all = await readAll(shop.owner, `${shop.path}/products`, { limit: 100 });
  const hasPhoto = (product) =>
    all.some(
      (other) => (other.group ?? other).id === (product.group ?? product).id && other.imageUrls[0],
    );
  const categoryNames = { [top.id]: 'b', [inner.id]: 'b f', [hidden.id]: 'a' };
  const cells = {
    name: () => '',
    sku: (products) => min(products.map(({ sku }) => sku && Number(sku.slice(1)))),
    price: (products) => min(products.map(({ priceVt }) => priceVt)),
    stock: (products) =>
      products.some(({ stock }) => stock !== null) ? sum(products.map(({ stock }) => stock)) : null,
    category: (products) => min(products.map(({ categoryId }) => categoryNames[categoryId])),
    visible: (products) => products.some(({ visible }) => visible),
  };
  const seldom = mostly(false, true);
  const sort = fc.constantFrom(...Object.keys(cells).flatMap((column) => [column, `-${column}`]));

  async function assertOwnList(query) {
    const passing = all.filter(
      (product) =>
        passes(query)(product) &&
        !(query.hidden && product.listed) &&
        !(query.outOfStock && product.stock !== 0) &&
        !(query.noPhoto && hasPhoto(product)),
    );
    const column = query.sort.replace('-', '');
    const tiesByName = ['name', 'category', 'visible'].includes(column);
    const tieKeyOf = (product) => tiesByName && nameKey(query, product);
    const items = await readAll(shop.owner, `${shop.path}/products`, query);
    assert.deepEqual(
      items.map((item) => Number(cardOf(query, item).id)),
      cardsInOrder(query, passing, cells[column], tieKeyOf).map(([id]) => id),
    );
    assert.deepEqual(
      items.flatMap(({ id, variants }) => variants?.ids ?? id).sort(),
      passing.map(({ id }) => id).sort(),
    );
    assert.deepEqual(
      await shop.owner.get(`${shop.path}/product-count?${new URLSearchParams(query)}`),
      { count: passing.length },
    );
  }

  const flags = { hidden: seldom, outOfStock: seldom, noPhoto: seldom, featured: seldom };
  await holdsFor({ ...filters, sort, ...flags }, assertOwnList);
  // What fills more than ten pages is sifted from an index, and not sorted.
  const manyPages = { ...filters, sort, category: fc.constant(''), limit: fc.constant(2) };
  for (const flag of Object.keys(flags))
    await holdsFor({ ...manyPages, [flag]: fc.constant(true) }, assertOwnList, 6);
});

test("the owner's list goes on from its cursor when few products are left to pass", async () => {
  const other = await createShop(server);
  await db.rows(sql`
    insert into products (business_id, name_en, sku, price_vt)
    select ${other.id}, 'Nail ' || size, 'N' || size, size from generate_series(1, 12) size`);
  for (const sort of ['name', 'price', 'sku']) {
    const sellOutUpTo = (price) =>
      db.rows(
        sql`update products set stock = (price_vt > ${price})::int where business_id = ${other.id}`,
      );
    const path = `${other.path}/products?outOfStock=true&limit=1&sort=${sort}`;
    await sellOutUpTo(12);
    const { nextCursor } = await other.owner.get(path);
    await sellOutUpTo(3);
    assert.equal((await other.owner.get(`${path}&cursor=${nextCursor}`)).items[0].sku, 'N2');
  }
});
