import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../global/theme.js';
import { IconButton } from '../../ui/IconButton.js';
import { Text } from '../../ui/Text.js';
import { ZoomableImage } from './ZoomableImage.js';

/** Shows one zoomable page of a `useContentItem` item. Without `onPageChange` it has no page controls. */
export function SlidesViewer({ item, pageIndex, onPageChange }) {
  const position = `${pageIndex + 1} of ${item.pageCount}`;
  const hasPage = (offset) => pageIndex + offset >= 0 && pageIndex + offset < item.pageCount;

  function turnPage(offset) {
    if (hasPage(offset)) onPageChange?.(pageIndex + offset);
  }

  return (
    <View style={styles.viewer}>
      <ZoomableImage
        url={item.pageUrls[pageIndex]}
        aspectRatio={item.width / item.height}
        label={`${item.title}, slide ${position}`}
        onSwipe={turnPage}
      />
      <View style={styles.controls}>
        {onPageChange && (
          <IconButton
            icon="chevron-left"
            label="Previous slide"
            variant="onBrand"
            disabled={!hasPage(-1)}
            onPress={() => turnPage(-1)}
          />
        )}
        <Text variant="count" color={colors.white} aria-live="polite">
          {position}
        </Text>
        {onPageChange && (
          <IconButton
            icon="chevron-right"
            label="Next slide"
            variant="onBrand"
            disabled={!hasPage(1)}
            onPress={() => turnPage(1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.large,
    padding: spacing.tiny,
  },
});
