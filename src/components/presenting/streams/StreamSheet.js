import { STREAM_CLIENT_EVENTS } from '@rotunda/protocol/streams.js';
import { useState } from 'react';
import { ContentPickerSheet } from '../../content/ContentPickerSheet.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { RadioRow } from '../../ui/RadioRow.js';
import { Section } from '../../ui/Section.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { useTierGate } from '../../upgrade/useTierGate.js';
import { selectLayout } from '../../world/state/selectors.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { useWorldSheet } from '../../world/WorldSheetProvider.js';
import {
  findStream,
  selectCanControlPlayback,
  selectCanStop,
  selectStreams,
} from '../selectors.js';
import { useShareItem } from '../useShareItem.js';
import { StreamLinkSheet } from './StreamLinkSheet.js';
import { StreamRow } from './StreamRow.js';

function StreamPickerSheet({ screenObjectId, onClose, ...pickerProps }) {
  const shareItem = useShareItem();

  async function showItem(item) {
    if (await shareItem(STREAM_CLIENT_EVENTS.set, item, { screenObjectId })) onClose();
  }

  return <ContentPickerSheet onSelect={showItem} onClose={onClose} {...pickerProps} />;
}

function SourceRows({ screenObjectId, runIfPaid }) {
  const { openSheet } = useWorldSheet();
  const canPlayVideo = useWorldSelector(selectCanControlPlayback);
  const openPicker = (title, types) =>
    openSheet(StreamPickerSheet, { screenObjectId, title, types });
  return (
    <ListGroup>
      <ListRow
        icon="presentation"
        title="Slides or an image"
        subtitle="You turn the pages for everyone"
        onPress={() => openPicker('Choose slides or an image', ['slides', 'image'])}
      />
      {canPlayVideo && (
        <>
          <ListRow
            icon="video-outline"
            title="Video"
            subtitle="Everyone watches in sync"
            onPress={() => runIfPaid(() => openPicker('Choose a video', ['video']))}
          />
          <ListRow
            icon="link-variant"
            title="Link or live stream"
            subtitle="An MP4 file or an HLS stream"
            onPress={() => runIfPaid(() => openSheet(StreamLinkSheet, { screenObjectId }))}
          />
        </>
      )}
    </ListGroup>
  );
}

/** Chooses a screen, and what to show on it. */
export function StreamSheet({ visible, initialScreenId, onClose }) {
  const { screens } = useWorldSelector(selectLayout);
  const streams = useWorldSelector(selectStreams);
  const [screenId, setScreenId] = useState(initialScreenId);
  const { runIfPaid, upgradeSheet } = useTierGate('Streaming');
  // The session can move to another location while the sheet is mounted.
  const screen = screens.find(({ id }) => id === screenId) ?? screens[0];
  const stream = screen && findStream(streams, screen);
  const canReplace = useWorldSelector((state) => !stream || selectCanStop(state, stream));
  if (!screen) return null;

  return (
    <>
      <Sheet visible={visible} title="Show on a screen" onClose={onClose}>
        {screens.length > 1 && (
          <ListGroup role="radiogroup" aria-label="Screen">
            {screens.map((option) => (
              <RadioRow
                key={option.id}
                title={option.name}
                value={findStream(streams, option) ? 'In use' : undefined}
                selected={option === screen}
                onPress={() => setScreenId(option.id)}
              />
            ))}
          </ListGroup>
        )}
        {stream && (
          <Section title="Showing now">
            <ListGroup>
              <StreamRow stream={stream} onClose={onClose} />
            </ListGroup>
          </Section>
        )}
        {canReplace ? (
          <Section title={stream ? 'Replace with' : `On ${screen.name}`}>
            <SourceRows screenObjectId={screen.id} runIfPaid={runIfPaid} />
          </Section>
        ) : (
          <Text variant="caption">You can use this screen when its presenter has finished.</Text>
        )}
      </Sheet>
      {upgradeSheet}
    </>
  );
}
