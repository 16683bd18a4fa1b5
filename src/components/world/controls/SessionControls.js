import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { formatCount } from '../../../global/formatters.js';
import { sizes, spacing } from '../../../global/theme.js';
import { selectIsRecording } from '../../recordings/live/recordingSlice.js';
import { IconButton } from '../../ui/IconButton.js';
import { ChatControl } from '../chat/ChatControl.js';
import { ExtensionPoint } from '../ExtensionPoint.js';
import { MenuSheet } from '../menu/MenuSheet.js';
import { PeopleSheet } from '../people/PeopleSheet.js';
import { StandButton } from '../seats/StandButton.js';
import { selectParticipantCount, selectTitle } from '../state/selectors.js';
import { useWorldSelector } from '../worldContext.js';
import { useWorldSheet } from '../WorldSheetProvider.js';
import { ControlsFrame } from './ControlsFrame.js';
import { Joystick } from './Joystick.js';
import { TopBar } from './TopBar.js';

/** The controls of a live session. */
export function SessionControls({ cameraGesture }) {
  return (
    <ControlsFrame
      top={
        <>
          <SessionTopBar />
          <View style={styles.banners}>
            <ExtensionPoint name="banners" />
          </View>
        </>
      }
      bottomStart={
        <>
          <StandButton />
          <Joystick cameraGesture={cameraGesture} />
        </>
      }
      bottomEnd={<ActionButtons />}
    />
  );
}

function SessionTopBar() {
  const navigation = useNavigation();
  const { openSheet } = useWorldSheet();
  const title = useWorldSelector(selectTitle);
  const participantCount = useWorldSelector(selectParticipantCount);
  const isRecording = useWorldSelector(selectIsRecording);
  const countText = formatCount(participantCount, 'person', 'people');
  return (
    <TopBar
      title={title}
      subtitle={isRecording ? countText : `${countText} here`}
      badges={<ExtensionPoint name="subtitleBadges" />}
      backLabel="Leave"
      onBack={() => navigation.goBack()}
    >
      <IconButton
        variant="world"
        icon="account-group"
        label="People"
        onPress={() => openSheet(PeopleSheet)}
      />
      <IconButton
        variant="world"
        icon="dots-horizontal"
        label="Menu"
        onPress={() => openSheet(MenuSheet)}
      />
    </TopBar>
  );
}

function ActionButtons() {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.group, isLandscape ? styles.row : styles.column]}>
      <View style={[styles.group, isLandscape ? styles.row : styles.secondaryColumn]}>
        <ExtensionPoint name="secondaryActions" />
      </View>
      <View style={[styles.group, styles.row]}>
        <ChatControl />
        <ExtensionPoint name="primaryActions" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    alignSelf: 'center',
    gap: spacing.small,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    pointerEvents: 'box-none',
  },
  group: { gap: spacing.medium, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'flex-end' },
  // Centres the 48-point buttons above the 64-point primary action.
  secondaryColumn: { alignItems: 'flex-end', marginEnd: spacing.small },
});
