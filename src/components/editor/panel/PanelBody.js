import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../global/theme.js';
import { ScrollBody } from '../../ui/ScrollBody.js';

/** A ScrollBody with the tighter spacing of the editor's panel. */
export function PanelBody(bodyProps) {
  return (
    <View style={styles.body}>
      <ScrollBody contentStyle={styles.content} {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, marginTop: spacing.small },
  content: { gap: spacing.medium, paddingTop: 0 },
});
