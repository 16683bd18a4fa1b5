import { isTemporaryError } from '../../data/apiError.js';
import { ErrorState } from './ErrorState.js';
import { ListSkeleton } from './ListSkeleton.js';

function hasNoItems(data) {
  return (data?.items ?? data)?.length === 0;
}

/** Cached data stays visible through a temporary failure, but not after the server refuses it. */
export function hasUsableData(query) {
  return query.data !== undefined && (!query.error || isTemporaryError(query.error));
}

/**
 * Renders the state of `query`: `skeleton`, the error or offline state with a retry button,
 * `empty`, or `children(data)`.
 */
export function QueryState({
  query,
  skeleton = <ListSkeleton />,
  empty,
  isEmpty = hasNoItems,
  errorTitle,
  offlineTitle,
  children,
}) {
  if (hasUsableData(query)) {
    return empty !== undefined && isEmpty(query.data) ? empty : children(query.data);
  }
  if (!query.error) return skeleton;
  return (
    <ErrorState
      error={query.error}
      title={errorTitle}
      offlineTitle={offlineTitle}
      retrying={query.isFetching}
      onRetry={query.refetch}
    />
  );
}
