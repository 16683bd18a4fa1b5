/**
 * @typedef {object} Prompt
 * @property {{ name: string, persona: string }} character
 * @property {string} question
 * @property {string[]} facts Best match first.
 * @property {AbortSignal} signal Aborted at the reply timeout.
 *
 * @typedef {{ createReply: (prompt: Prompt) => Promise<string> }} ReplyProvider
 */

const NO_ANSWER_REPLY =
  "I couldn't find anything about that. Try asking for directions, which sessions are live or what's on today.";
const MAX_REPLY_TOKENS = 160;

/** @type {ReplyProvider} */
export const searchReplyProvider = {
  createReply: async ({ facts }) => facts[0] ?? NO_ANSWER_REPLY,
};

function createSystemMessage({ character, facts }) {
  return [
    `You are ${character.name}, an AI character in a virtual world. ${character.persona}`,
    'Reply in plain text, in at most three sentences. Use only the facts below, and say so when they do not answer the question.',
    'Facts:',
    ...facts.map((fact) => `- ${fact}`),
  ].join('\n');
}

/**
 * Calls the chat completions operation of the operator's OpenAI-compatible server.
 *
 * @returns {ReplyProvider}
 */
function createModelReplyProvider({ aiBaseUrl, aiModel }) {
  async function createReply(prompt) {
    const response = await fetch(`${aiBaseUrl}/chat/completions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      signal: prompt.signal,
      body: JSON.stringify({
        model: aiModel,
        stream: false,
        max_tokens: MAX_REPLY_TOKENS,
        messages: [
          { role: 'system', content: createSystemMessage(prompt) },
          { role: 'user', content: prompt.question },
        ],
      }),
    });
    if (!response.ok) throw new Error(`The model server returned status ${response.status}`);
    const { choices } = await response.json();
    return choices[0].message.content;
  }
  return { createReply };
}

/** @returns {ReplyProvider} */
export function selectReplyProvider({ config, replyProvider }) {
  if (replyProvider) return replyProvider;
  return config.aiBaseUrl && config.aiModel
    ? createModelReplyProvider(config)
    : searchReplyProvider;
}
