import { compactPrimitive, weld } from '@gltf-transform/functions';
import { MeshoptSimplifier } from 'meshoptimizer';
import { MODEL_BUDGET } from '#protocol/content.js';
import { ConversionError } from '../conversionError.js';
import { countTriangles, listDrawCalls } from './geometry.js';

/** A small part saves little and loses its shape, so no primitive is reduced below this. */
const MIN_TRIANGLE_COUNT = 200;
const TARGET_TRIANGLE_COUNT =
  MODEL_BUDGET.triangleCount - MODEL_BUDGET.drawCallCount * MIN_TRIANGLE_COUNT;

/** From the most faithful to the most aggressive. The error is a fraction of the mesh's size. */
const SIMPLIFIERS = [
  (indices, positions, indexCount) =>
    MeshoptSimplifier.simplify(indices, positions, 3, indexCount, 0.01),
  (indices, positions, indexCount) =>
    MeshoptSimplifier.simplify(indices, positions, 3, indexCount, 0.02, ['Permissive']),
  (indices, positions, indexCount) =>
    MeshoptSimplifier.simplifySloppy(indices, positions, 3, null, indexCount, 1),
];

function simplifyPrimitive(primitive, simplifyIndices, ratio) {
  const indices = primitive.getIndices();
  const targetIndexCount =
    3 * Math.max(MIN_TRIANGLE_COUNT, Math.floor((indices.getCount() / 3) * ratio));
  if (targetIndexCount >= indices.getCount()) return;
  const positions = Float32Array.from(primitive.getAttribute('POSITION').getArray());
  const [simplifiedIndices] = simplifyIndices(
    Uint32Array.from(indices.getArray()),
    positions,
    targetIndexCount,
  );
  if (simplifiedIndices.length === 0) return;
  compactPrimitive(primitive.setIndices(indices.clone().setArray(simplifiedIndices)));
}

export async function reduceTriangles(document) {
  const isWithinBudget = () => countTriangles(document) <= MODEL_BUDGET.triangleCount;
  if (isWithinBudget()) return;

  await MeshoptSimplifier.ready;
  await document.transform(weld());
  for (const simplifyIndices of SIMPLIFIERS) {
    const ratio = TARGET_TRIANGLE_COUNT / countTriangles(document);
    const primitives = new Set(listDrawCalls(document).map(({ primitive }) => primitive));
    for (const primitive of primitives) simplifyPrimitive(primitive, simplifyIndices, ratio);
    if (isWithinBudget()) return;
  }
  throw new ConversionError(
    `This model can't be reduced to ${MODEL_BUDGET.triangleCount.toLocaleString('en')} triangles. Export a simpler version.`,
  );
}
