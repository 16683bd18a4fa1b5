import { StyleSheet, View } from 'react-native';
import { ActivityProvider } from './activity/ActivityProvider.js';
import { ControlsGuide } from './controls/ControlsGuide.js';
import { SessionControls } from './controls/SessionControls.js';
import { useCameraGesture } from './controls/useCameraGesture.js';
import { ListBackdrop } from './listView/ListBackdrop.js';
import { ListPanel } from './listView/ListPanel.js';
import { useSimulationTimer } from './renderer/useFrameLoop.js';
import { SessionScene } from './SessionScene.js';
import { selectIsJoined } from './state/selectors.js';
import { useViewMode } from './ViewModeProvider.js';
import { useWorld, useWorldSelector } from './worldContext.js';
import { useIsWorldCovered, useIsWorldVisible } from './worldVisibility.js';

/** The live session in 3D or as a list. The controls stay mounted, so switching keeps their state. */
export function SessionView() {
  const world = useWorld();
  const { isListView } = useViewMode();
  const isJoined = useWorldSelector(selectIsJoined);
  const isCovered = useIsWorldCovered();
  const isSceneDrawn = useIsWorldVisible() && !isListView;
  const cameraGesture = useCameraGesture();
  useSimulationTimer(world, isJoined && !isSceneDrawn);

  return (
    <ActivityProvider>
      <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
        {isListView ? <ListBackdrop /> : <SessionScene cameraGesture={cameraGesture} />}
        <SessionControls cameraGesture={cameraGesture} panel={isListView && <ListPanel />} />
        {!isListView && <ControlsGuide />}
      </View>
    </ActivityProvider>
  );
}
