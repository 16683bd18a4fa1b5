import { useNextOccurrenceQuery } from '../components/events/api.js';
import { EventForm } from '../components/events/form/EventForm.js';
import { getFormValues } from '../components/events/form/eventFormValues.js';
import { DetailSkeleton } from '../components/ui/DetailSkeleton.js';
import { QueryState } from '../components/ui/QueryState.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function DuplicateEventScreen({ route }) {
  const { event } = route.params;
  const query = useNextOccurrenceQuery(event.id);
  return (
    <StackScreen title="Duplicate event" subtitle="The guest list starts empty" scroll={false}>
      <QueryState query={query} skeleton={<DetailSkeleton />} errorTitle="The event didn't load">
        {(period) => <EventForm initialValues={getFormValues({ ...event, ...period })} />}
      </QueryState>
    </StackScreen>
  );
}
