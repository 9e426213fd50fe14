import { z } from 'zod';
import { MARKER_CATEGORIES, MARKER_CODES } from '../markers/catalogue/index.js';
import {
  MARKER_STATUSES,
  SCORING_FLAGS,
  SCORING_PHASES,
  URGENCY_LEVELS,
} from '../markers/constants.js';
import { calendarDateSchema, sexSchema, uuidSchema } from './common.js';

export const markerCodeSchema = z.enum(MARKER_CODES, 'Choose a marker from the list.');

export const markerStatusSchema = z.enum(MARKER_STATUSES);

const valueRangeSchema = z.object({
  low: z.number().nullable(),
  high: z.number().nullable(),
});

const comparatorSchema = z.enum(['<', '>'], 'Use < or > before the value.').nullable();
const directionSchema = z.enum(['low', 'high']);
const statedPhaseSchema = z.enum(SCORING_PHASES, 'Choose a cycle phase from the list.').nullable();
const allowOmitted = (schema) => schema.nullable().default(null);

const printedRangeSchema = z.object({
  low: allowOmitted(z.number().min(-1e12).max(1e12)),
  high: allowOmitted(z.number().min(-1e12).max(1e12)),
  sex: allowOmitted(sexSchema),
  cyclePhase: allowOmitted(z.enum([...SCORING_PHASES, 'postmenopausal', 'pregnancy'])),
  ageMin: allowOmitted(z.number()),
  ageMax: allowOmitted(z.number()),
  tier: z.enum(['normal', 'abnormal']).nullish(),
});

/** The fields of a row as the servers send it. */
export const resultRowShape = {
  markerCode: markerCodeSchema.nullable(),
  printedName: z.string(),
  value: z.number(),
  comparator: comparatorSchema,
  unit: z.string().nullable(),
  valueCanonical: z.number().nullable(),
  labRefLow: z.number().nullable(),
  labRefHigh: z.number().nullable(),
  labRefUnit: z.string().nullable(),
  printedRanges: z.array(printedRangeSchema).max(40),
  confidence: z.number().min(0).max(1),
  flagReasons: z.array(z.string().regex(/^[a-z_]{1,40}$/)).max(20),
  statedCyclePhase: statedPhaseSchema,
};

export const resultSchema = z.object({
  id: uuidSchema,
  reportId: uuidSchema,
  measuredOn: calendarDateSchema,
  labName: z.string().nullable(),
  ...resultRowShape,
  status: markerStatusSchema.nullable(),
  direction: directionSchema.nullable(),
  referenceRange: valueRangeSchema.nullable(),
  optimalRange: valueRangeSchema.nullable(),
  rangeSource: z.enum(['lab', 'default']).nullable(),
  referral: z.object({ urgency: z.enum(URGENCY_LEVELS), direction: directionSchema }).nullable(),
  cyclePhase: z.enum([...SCORING_PHASES, 'unknown']).nullable(),
  cycleDay: z.int().nullable(),
  scoringFlags: z.array(z.enum(SCORING_FLAGS)),
  sourceRowIndex: z.int().nullable(),
  isMemberEdited: z.boolean(),
  isReviewerVerified: z.boolean(),
  correctedFrom: z
    .object({ value: z.number(), comparator: comparatorSchema, unit: resultRowShape.unit })
    .nullable(),
});

export const ringsSchema = z.record(
  z.enum(MARKER_CATEGORIES),
  z.object({ fillPercent: z.int().nullable(), scoredCount: z.int(), markerCount: z.int() }),
);

export const resultsResponseSchema = z.object({
  results: z.array(resultSchema),
  rings: ringsSchema,
});
