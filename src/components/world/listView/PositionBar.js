import { findActiveRegion } from '@rotunda/protocol/layout.js';
import { StyleSheet, View } from 'react-native';
import { formatPeople } from '../../../global/formatters.js';
import { maxFontScales, sizes, spacing } from '../../../global/theme.js';
import { Button } from '../../ui/Button.js';
import { IconTile } from '../../ui/IconTile.js';
import { Text } from '../../ui/Text.js';
import { useAnnouncement } from '../../ui/useAnnouncement.js';
import { StandButton } from '../seats/StandButton.js';
import { getPlanarDistance } from '../simulation/collisions.js';
import { selectOwnSeatId } from '../state/selectors.js';
import { useWorld } from '../worldContext.js';
import { useSampledValue } from './useSampledValue.js';
import { countListeners } from './voiceRange.js';

const STAGE_RADIUS = 2;

function describePosition({ store, movement }) {
  if (movement.getDestination()) return { icon: 'walk', title: 'Walking…', isWalking: true };
  const state = store.getState();
  const { regions, stage } = state.layout;
  const isOnStage = getPlanarDistance(stage, movement.pose) < STAGE_RADIUS;
  const region = findActiveRegion(regions, movement.pose);
  return {
    icon: selectOwnSeatId(state) ? 'seat-outline' : 'map-marker-outline',
    title: region?.name ?? (isOnStage ? 'Stage' : state.location.name),
    isWalking: false,
  };
}

function getPositionSummary(world) {
  return { ...describePosition(world), listenerCount: countListeners(world) };
}

/** Says where the user's avatar is, and how many people are in range of their voice. */
export function PositionBar() {
  const { movement } = useWorld();
  const { icon, title, isWalking, listenerCount } = useSampledValue(getPositionSummary);
  const listeners = listenerCount === 0 ? 'Nobody' : formatPeople(listenerCount);
  const spokenTitle = isWalking ? title : `Your position: ${title}.`;
  const subtitle = `${listeners} in earshot`;
  useAnnouncement(spokenTitle);

  return (
    <View style={styles.bar}>
      <IconTile icon={icon} tone="brand" />
      <View accessible role="group" aria-label={`${spokenTitle} ${subtitle}`} style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.control}>
          {title}
        </Text>
        <Text variant="metadata" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.control}>
          {subtitle}
        </Text>
      </View>
      {isWalking && (
        <Button
          pill
          variant="tint"
          label="Stop"
          accessibilityLabel="Stop walking"
          onPress={movement.stopWalking}
        />
      )}
      <StandButton variant="tint" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.row + spacing.small,
    paddingHorizontal: sizes.screenPadding,
  },
  texts: { flex: 1 },
});
