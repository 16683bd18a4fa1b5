import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../global/theme.js';
import { useSignOut } from '../auth/useSignOut.js';
import { HeaderTitle } from '../ui/HeaderTitle.js';
import { IconButton } from '../ui/IconButton.js';
import { useIsKeyboardVisible } from '../ui/useIsKeyboardVisible.js';
import { PreviewGlow } from './PreviewGlow.js';

const PREVIEW_HEIGHT_FRACTION = 0.29;

/** The violet header with the preview as `children`. It collapses while the keyboard is open. */
export function AvatarSetupHeader({ isEditing, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { confirmSignOut, isSigningOut } = useSignOut();
  const previewHeight = Math.round(useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION);

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.tiny }]}>
      {isEditing ? (
        <View style={styles.titleRow}>
          <IconButton
            icon="arrow-left"
            label="Back"
            variant="onBrand"
            onPress={() => navigation.goBack()}
          />
          <HeaderTitle variant="heading" title="Edit your avatar" subtitle="Drag to turn around" />
        </View>
      ) : (
        <View style={[styles.titleRow, styles.paddedTitleRow]}>
          <HeaderTitle title="Create your avatar" subtitle="Drag to turn around" />
          <IconButton
            icon="logout"
            label="Sign out"
            variant="onBrand"
            loading={isSigningOut}
            onPress={confirmSignOut}
          />
        </View>
      )}
      {/* The GL view keeps its size and its native parent, so its surface is not recreated. */}
      <View
        aria-hidden={isKeyboardVisible}
        collapsable={false}
        style={isKeyboardVisible && styles.collapsed}
      >
        <View style={{ height: previewHeight }}>
          <PreviewGlow />
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: sizes.panelOverlap, backgroundColor: colors.brand },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
  },
  paddedTitleRow: { paddingLeft: sizes.screenPadding },
  collapsed: { height: spacing.medium, overflow: 'hidden', opacity: 0 },
});
