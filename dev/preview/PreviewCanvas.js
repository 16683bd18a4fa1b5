/**
 * The stand-in for the GL canvas. Query parameters of the page configure it:
 *
 *   canvas=none     draws nothing and mounts no scene component
 *   frameRate=N     draws at most N frames a second, because software GL is slow
 *   drawCalls=none  skips GL's draw calls; three.js still compiles, uploads and counts
 *   pixelRatio=N    draws N pixels for each point, without antialiasing
 *
 * `window.canvasState` is the React Three Fiber state (`gl`, `scene`, `camera`) of the canvas that
 * drew last.
 */
import { Canvas, useFrame, useThree } from '@react-three/fiber';
import { useEffect } from 'react';
import { View } from 'react-native';
import { WebGLRenderer } from 'three';
import { createRestrictedGlContext } from './restrictedGlContext.js';

const queryParameters = new URLSearchParams(window.location.search);
const maxFrameRate = Number(queryParameters.get('frameRate'));
const pixelRatio = Number(queryParameters.get('pixelRatio')) || undefined;

const DRAW_METHOD_NAMES = [
  'drawArrays',
  'drawArraysInstanced',
  'drawElements',
  'drawElementsInstanced',
];

function disableDrawCalls(context) {
  for (const methodName of DRAW_METHOD_NAMES) context[methodName] = () => {};
}

function StatePublisher() {
  useFrame((state) => {
    window.canvasState = state;
  });
  return null;
}

function FrameRateLimiter() {
  const invalidate = useThree((state) => state.invalidate);
  useEffect(() => {
    const intervalId = setInterval(() => invalidate(), 1000 / maxFrameRate);
    return () => clearInterval(intervalId);
  }, [invalidate]);
  return null;
}

/** Limits the frame rate of a canvas that the app draws by calling `advance`. */
function throttleAdvance(advance) {
  let drawTimeMs = performance.now();
  return (timeMs) => {
    if (timeMs - drawTimeMs < 1000 / maxFrameRate) return;
    drawTimeMs = timeMs;
    advance(timeMs);
  };
}

function WebGlCanvas({
  children,
  style,
  pointerEvents,
  gl,
  frameloop = 'always',
  onCreated,
  ...canvasProps
}) {
  const isLimited = maxFrameRate > 0 && frameloop === 'always';

  function createRenderer({ canvas, ...defaultOptions }) {
    const options = { ...defaultOptions, antialias: pixelRatio === undefined, ...gl };
    const context = createRestrictedGlContext(canvas, options);
    if (queryParameters.get('drawCalls') === 'none') disableDrawCalls(context);
    return new WebGLRenderer({ ...options, canvas, context });
  }

  function handleCreated(state) {
    onCreated?.(maxFrameRate > 0 ? { ...state, advance: throttleAdvance(state.advance) } : state);
  }

  return (
    <View style={[{ flex: 1, pointerEvents }, style]}>
      <Canvas
        {...canvasProps}
        gl={createRenderer}
        dpr={pixelRatio}
        onCreated={handleCreated}
        frameloop={isLimited ? 'demand' : frameloop}
        resize={{ offsetSize: true }}
        style={{ position: 'absolute', pointerEvents }}
      >
        <StatePublisher />
        {isLimited && <FrameRateLimiter />}
        {children}
      </Canvas>
    </View>
  );
}

function EmptyCanvas({ style, pointerEvents }) {
  return <View style={[{ flex: 1, pointerEvents }, style]} />;
}

export const PreviewCanvas = queryParameters.get('canvas') === 'none' ? EmptyCanvas : WebGlCanvas;
