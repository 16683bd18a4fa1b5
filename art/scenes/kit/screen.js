import { Shading } from '../builder/styles.js';
import { mixColors } from '../math/colors.js';
import { addFrame } from './frame.js';
import { BLUE, NAVY } from './palette.js';
import { addRectangle } from './primitives.js';

const ASPECT_RATIO = 16 / 9;
const BEZEL_COLOR = '#141a3c';

/**
 * Adds a blank 16:9 display facing +Z, with its obstacle, a point light and the layout's screen.
 * `position` is the centre of the picture. The housing extends `depth` behind it and its panel is
 * recessed by half of that, which keeps the picture in front at 16 depth bits.
 */
export function addScreen(
  builder,
  {
    id = 'main',
    name = 'Main screen',
    position,
    yaw,
    width,
    depth = 0.4,
    bezelWidth = 0.12,
    lightColor = BLUE,
    lightIntensity = width * 0.7,
  },
) {
  const screen = builder.createChild({ position, yaw });
  const height = width / ASPECT_RATIO;
  const outerWidth = width + 2 * bezelWidth;
  const outerHeight = height + 2 * bezelWidth;
  addFrame(screen, {
    width,
    height,
    barWidth: bezelWidth,
    depth,
    backZ: -depth,
    cellSize: Infinity,
    color: BEZEL_COLOR,
  });
  addRectangle(screen, {
    position: [0, 0, -depth / 2],
    width,
    height,
    color: (vertex) =>
      mixColors(
        NAVY,
        '#1c2466',
        0.5 + vertex.position.x / width / 2 - vertex.position.y / height / 2,
      ),
    shading: Shading.PRELIT,
  });
  if (lightIntensity > 0) {
    screen.addPointLight({
      position: [0, -height / 5, width / 6],
      color: lightColor,
      intensity: lightIntensity,
      range: 10,
    });
  }
  const shape = { type: 'box', z: -depth / 2, width: outerWidth, depth };
  screen.layout.addObstacle({ shape, y: -outerHeight / 2, height: outerHeight });
  screen.layout.addScreen({ id, name, width, height });
}
