import { useIsOnline } from '../../api';
import { StackScreen } from '../layout/StackScreen';
import { ErrorState, OfflineState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/**
 * Renders `children(data)` whenever `query` has data, even after a failed refetch. Until then it
 * renders the offline state, the error with Retry, or `skeleton`.
 */
export function QueryState({ query, skeleton = <SkeletonList />, children }) {
  const isOnline = useIsOnline();
  // A 404 is final, so it takes precedence over the offline state and the skeleton.
  if (query.error?.status === 404) return <ErrorState error={query.error} />;
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <OfflineState />;
  if (query.isError && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}

/**
 * Renders `children(data)`, which returns a whole screen. Until `query` has data, a screen named
 * `title` shows its loading, error or offline state.
 */
export function QueryScreen({ title, query, skeleton, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryState query={query} skeleton={skeleton} />
    </StackScreen>
  );
}
