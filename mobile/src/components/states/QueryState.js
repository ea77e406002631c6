import { useIsOnline } from '../../api';
import { ErrorState, OfflineState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/**
 * Renders `children(data)` whenever `query` has data, even after a failed refetch. Until then it
 * renders the offline state, the error with Retry, or `skeleton`.
 */
export function QueryState({ query, skeleton = <SkeletonList />, children }) {
  const isOnline = useIsOnline();
  // A 404 means that the record is now hidden from this user, so its cached copy is not shown.
  if (query.error?.status === 404) return <ErrorState error={query.error} />;
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <OfflineState />;
  if (query.isError && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
