import { z } from 'zod';
import { COMPARISON_REASONS } from '../markers/constants.js';
import { monthSchema, timestampSchema, uuidSchema } from './common.js';
import { markerCodeSchema, resultSchema } from './markers.js';

const resultSummarySchema = resultSchema.pick({
  markerCode: true,
  value: true,
  comparator: true,
  unit: true,
  valueCanonical: true,
  status: true,
  direction: true,
  referral: true,
  measuredOn: true,
});

const comparisonSchema = z.object({
  markerCode: markerCodeSchema,
  previous: resultSummarySchema,
  latest: resultSummarySchema,
  trend: z.enum(['improved', 'changed', 'unchanged']),
  movement: z.enum(['up', 'down']).nullable(),
  reason: z.enum(COMPARISON_REASONS).nullable(),
});

const insightSchema = z.object({
  id: uuidSchema,
  month: monthSchema,
  improved: z.array(markerCodeSchema),
  changed: z.array(markerCodeSchema),
  focus: z.array(markerCodeSchema),
  newResultCount: z.int(),
  message: z.string().nullable(),
  comparisons: z.array(comparisonSchema),
  focusResults: z.array(resultSummarySchema),
  createdAt: timestampSchema,
});

export const insightsResponseSchema = z.object({ insights: z.array(insightSchema) });
