import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../../global/theme.js';
import { IconButton } from '../../ui/IconButton.js';
import { Text } from '../../ui/Text.js';

/** A dark screen with a close button, a title and `action`, which a viewer fills. */
export function FullScreenFrame({ title, action, onClose, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View style={styles.header}>
        <IconButton
          icon="close"
          label="Close full screen"
          variant="onBrand"
          onPress={() => onClose()}
        />
        <Text
          role="heading"
          variant="bodyStrong"
          color={colors.white}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.heading },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    padding: spacing.tiny,
    paddingRight: spacing.large,
  },
  title: { flex: 1 },
});
