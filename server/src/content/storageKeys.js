import { THUMBNAIL_FILE_NAME, getPageFileName } from '../conversion/fileNames.js';

export function getItemPrefix(item) {
  return `content/${item.storageKey}`;
}

export function getUploadPrefix(item) {
  return `${getItemPrefix(item)}/${item.uploadId}`;
}

export function getOriginalKey(item) {
  return `${getUploadPrefix(item)}/original`;
}

export function getFileKey(item, fileName) {
  return `${getUploadPrefix(item)}/${fileName}`;
}

export function listPageFileNames(item) {
  return Array.from({ length: item.pageCount ?? 0 }, (_, pageIndex) => getPageFileName(pageIndex));
}

/** The files of a ready item that may be served. */
export function listFileNames(item) {
  return [item.fileName, THUMBNAIL_FILE_NAME, ...listPageFileNames(item)];
}
