// All that the features hand to the plumbing, which imports none of them.
import { deleteExpiredReplies } from '../plumbing/db/once.js';
import { deleteExpiredRateLimits } from '../plumbing/http/rateLimits.js';
import { housekeepingLane } from '../plumbing/jobs/housekeeping.js';
import { mailLane } from '../plumbing/mail/mailQueue.js';
import { deleteOldNotices } from '../plumbing/notices.js';
import { textLane } from '../plumbing/sms/textQueue.js';
import { deleteExpiredCodes } from './accounts/codes.js';
import { accountRoutes } from './accounts/routes.js';
import { deleteExpiredSessions, findSessionUser } from './accounts/sessions.js';
import { requirePermission } from './businesses/access.js';
import { eraseDeletedShops } from './businesses/deletion.js';
import { businessRoutes } from './businesses/routes.js';
import { bulkEditRoutes } from './catalog/bulk/routes.js';
import { inventoryRoutes } from './catalog/inventory/routes.js';
import { photoRoutes } from './catalog/photos/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { variantRoutes } from './catalog/variants/routes.js';
import { deleteExpiredChanges } from './changes/recentChanges.js';
import { changeRoutes } from './changes/routes.js';
import { comparisonRoutes } from './comparisons/routes.js';
import { dealPaperRoutes } from './deals/papers/routes.js';
import { plannerRoutes } from './deals/planner/routes.js';
import { dealRoutes } from './deals/routes.js';
import { deleteExpiredDownloads } from './documents/downloads.js';
import { documentRoutes } from './documents/routes.js';
import { deleteOldCounts } from './figures/counting.js';
import { figureRoutes } from './figures/routes.js';
import { healthRoutes } from './health/routes.js';
import { importRoutes } from './imports/routes.js';
import { matchingRoutes } from './matching/routes.js';
import { mediaFiles } from './media/files.js';
import { mediaRoutes } from './media/routes.js';
import { sweepPictures } from './media/sweep.js';
import { deleteExpiredInvitations } from './members/invitationEnds.js';
import { memberRoutes } from './members/routes.js';
import { deleteOldRecords } from './operator/acts.js';
import { isOperator } from './operator/operators.js';
import { operatorRoutes } from './operator/routes.js';
import { remindOperators } from './operator/workload.js';
import { webApp } from './pages/webApp.js';
import { refuseBlockedRequests } from './quotes/blocking/blockSender.js';
import { followUpRequests } from './quotes/followUps.js';
import { refreshReplyTimes } from './quotes/replyTimes.js';
import { quoteRoutes } from './quotes/routes.js';
import { deleteOldChanges } from './search/index/changeLog.js';
import { searchRoutes } from './search/routes.js';
import { sharingRoutes } from './sharing/routes.js';
import { translationLane } from './translation/batches.js';
import { translationRoutes } from './translation/routes.js';

export const apiRoutes = (services) =>
  [
    healthRoutes,
    catalogRoutes,
    searchRoutes,
    dealRoutes,
    sharingRoutes,
    accountRoutes,
    businessRoutes,
    memberRoutes,
    inventoryRoutes,
    variantRoutes,
    photoRoutes,
    bulkEditRoutes,
    changeRoutes,
    plannerRoutes,
    dealPaperRoutes,
    figureRoutes,
    mediaRoutes,
    importRoutes,
    translationRoutes,
    quoteRoutes,
    comparisonRoutes,
    matchingRoutes,
    documentRoutes,
    operatorRoutes,
  ].flatMap((routesOf) => routesOf(services));

export function httpHandlers(services) {
  const routes = apiRoutes(services);
  return {
    routes,
    guards: {
      findUser: (token, now) => findSessionUser(services.db, token, now),
      isOperator: (user) => isOperator(services.settings, user),
      requirePermission: (asked) => requirePermission(services.db, asked),
    },
    media: mediaFiles(services),
    pages: webApp(services, routes),
  };
}

export const jobLanes = (services) => [
  mailLane(services),
  ...(services.sms ? [textLane(services)] : []),
  translationLane(services),
  housekeepingLane(
    services,
    [
      deleteExpiredSessions,
      deleteExpiredCodes,
      deleteExpiredReplies,
      deleteExpiredRateLimits,
      deleteExpiredDownloads,
      deleteExpiredChanges,
      deleteExpiredInvitations,
      deleteOldNotices,
      deleteOldChanges,
      deleteOldCounts,
      deleteOldRecords,
      eraseDeletedShops,
    ],
    {
      nightly: { remindOperators, sweepPictures },
      frequent: { followUpRequests, refreshReplyTimes, refuseBlockedRequests },
    },
  ),
];
