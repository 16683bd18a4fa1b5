import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../global/theme.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { ExtensionPoint } from '../world/ExtensionPoint.js';

/** The latest question, its whole reply and the actions on that reply. */
export function ExchangeCard({ exchange, onClose }) {
  const isAnswered = exchange.status === 'answered';
  return (
    <Card style={styles.card}>
      <Text variant="label" numberOfLines={2}>
        {exchange.question}
      </Text>
      <Text selectable={isAnswered} color={isAnswered ? colors.body : colors.secondary}>
        {exchange.text}
      </Text>
      {isAnswered && <ExtensionPoint name="replyActions" exchange={exchange} onClose={onClose} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, padding: spacing.medium, backgroundColor: colors.sunken },
});
