import { ApartmentScreen } from '../screens/ApartmentScreen.js';
import { InviteScreen } from '../screens/InviteScreen.js';
import { SearchScreen } from '../screens/SearchScreen.js';
import { SessionSettingsScreen } from '../screens/SessionSettingsScreen.js';
import { StartSessionScreen } from '../screens/StartSessionScreen.js';
import { UserSessionsScreen } from '../screens/UserSessionsScreen.js';

/** Entries of STACK_SCREENS, for finding, starting and managing sessions. */
export const SESSION_SCREENS = [
  { name: 'Apartment', component: ApartmentScreen },
  { name: 'Invite', component: InviteScreen, path: 'invite/:token' },
  { name: 'Search', component: SearchScreen },
  { name: 'SessionSettings', component: SessionSettingsScreen },
  { name: 'StartSession', component: StartSessionScreen },
  { name: 'UserSessions', component: UserSessionsScreen },
];
