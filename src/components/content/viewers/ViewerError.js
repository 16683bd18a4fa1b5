import { StyleSheet } from 'react-native';
import { colors } from '../../../global/theme.js';
import { EmptyState } from '../../ui/EmptyState.js';

export function ViewerError({ title, onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message="Check your connection and try again."
      actionLabel="Try again"
      onAction={onRetry}
      style={styles.error}
    />
  );
}

const styles = StyleSheet.create({
  error: { flex: 1, justifyContent: 'center', paddingVertical: 0, backgroundColor: colors.sunken },
});
