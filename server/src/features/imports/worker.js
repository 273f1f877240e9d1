import { Problem, unavailable } from '@lukluk/domain/api/problem';
import { workerData } from 'piscina';
import { createDatabase, DatabaseUnavailable } from '../../plumbing/db/database.js';
import { createLogger } from '../../plumbing/logger.js';
import { exportPriceList } from './exportPriceList.js';
import { importPriceList } from './importPriceList.js';

const TASKS = { importPriceList, exportPriceList };

const logger = createLogger(workerData.logLevel);

export default async function runTask({ task, input }) {
  const db = createDatabase(workerData.databaseUrl, logger);
  try {
    return { result: await TASKS[task](db, input) };
  } catch (error) {
    const problem = error instanceof DatabaseUnavailable ? unavailable() : error;
    if (!(problem instanceof Problem)) throw error;
    // Thrown across threads, a Problem would lose its class and its fields.
    return { problem: { ...problem, message: problem.message } };
  } finally {
    await db.close();
  }
}
