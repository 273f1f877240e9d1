import { unavailable } from '@lukluk/domain/api/problem';
import { workerData } from 'piscina';
import { createDatabase } from '../db/database.js';
import { DatabaseUnavailable } from '../db/failures.js';
import { createLogger } from '../logger.js';

const WAIT_MS = 240_000;

const logger = createLogger(workerData.logLevel);

/** Makes a thread's task of `(db, input)`. Its connection lasts no longer than it does. */
export const withDatabase = (task) => async (input) => {
  // The task has a time limit of its own, so it may wait out another import into the same shop.
  const db = createDatabase(workerData.databaseUrl, logger, { waitMs: WAIT_MS });
  try {
    return await task(db, input);
  } catch (error) {
    throw error instanceof DatabaseUnavailable ? unavailable() : error;
  } finally {
    await db.close();
  }
};
