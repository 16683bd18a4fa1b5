import { FACILITATION_CLIENT_EVENTS } from '@rotunda/protocol/facilitation.js';
import { colors, sizes } from '../../global/theme.js';
import { selectHandQueue, selectOwnQueueIndex } from '../facilitation/selectors.js';
import { playHaptic } from '../ui/haptics.js';
import { IconButton } from '../ui/IconButton.js';
import { selectHasHostRights } from '../world/state/selectors.js';
import { useSessionRequest } from '../world/useSessionRequest.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { HandQueueSheet } from './HandQueueSheet.js';

/** Raises the user's hand. For a host, it opens the queue. */
export function HandButton() {
  return useWorldSelector(selectHasHostRights) ? <HandQueueButton /> : <OwnHandButton />;
}

function OwnHandButton() {
  const isRaised = useWorldSelector(selectOwnQueueIndex) >= 0;
  const sendRequest = useSessionRequest();

  function toggleHand() {
    playHaptic('selection');
    sendRequest(FACILITATION_CLIENT_EVENTS.handSet, { isRaised: !isRaised });
  }

  return isRaised ? (
    <IconButton
      variant="light"
      icon="hand-back-right"
      color={colors.warning}
      size={sizes.worldControl}
      label="Lower hand"
      onPress={toggleHand}
    />
  ) : (
    <IconButton
      variant="world"
      icon="hand-back-right-outline"
      label="Raise hand"
      onPress={toggleHand}
    />
  );
}

function HandQueueButton() {
  const queue = useWorldSelector(selectHandQueue);
  const { openSheet } = useWorldSheet();
  return (
    <IconButton
      variant="world"
      icon="hand-back-right-outline"
      label="Raised hands"
      badgeCount={queue.length}
      onPress={() => openSheet(HandQueueSheet)}
    />
  );
}
