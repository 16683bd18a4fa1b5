import { DuplicateEventScreen } from '../screens/DuplicateEventScreen.js';
import { EditEventScreen } from '../screens/EditEventScreen.js';
import { EventGuestsScreen } from '../screens/EventGuestsScreen.js';
import { EventScreen } from '../screens/EventScreen.js';
import { InviteGuestsScreen } from '../screens/InviteGuestsScreen.js';
import { NewEventScreen } from '../screens/NewEventScreen.js';
import { NotificationsScreen } from '../screens/NotificationsScreen.js';
import { PastEventsScreen } from '../screens/PastEventsScreen.js';

/** Entries of STACK_SCREENS, for attending and hosting events. */
export const EVENT_SCREENS = [
  { name: 'DuplicateEvent', component: DuplicateEventScreen },
  { name: 'EditEvent', component: EditEventScreen },
  { name: 'Event', component: EventScreen, path: 'event/:eventId' },
  { name: 'EventGuests', component: EventGuestsScreen },
  { name: 'InviteGuests', component: InviteGuestsScreen },
  { name: 'NewEvent', component: NewEventScreen },
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'PastEvents', component: PastEventsScreen },
];
