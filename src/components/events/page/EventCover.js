import { Badge } from '../../ui/Badge.js';
import { CoverCard } from '../../ui/CoverCard.js';
import { Text } from '../../ui/Text.js';

/** The location's picture, and the title in full. */
export function EventCover({ event: { title, location, state } }) {
  return (
    <>
      {location && (
        <CoverCard
          large
          greyed={state === 'cancelled'}
          imageUrl={location.coverUrl}
          title={location.name}
          badge={state === 'live' && <Badge tone="live" label="LIVE" />}
        />
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
    </>
  );
}
