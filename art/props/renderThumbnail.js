import sharp from 'sharp';
import { Box3, DoubleSide, Ray, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { createGeometry } from '../scenes/kit/geometry.js';
import { RGB_CHANNELS, encodeSrgb } from '../scenes/math/colors.js';
import { RADIANS_PER_DEGREE } from '../scenes/math/scalars.js';

export const THUMBNAIL_SIZE = 256;

/** Rays a side. The image is scaled down to `THUMBNAIL_SIZE`, which antialiases it. */
const SAMPLE_COUNT = THUMBNAIL_SIZE * 2;
const VIEW_YAW = 28 * RADIANS_PER_DEGREE;
const VIEW_PITCH = 20 * RADIANS_PER_DEGREE;

/** The fraction of the image that the prop's longer side spans. */
const FILL_FRACTION = 0.88;

function interpolateColor(colors, { face, barycoord }) {
  return RGB_CHANNELS.map(
    (channel) =>
      colors[face.a * 4 + channel] * barycoord.x +
      colors[face.b * 4 + channel] * barycoord.y +
      colors[face.c * 4 + channel] * barycoord.z,
  );
}

/** Ray-casts an orthographic three-quarter view of a baked mesh to a PNG with a transparent background. */
export function renderThumbnail({ positions, colors, indices }) {
  const geometry = createGeometry(positions, indices).rotateY(VIEW_YAW).rotateX(VIEW_PITCH);
  const hierarchy = new MeshBVH(geometry);
  const bounds = hierarchy.getBoundingBox(new Box3());
  const center = bounds.getCenter(new Vector3());
  const size = bounds.getSize(new Vector3());
  const sampleSpacing = Math.max(size.x, size.y) / FILL_FRACTION / SAMPLE_COUNT;

  const pixels = new Uint8ClampedArray(SAMPLE_COUNT * SAMPLE_COUNT * 4);
  const ray = new Ray(new Vector3(), new Vector3(0, 0, -1));
  for (let row = 0; row < SAMPLE_COUNT; row++) {
    for (let column = 0; column < SAMPLE_COUNT; column++) {
      ray.origin.set(
        center.x + (column - SAMPLE_COUNT / 2) * sampleSpacing,
        center.y - (row - SAMPLE_COUNT / 2) * sampleSpacing,
        bounds.max.z + 1,
      );
      const hit = hierarchy.raycastFirst(ray, DoubleSide);
      if (!hit) continue;
      const color = interpolateColor(colors, hit).map((value) => encodeSrgb(value) * 255);
      pixels.set([...color, 255], (row * SAMPLE_COUNT + column) * 4);
    }
  }
  return sharp(pixels, { raw: { width: SAMPLE_COUNT, height: SAMPLE_COUNT, channels: 4 } })
    .resize(THUMBNAIL_SIZE)
    .png({ compressionLevel: 9 })
    .toBuffer();
}
