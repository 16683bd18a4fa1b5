import sharp from 'sharp';

export const GAMMA = 2.2;
const WHITE = [1, 1, 1, 1];

/** Returns the attribute's value at the barycentric `weights` of `triangle`. */
function interpolateAttribute(accessor, triangle, weights) {
  const [first, second, third] = triangle.map((vertexIndex) =>
    accessor.getElement(vertexIndex, []),
  );
  return first.map(
    (value, index) => value * weights[0] + second[index] * weights[1] + third[index] * weights[2],
  );
}

async function createTextureSampler(primitive) {
  const material = primitive.getMaterial();
  const textureInfo = material?.getBaseColorTextureInfo();
  const coordinates =
    textureInfo && primitive.getAttribute(`TEXCOORD_${textureInfo.getTexCoord()}`);
  if (!coordinates) return () => WHITE;

  const transform = textureInfo.getExtension('KHR_texture_transform');
  const scale = transform?.getScale() ?? [1, 1];
  const offset = transform?.getOffset() ?? [0, 0];
  const { data, info } = await sharp(material.getBaseColorTexture().getImage())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const size = [info.width, info.height];

  return (triangle, weights) => {
    const [x, y] = interpolateAttribute(coordinates, triangle, weights).map((value, axis) => {
      const coordinate = value * scale[axis] + offset[axis];
      return Math.floor((coordinate - Math.floor(coordinate)) * size[axis]) % size[axis];
    });
    const byteOffset = 4 * (y * info.width + x);
    return WHITE.map(
      (_, channel) => (data[byteOffset + channel] / 255) ** (channel < 3 ? GAMMA : 1),
    );
  };
}

function resolveAlpha(material, alpha) {
  if (material?.getAlphaMode() === 'BLEND') return alpha;
  return material?.getAlphaMode() === 'MASK' && alpha < material.getAlphaCutoff() ? 0 : 1;
}

/** Returns `(triangle, weights) => [red, green, blue, alpha]`: the base colour in linear light. */
export async function createColorSampler(primitive) {
  const material = primitive.getMaterial();
  const factor = material?.getBaseColorFactor() ?? WHITE;
  const vertexColors = primitive.getAttribute('COLOR_0');
  const sampleTexture = await createTextureSampler(primitive);

  return (triangle, weights) => {
    const texel = sampleTexture(triangle, weights);
    const vertexColor = vertexColors
      ? interpolateAttribute(vertexColors, triangle, weights)
      : WHITE;
    const [red, green, blue, alpha] = factor.map(
      (value, channel) => value * texel[channel] * (vertexColor[channel] ?? 1),
    );
    return [red, green, blue, resolveAlpha(material, alpha)];
  };
}
