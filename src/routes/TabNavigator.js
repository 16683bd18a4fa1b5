import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEventReminders } from '../components/events/useEventReminders.js';
import { useOpenPendingLink } from './deepLinks.js';
import { TabBar } from './TabBar.js';
import { TAB_SCREENS } from './tabScreens.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  useOpenPendingLink();
  useEventReminders();
  return (
    <Tab.Navigator
      tabBar={(barProps) => <TabBar {...barProps} />}
      screenOptions={{ headerShown: false }}
    >
      {TAB_SCREENS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
