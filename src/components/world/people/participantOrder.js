import { hasSpeakerRights } from '@rotunda/protocol/permissions.js';

const nameCollator = new Intl.Collator();

/** Returns the participants in list order: the user, those speaking, hosts and speakers, the rest. */
export function sortParticipants({ participants, participantIndex: ownIndex, speakingIndexes }) {
  function getRank({ participantIndex, role }) {
    const groups = [
      participantIndex === ownIndex,
      speakingIndexes.includes(participantIndex),
      hasSpeakerRights(role),
    ];
    return groups.includes(true) ? groups.indexOf(true) : groups.length;
  }

  return [...participants].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      nameCollator.compare(first.displayName, second.displayName),
  );
}
