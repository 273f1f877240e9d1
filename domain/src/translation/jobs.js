export const BATCH_SIZE = 100;

export const SAMPLE_SIZE = 20;

export const DIRECTIONS = ['en-fr', 'fr-en'];

export const SCOPES = ['missing', 'all'];

export const ACTIVE_STATUSES = ['queued', 'running'];

export const isActive = (job) => ACTIVE_STATUSES.includes(job?.status);

export const hasFailures = (job) => job.failedProductIds.length > 0 || job.failedNameCount > 0;

export function languagesOf(direction) {
  const [source, target] = direction.split('-');
  return { source, target };
}
