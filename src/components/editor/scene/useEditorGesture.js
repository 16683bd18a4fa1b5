import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { playHaptic } from '../../ui/haptics.js';
import { useWorld } from '../../world/worldContext.js';
import { pickItem } from '../draft/itemGeometry.js';
import { useEditor } from '../editorContext.js';
import { findPlanePoint, panCamera } from './editorCamera.js';
import { getMoveChanges, getRotationChanges, getScaleChanges } from './itemTransforms.js';

const TAP_SLOP = 8;
const RADIANS_PER_POINT = 0.005;

/**
 * A tap selects. A touch that starts on the selected item drags, scales and rotates it. Any other
 * touch moves the camera: one finger pans, and two fingers orbit, zoom and rotate.
 */
export function useEditorGesture(steps) {
  const world = useWorld();
  const { orbit, setOrbit, createRaycaster, projectPoint } = world.cameraRig;
  const {
    positionedItems,
    selectedItem,
    resources,
    templateArea,
    selectItem,
    previewItem,
    commitPreview,
  } = useEditor();
  /** The item as it was when the touch began, and the viewport offset from the touch to its base. */
  const drag = useRef(null);

  function beginDrag({ x, y }) {
    const item = selectedItem && pickItem(createRaycaster(x, y).ray, [selectedItem], resources);
    if (!item) return;
    const floorHeight = item.y - (item.elevation ?? 0);
    const base = projectPoint(item.x, floorHeight, item.z) ?? { x, y };
    drag.current = {
      item,
      floorHeight,
      offsetX: base.x - x,
      offsetY: base.y - y,
      isMultiTouch: false,
    };
  }

  function moveItem({ x, y, numberOfPointers }) {
    const { floorHeight, offsetX, offsetY } = drag.current;
    // The average touch position jumps when a finger is added or lifted.
    drag.current.isMultiTouch ||= numberOfPointers > 1;
    const point = findPlanePoint(world, { x: x + offsetX, y: y + offsetY }, floorHeight);
    if (point && !drag.current.isMultiTouch) {
      previewItem(getMoveChanges(point, steps, templateArea));
    }
  }

  function handlePan(event) {
    if (drag.current) moveItem(event);
    else if (event.numberOfPointers === 1) panCamera(world, event);
    else {
      setOrbit({
        yaw: orbit.yaw - event.changeX * RADIANS_PER_POINT,
        pitch: orbit.pitch + event.changeY * RADIANS_PER_POINT,
      });
    }
  }

  function handlePinch({ scale, scaleChange }) {
    if (drag.current) previewItem(getScaleChanges(drag.current.item, scale, steps, resources));
    else setOrbit({ distance: orbit.distance / scaleChange });
  }

  function handleRotation({ rotation, rotationChange }) {
    if (drag.current) previewItem(getRotationChanges(drag.current.item, -rotation, steps));
    else setOrbit({ yaw: orbit.yaw + rotationChange });
  }

  function endDrag() {
    if (drag.current) commitPreview();
    drag.current = null;
  }

  function handleTap({ x, y }) {
    const item = pickItem(createRaycaster(x, y).ray, positionedItems, resources);
    if (item) playHaptic('selection');
    selectItem(item?.id ?? null);
  }

  const transformGesture = useSimultaneousGestures(
    usePanGesture({
      runOnJS: true,
      averageTouches: true,
      minDistance: TAP_SLOP,
      onBegin: beginDrag,
      onUpdate: handlePan,
      onFinalize: endDrag,
    }),
    usePinchGesture({ runOnJS: true, onUpdate: handlePinch }),
    useRotationGesture({ runOnJS: true, onUpdate: handleRotation }),
  );
  const tapGesture = useTapGesture({ runOnJS: true, maxDistance: TAP_SLOP, onActivate: handleTap });
  return useCompetingGestures(transformGesture, tapGesture);
}
