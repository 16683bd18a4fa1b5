import { useEffect, useMemo } from 'react';
import { createCrowdRenderer } from './crowdRenderer.js';

/** Returns a crowd renderer that is disposed when the component unmounts. */
export function useCrowdRenderer(avatarAssets) {
  const crowd = useMemo(() => createCrowdRenderer(avatarAssets), [avatarAssets]);
  useEffect(() => crowd.dispose, [crowd]);
  return crowd;
}
