/** Why an object or a screen does not show its content, for this viewer. `summary` fits a banner. */
export const STATUS_MESSAGES = {
  loading: {
    icon: 'progress-download',
    title: 'Loading…',
    message: 'It will appear in a moment.',
    summary: 'Loading…',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: "This didn't load",
    message: 'Trying again…',
    summary: "This didn't load. Trying again…",
  },
  restricted: {
    icon: 'lock-outline',
    title: 'Not shared with you',
    message: 'Its owner has limited who can see it.',
    summary: 'Not shared with you',
  },
  untrusted: {
    icon: 'shield-alert-outline',
    title: 'Video from another site',
    message: 'Tap to choose whether to play it.',
    summary: 'Tap to play a video from this site',
  },
  notRecorded: {
    icon: 'video-off-outline',
    title: 'Video from another site',
    message: "Recordings don't include it.",
    summary: 'Not in this recording',
  },
};

/** The key of STATUS_MESSAGES for a `usePresentedItem` result that has no item. */
export function getItemStatus({ isRestricted, hasFailed }) {
  if (isRestricted) return 'restricted';
  return hasFailed ? 'failed' : 'loading';
}
