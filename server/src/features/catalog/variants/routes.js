import { notFound } from '@lukluk/domain/api/problem';
import { getGroup } from '@lukluk/domain/catalog/endpoints';
import * as endpoints from '@lukluk/domain/catalog/variants/endpoints';
import { groupDetailOf } from '@lukluk/domain/catalog/variants/optionValues';
import { replyOnce } from '../../../plumbing/db/once.js';
import { route } from '../../../plumbing/http/route.js';
import { findListedVariants } from '../products.js';
import { scanCatalog } from '../scanning.js';
import { inBulkTransaction } from '../../changes/bulkTransaction.js';
import { createGroups } from './createGroups.js';
import { dissolveGroup } from './groups.js';
import { readOwnGroup, saveOwnGroup, updateGroup } from './ownGroup.js';
import { proposeGroup } from './suggestions.js';

export const variantRoutes = ({ db, searchIndex, workers }) => [
  route(getGroup, async ({ params, now }) => {
    const variants = await findListedVariants(db, params.groupId, now);
    if (variants.length === 0) throw notFound('group');
    return groupDetailOf(variants);
  }),

  route(endpoints.getOwnGroup, ({ params }) => readOwnGroup(db, params)),
  route(endpoints.createGroup, ({ tx, params, body, now }) =>
    saveOwnGroup(tx, params.businessId, body, now),
  ),
  route(
    endpoints.createGroups,
    (call) =>
      inBulkTransaction({ db, searchIndex }, (tx) =>
        replyOnce(tx, call.attempt, () => createGroups(tx, call)),
      ),
    { ownTransaction: true },
  ),
  route(endpoints.updateGroup, ({ params, body, now }) => updateGroup(db, params, body, now)),
  route(endpoints.dissolveGroup, ({ params, now }) => dissolveGroup(db, params, now)),

  route(endpoints.proposeGroup, ({ params, body }) =>
    proposeGroup(db, params.businessId, body.productIds),
  ),
  route(endpoints.listGroupSuggestions, (call) =>
    scanCatalog(workers, call, 'suggestGroups', call.query),
  ),
];
