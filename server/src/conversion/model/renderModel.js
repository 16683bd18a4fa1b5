// A small orthographic rasteriser for model thumbnails, so that the server needs no GPU or browser.
import sharp from 'sharp';
import {
  computeAreaNormal,
  computeBounds,
  getWorldPositions,
  iterateTriangles,
  listDrawCalls,
} from './geometry.js';
import { GAMMA, createColorSampler } from './surfaceColors.js';

/** Larger than the thumbnail, so that scaling down smooths the edges. */
const WIDTH = 960;
const HEIGHT = 600;
const FILL_RATIO = 0.8;
const BACKGROUND_COLOR = [221, 225, 250];
const CAMERA_YAW = 0.6;
const CAMERA_PITCH = 0.3;
/** A unit vector in view space. */
const LIGHT_DIRECTION = [-0.36, 0.71, 0.6];
const AMBIENT_INTENSITY = 0.3;
const DIRECT_INTENSITY = 0.75;

function rotatePair(first, second, angle) {
  return [
    first * Math.cos(angle) - second * Math.sin(angle),
    first * Math.sin(angle) + second * Math.cos(angle),
  ];
}

/** In view space x points right, y up and z towards the camera. */
function convertToViewSpace([x, y, z]) {
  const [viewX, horizontalDepth] = rotatePair(x, z, CAMERA_YAW);
  return [viewX, ...rotatePair(y, horizontalDepth, CAMERA_PITCH)];
}

function createProjection(points) {
  const { size, center } = computeBounds(points);
  const scale = FILL_RATIO * Math.min(WIDTH / size[0], HEIGHT / size[1]);
  return ([x, y, z]) => [
    WIDTH / 2 + (x - center[0]) * scale,
    HEIGHT / 2 - (y - center[1]) * scale,
    z,
  ];
}

/** Lights whichever side of the triangle faces the camera. */
function computeBrightness(corners) {
  const normal = computeAreaNormal(corners);
  const dotProduct = normal.reduce((sum, value, axis) => sum + value * LIGHT_DIRECTION[axis], 0);
  const cosine = (Math.sign(normal[2]) * dotProduct) / Math.hypot(...normal);
  return AMBIENT_INTENSITY + DIRECT_INTENSITY * Math.max(0, cosine);
}

function computeSignedArea(start, end, x, y) {
  return (end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0]);
}

/** Calls `drawPixel(pixelIndex, depth, weights)` for each pixel that the triangle covers. */
function rasterizeTriangle(corners, drawPixel) {
  const [first, second, third] = corners;
  const area = computeSignedArea(first, second, third[0], third[1]);
  if (area === 0) return;
  const { min, size } = computeBounds(corners);
  for (let y = Math.ceil(min[1]); y <= min[1] + size[1]; y += 1) {
    for (let x = Math.ceil(min[0]); x <= min[0] + size[0]; x += 1) {
      const weights = [
        computeSignedArea(second, third, x, y) / area,
        computeSignedArea(third, first, x, y) / area,
        computeSignedArea(first, second, x, y) / area,
      ];
      if (weights[0] < 0 || weights[1] < 0 || weights[2] < 0) continue;
      const depth = first[2] * weights[0] + second[2] * weights[1] + third[2] * weights[2];
      drawPixel(y * WIDTH + x, depth, weights);
    }
  }
}

function isBlended({ primitive }) {
  return primitive.getMaterial()?.getAlphaMode() === 'BLEND';
}

async function drawMesh({ pixels, depths, projectPoint }, { primitive, points }) {
  const sampleColor = await createColorSampler(primitive);
  for (const triangle of iterateTriangles(primitive)) {
    const corners = triangle.map((vertexIndex) => points[vertexIndex]);
    const brightness = computeBrightness(corners);
    rasterizeTriangle(corners.map(projectPoint), (pixelIndex, depth, weights) => {
      if (depth <= depths[pixelIndex]) return;
      const color = sampleColor(triangle, weights);
      const alpha = color[3];
      if (alpha === 1) depths[pixelIndex] = depth;
      for (let channel = 0; channel < 3; channel += 1) {
        const value = 255 * (color[channel] * brightness) ** (1 / GAMMA);
        const byteOffset = 3 * pixelIndex + channel;
        pixels[byteOffset] = value * alpha + pixels[byteOffset] * (1 - alpha);
      }
    });
  }
}

/** Draws the model's rest pose from the front right, and returns it as a sharp image. */
export async function renderModel(document) {
  const meshes = listDrawCalls(document)
    .sort((first, second) => isBlended(first) - isBlended(second))
    .map((drawCall) => ({
      primitive: drawCall.primitive,
      points: getWorldPositions(drawCall).map(convertToViewSpace),
    }));
  const frame = {
    pixels: new Uint8ClampedArray(Buffer.alloc(3 * WIDTH * HEIGHT, Buffer.from(BACKGROUND_COLOR))),
    depths: new Float32Array(WIDTH * HEIGHT).fill(-Infinity),
    projectPoint: createProjection(meshes.flatMap(({ points }) => points)),
  };
  for (const mesh of meshes) await drawMesh(frame, mesh);
  return sharp(frame.pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } });
}
