import { OBJECT_CLIENT_EVENTS } from '@rotunda/protocol/placedObjects.js';
import { ContentPickerSheet } from '../../content/ContentPickerSheet.js';
import { useWorld } from '../../world/worldContext.js';
import { setSelectedObject } from '../presentingSlices.js';
import { useShareItem } from '../useShareItem.js';
import { findPlacementPose } from './objectTransforms.js';

export function LoadContentSheet({ visible, onClose }) {
  const world = useWorld();
  const shareItem = useShareItem();

  async function placeItem(item) {
    const transform = { ...findPlacementPose(world, item), scale: 1 };
    const object = await shareItem(OBJECT_CLIENT_EVENTS.place, item, transform);
    if (!object) return;
    onClose();
    setSelectedObject(world, object.id);
  }

  return (
    <ContentPickerSheet
      visible={visible}
      title="Load content"
      subtitle="It appears in front of you, for everyone here."
      onSelect={placeItem}
      onClose={onClose}
    />
  );
}
