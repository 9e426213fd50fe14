import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import { logPeriods } from '../../backend/testing/cycles.js';
import { PDF_BYTES, PDF_ROW_COUNT, waitForJob } from '../../backend/testing/deployment.js';
import { downloadArchive } from '../../backend/testing/exports.js';
import { createCheck, findDraft, getTodayProtocol } from '../../backend/testing/protocols.js';
import { createUploadForm } from '../../backend/testing/reportUploads.js';

const PERIOD_START = '2025-12-01';

const listValues = (rows) => rows.map(({ markerCode, value }) => `${markerCode} ${value}`).sort();

/** Resolves to the report's URL. */
export async function uploadReport(member, fileBytes = PDF_BYTES) {
  const form = createUploadForm({ id: randomUUID(), files: [fileBytes] });
  return `/reports/${(await expectSuccess(member.post('/reports', form))).id}`;
}

export async function exportData(member) {
  return waitForJob(member, `/export/${(await expectSuccess(member.post('/export', {}))).id}`);
}

export async function retryReport(member, reportUrl) {
  await expectSuccess(member.post(`${reportUrl}/retry`, {}));
  return waitForJob(member, reportUrl);
}

/** A job fails when a fault hits each of its attempts. The member then tries again. */
const retryIfFailed = (record, retry) => (record.status === 'failed' ? retry() : record);

/** Makes one write of each main kind as `member`. Resolves to what the server acknowledged. */
export async function runJourney(member, reviewer) {
  await logPeriods(member, [PERIOD_START]);
  const reportUrl = await uploadReport(member);
  const deletedReportUrl = await uploadReport(member);
  const report = await retryIfFailed(await waitForJob(member, reportUrl), () =>
    retryReport(member, reportUrl),
  );
  assert.equal(report.rows.length, PDF_ROW_COUNT);
  await expectSuccess(member.delete(deletedReportUrl));
  await expectSuccess(member.post(`${reportUrl}/confirm`, { rows: report.rows }));
  await expectSuccess(reviewer.post(`${(await findDraft(reviewer, report)).url}/approve`, {}));
  const taskCheck = createCheck(await getTodayProtocol(member), 'folic_acid');
  await expectSuccess(member.put('/task-checks', taskCheck));
  const exportJob = await retryIfFailed(await exportData(member), () => exportData(member));
  return { report, taskCheck, exportJob };
}

/** Checks that the journey's export, and a new one, hold each acknowledged write exactly once. */
export async function assertJourneyStored(member, { report, taskCheck, exportJob }) {
  const archives = [await downloadArchive(member, exportJob)];
  archives.push(await downloadArchive(member, await exportData(member)));
  for (const { records, files } of archives) {
    const listField = (recordType, field) => records[recordType].map((record) => record[field]);
    assert.deepEqual(listField('cycleEntries', 'periodStart'), [PERIOD_START]);
    assert.deepEqual(listField('reports', 'id'), [report.id]);
    assert.deepEqual(listValues(records.extractedRows), listValues(report.rows));
    assert.deepEqual(listValues(records.results), listValues(report.rows));
    assert.deepEqual(listField('protocols', 'status'), ['approved']);
    assert.deepEqual(listField('taskChecks', 'taskId'), [taskCheck.taskId]);
    const actions = listField('staffAccesses', 'action');
    assert.equal(actions.filter((action) => action === 'protocol_approved').length, 1);
    const reportFiles = listField('reportFiles', 'archivePath').map((name) => files[name]);
    assert.deepEqual(reportFiles, [PDF_BYTES]);
  }
}
