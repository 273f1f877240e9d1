import * as endpoints from '@lukluk/domain/translation/endpoints';
import { DIRECTIONS } from '@lukluk/domain/translation/jobs';
import { route } from '../../plumbing/http/route.js';
import { endJob, failedProductsOf, findJob, jobsOfShop, startJob } from './jobs.js';
import { translateSamples } from './samples.js';
import { readBrands, saveBrands } from './wording.js';

const JOBS_PER_SHOP = { name: 'translation-jobs', times: 60, perSeconds: 3600 };
const SAMPLES_PER_SHOP = { name: 'translation-samples', times: 240, perSeconds: 3600 };

function jobRoutes({ db, rateLimits }) {
  const jobOf = ({ params }) => findJob(db, params.jobId);
  const businessOfJob = async (call) => (await jobOf(call)).businessId;
  const jobRoute = (endpoint, handle, options) =>
    route(endpoint, handle, { businessOf: businessOfJob, ...options });
  const countJob = ({ membership }) => rateLimits.spend(JOBS_PER_SHOP, membership.businessId);

  return [
    route(
      endpoints.startTranslationJob,
      ({ tx, body, user, now }) => startJob(tx, body, { userId: user.id, now }),
      { businessOf: ({ body }) => body.businessId, prepare: countJob },
    ),
    route(endpoints.listTranslationJobs, ({ params, query }) =>
      jobsOfShop(db, params.businessId, query),
    ),
    jobRoute(endpoints.getTranslationJob, jobOf),
    jobRoute(endpoints.cancelTranslationJob, async (call) => {
      await db.transaction((tx) => endJob(tx, call.params.jobId, 'cancelled'));
      return jobOf(call);
    }),
    jobRoute(endpoints.listFailedProducts, async (call) =>
      failedProductsOf(db, await jobOf(call), call.query),
    ),
    jobRoute(
      endpoints.retryFailedProducts,
      async ({ tx, params, user, now }) => {
        const job = await findJob(tx, params.jobId);
        return startJob(tx, job, { userId: user.id, now, onlyProductIds: job.failedProductIds });
      },
      { prepare: countJob },
    ),
  ];
}

export function translationRoutes(services) {
  const { db, rateLimits, translator } = services;
  const settingsWith = (brands) => ({
    brands,
    directions: DIRECTIONS.filter((direction) => translator.hasModel(direction)),
  });

  return [
    ...jobRoutes(services),
    route(endpoints.getTranslationSettings, async ({ params }) =>
      settingsWith(await readBrands(db, params.businessId)),
    ),
    route(endpoints.saveTranslationSettings, async ({ params, body }) => {
      await saveBrands(db, params.businessId, body.brands);
      return settingsWith(body.brands);
    }),
    route(endpoints.listTranslationSamples, async ({ params: { businessId }, query, response }) => {
      const left = new AbortController();
      response.once('close', () => left.abort());
      await rateLimits.spend(SAMPLES_PER_SHOP, businessId);
      return { items: await translateSamples(services, { ...query, businessId }, left.signal) };
    }),
  ];
}
