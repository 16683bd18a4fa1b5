import { createRange } from '../math/scalars.js';
import { addGroundRectangle } from './ground.js';

const STRIPE_COLORS = ['#14305a', '#ffc828'];
const STRIPE_LENGTH = 0.5;
const BORDER_WIDTH = 0.3;
const REGION_HEIGHT = 4;

/** Adds a square region that changes outfits, and marks its edge on the floor with hazard stripes. */
export function addOutfitRegion(builder, { id, name, outfitOverrideId, sideLength }) {
  const stripeCount = 2 * Math.round(sideLength / STRIPE_LENGTH / 2) + 1;
  const width = sideLength / stripeCount;
  for (const quadrant of createRange(4)) {
    const edge = builder.createPolarChild((sideLength - BORDER_WIDTH) / 2, quadrant * 90);
    for (const index of createRange(stripeCount)) {
      const x = (index + 0.5) * width - sideLength / 2;
      addGroundRectangle(edge, { x, width, depth: BORDER_WIDTH, color: STRIPE_COLORS[index % 2] });
    }
  }
  builder.layout.addRegion({
    id,
    name,
    kind: 'outfit',
    outfitOverrideId,
    position: [0, -0.5, 0],
    size: [sideLength, REGION_HEIGHT, sideLength],
  });
}
