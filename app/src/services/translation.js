import * as endpoints from '@lukluk/domain/translation/endpoints';
import { isActive } from '@lukluk/domain/translation/jobs';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { businessKey } from './businesses';
import { useApiQuery, usePagedQuery } from './queries';

const POLL_MS = 1500;

const translationKey = (businessId, ...parts) => [
  ...businessKey(businessId),
  'translation',
  ...parts,
];

/** The shop's most recent job, or null. */
export const useLatestTranslationJob = (businessId) =>
  useApiQuery(endpoints.listTranslationJobs, {
    queryKey: translationKey(businessId, 'latest'),
    params: { businessId },
    query: { limit: 1 },
    select: ({ items }) => items[0] ?? null,
  });

/** Follows a job for as long as it runs. */
export const useTranslationJob = (job) =>
  useApiQuery(endpoints.getTranslationJob, {
    queryKey: translationKey(job.businessId, job.id),
    params: { jobId: job.id },
    initialData: job,
    refetchInterval: ({ state }) => isActive(state.data) && POLL_MS,
  });

export const useFailedProducts = (job) =>
  usePagedQuery(endpoints.listFailedProducts, {
    queryKey: translationKey(job.businessId, job.id, 'failed'),
    params: { jobId: job.id },
  });

function useJobAction(endpoint, toCall) {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (subject) => api.call(endpoint, toCall(subject)),
    // A refusal can mean that a colleague has started a job, which should then show.
    onSettled: (job, error, { businessId }) =>
      client.invalidateQueries({ queryKey: translationKey(businessId) }),
  });
}

const onJob = ({ id }) => ({ params: { jobId: id } });

export const useStartTranslation = () =>
  useJobAction(endpoints.startTranslationJob, (body) => ({ body }));

export const useCancelTranslation = () => useJobAction(endpoints.cancelTranslationJob, onJob);

export const useRetryTranslation = () => useJobAction(endpoints.retryFailedProducts, onJob);
