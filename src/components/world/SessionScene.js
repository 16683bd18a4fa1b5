import { ExtensionPoint } from './ExtensionPoint.js';
import { ParticipantSheet } from './people/ParticipantSheet.js';
import { WorldRenderer } from './renderer/WorldRenderer.js';
import { useSeatActions } from './seats/useSeatActions.js';
import { selectIsJoined } from './state/selectors.js';
import { usePortalTriggers } from './usePortals.js';
import { useViewMode } from './ViewModeProvider.js';
import { useWorld, useWorldSelector, useWorldTap } from './worldContext.js';
import { useWorldSheet } from './WorldSheetProvider.js';

/** The 3D scene of the live session, and what taps on it do. */
export function SessionScene({ cameraGesture }) {
  const { movement } = useWorld();
  const isJoined = useWorldSelector(selectIsJoined);
  const { reportGraphicsFailure } = useViewMode();
  const { openSheet } = useWorldSheet();
  const { walkToSeat } = useSeatActions();

  usePortalTriggers();
  useWorldTap('floor', ({ point }) => movement.walkTowards(point));
  useWorldTap('seat', ({ seat }) => walkToSeat(seat));
  useWorldTap('participant', ({ participant }) =>
    openSheet(ParticipantSheet, { userId: participant.userId }),
  );

  return (
    <WorldRenderer
      gesture={cameraGesture}
      isFrozen={!isJoined}
      onGraphicsError={reportGraphicsFailure}
      underlay={<ExtensionPoint name="underlays" />}
      overlay={<ExtensionPoint name="overlays" />}
    >
      <ExtensionPoint name="sceneLayers" />
    </WorldRenderer>
  );
}
