import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateSchema } from 'node-pg-migrate';
import { queueLogger } from '../jobs/queueLogger.js';
import { createDatabase } from './database.js';
import { DatabaseUnavailable } from './failures.js';

const MIGRATIONS_DIR = fileURLToPath(new URL('../../../migrations', import.meta.url));

async function migrateInTurn({ pool }, logger) {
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

/** On connections of its own, which wait for as long as another server's migrations take. */
export function migrate(databaseUrl, logger) {
  const db = createDatabase(databaseUrl, logger, { waitMs: 0 });
  return migrateInTurn(db, logger).finally(db.close);
}
