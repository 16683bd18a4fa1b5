import { STREAM_CLIENT_EVENTS } from '@rotunda/protocol/streams.js';
import { useConfirm } from '../../ui/useConfirm.js';
import { useSessionRequest } from '../../world/useSessionRequest.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { selectCanStop } from '../selectors.js';

const STOP_QUESTION = {
  title: 'Stop showing this?',
  message: 'The screen is cleared for everyone here.',
  confirmLabel: 'Stop for everyone',
  destructive: true,
};

/** Returns a function that ends `stream` after asking, or null when the viewer may not end it. */
export function useStopStream(stream) {
  const confirm = useConfirm();
  const sendRequest = useSessionRequest();
  const canStop = useWorldSelector((state) => selectCanStop(state, stream));

  async function stopStream() {
    if (!(await confirm(STOP_QUESTION))) return;
    const { screenObjectId } = stream;
    await sendRequest(STREAM_CLIENT_EVENTS.set, { screenObjectId, active: false });
  }

  return canStop ? stopStream : null;
}
