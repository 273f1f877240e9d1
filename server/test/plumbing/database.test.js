import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { startTestServer } from '../../../test/support/testServer.js';

describe('a transaction', async () => {
  const { db, stop } = await startTestServer();
  after(stop);
  await db.rows(sql`create table counters as select id, 0 as total from generate_series(1, 3) id`);
  const add = (tx, id) => tx.rows(sql`update counters set total = total + 1 where id = ${id}`);
  const totalOf = async (id) =>
    (await db.row(sql`select total from counters where id = ${id}`)).total;

  it('leaves nothing behind when its work throws', async () => {
    await assert.rejects(
      db.transaction((tx) => add(tx, 3).then(() => assert.fail('midway'))),
      /midway/,
    );
    assert.equal(await totalOf(3), 0);
  });

  it('runs again after a deadlock, and counts once', async () => {
    const locks = new EventEmitter();
    const bothHeld = Promise.all([once(locks, '1'), once(locks, '2')]);
    const addBoth = (first, second) =>
      db.transaction(async (tx) => {
        await add(tx, first);
        locks.emit(first);
        await bothHeld;
        await add(tx, second);
      });
    await Promise.all([addBoth('1', '2'), addBoth('2', '1')]);
    assert.deepEqual([await totalOf(1), await totalOf(2)], [2, 2]);
  });
});
