import {
  applyReviewAction,
  buildDraftReview,
  buildQueuePage,
  createNotFoundError,
} from '@seedleaf/domain';
import { recordStaffAccess } from '../account/service.js';
import { listResults } from '../markers/service.js';
import { runProtocolTransaction, saveProtocols } from '../protocol/service.js';
import * as repository from './repository.js';

export async function listQueue(context, reviewer, { cursor, limit, hasExtractions = true }) {
  const { database, clock } = context;
  const filter = { cursor, rowCount: limit + 1, hasExtractions };
  const rows = await repository.listQueueRows(database, filter);
  const totalCount = await repository.countQueueRows(database, filter);
  const memberIds = rows.slice(0, limit).map(({ userId }) => userId);
  await recordStaffAccess(context, reviewer, 'queue_listed', memberIds);
  return buildQueuePage({ rows, limit, totalCount, now: clock.now() });
}

export async function listProtocolQueue(context, reviewer, query) {
  const { items, ...page } = await listQueue(context, reviewer, {
    ...query,
    hasExtractions: false,
  });
  return { protocols: items, ...page };
}

export function getDraftReview(outerContext, reviewer, protocolId) {
  return runProtocolTransaction(outerContext, protocolId, async (context, state) => {
    if (state.draft?.id !== protocolId) throw createNotFoundError('draft');
    await recordStaffAccess(context, reviewer, 'protocol_viewed', [state.user.id]);
    return buildDraftReview(state, await listResults(context, state.user.id));
  });
}

/** Answers the changed draft, or `{}` once it is approved and has left the reviewers' reach. */
export function reviewDraft(outerContext, reviewer, { protocolId, actionName, body }) {
  return runProtocolTransaction(outerContext, protocolId, async (context, state) => {
    const input = { ...body, protocolId, reviewerId: reviewer.id };
    const { protocols, draft, staffAction } = applyReviewAction(state, actionName, input);
    await saveProtocols(context, protocols);
    await recordStaffAccess(context, reviewer, staffAction, [state.user.id]);
    if (!draft) return {};
    return buildDraftReview({ ...state, draft }, await listResults(context, state.user.id));
  });
}
