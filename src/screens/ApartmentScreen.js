import { ApartmentOverview } from '../components/apartment/ApartmentOverview.js';
import { useFlagsQuery } from '../components/apartment/api.js';
import { DetailSkeleton } from '../components/ui/DetailSkeleton.js';
import { QueryState } from '../components/ui/QueryState.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function ApartmentScreen() {
  const flagsQuery = useFlagsQuery();
  return (
    <StackScreen title="Apartment" scroll={false}>
      <QueryState
        query={flagsQuery}
        skeleton={<DetailSkeleton />}
        errorTitle="The apartment didn't load"
      >
        {(flags) => <ApartmentOverview isEnabled={flags.apartment} />}
      </QueryState>
    </StackScreen>
  );
}
