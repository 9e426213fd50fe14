import {
  applyReviewerChanges,
  buildResult,
  createNotFoundError,
  rescoreResult,
} from '@seedleaf/domain';
import { getCycleHistory } from './routes/cycle.js';

const listRows = (context, criteria) => context.getTable('results').filter(criteria);

export function listResults(context, userId) {
  return listRows(context, { userId })
    .map(({ result }) => result)
    .reverse()
    .sort((a, b) => b.measuredOn.localeCompare(a.measuredOn));
}

export function listReportResults(context, userId, reportId) {
  return listRows(context, { userId, reportId }).map(({ result }) => result);
}

export function getResult(context, userId, id) {
  const [row] = listRows(context, { userId, id });
  if (!row) throw createNotFoundError('result');
  return row.result;
}

export async function saveReportResults(context, user, report, rows) {
  const cycleHistory = getCycleHistory(context, user);
  for (const row of rows) {
    const id = context.createId();
    const result = rescoreResult(buildResult(id, row, report), user, cycleHistory);
    const createdAt = context.clock.now();
    context
      .getTable('results')
      .insert({ id, userId: user.id, reportId: report.id, createdAt, result });
  }
  await context.publishEvent('resultsChanged', { user, reportId: report.id });
  return listReportResults(context, user.id, report.id);
}

/** Applies `applyChanges` to the member's results that match `criteria`, and rescores them. */
export async function updateResults(context, user, criteria, applyChanges = (result) => result) {
  const rows = listRows(context, { ...criteria, userId: user.id });
  const previousJson = JSON.stringify(rows);
  for (const row of rows) {
    row.result = rescoreResult(applyChanges(row.result), user, getCycleHistory(context, user));
  }
  if (JSON.stringify(rows) !== previousJson) await context.publishEvent('resultsChanged', { user });
}

export async function deleteResults(context, user, criteria) {
  const ownedCriteria = { ...criteria, userId: user.id };
  if (listRows(context, ownedCriteria).length === 0) return;
  context.getTable('results').remove(ownedCriteria);
  await context.publishEvent('resultsChanged', { user });
}

export function updateReportResults(context, user, { id, collectedOn, labName = null }) {
  const applyChanges = (result) => ({ ...result, measuredOn: collectedOn, labName });
  return updateResults(context, user, { reportId: id }, applyChanges);
}

export function deleteReportResults(context, user, reportId) {
  return deleteResults(context, user, { reportId });
}

export async function reviewResult(context, userId, id, changes) {
  const applyChanges = (result) => applyReviewerChanges(result, changes);
  await updateResults(context, context.getUser(userId), { id }, applyChanges);
  return getResult(context, userId, id);
}
