import { TITLE_LENGTH } from '@rotunda/protocol/limits.js';
import { normalizeLine } from '@rotunda/protocol/text.js';

/** Selects the icon of a draft. The server decides the real type from the bytes. */
export function guessContentType({ mimeType }) {
  if (mimeType.startsWith('image/')) return 'image';
  if (mimeType.startsWith('video/')) return 'video';
  return mimeType === 'application/pdf' ? 'slides' : 'model';
}

/** "Stage_plan v2.final.PNG" becomes "Stage plan v2.final". */
export function suggestTitle({ name }) {
  const title = normalizeLine(name.replace(/\.\w+$/, '').replaceAll('_', ' '));
  return Array.from(title).slice(0, TITLE_LENGTH.max).join('');
}
