import { useEffect, useLayoutEffect, useMemo } from 'react';
import { InstancedMesh, MathUtils, Matrix4, Vector3 } from 'three';

/** The matrix from the coordinates of a layout's object to the world's. */
export function createObjectMatrix({ x, y, z, yaw, scale }) {
  return new Matrix4()
    .makeRotationY(yaw)
    .scale(new Vector3().setScalar(scale))
    .setPosition(x, y, z);
}

/** Draws `geometry` at each of `matrices` in one draw call. The caller owns it and `material`. */
export function InstancedCopies({ name, geometry, material, matrices, renderOrder = 0 }) {
  const capacity = MathUtils.ceilPowerOfTwo(Math.max(matrices.length, 1));
  const mesh = useMemo(
    () => new InstancedMesh(geometry, material, capacity),
    [geometry, material, capacity],
  );
  useEffect(() => () => mesh.dispose(), [mesh]);

  useLayoutEffect(() => {
    matrices.forEach((matrix, index) => mesh.setMatrixAt(index, matrix));
    mesh.count = matrices.length;
    mesh.instanceMatrix.needsUpdate = true;
    mesh.computeBoundingSphere();
  }, [mesh, matrices]);

  return <primitive key={mesh.uuid} object={mesh} name={name} renderOrder={renderOrder} />;
}
