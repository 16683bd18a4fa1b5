import { NewWorldButton } from '../editor/library/NewWorldButton.js';
import { WorldsSegment } from '../editor/library/WorldsSegment.js';
import { RecordingsSegment } from '../recordings/library/RecordingsSegment.js';
import { UploadButton } from '../uploads/UploadButton.js';
import { ContentSegment } from './ContentSegment.js';

/**
 * The segments of the Create tab. `Body` fills the panel and scrolls itself, as a PagedList does.
 * The optional `Action` is the header's button.
 *
 * @type {{ value: string, label: string, Body: import('react').ComponentType, Action?: import('react').ComponentType }[]}
 */
export const CREATE_SEGMENTS = [
  { value: 'content', label: 'Content', Body: ContentSegment, Action: UploadButton },
  { value: 'worlds', label: 'Worlds', Body: WorldsSegment, Action: NewWorldButton },
  { value: 'recordings', label: 'Recordings', Body: RecordingsSegment },
];
