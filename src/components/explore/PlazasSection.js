import { useIsOffline } from '../../data/connectivity.js';
import { CardSkeleton } from '../ui/CardSkeleton.js';
import { Grid } from '../ui/Grid.js';
import { QueryState } from '../ui/QueryState.js';
import { Section } from '../ui/Section.js';
import { useToast } from '../ui/useToast.js';
import { useJoinSession } from '../world/useJoinSession.js';
import { PlazaCard } from './PlazaCard.js';
import { usePlazasQuery } from './usePlazasQuery.js';

function getJoinPath(plaza) {
  return `/locations/${plaza.id}/join`;
}

export function PlazasSection() {
  const plazasQuery = usePlazasQuery();
  const isOffline = useIsOffline();
  const { joinSession, joiningPath } = useJoinSession();
  const { showError } = useToast();

  async function joinPlaza(plaza) {
    try {
      await joinSession(getJoinPath(plaza));
    } catch (error) {
      showError(error);
    }
  }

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
                isJoining={joiningPath === getJoinPath(plaza)}
                onJoin={() => joinPlaza(plaza)}
              />
            ))}
          </Grid>
        )}
      </QueryState>
    </Section>
  );
}
