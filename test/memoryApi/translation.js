import * as endpoints from '@lukluk/domain/translation/endpoints';
import { BATCH_SIZE } from '@lukluk/domain/translation/jobs';
import { byId, nextId, onePage } from './replies';

export function translationHandlers(data) {
  const jobs = [];
  const settings = { brands: [], directions: ['en-fr'] };

  function start({ body }) {
    const totalBatches = Math.ceil(data.products.length / BATCH_SIZE);
    const progress = {
      totalBatches,
      doneBatches: 0,
      failedProductIds: [],
      failedNameCount: 0,
      failure: null,
      changeId: null,
      undone: false,
    };
    jobs.unshift({ ...body, ...progress, id: nextId(jobs), status: 'running' });
    return jobs[0];
  }

  function samples() {
    const translation = settings.brands.includes('Dove') ? 'Dove savon' : 'Savon colombe';
    return { items: [{ source: 'Dove soap', translation }] };
  }

  const cancel = ({ params }) => Object.assign(byId(jobs, params.jobId), { status: 'cancelled' });

  return [
    [endpoints.getTranslationSettings, () => settings],
    [endpoints.saveTranslationSettings, ({ body }) => Object.assign(settings, body)],
    [endpoints.listTranslationSamples, samples],
    [endpoints.startTranslationJob, start],
    [endpoints.listTranslationJobs, () => onePage(jobs)],
    [endpoints.getTranslationJob, ({ params }) => byId(jobs, params.jobId)],
    [endpoints.cancelTranslationJob, cancel],
  ];
}
