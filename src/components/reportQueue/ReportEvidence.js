import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../global/theme.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Text } from '../ui/Text.js';
import { Thumbnail } from '../ui/Thumbnail.js';

/** The server's copy of what was reported. */
export function ReportEvidence({ report }) {
  const navigation = useNavigation();
  const { kind, evidenceText, evidenceQuestion } = report;

  if (kind === 'user') {
    const isRenamed = evidenceText !== report.reportedUser.displayName;
    return isRenamed && <Text variant="metadata">Named “{evidenceText}” at the time</Text>;
  }
  if (kind === 'content') {
    return (
      <ListGroup>
        <ListRow
          leading={<Thumbnail imageUrl={report.thumbnailUrl} />}
          title={evidenceText}
          subtitle="Open the item"
          onPress={() => navigation.navigate('ContentViewer', { contentId: report.targetId })}
        />
      </ListGroup>
    );
  }
  return (
    <View style={styles.quote}>
      {evidenceQuestion !== null && <Text variant="label">{evidenceQuestion}</Text>}
      <Text selectable>{evidenceText}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    gap: spacing.tiny,
    padding: spacing.medium,
    borderRadius: radii.control,
    borderLeftWidth: spacing.tiny,
    borderColor: colors.borderStrong,
    backgroundColor: colors.sunken,
  },
});
