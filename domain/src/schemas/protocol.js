import { z } from 'zod';
import { URGENCY_LEVELS } from '../markers/constants.js';
import { calendarDateSchema, createTextSchema, timestampSchema, uuidSchema } from './common.js';
import { markerCodeSchema } from './markers.js';

export const PILLARS = ['food', 'supplements', 'movement', 'lifestyle'];
export const TASK_FREQUENCIES = ['daily', 'weekly'];
export const MAX_TASK_TITLE_LENGTH = 80;
export const MAX_TASK_WHY_LENGTH = 500;

/** The fields of a task that a rule or a reviewer writes. */
export const taskContentSchema = z.object({
  pillar: z.enum(PILLARS, 'Choose a pillar.'),
  title: createTextSchema({ label: 'The title', maxLength: MAX_TASK_TITLE_LENGTH }),
  why: createTextSchema({ label: 'The why', maxLength: MAX_TASK_WHY_LENGTH }),
  frequency: z.enum(TASK_FREQUENCIES, 'Choose daily or weekly.'),
  linkedMarkerCodes: z
    .array(markerCodeSchema)
    .overwrite((markerCodes) => [...new Set(markerCodes)])
    .default([]),
});

/** `key` identifies a task across versions. `evidence` and `source` are null for reviewers' text. */
export const taskDefinitionSchema = taskContentSchema.extend({
  key: z.string(),
  evidence: z.enum(['strong', 'moderate', 'low', 'guideline']).nullable(),
  source: z.string().nullable(),
});

export const nextStepSchema = z.object({
  key: z.string(),
  title: z.string(),
  why: z.string(),
  urgency: z.enum(URGENCY_LEVELS).nullable(),
  linkedMarkerCodes: z.array(z.string()),
  source: z.string(),
});

const scheduledTaskSchema = taskDefinitionSchema.extend({
  id: uuidSchema,
  startsOn: calendarDateSchema,
  done: z.boolean(),
});

/** A suspended task, or a task of an earlier version that was due during the past week. */
const inactiveTaskSchema = scheduledTaskSchema
  .pick({ id: true, key: true, title: true, frequency: true, startsOn: true })
  .extend({ endsOn: calendarDateSchema, suspensionReason: z.string().nullable() });

export const todayProtocolSchema = z.object({
  protocolState: z.enum(['empty', 'in_review', 'active']),
  date: calendarDateSchema,
  version: z.int().nullable(),
  approvedAt: timestampSchema.nullable(),
  isUpdateInReview: z.boolean(),
  tasks: z.array(scheduledTaskSchema),
  completedWeeklyTasks: z.array(scheduledTaskSchema.extend({ doneOn: calendarDateSchema })),
  inactiveTasks: z.array(inactiveTaskSchema),
  nextSteps: z.array(nextStepSchema),
  checks: z.array(z.object({ taskKey: z.string(), date: calendarDateSchema })),
});

export const taskCheckSchema = z.object({
  id: uuidSchema,
  taskId: uuidSchema,
  date: calendarDateSchema,
  done: z.boolean(),
  checkedAt: timestampSchema.optional(),
});
