const ROLE_LABELS = { host: 'Host', coHost: 'Co-host', speaker: 'Speaker' };
const OUTFIT_OVERRIDE_LABELS = { labCoat: 'In a lab coat', safetyVest: 'In a safety vest' };

/** Returns the line below a participant's name, which is empty when there is nothing to report. */
export function describeParticipant({ role, outfitOverrideId, seatId }, note) {
  return [ROLE_LABELS[role], OUTFIT_OVERRIDE_LABELS[outfitOverrideId], seatId && 'Seated', note]
    .filter(Boolean)
    .join(' · ');
}
