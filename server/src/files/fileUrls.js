import { timingSafeEqual } from 'node:crypto';
import { MIN_FILE_URL_LIFETIME_MS } from '#protocol/content.js';
import { signValues } from '../platform/crypto.js';

/** @typedef {{ kind: string, resourceId: string, fileName: string }} FileReference */

function signFile(config, { kind, resourceId, fileName }, { viewer, expires }) {
  return signValues(config, 'fileUrl', kind, resourceId, fileName, viewer, expires);
}

/** The time is rounded up, so a file keeps one cacheable URL for a whole interval. */
function getFileUrlExpiry({ clock }) {
  const intervalIndex = Math.ceil(clock.now() / MIN_FILE_URL_LIFETIME_MS);
  return new Date((intervalIndex + 1) * MIN_FILE_URL_LIFETIME_MS);
}

/**
 * Returns a URL that needs no header, and that works only while the access token is valid.
 *
 * @param {string} tokenHash `request.tokenHash`. A hash cannot be used as a bearer token.
 * @param {FileReference} file
 */
export function createFileUrl(context, tokenHash, file) {
  const claims = { viewer: tokenHash, expires: getFileUrlExpiry(context).getTime() };
  const query = new URLSearchParams({
    ...claims,
    signature: signFile(context.config, file, claims),
  });
  return `${context.config.publicUrl}/files/${file.kind}/${file.resourceId}/${file.fileName}?${query}`;
}

/** @param {{ viewer: string, expires: number, signature: string }} query */
export function isFileUrlValid({ clock, config }, file, query) {
  const expectedSignature = Buffer.from(signFile(config, file, query));
  const signature = Buffer.from(query.signature);
  return (
    signature.length === expectedSignature.length &&
    timingSafeEqual(signature, expectedSignature) &&
    query.expires > clock.now().getTime()
  );
}
