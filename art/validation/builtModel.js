import { gzipSync } from 'node:zlib';
import { NodeIO } from '@gltf-transform/core';
import { ALL_EXTENSIONS } from '@gltf-transform/extensions';
import { getGLPrimitiveCount } from '@gltf-transform/functions';
import validator from 'gltf-validator';

const WARNING_SEVERITY = 1;

/** Measures a GLB as drawn: a mesh counts once for each node that uses it. */
export async function measureModel(bytes) {
  const document = await new NodeIO().registerExtensions(ALL_EXTENSIONS).readBinary(bytes);
  const primitives = document
    .getRoot()
    .listNodes()
    .flatMap((node) => node.getMesh()?.listPrimitives() ?? []);
  return {
    document,
    drawCallCount: primitives.length,
    triangleCount: primitives.reduce((sum, primitive) => sum + getGLPrimitiveCount(primitive), 0),
    gzipByteCount: gzipSync(bytes).length,
  };
}

/** Returns the errors and warnings that the Khronos validator reports for a GLB. */
export async function findValidationIssues(bytes) {
  const { issues } = await validator.validateBytes(bytes);
  return issues.messages.filter(({ severity }) => severity <= WARNING_SEVERITY);
}
