import { memo } from 'react';
import { useWorldSelector } from '../../world/worldContext.js';
import { selectPlacedObjects } from '../selectors.js';
import { ContentObject } from './ContentObject.js';

// Dragging an object changes the list on every frame.
const MemoizedContentObject = memo(ContentObject);

/** A scene layer with the world's placed objects. */
export function PlacedObjectsLayer() {
  return useWorldSelector(selectPlacedObjects).map((object) => (
    <MemoizedContentObject
      key={object.id}
      contentId={object.contentId}
      pose={object}
      scale={object.scale}
    />
  ));
}
