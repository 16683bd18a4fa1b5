import { Sheet } from '../ui/Sheet.js';
import { ContentBrowser } from './ContentBrowser.js';

/**
 * A Sheet for choosing a ready item. It stays open after `onSelect`, so the caller can ask a
 * question or show a refusal first.
 *
 * @param {{ visible: boolean, onClose: () => void, title: string, types?: string[],
 *   onSelect: (item: import('./api.js').ContentItem) => void }} props
 */
export function ContentPickerSheet({ types, onSelect, ...sheetProps }) {
  return (
    <Sheet scroll={false} height="90%" {...sheetProps}>
      <ContentBrowser types={types} onSelect={onSelect} />
    </Sheet>
  );
}
