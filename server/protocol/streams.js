import { SECOND_MS } from './limits.js';
import { canLoadContent, hasHostRights } from './permissions.js';

/**
 * What one screen shows. It has a `contentId` or a `url`; a recording keeps no `url`.
 *
 * @typedef {object} Stream
 * @property {string} id Changes when the screen gets another source.
 * @property {string} sessionId
 * @property {string} screenObjectId The id of a screen in the layout.
 * @property {boolean} active False only in the event that ends the stream.
 * @property {'video' | 'slides' | 'image'} type
 * @property {string | null} contentId
 * @property {string | null} url
 * @property {boolean} isTrusted False when the viewer must agree before the app requests `url`.
 * @property {string} presenterId
 * @property {number} pageIndex
 * @property {boolean} isPlaying
 * @property {number} positionSec The position in the video at the server time `positionAtMs`.
 * @property {number} positionAtMs
 * @property {number | null} durationSec Null for a `url`, which the server never requests.
 */

export const STREAM_CLIENT_EVENTS = {
  set: 'stream:set',
  playback: 'stream:playback',
  page: 'stream:page',
};

export const STREAM_SERVER_EVENTS = { state: 'stream:state' };

export const STREAM_TYPES = ['video', 'slides', 'image'];

const MAX_URL_LENGTH = 2048;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const VIDEO_PATH_PATTERN = /\.(mp4|m4v|m3u8)$/i;

/** The position in seconds that every viewer's player should have at `serverTimeMs`. */
export function getStreamPosition(stream, serverTimeMs) {
  const elapsedMs = stream.isPlaying ? Math.max(0, serverTimeMs - stream.positionAtMs) : 0;
  return Math.min(stream.positionSec + elapsedMs / SECOND_MS, stream.durationSec ?? Infinity);
}

/** Returns the URL that a user typed, with HTTPS as the default scheme, or null. */
export function parseStreamUrl(text) {
  const address = text.trim();
  try {
    return new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
  } catch {
    return null;
  }
}

/** Returns a message for the user, or null when `text` is an HTTPS MP4 or HLS address. */
export function getStreamUrlError(text) {
  const url = parseStreamUrl(text);
  if (!url) return 'Enter a link such as https://video.example.com/live/index.m3u8.';
  if (url.href.length > MAX_URL_LENGTH) return `Use a link of up to ${MAX_URL_LENGTH} characters.`;
  if (url.protocol !== 'https:') return 'The link must start with https://.';
  if (url.username || url.password) {
    return 'Everyone here receives the link, so it must not contain a user name or password.';
  }
  if (!VIDEO_PATH_PATTERN.test(url.pathname)) {
    return "Use a direct link to an .mp4 file or an .m3u8 stream. A video's web page won't play.";
  }
  return null;
}

/** Also decides who may replace the stream. */
export function canStopStream({ userId, role }, stream) {
  return hasHostRights(role) || stream.presenterId === userId;
}

export function canControlPlayback({ role }) {
  return hasHostRights(role);
}

/** Only the presenter turns pages. Hosts can do it while the presenter is out of the session. */
export function canTurnPages({ userId, role }, session, stream, isPresenterConnected) {
  if (!isPresenterConnected) return hasHostRights(role);
  return stream.presenterId === userId && canLoadContent(role, session);
}
