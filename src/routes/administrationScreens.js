import { AuditLogScreen } from '../screens/AuditLogScreen.js';
import { DeletionRequestsScreen } from '../screens/DeletionRequestsScreen.js';
import { InviteMembersScreen } from '../screens/InviteMembersScreen.js';
import { ManageScreen } from '../screens/ManageScreen.js';
import { MembersScreen } from '../screens/MembersScreen.js';
import { OrganisationContentScreen } from '../screens/OrganisationContentScreen.js';
import { ReportsScreen } from '../screens/ReportsScreen.js';
import { SuspensionsScreen } from '../screens/SuspensionsScreen.js';
import { UpgradeRequestsScreen } from '../screens/UpgradeRequestsScreen.js';

/** Entries of STACK_SCREENS. Manage opens the others with its `role`: 'admin' or 'operator'. */
export const ADMINISTRATION_SCREENS = [
  { name: 'Manage', component: ManageScreen },
  { name: 'Members', component: MembersScreen },
  { name: 'InviteMembers', component: InviteMembersScreen },
  { name: 'Reports', component: ReportsScreen },
  { name: 'Suspensions', component: SuspensionsScreen },
  { name: 'UpgradeRequests', component: UpgradeRequestsScreen },
  { name: 'DeletionRequests', component: DeletionRequestsScreen },
  { name: 'OrganisationContent', component: OrganisationContentScreen },
  { name: 'AuditLog', component: AuditLogScreen },
];
