import { EmptyState } from '../ui/EmptyState.js';
import { PagedList } from '../ui/PagedList.js';

/** A queue of RequestCards. */
export function RequestList({ query, renderItem, emptyTitle, emptyMessage }) {
  return (
    <PagedList
      query={query}
      grouped={false}
      renderItem={renderItem}
      errorTitle="The requests didn't load"
      empty={
        <EmptyState icon="check-all" tone="success" title={emptyTitle} message={emptyMessage} />
      }
    />
  );
}
