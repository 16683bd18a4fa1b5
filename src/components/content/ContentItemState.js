import { EmptyState } from '../ui/EmptyState.js';
import { QueryState } from '../ui/QueryState.js';

/** Shows why `useContentItem` has no item: it is loading, the request failed, or access is missing. */
export function ContentItemState({ query, skeleton }) {
  if (query.error?.code === 'not_found' || (query.data && query.data.state !== 'ready')) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title="This item isn't available"
        message="It may have been deleted, or it isn't shared with you."
      />
    );
  }
  return <QueryState query={query} errorTitle="This item didn't load" skeleton={skeleton} />;
}
