import { StyleSheet, View } from 'react-native';
import { UNREACHABLE } from '../../../data/apiError.js';
import { selectOpenStream } from '../../presenting/selectors.js';
import { StreamViewer } from '../../presenting/streams/StreamViewer.js';
import { Banner } from '../../ui/Banner.js';
import { IconButton } from '../../ui/IconButton.js';
import { SessionDrawer } from '../../world/chat/SessionDrawer.js';
import { BannerStack } from '../../world/controls/BannerStack.js';
import { ControlsFrame } from '../../world/controls/ControlsFrame.js';
import { Joystick } from '../../world/controls/Joystick.js';
import { useCameraGesture } from '../../world/controls/useCameraGesture.js';
import { ExtensionPoint } from '../../world/ExtensionPoint.js';
import { PeopleSheet } from '../../world/people/PeopleSheet.js';
import { WorldRenderer } from '../../world/renderer/WorldRenderer.js';
import { useWorldSelector, useWorldTap } from '../../world/worldContext.js';
import { useWorldSheet } from '../../world/WorldSheetProvider.js';
import { usePlayback, usePlaybackState } from './playbackContext.js';
import { PlaybackTopBar } from './PlaybackTopBar.js';
import { PlayPauseButton } from './PlayPauseButton.js';
import { TransportBar } from './TransportBar.js';

/** World view in read-only mode, with a free camera. */
export function PlaybackView({ title }) {
  const { world, setSceneLoaded } = usePlayback();
  const seekCount = usePlaybackState((state) => state.seekCount);
  const isCovered = useWorldSelector(selectOpenStream) !== null;
  const cameraGesture = useCameraGesture();
  useWorldTap('floor', ({ point }) => world.movement.walkTowards(point));

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
        <WorldRenderer
          gesture={cameraGesture}
          isFrozen={isCovered}
          onLoadChange={setSceneLoaded}
          underlay={<ExtensionPoint name="underlays" />}
          // A seek removes the speech bubbles and reactions of the previous position.
          overlay={<ExtensionPoint key={seekCount} name="overlays" />}
        >
          <ExtensionPoint name="sceneLayers" />
        </WorldRenderer>
        <ControlsFrame
          top={<TopControls title={title} />}
          bottomStart={<Joystick cameraGesture={cameraGesture} />}
          footer={<TransportBar />}
        />
      </View>
      <SessionDrawer />
      <StreamViewer actions={<PlayPauseButton />} />
    </>
  );
}

function TopControls({ title }) {
  const { openSheet } = useWorldSheet();
  return (
    <>
      <PlaybackTopBar title={title}>
        <IconButton
          variant="world"
          icon="account-group"
          label="People"
          onPress={() => openSheet(PeopleSheet)}
        />
      </PlaybackTopBar>
      <BannerStack>
        <ChunkErrorBanner />
      </BannerStack>
    </>
  );
}

function ChunkErrorBanner() {
  const { loadPosition } = usePlayback();
  const error = usePlaybackState((state) => state.error);
  if (!error) return null;
  const isOffline = error.code === UNREACHABLE;
  return (
    <Banner
      floating
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={isOffline ? "You're offline, so playback is waiting." : "This part didn't load."}
      actionLabel="Retry"
      onAction={loadPosition}
    />
  );
}
