import * as endpoints from '@lukluk/domain/translation/endpoints';
import { BATCH_SIZE } from '@lukluk/domain/translation/jobs';
import { byId, nextId, onePage } from './replies';

export function translationHandlers(data) {
  const jobs = [];

  function start({ body }) {
    const totalBatches = Math.ceil(data.products.length / BATCH_SIZE);
    const progress = { totalBatches, doneBatches: 0, failedProductIds: [], failure: null };
    jobs.unshift({ ...body, ...progress, id: nextId(jobs), status: 'running' });
    return jobs[0];
  }

  const cancel = ({ params }) => Object.assign(byId(jobs, params.jobId), { status: 'cancelled' });

  return [
    [endpoints.startTranslationJob, start],
    [endpoints.listTranslationJobs, () => onePage(jobs)],
    [endpoints.getTranslationJob, ({ params }) => byId(jobs, params.jobId)],
    [endpoints.cancelTranslationJob, cancel],
  ];
}
