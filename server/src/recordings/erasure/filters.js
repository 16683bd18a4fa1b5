/** Pure functions that remove one person from a recording's files. Each one is idempotent. */
import { FACILITATION_SERVER_EVENTS } from '#protocol/facilitation.js';
import { createPositionTable, decodePositions } from '#protocol/positions.js';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { VOICE_SERVER_EVENTS } from '#protocol/voice.js';
import { eraseNames } from '../../users/eraseNames.js';
import { createPositionEncoder } from '../positionEncoder.js';

/** @typedef {{ personIndex: number, profiles: { displayName: string }[] }} ErasedPerson */

function eraseFromField(entry, field, person) {
  return field in entry ? { ...entry, [field]: eraseNames(entry[field], person) } : entry;
}

function excludePerson(entries, person) {
  return entries.filter(({ personIndex }) => personIndex !== person.personIndex);
}

/** Follows which participant indexes other people hold, and keeps only what those people did. */
function createTimelineFilter(person) {
  const keptIndexes = new Set();
  const table = createPositionTable();
  const encodeFrame = createPositionEncoder();
  let keptSpeakingIndexes = [];

  function filterParticipants(participants) {
    const others = excludePerson(participants, person);
    for (const { participantIndex } of others) keptIndexes.add(participantIndex);
    return others;
  }

  function filterPositions(frame) {
    decodePositions(frame, table);
    return encodeFrame(table, keptIndexes);
  }

  function filterSpeakingIndexes(speakingIndexes) {
    keptSpeakingIndexes = speakingIndexes.filter((index) => keptIndexes.has(index));
    return keptSpeakingIndexes;
  }

  /** Each returns the payload to keep, or a falsy value. */
  const payloadFilters = {
    [SERVER_EVENTS.participants]: (payload) => {
      const removedIndexes = payload.removedIndexes.filter((index) => keptIndexes.has(index));
      for (const index of removedIndexes) keptIndexes.delete(index);
      const updated = filterParticipants(payload.updated);
      return updated.length + removedIndexes.length > 0 && { updated, removedIndexes };
    },
    [SERVER_EVENTS.positions]: filterPositions,
    [SERVER_EVENTS.chatMessage]: (message) =>
      message.personIndex !== person.personIndex && eraseFromField(message, 'text', person),
    [VOICE_SERVER_EVENTS.speaking]: (payload) => {
      const previousIndexes = keptSpeakingIndexes;
      const speakingIndexes = filterSpeakingIndexes(payload.speakingIndexes);
      return speakingIndexes.join() !== previousIndexes.join() && { speakingIndexes };
    },
    [FACILITATION_SERVER_EVENTS.reaction]: (reaction) =>
      keptIndexes.has(reaction.participantIndex) && reaction,
  };

  function filterSnapshot(snapshot) {
    return {
      ...snapshot,
      participants: filterParticipants(snapshot.participants),
      positions: filterPositions(snapshot.positions),
      speakingIndexes: filterSpeakingIndexes(snapshot.speakingIndexes),
    };
  }

  function filterRecord([offsetMs, eventName, payload]) {
    const keptPayload = eventName in payloadFilters ? payloadFilters[eventName](payload) : payload;
    return keptPayload ? [[offsetMs, eventName, keptPayload]] : [];
  }

  return { filterSnapshot, filterRecord };
}

function eraseFromTimeline(timeline, person) {
  const { filterSnapshot, filterRecord } = createTimelineFilter(person);
  const snapshot = filterSnapshot(timeline.snapshot);
  return { ...timeline, snapshot, records: timeline.records.flatMap(filterRecord) };
}

/** @param {ErasedPerson} person */
export function eraseFromSegment(segment, person) {
  return {
    ...eraseFromTimeline(segment, person),
    voicePackets: segment.voicePackets.filter(([index]) => index !== person.personIndex),
  };
}

/** @param {ErasedPerson} person */
export function eraseFromChunk(chunk, person) {
  const timeline = eraseFromTimeline(chunk, person);
  const messages = excludePerson(chunk.snapshot.messages, person).map((message) =>
    eraseFromField(message, 'text', person),
  );
  return {
    ...timeline,
    snapshot: { ...timeline.snapshot, messages },
    speakingIntervals: excludePerson(chunk.speakingIntervals, person),
  };
}

/** Covers every text that a location's owner can type into a layout. */
function eraseFromLayout(layout, person) {
  const eraseFromEach = (entries, field) =>
    entries.map((entry) => eraseFromField(entry, field, person));
  return {
    ...layout,
    characters: eraseFromEach(layout.characters, 'name'),
    objects: eraseFromEach(layout.objects, 'text'),
    portals: eraseFromEach(layout.portals, 'label'),
    regions: eraseFromEach(layout.regions, 'name'),
  };
}

/** @param {ErasedPerson} person */
export function eraseFromManifest(manifest, person) {
  return {
    ...manifest,
    people: excludePerson(manifest.people, person),
    tracks: excludePerson(manifest.tracks, person),
    locations: manifest.locations.map(({ location, layout }) => ({
      location: eraseFromField(location, 'name', person),
      layout: eraseFromLayout(layout, person),
    })),
  };
}
