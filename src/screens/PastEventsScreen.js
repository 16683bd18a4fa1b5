import { useEventsQuery } from '../components/events/api.js';
import { EventRow } from '../components/events/EventRow.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PagedList } from '../components/ui/PagedList.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function PastEventsScreen() {
  const query = useEventsQuery('past');
  return (
    <StackScreen title="Past events" scroll={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <EventRow event={item} />}
        errorTitle="The events didn't load"
        empty={
          <EmptyState
            icon="history"
            title="No past events"
            message="Events that you host or RSVP to move here when they end."
          />
        }
      />
    </StackScreen>
  );
}
