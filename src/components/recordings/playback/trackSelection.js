import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { getSourceVolume } from '../../voice/trackVolumes.js';

/** A live session plays four voices at once. The other players load the next speakers. */
export const MAX_PLAYER_COUNT = 6;

/** A player is created this long before its speaker starts, so that it has loaded by then. */
export const PRELOAD_MS = 3 * SECOND_MS;
export const RELEASE_DELAY_MS = 2 * SECOND_MS;

const CAMERA_LISTENER = { tableRegionId: null };

/** Returns `{ track, volume }` for each track that needs a player at the playback's position. */
export function selectTracks({ world, getPositionMs, listSpeakingIntervals, listTracks }) {
  const positionMs = getPositionMs();
  const { participants, speakingIndexes } = world.store.getState();
  const nearPersonIndexes = listSpeakingIntervals()
    .filter(({ startMs }) => positionMs >= startMs - PRELOAD_MS)
    .filter(({ endMs }) => positionMs <= endMs + RELEASE_DELAY_MS)
    .map(({ personIndex }) => personIndex);

  return participants
    .filter(({ personIndex }) => nearPersonIndexes.includes(personIndex))
    .map((participant) => ({
      track: listTracks().find(({ personIndex }) => personIndex === participant.personIndex),
      volume: getSourceVolume(world, participant, CAMERA_LISTENER),
      isSpeaking: speakingIndexes.includes(participant.participantIndex),
    }))
    .filter(({ track, volume }) => track && volume > 0)
    .sort((first, second) => second.isSpeaking - first.isSpeaking || second.volume - first.volume)
    .slice(0, MAX_PLAYER_COUNT);
}
