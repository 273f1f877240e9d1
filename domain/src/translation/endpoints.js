import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery } from '../api/paging.js';
import {
  failedProductShape,
  sampleShape,
  translationChoice,
  translationJobInput,
  translationJobShape,
  translationSettingsInput,
  translationSettingsShape,
} from './shapes.js';

const access = 'translateCatalog';

export const getTranslationSettings = endpoint('GET /businesses/:businessId/translation-settings', {
  access,
  reply: translationSettingsShape,
});

export const saveTranslationSettings = endpoint(
  'PUT /businesses/:businessId/translation-settings',
  {
    access,
    body: translationSettingsInput,
    reply: translationSettingsShape,
  },
);

export const listTranslationSamples = endpoint('GET /businesses/:businessId/translation-samples', {
  access,
  query: translationChoice,
  reply: z.object({ items: z.array(sampleShape) }),
});

export const startTranslationJob = endpoint('POST /translation-jobs', {
  access,
  creates: true,
  body: translationJobInput,
  reply: translationJobShape,
  status: 201,
});

export const listTranslationJobs = endpoint('GET /businesses/:businessId/translation-jobs', {
  access,
  query: pageQuery(),
  reply: pageOf(translationJobShape),
});

export const getTranslationJob = endpoint('GET /translation-jobs/:jobId', {
  access,
  reply: translationJobShape,
});

export const cancelTranslationJob = endpoint('POST /translation-jobs/:jobId/cancel', {
  access,
  creates: false,
  reply: translationJobShape,
});

export const listFailedProducts = endpoint('GET /translation-jobs/:jobId/failed-products', {
  access,
  query: pageQuery(),
  reply: pageOf(failedProductShape),
});

export const retryFailedProducts = endpoint('POST /translation-jobs/:jobId/retry', {
  access,
  creates: true,
  reply: translationJobShape,
  status: 201,
});
