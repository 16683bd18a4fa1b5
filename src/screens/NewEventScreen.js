import { getDeviceTimeZone } from '../components/events/api.js';
import { EventForm } from '../components/events/form/EventForm.js';
import { getDefaultValues } from '../components/events/form/eventFormValues.js';
import { usePlazasQuery } from '../components/explore/usePlazasQuery.js';
import { DetailSkeleton } from '../components/ui/DetailSkeleton.js';
import { QueryState } from '../components/ui/QueryState.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function NewEventScreen() {
  const plazasQuery = usePlazasQuery();
  return (
    <StackScreen title="New event" subtitle="You invite guests next" scroll={false}>
      <QueryState query={plazasQuery} skeleton={<DetailSkeleton />}>
        {({ items: [plaza] }) => (
          <EventForm initialValues={getDefaultValues(new Date(), plaza, getDeviceTimeZone())} />
        )}
      </QueryState>
    </StackScreen>
  );
}
