import {
  buildUncertainRowResponse,
  createNotFoundError,
  isRowEdited,
  LOW_CONFIDENCE_THRESHOLD,
  needsReview,
} from '@seedleaf/domain';
import { getReport } from './reportStore.js';
import { reviewResult } from './resultStore.js';

function getOwnedResult(context, resultId, isReachable) {
  const row = context.getTable('results').find({ id: resultId });
  if (!row || !isReachable(row.result)) throw createNotFoundError('result');
  return { member: context.getUser(row.userId), result: row.result };
}

function viewUncertainRow(context, reviewer, resultId) {
  const { member, result } = getOwnedResult(context, resultId, needsReview);
  context.recordStaffAccess(reviewer, 'result_viewed', [member.id]);
  const { crop } = getReport(context, member, result.reportId).extractedRows[result.sourceRowIndex];
  return { member, result, crop };
}

export function getUncertainRow(context, reviewer, resultId) {
  const { member, result, crop } = viewUncertainRow(context, reviewer, resultId);
  return buildUncertainRowResponse({ result, member, hasCrop: crop !== null });
}

export function readUncertainRowCrop(context, reviewer, resultId) {
  const { crop } = viewUncertainRow(context, reviewer, resultId);
  if (!crop) throw createNotFoundError('image');
  return crop;
}

export async function resolveUncertainRow(context, reviewer, resultId, changes) {
  const hasLowConfidence = ({ confidence }) => confidence < LOW_CONFIDENCE_THRESHOLD;
  const { member, result: original } = getOwnedResult(context, resultId, hasLowConfidence);
  const result = await reviewResult(context, member.id, resultId, changes);
  const action = isRowEdited(result, original) ? 'result_corrected' : 'result_verified';
  context.recordStaffAccess(reviewer, action, [member.id]);
  return result;
}
