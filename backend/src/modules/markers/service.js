import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  applyMemberChanges,
  applyReviewerChanges,
  buildResult,
  buildRings,
  createNotFoundError,
  rescoreResult,
} from '@seedleaf/domain';
import { publishEvent } from '../../infrastructure/events.js';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { getCycleHistory } from '../cycle/service.js';
import * as repository from './repository.js';

export function listResults({ database }, userId) {
  return repository.listResults(database, userId);
}

/** The body of `GET /results` as JSON text. Parsing a long history would block the event loop. */
export async function getResultsResponseJson({ database }, user) {
  const { resultsJson, latestResults } = await repository.getSerializedResults(database, user.id);
  const rings = buildRings(latestResults, user.sexAtBirth);
  return `{"results":${resultsJson},"rings":${JSON.stringify(rings)}}`;
}

export function listReportResults({ database }, userId, reportId) {
  return repository.listReportResults(database, userId, reportId);
}

export async function getResult({ database }, userId, resultId) {
  const result = await repository.findResult(database, userId, resultId);
  if (!result) throw createNotFoundError('result');
  return result;
}

/**
 * Lists, newest first, the fields that comparisons need of every scored result of `members`
 * (`{ userId, sinceDate }`). A member with nothing collected since `sinceDate` yields no rows.
 */
export function listScoresOfMembers({ database }, members) {
  return repository.listScoresOfMembers(
    database,
    members.map(({ userId }) => userId),
    members.map(({ sinceDate }) => sinceDate),
  );
}

async function scoreResults(context, user, results) {
  const cycleHistory = await getCycleHistory(context, user);
  return results.map((result) => rescoreResult(result, user, cycleHistory));
}

/** Rescores `results` after `applyChanges`, and stores and announces only those that differ. */
async function updateResults(context, user, results, applyChanges = (result) => result) {
  if (results.length === 0) return [];
  const updatedResults = await scoreResults(context, user, results.map(applyChanges));
  const changedResults = updatedResults.filter(
    (result, index) => !isDeepStrictEqual(result, results[index]),
  );
  if (changedResults.length > 0) {
    await repository.updateResults(context.database, user.id, changedResults);
    await publishEvent(context, 'resultsChanged', { user });
  }
  return updatedResults;
}

/** Runs in the caller's member transaction, as do the two report functions below. */
export async function saveReportResults(context, user, report, rows) {
  const unscoredResults = rows.map((row) => buildResult(randomUUID(), row, report));
  const results = await scoreResults(context, user, unscoredResults);
  await repository.insertResults(context.database, user.id, results, context.clock.now());
  await publishEvent(context, 'resultsChanged', { user, reportId: report.id });
  return results;
}

export async function updateReportResults(context, user, { id, collectedOn, labName = null }) {
  const results = await listReportResults(context, user.id, id);
  await updateResults(context, user, results, (result) => ({
    ...result,
    measuredOn: collectedOn,
    labName,
  }));
}

export async function deleteReportResults(context, user, reportId) {
  const deletedRows = await repository.deleteReportResults(context.database, user.id, reportId);
  if (deletedRows.length > 0) await publishEvent(context, 'resultsChanged', { user });
}

export async function rescoreMemberResults(context, { user }) {
  await updateResults(context, user, await listResults(context, user.id));
}

function updateResult(outerContext, userId, resultId, applyChanges) {
  return runMemberTransaction(outerContext, userId, async (context, user) => {
    const result = await getResult(context, userId, resultId);
    const [updatedResult] = await updateResults(context, user, [result], applyChanges);
    return updatedResult;
  });
}

export function editResult(context, user, resultId, changes) {
  return updateResult(context, user.id, resultId, (result) => applyMemberChanges(result, changes));
}

export function reviewResult(context, userId, resultId, changes) {
  return updateResult(context, userId, resultId, (result) => applyReviewerChanges(result, changes));
}

export function deleteResult(outerContext, { id: userId }, resultId) {
  return runMemberTransaction(outerContext, userId, async (context, user) => {
    const deletedRow = await repository.deleteResult(context.database, userId, resultId);
    if (!deletedRow) throw createNotFoundError('result');
    await publishEvent(context, 'resultsChanged', { user });
  });
}
