import { ListRow } from '../ui/ListRow.js';
import { hasUsableData } from '../ui/QueryState.js';
import { useCardQuery } from './api.js';
import { ExchangeRows } from './ExchangeRows.js';

/** The contact rows of World view's participant sheet. */
export function ContactAction({ participant }) {
  const query = useCardQuery(participant.userId);
  if (hasUsableData(query)) return <ExchangeRows card={query.data} />;

  const hasFailed = Boolean(query.error) && !query.isFetching;
  return (
    <ListRow
      icon="card-account-mail-outline"
      title="Contact details"
      subtitle={hasFailed ? "Their card didn't load. Tap to try again." : 'Loading…'}
      chevron={false}
      disabled={!hasFailed}
      onPress={() => query.refetch()}
    />
  );
}
