import { SERVER_EVENTS } from '#protocol/socketEvents.js';

/** @param {object} timeline A segment or a chunk. */
export function omitMessageRecords(timeline, messageIds) {
  const records = timeline.records.filter(
    ([, eventName, payload]) =>
      eventName !== SERVER_EVENTS.chatMessage || !messageIds.includes(payload.messageId),
  );
  return { ...timeline, records };
}

/** A chunk's snapshot repeats the latest messages of the chunks before it. */
export function omitMessagesFromChunk(chunk, messageIds) {
  const messages = chunk.snapshot.messages.filter(
    ({ messageId }) => !messageIds.includes(messageId),
  );
  return { ...omitMessageRecords(chunk, messageIds), snapshot: { ...chunk.snapshot, messages } };
}
