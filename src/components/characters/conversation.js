import {
  AI_REPLY_TIMEOUT_MS,
  CHARACTER_EVENTS,
  filterAiReply,
} from '@rotunda/protocol/characters.js';
import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { createObservableValue } from '../../data/observableValue.js';
import { requestEvent } from '../../data/socketClient.js';

const THINKING_TEXT = 'Thinking…';
const TIMEOUT_TEXT = 'The character is thinking — try again';

const BUBBLE_BASE_DURATION_MS = 12 * SECOND_MS;
const BUBBLE_DURATION_PER_LETTER_MS = 60;

/**
 * The user's latest prompt and its outcome.
 *
 * @typedef {object} Exchange
 * @property {string} promptId
 * @property {string} characterId
 * @property {string} question
 * @property {'thinking' | 'answered' | 'timedOut'} status
 * @property {string} text The filtered reply, or the text of the status.
 * @property {boolean} isBubbleShown
 */

/** Holds the latest Exchange, or null. It is separate from the world, as only the asker sees it. */
export function createConversation() {
  const exchange = createObservableValue(null);
  let timer = null;

  function updateExchange(changes) {
    exchange.setValue({ ...exchange.getValue(), ...changes });
  }

  function replaceTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function finishExchange(status, text) {
    updateExchange({ status, text });
    replaceTimer(
      () => updateExchange({ isBubbleShown: false }),
      BUBBLE_BASE_DURATION_MS + text.length * BUBBLE_DURATION_PER_LETTER_MS,
    );
  }

  /** Resolves when the server has accepted the prompt. The timeout counts from this call. */
  async function sendPrompt(characterId, question) {
    const deadlineMs = Date.now() + AI_REPLY_TIMEOUT_MS;
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

    function startExchange({ promptId }) {
      exchange.setValue({
        promptId,
        characterId,
        question,
        status: 'thinking',
        text: THINKING_TEXT,
        isBubbleShown: true,
      });
      replaceTimer(() => finishExchange('timedOut', TIMEOUT_TEXT), deadlineMs - Date.now());
    }

    await requestEvent(
      CHARACTER_EVENTS.prompt,
      { characterId, text: question, timeZone },
      { timeoutMs: AI_REPLY_TIMEOUT_MS, onResult: startExchange },
    );
  }

  /** Drops a reply that follows the timeout or answers an earlier prompt. */
  function applyReply({ promptId, text }) {
    const currentExchange = exchange.getValue();
    if (currentExchange?.promptId !== promptId || currentExchange.status !== 'thinking') return;
    finishExchange('answered', filterAiReply(text));
  }

  function clearExchange() {
    clearTimeout(timer);
    exchange.setValue(null);
  }

  return {
    getExchange: exchange.getValue,
    subscribe: exchange.subscribe,
    sendPrompt,
    applyReply,
    clearExchange,
  };
}

export const liveConversation = createConversation();
