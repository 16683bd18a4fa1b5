import { CHARACTER_EVENTS } from '@rotunda/protocol/characters.js';
import { useEffect } from 'react';
import { useSocketEvent } from '../../data/useSocketEvent.js';
import { selectSession } from '../world/state/selectors.js';
import { useWorld, useWorldSelector, useWorldTap } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { liveConversation } from './conversation.js';
import { PromptSheet } from './PromptSheet.js';
import { useExchange } from './useExchange.js';

const TALK_DURATION_SECONDS = 3;

/** Connects the conversation to taps, replies, the character's animation and location changes. */
export function CharacterController() {
  const { gestures } = useWorld();
  const { id: sessionId, locationId } = useWorldSelector(selectSession);
  const { openSheet } = useWorldSheet();
  const { promptId, status, avatarIndex } = useExchange() ?? {};

  useWorldTap('character', ({ character }) => openSheet(PromptSheet, { character }));
  useSocketEvent(CHARACTER_EVENTS.reply, liveConversation.applyReply);
  useEffect(() => () => liveConversation.clearExchange(), [sessionId, locationId]);
  useEffect(() => {
    if (status === 'answered') gestures.playClip(avatarIndex, 'talk', TALK_DURATION_SECONDS);
  }, [gestures, promptId, status, avatarIndex]);
  return null;
}
