import { useLocationsQuery } from '../locations/useLocationsQuery.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { LOCATION_PAGE_SIZE, LocationRows } from './LocationRows.js';

/** The plazas and client locations whose names match `search`. */
export function LocationResultsSection({ search }) {
  const query = useLocationsQuery({ search, limit: LOCATION_PAGE_SIZE });
  return (
    <Section title="Places">
      <LocationRows
        query={query}
        errorTitle="The places didn't load"
        offlineTitle="Search needs a connection"
        empty={<Text variant="caption">No places match “{search}”.</Text>}
      />
    </Section>
  );
}
