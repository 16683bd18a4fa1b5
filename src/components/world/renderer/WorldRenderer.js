import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../../global/theme.js';
import { useAvatarAssets } from '../../avatars/useAvatarAssets.js';
import { useGraphicsQuality } from '../../graphics/useGraphicsQuality.js';
import { LocationObjects } from '../../locationObjects/LocationObjects.js';
import { selectLayout, selectLocation, selectTitle } from '../state/selectors.js';
import { useWorld, useWorldSelector } from '../worldContext.js';
import { useHasGraphicsFailed } from '../worldVisibility.js';
import { Crowd } from './Crowd.js';
import { DestinationMarker } from './DestinationMarker.js';
import { GraphicsErrorCard } from './GraphicsErrorCard.js';
import { NameTags } from './NameTags.js';
import { SceneCover } from './SceneCover.js';
import { SceneEnvironment } from './SceneEnvironment.js';
import { SceneSigns } from './SceneSigns.js';
import { useSceneModel } from './useSceneModel.js';
import { WorldCanvas } from './WorldCanvas.js';

/** Labels are positioned from the left edge, also in a right-to-left locale. */
const LEFT_TO_RIGHT = { direction: 'ltr' };

/**
 * Fills its parent with the world of the nearest WorldContext, which must hold a snapshot.
 *
 * @param {object} props
 * @param {object} props.gesture The result of `useCameraGesture()`, or a composition with it.
 * @param {import('react').ReactNode} [props.underlay] Native views behind the GL view.
 * @param {import('react').ReactNode} [props.children] React Three Fiber elements.
 * @param {import('react').ReactNode} [props.overlay] Native views above it, such as WorldAnchors.
 * @param {boolean} [props.isFrozen] Stops movement, animation and drawing.
 * @param {(isLoaded: boolean) => void} [props.onLoadChange] False while the cover hides the scene.
 * @param {(error: Error) => void} [props.onGraphicsError] Without it, a card offers to try again.
 */
export function WorldRenderer({
  gesture,
  underlay,
  overlay,
  isFrozen = false,
  onLoadChange,
  onGraphicsError,
  children,
}) {
  const world = useWorld();
  const location = useWorldSelector(selectLocation);
  const layout = useWorldSelector(selectLayout);
  const title = useWorldSelector(selectTitle);
  const scene = useSceneModel(location, layout);
  const avatars = useAvatarAssets();
  const isLoaded = scene.sceneModel !== null && avatars.avatarAssets !== null;
  const failedLoads = [scene, avatars].filter(({ error }) => error);
  const { maxAvatarCount, hasReflections } = useGraphicsQuality();
  const hasGraphicsFailed = useHasGraphicsFailed();
  const setHasGraphicsFailed = world.hasGraphicsFailed.setValue;
  useEffect(() => {
    onLoadChange?.(isLoaded);
  }, [onLoadChange, isLoaded]);

  function resizeViewport({ nativeEvent }) {
    // A screen that the stack has hidden reports no size.
    if (nativeEvent.layout.height > 0) world.cameraRig.setViewport(nativeEvent.layout);
  }

  return (
    <View
      onLayout={resizeViewport}
      style={[StyleSheet.absoluteFill, styles.container, LEFT_TO_RIGHT]}
    >
      {!hasGraphicsFailed && underlay}
      {!hasGraphicsFailed && (
        <WorldCanvas
          isFrozen={isFrozen}
          isLoaded={isLoaded}
          onError={onGraphicsError ?? (() => setHasGraphicsFailed(true))}
        >
          {isLoaded && (
            <>
              <SceneEnvironment
                sceneModel={scene.sceneModel}
                lighting={layout.lighting}
                accentColor={location.brandColor}
                hasReflections={hasReflections}
              />
              <SceneSigns key={location.id} layout={layout} location={location} title={title} />
              <LocationObjects layout={layout} brandColor={location.brandColor} />
              <Crowd
                avatarAssets={avatars.avatarAssets}
                lighting={layout.lighting}
                maxVisibleCount={maxAvatarCount}
              />
              <DestinationMarker />
              {children}
            </>
          )}
        </WorldCanvas>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`3D view of ${location.name}`}
          aria-busy={!isLoaded}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {hasGraphicsFailed ? (
        <GraphicsErrorCard onRetry={() => setHasGraphicsFailed(false)} />
      ) : (
        <>
          <NameTags />
          {overlay}
        </>
      )}
      {!isLoaded && !hasGraphicsFailed && (
        <SceneCover
          location={location}
          progress={scene.progress}
          hasFailed={failedLoads.length > 0}
          onRetry={() => failedLoads.forEach(({ retry }) => retry())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.heading },
});
