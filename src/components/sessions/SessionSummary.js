import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme.js';
import { Text } from '../ui/Text.js';
import { Thumbnail } from '../ui/Thumbnail.js';
import { describeSession } from './sessionText.js';

/** Names the session that a sheet is about. */
export function SessionSummary({ session }) {
  return (
    <View style={styles.summary}>
      <Thumbnail imageUrl={session.location.coverUrl} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {session.title}
        </Text>
        <Text variant="metadata">{describeSession(session)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
