import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../global/formatters.js';
import { spacing } from '../../global/theme.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { PollOption } from './PollOption.js';

/**
 * A poll with a bar for each option.
 *
 * @param {object} props
 * @param {boolean} [props.areResultsHidden]
 * @param {(optionIndex: number) => void} [props.onVote] Without it, the options cannot be pressed.
 * @param {import('react').ReactNode} [props.action] A button beside the vote count.
 */
export function PollCard({ poll, areResultsHidden = false, onVote, action }) {
  const totalVoteCount = poll.voteCounts.reduce((sum, voteCount) => sum + voteCount, 0);
  const summary = formatCount(totalVoteCount, 'vote');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text isUserText role="heading" variant="bodyStrong" style={styles.fill}>
          {poll.question}
        </Text>
        {onVote && <Badge tone="live" label="LIVE" />}
      </View>
      <View role={onVote && 'radiogroup'} style={styles.options}>
        {poll.options.map((label, optionIndex) => (
          <PollOption
            key={label}
            label={label}
            result={
              areResultsHidden ? null : { voteCount: poll.voteCounts[optionIndex], totalVoteCount }
            }
            isSelected={optionIndex === poll.ownOptionIndex}
            onPress={onVote && (() => onVote(optionIndex))}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <Text variant="metadata" style={styles.fill}>
          {areResultsHidden ? 'Anonymous · vote to see the results' : `${summary} · anonymous`}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.small },
  options: { gap: spacing.tiny },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  fill: { flex: 1 },
  action: { marginVertical: -spacing.tiny },
});
