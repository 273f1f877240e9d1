import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import sql from 'sql-template-tag';
import { startProductionServer } from '../../../bench/productionServer.js';
import { eventually } from '../../../test/support/eventually.js';
import { createShop } from '../../../test/support/factories.js';
import { createScratchEnvironment } from '../../../test/support/testServer.js';

const MAIN = fileURLToPath(new URL('../../main.js', import.meta.url));

describe('the production server', () => {
  it('stops on bad settings, and names each of them', () => {
    const env = { PORT: 'eighty', PUBLIC_URL: 'lukluk.example', MAIL_FROM: 'a@lukluk.test' };
    const { status, stderr } = spawnSync(process.execPath, [MAIN], { env, encoding: 'utf8' });
    assert.equal(status, 1);
    assert.deepEqual(stderr.match(/[A-Z_]+(?= must be)/g), [
      'DATABASE_URL',
      'PORT',
      'PUBLIC_URL',
      'SMTP_URL',
    ]);
  });

  it('starts twice at once on an empty database, and finishes a request before it stops', async (test) => {
    const { env, remove } = await createScratchEnvironment();
    const [leaving, staying] = await Promise.all([env, env].map(startProductionServer));
    let stopped;
    test.after(() => Promise.all([stopped ?? leaving.stop(), staying.stop()]).then(remove));
    const shop = await createShop(leaving);

    // The rename waits on a lock that is held until its server has stopped listening.
    let renamed;
    const { db } = staying.services;
    await db.transaction(async (tx) => {
      await tx.rows(sql`select from businesses for update`);
      renamed = shop.owner.patch(shop.path, { name: 'Reef Supplies' });
      await eventually(() =>
        db.row(
          sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        ),
      );
      stopped = leaving.stop();
      await eventually(() =>
        leaving.guest.get('/health').then(
          () => false,
          () => true,
        ),
      );
    });

    assert.equal((await renamed).name, 'Reef Supplies');
    assert.equal((await staying.guest.get(`/shops/${shop.id}`)).name, 'Reef Supplies');
  });
});
