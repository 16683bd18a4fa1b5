import { useFrame } from '@react-three/fiber';
import { Component, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../global/services.js';

class CanvasErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}

/** A frame callback with a positive priority replaces React Three Fiber's own render call. */
const RENDER_PRIORITY = 1;

function GuardedRenderPass({ onError }) {
  useFrame(({ gl, scene, camera }) => {
    try {
      gl.render(scene, camera);
    } catch (error) {
      console.error(error);
      onError(error);
    }
  }, RENDER_PRIORITY);
  return null;
}

/** three.js reports these two failures without throwing. Returns the unsubscribe function. */
function subscribeToRendererErrors({ debug, domElement }, listener) {
  const handleContextLoss = () => listener(new Error('The GL context was lost'));
  domElement.addEventListener('webglcontextlost', handleContextLoss);
  debug.onShaderError = (context, program) =>
    listener(new Error(`A shader program failed to link: ${context.getProgramInfoLog(program)}`));
  return () => {
    domElement.removeEventListener('webglcontextlost', handleContextLoss);
    debug.onShaderError = null;
  };
}

/**
 * The GL canvas. It calls `onError(error)` when the context cannot be created or is lost, when a
 * shader does not link, and when a GL call or a scene component throws.
 */
export function SafeCanvas({ onError, onCreated, children, ...canvasProps }) {
  const { Canvas } = useServices();
  const [renderer, setRenderer] = useState(null);
  const reportError = useEffectEvent(onError);
  useEffect(
    () => (renderer ? subscribeToRendererErrors(renderer, reportError) : undefined),
    [renderer],
  );

  function handleCreated(canvasState) {
    setRenderer(canvasState.gl);
    onCreated?.(canvasState);
  }

  return (
    <CanvasErrorBoundary onError={onError}>
      <Canvas onCreated={handleCreated} {...canvasProps}>
        <GuardedRenderPass onError={onError} />
        {children}
      </Canvas>
    </CanvasErrorBoundary>
  );
}
