import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '#protocol/limits.js';
import { REPORT_NOTE_LENGTH } from '#protocol/safety.js';
import { THUMBNAIL_FILE_NAME } from '../conversion/fileNames.js';
import { createFileUrl } from '../files/fileUrls.js';
import { loadPage } from '../http/paging.js';
import { getManagedOrgId } from '../organisations/access.js';
import { sendNotice } from '../organisations/notifications.js';
import { findManagers } from '../organisations/queries.js';
import { ApiError } from '../platform/errors.js';
import { parseText } from '../platform/validation.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { getEvidence } from '../reportEvidence/service.js';
import { REPORT_FILE_KIND, getReportPrefix, getReportThumbnailKey } from './access.js';
import { deleteReport, findQueuedReports, upsertReport } from './queries.js';

const REPORT_RATE_LIMIT = {
  limit: 20,
  windowMs: HOUR_MS,
  message: "You've sent a lot of reports. Try again in a little while.",
};

/** It names nobody, because an email cannot be erased. */
const NEW_REPORT_NOTICE = {
  heading: 'A report is waiting for review',
  paragraphs: ['To review it, open Profile in the app, then Manage, then Reports.'],
};

/** Like `notifyManagers`, without the reported user. */
async function notifyHandlers(context, { orgId, reportedUserId }, notice) {
  const managers = await findManagers(context.database, orgId);
  for (const { id, email } of managers.filter((manager) => manager.id !== reportedUserId)) {
    context.changes.notifyUsers([id], ['administration']);
    if (notice) sendNotice(context, email, notice);
  }
}

export async function createReport(context, reporter, { kind, targetId, reason, note = '' }) {
  const { clock, database, storage } = context;
  const details = { kind, targetId, reason, note: parseText(note, REPORT_NOTE_LENGTH, 'The note') };
  const evidence = await getEvidence(context, reporter, details);
  if (evidence.reportedUserId === reporter.id) {
    throw new ApiError('invalid_request', "You can't report yourself or something of your own.");
  }
  await consumeRateLimit(context, { ...REPORT_RATE_LIMIT, key: `report:${reporter.id}` });

  const newReportId = randomUUID();
  const report = await upsertReport(database, {
    ...details,
    id: newReportId,
    reporterId: reporter.id,
    evidence,
    now: clock.now(),
  });
  if (report.id !== newReportId) return;
  if (evidence.thumbnailKey) {
    await storage.copy(evidence.thumbnailKey, getReportThumbnailKey(report.id));
  }
  await notifyHandlers(context, report, NEW_REPORT_NOTICE);
}

function formatReport(context, { tokenHash }, report) {
  const file = { kind: REPORT_FILE_KIND, resourceId: report.id, fileName: THUMBNAIL_FILE_NAME };
  return {
    ...report,
    thumbnailUrl: report.kind === 'content' ? createFileUrl(context, tokenHash, file) : null,
  };
}

/** @param {import('../content/formatContent.js').Viewer} viewer */
export function listReports(context, viewer, query) {
  const filter = { orgId: getManagedOrgId(viewer.user, query.role), managerId: viewer.user.id };
  return loadPage(
    query,
    ['createdAt', 'id'],
    (page) => findQueuedReports(context.database, { ...page, ...filter }),
    (report) => formatReport(context, viewer, report),
  );
}

/** Deletes reports and their evidence. Each row goes last, so a failure can be retried. */
export async function eraseReports(context, reports) {
  for (const report of reports) {
    if (report.kind === 'content') await context.storage.deleteAll(getReportPrefix(report.id));
    await deleteReport(context.database, report.id);
    await notifyHandlers(context, report);
  }
}
