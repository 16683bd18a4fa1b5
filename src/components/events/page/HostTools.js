import { useNavigation } from '@react-navigation/native';
import { isEventHost } from '@rotunda/protocol/events.js';
import { useCurrentUser } from '../../../data/currentUser.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { Section } from '../../ui/Section.js';
import { useAction } from '../../ui/useAction.js';
import { useTierGate } from '../../upgrade/useTierGate.js';
import { EVENTS_RESOURCE, cancelEvent } from '../api.js';
import { isEventCurrent } from '../eventText.js';

export function HostTools({ event }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { runAction, isPending } = useAction([EVENTS_RESOURCE]);
  const { runIfPaid, upgradeSheet } = useTierGate('Hosting an event');
  if (!isEventHost(user, event)) return null;

  const isCurrent = isEventCurrent(event);
  const openForm = (screenName) => runIfPaid(() => navigation.navigate(screenName, { event }));

  function confirmCancellation() {
    runAction({
      question: {
        title: `Cancel ${event.title}?`,
        message:
          "Your guests are told, it leaves their calendars, and anyone inside has to leave. This can't be undone.",
        confirmLabel: 'Cancel for everyone',
        cancelLabel: 'Keep the event',
        destructive: true,
      },
      sendRequest: () => cancelEvent(event.id),
      successMessage: 'Event cancelled',
    });
  }

  return (
    <Section title="Hosting">
      <ListGroup>
        {event.state !== 'upcoming' && (
          <ListRow
            icon="chart-line"
            title="Attendance report"
            subtitle="Minutes, poll results and questions"
            onPress={() => navigation.navigate('EventReport', { eventId: event.id })}
          />
        )}
        <ListRow
          icon="account-multiple-outline"
          title="Guest list"
          onPress={() => navigation.navigate('EventGuests', { event })}
        />
        {isCurrent && (
          <ListRow icon="pencil-outline" title="Edit event" onPress={() => openForm('EditEvent')} />
        )}
        <ListRow icon="content-copy" title="Duplicate" onPress={() => openForm('DuplicateEvent')} />
        {isCurrent && (
          <ListRow
            destructive
            icon="calendar-remove-outline"
            title="Cancel event"
            disabled={isPending}
            onPress={confirmCancellation}
          />
        )}
      </ListGroup>
      {upgradeSheet}
    </Section>
  );
}
