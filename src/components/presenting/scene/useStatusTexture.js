import { colors } from '../../../global/theme.js';
import { getSignImageUrl } from '../../world/renderer/signImageUrl.js';
import { useTexture } from '../../world/renderer/useTexture.js';
import { STATUS_MESSAGES } from '../statusMessages.js';

/** Returns a picture of `STATUS_MESSAGES[status]` in the shape of `quad`, or null until it loads. */
export function useStatusTexture(quad, status) {
  const { title, message } = STATUS_MESSAGES[status];
  const content = { style: 'screen', text: title, caption: message, color: colors.action };
  return useTexture(getSignImageUrl(quad, content)).texture;
}
