import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../global/formatters.js';
import { spacing } from '../../global/theme.js';
import { Card } from '../ui/Card.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { formatDimensions, formatSize } from './contentLabels.js';

export function ContentDetails({ item }) {
  const rows = [
    { label: 'Owner', value: item.ownerName },
    { label: 'Added', value: formatDay(item.createdAt) },
    { label: 'Dimensions', value: formatDimensions(item) },
    { label: 'Triangles', value: item.triangleCount?.toLocaleString('en') },
    { label: 'Size', value: formatSize(item.sizeBytes) },
  ].filter(({ value }) => value);

  return (
    <Section title="Details">
      <Card style={styles.card}>
        {rows.map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <Text variant="caption">{label}</Text>
            <Text variant="label" align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  row: { flexDirection: 'row', gap: spacing.large },
  value: { flex: 1 },
});
