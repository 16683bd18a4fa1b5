import { apiClient } from '../../data/apiClient.js';

/** @typedef {import('../../data/apiTypes').paths['/reports']['post']['requestBody']['content']['application/json']} NewReport */

/** @param {NewReport} report */
export async function createReport(report) {
  await apiClient.post('/reports', report);
}

/** @param {'dismiss' | 'remove' | 'suspend'} action */
export async function resolveReport(reportId, action) {
  await apiClient.post(`/reports/${reportId}/resolve`, { action });
}
