import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import times from 'lodash/times.js';
import sql from 'sql-template-tag';
import { eventually } from '../../../test/support/eventually.js';
import { addMember, addProduct, createShop } from '../../../test/support/factories.js';
import { countWaiting } from '../../../test/support/races.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createDatabase } from '../../src/plumbing/db/database.js';
import { WaitEnded } from '../../src/plumbing/db/failures.js';
import { takeThreadTurn } from '../../src/plumbing/http/threadTurns.js';
import { createLogger } from '../../src/plumbing/logger.js';

describe('while a shop’s products are locked', async () => {
  const server = await startTestServer({ logger: createLogger('silent') });
  after(server.stop);
  const { db, guest } = server;
  const [busy, other] = [await createShop(server), await createShop(server)];
  const editors = [busy.owner, await addMember(server, busy, 'manager')];
  const products = await Promise.all(times(24, () => addProduct(busy)));

  const lock = sql`select from products where business_id = ${busy.id} for update`;
  const whileLocked = (work) => db.transaction((tx) => tx.rows(lock).then(work));
  const untilWaiting = (count) => eventually(async () => (await countWaiting(db)) === count);
  const countWithStock = async (stock) =>
    (await db.rows(sql`select from products where stock = ${stock}`)).length;
  const setEveryStock = (stock, signal) =>
    Promise.allSettled(
      products.map(({ id, version }, index) =>
        fetch(`${server.url}/api${busy.path}/products/${id}`, {
          method: 'PATCH',
          headers: { authorization: `Bearer ${editors[index % 2].token}` },
          body: JSON.stringify({ stock, version }),
          signal,
        }),
      ),
    );

  it('an edit whose caller leaves stops waiting, and is not made later', async () => {
    const leaving = new AbortController();
    await whileLocked(async () => {
      setEveryStock(701, leaving.signal);
      await untilWaiting(4);
      leaving.abort();
      await untilWaiting(0);
    });
    assert.equal(await countWithStock(701), 0);
  });

  it('its edits wait on four connections, and everything else is answered', async () => {
    let edits;
    await whileLocked(async () => {
      edits = setEveryStock(702);
      await untilWaiting(4);
      assert.deepEqual(await guest.get('/health'), { status: 'ok' });
      await addProduct(other);
      assert.equal((await guest.get(`/shops/${other.id}/products`)).items.length, 1);
      assert.ok((await busy.owner.get(`${busy.path}/products`)).items.length > 0);
      assert.equal(await countWaiting(db), 4);
    });
    await edits;
    assert.equal(await countWithStock(702), products.length);
  });

  it('a wait for the lock ends at its limit, and so does a wait for a share', async (test) => {
    const hasty = createDatabase(server.settings.databaseUrl, server.logger, { waitMs: 50 });
    test.after(hasty.close);
    await whileLocked(() => assert.rejects(hasty.rows(lock), WaitEnded));

    const caller = { shares: [{ name: 'one', size: 1 }], signal: new AbortController().signal };
    await hasty.onBehalfOf(caller, async () => {
      await hasty.transaction(() => assert.rejects(hasty.rows(sql`select`), WaitEnded));
      await assert.doesNotReject(hasty.rows(sql`select`));
    });
  });
});

it('others are served between one user’s long turns on the request thread', async () => {
  const served = [];
  async function serve(userId, ms) {
    await takeThreadTurn(userId);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);
    served.push(userId);
  }
  await pause(0);
  await Promise.all([
    serve('heavy', 30),
    serve('heavy', 30),
    pause(1).then(() => serve('light', 0)),
  ]);
  assert.deepEqual(served, ['heavy', 'light', 'heavy']);
});
