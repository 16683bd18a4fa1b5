import { REACTION_STYLES } from './reactionStyles.js';

/** Each symbol is a native view that moves on every frame. */
export const MAX_SYMBOL_COUNT = 16;
export const SYMBOL_DURATION_SECONDS = 2.4;

const CHEST_HEIGHT = 1.2;

function isAvatarInView({ poses, cameraRig }, avatarIndex) {
  const { x, y, z } = poses.getPose(avatarIndex);
  const point = cameraRig.projectPoint(x, y + CHEST_HEIGHT, z);
  return Boolean(point) && point.x >= 0 && point.x <= cameraRig.viewport.width;
}

/**
 * Returns `symbols` with one for `reaction` in place of that participant's previous one. It returns
 * the same array for an avatar out of view or at the limit, except for the user's own reaction.
 */
export function addSymbol(symbols, { participantIndex, reactionId }, world) {
  const otherSymbols = symbols.filter((symbol) => symbol.participantIndex !== participantIndex);
  const isOwn = participantIndex === world.store.getState().participantIndex;
  const isShown =
    isOwn || (otherSymbols.length < MAX_SYMBOL_COUNT && isAvatarInView(world, participantIndex));
  if (!isShown || !REACTION_STYLES[reactionId]) return symbols;
  return [...otherSymbols, { participantIndex, reactionId, startSeconds: world.clock.timeSeconds }];
}

/** Returns the same array unless a symbol has expired. */
export function removeExpiredSymbols(symbols, timeSeconds) {
  const isCurrent = ({ startSeconds }) => timeSeconds - startSeconds < SYMBOL_DURATION_SECONDS;
  return symbols.every(isCurrent) ? symbols : symbols.filter(isCurrent);
}
