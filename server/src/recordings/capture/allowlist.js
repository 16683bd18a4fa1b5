/** Everything that a recording may store. A new field or event is omitted until it is listed here. */
import { FACILITATION_SERVER_EVENTS } from '#protocol/facilitation.js';
import { OBJECT_SERVER_EVENTS } from '#protocol/placedObjects.js';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { STREAM_SERVER_EVENTS } from '#protocol/streams.js';
import { VOICE_SERVER_EVENTS } from '#protocol/voice.js';

const LOCATION_FIELDS = ['id', 'name', 'kind', 'version', 'sceneId', 'brandColor', 'logoFileName'];
const PARTICIPANT_FIELDS = [
  'participantIndex',
  'role',
  'muted',
  'seatId',
  'outfitOverrideId',
  'tableRegionId',
  'handRaisedAt',
];
const OBJECT_FIELDS = ['id', 'contentId', 'x', 'y', 'z', 'yaw', 'scale'];
const STREAM_FIELDS = [
  'id',
  'screenObjectId',
  'active',
  'type',
  'contentId',
  'isTrusted',
  'pageIndex',
  'isPlaying',
  'positionSec',
  'positionAtMs',
  'durationSec',
];

function pickFields(source, fields) {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

export const toStoredLocation = (location) => pickFields(location, LOCATION_FIELDS);
export const toStoredObject = (object) => pickFields(object, OBJECT_FIELDS);
export const toStoredStream = (stream) => pickFields(stream, STREAM_FIELDS);

export function toStoredParticipant(participant, registry) {
  return { ...pickFields(participant, PARTICIPANT_FIELDS), ...registry.addProfile(participant) };
}

function toStoredMessage({ id, senderId, senderName, senderAvatar, text, sentAt }, registry) {
  const sender = { userId: senderId, displayName: senderName, avatar: senderAvatar };
  return {
    messageId: id,
    messageIndex: registry.addMessage(),
    ...registry.addProfile(sender),
    text,
    sentAt,
  };
}

/** For each recorded broadcast but `positions`, a function `(payload, registry) => storedPayload`. */
export const PAYLOAD_CONVERTERS = {
  [SERVER_EVENTS.participants]: ({ updated, removedIndexes }, registry) => ({
    updated: updated.map((participant) => toStoredParticipant(participant, registry)),
    removedIndexes,
  }),
  [SERVER_EVENTS.chatMessage]: toStoredMessage,
  [VOICE_SERVER_EVENTS.speaking]: ({ speakingIndexes }) => ({ speakingIndexes }),
  [FACILITATION_SERVER_EVENTS.reaction]: ({ participantIndex, reactionId }) => ({
    participantIndex,
    reactionId,
  }),
  [OBJECT_SERVER_EVENTS.changed]: ({ updated, removedIds }) => ({
    updated: updated.map(toStoredObject),
    removedIds,
  }),
  [STREAM_SERVER_EVENTS.state]: toStoredStream,
};
