import { selectOpenPoll } from '../facilitation/selectors.js';
import { POLLS_TAB_ID } from '../facilitation/tabIds.js';
import { useDrawer } from '../world/chat/DrawerProvider.js';
import { MenuTile } from '../world/menu/MenuTile.js';
import { selectHasHostRights } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { NewPollSheet } from './NewPollSheet.js';

/** Starts a poll, or shows the one that is open. */
export function PollTile() {
  const hasOpenPoll = useWorldSelector(selectOpenPoll) !== null;
  const { openSheet } = useWorldSheet();
  const { openDrawer } = useDrawer();
  if (!useWorldSelector(selectHasHostRights)) return null;
  return (
    <MenuTile
      icon="poll"
      label="Poll"
      onPress={() => (hasOpenPoll ? openDrawer(POLLS_TAB_ID) : openSheet(NewPollSheet))}
    />
  );
}
