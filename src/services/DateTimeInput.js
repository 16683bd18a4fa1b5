import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { Button } from '../components/ui/Button.js';
import { colors } from '../global/theme.js';

const PATTERNS_BY_MODE = { date: 'd MMM yyyy', time: 'HH:mm' };

/**
 * The system's picker for the date or the time of `value`. `onChange` receives a Date.
 *
 * @param {{ mode: 'date' | 'time', label: string, value: Date, onChange: (value: Date) => void }} props
 */
export function DateTimeInput({ mode, label, value, onChange }) {
  const pickerProps = { mode, value, onValueChange: (_event, date) => onChange(date) };

  if (Platform.OS === 'android') {
    const valueText = format(value, PATTERNS_BY_MODE[mode]);
    return (
      <Button
        pill
        variant="tint"
        label={valueText}
        accessibilityLabel={`${label}: ${valueText}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant="light"
      accentColor={colors.action}
      accessibilityLabel={label}
    />
  );
}
