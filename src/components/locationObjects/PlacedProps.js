import { useAutomaticRetry } from '../../data/useAutomaticRetry.js';
import { InstancedCopies, createObjectMatrix } from './InstancedCopies.js';
import { PropShadows } from './PropShadows.js';
import { usePropModel } from './usePropModel.js';
import { usePropsQuery } from './usePropsQuery.js';

/** Draws the `prop` objects of a layout, with one draw call for all copies of a prop. */
export function PlacedProps({ objects }) {
  const { data: propsById, isError, refetch } = usePropsQuery();
  useAutomaticRetry(isError, refetch);
  if (!propsById) return null;

  const knownObjects = objects.filter(({ propId }) => propsById.has(propId));
  const propIds = [...new Set(knownObjects.map(({ propId }) => propId))];
  return (
    <>
      {propIds.map((propId) => (
        <PropCopies
          key={propId}
          prop={propsById.get(propId)}
          objects={knownObjects.filter((object) => object.propId === propId)}
        />
      ))}
      <PropShadows objects={knownObjects} propsById={propsById} />
    </>
  );
}

function PropCopies({ prop, objects }) {
  const mesh = usePropModel(prop.modelUrl);
  if (!mesh) return null;
  const matrices = objects.map((object) => createObjectMatrix(object).multiply(mesh.matrixWorld));
  return (
    <InstancedCopies
      name="prop"
      geometry={mesh.geometry}
      material={mesh.material}
      matrices={matrices}
    />
  );
}
