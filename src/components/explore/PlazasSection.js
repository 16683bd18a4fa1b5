import { useWindowDimensions } from 'react-native';
import { useIsOffline } from '../../data/connectivity.js';
import { useJoinLocation } from '../locations/useJoinLocation.js';
import { CardSkeleton } from '../ui/CardSkeleton.js';
import { Grid } from '../ui/Grid.js';
import { QueryState } from '../ui/QueryState.js';
import { Section } from '../ui/Section.js';
import { PlazaCard } from './PlazaCard.js';
import { usePlazasQuery } from './usePlazasQuery.js';

/** Below this width, at the default text size, a name no longer fits beside its Join button. */
const MIN_TWO_COLUMN_WIDTH = 360;

export function PlazasSection() {
  const plazasQuery = usePlazasQuery();
  const isOffline = useIsOffline();
  const { joinLocation, joiningLocationId } = useJoinLocation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;

  return (
    <Section title="Plazas">
      <QueryState
        query={plazasQuery}
        skeleton={<CardSkeleton columnCount={columnCount} />}
        errorTitle="The plazas didn't load"
        offlineTitle="The plazas need a connection"
      >
        {({ items }) => (
          <Grid columnCount={columnCount}>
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
