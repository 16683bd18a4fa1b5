/** Holds the animation clips that replace an avatar's default clip while it is not walking. */
export function createAvatarGestures() {
  const heldClips = new Map();
  const timedGestures = new Map();
  /** The current gesture clip for each avatar index that has one. */
  const clips = [];

  function refreshClip(avatarIndex) {
    clips[avatarIndex] = timedGestures.get(avatarIndex)?.clip ?? heldClips.get(avatarIndex);
  }

  /** Plays `clip` for `durationSeconds`, as for a wave. */
  function playClip(avatarIndex, clip, durationSeconds) {
    timedGestures.set(avatarIndex, { clip, remainingSeconds: durationSeconds });
    refreshClip(avatarIndex);
  }

  /** Loops `clip` until it is called with null, as for a raised hand. */
  function holdClip(avatarIndex, clip) {
    heldClips.set(avatarIndex, clip);
    refreshClip(avatarIndex);
  }

  /** Advances the timed gestures, and returns whether any is playing. */
  function update(deltaSeconds) {
    timedGestures.forEach((gesture, avatarIndex) => {
      gesture.remainingSeconds -= deltaSeconds;
      if (gesture.remainingSeconds > 0) return;
      timedGestures.delete(avatarIndex);
      refreshClip(avatarIndex);
    });
    return timedGestures.size > 0 && deltaSeconds > 0;
  }

  return { clips, playClip, holdClip, update };
}
