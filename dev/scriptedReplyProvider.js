import { once } from 'node:events';
import { selectReplyProvider } from '../server/src/characters/replyProviders.js';

/** Adds two prompts to the real provider: "shout" shows the reply filter, and "wait" the timeout. */
export function createScriptedReplyProvider(config) {
  async function createReply(prompt) {
    const question = prompt.question.toLowerCase();
    if (question === 'shout') return '#HELLO THERE FRIEND';
    if (question === 'wait') await once(prompt.signal, 'abort');
    return selectReplyProvider({ config }).createReply(prompt);
  }
  return { createReply };
}
