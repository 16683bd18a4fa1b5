import { Layer } from '../../builder/styles.js';
import { addBush, addLeaf } from '../../kit/foliage.js';
import { FOLIAGE_PALETTES } from '../../kit/palette.js';
import { mixColors } from '../../math/colors.js';
import { createVector } from '../../math/points.js';

const STRAND_COUNT = 5;
const LEAVES_PER_METER = 10;

function addStrand(builder, x, length) {
  const { random } = builder;
  const normal = createVector([0, 0.3, 1]).normalize();
  for (let distance = 0; distance < length; distance += 1 / LEAVES_PER_METER) {
    const fraction = distance / length;
    const offsetX = random.getNumber(-0.13, 0.13) * (1.2 - fraction);
    addLeaf(builder, {
      center: createVector([x + offsetX, 0.1 - distance, random.getNumber(0.7, 0.82)]),
      normal,
      halfLength: 0.21 - fraction * 0.1,
      color:
        fraction < 0.3
          ? mixColors(...FOLIAGE_PALETTES.green, random.getNumber(0.3, 1))
          : mixColors(...FOLIAGE_PALETTES.violet, fraction * 0.45 + random.getNumber(0, 0.25)),
    });
  }
}

/** Adds a bush at the builder's origin, with flowering strands that hang on its +Z side. */
export function addWisteria(builder, { maxStrandLength }) {
  const { random } = builder;
  const cluster = builder.createChild({ layer: Layer.PROP });
  addBush(cluster, { radius: random.getNumber(0.55, 0.85), leafCount: 12 });
  for (let index = 0; index < STRAND_COUNT; index++) {
    addStrand(cluster, random.getNumber(-0.75, 0.75), maxStrandLength * random.getNumber(0.22, 1));
  }
}
