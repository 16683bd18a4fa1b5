import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIRST_CHARACTER_INDEX } from '../simulation/avatarPoses.js';
import { createNameTagLayout } from '../simulation/nameTagLayout.js';
import {
  selectLayout,
  selectOwnParticipantIndex,
  selectParticipants,
  selectSpeakingIndexes,
} from '../state/selectors.js';
import { useWorld, useWorldFrame, useWorldSelector } from '../worldContext.js';
import { NameTag } from './NameTag.js';

/** Mounts a tag for every other avatar, so that a change of the nearest ones needs no render. */
export function NameTags() {
  const world = useWorld();
  const { characters } = useWorldSelector(selectLayout);
  const participants = useWorldSelector(selectParticipants);
  const ownIndex = useWorldSelector(selectOwnParticipantIndex);
  const speakingIndexes = useWorldSelector(selectSpeakingIndexes);
  const tagLayout = useMemo(() => createNameTagLayout(world), [world]);
  useWorldFrame(tagLayout.update);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {participants
        .filter(({ participantIndex }) => participantIndex !== ownIndex)
        .map(({ participantIndex, displayName, seatId }) => (
          <NameTag
            key={participantIndex}
            tagLayout={tagLayout}
            avatarIndex={participantIndex}
            name={displayName}
            isSeated={Boolean(seatId)}
            isSpeaking={speakingIndexes.includes(participantIndex)}
          />
        ))}
      {characters.map(({ id, name }, characterIndex) => (
        <NameTag
          key={id}
          isCharacter
          tagLayout={tagLayout}
          avatarIndex={FIRST_CHARACTER_INDEX + characterIndex}
          name={name}
          isSpeaking={speakingIndexes.includes(FIRST_CHARACTER_INDEX + characterIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
