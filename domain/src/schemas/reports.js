import { z } from 'zod';
import { MAX_REPORT_ROW_COUNT, REPORT_STATUSES } from '../reports/constants.js';
import {
  calendarDateSchema,
  createTextSchema,
  sexSchema,
  timestampSchema,
  uuidSchema,
} from './common.js';
import { resultRowShape, resultSchema } from './markers.js';
import { createResultRowSchema } from './resultRows.js';

const NO_ROWS_MESSAGE = 'Add at least one result.';

const labNameSchema = createTextSchema({ label: 'The lab name', minLength: 0, maxLength: 100 })
  .nullable()
  .transform((labName) => labName || null);

/** A row that omits `sourceRowIndex` is matched to an extracted row by content; null means added. */
export const submittedRowSchema = createResultRowSchema({
  sourceRowIndex: z.int().min(0).nullish(),
});

const submittedRowsSchema = z
  .array(submittedRowSchema, NO_ROWS_MESSAGE)
  .min(1, NO_ROWS_MESSAGE)
  .max(MAX_REPORT_ROW_COUNT, `A report can hold at most ${MAX_REPORT_ROW_COUNT} results.`);

export const reportDetailsSchema = z.object({
  collectedOn: calendarDateSchema,
  labName: labNameSchema.optional(),
});

/** `id` is the client's UUID for the report, which makes a repeated request harmless. */
export const newReportSchema = reportDetailsSchema.extend({ id: uuidSchema.optional() });

export const manualReportSchema = newReportSchema.extend({ rows: submittedRowsSchema });

export const reportChangesSchema = reportDetailsSchema.partial();

export const reportConfirmationSchema = reportChangesSchema.extend({ rows: submittedRowsSchema });

export const reportItemParamsSchema = z.object({
  id: uuidSchema,
  index: z.coerce.number().int().min(0).max(MAX_REPORT_ROW_COUNT),
});

const reportSummarySchema = z.object({
  id: uuidSchema,
  status: z.enum(REPORT_STATUSES),
  errorText: z.string().nullable(),
  collectedOn: calendarDateSchema,
  labName: z.string().nullable(),
  fileCount: z.int(),
  rowCount: z.int(),
  createdAt: timestampSchema,
  confirmedAt: timestampSchema.nullable(),
});

export const reportsResponseSchema = z.object({ reports: z.array(reportSummarySchema) });

export const reportSchema = reportSummarySchema.extend({
  printedCollectedOn: calendarDateSchema.nullable(),
  duplicateOf: reportSummarySchema.pick({ id: true, status: true, collectedOn: true }).nullable(),
  files: z.array(z.object({ mimeType: z.string(), byteCount: z.int() })),
  rows: z.array(
    z.object({ ...resultRowShape, sourceRowIndex: z.int().nullable(), hasCrop: z.boolean() }),
  ),
});

export const uncertainRowSchema = z.object({
  result: resultSchema,
  age: z.int(),
  sexAtBirth: sexSchema,
  hasCrop: z.boolean(),
});
