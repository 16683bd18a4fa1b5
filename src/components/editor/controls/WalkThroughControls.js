import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../global/theme.js';
import { Badge } from '../../ui/Badge.js';
import { Button } from '../../ui/Button.js';
import { useAnnouncement } from '../../ui/useAnnouncement.js';
import { useBackButton } from '../../ui/useBackButton.js';
import { ControlsFrame } from '../../world/controls/ControlsFrame.js';
import { Joystick } from '../../world/controls/Joystick.js';
import { useWalkThrough } from '../scene/useWalkThrough.js';

export function WalkThroughControls({ cameraGesture, onExit }) {
  const statusText = useWalkThrough();
  useAnnouncement(statusText);
  useBackButton(true, onExit);
  return (
    <ControlsFrame
      top={
        <View style={styles.top}>
          <Button pill variant="world" icon="arrow-left" label="Back to editing" onPress={onExit} />
          <Badge pill tone="world" icon="walk" label={statusText ?? 'This is what visitors see'} />
        </View>
      }
      bottomStart={<Joystick cameraGesture={cameraGesture} />}
    />
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start', gap: spacing.tiny, pointerEvents: 'box-none' },
});
