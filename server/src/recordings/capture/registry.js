import { isDeepStrictEqual } from 'node:util';
import { toStoredLocation } from './allowlist.js';

/** Assigns the indexes by which records refer to people, locations and messages. */
export function createRegistry() {
  const people = [];
  const locations = [];
  let messageCount = 0;
  let changeCount = 0;

  /** Returns the index of the first match, after appending `entry` if there is none. */
  function addEntry(entries, entry, isMatch) {
    const index = entries.findIndex(isMatch);
    if (index >= 0) return index;
    changeCount += 1;
    return entries.push(entry) - 1;
  }

  function addPerson(userId) {
    const person = { personIndex: people.length, userId, profiles: [] };
    return addEntry(people, person, (candidate) => candidate.userId === userId);
  }

  function addProfile({ userId, displayName, avatar }) {
    const personIndex = addPerson(userId);
    const profile = { displayName, avatar };
    const profileIndex = addEntry(people[personIndex].profiles, profile, (candidate) =>
      isDeepStrictEqual(candidate, profile),
    );
    return { personIndex, profileIndex };
  }

  /** Also adds its owner, whose erasure must reach the copy of the location's name and signs. */
  function addLocation({ location, layout }) {
    if (location.ownerId) addPerson(location.ownerId);
    return addEntry(
      locations,
      { location: toStoredLocation(location), layout },
      ({ location: { id, version } }) => id === location.id && version === location.version,
    );
  }

  return {
    people,
    locations,
    addPerson,
    addProfile,
    addLocation,
    addMessage: () => messageCount++,
    getChangeCount: () => changeCount,
  };
}
