import * as endpoints from '@lukluk/domain/changes/endpoints';
import { route } from '../../plumbing/http/route.js';
import { inBulkTransaction } from './bulkTransaction.js';
import { readRecentChanges } from './recentChanges.js';
import { undoChange } from './undo.js';

export const changeRoutes = (services) => [
  route(endpoints.listChanges, ({ params, query, now }) =>
    readRecentChanges(services.db, params.businessId, query, now),
  ),
  route(endpoints.undoChange, ({ params, membership, now }) =>
    inBulkTransaction(services, (tx) => undoChange(tx, params.changeId, membership, now)),
  ),
];
