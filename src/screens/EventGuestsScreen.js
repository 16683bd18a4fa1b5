import { isEventCurrent } from '../components/events/eventText.js';
import { GuestList } from '../components/events/guests/GuestList.js';
import { InviteGuestsButton } from '../components/events/guests/InviteGuestsButton.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function EventGuestsScreen({ route }) {
  const { event } = route.params;
  return (
    <StackScreen
      title="Guest list"
      subtitle={event.title}
      scroll={false}
      footer={isEventCurrent(event) && <InviteGuestsButton event={event} />}
    >
      <GuestList event={event} />
    </StackScreen>
  );
}
