import { exportProducts, importProducts } from '@lukluk/domain/imports/endpoints';
import { MAX_IMPORT_MEGABYTES } from '@lukluk/domain/imports/priceLists';
import { route } from '../../plumbing/http/route.js';
import { receiveFile } from '../../plumbing/http/uploads.js';
import { unpacksTooLarge } from '../../plumbing/tables/refusals.js';
import { excerpt, takesTooLong } from './refusals.js';

const PRICE_LISTS_PER_USER = { name: 'price lists', times: 300, perSeconds: 3600 };

const PRICE_LIST_WORK = {
  module: import.meta.resolve('./tasks.js'),
  seconds: 240,
  isLong: true,
  tooSlow: takesTooLong,
  tooLarge: unpacksTooLarge,
};

export function importRoutes({ rateLimits, searchIndex, workers }) {
  async function receivePriceList(call) {
    await rateLimits.spend(PRICE_LISTS_PER_USER, call.user.id);
    return receiveFile(call, MAX_IMPORT_MEGABYTES);
  }

  function importInTurn(call) {
    const { params, query, user, request, prepared: bytes, attempt, now } = call;
    const fileName = excerpt(request.file.originalname);
    const input = { ...params, ...query, userId: user.id, fileName, bytes, now, attempt };
    return workers.inTurn(PRICE_LIST_WORK, call, (run) =>
      searchIndex.absorb((bulkWriteId) => run('importPriceList', { ...input, bulkWriteId })),
    );
  }

  return [
    route(importProducts, importInTurn, { prepare: receivePriceList, ownTransaction: true }),

    route(exportProducts, async (call) => {
      const { params, query, user, now, response } = call;
      await rateLimits.spend(PRICE_LISTS_PER_USER, user.id);
      const { name, csv } = await workers.inTurn(PRICE_LIST_WORK, call, (run) =>
        run('exportPriceList', { ...params, ...query, now }),
      );
      response.attachment(name).send(Buffer.from(csv.buffer, csv.byteOffset, csv.length));
    }),
  ];
}
