import {
  cancelTranslationJob,
  getTranslationJob,
  listFailedProducts,
  listTranslationJobs,
  retryFailedProducts,
  startTranslationJob,
} from '@lukluk/domain/translation/endpoints';
import { route } from '../../plumbing/http/route.js';
import { endJob, failedProductsOf, findJob, jobsOfShop, startJob } from './jobs.js';

const JOBS_PER_SHOP = { name: 'translation-jobs', times: 60, perSeconds: 3600 };

export function translationRoutes({ db, rateLimits }) {
  const jobOf = ({ params }) => findJob(db, params.jobId);
  const businessOfJob = async (call) => (await jobOf(call)).businessId;
  const jobRoute = (endpoint, handle, options) =>
    route(endpoint, handle, { businessOf: businessOfJob, ...options });
  const countJob = ({ membership }) => rateLimits.spend(JOBS_PER_SHOP, membership.businessId);

  return [
    route(startTranslationJob, ({ tx, body }) => startJob(tx, body), {
      businessOf: ({ body }) => body.businessId,
      prepare: countJob,
    }),
    route(listTranslationJobs, ({ params, query }) => jobsOfShop(db, params.businessId, query)),
    jobRoute(getTranslationJob, jobOf),
    jobRoute(cancelTranslationJob, ({ params }) => endJob(db, params.jobId, 'cancelled')),
    jobRoute(listFailedProducts, async (call) =>
      failedProductsOf(db, await jobOf(call), call.query),
    ),
    jobRoute(
      retryFailedProducts,
      async ({ tx, params }) => {
        const job = await findJob(tx, params.jobId);
        return startJob(tx, job, job.failedProductIds);
      },
      { prepare: countJob },
    ),
  ];
}
