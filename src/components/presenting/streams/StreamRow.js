import { Button } from '../../ui/Button.js';
import { ListRow } from '../../ui/ListRow.js';
import { Thumbnail } from '../../ui/Thumbnail.js';
import { useWorld } from '../../world/worldContext.js';
import { setOpenStream } from '../presentingSlices.js';
import { useStopStream } from './useStopStream.js';
import { useStreamDetails } from './useStreamDetails.js';

/** A sheet's row for what a screen shows. Pressing it closes the sheet and opens it full screen. */
export function StreamRow({ stream, onClose }) {
  const world = useWorld();
  const { item, icon, title, screenName } = useStreamDetails(stream);
  const stopStream = useStopStream(stream);

  function openStream() {
    onClose();
    setOpenStream(world, stream.id);
  }

  return (
    <ListRow
      title={title}
      subtitle={`On ${screenName}`}
      leading={<Thumbnail imageUrl={item?.thumbnailUrl} icon={icon} />}
      trailing={
        stopStream && (
          <Button
            pill
            variant="dangerOutline"
            label="Stop"
            accessibilityLabel={`Stop ${title}`}
            onPress={stopStream}
          />
        )
      }
      onPress={openStream}
    />
  );
}
