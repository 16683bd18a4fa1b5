import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../global/services.js';
import { colors } from '../global/theme.js';

const Stack = createStackNavigator();

function hasSceneBelow(route, routes, screens) {
  const sceneNames = screens.filter(({ isScene }) => isScene).map(({ name }) => name);
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  return routes.slice(0, routeIndex).some(({ name }) => sceneNames.includes(name));
}

/** A stack of `screens`, which are entries as in stackScreens.js. It starts on the first. */
export function StackNavigator({ screens }) {
  const { orientation } = useServices();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
      {screens.map(({ name, component, isScene = false }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={({ navigation, route }) => ({
            // Android destroys the GL context of a detached screen.
            detachPreviousScreen: !hasSceneBelow(route, navigation.getState().routes, screens),
            ...(isScene && { gestureEnabled: false }),
            ...(isMotionReduced && { animation: 'none' }),
          })}
          listeners={{ focus: () => orientation.setRotationAllowed(isScene) }}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: colors.surface },
});
