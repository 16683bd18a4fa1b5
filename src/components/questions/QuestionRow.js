import { FACILITATION_CLIENT_EVENTS } from '@rotunda/protocol/facilitation.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../global/formatters.js';
import { colors, sizes, spacing } from '../../global/theme.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { playHaptic } from '../ui/haptics.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { AuthoredText } from '../world/chat/AuthoredText.js';
import { useSessionRequest } from '../world/useSessionRequest.js';
import { QuestionSheet } from './QuestionSheet.js';

export const QuestionRow = memo(function QuestionRow({ question, isOwn, isHost }) {
  const { id: questionId, text, isAnswered, isUpvoted, upvoteCount } = question;
  const { openSheet } = useWorldSheet();
  const sendRequest = useSessionRequest();

  function toggleUpvote() {
    playHaptic('selection');
    sendRequest(FACILITATION_CLIENT_EVENTS.questionUpvote, { questionId, isUpvoted: !isUpvoted });
  }

  return (
    <View role="listitem" style={styles.row}>
      <AuthoredText
        avatar={question.authorAvatar}
        authorName={isOwn ? 'You' : question.authorName}
        sentAt={question.createdAt}
      >
        <Text isUserText color={isAnswered ? colors.secondary : colors.body}>
          {text}
        </Text>
        {isAnswered && <Badge tone="success" icon="check" label="Answered" style={styles.badge} />}
      </AuthoredText>
      <View style={styles.actions}>
        <Button
          pill
          variant={isUpvoted ? 'primary' : 'tint'}
          icon="arrow-up"
          label={String(upvoteCount)}
          accessibilityLabel={`${isUpvoted ? 'Remove upvote' : 'Upvote'}, ${formatCount(upvoteCount, 'vote')}`}
          onPress={toggleUpvote}
        />
        {(isHost || isOwn) && (
          <IconButton
            icon="dots-vertical"
            iconSize={sizes.icon}
            label="Question options"
            onPress={() => openSheet(QuestionSheet, { question, isHost })}
            style={styles.options}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.medium,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.small,
  },
  badge: { marginTop: spacing.tiny },
  actions: { flexDirection: 'row' },
  options: { marginEnd: -spacing.medium },
});
