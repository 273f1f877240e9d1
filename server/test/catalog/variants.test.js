import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { itemPriceAt } from '@lukluk/domain/deals/prices';
import sql from 'sql-template-tag';
import {
  addCategory,
  addDeal,
  addGroup,
  addProduct,
  createShop,
} from '../../../test/support/factories.js';
import { namesAt } from '../../../test/support/lists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { guest, db } = server;

const PHOTO = `/media/${'a'.repeat(32)}/full.webp`;

async function shopWithBoots() {
  const shop = await createShop(server, { vatRegistered: false });
  const group = await addGroup(shop, {
    nameEn: 'Safety boot',
    nameFr: 'Botte',
    optionNames: ['Size', 'Colour'],
    variants: [
      { optionValues: ['10', 'Black'], priceVt: 7400, stock: 2, sku: 'BOOT-10' },
      { optionValues: ['9', 'Brown'], priceVt: 7200, stock: 0, imageUrls: [PHOTO] },
      { optionValues: ['8', 'Black'], priceVt: 6900, stock: 5 },
    ],
  });
  const path = `${shop.path}/product-groups/${group.id}`;
  const editProduct = ({ id }, changes) => shop.owner.patch(`${shop.path}/products/${id}`, changes);
  return { shop, group, path, editProduct };
}

const namesOf = ({ variants }) => variants.map(({ nameEn }) => nameEn);
const faultOn = (field, code) => (error) => error.details.fields[field].code === code;

test('a group is one card, which tells only of its listed variants', async () => {
  const { shop, group, editProduct } = await shopWithBoots();
  const cards = async () => (await guest.get(`/shops/${shop.id}/products?grouped=true`)).items;
  const [card, ...others] = await cards();
  assert.deepEqual(
    [card.nameEn, card.payableVt, card.standsForGroup, others],
    ['Safety boot 8, Black', 6900, true, []],
  );
  assert.deepEqual(card.group, {
    id: group.id,
    nameEn: 'Safety boot',
    nameFr: 'Botte',
    options: [
      { name: 'Size', count: 3 },
      { name: 'Colour', count: 2 },
    ],
    variantCount: 3,
    inStock: true,
    pricesVary: true,
    imageUrl: PHOTO,
  });

  const attic = await addCategory(shop);
  await editProduct(group.variants[1], { categoryId: attic.id });
  await shop.owner.patch(`${shop.path}/categories/${attic.id}`, { visible: false });
  assert.equal((await cards())[0].group.imageUrl, null);
  assert.equal((await editProduct(group.variants[0], { visible: false })).group.variantCount, 1);
  const [last] = await cards();
  assert.deepEqual([last.payableVt, last.standsForGroup], [7400, undefined]);
});

test("a group's card and row bear the marks of its dearer variants, while those are listed", async () => {
  const { shop, group, editProduct } = await shopWithBoots();
  const dearest = group.variants.at(-1);
  const deal = await addDeal(shop, { percentOff: 5, productIds: [dearest.id] });
  await editProduct(dearest, { featured: true });
  const lists = [
    `${shop.path}/products?grouped=true`,
    `/shops/${shop.id}/products?grouped=true&sort=price`,
    `/search?grouped=true&shop=${shop.id}&q=boot`,
  ];
  const cardAt = async (list) => (await shop.owner.get(list)).items[0];
  async function expectTag(dealId) {
    for (const list of lists) {
      const price = itemPriceAt(await cardAt(list), shop, new Date());
      assert.deepEqual([price.payableVt, price.deal?.id], [6900, dealId], list);
    }
  }

  await expectTag(deal.id);
  assert.equal((await cardAt(lists[0])).variants.featured, true);
  await editProduct(dearest, { visible: false });
  await expectTag(undefined);
});

test('pickers get the listed variants, and their values in order and in both languages', async () => {
  const { group, editProduct } = await shopWithBoots();
  const { options, variants } = await guest.get(`/product-groups/${group.id}`);
  assert.deepEqual(
    options.map(({ values }) => values.map(({ nameFr }) => nameFr)),
    [
      ['8', '9', '10'],
      ['Noir', 'Marron'],
    ],
  );
  assert.deepEqual(
    variants.map(({ stock }) => stock),
    [5, 0, 2],
  );

  for (const variant of variants) await editProduct(variant, { visible: false });
  await assert.rejects(guest.get(`/product-groups/${group.id}`), { status: 404 });
});

test('a search gives the group, or the one variant that it names', async () => {
  const { shop } = await shopWithBoots();
  const found = async (q) =>
    (await guest.get(`/search?grouped=true&shop=${shop.id}&q=${q}`)).items.map((item) => [
      item.optionValues[0],
      item.standsForGroup,
    ]);
  assert.deepEqual(await found('boots'), [['8', true]]);
  assert.deepEqual(await found('safety boot 10'), [['10', undefined]]);
  assert.deepEqual(await found('boots size 10'), [['10', undefined]]);
  assert.deepEqual(await found('brown boots'), [['9', undefined]]);
  assert.deepEqual(await found('BOOT-10'), [['10', undefined]]);
});

test('a search for its name gives the group, though some colours are also names of goods', async () => {
  const shop = await createShop(server);
  const colours = ['White', 'Cream', 'Grey', 'Orange', 'Red'];
  await addGroup(shop, {
    nameEn: 'Acrylic low sheen',
    optionNames: ['Size', 'Colour'],
    variants: colours.map((colour, stock) => ({
      optionValues: ['1 L', colour],
      nameEn: `Acrylic low sheen 1 L ${colour}`,
      priceVt: 1300,
      stock,
    })),
  });
  const { items } = await guest.get(`/search?grouped=true&shop=${shop.id}&q=acrylic low sheen`);
  assert.equal(items[0].standsForGroup, true);
});

test("the owner's row of a group adds up its variants, also in a search, and SKUs go by number", async () => {
  const { shop, group } = await shopWithBoots();
  for (const sku of [null, '100', '20'])
    await addProduct(shop, { nameEn: `Boot lace ${sku ?? 'red'}`, sku });
  const path = `${shop.path}/products?grouped=true`;
  assert.deepEqual(await namesAt(shop.owner, `${path}&q=boot&sort=sku`), [
    'Boot lace 20',
    'Boot lace 100',
    'Safety boot 8, Black',
    'Boot lace red',
  ]);

  const { items } = await shop.owner.get(`${path}&q=black boot`);
  const [eight, , ten] = group.variants;
  assert.deepEqual(
    items.map(({ variants }) => variants),
    [
      {
        ids: [ten.id, eight.id],
        minPriceVt: 6900,
        maxPriceVt: 7400,
        stock: 7,
        visibleCount: 2,
        featured: false,
        imageUrl: PHOTO,
      },
    ],
  );
  assert.equal((await namesAt(shop.owner, `${path}&q=safty`)).length, 1);
  assert.deepEqual(await shop.owner.get(`${shop.path}/product-count?q=safty`), { count: 0 });
});

test('an edit swaps options, adds, reprices and lets go of variants, and their names follow', async () => {
  const { shop, group, path } = await shopWithBoots();
  const [eight, nine, ten] = group.variants;
  const edited = await shop.owner.patch(path, {
    version: group.version,
    nameEn: 'Work boot',
    variants: [
      { productId: eight.id, optionValues: nine.optionValues },
      { productId: nine.id, optionValues: eight.optionValues, priceVt: null },
      { optionValues: ['11', 'Black'], priceVt: 7900 },
    ],
  });
  assert.deepEqual(
    edited.variants.map(({ nameEn, priceVt }) => [nameEn, priceVt]),
    [
      ['Work boot 8, Black', null],
      ['Work boot 9, Brown', 6900],
      ['Work boot 11, Black', 7900],
    ],
  );
  assert.equal((await guest.get(`/products/${ten.id}`)).group, null);

  await shop.owner.delete(path);
  assert.equal((await namesAt(guest, `/shops/${shop.id}/products?grouped=true`)).length, 4);
  await assert.rejects(shop.owner.get(path), { status: 404 });
});

test("a form cannot put back a variant's stock that someone has changed since", async () => {
  const { shop, group, path, editProduct } = await shopWithBoots();
  await editProduct(group.variants[0], { stock: 1 });
  await assert.rejects(shop.owner.patch(path, group), { code: 'stale_version' });
});

test("an edit that names no version cannot drop a colleague's variant", async () => {
  const { shop, group, path } = await shopWithBoots();
  const { version, variants } = group;
  const added = { optionValues: ['11', 'Black'], priceVt: 7600 };
  const colleagues = await shop.owner.patch(path, { version, variants: [...variants, added] });
  await assert.rejects(
    shop.owner.patch(path, { variants }),
    ({ details }) => 'version' in details.fields,
  );
  assert.deepEqual(await shop.owner.get(path), colleagues);
});

test('a name is kept unless it would not tell its variant from the others', async () => {
  const shop = await createShop(server);
  const variants = [];
  for (const [nameEn, size] of [
    ['TSHIRT SML', 'S'],
    ['T-shirt', 'M'],
  ]) {
    variants.push({ productId: (await addProduct(shop, { nameEn })).id, optionValues: [size] });
  }
  assert.deepEqual(namesOf(await addGroup(shop, { nameEn: 'T-shirt', variants })), [
    'TSHIRT SML',
    'T-shirt M',
  ]);
});

test('a group that pickers could not show is refused whole', async () => {
  const { shop, group, path } = await shopWithBoots();
  const [eight] = group.variants;
  const foreign = await addProduct(await createShop(server));
  const refusals = [
    [{ optionValues: ['8', 'BLACK'], priceVt: 1 }, 'variants.1.optionValues', 'options_taken'],
    [{ optionValues: ['7'], priceVt: 1 }, 'variants.1.optionValues', 'options_differ'],
    [{ optionValues: ['7', 'Red'] }, 'variants.1.priceVt', 'required'],
    [{ optionValues: ['7', 'Red'], priceVt: 1, sku: 'boot-10' }, 'variants.1.sku', 'sku_taken'],
    [{ optionValues: ['7', 'Red'], productId: eight.id }, 'variants', 'product_twice'],
    [
      { optionValues: ['7', 'Red'], productId: foreign.id, priceVt: 1 },
      'variants',
      'unknown_products',
    ],
  ];
  for (const [variant, field, code] of refusals) {
    await assert.rejects(
      shop.owner.patch(path, { version: group.version, variants: [eight, variant] }),
      faultOn(field, code),
    );
  }
  assert.deepEqual(await shop.owner.get(path), group);
  assert.equal((await guest.get(`/products/${foreign.id}`)).priceVt, 1000);
});

test('suggestions can be confirmed as they are, and are then made no more', async () => {
  const shop = await createShop(server);
  const names = [
    'Roof paint Red 4L',
    'Roof paint Red 10L',
    'Roof paint Blue 4 L',
    'Rice 5kg',
    'Rice 1kg',
    'Saw',
  ];
  for (const nameEn of names) await addProduct(shop, { nameEn });
  const { items, total } = await shop.owner.get(`${shop.path}/group-suggestions`);
  assert.equal(total, 2);
  const productIds = items[0].variants.map(({ productId }) => productId);
  assert.deepEqual(
    await shop.owner.post(`${shop.path}/product-groups/preview`, { productIds }),
    items[0],
  );

  await shop.owner.post(`${shop.path}/product-groups/batch`, { groups: items });
  const cards = (await guest.get(`/shops/${shop.id}/products?grouped=true`)).items;
  assert.deepEqual(
    cards.map((card) => (card.group ?? card).nameEn),
    ['Rice', 'Roof paint', 'Saw'],
  );
  assert.equal((await shop.owner.get(`${shop.path}/group-suggestions`)).total, 0);
});

test('a new size is suggested for the group that it belongs to, and a namesake is not', async () => {
  const shop = await createShop(server);
  async function addAndConfirm(...names) {
    for (const nameEn of names) await addProduct(shop, { nameEn });
    const { items: groups } = await shop.owner.get(`${shop.path}/group-suggestions`);
    return { groups, ...(await shop.owner.post(`${shop.path}/product-groups/batch`, { groups })) };
  }
  const first = await addAndConfirm('Rice 1kg', 'Rice 5kg');
  const sizes = async () =>
    (await shop.owner.get(`${shop.path}/product-groups/${first.ids[0]}`)).variants.flatMap(
      ({ optionValues }) => optionValues,
    );

  const { groups, ids, change } = await addAndConfirm('RICE 1KG', 'RICE 5KG', 'Rice 25kg');
  assert.deepEqual([ids, await sizes()], [first.ids, ['1kg', '5kg', '25kg']]);
  assert.equal((await shop.owner.get(`${shop.path}/group-suggestions`)).total, 0);

  await shop.owner.post(`${shop.path}/changes/${change.id}/undo`);
  assert.deepEqual(await sizes(), ['1kg', '5kg']);
  const other = await createShop(server);
  await assert.rejects(other.owner.post(`${other.path}/product-groups/batch`, { groups }), {
    status: 404,
  });
});

test('cards stay true when variants, their deals and their category change at once', async () => {
  const { shop, group, editProduct } = await shopWithBoots();
  const [eight, nine, ten] = group.variants;
  const [category, saw] = [await addCategory(shop), await addProduct(shop)];
  for (let round = 1; round <= 6; round++) {
    const deal = await addDeal(shop, { productIds: [nine.id, saw.id], percentOff: 50 });
    await Promise.all([
      editProduct(eight, { priceVt: 7000 + round * 100 }),
      editProduct(nine, { stock: round % 2 }),
      editProduct(ten, { categoryId: round % 3 ? category.id : null }),
      editProduct(saw, { stock: round % 2 }),
      shop.owner.patch(`${shop.path}/categories/${category.id}`, { visible: round % 2 === 0 }),
      shop.owner.delete(`${shop.path}/deals/${deal.id}`),
    ]);
    const fresh = sql`select * from fresh_cards(array(select id from products union select id from product_groups))`;
    assert.deepEqual(
      await db.rows(
        sql`(${fresh} except all table card_index) union all (table card_index except all ${fresh})`,
      ),
      [],
    );
    assert.deepEqual(
      await db.rows(sql`
        select summary::text from fresh_group_summaries except select summary::text from group_summaries`),
      [],
    );
  }
  await db.rows(sql`delete from businesses where id = ${shop.id}`);
  assert.deepEqual(await db.rows(sql`select from card_index where business_id = ${shop.id}`), []);
});
