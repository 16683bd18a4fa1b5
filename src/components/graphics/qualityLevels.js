export const QUALITY_LEVELS = {
  high: { maxAvatarCount: Infinity, hasReflections: true },
  low: { maxAvatarCount: 30, hasReflections: false },
};
