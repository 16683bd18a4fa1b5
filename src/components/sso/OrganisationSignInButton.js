import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { Text } from '../ui/Text.js';

/** The second sign-in method, below an "or" divider. */
export function OrganisationSignInButton(buttonProps) {
  return (
    <>
      <View aria-hidden style={styles.divider}>
        <View style={styles.line} />
        <Text variant="metadata">or</Text>
        <View style={styles.line} />
      </View>
      <Button
        variant="outline"
        icon="domain"
        label="Continue with your organisation"
        {...buttonProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
