import { useState } from 'react';
import { invalidateResources } from '../../data/queryClient.js';
import { SessionFullSheet } from '../sessions/SessionFullSheet.js';
import { Button } from '../ui/Button.js';
import { useToast } from '../ui/useToast.js';
import { useJoinSession } from '../world/useJoinSession.js';
import { EVENTS_RESOURCE } from './api.js';

/** With `confirmJoin`, it joins only when that function resolves to true. */
export function JoinEventButton({
  event,
  inviteToken,
  confirmJoin,
  label = 'Join',
  ...buttonProps
}) {
  const { joinSession, joiningPath } = useJoinSession();
  const { showError } = useToast();
  const [isFull, setIsFull] = useState(false);
  const isJoining = joiningPath !== null;

  async function joinEvent() {
    try {
      await joinSession(`/events/${event.id}/join`, { inviteToken });
      setIsFull(false);
    } catch (error) {
      if (error.code === 'session_full') setIsFull(true);
      else showError(error);
      invalidateResources([EVENTS_RESOURCE]);
    }
  }

  async function confirmAndJoin() {
    if (!confirmJoin || (await confirmJoin(event))) await joinEvent();
  }

  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label} ${event.title}`}
        loading={isJoining}
        onPress={confirmAndJoin}
        {...buttonProps}
      />
      <SessionFullSheet
        visible={isFull}
        session={event}
        isRetrying={isJoining}
        onRetry={joinEvent}
        onClose={() => setIsFull(false)}
      />
    </>
  );
}
