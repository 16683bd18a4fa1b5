import { sampleSkyColor } from '../builder/environment.js';
import { Shading } from '../builder/styles.js';
import { mixColors, multiplyColor } from '../math/colors.js';
import { createVector } from '../math/points.js';
import { computeSmoothstep } from '../math/scalars.js';

const HIGHLIGHT_COLOR = [1.3, 1.2, 1.05];

/**
 * Returns a style for metal or glass, with diffuse, Fresnel and specular terms as seen from the
 * world-space `viewpoint`. `tint` is a colour or a function of the vertex.
 */
export function createGlossyStyle(
  environment,
  { tint, reflectivity = 0.5, specularStrength = 1, viewpoint = [0, 2.6, 30] },
) {
  const { sunDirection, floorColor } = environment;

  function getColor(vertex) {
    const { normal, worldPosition } = vertex;
    const viewDirection = worldPosition.clone().sub(createVector(viewpoint)).normalize();
    const reflectedDirection = viewDirection.clone().reflect(normal);
    const reflectedColor = mixColors(
      floorColor,
      sampleSkyColor(environment, reflectedDirection),
      computeSmoothstep(-0.15, 0.05, reflectedDirection.y),
    );
    const baseColor = typeof tint === 'function' ? tint(vertex) : tint;
    const diffuse = 0.5 + 0.65 * Math.max(0, normal.dot(sunDirection)) + 0.18 * normal.y;
    const fresnel = (1 - Math.abs(viewDirection.dot(normal))) ** 3;
    const specular = Math.max(0, reflectedDirection.dot(sunDirection)) ** 14;
    const bodyColor = mixColors(
      multiplyColor(baseColor, diffuse),
      multiplyColor(multiplyColor(baseColor, reflectedColor), 1.7),
      reflectivity,
    );
    const coatedColor = mixColors(bodyColor, reflectedColor, 0.04 + fresnel * 0.5);
    return mixColors(coatedColor, HIGHLIGHT_COLOR, specular * 0.8 * specularStrength);
  }

  return { color: getColor, shading: Shading.PRELIT };
}
