import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/failures';
import { useOnline } from '../../services/connection';
import { EmptyState } from './EmptyState';
import { ErrorNotice, ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

/** Old content outlives a failed refresh, but not the server saying that it is gone or private. */
export const hasContent = ({ data, error }) => data !== undefined && !isRefusal(error);

/** What stands in for a query that has nothing to show: offline, failed or loading. */
export function QueryPlaceholder({ query, skeleton = <SkeletonList />, notFound }) {
  const { t } = useTranslation();
  if (query.isPaused && !isRefusal(query.error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('offline.notSavedTitle')}
        message={t('offline.notSaved')}
      />
    );
  }
  if (!query.error) return skeleton;
  if (query.error.status === 404 && notFound) return notFound;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}

export function RefreshFailure({ query }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (!isOnline || !query.isRefetchError || query.isFetching || !hasContent(query)) return null;
  return (
    <ErrorNotice
      tone="warning"
      title={t('refreshFailed')}
      error={query.error}
      onRetry={query.refetch}
    />
  );
}

/** Draws `children(data)` once a query has data, and its loading, offline or error state before. */
export function QueryState({ query, children, ...placeholders }) {
  if (!hasContent(query)) return <QueryPlaceholder query={query} {...placeholders} />;
  return (
    <>
      <RefreshFailure query={query} />
      {children(query.data)}
    </>
  );
}
