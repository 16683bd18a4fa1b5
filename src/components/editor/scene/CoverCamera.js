import { useThree } from '@react-three/fiber';
import { useImperativeHandle, useRef } from 'react';
import { useServices } from '../../../global/services.js';

/** A scene layer whose `ref.captureCover()` takes a picture of the view without its `children`. */
export function CoverCamera({ ref, children }) {
  const { captureCanvas } = useServices();
  const getCanvasState = useThree((state) => state.get);
  const hiddenGroup = useRef(null);

  async function captureCover() {
    const { gl: renderer, scene, camera } = getCanvasState();
    const group = hiddenGroup.current;
    group.visible = false;
    try {
      return await captureCanvas(renderer, () => renderer.render(scene, camera));
    } finally {
      group.visible = true;
    }
  }

  useImperativeHandle(ref, () => ({ captureCover }));
  return <group ref={hiddenGroup}>{children}</group>;
}
