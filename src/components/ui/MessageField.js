import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../global/theme.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

/** A pill TextField with a Send button. The return key also calls `onSend`, whatever `canSend` is. */
export function MessageField({ canSend, isSending, onSend, ...fieldProps }) {
  return (
    <View style={styles.row}>
      <TextField
        pill
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={onSend}
        style={styles.field}
        {...fieldProps}
      />
      <IconButton
        variant="primary"
        icon="send"
        label="Send"
        size={sizes.control}
        iconSize={sizes.icon}
        disabled={!canSend}
        loading={isSending}
        onPress={onSend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.small },
  field: { flex: 1 },
});
