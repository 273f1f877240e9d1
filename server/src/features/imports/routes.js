import { exportProducts, importProducts } from '@lukluk/domain/imports/endpoints';
import { MAX_IMPORT_MEGABYTES } from '@lukluk/domain/imports/priceLists';
import { route } from '../../plumbing/http/route.js';
import { receiveFile } from '../../plumbing/http/uploads.js';
import { createWorkerPool } from './workerPool.js';

const PRICE_LISTS_PER_USER = { name: 'price lists', times: 300, perSeconds: 3600 };

export function importRoutes({ rateLimits, searchIndex, settings }) {
  const inWorker = createWorkerPool(settings);
  return [
    route(importProducts, async (call) => {
      const { params, query, user, now } = call;
      await rateLimits.spend(PRICE_LISTS_PER_USER, user.id);
      const bytes = await receiveFile(call, MAX_IMPORT_MEGABYTES);
      return searchIndex.absorb((bulkWriteId) =>
        inWorker('importPriceList', { ...params, ...query, bytes, now, bulkWriteId }),
      );
    }),

    route(exportProducts, async ({ params, query, user, now, response }) => {
      await rateLimits.spend(PRICE_LISTS_PER_USER, user.id);
      const { name, csv } = await inWorker('exportPriceList', { ...params, ...query, now });
      response.attachment(name).send(csv);
    }),
  ];
}
