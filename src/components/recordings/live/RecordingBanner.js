import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { MAX_RECORDING_MS } from '@rotunda/protocol/recordings.js';
import { useEffect, useState } from 'react';
import { formatDuration } from '../../../global/formatters.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { playHaptic } from '../../ui/haptics.js';
import { IconButton } from '../../ui/IconButton.js';
import { useAnnouncement } from '../../ui/useAnnouncement.js';
import { useCurrentTime } from '../../ui/useCurrentTime.js';
import { WorldCard, WorldCardLabel } from '../../world/controls/WorldCard.js';
import { selectHasHostRights } from '../../world/state/selectors.js';
import { useWorld, useWorldSelector } from '../../world/worldContext.js';
import { selectRecording } from './recordingSlice.js';
import { MAX_RECORDING_MINUTES, useRecordingControls } from './useRecordingControls.js';

function selectNotice(state) {
  const recording = selectRecording(state);
  if (!recording) return null;
  if (!selectHasHostRights(state)) {
    return recording.state === 'recording' ? ParticipantNotice : null;
  }
  if (recording.state === 'failed') return FailureNotice;
  if (recording.stopReason === 'limit') return NextPartNotice;
  return recording.isEndingSoon ? LimitNotice : null;
}

/** Shows the notice that applies to the session's recording, until the user dismisses it. */
export function RecordingBanner() {
  const recording = useWorldSelector(selectRecording);
  const Notice = useWorldSelector(selectNotice);
  const [dismissed, setDismissed] = useState({});
  const isShown =
    Notice !== null && !(dismissed.Notice === Notice && dismissed.id === recording.id);

  useEffect(() => {
    if (isShown) playHaptic('impact');
  }, [isShown, Notice]);

  if (!isShown) return null;
  return (
    <Notice recording={recording} onDismiss={() => setDismissed({ Notice, id: recording.id })} />
  );
}

function ParticipantNotice({ onDismiss }) {
  return (
    <Banner
      floating
      tone="error"
      icon="record-circle-outline"
      message="This session is being recorded, including your voice and chat."
      actionLabel="OK"
      onAction={onDismiss}
    />
  );
}

function FailureNotice({ recording, onDismiss }) {
  return (
    <Banner
      floating
      tone="error"
      icon="alert-circle-outline"
      message={`Recording failed. ${recording.failureReason}`}
      actionLabel="OK"
      onAction={onDismiss}
    />
  );
}

function LimitNotice({ recording, onDismiss }) {
  const { clock } = useWorld();
  useCurrentTime(SECOND_MS);
  useAnnouncement(`The recording is near its ${MAX_RECORDING_MINUTES}-minute limit.`);
  const remainingMs = Date.parse(recording.startedAt) + MAX_RECORDING_MS - clock.getServerTimeMs();
  return (
    <WorldCard>
      <WorldCardLabel
        icon="timer-sand"
        title={`Recording stops in ${formatDuration(Math.max(0, remainingMs) / SECOND_MS)}`}
        subtitle="You can start the next part then"
      />
      <IconButton variant="onBrand" icon="close" label="Dismiss" onPress={onDismiss} />
    </WorldCard>
  );
}

function NextPartNotice({ onDismiss }) {
  const { startRecording } = useRecordingControls();
  useAnnouncement(`The recording stopped at ${MAX_RECORDING_MINUTES} minutes.`);
  return (
    <WorldCard>
      <WorldCardLabel
        icon="timer-off-outline"
        title="Recording stopped"
        subtitle={`${MAX_RECORDING_MINUTES} minutes saved`}
      />
      <Button
        pill
        label="Next part"
        accessibilityLabel="Record the next part"
        onPress={() => startRecording({ isNextPart: true })}
      />
      <IconButton variant="onBrand" icon="close" label="Dismiss" onPress={onDismiss} />
    </WorldCard>
  );
}
