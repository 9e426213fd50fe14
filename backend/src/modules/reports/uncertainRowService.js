// An uncertain row is a saved result that was read with low confidence and that neither the
// member nor a reviewer has settled. A reviewer reaches no other result through these functions.
import {
  buildUncertainRowResponse,
  createNotFoundError,
  isRowEdited,
  needsReview,
} from '@seedleaf/domain';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import { getUser, recordStaffAccess } from '../account/service.js';
import { getResult, reviewResult } from '../markers/service.js';
import { readRowCrop } from './readService.js';
import * as repository from './repository.js';

async function getResultOwner(context, resultId) {
  const userId = await repository.findLowConfidenceOwnerId(context.database, resultId);
  const member = userId && (await getUser(context, userId));
  if (!member) throw createNotFoundError('result');
  return member;
}

async function viewUncertainRow(context, reviewer, resultId) {
  const member = await getResultOwner(context, resultId);
  const result = await getResult(context, member.id, resultId);
  if (!needsReview(result)) throw createNotFoundError('result');
  await recordStaffAccess(context, reviewer, 'result_viewed', [member.id]);
  return { member, result };
}

export async function getUncertainRow(context, reviewer, resultId) {
  const { member, result } = await viewUncertainRow(context, reviewer, resultId);
  const { reportId, sourceRowIndex } = result;
  const cropPath = await repository.findCropPath(
    context.database,
    member.id,
    reportId,
    sourceRowIndex,
  );
  return buildUncertainRowResponse({ result, member, hasCrop: cropPath !== null });
}

export async function readUncertainRowCrop(context, reviewer, resultId) {
  const { member, result } = await viewUncertainRow(context, reviewer, resultId);
  return readRowCrop(context, member, result.reportId, result.sourceRowIndex);
}

/** Empty `changes` verify the row as read. A row that was settled meanwhile answers 409. */
export async function resolveUncertainRow(outerContext, reviewer, resultId, changes) {
  const { id: userId } = await getResultOwner(outerContext, resultId);
  return runMemberTransaction(outerContext, userId, async (context) => {
    const original = await getResult(context, userId, resultId);
    const result = await reviewResult(context, userId, resultId, changes);
    const action = isRowEdited(result, original) ? 'result_corrected' : 'result_verified';
    await recordStaffAccess(context, reviewer, action, [userId]);
    return result;
  });
}
