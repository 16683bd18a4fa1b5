import { useNavigation } from '@react-navigation/native';
import { RECONNECT_DELAYS_MS } from '@rotunda/protocol/limits.js';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/Button.js';
import { useAnnouncement } from '../../ui/useAnnouncement.js';
import { useCountdown } from '../../ui/useCountdown.js';
import { StatusCard } from '../controls/StatusCard.js';
import { selectConnection } from '../state/selectors.js';
import { useWorldSelector } from '../worldContext.js';

/** Covers the frozen world, and counts down to the next reconnect attempt. */
export function ReconnectOverlay() {
  const navigation = useNavigation();
  const { retryAt, retryIndex } = useWorldSelector(selectConnection);
  const remainingSeconds = useCountdown(retryAt);
  useAnnouncement('Connection lost. Reconnecting.');
  useEffect(() => Keyboard.dismiss(), []);

  const countdown =
    remainingSeconds > 0 ? `Reconnecting in ${remainingSeconds} s` : 'Reconnecting…';
  return (
    <StatusCard
      icon="wifi-off"
      title="Connection lost"
      message={`${countdown}\nAttempt ${retryIndex + 1} of ${RECONNECT_DELAYS_MS.length}`}
    >
      <Button variant="onBrandOutline" label="Leave now" onPress={() => navigation.goBack()} />
    </StatusCard>
  );
}
