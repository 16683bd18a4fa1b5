import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../../global/theme.js';
import { useIsScreenFocused } from '../../../global/useIsScreenFocused.js';
import { IconButton } from '../../ui/IconButton.js';
import { useBackButton } from '../../ui/useBackButton.js';
import { WorldCard, WorldCardLabel } from '../../world/controls/WorldCard.js';
import { useWorld, useWorldSelector } from '../../world/worldContext.js';
import { setSelectedObject } from '../presentingSlices.js';
import { selectSelectedObject } from '../selectors.js';
import {
  findPlacementPose,
  liftTransform,
  rotateTransform,
  scaleTransform,
} from './objectTransforms.js';
import { useObjectActions } from './useObjectActions.js';
import { useTransformEditor } from './useTransformEditor.js';

const ROTATION_STEP = Math.PI / 12;
const SCALE_STEP = 1.25;
const LIFT_STEP = 0.2;

/** The button equivalents of the gestures. */
const TransformButtons = memo(function TransformButtons({ item }) {
  const world = useWorld();
  const editTransform = useTransformEditor();
  const buttons = [
    ['Turn left', 'rotate-left', (object) => rotateTransform(object, ROTATION_STEP)],
    ['Turn right', 'rotate-right', (object) => rotateTransform(object, -ROTATION_STEP)],
    ['Make smaller', 'arrow-collapse', (object) => scaleTransform(object, 1 / SCALE_STEP)],
    ['Make larger', 'arrow-expand', (object) => scaleTransform(object, SCALE_STEP)],
    ['Lower', 'arrow-collapse-down', (object) => liftTransform(world, object, -LIFT_STEP)],
    ['Raise', 'arrow-expand-up', (object) => liftTransform(world, object, LIFT_STEP)],
    [
      'Bring to me',
      'account-arrow-left-outline',
      (object) => ({ ...object, ...findPlacementPose(world, item, object.id) }),
    ],
  ];
  return (
    <View style={styles.buttons}>
      {buttons.map(([label, icon, getNextTransform]) => (
        <IconButton
          key={label}
          variant="onBrand"
          icon={icon}
          label={label}
          onPress={() => editTransform(getNextTransform)}
        />
      ))}
    </View>
  );
});

function SelectedObjectPanel({ object }) {
  const world = useWorld();
  const { item, title, icon, removeObject } = useObjectActions(object);
  const finishEditing = () => setSelectedObject(world, null);
  useBackButton(useIsScreenFocused(), finishEditing);

  return (
    <WorldCard role="toolbar" aria-label={`Arrange ${title}`} style={styles.panel}>
      <View style={styles.header}>
        <WorldCardLabel icon={icon} title={title} subtitle="Drag, pinch or twist" />
        <IconButton variant="onBrand" icon="delete-outline" label="Remove" onPress={removeObject} />
        <IconButton variant="onBrand" icon="check-circle" label="Done" onPress={finishEditing} />
      </View>
      <TransformButtons item={item} />
    </WorldCard>
  );
}

/** A banner with the controls of the object that the viewer is editing. */
export function ObjectPanel() {
  const object = useWorldSelector(selectSelectedObject);
  return object && <SelectedObjectPanel object={object} />;
}

const styles = StyleSheet.create({
  // One line on a tablet, and two on a phone.
  panel: { flexWrap: 'wrap' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    width: 5 * sizes.worldControl,
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', flexGrow: 1 },
});
