import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { useEffect, useState } from 'react';
import { SpeechBubble } from '../renderer/SpeechBubble.js';
import { MAX_TAG_DISTANCE } from '../simulation/nameTagLayout.js';
import { selectParticipantByUserId } from '../state/selectors.js';
import { useWorldEvent, useWorldSelector } from '../worldContext.js';
import { useDrawer } from './DrawerProvider.js';

const BUBBLE_DURATION_MS = 6000;
const MAX_LINE_COUNT = 3;

/** Shows the newest message above its sender for a few seconds while the drawer is closed. */
export function ChatBubble() {
  const [message, setMessage] = useState(null);
  const sender = useWorldSelector(
    (state) => message && selectParticipantByUserId(state, message.senderId),
  );
  const isRemoved = useWorldSelector(
    ({ messages }) => !messages.some(({ id }) => id === message?.id),
  );
  const { openTabId } = useDrawer();
  useWorldEvent(SERVER_EVENTS.chatMessage, setMessage);

  useEffect(() => {
    if (message === null) return undefined;
    const timer = setTimeout(() => setMessage(null), BUBBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (sender === null || isRemoved || openTabId !== null) return null;
  return (
    <SpeechBubble
      key={message.id}
      avatarIndex={sender.participantIndex}
      text={message.text}
      numberOfLines={MAX_LINE_COUNT}
      maxDistance={MAX_TAG_DISTANCE}
    />
  );
}
