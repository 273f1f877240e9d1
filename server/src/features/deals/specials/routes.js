import {
  MAX_SPECIALS_MEGABYTES,
  readPastedSpecials,
  readSpecialsFile,
} from '@lukluk/domain/deals/specials/endpoints';
import { sortOutcomes } from '@lukluk/domain/deals/specials/settleLines';
import { route } from '../../../plumbing/http/route.js';
import { receiveFile } from '../../../plumbing/http/uploads.js';
import { unpacksTooLarge } from '../../../plumbing/tables/refusals.js';
import { settleLooseNames } from './looseNames.js';

const LISTS_PER_USER = { name: 'lists of specials', times: 300, perSeconds: 3600 };

const LIST_WORK = {
  module: import.meta.resolve('./tasks.js'),
  seconds: 60,
  tooSlow: unpacksTooLarge,
  tooLarge: unpacksTooLarge,
};

export function specialsRoutes(services) {
  const prepare = ({ user }) => services.rateLimits.spend(LISTS_PER_USER, user.id);

  async function readSpecials(call, source) {
    const { businessId } = call.params;
    const list = await services.workers.inTurn(LIST_WORK, call, (run) =>
      run('readSpecialsList', { businessId, ...source }),
    );
    return sortOutcomes(list.lines, await settleLooseNames(services, businessId, list, call.now));
  }

  return [
    route(
      readPastedSpecials,
      (call) => readSpecials(call, { bytes: Buffer.from(call.body.text), encoding: 'utf-8' }),
      { prepare },
    ),
    route(
      readSpecialsFile,
      async (call) =>
        readSpecials(call, { bytes: await receiveFile(call, MAX_SPECIALS_MEGABYTES) }),
      { prepare },
    ),
  ];
}
