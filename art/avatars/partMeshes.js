import { createFacialFeatures } from './head/facialFeatures.js';
import { createHeadModel } from './head/headModel.js';
import { getHeadVertexRig } from './head/headRig.js';
import { createEllipsoid } from './meshing/distanceFunctions.js';
import { computeGradient, createLayerField, createUnionField } from './meshing/field.js';
import { mixValues } from './meshing/interpolation.js';
import { mergeMeshes } from './meshing/mergeMeshes.js';
import { simplifyMesh } from './meshing/simplifyMesh.js';
import { splitSeams } from './meshing/splitSeams.js';
import { extractSurface } from './meshing/surfaceNets.js';
import { computeAmbientOcclusion, smoothVertexShading } from './meshing/vertexShading.js';
import { createOutfitModel } from './outfit/outfitModel.js';
import { getOutfitVertexRig } from './outfit/outfitRig.js';

// Settings by level of detail.
const SHADING_SETTINGS = [
  { normalEpsilon: 0.0012, occlusionStrength: 1 },
  { normalEpsilon: 0.003, occlusionStrength: 1 },
  { normalEpsilon: 0.008, occlusionStrength: 0.65 },
];
const HEAD_SETTINGS = [
  {
    voxelSize: 0.003,
    triangleCount: 11_000,
    normalWeight: 0.07,
    occlusionWeight: 0.15,
    detailWeight: 0.5,
  },
  {
    voxelSize: 0.0045,
    triangleCount: 1700,
    normalWeight: 0.05,
    occlusionWeight: 0.04,
    detailWeight: 0.5,
  },
  { voxelSize: 0.007, triangleCount: 420, normalWeight: 0.03, occlusionWeight: 0, detailWeight: 0 },
];
const OUTFIT_SETTINGS = [
  {
    voxelSize: 0.0042,
    triangleCount: 9000,
    normalWeight: 0.08,
    occlusionWeight: 0.15,
    detailWeight: 0.5,
  },
  {
    voxelSize: 0.0055,
    triangleCount: 2300,
    normalWeight: 0.02,
    occlusionWeight: 0.04,
    detailWeight: 0.15,
  },
  {
    voxelSize: 0.009,
    triangleCount: 600,
    normalWeight: 0.01,
    occlusionWeight: 0,
    detailWeight: 0.075,
  },
];

const HEAD_BOUNDS = { min: [-0.231, 1.12, -0.24], max: [0.23, 1.82, 0.22] };
const OUTFIT_BOUNDS = { min: [-0.641, -0.021, -0.24], max: [0.64, 1.82, 0.28] };

/** The lower half of this ellipsoid stands in for the head when an outfit's occlusion is baked. */
const JAW_OCCLUDER_Y = 1.5;
const getJawOccluderDistance = createEllipsoid([0, JAW_OCCLUDER_Y, 0.02], [0.11, 0.12, 0.11]);

/** Returns `mesh` with the properties from `getProperties(vertex)` added to each vertex. */
function extendVertices(mesh, getProperties) {
  return {
    ...mesh,
    vertices: mesh.vertices.map((vertex) => ({ ...vertex, ...getProperties(vertex) })),
  };
}

/** Polygonises, shades and simplifies `model`. */
async function buildMesh({ model, lod, bounds, settings, getOccluderDistance, getVertexRig }) {
  const { normalEpsilon, occlusionStrength } = SHADING_SETTINGS[lod];
  const surface = extractSurface(createUnionField(model), bounds, settings.voxelSize);
  const denseMesh = extendVertices(splitSeams(surface, model, settings.voxelSize), (vertex) => {
    const { direction } = computeGradient(
      createLayerField(model, vertex.layer),
      vertex.position,
      normalEpsilon,
    );
    const occlusion = computeAmbientOcclusion(getOccluderDistance, vertex.position, direction);
    return {
      normal: direction,
      ambientOcclusion: mixValues(1, occlusion, occlusionStrength),
      detail: getVertexRig(vertex).detail,
    };
  });
  const mesh = await simplifyMesh(denseMesh, settings.triangleCount, settings);
  return lod === 0 ? mesh : smoothVertexShading(mesh);
}

export async function buildHeadMesh(bodyPreset, lod) {
  const model = createHeadModel(bodyPreset, lod);
  const getVertexRig = (vertex) => getHeadVertexRig(vertex, bodyPreset);
  // The features are not simplified, but they count towards the triangle budget.
  const features = createFacialFeatures(bodyPreset, lod);
  const triangleCount = HEAD_SETTINGS[lod].triangleCount - features.indices.length / 3;
  const mesh = await buildMesh({
    model,
    lod,
    bounds: HEAD_BOUNDS,
    settings: { ...HEAD_SETTINGS[lod], triangleCount },
    getOccluderDistance: createUnionField(model),
    getVertexRig,
  });
  return extendVertices(mergeMeshes([mesh, features]), getVertexRig);
}

export async function buildOutfitMesh(outfitId, lod) {
  const model = createOutfitModel(outfitId, lod);
  const getOutfitDistance = createUnionField(model);
  const getOccluderDistance = (x, y, z) =>
    y > JAW_OCCLUDER_Y
      ? getOutfitDistance(x, y, z)
      : Math.min(getOutfitDistance(x, y, z), getJawOccluderDistance(x, y, z));
  const mesh = await buildMesh({
    model,
    lod,
    bounds: OUTFIT_BOUNDS,
    settings: OUTFIT_SETTINGS[lod],
    getOccluderDistance,
    getVertexRig: getOutfitVertexRig,
  });
  return extendVertices(mesh, getOutfitVertexRig);
}
