import {
  applyReviewAction,
  buildDraftReview,
  buildQueuePage,
  createNotFoundError,
  getUrgencyRank,
  needsReview,
  resultChangesSchema,
  REVIEW_ACTIONS,
  reviewQueueQuerySchema,
} from '@seedleaf/domain';
import { isOpenDraft, loadProtocolState, saveProtocols } from '../protocolStore.js';
import { createFileResponse } from '../responses.js';
import { getResult, listResults } from '../resultStore.js';
import { getUncertainRow, readUncertainRowCrop, resolveUncertainRow } from '../uncertainRows.js';

const compareQueueRows = (first, second) =>
  first.urgencyRank - second.urgencyRank ||
  first.queuedAt - second.queuedAt ||
  first.id.localeCompare(second.id);

function listDraftRows(context) {
  const drafts = context.getTable('protocols').filter(isOpenDraft);
  return drafts.map((draft) => ({ ...draft, kind: 'protocol' }));
}

function listExtractionRows(context) {
  const rows = context.getTable('results').filter(({ result }) => needsReview(result));
  return rows.map(({ id, userId, createdAt }) => {
    const { markerCode, referral } = getResult(context, userId, id);
    const urgencyRank = getUrgencyRank(referral?.urgency);
    return { kind: 'extraction', id, userId, queuedAt: createdAt, markerCode, urgencyRank };
  });
}

function buildPage(context, { user, query: { cursor, limit } }, allRows) {
  const rows = allRows
    .filter((row) => !cursor || compareQueueRows(row, cursor) > 0)
    .sort(compareQueueRows)
    .map((row) => ({ ...context.getUser(row.userId), ...row }));
  const memberIds = rows.slice(0, limit).map(({ userId }) => userId);
  context.recordStaffAccess(user, 'queue_listed', memberIds);
  return buildQueuePage({ rows, limit, totalCount: allRows.length, now: context.clock.now() });
}

function loadOwnerState(context, protocolId) {
  const protocol = context.getTable('protocols').find({ id: protocolId });
  if (!protocol) throw createNotFoundError('draft');
  return loadProtocolState(context, context.getUser(protocol.userId));
}

function getDraftReview(context, { user, params }) {
  const state = loadOwnerState(context, params.id);
  if (state.draft?.id !== params.id) throw createNotFoundError('draft');
  context.recordStaffAccess(user, 'protocol_viewed', [state.user.id]);
  return buildDraftReview(state, listResults(context, state.user.id));
}

function reviewDraft(context, { user, params, body }, actionName) {
  const state = loadOwnerState(context, params.id);
  const input = { ...body, protocolId: params.id, reviewerId: user.id };
  const { protocols, draft, staffAction } = applyReviewAction(state, actionName, input);
  saveProtocols(context, protocols);
  context.recordStaffAccess(user, staffAction, [state.user.id]);
  return draft ? buildDraftReview({ ...state, draft }, listResults(context, state.user.id)) : {};
}

export const reviewModule = {
  registerRoutes(app, context) {
    const roles = ['reviewer'];
    const queueOptions = { roles, querystring: reviewQueueQuerySchema };
    app.get('/review/queue', queueOptions, (request) =>
      buildPage(context, request, [...listDraftRows(context), ...listExtractionRows(context)]),
    );
    app.get('/review/protocols', queueOptions, (request) => {
      const { items, ...page } = buildPage(context, request, listDraftRows(context));
      return { protocols: items, ...page };
    });
    app.get('/review/protocols/:id', { roles }, (request) => getDraftReview(context, request));
    for (const [actionName, { bodySchema }] of Object.entries(REVIEW_ACTIONS)) {
      app.post(`/review/protocols/:id/${actionName}`, { roles, body: bodySchema }, (request) =>
        reviewDraft(context, request, actionName),
      );
    }
    app.get('/review/extractions/:id', { roles }, ({ user, params }) =>
      getUncertainRow(context, user, params.id),
    );
    app.get('/review/extractions/:id/crop', { roles }, ({ user, params }) =>
      createFileResponse(readUncertainRowCrop(context, user, params.id), 'image/jpeg'),
    );
    app.post(
      '/review/extractions/:id/resolve',
      { roles, body: resultChangesSchema },
      ({ user, params, body }) => resolveUncertainRow(context, user, params.id, body),
    );
  },
};
