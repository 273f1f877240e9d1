import { accountRoutes } from './accounts/routes.js';
import { businessRoutes } from './businesses/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { comparisonRoutes } from './comparisons/routes.js';
import { dealRoutes } from './deals/routes.js';
import { documentRoutes } from './documents/routes.js';
import { healthRoutes } from './health/routes.js';
import { importRoutes } from './imports/routes.js';
import { inventoryRoutes } from './inventory/routes.js';
import { housekeepingLane } from './jobs/housekeeping.js';
import { mailLane } from './mail/mailQueue.js';
import { matchingRoutes } from './matching/routes.js';
import { mediaRoutes } from './media/routes.js';
import { memberRoutes } from './members/routes.js';
import { plannerRoutes } from './planner/routes.js';
import { quoteRoutes } from './quotes/routes.js';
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
    plannerRoutes,
    mediaRoutes,
    importRoutes,
    translationRoutes,
    quoteRoutes,
    comparisonRoutes,
    matchingRoutes,
    documentRoutes,
  ].flatMap((routesOf) => routesOf(services));

export const jobLanes = (services) =>
  [mailLane, translationLane, housekeepingLane].map((lane) => lane(services));
