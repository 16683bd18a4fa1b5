import { FACILITATION_CLIENT_EVENTS } from '@rotunda/protocol/facilitation.js';
import { CLIENT_EVENTS, SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { useState } from 'react';
import { IconButton } from '../../ui/IconButton.js';
import { useUnsavedChangesGuard } from '../../ui/useUnsavedChangesGuard.js';
import { LOCAL_EVENTS } from '../state/coreSlices.js';
import { selectIsJoined, selectOwnParticipant } from '../state/selectors.js';
import { useWorldEvent, useWorldSelector } from '../worldContext.js';
import { CHAT_TAB_ID, useDrawer } from './DrawerProvider.js';
import { SessionDrawer } from './SessionDrawer.js';
import { useChatForm } from './useChatForm.js';

function useUnreadCount(isChatShown) {
  const [unreadCount, setUnreadCount] = useState(0);
  const ownUserId = useWorldSelector(selectOwnParticipant)?.userId;
  if (isChatShown && unreadCount > 0) setUnreadCount(0);

  useWorldEvent(SERVER_EVENTS.chatMessage, ({ senderId }) => {
    if (!isChatShown && senderId !== ownUserId) setUnreadCount((count) => count + 1);
  });
  useWorldEvent(LOCAL_EVENTS.reset, () => setUnreadCount(0));
  return unreadCount;
}

/** The chat button and its drawer. Unsent text survives closing the drawer. */
export function ChatControl() {
  const { openTabId, openDrawer } = useDrawer();
  const unreadCount = useUnreadCount(openTabId === CHAT_TAB_ID);
  const chatForm = useChatForm(CLIENT_EVENTS.chatSend, 'A message');
  const questionForm = useChatForm(FACILITATION_CLIENT_EVENTS.questionAsk, 'A question');
  const isJoined = useWorldSelector(selectIsJoined);
  useUnsavedChangesGuard(isJoined && (chatForm.hasText || questionForm.hasText));

  return (
    <>
      <IconButton
        variant="world"
        icon="message-text-outline"
        label="Chat"
        badgeCount={unreadCount}
        onPress={() => openDrawer(CHAT_TAB_ID)}
      />
      <SessionDrawer chatForm={chatForm} questionForm={questionForm} />
    </>
  );
}
