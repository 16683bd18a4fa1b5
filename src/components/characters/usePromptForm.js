import { CHAT_TEXT_LENGTH } from '@rotunda/protocol/limits.js';
import { getLengthError } from '@rotunda/protocol/text.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '../../data/apiError.js';
import { playHaptic } from '../ui/haptics.js';
import { liveConversation } from './conversation.js';

/** Owns the question being typed. `onSent` runs when the server has accepted a question. */
export function usePromptForm({ characterId, initialText, onSent }) {
  const [text, setText] = useState(initialText);
  const mutation = useMutation({
    mutationFn: (question) => liveConversation.sendPrompt(characterId, question),
    onError: () => playHaptic('error'),
  });
  const hasText = text.trim() !== '';
  const lengthError = hasText ? getLengthError(text, CHAT_TEXT_LENGTH, 'A question') : null;
  const canSend = hasText && lengthError === null;

  function changeText(nextText) {
    setText(nextText);
    if (mutation.isError) mutation.reset();
  }

  function sendQuestion(question) {
    if (!mutation.isPending) mutation.mutate(question, { onSuccess: onSent });
  }

  function sendText() {
    if (canSend) sendQuestion(text.trim());
  }

  return {
    text,
    canSend,
    hasUnsentText: hasText && text !== initialText,
    isSending: mutation.isPending,
    error: lengthError ?? (mutation.error && getErrorMessage(mutation.error)),
    changeText,
    sendQuestion,
    sendText,
  };
}
