import { useLocationsQuery } from '../locations/useLocationsQuery.js';
import { useLiveSessionsQuery } from '../sessions/api.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { LiveSessionsSection, SESSION_PAGE_SIZE } from './LiveSessionsSection.js';
import { LOCATION_PAGE_SIZE, LocationRows } from './LocationRows.js';

/** The live sessions, plazas and client locations that match `search`. */
export function SearchResults({ search }) {
  const sessionsQuery = useLiveSessionsQuery({ search, limit: SESSION_PAGE_SIZE });
  const locationsQuery = useLocationsQuery({ search, limit: LOCATION_PAGE_SIZE });
  if ([sessionsQuery, locationsQuery].every(({ data }) => data?.items.length === 0)) {
    return (
      <EmptyState
        icon="magnify"
        title={`Nothing matches “${search}”`}
        message="Try a shorter name. A private session needs its invite link."
      />
    );
  }

  return (
    <>
      <LiveSessionsSection search={search} />
      <Section title="Places">
        <LocationRows
          query={locationsQuery}
          errorTitle="The places didn't load"
          offlineTitle="Search needs a connection"
          empty={<Text variant="caption">No places match “{search}”.</Text>}
        />
      </Section>
    </>
  );
}
