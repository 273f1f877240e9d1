// What runs in the worker pool.
import { withDatabase } from '../../plumbing/workers/withDatabase.js';
import * as exporting from './exportPriceList.js';
import * as importing from './importPriceList.js';

export const importPriceList = withDatabase(importing.importPriceList);
export const exportPriceList = withDatabase(exporting.exportPriceList);
