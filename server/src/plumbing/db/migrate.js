import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateSchema } from 'node-pg-migrate';
import { queueLogger } from '../jobs/queueLogger.js';
import { DatabaseUnavailable } from './database.js';

const MIGRATIONS_DIR = fileURLToPath(new URL('../../../migrations', import.meta.url));

export async function migrate({ pool }, logger) {
  const client = await pool.connect().catch((error) => {
    throw new DatabaseUnavailable(error);
  });
  try {
    // Servers that start together take turns. Closing the connection frees the lock.
    await client.query("select pg_advisory_lock(hashtext('lukluk migrations'))");
    await migrateJobQueue({ pgPool: pool, logger: queueLogger(logger) });
    await migrateSchema({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release(true);
  }
}
