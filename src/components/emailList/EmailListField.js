import { parseEmailList } from '@rotunda/protocol/emailList.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../global/formatters.js';
import { colors, radii, spacing, tones } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { TextField } from '../ui/TextField.js';

const COLLAPSED_CHIP_COUNT = 6;
const EXPANDED_CHIP_COUNT = 200;

/**
 * A TextField for typed or pasted addresses, above a preview of what `parseEmailList` finds in
 * `value`. Validate it with `getEmailListError`.
 */
export function EmailListField({ label = 'Email addresses', value, onChangeText, ...fieldProps }) {
  const { emails, invalidEntries, duplicateCount } = useMemo(() => parseEmailList(value), [value]);
  const [isFocused, setIsFocused] = useState(false);
  // The entry at the end of the text may still be being typed.
  const flaggedEntries =
    isFocused && !fieldProps.error
      ? invalidEntries.filter((entry) => !value.endsWith(entry) && !value.endsWith(`${entry}.`))
      : invalidEntries;

  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder="ana@example.com, ben@example.com"
        hint="Type them, or paste from an email or a spreadsheet."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...fieldProps}
      />
      {flaggedEntries.length > 0 && (
        <Card>
          <Text variant="label" color={colors.error}>
            {formatCount(flaggedEntries.length, 'address looks', 'addresses look')} incomplete
          </Text>
          <AddressChips addresses={flaggedEntries} tone="error" />
          <Button
            pill
            variant="outline"
            label={flaggedEntries.length === 1 ? 'Leave it out' : 'Leave them out'}
            onPress={() => onChangeText(emails.join('\n'))}
            style={styles.button}
          />
        </Card>
      )}
      {emails.length > 0 && (
        <Card>
          <Text variant="label" aria-live="polite">
            {formatCount(emails.length, 'address', 'addresses')} found
            {duplicateCount > 0 && ` · ${formatCount(duplicateCount, 'repeat')} left out`}
          </Text>
          <AddressChips addresses={emails} tone="action" />
        </Card>
      )}
    </View>
  );
}

function AddressChips({ addresses, tone }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { foreground, background } = tones[tone];
  const chipCount = isExpanded ? EXPANDED_CHIP_COUNT : COLLAPSED_CHIP_COUNT;
  return (
    <View style={styles.chips}>
      {addresses.slice(0, chipCount).map((address) => (
        <View key={address} style={[styles.chip, { backgroundColor: background }]}>
          <Text variant="metadata" color={foreground} numberOfLines={1}>
            {address}
          </Text>
        </View>
      ))}
      {addresses.length > COLLAPSED_CHIP_COUNT && (
        <Button
          pill
          variant="text"
          label={isExpanded ? 'Show fewer' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.medium },
  button: { alignSelf: 'flex-start' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
  },
});
