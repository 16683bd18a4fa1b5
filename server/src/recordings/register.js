import { registerFileKind } from '../files/routes.js';
import { deleteSubjectNotifications } from '../notifications/queries.js';
import { registerCapture } from './capture/register.js';
import { hasContentGrant, revokeGrantsUnlessPrivate } from './contents/queries.js';
import { listAffectedRecordingNames } from './contents/service.js';
import { eraseUserFromRecordings } from './erasure/service.js';
import { RECORDING_FILE_KIND, findRecordingFileKey } from './playback.js';
import { registerProcessing } from './processing/jobs.js';
import { transferOrganisationRecordings } from './queries.js';
import { registerMessageRemoval } from './removedMessages/register.js';
import { registerRecordingRoutes } from './routes.js';

async function transferRecordings({ changes }, { transaction, onCommit, ...transfer }) {
  for (const { id } of await transferOrganisationRecordings(transaction, transfer)) {
    await deleteSubjectNotifications(transaction, { subjectId: id });
  }
  onCommit(() => changes.notifyEveryone(['recordings']));
}

export function registerRecordings(context) {
  const { database, hooks } = context;
  registerRecordingRoutes(context);
  registerFileKind(context, RECORDING_FILE_KIND, (user, file) =>
    findRecordingFileKey(context, user, file),
  );
  registerCapture(context);
  registerProcessing(context);
  registerMessageRemoval(context);

  hooks.add('privateContentAccess', ({ user, item }) => hasContentGrant(database, user, item.id));
  hooks.add('beforeContentRestriction', (restriction) =>
    listAffectedRecordingNames(context, restriction),
  );
  hooks.add('contentChanged', ({ contentId }) => revokeGrantsUnlessPrivate(database, contentId));
  hooks.add('userErasing', ({ user }) => eraseUserFromRecordings(context, user.id));
  hooks.add('organisationAssetsTransferring', (transfer) => transferRecordings(context, transfer));
}
