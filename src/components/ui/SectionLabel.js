import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

/** An upper-case section heading, with an optional text button at its end. */
export function SectionLabel({ children, actionLabel, onAction, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="sectionLabel" style={styles.label}>
        {children}
      </Text>
      {actionLabel && (
        <Button pill variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  action: { margin: -spacing.medium, marginLeft: 0 },
});
