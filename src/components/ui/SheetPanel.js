import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../global/theme.js';
import { ScrollBody } from './ScrollBody.js';
import { useIsSheetCovered } from './SheetHost.js';
import { Text } from './Text.js';
import { useBackButton } from './useBackButton.js';
import { useIsLandscape } from './useIsLandscape.js';
import { useSheetMotion } from './useSheetMotion.js';

const LIST_SHEET_HEIGHTS = { portrait: '75%', landscape: '100%' };
const SIDE_PANEL_WIDTH = 340;

/** The part of a Sheet that its SheetHost draws. */
export function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  accessibilityLabel = title,
  scroll = true,
  height,
  dimmed = true,
  footer,
  children,
}) {
  const isCovered = useIsSheetCovered(isOpen);
  const { dragGesture, backdropStyle, panelStyle, measurePanel } = useSheetMotion(isOpen, onClose);
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const listHeight = LIST_SHEET_HEIGHTS[isLandscape ? 'landscape' : 'portrait'];
  const panelHeight = height ?? (scroll ? undefined : listHeight);
  const isSidePanel = isLandscape && !dimmed;
  const sidePanelStyle = [styles.sidePanel, { marginEnd: Math.max(insets.right, spacing.medium) }];
  useBackButton(isOpen, onClose);

  return (
    <View
      aria-hidden={!isOpen || isCovered}
      style={[StyleSheet.absoluteFill, styles.overlay, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, dimmed && styles.dimmed, backdropStyle]}>
        <Pressable role="button" aria-label="Close" onPress={() => onClose()} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          { paddingTop: insets.top + (isLandscape ? spacing.small : spacing.large) },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={accessibilityLabel}
          onAccessibilityEscape={onClose}
          onLayout={measurePanel}
          style={[styles.panel, { height: panelHeight }, isSidePanel && sidePanelStyle, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {Boolean(title) && (
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
              )}
              {Boolean(subtitle) && (
                <Text variant="caption" style={scroll && styles.subtitle}>
                  {subtitle}
                </Text>
              )}
            </View>
          </GestureDetector>
          <ScrollBody scroll={scroll} footer={footer} contentStyle={styles.content}>
            {children}
          </ScrollBody>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  fill: { flex: 1 },
  dimmed: { backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    ...shadows.floating,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  sidePanel: { alignSelf: 'flex-end', maxWidth: SIDE_PANEL_WIDTH },
  header: { paddingHorizontal: sizes.screenPadding },
  handle: {
    alignSelf: 'center',
    width: sizes.pill,
    height: spacing.tiny,
    marginTop: spacing.small,
    marginBottom: spacing.medium,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  subtitle: { marginBottom: spacing.small },
  content: { paddingTop: spacing.small },
});
