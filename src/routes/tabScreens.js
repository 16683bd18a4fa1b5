import { CreateScreen } from '../screens/CreateScreen.js';
import { EventsScreen } from '../screens/EventsScreen.js';
import { ExploreScreen } from '../screens/ExploreScreen.js';
import { ProfileScreen } from '../screens/ProfileScreen.js';

/** The tabs in order. An unselected tab shows the `-outline` form of its icon. */
export const TAB_SCREENS = [
  { name: 'Explore', component: ExploreScreen, path: 'explore', icon: 'compass' },
  { name: 'Events', component: EventsScreen, path: 'events', icon: 'calendar-month' },
  { name: 'Create', component: CreateScreen, path: 'create', icon: 'plus-box' },
  { name: 'Profile', component: ProfileScreen, path: 'profile', icon: 'account' },
];
