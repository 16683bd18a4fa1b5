import { STREAM_CLIENT_EVENTS } from '@rotunda/protocol/streams.js';
import { IconButton } from '../../ui/IconButton.js';
import { useSessionRequest } from '../../world/useSessionRequest.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { selectCanTurnPages } from '../selectors.js';

export function formatSlidePosition(stream, item) {
  return `Slide ${stream.pageIndex + 1} of ${item.pageCount}`;
}

/** `turnPage(offset)` does nothing past either end, or for a viewer who may not turn pages. */
export function usePageTurning(stream, item) {
  const sendRequest = useSessionRequest();
  const canTurnPages = useWorldSelector((state) => selectCanTurnPages(state, stream));
  const { screenObjectId, pageIndex } = stream;
  const hasPage = (offset) => item.pageUrls[pageIndex + offset] !== undefined;

  function turnPage(offset) {
    if (!canTurnPages || !hasPage(offset)) return;
    sendRequest(STREAM_CLIENT_EVENTS.page, { screenObjectId, pageIndex: pageIndex + offset });
  }

  return { canTurnPages, hasPage, turnPage };
}

/** Puts the presenter's page buttons on either side of `children`. */
export function SlideControls({ stream, item, children }) {
  const { canTurnPages, hasPage, turnPage } = usePageTurning(stream, item);
  if (!canTurnPages) return children;
  const getButtonProps = (offset) => ({
    variant: 'onBrand',
    disabled: !hasPage(offset),
    onPress: () => turnPage(offset),
  });
  return (
    <>
      <IconButton icon="chevron-left" label="Previous slide" {...getButtonProps(-1)} />
      {children}
      <IconButton icon="chevron-right" label="Next slide" {...getButtonProps(1)} />
    </>
  );
}
