import { isEventHost } from '@rotunda/protocol/events.js';
import { isFuture } from 'date-fns/isFuture';
import { useCurrentUser } from '../../../data/currentUser.js';
import { Grid } from '../../ui/Grid.js';
import { Text } from '../../ui/Text.js';
import { GUEST_PRIVACY_NOTICE, isEventCurrent } from '../eventText.js';
import { InviteGuestsButton } from '../guests/InviteGuestsButton.js';
import { JoinEventButton } from '../JoinEventButton.js';
import { RsvpButton } from '../RsvpButton.js';

function HostActions({ event }) {
  if (event.state === 'cancelled') return null;
  if (event.state === 'ended') {
    return (
      <JoinEventButton
        variant="outline"
        event={event}
        label={isFuture(event.endsAt) ? 'Reopen' : 'Enter'}
      />
    );
  }
  const isLive = event.state === 'live';
  return (
    <Grid>
      <InviteGuestsButton variant={isLive ? 'outline' : 'primary'} event={event} />
      <JoinEventButton
        variant={isLive ? 'primary' : 'outline'}
        event={event}
        label={isLive ? 'Join' : 'Rehearse'}
      />
    </Grid>
  );
}

function GuestActions({ event, inviteToken }) {
  if (!isEventCurrent(event)) return null;
  const isLive = event.state === 'live';
  return (
    <>
      <Text variant="metadata" align="center">
        {GUEST_PRIVACY_NOTICE}
      </Text>
      <Grid columnCount={isLive && event.isGoing ? 2 : 1}>
        {(!isLive || event.isGoing) && <RsvpButton event={event} inviteToken={inviteToken} />}
        {isLive && <JoinEventButton event={event} inviteToken={inviteToken} />}
      </Grid>
    </>
  );
}

export function EventFooter({ event, inviteToken }) {
  const isHost = isEventHost(useCurrentUser(), event);
  return isHost ? (
    <HostActions event={event} />
  ) : (
    <GuestActions event={event} inviteToken={inviteToken} />
  );
}
