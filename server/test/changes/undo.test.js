import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { saveGroups } from '@lukluk/server/features/catalog/variants/groups';
import { deleteExpiredChanges } from '@lukluk/server/features/changes/recentChanges';
import { changeStands, recordChange, recordIn } from '@lukluk/server/features/changes/recording';
import sql from 'sql-template-tag';
import { editInBulk, undo } from '../../../test/support/changes.js';
import {
  addCategory,
  addDeal,
  addGroup,
  addMember,
  addProduct,
  createShop,
  editGroup,
} from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { db, guest } = server;

const PHOTO = `/media/${'a'.repeat(32)}/full.webp`;
const DELETE = { kind: 'delete' };
const RAISE = { kind: 'prices', direction: 'raise', percent: 10 };

const read = (shop, { id }) => shop.owner.get(`${shop.path}/products/${id}`);
const edit = (shop, { id }, fields) => shop.owner.patch(`${shop.path}/products/${id}`, fields);
const listed = async (shop, what) => (await shop.owner.get(`${shop.path}/${what}`)).items;
const keptBy = ({ keptFieldCount, keptProductCount }) => [keptFieldCount, keptProductCount];

/** Records statements, or functions of the transaction, as one import. */
const record = (shop, ...writes) =>
  db.transaction((tx) => {
    const change = {
      businessId: shop.id,
      userId: shop.owner.user.id,
      kind: 'import',
      now: new Date(),
    };
    return recordChange(tx, change, async () => {
      for (const write of writes) await (write.text ? tx.rows(write) : write(tx));
    });
  });

const catalogOf = ({ id }) =>
  db.rows(sql`
    select stored - 'version' - 'updated_at' as stored from (
      select to_jsonb(p) from products p where business_id = ${id}
      union all select to_jsonb(c) from categories c where business_id = ${id}
      union all select to_jsonb(g) from product_groups g where business_id = ${id}
      union all select to_jsonb(d) from deal_prices d where business_id = ${id}
      union all select to_jsonb(i) from card_index i where business_id = ${id}
    ) everything (stored) order by 1`);

describe('an undo', () => {
  it('brings deleted products back whole, for searches too', async () => {
    const shop = await createShop(server);
    const { id: categoryId } = await addCategory(shop);
    const adze = await addProduct(shop, {
      nameEn: 'Adze',
      sku: 'A-1',
      categoryId,
      imageUrls: [PHOTO],
    });
    const { variants } = await addGroup(shop);
    await addDeal(shop, { prices: { [adze.id]: 700 } });
    const before = await catalogOf(shop);

    const change = await editInBulk(shop, [adze, ...variants], DELETE);
    assert.deepEqual(await listed(shop, 'products'), []);
    assert.deepEqual(keptBy(await undo(shop, change)), [0, 0]);
    assert.deepEqual(await catalogOf(shop), before);
    const [found] = (await guest.get('/search?q=adze')).items;
    assert.deepEqual([found.id, found.dealPriceVt], [adze.id, 700]);
  });

  it('takes away what was made, and puts back what was edited, swapped or deleted', async () => {
    const shop = await createShop(server);
    const [one, two] = [await addProduct(shop, { sku: 'A' }), await addProduct(shop, { sku: 'B' })];
    const [inner, outer] = [await addCategory(shop), await addCategory(shop, { nameEn: 'Shed' })];
    await shop.owner.patch(`${shop.path}/categories/${inner.id}`, { parentId: outer.id });
    const gloves = await addGroup(shop);
    const before = await catalogOf(shop);

    const sized = (products) =>
      products.map(({ id }, at) => ({ productId: id, optionValues: ['LM'[at]] }));
    const groups = [
      { ...gloves, variants: sized(gloves.variants) },
      { nameEn: 'Hammer', optionNames: ['Size'], variants: sized([one, two]) },
    ];
    const newest = sql`(select max(id) from categories)`;
    const change = await record(
      shop,
      sql`delete from categories where business_id = ${shop.id}`,
      sql`insert into categories (business_id, name_en) values (${shop.id}, 'Building')`,
      sql`insert into categories (business_id, name_en, parent_id) values (${shop.id}, 'Roofing', ${newest})`,
      sql`update products set sku = null, category_id = ${newest} where id = ${one.id}`,
      sql`update products set sku = 'A', price_vt = null where id = ${two.id}`,
      sql`update products set sku = 'C' where id = ${one.id}`,
      sql`insert into products (business_id, name_en, sku, category_id) values (${shop.id}, 'Nail', 'B', ${newest})`,
      (tx) => saveGroups(tx, shop.id, groups, new Date()),
    );
    assert.deepEqual([change.productCount, change.newProductCount], [5, 1]);
    assert.deepEqual(keptBy(await undo(shop, change)), [0, 0]);
    assert.deepEqual(await catalogOf(shop), before);
  });

  it('leaves a field that was edited since, counts it, and outdates open forms', async () => {
    const shop = await createShop(server);
    const hammer = await addProduct(shop);
    const change = await record(
      shop,
      sql`update products set price_vt = 1200, stock = 7 where id = ${hammer.id}`,
    );
    const { version } = await edit(shop, hammer, { priceVt: 1300, nameFr: 'Marteau' });

    assert.deepEqual(keptBy(await undo(shop, change)), [1, 0]);
    const { priceVt, stock, nameFr } = await read(shop, hammer);
    assert.deepEqual([priceVt, stock, nameFr], [1300, 50, 'Marteau']);
    await assert.rejects(edit(shop, hammer, { stock: 8, version }), { code: 'stale_version' });
  });

  it('keeps a new product that was edited or put on a deal, with its category', async () => {
    const shop = await createShop(server);
    const change = await record(
      shop,
      sql`insert into categories (business_id, name_en) select ${shop.id}, unnest('{A,B,C}'::text[])`,
      sql`
        insert into products (business_id, category_id, name_en, price_vt)
        select business_id, id, name_en, 100 from categories where business_id = ${shop.id}`,
    );
    const [pictured, onDeal, plain] = await listed(shop, 'products');
    await edit(shop, pictured, { imageUrls: [PHOTO] });
    await addDeal(shop, { productIds: [onDeal.id] });
    await undo(shop, await editInBulk(shop, [plain], RAISE));

    assert.deepEqual(keptBy(await undo(shop, change)), [0, 2]);
    for (const what of ['products', 'categories']) {
      assert.deepEqual(
        (await listed(shop, what)).map(({ nameEn }) => nameEn),
        ['A', 'B'],
      );
    }
  });

  it('restores a product without the SKU, category, options or deal that it has lost', async () => {
    const shop = await createShop(server);
    const attic = await addCategory(shop, { visible: false });
    const hammer = await addProduct(shop, { sku: 'H-1', categoryId: attic.id });
    const deal = await addDeal(shop, { productIds: [hammer.id] });
    const group = await addGroup(shop);
    const [medium, large] = group.variants;
    const change = await editInBulk(shop, [hammer, medium], DELETE);

    await addProduct(shop, { sku: 'h-1' });
    await shop.owner.delete(`${shop.path}/categories/${attic.id}`);
    await shop.owner.delete(`${shop.path}/deals/${deal.id}`);
    const variants = [large, { optionValues: ['m'], priceVt: 600 }];
    await editGroup(shop, group, { variants });

    assert.deepEqual(keptBy(await undo(shop, change)), [5, 0]);
    const { sku, categoryId, visible } = await read(shop, hammer);
    assert.deepEqual([sku, categoryId, visible], [null, null, false]);
    assert.equal((await read(shop, medium)).group, null);
  });

  it('leaves a chain of SKUs whose first is taken, and a name that is now the only one', async () => {
    const shop = await createShop(server);
    const [one, two] = [await addProduct(shop, { sku: 'A' }), await addProduct(shop, { sku: 'B' })];
    const change = await record(
      shop,
      sql`update products set sku = 'C', name_fr = 'Marteau' where id = ${two.id}`,
      sql`update products set sku = 'B' where id = ${one.id}`,
    );
    await addProduct(shop, { sku: 'A' });
    await edit(shop, two, { nameEn: null });
    const before = await catalogOf(shop);
    assert.deepEqual(keptBy(await undo(shop, change)), [3, 0]);
    assert.deepEqual(await catalogOf(shop), before);
  });

  it('leaves a group’s new option once a later variant has it too', async () => {
    const shop = await createShop(server);
    const group = await addGroup(shop);
    const variants = group.variants.map(({ id, optionValues }) => ({
      productId: id,
      optionValues: [...optionValues, 'Red'],
    }));
    const coloured = { ...group, optionNames: ['Size', 'Colour'], variants };
    const change = await record(shop, (tx) => saveGroups(tx, shop.id, [coloured], new Date()));
    const path = `${shop.path}/product-groups/${group.id}`;
    await editGroup(shop, group, {
      variants: [...variants, { optionValues: ['M', 'Blue'], priceVt: 1 }],
    });

    await undo(shop, change);
    const kept = await shop.owner.get(path);
    assert.deepEqual(kept.optionNames, coloured.optionNames);
    assert.deepEqual(
      kept.variants.map(({ optionValues }) => optionValues.length),
      [2, 2, 2],
    );
  });

  it('does nothing the second time, even to a value that was typed again', async () => {
    const shop = await createShop(server);
    const hammer = await addProduct(shop);
    const change = await editInBulk(shop, [hammer], RAISE);
    const [first, second] = await Promise.all([undo(shop, change), undo(shop, change)]);
    await edit(shop, hammer, { priceVt: 1100 });
    assert.deepEqual([second, await undo(shop, change)], [first, first]);
    assert.equal((await read(shop, hammer)).priceVt, 1100);
  });

  it('covers a change that grew over several transactions, and no edit between them', async () => {
    const shop = await createShop(server);
    const [one, two] = [await addProduct(shop), await addProduct(shop)];
    const translate = (name) =>
      sql`update products set name_fr = ${name} where business_id = ${shop.id}`;
    const change = await record(shop, translate('Marto'));
    await edit(shop, two, { nameFr: 'Marteau à panne' });
    await db.transaction((tx) => recordIn(tx, change.id, () => tx.rows(translate('Marteau'))));

    assert.equal(await changeStands(db, change.id), true);
    await undo(shop, change);
    assert.equal(await changeStands(db, change.id), false);
    assert.deepEqual(
      [(await read(shop, one)).nameFr, (await read(shop, two)).nameFr],
      [null, 'Marteau à panne'],
    );
  });

  it('covers a new column, and a product that was deleted before there was one', async () => {
    const shop = await createShop(server);
    const [old, kept] = [await addProduct(shop), await addProduct(shop)];
    const deletion = await editInBulk(shop, [old], DELETE);
    await db.rows(sql`alter table products add aisle integer not null default 1`);
    await undo(shop, await record(shop, sql`update products set aisle = 9 where id = ${kept.id}`));
    await undo(shop, deletion);
    const aisles = await db.rows(sql`select aisle from products where business_id = ${shop.id}`);
    assert.deepEqual(aisles, [{ aisle: 1 }, { aisle: 1 }]);
  });

  it('needs the right to do the act itself, in that shop', async () => {
    const [shop, other] = [await createShop(server), await createShop(server)];
    const staff = await addMember(server, shop, 'staff');
    const hammer = await addProduct(shop);
    const imported = await record(shop, sql`update products set stock = 1 where id = ${hammer.id}`);
    const onDeal = await editInBulk(shop, [hammer], {
      kind: 'deal',
      dealId: (await addDeal(shop)).id,
    });
    for (const change of [imported, onDeal])
      await assert.rejects(undo(shop, change, staff), { status: 403 });
    await assert.rejects(undo(other, imported), { status: 404 });

    const { madeBy, undoneBy } = await undo(shop, await editInBulk(shop, [hammer], RAISE), staff);
    assert.deepEqual([madeBy, undoneBy], ['Sam Tari', 'Mere Kalo']);
  });
});

describe('recent changes', () => {
  it('are those that did something, the newest first, for 30 days', async (t) => {
    t.after(() => server.clock.runFrom(Date.now()));
    const shop = await createShop(server);
    const hammer = await addProduct(shop);
    async function editDaysAgo(days, kind) {
      server.clock.runFrom(Date.now() - days * 86_400_000);
      return editInBulk(shop, [hammer], { kind });
    }
    const [tooOld, old] = [await editDaysAgo(30.1, 'hide'), await editDaysAgo(29.9, 'feature')];
    const [latest] = [await editDaysAgo(0, 'show'), await editDaysAgo(0, 'show')];

    assert.deepEqual(await listed(shop, 'changes'), [latest, old]);
    await assert.rejects(undo(shop, tooOld), { status: 409, code: 'too_late_to_undo' });
    await deleteExpiredChanges(db, new Date());
    assert.deepEqual(
      await db.rows(sql`select from changed_rows where change_id = ${tooOld.id}`),
      [],
    );
    await undo(shop, old);
    assert.equal((await read(shop, hammer)).featured, false);
  });
});
