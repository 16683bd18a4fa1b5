import { colors } from '../../global/theme.js';

/** How each of the protocol's `REACTION_IDS` looks. The clips are those of the avatars. */
export const REACTION_STYLES = {
  wave: {
    label: 'Wave',
    icon: 'hand-wave',
    color: colors.warning,
    clip: 'wave',
    seatedClip: 'sitWave',
    durationSeconds: 2.5,
  },
  clap: {
    label: 'Clap',
    icon: 'hand-clap',
    color: colors.success,
    clip: 'clap',
    seatedClip: 'sitClap',
    durationSeconds: 3,
  },
  thumbsUp: {
    label: 'Thumbs up',
    icon: 'thumb-up',
    color: colors.action,
    clip: 'clap',
    seatedClip: 'sitClap',
    durationSeconds: 1,
  },
  heart: {
    label: 'Love',
    icon: 'heart',
    color: colors.error,
    clip: 'wave',
    seatedClip: 'sitWave',
    durationSeconds: 1.5,
  },
  dance: {
    label: 'Dance',
    icon: 'music',
    color: colors.brand,
    clip: 'dance',
    seatedClip: 'sitClap',
    durationSeconds: 6,
  },
};
