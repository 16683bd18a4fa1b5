import { CHAT_TEXT_LENGTH } from '@rotunda/protocol/limits.js';
import { getLengthError } from '@rotunda/protocol/text.js';
import { useRef, useState } from 'react';
import { getErrorMessage } from '../../../data/apiError.js';
import { requestEvent } from '../../../data/socketClient.js';
import { playHaptic } from '../../ui/haptics.js';

/**
 * Owns the message or question being typed. It stays in the field until the server has accepted it.
 *
 * @param {string} eventName The client event that sends `{ text }`.
 * @param {string} subject Starts a length error, for example "A message".
 */
export function useChatForm(eventName, subject) {
  const [text, setText] = useState('');
  const [sendError, setSendError] = useState(null);
  const isSendPending = useRef(false);
  const hasText = text.trim() !== '';
  const lengthError = hasText ? getLengthError(text, CHAT_TEXT_LENGTH, subject) : null;
  const canSend = hasText && lengthError === null;

  function changeText(nextText) {
    setText(nextText);
    setSendError(null);
  }

  async function sendMessage() {
    if (!canSend || isSendPending.current) return;
    isSendPending.current = true;
    setSendError(null);
    try {
      await requestEvent(eventName, { text });
      // Keeps whatever the user typed while the request was pending.
      setText((latestText) =>
        latestText.startsWith(text) ? latestText.slice(text.length) : latestText,
      );
    } catch (error) {
      setSendError(getErrorMessage(error));
      playHaptic('error');
    } finally {
      isSendPending.current = false;
    }
  }

  return { text, hasText, canSend, error: lengthError ?? sendError, changeText, sendMessage };
}
