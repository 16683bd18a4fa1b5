import { SpeechBubble } from '../world/renderer/SpeechBubble.js';
import { useExchange } from './useExchange.js';

/** The prompt sheet shows the rest of a longer reply. */
const MAX_LINE_COUNT = 6;

export function CharacterBubble() {
  const exchange = useExchange();
  if (!exchange?.isBubbleShown) return null;
  return (
    <SpeechBubble
      avatarIndex={exchange.avatarIndex}
      text={exchange.text}
      numberOfLines={MAX_LINE_COUNT}
    />
  );
}
