import { z } from 'zod';
import { createTextSchema, sexSchema, timestampSchema, uuidSchema } from './common.js';
import { healthProfileSchema } from './healthProfile.js';
import { markerCodeSchema, resultSchema } from './markers.js';
import { nextStepSchema, taskContentSchema, taskDefinitionSchema } from './protocol.js';

export const MAX_REVIEW_NOTE_LENGTH = 1000;

const urgencySchema = nextStepSchema.shape.urgency;
const openStatusSchema = z.enum(['draft', 'in_review']);

/** A cursor is the sort key of the last item of a page: `<urgencyRank>_<epoch ms>_<id>`. */
const cursorSchema = z
  .string()
  .regex(/^\d_\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
  .transform((cursor) => {
    const [urgencyRank, timestamp, id] = cursor.split('_');
    return { urgencyRank: Number(urgencyRank), queuedAt: new Date(Number(timestamp)), id };
  });

export const reviewQueueQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});

const queueItemSchema = z.object({
  kind: z.enum(['protocol', 'extraction']),
  id: uuidSchema,
  urgency: urgencySchema,
  queuedAt: timestampSchema,
  age: z.int(),
  sexAtBirth: sexSchema,
  version: z.int().nullable(),
  status: openStatusSchema.nullable(),
  basedOnReportId: uuidSchema.nullable(),
  markerCode: markerCodeSchema.nullable(),
});

const pageShape = { nextCursor: z.string().nullable(), totalCount: z.int() };

export const reviewQueueSchema = z.object({ items: z.array(queueItemSchema), ...pageShape });

export const protocolQueueSchema = z.object({ protocols: z.array(queueItemSchema), ...pageShape });

const taskSummarySchema = taskDefinitionSchema.pick({ key: true, title: true });

const basisSchema = z.object({
  sexAtBirth: sexSchema,
  age: z.int(),
  healthProfile: healthProfileSchema,
  isEvaluationDue: z.boolean(),
  results: z.array(
    resultSchema
      .pick({
        markerCode: true,
        valueCanonical: true,
        value: true,
        comparator: true,
        unit: true,
        measuredOn: true,
        status: true,
        direction: true,
      })
      .extend({ urgency: urgencySchema, hasUnscoredRetest: z.boolean() }),
  ),
});

export const draftReviewSchema = z.object({
  id: uuidSchema,
  version: z.int(),
  revision: z.int(),
  status: openStatusSchema,
  reviewNote: z.string().nullable(),
  queuedAt: timestampSchema,
  basis: basisSchema,
  results: z.array(resultSchema),
  approvedVersion: z.int().nullable(),
  tasks: z.array(
    taskDefinitionSchema.extend({
      origin: z.enum(['rule', 'edited', 'added']),
      ruleWhy: z.string().nullable(),
      change: z.enum(['added', 'changed']).nullable(),
      approvedContent: taskContentSchema.nullable(),
    }),
  ),
  droppedTasks: z.array(taskSummarySchema.extend({ suspensionReason: z.string().nullable() })),
  removedTasks: z.array(taskSummarySchema),
  nextSteps: z.array(nextStepSchema),
  warnings: z.array(
    z.object({ key: z.string(), message: z.string(), taskKeys: z.array(z.string()) }),
  ),
});

/** `revision` is that of the draft as the reviewer last loaded it. */
export const draftRevisionSchema = z.object({ revision: z.int().optional() });

export const draftApprovalSchema = draftRevisionSchema.extend({
  acknowledgedWarningKeys: z.array(z.string()).default([]),
});

export const draftRejectionSchema = draftRevisionSchema.extend({
  note: createTextSchema({ label: 'The note', maxLength: MAX_REVIEW_NOTE_LENGTH }),
});

/** `taskKey` is a rule's key, or the UUID that the reviewer's client chose for an added task. */
export const draftTaskReferenceSchema = draftRevisionSchema.extend({
  taskKey: z.string().regex(/^[\w-]{1,64}$/),
});

export const draftTaskEditSchema = draftTaskReferenceSchema.extend(taskContentSchema.shape);
