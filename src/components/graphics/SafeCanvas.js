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

/** Calls `listener(error)` for failures outside React. Returns the unsubscribe function. */
function subscribeToRendererErrors(renderer, listener) {
  const { debug, domElement, render } = renderer;
  const handleContextLoss = () => listener(new Error('The GL context was lost'));
  domElement.addEventListener('webglcontextlost', handleContextLoss);
  // By default three.js only logs this, and then draws nothing.
  debug.onShaderError = (context, program) => {
    throw new Error(`A shader program failed to link: ${context.getProgramInfoLog(program)}`);
  };
  // An uncaught error in an animation frame would close the app.
  renderer.render = (scene, camera) => {
    try {
      render.call(renderer, scene, camera);
    } catch (error) {
      console.error(error);
      listener(error);
    }
  };

  return () => {
    domElement.removeEventListener('webglcontextlost', handleContextLoss);
    debug.onShaderError = null;
    renderer.render = render;
  };
}

/**
 * The GL canvas. It calls `onError(error)` when the context cannot be created or is lost, when a
 * shader does not link, and when a GL call or a scene component throws.
 */
export function SafeCanvas({ onError, onCreated, ...canvasProps }) {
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
      <Canvas onCreated={handleCreated} {...canvasProps} />
    </CanvasErrorBoundary>
  );
}
