import { unavailable } from '@lukluk/domain/api/problem';
import { workerData } from 'piscina';
import { createDatabase, DatabaseUnavailable } from '../db/database.js';
import { createLogger } from '../logger.js';

const logger = createLogger(workerData.logLevel);

/** Makes a thread's task of `(db, input)`. Its connection lasts no longer than it does. */
export const withDatabase = (task) => async (input) => {
  const db = createDatabase(workerData.databaseUrl, logger);
  try {
    return await task(db, input);
  } catch (error) {
    throw error instanceof DatabaseUnavailable ? unavailable() : error;
  } finally {
    await db.close();
  }
};
