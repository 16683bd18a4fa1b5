import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../global/theme.js';
import { Button } from '../../ui/Button.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { StatusCard } from '../controls/StatusCard.js';

const COVER_BLUR_RADIUS = 6;

/** Covers the canvas with the location's picture while its scene loads, or after it failed to. */
export function SceneCover({ location, progress, hasFailed, onRetry }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Image
        aria-hidden
        source={location.coverUrl}
        blurRadius={COVER_BLUR_RADIUS}
        style={StyleSheet.absoluteFill}
      />
      {hasFailed ? (
        <StatusCard
          icon="alert-circle-outline"
          title={`${location.name} didn't load`}
          message="Check your connection and try again."
        >
          <Button variant="onBrand" label="Try again" onPress={onRetry} />
        </StatusCard>
      ) : (
        <StatusCard title={location.name} message="Getting the place ready…">
          <ProgressBar
            label={`Loading ${location.name}`}
            progress={progress}
            color={colors.white}
            trackColor={colors.onBrandBorder}
          />
        </StatusCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.heading },
});
