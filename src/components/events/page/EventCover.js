import { Badge } from '../../ui/Badge.js';
import { CoverCard } from '../../ui/CoverCard.js';

export function EventCover({ event: { location, state } }) {
  if (!location) return null;
  return (
    <CoverCard
      large
      greyed={state === 'cancelled'}
      imageUrl={location.coverUrl}
      title={location.name}
      badge={state === 'live' && <Badge tone="live" label="LIVE" />}
    />
  );
}
