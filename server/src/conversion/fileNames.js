export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';

export function getPageFileName(pageIndex) {
  return `page-${pageIndex + 1}.jpg`;
}
