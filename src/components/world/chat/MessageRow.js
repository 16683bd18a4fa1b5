import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../global/formatters.js';
import { sizes, spacing } from '../../../global/theme.js';
import { AvatarPortrait } from '../../avatars/AvatarPortrait.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';
import { useWorldSheet } from '../WorldSheetProvider.js';
import { MessageSheet } from './MessageSheet.js';

export const MessageRow = memo(function MessageRow({ message, isOwn, isReadOnly }) {
  const { openSheet } = useWorldSheet();
  const content = (
    <>
      <AvatarPortrait avatar={message.senderAvatar} size={sizes.portrait} />
      <View style={styles.texts}>
        <View style={styles.byline}>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {isOwn ? 'You' : message.senderName}
          </Text>
          <Text variant="metadata">{formatTime(message.sentAt)}</Text>
        </View>
        <Text isUserText>{message.text}</Text>
      </View>
    </>
  );

  if (isReadOnly) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityHint="Shows options for this message"
      onPress={() => openSheet(MessageSheet, { message })}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.tiny },
  name: { flexShrink: 1 },
});
