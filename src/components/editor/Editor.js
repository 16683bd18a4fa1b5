import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetHost } from '../ui/SheetHost.js';
import { useIsLandscape } from '../ui/useIsLandscape.js';
import { useCameraGesture } from '../world/controls/useCameraGesture.js';
import { WorldRenderer } from '../world/renderer/WorldRenderer.js';
import { WorldContext } from '../world/worldContext.js';
import { EditingControls } from './controls/EditingControls.js';
import { WalkThroughControls } from './controls/WalkThroughControls.js';
import { FINE_STEPS, SNAP_STEPS } from './draft/itemGeometry.js';
import { useEditorState } from './draft/useEditorState.js';
import { EditorContext, useEditor } from './editorContext.js';
import { EditorPanel } from './panel/EditorPanel.js';
import { CoverCamera } from './scene/CoverCamera.js';
import { ItemMarkers } from './scene/ItemMarkers.js';
import { SelectionLabel } from './scene/SelectionLabel.js';
import { useDraftWorld } from './scene/useDraftWorld.js';
import { useEditorGesture } from './scene/useEditorGesture.js';

/** @param {{ sources: object }} props `sources` is the data of `useEditorSources`. */
export function Editor({ sources }) {
  const [isWalking, setIsWalking] = useState(false);
  const editor = useEditorState(sources);
  const world = useDraftWorld(editor, isWalking);
  return (
    <EditorContext value={editor}>
      <WorldContext value={world}>
        <SheetHost>
          <EditorView isWalking={isWalking} onWalkingChange={setIsWalking} />
        </SheetHost>
      </WorldContext>
    </EditorContext>
  );
}

function EditorView({ isWalking, onWalkingChange }) {
  const { positionedItems, selectedItem, resources } = useEditor();
  const [isSnapping, setIsSnapping] = useState(true);
  const steps = isSnapping ? SNAP_STEPS : FINE_STEPS;
  const editorGesture = useEditorGesture(steps);
  const cameraGesture = useCameraGesture();
  const coverCamera = useRef(null);
  const isLandscape = useIsLandscape();

  return (
    <View style={[StyleSheet.absoluteFill, isLandscape && styles.landscape]}>
      <View style={styles.scene}>
        <WorldRenderer
          gesture={isWalking ? cameraGesture : editorGesture}
          overlay={
            !isWalking &&
            selectedItem && (
              <SelectionLabel key={selectedItem.id} item={selectedItem} resources={resources} />
            )
          }
        >
          <CoverCamera ref={coverCamera}>
            {!isWalking && (
              <ItemMarkers
                items={positionedItems}
                selectedItem={selectedItem}
                resources={resources}
              />
            )}
          </CoverCamera>
        </WorldRenderer>
        {isWalking ? (
          <WalkThroughControls
            cameraGesture={cameraGesture}
            onExit={() => onWalkingChange(false)}
          />
        ) : (
          <EditingControls
            isLandscape={isLandscape}
            isSnapping={isSnapping}
            onSnappingChange={setIsSnapping}
            onWalk={() => onWalkingChange(true)}
            captureCover={() => coverCamera.current?.captureCover() ?? null}
          />
        )}
      </View>
      {!isWalking && <EditorPanel isLandscape={isLandscape} steps={steps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row' },
  scene: { flex: 1 },
});
