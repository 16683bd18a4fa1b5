import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { UNREACHABLE, getErrorMessage } from '../../../data/apiError.js';
import { colors } from '../../../global/theme.js';
import { Button } from '../../ui/Button.js';
import { ControlsFrame } from '../../world/controls/ControlsFrame.js';
import { StatusCard } from '../../world/controls/StatusCard.js';
import { UNAVAILABLE_MESSAGE } from '../library/recordingLabels.js';
import { PlaybackTopBar } from './PlaybackTopBar.js';

/** Fills the screen while there is no world to draw. `children` is one of the cards below. */
export function PlaybackStatus({ title, children }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      {children}
      <ControlsFrame top={<PlaybackTopBar title={title} />} />
    </View>
  );
}

/** Shows that the recording is loading, or `error` when it has not loaded. */
export function LoadStatusCard({ error, onRetry }) {
  if (!error) {
    return (
      <StatusCard title="Opening the recording" message="This takes a moment…">
        <ActivityIndicator aria-label="Loading" color={colors.white} />
      </StatusCard>
    );
  }
  if (error.code === 'not_found') return <StatusCard {...UNAVAILABLE_MESSAGE} />;
  const isOffline = error.code === UNREACHABLE;
  return (
    <StatusCard
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      title={isOffline ? 'Recordings need a connection' : "This recording didn't load"}
      message={getErrorMessage(error)}
    >
      <Button variant="onBrand" label="Try again" onPress={onRetry} />
    </StatusCard>
  );
}

export function NewerVersionCard() {
  return (
    <StatusCard
      icon="cellphone-arrow-down"
      title="Update Rotunda to watch this"
      message="It was recorded with a newer version."
    />
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.heading },
});
