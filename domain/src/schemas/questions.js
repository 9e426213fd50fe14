import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  sexSchema,
  timestampSchema,
  uuidSchema,
} from './common.js';
import { markerCodeSchema, resultSchema } from './markers.js';

export const MAX_QUESTION_LENGTH = 2000;
export const MAX_ANSWER_LENGTH = 5000;
export const INBOX_STATUSES = ['open', 'answered'];

export const newQuestionSchema = z.object({
  body: createTextSchema({ label: 'Your question', minLength: 10, maxLength: MAX_QUESTION_LENGTH }),
  attachedMarkerCodes: z
    .array(markerCodeSchema)
    .nullish()
    .transform((markerCodes) => [...new Set(markerCodes)]),
});

/** `seenAnswerCount` is the number of the question's answers that the specialist was shown. */
export const newAnswerSchema = z.object({
  body: createTextSchema({ label: 'Your answer', maxLength: MAX_ANSWER_LENGTH }),
  seenAnswerCount: z.int32().min(0).default(0),
});

/** `answerCount` is the number of the question's answers that the member was shown. */
export const questionReadSchema = z.object({ answerCount: z.int32().min(0) });

export const inboxQuerySchema = z.object({
  status: z.enum(INBOX_STATUSES).default('open'),
  cursor: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});

export const markerSnapshotSchema = resultSchema
  .pick({
    value: true,
    comparator: true,
    unit: true,
    valueCanonical: true,
    referenceRange: true,
    status: true,
  })
  .extend({ markerCode: markerCodeSchema, measuredOn: calendarDateSchema });

const answerSchema = z.object({ id: uuidSchema, body: z.string(), createdAt: timestampSchema });

const threadSchema = z.object({
  id: uuidSchema,
  body: z.string(),
  status: z.enum([...INBOX_STATUSES, 'closed']),
  attachedMarkerCodes: z.array(markerCodeSchema),
  markerSnapshots: z.array(markerSnapshotSchema),
  createdAt: timestampSchema,
});

export const questionSchema = threadSchema.extend({
  answers: z.array(answerSchema),
  hasUnreadAnswer: z.boolean(),
});

export const questionsResponseSchema = z.object({ questions: z.array(questionSchema) });

export const inboxQuestionSchema = threadSchema.extend({
  age: z.int(),
  sexAtBirth: sexSchema,
  answers: z.array(answerSchema.extend({ isOwn: z.boolean() })),
});

export const inboxResponseSchema = z.object({
  questions: z.array(inboxQuestionSchema),
  nextCursor: z.string().nullable(),
});
