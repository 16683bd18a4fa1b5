import { FACILITATION_CLIENT_EVENTS } from '@rotunda/protocol/facilitation.js';
import { ROLE_CLIENT_EVENTS } from '@rotunda/protocol/roles.js';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../global/formatters.js';
import { sizes } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { selectHandQueue } from '../facilitation/selectors.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { IconButton } from '../ui/IconButton.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { Sheet } from '../ui/Sheet.js';
import { useConfirm } from '../ui/useConfirm.js';
import { useSessionRequest } from '../world/useSessionRequest.js';
import { useWorldSelector } from '../world/worldContext.js';

const { handInvite, handLower } = FACILITATION_CLIENT_EVENTS;

const LOWER_ALL_QUESTION = {
  title: 'Lower all hands?',
  message: 'Everyone loses their place in the queue.',
  confirmLabel: 'Lower all hands',
  destructive: true,
};

const selectSpeakers = (state) => state.participants.filter(({ role }) => role === 'speaker');

/** For hosts: the current speakers, and the raised hands in order. */
export function HandQueueSheet(sheetProps) {
  return (
    <Sheet title="Raised hands" subtitle="Invite someone to speak to everyone." {...sheetProps}>
      <SpeakerSection />
      <QueueSection />
    </Sheet>
  );
}

function SpeakerSection() {
  const speakers = useWorldSelector(selectSpeakers);
  const sendRequest = useSessionRequest();
  if (speakers.length === 0) return null;
  return (
    <Section title="Speakers">
      <ListGroup>
        {speakers.map(({ userId, displayName, avatar, muted }) => (
          <ListRow
            key={userId}
            leading={<AvatarPortrait avatar={avatar} size={sizes.portrait} />}
            title={displayName}
            subtitle={muted ? 'Muted' : 'Microphone on'}
            trailing={
              <Button
                pill
                variant="outline"
                label="End turn"
                accessibilityLabel={`End ${displayName}'s turn`}
                onPress={() =>
                  sendRequest(ROLE_CLIENT_EVENTS.roleSet, { userId, role: 'participant' })
                }
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function QueueSection() {
  const queue = useWorldSelector(selectHandQueue);
  const sendRequest = useSessionRequest();
  const confirm = useConfirm();

  async function lowerAllHands() {
    if (await confirm(LOWER_ALL_QUESTION)) await sendRequest(handLower, {});
  }

  if (queue.length === 0) {
    return (
      <EmptyState
        icon="hand-back-right-outline"
        title="No hands are up"
        message="People appear here in the order that they raise their hands."
      />
    );
  }
  return (
    <Section title={`Waiting · ${queue.length}`} actionLabel="Lower all" onAction={lowerAllHands}>
      <ListGroup>
        {queue.map(({ userId, displayName, avatar, handRaisedAt }, queueIndex) => (
          <ListRow
            key={userId}
            leading={<AvatarPortrait avatar={avatar} size={sizes.portrait} />}
            title={displayName}
            subtitle={`No. ${queueIndex + 1} · ${formatTime(handRaisedAt)}`}
            trailing={
              <View style={styles.actions}>
                <Button
                  pill
                  variant="tint"
                  label="Invite"
                  accessibilityLabel={`Invite ${displayName} to speak`}
                  onPress={() => sendRequest(handInvite, { userId })}
                />
                <IconButton
                  icon="hand-back-right-off-outline"
                  iconSize={sizes.icon}
                  label={`Lower ${displayName}'s hand`}
                  onPress={() => sendRequest(handLower, { userId })}
                />
              </View>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
});
