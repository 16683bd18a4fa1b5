import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../global/theme.js';
import { TopBarSubtitle } from '../../world/controls/TopBar.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { selectIsRecording } from './recordingSlice.js';

/** The join snapshot has the recording, so this shows before a joiner can unmute. */
export function RecordingBadge() {
  const isRecording = useWorldSelector(selectIsRecording);
  if (!isRecording) return null;
  return (
    <View accessible role="img" aria-label="Recording in progress" style={styles.badge}>
      <View style={styles.dot} />
      <TopBarSubtitle color={colors.white}>Recording ·</TopBarSubtitle>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  dot: {
    width: spacing.small,
    height: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.onWorldError,
  },
});
