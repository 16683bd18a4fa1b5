import { formatCount } from '../../../global/formatters.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { Section } from '../../ui/Section.js';
import { LEFT_TO_RIGHT_MARK, formatNames } from '../activity/summarizeActivities.js';
import { ExtensionPoint } from '../ExtensionPoint.js';
import { useSeatActions } from '../seats/useSeatActions.js';
import {
  selectFreeSeats,
  selectLayout,
  selectOwnSeatId,
  selectParticipants,
} from '../state/selectors.js';
import { useEnterPortal } from '../usePortals.js';
import { useWalkActions } from '../useWalkActions.js';
import { useWorldSelector } from '../worldContext.js';

/** Everywhere that the user could walk or travel to in 3D. */
export function PlacesTab() {
  const { regions, portals } = useWorldSelector(selectLayout);
  const tables = regions.filter(({ kind }) => kind === 'table');
  return (
    <>
      {tables.length > 0 && <TablesSection tables={tables} />}
      <DestinationsSection />
      <ExtensionPoint name="placeSections" />
      {portals.length > 0 && <PortalsSection portals={portals} />}
    </>
  );
}

function TablesSection({ tables }) {
  const participants = useWorldSelector(selectParticipants);
  const { walkToRegion } = useWalkActions();

  function describeTable(table) {
    const names = participants
      .filter(({ tableRegionId }) => tableRegionId === table.id)
      .map(({ displayName }) => displayName);
    return names.length === 0 ? 'Nobody here yet' : LEFT_TO_RIGHT_MARK + formatNames(names);
  }

  return (
    <Section title="Join a table">
      <ListGroup>
        {tables.map((table) => (
          <ListRow
            key={table.id}
            icon="table-chair"
            title={table.name}
            subtitle={describeTable(table)}
            onPress={() => walkToRegion(table)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function DestinationsSection() {
  const { regions, stage, spawnPoints } = useWorldSelector(selectLayout);
  const freeSeats = useWorldSelector(selectFreeSeats);
  const isSeated = useWorldSelector(selectOwnSeatId) !== null;
  const { walkToNearestSeat } = useSeatActions();
  const { walkToPoint, walkToRegion } = useWalkActions();

  return (
    <Section title="Walk to">
      <ListGroup>
        {!isSeated && freeSeats.length > 0 && (
          <ListRow
            icon="seat-outline"
            title="Nearest seat"
            subtitle={formatCount(freeSeats.length, 'free seat')}
            onPress={() => walkToNearestSeat(freeSeats)}
          />
        )}
        <ListRow
          icon="podium"
          title="Stage"
          subtitle="Where presenters stand"
          onPress={() => walkToPoint(stage)}
        />
        <ListRow
          icon="door-open"
          title="Entrance"
          subtitle="Where people arrive"
          onPress={() => walkToPoint(spawnPoints[0])}
        />
        {regions
          .filter(({ kind }) => kind === 'outfit')
          .map((region) => (
            <ListRow
              key={region.id}
              icon="hanger"
              title={region.name}
              subtitle="Your outfit changes here"
              onPress={() => walkToRegion(region)}
            />
          ))}
      </ListGroup>
    </Section>
  );
}

function PortalsSection({ portals }) {
  const enterPortal = useEnterPortal();
  return (
    <Section title="Portals">
      <ListGroup>
        {portals.map((portal) => (
          <ListRow
            key={portal.id}
            icon={portal.targetLocationId ? 'location-enter' : 'earth'}
            title={portal.label}
            onPress={() => enterPortal(portal)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
