import { EventForm } from '../components/events/form/EventForm.js';
import { getFormValues } from '../components/events/form/eventFormValues.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function EditEventScreen({ route }) {
  const { event } = route.params;
  return (
    <StackScreen title="Edit event" subtitle="Your guests' calendars are updated" scroll={false}>
      <EventForm initialValues={getFormValues(event)} editedEvent={event} />
    </StackScreen>
  );
}
