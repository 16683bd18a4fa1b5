import { TIER_LABELS } from '@rotunda/protocol/organisations.js';
import { Badge } from '../ui/Badge.js';

const TONES_BY_TIER = { free: 'neutral', plus: 'action', enterprise: 'brand' };

export function TierBadge({ tier }) {
  return <Badge label={TIER_LABELS[tier]} tone={TONES_BY_TIER[tier]} />;
}
