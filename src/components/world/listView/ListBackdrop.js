import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients } from '../../../global/theme.js';
import { selectLocation } from '../state/selectors.js';
import { useWorldSelector } from '../worldContext.js';

const COVER_ASPECT_RATIO = 1.7;
/** Keeps the cover's lettering from showing through the top bar. */
const COVER_BLUR_RADIUS = 3;

/** The location's cover, fading into the brand colour. */
export function ListBackdrop() {
  const { coverUrl } = useWorldSelector(selectLocation);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.cover}>
        <Image source={coverUrl} blurRadius={COVER_BLUR_RADIUS} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={gradients.brandFade} style={StyleSheet.absoluteFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', backgroundColor: colors.brand },
  cover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
});
