import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../global/formatters.js';
import { sizes, spacing } from '../../../global/theme.js';
import { AvatarPortrait } from '../../avatars/AvatarPortrait.js';
import { Text } from '../../ui/Text.js';

/** The contents of a row: a portrait, then the author's name and the time above `children`. */
export function AuthoredText({ avatar, authorName, sentAt, children }) {
  return (
    <>
      <AvatarPortrait avatar={avatar} size={sizes.portrait} />
      <View style={styles.texts}>
        <View style={styles.byline}>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {authorName}
          </Text>
          <Text variant="metadata">{formatTime(sentAt)}</Text>
        </View>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.tiny },
  name: { flexShrink: 1 },
});
