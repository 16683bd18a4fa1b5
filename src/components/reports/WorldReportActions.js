import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button.js';
import { ListRow } from '../ui/ListRow.js';
import { selectOwnParticipant } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { useWorldSheet } from '../world/WorldSheetProvider.js';
import { ReportSheet } from './ReportSheet.js';

function ReportRow(sheetProps) {
  const { openSheet } = useWorldSheet();
  return (
    <ListRow
      destructive
      icon="flag-outline"
      title={sheetProps.title}
      onPress={() => openSheet(ReportSheet, sheetProps)}
    />
  );
}

export function ReportParticipantAction({ participant: { userId, displayName } }) {
  return <ReportRow kind="user" targetId={userId} title={`Report ${displayName}`} />;
}

export function ReportMessageAction({ message }) {
  const ownUserId = useWorldSelector(selectOwnParticipant)?.userId;
  if (message.senderId === ownUserId) return null;
  return <ReportRow kind="message" targetId={message.id} title="Report this message" />;
}

export function ReportReplyAction({ exchange }) {
  const { openSheet } = useWorldSheet();
  return (
    <Button
      pill
      variant="dangerOutline"
      icon="flag-outline"
      label="Report"
      accessibilityLabel="Report this reply"
      onPress={() => openSheet(ReportSheet, { kind: 'aiReply', targetId: exchange.promptId })}
      style={styles.replyButton}
    />
  );
}

const styles = StyleSheet.create({
  replyButton: { alignSelf: 'flex-end' },
});
