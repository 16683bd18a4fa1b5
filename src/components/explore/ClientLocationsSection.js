import { useIsOffline } from '../../data/connectivity.js';
import { useLocationsQuery } from '../locations/useLocationsQuery.js';
import { Section } from '../ui/Section.js';
import { LOCATION_PAGE_SIZE, LocationRows } from './LocationRows.js';

/** The published client locations. The section is absent when there are none to show. */
export function ClientLocationsSection() {
  const query = useLocationsQuery({ kind: 'client', limit: LOCATION_PAGE_SIZE }, { persist: true });
  const isOffline = useIsOffline();
  if (query.data ? query.data.items.length === 0 : isOffline) return null;
  return (
    <Section title="Organisation worlds">
      <LocationRows query={query} errorTitle="The worlds didn't load" />
    </Section>
  );
}
