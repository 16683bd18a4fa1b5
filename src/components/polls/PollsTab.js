import { FACILITATION_CLIENT_EVENTS } from '@rotunda/protocol/facilitation.js';
import { StyleSheet } from 'react-native';
import { spacing } from '../../global/theme.js';
import { selectOpenPoll, selectPolls } from '../facilitation/selectors.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { playHaptic } from '../ui/haptics.js';
import { ScrollBody } from '../ui/ScrollBody.js';
import { Section } from '../ui/Section.js';
import { useConfirm } from '../ui/useConfirm.js';
import { selectHasHostRights } from '../world/state/selectors.js';
import { useSessionRequest } from '../world/useSessionRequest.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { NewPollSheet } from './NewPollSheet.js';
import { PollCard } from './PollCard.js';

const { pollVote, pollClose, pollRemove } = FACILITATION_CLIENT_EVENTS;

const END_QUESTION = {
  title: 'End this poll?',
  message: 'Voting stops, and everyone sees the results.',
  confirmLabel: 'End poll',
};
const DELETE_QUESTION = {
  title: 'Delete this poll?',
  message: "Its results go too, and won't be in the report.",
  confirmLabel: 'Delete poll',
  destructive: true,
};

export function PollsTab() {
  const polls = useWorldSelector(selectPolls);
  const openPoll = useWorldSelector(selectOpenPoll);
  const isHost = useWorldSelector(selectHasHostRights);
  const { openSheet } = useWorldSheet();
  const closedPolls = polls.filter(({ isOpen }) => !isOpen).reverse();

  return (
    <ScrollBody
      contentStyle={styles.content}
      footer={
        isHost &&
        !openPoll && <Button icon="plus" label="New poll" onPress={() => openSheet(NewPollSheet)} />
      }
    >
      {polls.length === 0 && (
        <EmptyState
          icon="poll"
          title="No polls yet"
          message={
            isHost
              ? 'Ask the room, and watch the answers come in.'
              : 'When the host starts one, you can vote here.'
          }
        />
      )}
      {openPoll && <OpenPollCard key={openPoll.id} poll={openPoll} isHost={isHost} />}
      {closedPolls.length > 0 && (
        <Section title="Ended">
          {closedPolls.map((poll) => (
            <ClosedPollCard key={poll.id} poll={poll} isHost={isHost} />
          ))}
        </Section>
      )}
    </ScrollBody>
  );
}

function OpenPollCard({ poll, isHost }) {
  const sendRequest = useSessionRequest();
  const confirm = useConfirm();

  function sendVote(optionIndex) {
    playHaptic('selection');
    sendRequest(pollVote, { pollId: poll.id, optionIndex });
  }

  async function endPoll() {
    if (await confirm(END_QUESTION)) await sendRequest(pollClose, { pollId: poll.id });
  }

  return (
    <PollCard
      poll={poll}
      areResultsHidden={!isHost && poll.ownOptionIndex === null}
      onVote={sendVote}
      action={isHost && <Button pill variant="tint" label="End poll" onPress={endPoll} />}
    />
  );
}

function ClosedPollCard({ poll, isHost }) {
  const sendRequest = useSessionRequest();
  const confirm = useConfirm();

  async function deletePoll() {
    if (await confirm(DELETE_QUESTION)) await sendRequest(pollRemove, { pollId: poll.id });
  }

  return (
    <PollCard
      poll={poll}
      action={
        isHost && (
          <Button
            pill
            variant="text"
            label="Delete"
            accessibilityLabel={`Delete the poll ${poll.question}`}
            onPress={deletePoll}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.small },
});
