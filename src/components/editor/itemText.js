import { OUTFIT_LABELS } from '../avatarSetup/optionLabels.js';

export const ITEM_KINDS = {
  spawn: { label: 'Where visitors appear', icon: 'map-marker-account-outline' },
  prop: { label: 'Object', icon: 'sofa-outline' },
  content: { label: 'Content', icon: 'cube-outline' },
  text: { label: 'Text sign', icon: 'format-text' },
  portal: { label: 'Portal', icon: 'door-open' },
  outfitRegion: { label: 'Outfit zone', icon: 'tshirt-crew-outline' },
  tableRegion: { label: 'Table zone', icon: 'account-voice' },
  character: { label: 'AI character', icon: 'robot-happy-outline' },
};

export const REGION_OUTFIT_LABELS = {
  labCoat: 'Lab coat',
  safetyVest: 'Safety vest',
  ...OUTFIT_LABELS,
};

export function formatMeters(...lengths) {
  return `${lengths.map((length) => Number(length.toFixed(2))).join(' × ')} m`;
}

/** "Lab zone · lab coat" */
export function describeRegion({ name, outfitOverrideId }) {
  const detail = outfitOverrideId
    ? REGION_OUTFIT_LABELS[outfitOverrideId].toLowerCase()
    : 'group voice';
  return `${name} · ${detail}`;
}
