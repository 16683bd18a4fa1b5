/** The stored form of a recording, and its conversion to a world's events. See docs/recording-format.md. */
import { SERVER_EVENTS } from './socketEvents.js';

export const RECORDING_FORMAT_VERSION = 1;

/**
 * @typedef {object} Person
 * @property {number} personIndex Unlike a participant index, it is never reused.
 * @property {string} userId
 * @property {{ displayName: string, avatar: object }[]} profiles
 *
 * @typedef {object} Manifest
 * @property {number} version
 * @property {string} startedAt
 * @property {number} durationMs
 * @property {Person[]} people
 * @property {{ location: object, layout: import('./layout.js').Layout }[]} locations
 * @property {number[]} chunkStartsMs
 * @property {{ personIndex: number, startMs: number, endMs: number }[]} tracks
 *
 * @typedef {[offsetMs: number, eventName: string, payload: unknown]} TimelineRecord
 *
 * @typedef {object} Chunk
 * @property {number} startMs
 * @property {number} endMs
 * @property {object} snapshot The state at `startMs`.
 * @property {TimelineRecord[]} records
 * @property {{ personIndex: number, startMs: number, endMs: number }[]} speakingIntervals
 */

/** @param {Manifest} manifest */
export function findChunkIndex({ chunkStartsMs }, offsetMs) {
  return chunkStartsMs.findLastIndex((startMs) => startMs <= offsetMs);
}

function getIdentity({ people }, { personIndex, profileIndex }) {
  const { userId, profiles } = people.find((person) => person.personIndex === personIndex);
  return { userId, ...profiles[profileIndex] };
}

function restoreParticipants(manifest, participants) {
  return participants.map((participant) => ({
    ...participant,
    ...getIdentity(manifest, participant),
  }));
}

function restoreMessage(manifest, message) {
  const { userId, displayName, avatar } = getIdentity(manifest, message);
  return {
    id: String(message.messageIndex),
    senderId: userId,
    senderName: displayName,
    senderAvatar: avatar,
    text: message.text,
    sentAt: message.sentAt,
  };
}

/** Converts a chunk's snapshot to the payload of `session:snapshot` for a viewer without an avatar. */
export function restoreSnapshot(manifest, { locationIndex, participants, messages, ...snapshot }) {
  return {
    ...snapshot,
    ...manifest.locations[locationIndex],
    participantIndex: null,
    participants: restoreParticipants(manifest, participants),
    messages: messages.map((message) => restoreMessage(manifest, message)),
  };
}

/** Converts a record's payload to the one that the live session sent. */
export function restorePayload(manifest, eventName, payload) {
  if (eventName === SERVER_EVENTS.participants) {
    return { ...payload, updated: restoreParticipants(manifest, payload.updated) };
  }
  return eventName === SERVER_EVENTS.chatMessage ? restoreMessage(manifest, payload) : payload;
}
