import { Button } from '../../ui/Button.js';
import { useAction } from '../../ui/useAction.js';
import { RECORDINGS_RESOURCE, retryRecording } from '../api.js';

export function RetryButton({ recording, ...buttonProps }) {
  const { runAction, isPending } = useAction([RECORDINGS_RESOURCE]);
  return (
    <Button
      label="Retry"
      accessibilityLabel={`Retry ${recording.title}`}
      loading={isPending}
      onPress={() => runAction({ sendRequest: () => retryRecording(recording.id) })}
      {...buttonProps}
    />
  );
}
