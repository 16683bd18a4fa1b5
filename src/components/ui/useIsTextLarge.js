import { useWindowDimensions } from 'react-native';

/** The narrowest window, at the default text size, in which the side-by-side layouts fit. */
const MIN_UNSCALED_WIDTH = 310;

/** True when the system's text size needs a stacked layout, or one with fewer columns. */
export function useIsTextLarge() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
