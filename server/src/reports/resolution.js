import { isRemovableKind } from '#protocol/safety.js';
import { insertAuditEntry } from '../auditLog/queries.js';
import { removeMessage } from '../chat/service.js';
import { findContentItem } from '../content/queries.js';
import { eraseContent } from '../content/service.js';
import { ApiError } from '../platform/errors.js';
import { suspendUser } from '../suspensions/service.js';
import { canHandleReport, listHandledReports } from './access.js';
import { findReport } from './queries.js';
import { eraseReports } from './service.js';

function recordResolution({ database }, manager, report, action) {
  return insertAuditEntry(database, {
    orgId: report.orgId,
    action,
    actor: manager,
    subjectId: report.reportedUserId,
    details: { kind: report.kind, reason: report.reason },
  });
}

async function removeTarget(context, manager, report) {
  if (report.kind === 'message') {
    await removeMessage(context, report.targetId);
  } else {
    const item = await findContentItem(context.database, report.targetId);
    if (item) await eraseContent(context, item);
  }
  await recordResolution(context, manager, report, 'reportTargetRemoved');
}

async function resolveByDismissal(context, manager, report) {
  await recordResolution(context, manager, report, 'reportDismissed');
  await eraseReports(context, [report]);
}

async function resolveByRemoval(context, manager, report) {
  if (!isRemovableKind(report.kind)) {
    throw new ApiError('invalid_request', 'Only a message or a content item can be removed.');
  }
  await removeTarget(context, manager, report);
  await eraseReports(context, await listHandledReports(context, manager, report));
}

async function resolveBySuspension(context, manager, report) {
  if (report.reportedUserId === null) {
    throw new ApiError('invalid_request', 'This character has no owner to suspend.');
  }
  await suspendUser(context, manager, { userId: report.reportedUserId, orgId: report.orgId });
  if (isRemovableKind(report.kind)) await removeTarget(context, manager, report);
  await eraseReports(context, await listHandledReports(context, manager, report));
}

const RESOLVERS_BY_ACTION = {
  dismiss: resolveByDismissal,
  remove: resolveByRemoval,
  suspend: resolveBySuspension,
};

/** @param {keyof typeof RESOLVERS_BY_ACTION} action */
export async function resolveReport(context, manager, reportId, action) {
  const report = await findReport(context.database, reportId);
  if (!report || !canHandleReport(manager, report)) {
    throw new ApiError('not_found', 'That report has already been handled.');
  }
  await RESOLVERS_BY_ACTION[action](context, manager, report);
}
