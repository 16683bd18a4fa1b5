import { GIGABYTE, MEGABYTE } from '@rotunda/protocol/content.js';
import { formatCount, formatDuration } from '../../global/formatters.js';

const KILOBYTE = 1024;

export const CONTENT_TYPES = {
  model: { label: '3D model', pluralNoun: '3D models', icon: 'cube-outline' },
  image: { label: 'Image', pluralNoun: 'images', icon: 'image-outline' },
  video: { label: 'Video', pluralNoun: 'videos', icon: 'video-outline' },
  slides: { label: 'Slides', pluralNoun: 'slides', icon: 'presentation' },
};

export const SCOPES = {
  private: { label: 'Private', icon: 'lock-outline' },
  org: { label: 'Organisation', icon: 'domain' },
  public: { label: 'Public', icon: 'earth' },
};

function getSizeUnit(sizeBytes) {
  if (sizeBytes >= GIGABYTE) return { unitBytes: GIGABYTE, symbol: 'GB' };
  return sizeBytes >= MEGABYTE
    ? { unitBytes: MEGABYTE, symbol: 'MB' }
    : { unitBytes: KILOBYTE, symbol: 'KB' };
}

function roundSize(value) {
  return Number(value.toFixed(value < 10 ? 1 : 0));
}

/** "640 KB", "4.2 MB", "20 GB" */
export function formatSize(sizeBytes) {
  const { unitBytes, symbol } = getSizeUnit(sizeBytes);
  return `${roundSize(sizeBytes / unitBytes)} ${symbol}`;
}

/** "92 of 144 MB" */
export function formatTransfer(sentBytes, totalBytes) {
  return `${roundSize(sentBytes / getSizeUnit(totalBytes).unitBytes)} of ${formatSize(totalBytes)}`;
}

function formatExtent(item) {
  if (item.type === 'video') return formatDuration(Math.max(1, item.durationSec));
  return item.type === 'slides' ? formatCount(item.pageCount, 'page') : formatSize(item.sizeBytes);
}

/** "Video · 2:14", "3D model · 4 MB" */
export function formatContentSummary(item) {
  return `${CONTENT_TYPES[item.type].label} · ${formatExtent(item)}`;
}

/** "1920 × 1080", or a model's "1.5 × 0.77 × 0.24 m" */
export function formatDimensions({ width, height, dimensions }) {
  if (!dimensions) return `${width} × ${height}`;
  const sides = [dimensions.width, dimensions.height, dimensions.depth];
  return `${sides.map((side) => Number(side.toFixed(2))).join(' × ')} m`;
}
