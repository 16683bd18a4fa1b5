import { StyleSheet } from 'react-native';
import { selectIsHosted, selectOwnQueueIndex } from '../facilitation/selectors.js';
import { Badge } from '../ui/Badge.js';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import { useWorldSelector } from '../world/worldContext.js';

function selectLabel(state) {
  const queueIndex = selectOwnQueueIndex(state);
  if (queueIndex < 0 || !selectIsHosted(state)) return null;
  return queueIndex === 0
    ? "Hand raised · you're next"
    : `Hand raised · ${queueIndex} ahead of you`;
}

/** Shows the user's position in the queue. */
export function HandNotice() {
  const label = useWorldSelector(selectLabel);
  useAnnouncement(label);
  return (
    label && (
      <Badge pill icon="hand-back-right" tone="warning" label={label} style={styles.notice} />
    )
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'center', pointerEvents: 'none' },
});
