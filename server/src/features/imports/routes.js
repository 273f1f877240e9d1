import { exportProducts, importProducts } from '@lukluk/domain/imports/endpoints';
import { MAX_IMPORT_MEGABYTES } from '@lukluk/domain/imports/priceLists';
import { route } from '../../plumbing/http/route.js';
import { receiveFile } from '../../plumbing/http/uploads.js';
import { createWorkerPool } from './workerPool.js';

const PRICE_LISTS_PER_USER = { name: 'price lists', times: 300, perSeconds: 3600 };

export function importRoutes({ rateLimits, searchIndex, settings }) {
  const inWorker = createWorkerPool(settings);

  async function receivePriceList(call) {
    await rateLimits.spend(PRICE_LISTS_PER_USER, call.user.id);
    return receiveFile(call, MAX_IMPORT_MEGABYTES);
  }

  return [
    route(
      importProducts,
      ({ params, query, prepared: bytes, attempt, now }) =>
        searchIndex.absorb((bulkWriteId) =>
          inWorker('importPriceList', { ...params, ...query, bytes, now, attempt, bulkWriteId }),
        ),
      { prepare: receivePriceList, ownTransaction: true },
    ),

    route(exportProducts, async ({ params, query, user, now, response }) => {
      await rateLimits.spend(PRICE_LISTS_PER_USER, user.id);
      const { name, csv } = await inWorker('exportPriceList', { ...params, ...query, now });
      response.attachment(name).send(csv);
    }),
  ];
}
