import { Layer } from '../../builder/styles.js';
import { addHills, addSkyline } from '../../kit/horizon.js';
import { addRectangle } from '../../kit/primitives.js';
import { addSkyDome, addStratusClouds } from '../../kit/sky.js';
import { computeSmoothstep } from '../../math/scalars.js';

const STAR_COUNT = 320;
const STAR_DISTANCE = 750;

function addStar(builder) {
  const { random } = builder;
  const elevation = random.getNumber(14, 60);
  const size = random.getNumber(1.1, 2.1);
  const star = builder.createChild({
    pitch: elevation,
    yaw: random.getNumber(0, 360),
    roll: 45,
    layer: Layer.BACKDROP,
    sortDistance: STAR_DISTANCE,
  });
  const alpha = random.getNumber(0.3, 0.9) * computeSmoothstep(12, 30, elevation);
  addRectangle(star, {
    position: [0, 0, -STAR_DISTANCE],
    width: size,
    height: size,
    color: '#ffffff',
    alpha,
  });
}

export function addBackdrop(builder) {
  addSkyDome(builder);
  addStratusClouds(builder, {
    cloudCount: 8,
    minElevation: 8,
    maxElevation: 19,
    litColor: '#7a3cb8',
    shadeColor: '#ff86a0',
    alpha: 0.45,
  });
  for (let index = 0; index < STAR_COUNT; index++) addStar(builder);
  addHills(builder, {
    radius: 420,
    height: 50,
    color: '#5a3ca8',
    hazeWeight: 0.3,
    frequency: 5,
    segmentCount: 100,
  });
  addSkyline(builder, {
    buildingCount: 70,
    minRadius: 150,
    maxRadius: 220,
    minHeight: 16,
    maxHeight: 62,
    color: '#4a3a9a',
    hazeWeight: 0.05,
    windowColors: ['#ffd08a', '#ff9ad0', '#8fdcff'],
  });
}
