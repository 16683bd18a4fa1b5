import { registerApartments } from './apartments/register.js';
import { registerAttendance } from './attendance/register.js';
import { registerAudience } from './audience/register.js';
import { registerAuditLogRoutes } from './auditLog/routes.js';
import { registerAuth } from './auth/register.js';
import { registerBanRoutes } from './bans/routes.js';
import { registerBlocks } from './blocks/register.js';
import { registerCardRoutes } from './cards/routes.js';
import { registerCharacterSocketHandlers } from './characters/socketHandlers.js';
import { registerChat } from './chat/register.js';
import { registerCluster } from './cluster/register.js';
import { registerContacts } from './contacts/register.js';
import { registerContent } from './content/register.js';
import { registerDeletionRequests } from './deletionRequests/register.js';
import { registerEventRecordingRoutes } from './eventRecordings/routes.js';
import { registerEventReportRoutes } from './eventReports/routes.js';
import { registerEvents } from './events/register.js';
import { registerFlagRoutes } from './flags/routes.js';
import { registerHands } from './hands/register.js';
import { registerInviteRoutes } from './invites/routes.js';
import { registerLiveSessions } from './liveSessions/register.js';
import { registerLocationDrafts } from './locationDrafts/register.js';
import { registerLocationImageRoutes } from './locationImages/routes.js';
import { registerLocationRoutes } from './locations/routes.js';
import { registerLocationTemplateRoutes } from './locationTemplates/routes.js';
import { registerMetrics } from './metrics/register.js';
import { registerNotifications } from './notifications/register.js';
import { registerOrganisationInvitations } from './organisationInvitations/register.js';
import { registerOrganisationRoutes } from './organisations/routes.js';
import { registerPolls } from './polls/register.js';
import { registerPresenting } from './presenting/register.js';
import { registerPropRoutes } from './props/routes.js';
import { registerQuestions } from './questions/register.js';
import { registerRateLimits } from './rateLimits/register.js';
import { registerReactions } from './reactions/register.js';
import { registerRecordings } from './recordings/register.js';
import { registerRecordingShares } from './recordingShares/register.js';
import { registerReports } from './reports/register.js';
import { registerRoles } from './roles/register.js';
import { registerSceneRoutes } from './scenes/routes.js';
import { registerSessionOwnership } from './sessionOwnership/register.js';
import { registerSessions } from './sessions/register.js';
import { registerSignImageRoutes } from './signImages/routes.js';
import { registerSso } from './sso/register.js';
import { registerSuspensionRoutes } from './suspensions/routes.js';
import { registerUpgradeRequestRoutes } from './upgradeRequests/routes.js';
import { registerUploads } from './uploads/register.js';
import { registerUserRoutes } from './users/routes.js';
import { registerVoice } from './voice/register.js';
import { registerWordFilter } from './wordFilter/register.js';

/** Each function takes the context and adds a feature's routes, socket events, hooks, sweeps and jobs. */
export const FEATURES = [
  registerMetrics,
  registerCluster,
  registerRateLimits,
  registerAuth,
  registerUserRoutes,
  registerSso,
  registerOrganisationRoutes,
  registerOrganisationInvitations,
  registerUpgradeRequestRoutes,
  registerDeletionRequests,
  registerAuditLogRoutes,
  registerFlagRoutes,
  registerSceneRoutes,
  registerSignImageRoutes,
  registerPropRoutes,
  registerLocationRoutes,
  registerLocationTemplateRoutes,
  registerLocationImageRoutes,
  registerLocationDrafts,
  registerLiveSessions,
  registerSessions,
  registerSessionOwnership,
  registerInviteRoutes,
  registerBanRoutes,
  registerRoles,
  registerReactions,
  registerHands,
  registerPolls,
  registerQuestions,
  registerAudience,
  registerCardRoutes,
  registerContacts,
  registerVoice,
  registerChat,
  registerWordFilter,
  registerBlocks,
  registerReports,
  registerSuspensionRoutes,
  registerContent,
  registerUploads,
  registerPresenting,
  registerRecordings,
  registerRecordingShares,
  registerCharacterSocketHandlers,
  registerApartments,
  registerEvents,
  registerNotifications,
  registerAttendance,
  registerEventReportRoutes,
  registerEventRecordingRoutes,
];
