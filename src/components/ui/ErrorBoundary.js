import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../global/theme.js';
import { EmptyState } from './EmptyState.js';

/** Replaces children that threw while rendering with a button that calls `onReset` and remounts them. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetError = () => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Rotunda couldn't show this screen. Everything you've saved is safe."
        actionLabel="Start again"
        onAction={this.resetError}
        style={styles.fallback}
      />
    );
  }
}

const styles = StyleSheet.create({
  fallback: { flex: 1, justifyContent: 'center', backgroundColor: colors.surface },
});
