import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, shadows, spacing } from '../../../global/theme.js';
import { Text } from '../../ui/Text.js';
import { WorldAnchor } from './WorldAnchor.js';

const MAX_BUBBLE_WIDTH = 240;
const NAME_TAG_CLEARANCE = 28;

/** Shows `text` above the name tag of an avatar. Other props are those of WorldAnchor. */
export function SpeechBubble({ text, numberOfLines, ...anchorProps }) {
  return (
    <WorldAnchor displacesNameTags gap={NAME_TAG_CLEARANCE} {...anchorProps}>
      <View style={styles.bubble}>
        <Text
          isUserText
          variant="caption"
          color={colors.body}
          numberOfLines={numberOfLines}
          maxFontSizeMultiplier={maxFontScales.control}
        >
          {text}
        </Text>
      </View>
    </WorldAnchor>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...shadows.card,
    maxWidth: MAX_BUBBLE_WIDTH,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
});
