import { useSyncExternalStore } from 'react';
import { FIRST_CHARACTER_INDEX } from '../world/simulation/avatarPoses.js';
import { selectLayout } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { liveConversation } from './conversation.js';

/** Returns the latest Exchange with its `character` and `avatarIndex`, or null. */
export function useExchange() {
  const exchange = useSyncExternalStore(liveConversation.subscribe, liveConversation.getExchange);
  const { characters } = useWorldSelector(selectLayout);
  const characterIndex = characters.findIndex(({ id }) => id === exchange?.characterId);
  if (characterIndex === -1) return null;
  return {
    ...exchange,
    character: characters[characterIndex],
    avatarIndex: FIRST_CHARACTER_INDEX + characterIndex,
  };
}
