import { CONTENT_TYPES } from '../../content/contentLabels.js';
import { selectLayout } from '../../world/state/selectors.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { findScreen } from '../selectors.js';
import { STATUS_MESSAGES, getItemStatus } from '../statusMessages.js';
import { usePresentedItem } from '../usePresentedItem.js';
import { useVideoPlayback } from '../video/videoPlayback.js';

/** Describes a stream as this viewer sees it. `status` is a VideoPlayback status for every type. */
export function useStreamDetails(stream) {
  const layout = useWorldSelector(selectLayout);
  const { item, refetch, ...loadState } = usePresentedItem(stream.contentId);
  const playback = useVideoPlayback();
  const { status, retry } =
    stream.type === 'video'
      ? playback
      : { status: item ? 'ready' : getItemStatus(loadState), retry: refetch };
  const contentType = CONTENT_TYPES[stream.type];
  const host = stream.url ? new URL(stream.url).host : null;

  return {
    item,
    host,
    status,
    retry,
    title: item?.title ?? host ?? contentType.label,
    icon: STATUS_MESSAGES[status]?.icon ?? contentType.icon,
    screenName: findScreen(layout, stream)?.name,
  };
}
