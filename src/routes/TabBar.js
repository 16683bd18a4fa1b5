import { StyleSheet, View } from 'react-native';
import { playHaptic } from '../components/ui/haptics.js';
import { Icon } from '../components/ui/Icon.js';
import { Text } from '../components/ui/Text.js';
import { Touchable } from '../components/ui/Touchable.js';
import { useTabBarBounds } from '../components/ui/useTabBarBounds.js';
import { colors, maxFontScales, radii, shadows, sizes, spacing } from '../global/theme.js';
import { TAB_SCREENS } from './tabScreens.js';

/** The floating pill that switches tabs. */
export function TabBar({ state, navigation }) {
  const { bottom } = useTabBarBounds();

  function selectTab(name) {
    playHaptic('selection');
    navigation.navigate(name);
  }

  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { bottom }]}>
      {TAB_SCREENS.map(({ name, icon }, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const color = isSelected ? colors.onBrand : colors.onBrandSecondary;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={sizes.iconLarge}
              color={color}
            />
            <Text variant="small" color={color} maxFontSizeMultiplier={maxFontScales.control}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.floating,
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    width: sizes.tabBarWidth,
    height: sizes.tabBarHeight,
    paddingHorizontal: spacing.large,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
