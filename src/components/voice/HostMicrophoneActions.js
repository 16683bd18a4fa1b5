import { hasHostRights } from '@rotunda/protocol/permissions.js';
import { VOICE_CLIENT_EVENTS } from '@rotunda/protocol/voice.js';
import { StyleSheet, View } from 'react-native';
import { requestEvent } from '../../data/socketClient.js';
import { spacing } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { useAction } from '../ui/useAction.js';
import { selectOwnRole } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { selectAreMicrophonesLocked } from './voiceSlices.js';

const MUTE_ALL_ACTION = {
  label: 'Mute all',
  eventName: VOICE_CLIENT_EVENTS.muteAll,
  payload: {},
  successMessage: 'Everyone else is muted.',
  question: {
    title: 'Mute everyone else?',
    message: "You can't unmute anyone. Each person turns their own microphone back on.",
    confirmLabel: 'Mute everyone',
  },
};

const LOCK_ACTION = {
  label: 'Lock mics',
  eventName: VOICE_CLIENT_EVENTS.setLock,
  payload: { areMicrophonesLocked: true },
  successMessage: 'Microphones are locked.',
  question: {
    title: 'Lock microphones?',
    message: 'Only hosts and speakers can talk until you unlock them. Everyone else is muted now.',
    confirmLabel: 'Lock microphones',
  },
};

const UNLOCK_ACTION = {
  label: 'Unlock mics',
  eventName: VOICE_CLIENT_EVENTS.setLock,
  payload: { areMicrophonesLocked: false },
  successMessage: 'Everyone can unmute again.',
};

export function HostMicrophoneActions() {
  const role = useWorldSelector(selectOwnRole);
  const areMicrophonesLocked = useWorldSelector(selectAreMicrophonesLocked);
  if (!hasHostRights(role)) return null;
  return (
    <View style={styles.row}>
      <ActionButton {...(areMicrophonesLocked ? UNLOCK_ACTION : LOCK_ACTION)} />
      <ActionButton {...MUTE_ALL_ACTION} />
    </View>
  );
}

function ActionButton({ label, eventName, payload, successMessage, question }) {
  const { runAction, isPending } = useAction([]);
  const sendRequest = () => requestEvent(eventName, payload);

  return (
    <Button
      pill
      variant="text"
      label={label}
      loading={isPending}
      onPress={() => runAction({ question, sendRequest, successMessage })}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the last label, not its padding, with the edge of the list.
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginEnd: -spacing.medium },
});
