import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, sizes, spacing } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { useAvatarAssets } from '../avatars/useAvatarAssets.js';
import { SafeCanvas } from '../graphics/SafeCanvas.js';
import { Banner } from '../ui/Banner.js';
import { AvatarPreviewScene, PREVIEW_CAMERA } from './AvatarPreviewScene.js';

const INITIAL_YAW = 0.2;
const YAW_RADIANS_PER_POINT = 0.014;

/** The live 3D view of `avatar`. Its portrait shows while the meshes load, and when GL fails. */
export function AvatarPreview({ avatar, framing }) {
  const { avatarAssets, error, retry } = useAvatarAssets();
  const [graphicsError, setGraphicsError] = useState(null);
  if (avatarAssets && !graphicsError) {
    return (
      <RotatablePreview
        avatarAssets={avatarAssets}
        avatar={avatar}
        framing={framing}
        onError={setGraphicsError}
      />
    );
  }

  return (
    <View style={styles.placeholder}>
      <AvatarPortrait avatar={avatar} size={sizes.portraitLarge} />
      {error || graphicsError ? (
        <Banner
          floating
          message="The 3D preview didn't load."
          actionLabel="Try again"
          onAction={error ? retry : () => setGraphicsError(null)}
        />
      ) : (
        <ActivityIndicator aria-label="Loading the 3D preview" color={colors.onBrand} />
      )}
    </View>
  );
}

function RotatablePreview({ onError, ...sceneProps }) {
  const isMotionReduced = useReducedMotion();
  const yawRef = useRef(INITIAL_YAW);
  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: (event) => {
      yawRef.current += event.changeX * YAW_RADIANS_PER_POINT;
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View accessible role="img" aria-label="3D preview of your avatar" style={styles.fill}>
        <SafeCanvas onError={onError} flat camera={PREVIEW_CAMERA} pointerEvents="none">
          <AvatarPreviewScene {...sceneProps} yawRef={yawRef} isMotionReduced={isMotionReduced} />
        </SafeCanvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: sizes.screenPadding,
  },
});
