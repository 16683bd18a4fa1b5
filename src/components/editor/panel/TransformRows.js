import {
  ELEVATION_RANGE,
  REGION_SIZE_RANGE,
  getScaleRange,
} from '@rotunda/protocol/locationDrafts.js';
import { StyleSheet, View } from 'react-native';
import { MathUtils } from 'three';
import { colors, spacing } from '../../../global/theme.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { Stepper } from '../../ui/Stepper.js';
import { useWorld } from '../../world/worldContext.js';
import { RIGHT_ANGLE_DEGREES, clampToRange, roundToStep, roundYaw } from '../draft/itemGeometry.js';
import { useEditor } from '../editorContext.js';
import { formatMeters } from '../itemText.js';
import { getMoveChanges } from '../scene/itemTransforms.js';

// Each row takes `{ item, steps, onChange }` and calls `onChange` with the changed fields.

const FULL_TURN_DEGREES = 360;
const MOVE_DIRECTIONS = [
  { label: 'Move left', icon: 'arrow-left', angle: Math.PI / 2 },
  { label: 'Move away', icon: 'arrow-up', angle: 0 },
  { label: 'Move closer', icon: 'arrow-down', angle: Math.PI },
  { label: 'Move right', icon: 'arrow-right', angle: -Math.PI / 2 },
];

function StepperRow({ icon, title, valueText, value, step, range, onChange }) {
  const stepper = (
    <Stepper
      label={title.toLowerCase()}
      showValue={false}
      formatValue={() => valueText}
      value={value}
      step={step}
      {...range}
      onChange={(nextValue) => onChange(clampToRange(roundToStep(nextValue, step), range))}
    />
  );
  return <ListRow icon={icon} title={title} subtitle={valueText} trailing={stepper} />;
}

export function RotationRow({ item, steps, onChange }) {
  const degrees = MathUtils.euclideanModulo(
    Math.round(MathUtils.radToDeg(item.yaw)),
    FULL_TURN_DEGREES,
  );
  return (
    <StepperRow
      icon="rotate-left"
      title="Rotation"
      valueText={`${degrees}°`}
      value={degrees}
      step={steps.degrees}
      range={{ min: -Infinity, max: Infinity }}
      onChange={(value) => onChange({ yaw: roundYaw(MathUtils.degToRad(value), steps.degrees) })}
    />
  );
}

export function ScaleRow({ item, steps, onChange }) {
  const { resources } = useEditor();
  return (
    <StepperRow
      icon="arrow-expand-all"
      title="Size"
      valueText={`${Math.round(item.scale * 100)}%`}
      value={item.scale}
      step={steps.scale}
      range={getScaleRange(item, resources)}
      onChange={(scale) => onChange({ scale })}
    />
  );
}

export function ElevationRow({ item, steps, onChange }) {
  return (
    <StepperRow
      icon="arrow-expand-up"
      title="Height"
      valueText={item.elevation === 0 ? 'On the floor' : `${formatMeters(item.elevation)} up`}
      value={item.elevation}
      step={steps.position}
      range={ELEVATION_RANGE}
      onChange={(elevation) => onChange({ elevation })}
    />
  );
}

export function RegionSizeRow({ item, steps, onChange }) {
  function resizeRegion(width) {
    const depth = roundToStep(item.depth + width - item.width, steps.size);
    onChange({ width, depth: clampToRange(depth, REGION_SIZE_RANGE) });
  }

  return (
    <StepperRow
      icon="arrow-expand-all"
      title="Size"
      valueText={formatMeters(item.width, item.depth)}
      value={item.width}
      step={steps.size}
      range={REGION_SIZE_RANGE}
      onChange={resizeRegion}
    />
  );
}

export function RegionLengthRow({ item, steps, onChange }) {
  return (
    <StepperRow
      icon="arrow-expand-vertical"
      title="Length"
      valueText={formatMeters(item.depth)}
      value={item.depth}
      step={steps.size}
      range={REGION_SIZE_RANGE}
      onChange={(depth) => onChange({ depth })}
    />
  );
}

/** Moves the item one step along the grid axis that is nearest to each direction of the view. */
export function PositionRow({ item, steps, onChange }) {
  const { cameraRig } = useWorld();
  const { templateArea } = useEditor();

  function moveItem(angle) {
    const heading = roundYaw(cameraRig.orbit.yaw + angle, RIGHT_ANGLE_DEGREES);
    const point = {
      x: item.x + Math.sin(heading) * steps.position,
      z: item.z + Math.cos(heading) * steps.position,
    };
    onChange(getMoveChanges(point, steps, templateArea));
  }

  const buttons = (
    <View style={styles.buttons}>
      {MOVE_DIRECTIONS.map(({ label, icon, angle }) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          color={colors.actionText}
          onPress={() => moveItem(angle)}
        />
      ))}
    </View>
  );
  return <ListRow icon="cursor-move" title="Move" trailing={buttons} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginHorizontal: -spacing.tiny },
});
