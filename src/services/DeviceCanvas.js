import { Canvas, useFrame } from '@react-three/fiber/native';
import { AppState } from 'react-native';

const PAUSED_APP_STATES = ['inactive', 'background'];

/** A positive priority replaces React Three Fiber's own render call. */
const RENDER_PRIORITY = 1;

/**
 * On iOS, expo-gl runs no GL command while the app is inactive, as it is behind a permission prompt
 * or Control Centre. Frames would accumulate in its queue, and a call with a result, such as a
 * shader compilation, would block the JavaScript thread until the app is active again.
 */
export function ActiveStateRenderer() {
  useFrame(({ gl: renderer, scene, camera }) => {
    if (!PAUSED_APP_STATES.includes(AppState.currentState)) renderer.render(scene, camera);
  }, RENDER_PRIORITY);
  return null;
}

/** React Three Fiber's native Canvas, which renders only while the app is active. */
export function DeviceCanvas({ children, ...canvasProps }) {
  return (
    <Canvas {...canvasProps}>
      <ActiveStateRenderer />
      {children}
    </Canvas>
  );
}
