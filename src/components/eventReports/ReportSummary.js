import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../../global/formatters.js';
import { colors, spacing } from '../../global/theme.js';
import { Card } from '../ui/Card.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { AttendanceChart } from './AttendanceChart.js';

export function ReportSummary({ report: { attendees, peakAttendeeCount, timeline } }) {
  const totalMinuteCount = attendees.reduce((sum, { minuteCount }) => sum + minuteCount, 0);
  const figures = [
    { label: 'Attended', value: attendees.length },
    { label: 'Most at once', value: peakAttendeeCount },
    {
      label: 'Average stay',
      value: formatMinutes(Math.round(totalMinuteCount / attendees.length)),
    },
  ];
  return (
    <Section title="Attendance">
      <Card style={styles.card}>
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View key={label} accessible aria-label={`${label}: ${value}`}>
              <Text variant="number" color={colors.heading}>
                {value}
              </Text>
              <Text variant="metadata">{label}</Text>
            </View>
          ))}
        </View>
        <AttendanceChart timeline={timeline} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.medium,
  },
});
