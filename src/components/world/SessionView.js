import { StyleSheet, View } from 'react-native';
import { selectOpenStream } from '../presenting/selectors.js';
import { SessionControls } from './controls/SessionControls.js';
import { useCameraGesture } from './controls/useCameraGesture.js';
import { ExtensionPoint } from './ExtensionPoint.js';
import { ParticipantSheet } from './people/ParticipantSheet.js';
import { WorldRenderer } from './renderer/WorldRenderer.js';
import { useSeatActions } from './seats/useSeatActions.js';
import { selectIsJoined } from './state/selectors.js';
import { usePortals } from './usePortals.js';
import { useWorld, useWorldSelector, useWorldTap } from './worldContext.js';
import { useWorldSheet } from './WorldSheetProvider.js';

/** The 3D view of the live session, with its controls. */
export function SessionView() {
  const { movement } = useWorld();
  const isJoined = useWorldSelector(selectIsJoined);
  const isCovered = useWorldSelector(selectOpenStream) !== null;
  const cameraGesture = useCameraGesture();
  const { openSheet } = useWorldSheet();
  const { walkToSeat } = useSeatActions();

  usePortals();
  useWorldTap('floor', ({ point }) => movement.walkTowards(point));
  useWorldTap('seat', ({ seat }) => walkToSeat(seat));
  useWorldTap('participant', ({ participant }) =>
    openSheet(ParticipantSheet, { userId: participant.userId }),
  );

  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      <WorldRenderer
        gesture={cameraGesture}
        isFrozen={!isJoined || isCovered}
        underlay={<ExtensionPoint name="underlays" />}
        overlay={<ExtensionPoint name="overlays" />}
      >
        <ExtensionPoint name="sceneLayers" />
      </WorldRenderer>
      <SessionControls cameraGesture={cameraGesture} />
    </View>
  );
}
