import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNUSED_PICTURE_DAYS } from '@lukluk/domain/operator/limits';
import { PICTURE_USES } from '@lukluk/server/features/media/uses';
import sql from 'sql-template-tag';
import { editInBulk } from '../../../test/support/changes.js';
import { passDays, runChore } from '../../../test/support/chores.js';
import {
  addCategory,
  addDeal,
  addProduct,
  createOperator,
  createShop,
  createUser,
} from '../../../test/support/factories.js';
import { lineFor, requestQuote, sendQuotation } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { addPicture, newPicture } from '../../../test/support/uploads.js';

/** Columns that look as if they could keep a picture, and do not. */
const NOT_USES = [
  'businesses.delivery_options',
  'businesses.hours',
  'catalog_changes.details',
  'import_choices.choices',
  'last_imported.said',
  'last_imported.said_before',
  'product_origins.origin',
  'quote_requests.shopper',
  'translation_jobs.failure',
  // Copies, which matter only while the original stands.
  'group_summaries.summary',
  'idempotency_keys.result',
  'photo_files.url',
];

async function start(t, options) {
  const server = await startTestServer(options);
  t.after(server.stop);
  return {
    server,
    shop: await createShop(server),
    isServed: async (url) => (await fetch(server.url + url)).ok,
    sweepAfter(days) {
      passDays(server, days);
      return runChore(server, 'sweepPictures');
    },
  };
}

test('every column that could hold a picture is counted as a use, or known not to be one', async (t) => {
  const { server } = await start(t);
  const columns = await server.db.rows(sql`
    select table_name || '.' || column_name as name
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and (
      udt_name ~ 'json'
      or udt_name ~ 'text|char' and column_name ~ 'url|image|picture|photo|logo|cover|banner|icon|avatar')`);
  const known = [...PICTURE_USES.map(({ table, column }) => `${table}.${column}`), ...NOT_USES];
  assert.deepEqual(columns.map(({ name }) => name).sort(), known.sort());
});

test('only a picture that nothing uses is removed, also among those with no record', async (t) => {
  const { server, shop, isServed, sweepAfter } = await start(t);
  const urls = {};
  const picture = async (use) => (urls[use] = await addPicture(shop));
  const pictured = async (use, seller = shop) =>
    addProduct(seller, { imageUrls: [await picture(use)] });

  await shop.owner.patch(shop.path, { logoUrl: await picture('old logo on a request') });
  const [asked, extra] = [await pictured('requested line'), await pictured('quoted extra')];
  const request = await requestQuote(await createUser(server), shop, [lineFor(asked)]);
  await sendQuotation(shop, request, {
    extras: [{ productId: extra.id, qty: 1, unitPriceVt: 90 }],
  });
  for (const { id } of [asked, extra]) await shop.owner.delete(`${shop.path}/products/${id}`);

  await shop.owner.patch(shop.path, {
    logoUrl: await picture('logo'),
    coverUrl: await picture('cover'),
  });
  await addProduct(shop, {
    visible: false,
    imageUrls: [await picture('first'), await picture('second')],
  });
  await addCategory(shop, { imageUrl: await picture('category') });
  await addDeal(shop, { imageUrl: await picture('deal') });
  await editInBulk(shop, [await pictured('undoable')], { kind: 'delete' });
  const closed = await createShop(server);
  await pictured('restorable', closed);
  await closed.owner.delete(closed.path);
  await picture('unused');
  // As 1.0.0 left them.
  await server.db.rows(sql`delete from pictures`);

  async function lost() {
    const served = await Promise.all(Object.values(urls).map(isServed));
    return Object.keys(urls).filter((_, index) => !served[index]);
  }
  await sweepAfter(0);
  await sweepAfter(UNUSED_PICTURE_DAYS - 1);
  assert.deepEqual(await lost(), []);
  await sweepAfter(1);
  assert.deepEqual(await lost(), ['unused']);

  await runChore(server, 'deleteExpired');
  await sweepAfter(0);
  assert.deepEqual(await lost(), ['unused']);
  await sweepAfter(UNUSED_PICTURE_DAYS);
  assert.deepEqual(await lost(), ['undoable', 'restorable', 'unused']);
});

test('using a picture, or sending it again, starts its wait afresh', async (t) => {
  const { shop, isServed, sweepAfter } = await start(t);
  const bytes = await newPicture();
  const [resent, drafted] = [await addPicture(shop, bytes), await addPicture(shop)];
  await sweepAfter(0);
  await sweepAfter(UNUSED_PICTURE_DAYS - 1);
  await addPicture(shop, bytes);
  await addProduct(shop, { imageUrls: [drafted] });
  await sweepAfter(2);
  assert.deepEqual([await isServed(resent), await isServed(drafted)], [true, true]);
});

test('a hidden picture is still refused once its files are gone', async (t) => {
  const { server, shop, sweepAfter } = await start(t);
  const bytes = await newPicture();
  const operator = await createOperator(server);
  await operator.patch('/operator/pictures', { url: await addPicture(shop, bytes), hidden: true });
  await sweepAfter(0);
  await sweepAfter(UNUSED_PICTURE_DAYS);
  await assert.rejects(addPicture(shop, bytes), { code: 'picture_hidden' });
});

test('a full shop takes no new picture until the sweep frees room, and no other shop pays', async (t) => {
  const { server, shop, sweepAfter } = await start(t, { env: { SHOP_PICTURES_MB: '1' } });
  const bytes = await newPicture();
  const url = await addPicture(shop, bytes);
  await server.db.rows(sql`update pictures set bytes = 999990`);

  await assert.rejects(addPicture(shop), { status: 409, code: 'pictures_full' });
  assert.equal(await addPicture(shop, bytes), url);
  await addPicture(await createShop(server, { owner: shop.owner }));
  await assert.rejects(addPicture({ ...(await createShop(server)), owner: shop.owner }), {
    status: 403,
  });
  await sweepAfter(0);
  await sweepAfter(UNUSED_PICTURE_DAYS);
  await addPicture(shop);
});
