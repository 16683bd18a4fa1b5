import { EmptyState } from '../../ui/EmptyState.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { Section } from '../../ui/Section.js';
import { selectLayout } from '../../world/state/selectors.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { useWorldSheet } from '../../world/WorldSheetProvider.js';
import { ObjectRow } from '../objects/PlacedObjectsSheet.js';
import { selectCanLoadContent, selectPlacedObjects, selectStreams } from '../selectors.js';
import { StreamRow } from '../streams/StreamRow.js';
import { StreamSheet } from '../streams/StreamSheet.js';
import { LocationObjectRow } from './LocationObjectRow.js';

function RowSection({ title, children }) {
  if (children.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>{children}</ListGroup>
    </Section>
  );
}

/** What the scene would show: streams, placed content, and the location's own content and texts. */
function ContentTab() {
  const { openSheet, closeSheet } = useWorldSheet();
  const { objects, screens } = useWorldSelector(selectLayout);
  const streams = useWorldSelector(selectStreams);
  const placedObjects = useWorldSelector(selectPlacedObjects);
  const canPresent = useWorldSelector(selectCanLoadContent) && screens.length > 0;
  const locationObjects = objects.filter(({ kind }) => kind !== 'prop');

  if (streams.length + placedObjects.length + locationObjects.length === 0) {
    return (
      <EmptyState
        icon="presentation"
        title="Nothing is being shown"
        message="Slides, videos, pictures and models appear here when someone shares them."
        actionLabel="Show something"
        onAction={canPresent ? () => openSheet(StreamSheet) : undefined}
      />
    );
  }
  return (
    <>
      <RowSection title="On screen">
        {streams.map((stream) => (
          <StreamRow key={stream.id} stream={stream} onClose={closeSheet} />
        ))}
      </RowSection>
      <RowSection title="Placed items">
        {placedObjects.map((object) => (
          <ObjectRow key={object.id} object={object} onClose={closeSheet} />
        ))}
      </RowSection>
      <RowSection title="In this world">
        {locationObjects.map((object) => (
          <LocationObjectRow key={object.id} object={object} />
        ))}
      </RowSection>
    </>
  );
}

export const CONTENT_LIST_TAB = { id: 'content', label: 'Content', Component: ContentTab };
