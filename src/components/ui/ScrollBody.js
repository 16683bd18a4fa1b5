import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../global/theme.js';
import { BottomInsetContext } from './contentInset.js';
import { useFocusedInputScroll } from './useFocusedInputScroll.js';
import { useIsKeyboardVisible } from './useIsKeyboardVisible.js';
import { useRefreshControl } from './useRefreshControl.js';

/** Scrolling content above a fixed `footer`, both clear of the home indicator. */
export function ScrollBody({ scroll = true, footer, onRefresh, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useFocusedInputScroll();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const safeBottom = Math.max(
    useIsKeyboardVisible() ? 0 : insets.bottom + spacing.tiny,
    sizes.screenPadding,
  );
  const bottomInset = footer ? spacing.small : safeBottom;
  const isOverflowing = contentHeight - bottomInset > viewportHeight;

  return (
    <BottomInsetContext value={bottomInset}>
      {scroll ? (
        <ScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset }, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            isOverflowing && styles.dividedFooter,
            { paddingBottom: safeBottom },
          ]}
        >
          {footer}
        </View>
      )}
    </BottomInsetContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, padding: sizes.screenPadding },
  fill: { flex: 1 },
  footer: {
    gap: spacing.small,
    paddingTop: spacing.small,
    paddingHorizontal: sizes.screenPadding,
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
  },
  dividedFooter: { borderTopColor: colors.border },
});
