import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../global/theme.js';
import { selectOpenPoll } from '../facilitation/selectors.js';
import { POLLS_TAB_ID } from '../facilitation/tabIds.js';
import { Button } from '../ui/Button.js';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import { useDrawer } from '../world/chat/DrawerProvider.js';
import { WorldCard, WorldCardLabel } from '../world/controls/WorldCard.js';
import { useWorldSelector } from '../world/worldContext.js';

/** Offers the open poll until the user has voted or looked at it. */
export function PollBanner() {
  const poll = useWorldSelector(selectOpenPoll);
  const { openTabId, openDrawer } = useDrawer();
  const [viewedPollId, setViewedPollId] = useState(null);
  const isOffered = poll !== null && poll.ownOptionIndex === null && poll.id !== viewedPollId;
  if (isOffered && openTabId === POLLS_TAB_ID) setViewedPollId(poll.id);
  useAnnouncement(isOffered ? `New poll: ${poll.question}` : null);
  if (!isOffered) return null;

  return (
    <WorldCard style={styles.card}>
      <WorldCardLabel icon="poll" title={poll.question} subtitle="Live poll" />
      <Button pill label="Vote" onPress={() => openDrawer(POLLS_TAB_ID)} />
    </WorldCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
});
