import { z } from 'zod';
import { calendarDateSchema } from './common.js';
import { markerCodeSchema } from './markers.js';

export const TEST_REASONS = ['out_of_range', 'unsuitable_day', 'over_a_year', 'never_tested'];
const VISIT_KINDS = ['any_day', 'early_cycle', 'mid_luteal', 'semen'];
export const TEST_PREPARATIONS = [
  'fasting',
  'early_morning',
  'morning',
  'rested',
  'when_well',
  'biotin',
  'hormone_panel',
  'hormone_caveat',
  'abstinence',
  'prompt_delivery',
];
const EVALUATION_REASONS = ['time_trying', 'irregular_cycles'];
export const PAPER_SIZES = ['a4', 'letter'];

const plannedTestSchema = z.object({
  markerCode: markerCodeSchema,
  reason: z.enum(TEST_REASONS),
  lastMeasuredOn: calendarDateSchema.nullable(),
  needsDoctorFirst: z.boolean(),
});

/** One lab visit. Its window is null when it depends on a cycle that is unknown, late or hidden. */
const testPlanItemSchema = z.object({
  owner: z.enum(['self', 'partner']),
  kind: z.enum(VISIT_KINDS),
  markerCodes: z.array(markerCodeSchema),
  collectionWindowStart: calendarDateSchema.nullable(),
  collectionWindowEnd: calendarDateSchema.nullable(),
  tests: z.array(plannedTestSchema),
  preparations: z.array(z.enum(TEST_PREPARATIONS)),
});

export const testSelectionSchema = z.object({
  markerCodes: z.array(markerCodeSchema).min(1, 'Choose at least one test.').max(100),
});

export const testPlanSchema = z.object({
  isPaused: z.boolean(),
  items: z.array(testPlanItemSchema),
  dismissedItems: z.array(testSelectionSchema),
  evaluationReason: z.enum(EVALUATION_REASONS).nullable(),
  // Null unless the partner shares markers or cycle.
  partnerName: z.string().nullable(),
});

export const visitSummaryQuerySchema = z.object({
  paperSize: z.enum(PAPER_SIZES, 'Choose a4 or letter as the paper size.').default('a4'),
  includePartner: z.stringbool().default(true),
});
