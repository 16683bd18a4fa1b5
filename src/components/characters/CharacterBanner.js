import { Banner } from '../ui/Banner.js';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { PromptSheet } from './PromptSheet.js';
import { useExchange } from './useExchange.js';

const TEXTS_BY_STATUS = {
  thinking: { outcome: 'is looking that up…', actionLabel: 'Open' },
  answered: { outcome: 'replied to you.', actionLabel: 'Open' },
  timedOut: { outcome: "didn't reply in time.", actionLabel: 'Ask again' },
};

/** Accompanies the bubble, which takes no touches and can be out of view. */
export function CharacterBanner() {
  const exchange = useExchange();
  const { openSheet } = useWorldSheet();
  useAnnouncement(exchange?.text);
  if (!exchange?.isBubbleShown) return null;

  const { character, status } = exchange;
  const { outcome, actionLabel } = TEXTS_BY_STATUS[status];
  return (
    <Banner
      floating
      tone="brand"
      icon="creation"
      message={`${character.name} (AI) ${outcome}`}
      actionLabel={actionLabel}
      onAction={() => openSheet(PromptSheet, { character })}
    />
  );
}
