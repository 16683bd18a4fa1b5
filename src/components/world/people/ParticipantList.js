import { useContext } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../global/theme.js';
import { BottomInsetContext } from '../../ui/contentInset.js';
import { Text } from '../../ui/Text.js';
import { ExtensionPoint, useWorldExtensions } from '../ExtensionPoint.js';
import { selectWorldState } from '../state/selectors.js';
import { useWorldSelector } from '../worldContext.js';
import { sortParticipants } from './participantOrder.js';
import { ParticipantRow } from './ParticipantRow.js';

export const PEOPLE_SHEET_HEIGHT = 520;

/**
 * Everyone in the world, for a Sheet with `scroll={false}`. `children` scroll above the rows, and
 * `notesByIndex` adds a text to the description of each participant index.
 */
export function ParticipantList({ notesByIndex, children }) {
  const state = useWorldSelector(selectWorldState);
  const statusGetters = useWorldExtensions('participantStatuses');
  const paddingBottom = useContext(BottomInsetContext);
  const participants = sortParticipants(state);

  function renderRow({ item: participant, index }) {
    return (
      <ParticipantRow
        participant={participant}
        statuses={statusGetters.map((getStatus) => getStatus(participant, state)).filter(Boolean)}
        note={notesByIndex?.[participant.participantIndex]}
        isOwn={participant.participantIndex === state.participantIndex}
        isSpeaking={state.speakingIndexes.includes(participant.participantIndex)}
        isReadOnly={state.participantIndex === null}
        isFirst={index === 0}
        isLast={index === participants.length - 1}
      />
    );
  }

  return (
    <FlatList
      data={participants}
      keyExtractor={({ participantIndex }) => String(participantIndex)}
      renderItem={renderRow}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <View>
          {children}
          <View style={styles.header}>
            <Text role="heading" variant="sectionLabel" style={styles.label}>
              People · {participants.length}
            </Text>
            <ExtensionPoint name="peopleActions" />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
