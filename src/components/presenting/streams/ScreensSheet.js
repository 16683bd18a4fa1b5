import { EmptyState } from '../../ui/EmptyState.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { Sheet } from '../../ui/Sheet.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { selectStreams } from '../selectors.js';
import { StreamRow } from './StreamRow.js';

export function ScreensSheet({ visible, onClose }) {
  const streams = useWorldSelector(selectStreams);
  return (
    <Sheet visible={visible} title="On the screens" onClose={onClose}>
      {streams.length === 0 ? (
        <EmptyState icon="monitor" title="Nothing is showing now" />
      ) : (
        <ListGroup>
          {streams.map((stream) => (
            <StreamRow key={stream.id} stream={stream} onClose={onClose} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
