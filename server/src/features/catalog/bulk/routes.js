import { applyBulkEdit, previewBulkEdit } from '@lukluk/domain/catalog/bulk/endpoints';
import { replyOnce } from '../../../plumbing/db/once.js';
import { route } from '../../../plumbing/http/route.js';
import { inBulkTransaction } from '../../changes/bulkTransaction.js';
import { applyEdit, findSelectedIds, previewEdit } from './bulkEdit.js';

export function bulkEditRoutes(services) {
  const prepare = async ({ membership, body, now }) => ({
    ...body,
    membership,
    now,
    selectedIds: await findSelectedIds(services, membership.businessId, body.selection),
  });

  return [
    route(previewBulkEdit, ({ prepared }) => previewEdit(services.db, prepared), { prepare }),
    route(
      applyBulkEdit,
      ({ prepared, attempt }) =>
        inBulkTransaction(services, (tx) => replyOnce(tx, attempt, () => applyEdit(tx, prepared))),
      { prepare, ownTransaction: true },
    ),
  ];
}
