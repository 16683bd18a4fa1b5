import { hasSpeakerRights } from './permissions.js';

export const VOICE_CLIENT_EVENTS = {
  start: 'voice:start',
  answer: 'voice:answer',
  mute: 'mute',
  muteParticipant: 'voice:muteParticipant',
  muteAll: 'voice:muteAll',
  setLock: 'voice:setLock',
};

export const VOICE_SERVER_EVENTS = {
  tracks: 'voice:tracks',
  speaking: 'voice:speaking',
  lock: 'voice:lock',
  muted: 'voice:muted',
  closed: 'voice:closed',
};

export const DOWNSTREAM_TRACK_COUNT = 4;

/** In metres. */
export const FULL_VOLUME_DISTANCE = 3;
export const MAX_AUDIBLE_DISTANCE = 18;

/**
 * Returns the gain, from 0 to 1, at which `listener` hears `source`.
 *
 * @param {{ role: string, tableRegionId: string | null }} source
 * @param {{ tableRegionId: string | null }} listener
 * @param {number} distance In metres.
 */
export function getVoiceVolume(source, listener, distance) {
  if (source.tableRegionId !== null) return source.tableRegionId === listener.tableRegionId ? 1 : 0;
  if (hasSpeakerRights(source.role)) return 1;
  if (listener.tableRegionId !== null || distance >= MAX_AUDIBLE_DISTANCE) return 0;
  if (distance <= FULL_VOLUME_DISTANCE) return 1;
  return ((MAX_AUDIBLE_DISTANCE - distance) / (MAX_AUDIBLE_DISTANCE - FULL_VOLUME_DISTANCE)) ** 2;
}

export function canUnmute(role, areMicrophonesLocked) {
  return !areMicrophonesLocked || hasSpeakerRights(role);
}
