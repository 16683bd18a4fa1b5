import { selectLayout } from '../../world/state/selectors.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { findScreen, selectOpenStream, selectVideoStream } from '../selectors.js';
import { ProjectedView } from './ProjectedView.js';
import { VideoSurface } from './VideoSurface.js';

/** Draws the video behind the GL view, where StreamScreensLayer leaves its screen transparent. */
export function StreamVideoUnderlay() {
  const layout = useWorldSelector(selectLayout);
  const stream = useWorldSelector(selectVideoStream);
  const openStream = useWorldSelector(selectOpenStream);
  const screen = stream && findScreen(layout, stream);
  if (!screen || stream === openStream) return null;
  return (
    <ProjectedView screen={screen}>
      <VideoSurface />
    </ProjectedView>
  );
}
