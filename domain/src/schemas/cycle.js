import { z } from 'zod';
import { calendarDateSchema, timestampSchema, uuidSchema } from './common.js';

const writeFields = {
  id: uuidSchema.describe('The client-generated id of the record. Send it again to edit.'),
  writeId: uuidSchema
    .optional()
    .describe('Identifies this write. Without it, a body equal to an earlier one is a replay.'),
  writtenAt: timestampSchema
    .optional()
    .describe('When the member made the change. An edit older than the stored one is ignored.'),
};

export const periodDatesSchema = z.object({
  periodStart: calendarDateSchema,
  periodEnd: calendarDateSchema.nullable(),
});

export const periodWriteSchema = periodDatesSchema.partial({ periodEnd: true }).extend(writeFields);

export const ovulationTestWriteSchema = z.object({ ...writeFields, testedOn: calendarDateSchema });

export const cyclePredictionSchema = z.object({
  nextPeriodStart: calendarDateSchema,
  nextPeriodStartMin: calendarDateSchema,
  nextPeriodStartMax: calendarDateSchema,
  ovulationDate: calendarDateSchema,
  fertileWindowStart: calendarDateSchema,
  fertileWindowEnd: calendarDateSchema,
});

export const cycleResponseSchema = z.object({
  entries: z.array(periodDatesSchema.extend({ id: uuidSchema })),
  ovulationTests: z.array(z.object({ id: uuidSchema, testedOn: calendarDateSchema })),
  prediction: cyclePredictionSchema.nullable(),
});
