import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, maxFontScales, radii, spacing, typography } from '../../../global/theme.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';
import { useLabelPosition } from './useLabelPosition.js';

const MAX_TAG_WIDTH = 150;

function getTagLook({ isCharacter, isSpeaking }) {
  if (isCharacter) return { backgroundColor: colors.brand, icon: 'creation' };
  if (isSpeaking) return { backgroundColor: colors.success, icon: 'waveform' };
  return { backgroundColor: colors.worldLabel, icon: null };
}

export const NameTag = memo(function NameTag({
  tagLayout,
  avatarIndex,
  name,
  isSpeaking,
  isSeated = false,
  isCharacter = false,
}) {
  const { size, show, hide, style, onLayout } = useLabelPosition();
  const { backgroundColor, icon } = getTagLook({ isCharacter, isSpeaking });

  useEffect(() => {
    if (size === null) return undefined;
    return tagLayout.addTag({ avatarIndex, ...size, isSeated, isSpeaking, show, hide });
  }, [tagLayout, avatarIndex, size, isSeated, isSpeaking, show, hide]);

  return (
    <Animated.View
      testID="name-tag"
      onLayout={onLayout}
      style={[styles.tag, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={typography.count.fontSize} color={colors.white} />}
      <Text
        variant="count"
        color={colors.white}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.name}
      >
        {name}
      </Text>
      {isCharacter && (
        <Text
          variant="count"
          color={colors.onBrandSecondary}
          maxFontSizeMultiplier={maxFontScales.control}
        >
          AI
        </Text>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    maxWidth: MAX_TAG_WIDTH,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny / 2,
    borderRadius: radii.pill,
  },
  name: { flexShrink: 1 },
});
