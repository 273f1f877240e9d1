import * as endpoints from '@lukluk/domain/translation/endpoints';
import { isActive } from '@lukluk/domain/translation/jobs';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { businessKey } from './businesses';
import {
  itemsOf,
  UNCACHED,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  useRefreshOnFocus,
} from './queries';

const POLL_MS = 1500;

const translationKey = (businessId, ...parts) => [
  ...businessKey(businessId),
  'translation',
  ...parts,
];

// Apart from the jobs' keys, since starting a job must not set the model to work on samples.
const samplesKey = (businessId) => [...businessKey(businessId), 'translationSamples'];

export const useTranslationSettings = (businessId) =>
  useApiQuery(endpoints.getTranslationSettings, {
    queryKey: translationKey(businessId, 'settings'),
    params: { businessId },
  });

export function useSaveTranslationSettings(businessId) {
  const client = useQueryClient();
  return useApiMutation(endpoints.saveTranslationSettings, {
    params: { businessId },
    onSuccess(settings) {
      client.setQueryData(translationKey(businessId, 'settings'), settings);
      client.resetQueries({ queryKey: samplesKey(businessId) });
    },
  });
}

/** What a job of this direction and scope would write, `after` the shop's latest one. */
export function useTranslationSamples(businessId, query, { after, enabled }) {
  const samples = useApiQuery(endpoints.listTranslationSamples, {
    queryKey: [...samplesKey(businessId), query, after?.id],
    params: { businessId },
    query,
    isSlow: true,
    select: itemsOf,
    enabled,
    staleTime: Infinity,
    ...UNCACHED,
  });
  useRefreshOnFocus(samples);
  return samples;
}

/** The shop's most recent job, or null. */
export const useLatestTranslationJob = (businessId) =>
  useApiQuery(endpoints.listTranslationJobs, {
    queryKey: translationKey(businessId, 'latest'),
    params: { businessId },
    query: { limit: 1 },
    select: ({ items }) => items[0] ?? null,
  });

/** Follows a job, if there is one, for as long as it runs. */
export const useTranslationJob = (businessId, job) =>
  useApiQuery(endpoints.getTranslationJob, {
    queryKey: translationKey(businessId, job?.id),
    params: { jobId: job?.id },
    enabled: Boolean(job),
    initialData: job ?? undefined,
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
