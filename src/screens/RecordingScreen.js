import { useRoute } from '@react-navigation/native';
import { canManageRecording } from '@rotunda/protocol/recordings.js';
import { useRecording } from '../components/recordings/api.js';
import { RecordingActions } from '../components/recordings/library/RecordingActions.js';
import { RecordingCover } from '../components/recordings/library/RecordingCover.js';
import {
  UNAVAILABLE_MESSAGE,
  formatRecordingSummary,
} from '../components/recordings/library/recordingLabels.js';
import { DetailSkeleton } from '../components/ui/DetailSkeleton.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { QueryState, hasUsableData } from '../components/ui/QueryState.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useCurrentUser } from '../data/currentUser.js';

export function RecordingScreen() {
  const user = useCurrentUser();
  const query = useRecording(useRoute().params.recordingId);

  if (!hasUsableData(query)) {
    return (
      <StackScreen title="Recording" scroll={Boolean(query.error)}>
        {query.error?.code === 'not_found' ? (
          <EmptyState tone="neutral" {...UNAVAILABLE_MESSAGE} />
        ) : (
          <QueryState
            query={query}
            errorTitle="This recording didn't load"
            skeleton={<DetailSkeleton />}
          />
        )}
      </StackScreen>
    );
  }
  const recording = query.data;
  return (
    <StackScreen title={recording.title} subtitle={formatRecordingSummary(recording)}>
      <RecordingCover recording={recording} />
      {canManageRecording(user, recording) && <RecordingActions recording={recording} />}
    </StackScreen>
  );
}
