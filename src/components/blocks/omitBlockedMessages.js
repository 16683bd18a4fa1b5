import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';

/**
 * Returns `chunk` without the chat of the people whom the viewer has blocked.
 *
 * @param {import('@rotunda/protocol/recordingFormat.js').Chunk} chunk
 * @param {{ blockedPersonIndexes?: number[] }} manifest
 */
export function omitBlockedMessages(chunk, { blockedPersonIndexes = [] }) {
  const isShown = ({ personIndex }) => !blockedPersonIndexes.includes(personIndex);
  return {
    ...chunk,
    snapshot: { ...chunk.snapshot, messages: chunk.snapshot.messages.filter(isShown) },
    records: chunk.records.filter(
      ([, eventName, payload]) => eventName !== SERVER_EVENTS.chatMessage || isShown(payload),
    ),
  };
}
