import { THUMBNAIL_FILE_NAME } from '../conversion/fileNames.js';
import { canManageRecord } from '../organisations/access.js';
import { findReport, findTargetReports } from './queries.js';

export const REPORT_FILE_KIND = 'report';

export function getReportPrefix(reportId) {
  return `reports/${reportId}`;
}

export function getReportThumbnailKey(reportId) {
  return `${getReportPrefix(reportId)}/${THUMBNAIL_FILE_NAME}`;
}

export function canHandleReport(user, report) {
  return report.reportedUserId !== user.id && canManageRecord(user, report);
}

/** Returns the open reports of a target that `user` may resolve. */
export async function listHandledReports({ database }, user, target) {
  const reports = await findTargetReports(database, target);
  return reports.filter((report) => canHandleReport(user, report));
}

export async function findReportFileKey({ database }, user, { resourceId, fileName }) {
  const report = await findReport(database, resourceId);
  const hasFile = report?.kind === 'content' && fileName === THUMBNAIL_FILE_NAME;
  return hasFile && canHandleReport(user, report) ? getReportThumbnailKey(report.id) : null;
}
