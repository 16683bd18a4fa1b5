import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../global/theme.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';
import { useWorldSheet } from '../WorldSheetProvider.js';
import { AuthoredText } from './AuthoredText.js';
import { MessageSheet } from './MessageSheet.js';

export const MessageRow = memo(function MessageRow({ message, isOwn, isReadOnly }) {
  const { openSheet } = useWorldSheet();
  const content = (
    <AuthoredText
      avatar={message.senderAvatar}
      authorName={isOwn ? 'You' : message.senderName}
      sentAt={message.sentAt}
    >
      <Text isUserText>{message.text}</Text>
    </AuthoredText>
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
});
