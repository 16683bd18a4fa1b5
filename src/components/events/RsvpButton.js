import { Button } from '../ui/Button.js';
import { isEventFull } from './eventText.js';
import { useRsvp } from './useRsvp.js';

/** RSVPs, or cancels the user's RSVP. `pill` is the compact form for a row. */
export function RsvpButton({ event, inviteToken, pill = false }) {
  const { confirmRsvp, confirmRsvpCancellation, isPending } = useRsvp(event, inviteToken);

  if (event.isGoing) {
    const appearance = pill
      ? {
          variant: 'success',
          icon: 'check',
          label: 'Going',
          accessibilityLabel: `Going to ${event.title}`,
        }
      : { variant: 'outline', label: 'Cancel RSVP' };
    return (
      <Button pill={pill} loading={isPending} onPress={confirmRsvpCancellation} {...appearance} />
    );
  }
  if (isEventFull(event)) {
    return <Button disabled pill={pill} label={pill ? 'Full' : 'This event is full'} />;
  }
  return (
    <Button
      pill={pill}
      variant={pill ? 'tint' : 'primary'}
      label="RSVP"
      accessibilityLabel={`RSVP to ${event.title}`}
      loading={isPending}
      onPress={confirmRsvp}
    />
  );
}
