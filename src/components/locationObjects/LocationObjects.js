import { useEffect, useMemo } from 'react';
import { colors } from '../../global/theme.js';
import { ContentObject } from '../presenting/scene/ContentObject.js';
import { PlacedProps } from './PlacedProps.js';
import { PORTAL_SIZE, createPortalGeometry } from './portalGeometry.js';
import { TextPlate } from './TextPlate.js';

const PORTAL_LABEL_GAP = 0.1;

/** Draws what the world editor added to a layout: props, content, text signs and portals. */
export function LocationObjects({ layout, brandColor }) {
  const color = brandColor ?? colors.brand;
  const filterObjects = (kind) => layout.objects.filter((object) => object.kind === kind);
  const propObjects = filterObjects('prop');
  return (
    <>
      {propObjects.length > 0 && <PlacedProps objects={propObjects} />}
      {filterObjects('content').map((object) => (
        <ContentObject
          key={object.id}
          contentId={object.contentId}
          pose={object}
          scale={object.scale}
        />
      ))}
      {filterObjects('text').map(({ id, x, y, z, yaw, scale, text }) => (
        <group key={id} position={[x, y, z]} rotation-y={yaw} scale={scale}>
          <TextPlate text={text} color={color} />
        </group>
      ))}
      {layout.portals
        .filter(({ isPlaced }) => isPlaced)
        .map((portal) => (
          <PlacedPortal key={portal.id} portal={portal} color={color} />
        ))}
    </>
  );
}

function PlacedPortal({ portal: { x, y, z, yaw, label }, color }) {
  const geometry = useMemo(() => createPortalGeometry(color), [color]);
  useEffect(() => () => geometry.dispose(), [geometry]);
  return (
    <group position={[x, y, z]} rotation-y={yaw}>
      <mesh name="portal" geometry={geometry}>
        <meshBasicMaterial vertexColors />
      </mesh>
      <TextPlate text={label} color={color} y={PORTAL_SIZE.height + PORTAL_LABEL_GAP} />
    </group>
  );
}
