export const SAFETY_SERVER_EVENTS = {
  /** `{ blockedUserIds }`, sent only to the user who made the change. */
  blocksChanged: 'blocks:changed',
  /** `{ messageId }` */
  chatRemoved: 'chat:removed',
};

export const REPORT_NOTE_LENGTH = { min: 0, max: 500 };

/** True for the report kinds whose target a manager can delete. */
export function isRemovableKind(kind) {
  return kind === 'message' || kind === 'content';
}
