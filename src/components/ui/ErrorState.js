import { getErrorMessage, UNREACHABLE } from '../../data/apiError.js';
import { EmptyState } from './EmptyState.js';

/** A failed load with a retry button. An unreachable server shows as the offline state. */
export function ErrorState({
  error,
  title = "That didn't load",
  offlineTitle = 'This needs a connection',
  retrying,
  onRetry,
  style,
}) {
  const content =
    error?.code === UNREACHABLE
      ? {
          icon: 'wifi-off',
          tone: 'neutral',
          title: offlineTitle,
          message: "We'll try again as soon as you're back online.",
        }
      : { icon: 'alert-circle-outline', tone: 'error', title, message: getErrorMessage(error) };
  return (
    <EmptyState
      {...content}
      actionLabel="Try again"
      actionLoading={retrying}
      onAction={onRetry}
      style={style}
    />
  );
}
