import { VOICE_CLIENT_EVENTS } from '@rotunda/protocol/voice.js';
import { emitEvent, requestEvent } from '../../data/socketClient.js';

/**
 * Holds the capture track only while the user is unmuted.
 *
 * @param {object} callbacks
 * @param {(track: MediaStreamTrack | null) => void} callbacks.onTrackChange
 * @param {(status: 'muted' | 'unmuting' | 'unmuted') => void} callbacks.onStatusChange
 */
export function createMicrophone(engine, { onTrackChange, onStatusChange }) {
  let abortController = null;
  let capture = null;
  let isClosed = false;

  /** Takes effect on the phone at once, whether or not the server is reachable. */
  function mute() {
    if (abortController === null) return;
    abortController.abort();
    abortController = null;
    onTrackChange(null);
    capture?.close();
    capture = null;
    emitEvent(VOICE_CLIENT_EVENTS.mute, { muted: true });
    onStatusChange('muted');
  }

  async function startCapture(signal) {
    const openedCapture = await engine.openMicrophone();
    if (signal.aborted) {
      openedCapture.close();
      return;
    }
    capture = openedCapture;
    onTrackChange(capture.track);
    await requestEvent(VOICE_CLIENT_EVENTS.mute, { muted: false });
    if (!signal.aborted) onStatusChange('unmuted');
  }

  /** Rejects, and stays muted, when the microphone does not open or the server refuses. */
  async function unmute() {
    if (isClosed || abortController !== null) return;
    abortController = new AbortController();
    const { signal } = abortController;
    onStatusChange('unmuting');
    try {
      await startCapture(signal);
    } catch (error) {
      if (signal.aborted) return;
      mute();
      throw error;
    }
  }

  /** Also ignores a later `unmute`, which a permission prompt can delay past the session's end. */
  function close() {
    isClosed = true;
    mute();
  }

  return { mute, unmute, close };
}
