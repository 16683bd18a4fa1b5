import { randomUUID } from 'node:crypto';
import { AI_REPLY_TIMEOUT_MS, CHARACTER_EVENTS, filterAiReply } from '#protocol/characters.js';
import { acceptChatText } from '../chat/service.js';
import { getTimeAfter } from '../platform/clock.js';
import { ApiError } from '../platform/errors.js';
import { findRelevantFacts } from './facts.js';
import { findCharacter } from './queries.js';
import { searchReplyProvider, selectReplyProvider } from './replyProviders.js';

async function getCharacter({ database }, { layout, location }, characterId) {
  const layoutCharacter = layout.characters.find(({ id }) => id === characterId);
  const character = layoutCharacter && (await findCharacter(database, location, characterId));
  if (!character) throw new ApiError('not_found', "That character isn't here.");
  return { ...character, name: layoutCharacter.name };
}

/** When the provider fails or returns no text, the asker gets the best matching fact. */
async function createFilteredReply(context, prompt) {
  try {
    const reply = filterAiReply(await selectReplyProvider(context).createReply(prompt));
    if (reply !== '') return reply;
  } catch (error) {
    context.logger.warn({ err: error }, 'Reply provider failed');
  }
  return filterAiReply(await searchReplyProvider.createReply(prompt));
}

/** Acknowledges a prompt with its id, then sends the reply to the asker alone. */
export async function answerPrompt(
  context,
  participant,
  { characterId, text, timeZone },
  acknowledge,
) {
  const { liveSession, socket } = participant;
  const deadline = getTimeAfter(context.clock, AI_REPLY_TIMEOUT_MS);
  const signal = AbortSignal.timeout(AI_REPLY_TIMEOUT_MS);
  const locationId = liveSession.location.id;
  const character = await getCharacter(context, liveSession, characterId);
  const question = await acceptChatText(context, socket.data.user, text);
  const facts = await findRelevantFacts(context, { participant, character, question, timeZone });

  const promptId = randomUUID();
  acknowledge({ promptId });

  const reply = await createFilteredReply(context, { character, question, facts, signal });
  if (context.clock.now() < deadline && !signal.aborted) {
    await context.hooks.notify('aiReplySending', {
      participant,
      promptId,
      locationId,
      question,
      text: reply,
    });
    socket.emit(CHARACTER_EVENTS.reply, { promptId, characterId, text: reply });
  }
}
