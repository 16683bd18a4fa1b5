import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatPeople } from '../../../global/formatters.js';
import { spacing } from '../../../global/theme.js';
import { selectIsRecording } from '../../recordings/live/recordingSlice.js';
import { IconButton } from '../../ui/IconButton.js';
import { useIsLandscape } from '../../ui/useIsLandscape.js';
import { ChatControl } from '../chat/ChatControl.js';
import { ExtensionPoint } from '../ExtensionPoint.js';
import { MenuSheet } from '../menu/MenuSheet.js';
import { PeopleSheet } from '../people/PeopleSheet.js';
import { StandButton } from '../seats/StandButton.js';
import { selectParticipantCount, selectTitle } from '../state/selectors.js';
import { useViewMode } from '../ViewModeProvider.js';
import { useWorldSelector } from '../worldContext.js';
import { useWorldSheet } from '../WorldSheetProvider.js';
import { BannerStack } from './BannerStack.js';
import { ControlsFrame } from './ControlsFrame.js';
import { Joystick } from './Joystick.js';
import { TopBar } from './TopBar.js';

/** The controls of a live session. List view passes a `panel`, which replaces the joystick. */
export function SessionControls({ cameraGesture, panel }) {
  return (
    <ControlsFrame
      top={
        <>
          <SessionTopBar />
          <BannerStack isOverScene={!panel} />
        </>
      }
      panel={panel}
      bottomStart={
        !panel && (
          <>
            <StandButton />
            <Joystick cameraGesture={cameraGesture} />
          </>
        )
      }
      bottomEnd={<ActionButtons />}
    />
  );
}

function SessionTopBar() {
  const navigation = useNavigation();
  const { openSheet } = useWorldSheet();
  const { isListView, setIsListView } = useViewMode();
  const title = useWorldSelector(selectTitle);
  const participantCount = useWorldSelector(selectParticipantCount);
  const isRecording = useWorldSelector(selectIsRecording);
  const countText = formatPeople(participantCount);
  return (
    <TopBar
      title={title}
      subtitle={isRecording ? countText : `${countText} here`}
      badges={<ExtensionPoint name="subtitleBadges" />}
      backLabel="Leave"
      onBack={() => navigation.goBack()}
    >
      {isListView ? (
        <IconButton
          variant="world"
          icon="video-3d"
          label="3D view"
          onPress={() => setIsListView(false)}
        />
      ) : (
        <IconButton
          variant="world"
          icon="account-group"
          label="People"
          onPress={() => openSheet(PeopleSheet)}
        />
      )}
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
  const { isListView } = useViewMode();
  const isRow = useIsLandscape() || isListView;
  const secondaryActions = <ExtensionPoint name="secondaryActions" />;
  return (
    <View
      style={[styles.group, isRow ? styles.row : styles.column, isListView && styles.wrappingRow]}
    >
      {isRow ? (
        secondaryActions
      ) : (
        <View style={[styles.group, styles.secondaryColumn]}>{secondaryActions}</View>
      )}
      <View style={[styles.group, styles.row]}>
        <ChatControl />
        <ExtensionPoint name="primaryActions" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.medium, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center' },
  // An action that expands, such as the reaction picker, moves the others to a second line.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%' },
  column: { alignItems: 'flex-end' },
  // Centres the 48-point buttons above the 64-point primary action.
  secondaryColumn: { alignItems: 'flex-end', marginEnd: spacing.small },
});
