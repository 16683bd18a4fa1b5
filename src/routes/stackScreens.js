import { AccountSuspendedScreen } from '../screens/AccountSuspendedScreen.js';
import { AvatarSetupScreen } from '../screens/AvatarSetupScreen.js';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen.js';
import { BrowseContentScreen } from '../screens/BrowseContentScreen.js';
import { CommunityRulesScreen } from '../screens/CommunityRulesScreen.js';
import { ContactsScreen } from '../screens/ContactsScreen.js';
import { ContentItemScreen } from '../screens/ContentItemScreen.js';
import { ContentViewerScreen } from '../screens/ContentViewerScreen.js';
import { DeletionPendingScreen } from '../screens/DeletionPendingScreen.js';
import { EventReportScreen } from '../screens/EventReportScreen.js';
import { NewWorldScreen } from '../screens/NewWorldScreen.js';
import { OwnCardScreen } from '../screens/OwnCardScreen.js';
import { WorldEditorScreen } from '../screens/WorldEditorScreen.js';
import { WorldScreen } from '../screens/WorldScreen.js';
import { ADMINISTRATION_SCREENS } from './administrationScreens.js';
import { EVENT_SCREENS } from './eventScreens.js';
import { RECORDING_SCREENS } from './recordingScreens.js';
import { SESSION_SCREENS } from './sessionScreens.js';

/**
 * The screens that open over the tabs.
 *
 * @type {{
 *   name: string,
 *   component: import('react').ComponentType,
 *   path?: string,
 *   isScene?: boolean,
 *   isPublic?: boolean,
 * }[]}
 * `path` is a deep link pattern such as `events/:eventId`. `isScene` marks a 3D screen, which may
 * rotate and has no swipe-back gesture. An `isPublic` screen also opens before sign-in.
 */
export const STACK_SCREENS = [
  { name: 'BlockedUsers', component: BlockedUsersScreen },
  { name: 'BrowseContent', component: BrowseContentScreen },
  { name: 'CommunityRules', component: CommunityRulesScreen, isPublic: true },
  { name: 'Contacts', component: ContactsScreen },
  { name: 'ContentItem', component: ContentItemScreen, path: 'content/:contentId' },
  { name: 'ContentViewer', component: ContentViewerScreen, isScene: true },
  { name: 'EditAvatar', component: AvatarSetupScreen },
  { name: 'NewWorld', component: NewWorldScreen },
  { name: 'EventReport', component: EventReportScreen, path: 'event/:eventId/report' },
  { name: 'OwnCard', component: OwnCardScreen },
  { name: 'World', component: WorldScreen, isScene: true },
  {
    name: 'WorldEditor',
    component: WorldEditorScreen,
    path: 'worlds/:locationId/edit',
    isScene: true,
  },
  ...ADMINISTRATION_SCREENS,
  ...EVENT_SCREENS,
  ...RECORDING_SCREENS,
  ...SESSION_SCREENS,
];

/** The first entry whose `isRequired(user)` is true replaces the tabs. Deep links wait for it. */
export const REQUIRED_SCREENS = [
  {
    name: 'DeletionPending',
    component: DeletionPendingScreen,
    isRequired: (user) => user.isDeletionPending,
  },
  {
    name: 'AccountSuspended',
    component: AccountSuspendedScreen,
    isRequired: (user) => user.isSuspended,
  },
  { name: 'AvatarSetup', component: AvatarSetupScreen, isRequired: (user) => !user.avatar },
];
