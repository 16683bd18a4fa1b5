import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useWorld } from '../worldContext.js';

const YAW_RADIANS_PER_POINT = 0.006;
const PITCH_RADIANS_PER_POINT = 0.004;
const TAP_SLOP = 8;

/** Returns the gesture of the 3D view: drag to look, pinch to zoom, and tap to pick a target. */
export function useCameraGesture() {
  const { cameraRig, taps } = useWorld();
  const { orbit, setOrbit } = cameraRig;

  // The camera lives on the JavaScript thread, so these callbacks run there.
  const lookGesture = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    minDistance: TAP_SLOP,
    onUpdate: ({ changeX, changeY }) =>
      setOrbit({
        yaw: orbit.yaw - changeX * YAW_RADIANS_PER_POINT,
        pitch: orbit.pitch + changeY * PITCH_RADIANS_PER_POINT,
      }),
  });
  const zoomGesture = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => setOrbit({ distance: orbit.distance / scaleChange }),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => taps.dispatchTap(x, y),
  });

  return useCompetingGestures(useSimultaneousGestures(lookGesture, zoomGesture), tapGesture);
}
