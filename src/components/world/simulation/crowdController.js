import { getAppearance } from '../state/appearance.js';
import { AVATAR_INDEX_COUNT, FIRST_CHARACTER_INDEX } from './avatarPoses.js';
import { getPlanarDistance } from './collisions.js';

/** A camera nearer than this would show the inside of the viewer's own head. */
const FIRST_PERSON_DISTANCE = 0.9;

function listAvatars({ participants, layout, speakingIndexes }) {
  const participantAvatars = participants.map((participant) => ({
    avatarIndex: participant.participantIndex,
    appearance: getAppearance(participant),
    isSeated: Boolean(participant.seatId),
  }));
  const characterAvatars = (layout?.characters ?? []).map((character, characterIndex) => ({
    avatarIndex: FIRST_CHARACTER_INDEX + characterIndex,
    appearance: character.avatar,
    isSeated: false,
  }));
  return [...participantAvatars, ...characterAvatars].map(({ isSeated, ...avatar }) => {
    const isSpeaking = speakingIndexes.includes(avatar.avatarIndex);
    const standingClip = isSpeaking ? 'talk' : 'idle';
    return { ...avatar, isSpeaking, defaultClip: isSeated ? 'sit' : standingClip };
  });
}

/** Copies a world's appearances, clips and poses to a crowd renderer on each frame. */
export function createCrowdController(world, crowd) {
  const appearanceKeys = new Array(AVATAR_INDEX_COUNT).fill('null');
  let avatars = [];
  let appliedState = null;
  let hiddenIndex = null;

  function applyState(state) {
    appliedState = state;
    avatars = listAvatars(state).filter(({ avatarIndex }) => avatarIndex !== hiddenIndex);
    const appearances = new Array(AVATAR_INDEX_COUNT).fill(null);
    for (const { avatarIndex, appearance } of avatars) appearances[avatarIndex] = appearance;
    appearances.forEach((appearance, avatarIndex) => {
      const appearanceKey = JSON.stringify(appearance);
      if (appearanceKey !== appearanceKeys[avatarIndex]) {
        crowd.setAppearance(avatarIndex, appearance);
      }
      appearanceKeys[avatarIndex] = appearanceKey;
    });
    for (const { avatarIndex, isSpeaking } of avatars) crowd.setSpeaking(avatarIndex, isSpeaking);
    crowd.setOwnAvatarIndex(state.participantIndex);
  }

  function update() {
    const { poses, gestures, movement, cameraRig, clock } = world;
    const state = world.store.getState();
    const cameraDistance = getPlanarDistance(cameraRig.camera.position, movement.pose);
    const nextHiddenIndex = cameraDistance < FIRST_PERSON_DISTANCE ? state.participantIndex : null;
    if (state !== appliedState || nextHiddenIndex !== hiddenIndex) {
      hiddenIndex = nextHiddenIndex;
      applyState(state);
    }

    for (const avatar of avatars) {
      const { avatarIndex } = avatar;
      const stationaryClip = gestures.clips[avatarIndex] ?? avatar.defaultClip;
      const clip = poses.walkingFlags[avatarIndex] ? 'walk' : stationaryClip;
      if (clip !== avatar.clip) crowd.setClip(avatarIndex, clip);
      avatar.clip = clip;
    }
    crowd.poses.set(poses.values);
    crowd.update(cameraRig.camera, clock.timeSeconds);
  }

  return { update };
}
