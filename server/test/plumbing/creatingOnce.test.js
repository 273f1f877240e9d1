import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { endpoint, pathOf } from '@lukluk/domain/api/endpoint';
import { apiRoutes, jobLanes } from '@lukluk/server/features/index';
import sql, { join, raw } from 'sql-template-tag';
import { eventually } from '../../../test/support/eventually.js';
import { addMember, createShop } from '../../../test/support/factories.js';
import { createScene } from '../../../test/support/permissions/scene.js';
import { PERMISSION_TABLE } from '../../../test/support/permissions/table.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { fileForm } from '../../../test/support/uploads.js';

const server = await startTestServer();
after(server.stop);
const { db } = server;

const endpoints = apiRoutes(server.services).map((route) => route.endpoint);
const keyed = (key) => ({ 'idempotency-key': key });
const REUSED = { status: 409, code: 'idempotency_key_reused' };

// Storing this key fails, as if the server had stopped between creating and remembering.
const DOOMED = 'doomed';
await db.rows(raw(`alter table idempotency_keys add check (key not like '${DOOMED}%')`));
server.logger.level = 'silent';

// These change by themselves, or with every call. A picture is stored once whatever its key.
const BOOKKEEPING = ['pictures', 'rate_limits', 'job_runners'];

/** How many rows each table has and how many e-mails went out, once the job queue is empty. */
async function countEverything() {
  await eventually(async () => !(await db.row(sql`select from graphile_worker.jobs limit 1`)));
  const tables = await db.rows(sql`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> all(${BOOKKEEPING})`);
  const counts = tables.map(({ name }) => raw(`(select count(*) from ${name}) as ${name}`));
  return { ...(await db.row(sql`select ${join(counts)}`)), mails: server.mailer.messages.length };
}

describe('a POST', () => {
  it('cannot be declared without saying whether it creates', () => {
    assert.throws(() => endpoint('POST /notes', { access: 'user' }), /whether it creates/);
    assert.throws(() => endpoint('POST /notes', { access: 'public', creates: true }), /cannot/);
  });

  it('creates if it answers 201', () => {
    const unkeyed = endpoints.filter(({ status, creates }) => status === 201 && !creates);
    assert.deepEqual(unkeyed, []);
  });
});

for (const creating of endpoints.filter(({ creates }) => creates)) {
  describe(creating.signature, () => {
    let send;
    before(async () => {
      const [[caller], prepare] = PERMISSION_TABLE[creating.signature];
      const scene = await createScene(server);
      const client = scene.callers[caller];
      const { query, body, ...params } = (await prepare?.(scene, client)) ?? {};
      const path = pathOf(creating, { businessId: scene.shop.id, ...params });
      send = (key) => client.post(`${path}?${new URLSearchParams(query)}`, body, keyed(key));
    });

    it('creates nothing unless its key is stored too', async () => {
      const atFirst = await countEverything();
      await assert.rejects(send(DOOMED), { status: 500 });
      assert.deepEqual(await countEverything(), atFirst);
    });

    it('gives tries at once, and a later retry, the first result', async () => {
      const [first, ...others] = await Promise.all([send('one'), send('one'), send('one')]);
      assert.deepEqual(others, [first, first]);
      const afterFirst = await countEverything();
      assert.deepEqual(await send('one'), first);
      assert.deepEqual(await countEverything(), afterFirst);
    });
  });
}

describe('an Idempotency-Key', () => {
  const SAW = { nameEn: 'Saw', priceVt: 900 };
  const addSaw = (shop, fields, client = shop.owner) =>
    client.post(`${shop.path}/products`, { ...SAW, ...fields }, keyed('saw'));
  const keysOf = ({ user }) =>
    db.rows(sql`select key from idempotency_keys where user_id = ${user.id}`);

  it('is refused with other input, and tells what it created', async () => {
    const shop = await createShop(server);
    const firstReply = await addSaw(shop);
    await assert.rejects(addSaw(shop, { priceVt: 950 }), { ...REUSED, details: { firstReply } });
  });

  it('is refused at another address', async () => {
    const shop = await createShop(server);
    await addSaw(shop);
    const category = shop.owner.post(`${shop.path}/categories`, SAW, keyed('saw'));
    await assert.rejects(category, { ...REUSED, details: {} });
  });

  it('stays free after a refusal', async () => {
    const shop = await createShop(server);
    await assert.rejects(addSaw(shop, { categoryId: '999999' }), { status: 400 });
    assert.equal((await addSaw(shop)).nameEn, 'Saw');
  });

  it('serves more tries at once than there are connections', async () => {
    const shop = await createShop(server);
    const open = () => shop.owner.post('/businesses', { name: 'Reef' }, keyed('reef'));
    const tries = await Promise.all(Array.from({ length: 24 }, open));
    assert.equal(new Set(tries.map(({ id }) => id)).size, 1);
  });

  it('tells one file from another, and is not spent on a dry run', async () => {
    const shop = await createShop(server);
    const send = (price, query = '') =>
      shop.owner.post(
        `${shop.path}/imports${query}`,
        fileForm(`name,price\nSaw,${price}`),
        keyed('list'),
      );
    await send(900, '?dryRun=true');
    assert.equal((await send(900)).created, 1);
    await assert.rejects(send(950), REUSED);
  });

  it('belongs to one user, and goes with their account', async () => {
    const shop = await createShop(server);
    const staff = await addMember(server, shop, 'staff');
    assert.notEqual((await addSaw(shop)).id, (await addSaw(shop, {}, staff)).id);
    await staff.delete('/me');
    assert.deepEqual(await keysOf(staff), []);
  });

  it('gives no first result to someone who has lost access', async () => {
    const shop = await createShop(server);
    const staff = await addMember(server, shop, 'staff');
    await addSaw(shop, {}, staff);
    await shop.owner.delete(`${shop.path}/members/${staff.membership.id}`);
    await assert.rejects(addSaw(shop, {}, staff), { status: 403 });
  });

  it('gives a reply that an earlier release kept in today’s shape', async () => {
    const shop = await createShop(server);
    const first = await addSaw(shop);
    const kept = JSON.stringify({ firstReply: { ...first, withdrawnField: 1 } });
    await db.rows(
      sql`update idempotency_keys set result = ${kept} where user_id = ${shop.owner.user.id}`,
    );
    assert.deepEqual(await addSaw(shop), first);
  });

  it('is forgotten with its reply after 30 days, unless it sent a request', async () => {
    const shop = await createShop(server);
    await addSaw(shop);
    const lines = [{ name: 'Nails', qty: 1 }];
    const request = { businessId: shop.id, deliveryMethod: 'collection', lines };
    await shop.owner.post('/quote-requests', request, keyed('nails'));

    async function keysLeftAfter(days) {
      const clock = { now: () => new Date(server.clock.now().getTime() + days * 86_400_000) };
      const lane = jobLanes({ ...server.services, clock }).find(({ tasks }) => tasks.deleteExpired);
      await lane.tasks.deleteExpired();
      return (await keysOf(shop.owner)).map(({ key }) => key).sort();
    }
    assert.deepEqual(await keysLeftAfter(29), ['nails', 'saw']);
    assert.deepEqual(await keysLeftAfter(31), ['nails']);
  });
});
