import { useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../../global/theme.js';
import { Badge } from '../../ui/Badge.js';
import { useIsLandscape } from '../../ui/useIsLandscape.js';
import { ExtensionPoint } from '../ExtensionPoint.js';

const MAX_HEIGHT_FRACTION = 0.43;

/** In landscape, wider or centred banners would cover the screen that the viewer faces. */
const SIDE_COLUMN_WIDTH = 320;

/**
 * The banners below the top bar. They scroll when they would cover the controls.
 * Until then, touches between them reach the scene.
 */
export function BannerStack({ isOverScene = true, children }) {
  const [contentHeight, setContentHeight] = useState(0);
  const { height } = useWindowDimensions();
  const isSideColumn = useIsLandscape() && isOverScene;
  const maxHeight = height * MAX_HEIGHT_FRACTION;
  const isOverflowing = contentHeight > maxHeight;
  return (
    <View style={[styles.frame, isSideColumn && styles.sideColumn]}>
      <ScrollView
        scrollEnabled={isOverflowing}
        persistentScrollbar
        onContentSizeChange={(contentWidth, nextHeight) => setContentHeight(nextHeight)}
        style={[styles.stack, { maxHeight }, !isOverflowing && styles.passThrough]}
        contentContainerStyle={[styles.content, !isOverflowing && styles.passThrough]}
      >
        {children}
        <ExtensionPoint name="banners" />
      </ScrollView>
      {isOverflowing && (
        <Badge
          pill
          tone="world"
          icon="unfold-more-horizontal"
          label="Scroll for more"
          style={styles.hint}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    pointerEvents: 'box-none',
  },
  sideColumn: { alignSelf: 'flex-end', maxWidth: SIDE_COLUMN_WIDTH },
  // The negative margins cancel the padding, which keeps the banners' shadows from being clipped.
  stack: {
    flexGrow: 0,
    marginHorizontal: -spacing.medium,
    marginBottom: -spacing.large,
  },
  content: { gap: spacing.small, paddingHorizontal: spacing.medium, paddingBottom: spacing.large },
  hint: { alignSelf: 'center', marginTop: spacing.extraLarge, pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
});
