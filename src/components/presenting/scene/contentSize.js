const PICTURE_BOUNDS = { width: 1.6, height: 1.6 };
const PICTURE_DEPTH = 0.002;

export const PLACEHOLDER_SIZE = { width: 1.6, height: 0.9, depth: PICTURE_DEPTH };

/** The largest size with the shape of `picture` that fits in `bounds`. */
export function fitWithin(picture, bounds) {
  const scale = Math.min(bounds.width / picture.width, bounds.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** The `{ width, height, depth }` in metres of a ContentObject. A null `item` is its placeholder. */
export function getContentSize(item, scale = 1) {
  const { width, height, depth } = item
    ? (item.dimensions ?? { ...fitWithin(item, PICTURE_BOUNDS), depth: PICTURE_DEPTH })
    : PLACEHOLDER_SIZE;
  return { width: width * scale, height: height * scale, depth: depth * scale };
}
