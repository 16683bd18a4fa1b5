import { ExtensionPoint } from '../../world/ExtensionPoint.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { useWorldSheet } from '../../world/WorldSheetProvider.js';
import { selectCanLoadContent } from '../selectors.js';
import { StreamSheet } from './StreamSheet.js';
import { StreamViewer } from './StreamViewer.js';

/** The StreamViewer of a live session. It keeps the microphone button and the session's badges. */
export function SessionStreamViewer() {
  const { openSheet } = useWorldSheet();
  const canLoadContent = useWorldSelector(selectCanLoadContent);
  const openStreamSheet = (screen) => openSheet(StreamSheet, { initialScreenId: screen.id });
  return (
    <StreamViewer
      badges={<ExtensionPoint name="subtitleBadges" />}
      actions={<ExtensionPoint name="primaryActions" />}
      onIdleScreenTap={canLoadContent ? openStreamSheet : undefined}
    />
  );
}
