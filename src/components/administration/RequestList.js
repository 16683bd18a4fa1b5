import { EmptyState } from '../ui/EmptyState.js';
import { PagedList } from '../ui/PagedList.js';

/** A queue of RequestCards. */
export function RequestList({
  query,
  renderItem,
  errorTitle = "The requests didn't load",
  emptyTitle,
  emptyMessage,
}) {
  return (
    <PagedList
      query={query}
      grouped={false}
      renderItem={renderItem}
      errorTitle={errorTitle}
      empty={
        <EmptyState icon="check-all" tone="success" title={emptyTitle} message={emptyMessage} />
      }
    />
  );
}
