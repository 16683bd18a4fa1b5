import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme.js';
import { SectionLabel } from './SectionLabel.js';

/** A SectionLabel with its content below it. */
export function Section({ title, actionLabel, onAction, children, style }) {
  return (
    <View style={[styles.section, style]}>
      <SectionLabel actionLabel={actionLabel} onAction={onAction}>
        {title}
      </SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small },
});
