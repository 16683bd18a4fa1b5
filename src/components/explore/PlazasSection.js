import { useIsOffline } from '../../data/connectivity.js';
import { useJoinLocation } from '../locations/useJoinLocation.js';
import { CardSkeleton } from '../ui/CardSkeleton.js';
import { Grid } from '../ui/Grid.js';
import { QueryState } from '../ui/QueryState.js';
import { Section } from '../ui/Section.js';
import { PlazaCard } from './PlazaCard.js';
import { usePlazasQuery } from './usePlazasQuery.js';

export function PlazasSection() {
  const plazasQuery = usePlazasQuery();
  const isOffline = useIsOffline();
  const { joinLocation, joiningLocationId } = useJoinLocation();

  return (
    <Section title="Plazas">
      <QueryState
        query={plazasQuery}
        skeleton={<CardSkeleton />}
        errorTitle="The plazas didn't load"
        offlineTitle="The plazas need a connection"
      >
        {({ items }) => (
          <Grid>
            {items.map((plaza) => (
              <PlazaCard
                key={plaza.id}
                plaza={plaza}
                isOffline={isOffline}
                isJoining={joiningLocationId === plaza.id}
                onJoin={() => joinLocation(plaza)}
              />
            ))}
          </Grid>
        )}
      </QueryState>
    </Section>
  );
}
