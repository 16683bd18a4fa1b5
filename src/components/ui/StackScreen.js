import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../global/theme.js';
import { HeaderTitle } from './HeaderTitle.js';
import { IconButton } from './IconButton.js';
import { Panel } from './Panel.js';
import { ScrollBody } from './ScrollBody.js';

/**
 * The frame of a pushed screen: violet header with a back button and `action`, then a white panel
 * with a fixed `toolbar`, padded scrolling content and a `footer` that stays above the keyboard.
 * With `scroll={false}` a PagedList fills the panel.
 */
export function StackScreen({ title, subtitle, action, onBack, toolbar, ...bodyProps }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.medium }]}>
        <IconButton
          icon="arrow-left"
          label="Back"
          variant="onBrand"
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <HeaderTitle variant="heading" title={title} subtitle={subtitle} />
        {action}
      </View>
      <Panel style={styles.panel}>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <ScrollBody {...bodyProps} />
      </Panel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingLeft: spacing.small,
    paddingRight: sizes.screenPadding,
    paddingBottom: spacing.large + sizes.panelOverlap,
    backgroundColor: colors.brand,
  },
  panel: { flex: 1, marginTop: -sizes.panelOverlap },
  toolbar: { gap: spacing.medium, padding: sizes.screenPadding, paddingBottom: 0 },
});
