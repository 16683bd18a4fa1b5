import { useCurrentUser } from '../../../data/currentUser.js';
import { EmptyState } from '../../ui/EmptyState.js';

export function EventNotFound() {
  const { email } = useCurrentUser();
  return (
    <EmptyState
      icon="calendar-question"
      tone="neutral"
      title="We couldn't find that event"
      message={`You're signed in as ${email}. Ask the organiser to invite this address, or to send you a new link.`}
    />
  );
}
