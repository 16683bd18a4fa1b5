import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import heroImage from '../../../assets/images/signInHero.jpg';
import { colors, gradients, sizes, spacing } from '../../global/theme.js';
import { LimitedFontScale } from '../ui/LimitedFontScale.js';
import { Logo } from '../ui/Logo.js';
import { Panel } from '../ui/Panel.js';
import { ScrollBody } from '../ui/ScrollBody.js';
import { Text } from '../ui/Text.js';
import { useIsKeyboardVisible } from '../ui/useIsKeyboardVisible.js';

const PANEL_HEIGHT = 370;

/** The plaza picture above a white panel. The picture collapses while the keyboard is open. */
export function SignInFrame({ children }) {
  const insets = useSafeAreaInsets();
  const isCollapsed = useIsKeyboardVisible();
  const expandedHeight = useWindowDimensions().height - PANEL_HEIGHT - insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.header,
          { paddingTop: insets.top + spacing.medium, minHeight: isCollapsed ? 0 : expandedHeight },
        ]}
      >
        <Image
          aria-hidden
          source={heroImage}
          style={[StyleSheet.absoluteFill, isCollapsed && styles.hidden]}
        />
        <LinearGradient colors={gradients.brandFade} style={StyleSheet.absoluteFill} />
        {isCollapsed ? (
          <Logo withName />
        ) : (
          <LimitedFontScale>
            <Logo size={sizes.iconTile} />
            <Text role="heading" variant="display" color={colors.onBrand}>
              Rotunda
            </Text>
            <Text variant="caption" align="center" color={colors.onBrand}>
              Meet, learn and host in one shared world
            </Text>
          </LimitedFontScale>
        )}
      </View>
      <Panel style={styles.panel}>
        <ScrollBody contentStyle={styles.content}>{children}</ScrollBody>
      </Panel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tiny,
    paddingHorizontal: sizes.screenPadding,
    paddingBottom: spacing.extraLarge + sizes.panelOverlap,
    backgroundColor: colors.brand,
  },
  hidden: { opacity: 0 },
  panel: { flex: 1, marginTop: -sizes.panelOverlap },
  content: {
    paddingTop: spacing.extraLarge,
    paddingHorizontal: sizes.screenPadding + spacing.tiny,
  },
});
