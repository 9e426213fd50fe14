import {
  draftReviewSchema,
  idParamsSchema,
  protocolQueueSchema,
  resultChangesSchema,
  resultSchema,
  REVIEW_ACTIONS,
  reviewQueueQuerySchema,
  reviewQueueSchema,
  uncertainRowSchema,
} from '@seedleaf/domain';
import { createBinaryResponse, emptyResponseSchema } from '../../infrastructure/http/schemas.js';
import { getUncertainRow, readUncertainRowCrop, resolveUncertainRow } from '../reports/service.js';
import { getDraftReview, listProtocolQueue, listQueue, reviewDraft } from './service.js';

const ACTION_SUMMARIES = {
  approve: 'Approve a draft',
  reject: 'Reject a draft with a note',
  regenerate: 'Rebuild a draft from the rules and return it to review',
  'save-task': 'Add or edit a task of a draft',
  'remove-task': 'Remove a task from a draft',
  'restore-task': 'Restore a removed task',
};

function createOptions(summary, response, requestSchemas = { params: idParamsSchema }) {
  return {
    config: { roles: ['reviewer'] },
    schema: { summary, ...requestSchemas, response: { 200: response } },
  };
}

function registerQueueRoutes(app, context) {
  const querystring = reviewQueueQuerySchema;
  app.get(
    '/review/queue',
    createOptions('List open drafts and uncertain readings', reviewQueueSchema, { querystring }),
    ({ user, query }) => listQueue(context, user, query),
  );
  app.get(
    '/review/protocols',
    createOptions('List open drafts', protocolQueueSchema, { querystring }),
    ({ user, query }) => listProtocolQueue(context, user, query),
  );
}

function registerDraftRoutes(app, context) {
  app.get(
    '/review/protocols/:id',
    createOptions('Read an open draft', draftReviewSchema),
    ({ user, params }) => getDraftReview(context, user, params.id),
  );
  for (const [actionName, { bodySchema }] of Object.entries(REVIEW_ACTIONS)) {
    const response = actionName === 'approve' ? emptyResponseSchema : draftReviewSchema;
    app.post(
      `/review/protocols/:id/${actionName}`,
      createOptions(ACTION_SUMMARIES[actionName], response, {
        params: idParamsSchema,
        body: bodySchema,
      }),
      ({ user, params, body }) =>
        reviewDraft(context, user, { protocolId: params.id, actionName, body }),
    );
  }
}

function registerExtractionRoutes(app, context) {
  app.get(
    '/review/extractions/:id',
    createOptions('Read an uncertain reading', uncertainRowSchema),
    ({ user, params }) => getUncertainRow(context, user, params.id),
  );
  app.get(
    '/review/extractions/:id/crop',
    createOptions(
      "Read an uncertain reading's crop of the page",
      createBinaryResponse('image/jpeg'),
    ),
    async ({ user, params }, reply) => {
      const crop = await readUncertainRowCrop(context, user, params.id);
      return reply.type('image/jpeg').send(crop);
    },
  );
  app.post(
    '/review/extractions/:id/resolve',
    createOptions('Correct an uncertain reading, or verify it with an empty body', resultSchema, {
      params: idParamsSchema,
      body: resultChangesSchema,
    }),
    ({ user, params, body }) => resolveUncertainRow(context, user, params.id, body),
  );
}

export function registerRoutes(app, context) {
  registerQueueRoutes(app, context);
  registerDraftRoutes(app, context);
  registerExtractionRoutes(app, context);
}
