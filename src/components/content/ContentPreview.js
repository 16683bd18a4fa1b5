import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { useIsScreenFocused } from '../../global/useIsScreenFocused.js';
import { IconButton } from '../ui/IconButton.js';
import { LimitedFontScale } from '../ui/LimitedFontScale.js';
import { ContentViewer } from './viewers/ContentViewer.js';

const ASPECT_RATIO = 4 / 3;

export function ContentPreview({ item }) {
  const navigation = useNavigation();
  const [pageIndex, setPageIndex] = useState(0);
  // Unmounting stops the video or the render loop under the full-screen viewer.
  const isFocused = useIsScreenFocused();

  return (
    <View style={styles.frame}>
      {isFocused && (
        <LimitedFontScale>
          <ContentViewer item={item} pageIndex={pageIndex} onPageChange={setPageIndex} />
        </LimitedFontScale>
      )}
      {item.type !== 'video' && (
        <IconButton
          icon="arrow-expand"
          label="Open full screen"
          variant="world"
          size={sizes.touchTarget}
          iconSize={sizes.icon}
          onPress={() => navigation.navigate('ContentViewer', { contentId: item.id, pageIndex })}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: ASPECT_RATIO,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.heading,
  },
  expandButton: { position: 'absolute', bottom: spacing.tiny, right: spacing.tiny },
});
