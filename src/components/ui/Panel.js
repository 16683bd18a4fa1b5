import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../global/theme.js';

/** The white surface with rounded top corners that overlaps a violet header. */
export function Panel({ style, ...viewProps }) {
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
});
