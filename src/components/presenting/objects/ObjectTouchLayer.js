import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { intersectBox } from '../../world/simulation/picking.js';
import {
  useWorld,
  useWorldSelector,
  useWorldTap,
  useWorldTapTargets,
} from '../../world/worldContext.js';
import { setSelectedObject } from '../presentingSlices.js';
import { getContentSize } from '../scene/contentSize.js';
import { selectPlacedObjects, selectSelectedObject } from '../selectors.js';
import { dragTransform, rotateTransform, scaleTransform } from './objectTransforms.js';
import { useObjectActions } from './useObjectActions.js';
import { useTransformEditor } from './useTransformEditor.js';

const TARGET_KIND = 'placedObject';
/** Metres. A smaller object would be hard to tap. */
const MIN_TARGET_LENGTH = 0.5;

/** A tap edits the object or, for a viewer who may not move it, opens it full screen. */
const TapTarget = memo(function TapTarget({ object }) {
  const { item, canTransform, editObject, openObject } = useObjectActions(object);
  const { width, height, depth } = getContentSize(item, object.scale);
  const size = {
    width: Math.max(width, MIN_TARGET_LENGTH),
    height: Math.max(height, MIN_TARGET_LENGTH),
    depth: Math.max(depth, MIN_TARGET_LENGTH),
  };
  useWorldTapTargets(({ ray }) => [
    {
      kind: TARGET_KIND,
      distance: intersectBox(ray, object, size),
      onTap: canTransform ? editObject : openObject,
    },
  ]);
  return null;
});

/** Covers the camera's gestures: drag moves the selected object, pinch scales it and twist turns it. */
const TransformGestureArea = memo(function TransformGestureArea() {
  const world = useWorld();
  const editTransform = useTransformEditor();

  const dragGesture = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    onUpdate: (change) => editTransform((transform) => dragTransform(world, transform, change)),
  });
  const pinchGesture = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) =>
      editTransform((transform) => scaleTransform(transform, scaleChange)),
  });
  const twistGesture = useRotationGesture({
    runOnJS: true,
    onUpdate: ({ rotationChange }) =>
      editTransform((transform) => rotateTransform(transform, -rotationChange)),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: ({ x, y }) => {
      const target = world.taps.pickTargets(x, y).find(({ kind }) => kind === TARGET_KIND);
      if (target) target.onTap();
      else setSelectedObject(world, null);
    },
  });
  const transformGesture = useSimultaneousGestures(dragGesture, pinchGesture, twistGesture);
  const gesture = useCompetingGestures(transformGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

/** An overlay that handles touches on placed objects. */
export function ObjectTouchLayer() {
  const objects = useWorldSelector(selectPlacedObjects);
  const isEditing = useWorldSelector(selectSelectedObject) !== null;
  useWorldTap(TARGET_KIND, ({ onTap }) => onTap());
  return (
    <>
      {objects.map((object) => (
        <TapTarget key={object.id} object={object} />
      ))}
      {isEditing && <TransformGestureArea />}
    </>
  );
}
