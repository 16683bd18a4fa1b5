import { addMilliseconds } from 'date-fns/addMilliseconds';
import { startOfMinute } from 'date-fns/startOfMinute';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../global/services.js';
import { sizes, spacing } from '../../../global/theme.js';
import { Card } from '../../ui/Card.js';
import { FieldError } from '../../ui/FieldError.js';
import { Section } from '../../ui/Section.js';
import { Text } from '../../ui/Text.js';
import { getDeviceTimeZone } from '../api.js';

function DateTimeRow({ label, value, onChange }) {
  const { DateTimeInput } = useServices();
  const inputProps = { value, onChange: (date) => onChange(startOfMinute(date)) };
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <View style={styles.inputs}>
        <DateTimeInput mode="date" label={`${label} date`} {...inputProps} />
        <DateTimeInput mode="time" label={`${label} time`} {...inputProps} />
      </View>
    </View>
  );
}

export function ScheduleFields({ form }) {
  const { startsAt, endsAt } = form.values;

  /** Keeps a valid duration. */
  function moveStart(nextStartsAt) {
    const durationMs = endsAt - startsAt;
    form.setValue('startsAt', nextStartsAt);
    form.setValue('endsAt', durationMs > 0 ? addMilliseconds(nextStartsAt, durationMs) : endsAt);
    form.setValue('timeZone', getDeviceTimeZone());
  }

  return (
    <Section title="When">
      <Card>
        <DateTimeRow label="Start" value={startsAt} onChange={moveStart} />
        <DateTimeRow
          label="End"
          value={endsAt}
          onChange={(date) => form.setValue('endsAt', date)}
        />
      </Card>
      <FieldError message={form.errors.endsAt} />
      <Text variant="metadata">In your time zone. Guests see it in theirs.</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  label: { flexGrow: 1, minWidth: sizes.touchTarget },
  inputs: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.tiny,
  },
});
