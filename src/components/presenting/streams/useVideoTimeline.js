import { STREAM_CLIENT_EVENTS, getStreamPosition } from '@rotunda/protocol/streams.js';
import { useCurrentTime } from '../../ui/useCurrentTime.js';
import { useSessionRequest } from '../../world/useSessionRequest.js';
import { useWorld, useWorldSelector } from '../../world/worldContext.js';
import { selectCanControlPlayback } from '../selectors.js';
import { useVideoPlayback } from '../video/videoPlayback.js';

const REFRESH_INTERVAL_MS = 500;

/** The shared clock of a video stream. It renders again as the clock advances. */
export function useVideoTimeline(stream) {
  const { clock } = useWorld();
  const { isLive, durationSec: loadedDurationSec } = useVideoPlayback();
  const canControl = useWorldSelector(selectCanControlPlayback) && !isLive;
  const sendRequest = useSessionRequest();
  useCurrentTime(REFRESH_INTERVAL_MS);

  const durationSec = isLive ? null : (stream.durationSec ?? (loadedDurationSec || null));
  const positionSec = getStreamPosition({ ...stream, durationSec }, clock.getServerTimeMs());
  const { screenObjectId } = stream;
  return {
    isLive,
    canControl,
    positionSec,
    durationSec,
    hasEnded: positionSec === durationSec,
    setPlayback: (changes) =>
      sendRequest(STREAM_CLIENT_EVENTS.playback, { screenObjectId, ...changes }),
  };
}
