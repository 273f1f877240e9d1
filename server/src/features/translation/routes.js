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
  const jobRoute = (endpoint, handle) =>
    route(endpoint, handle, { businessOf: async (call) => (await jobOf(call)).businessId });

  async function start(settings, onlyProductIds) {
    await rateLimits.spend(JOBS_PER_SHOP, settings.businessId);
    return startJob(db, settings, onlyProductIds);
  }

  return [
    route(startTranslationJob, ({ body }) => start(body), {
      businessOf: ({ body }) => body.businessId,
    }),
    route(listTranslationJobs, ({ params, query }) => jobsOfShop(db, params.businessId, query)),
    jobRoute(getTranslationJob, jobOf),
    jobRoute(cancelTranslationJob, ({ params }) => endJob(db, params.jobId, 'cancelled')),
    jobRoute(listFailedProducts, async (call) =>
      failedProductsOf(db, await jobOf(call), call.query),
    ),
    jobRoute(retryFailedProducts, async (call) => {
      const job = await jobOf(call);
      return start(job, job.failedProductIds);
    }),
  ];
}
