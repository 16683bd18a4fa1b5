import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { colors, radii, shadows, sizes, spacing } from '../../global/theme.js';
import { Icon } from '../ui/Icon.js';
import { WorldAnchor } from '../world/renderer/WorldAnchor.js';
import { useWorld, useWorldFrame } from '../world/worldContext.js';
import { REACTION_STYLES } from './reactionStyles.js';
import { SYMBOL_DURATION_SECONDS } from './reactionSymbols.js';

const NAME_TAG_CLEARANCE = spacing.extraLarge;
const RISE_DISTANCE = spacing.huge;
const FADE_START_PROGRESS = 0.75;

/** Rises from an avatar's head and fades. It follows the world's clock, so a paused recording holds it. */
export const ReactionSymbol = memo(function ReactionSymbol({ symbol }) {
  const { clock } = useWorld();
  const { icon, color } = REACTION_STYLES[symbol.reactionId];
  const riseDistance = useReducedMotion() ? 0 : RISE_DISTANCE;
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, FADE_START_PROGRESS, 1], [1, 1, 0]),
    transform: [{ translateY: -riseDistance * progress.get() }],
  }));
  useWorldFrame(() =>
    progress.set((clock.timeSeconds - symbol.startSeconds) / SYMBOL_DURATION_SECONDS),
  );

  return (
    <WorldAnchor avatarIndex={symbol.participantIndex} gap={NAME_TAG_CLEARANCE}>
      <Animated.View aria-hidden testID="reaction-symbol" style={[styles.symbol, animatedStyle]}>
        <Icon name={icon} color={color} size={sizes.icon} />
      </Animated.View>
    </WorldAnchor>
  );
});

const styles = StyleSheet.create({
  symbol: {
    ...shadows.card,
    padding: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
