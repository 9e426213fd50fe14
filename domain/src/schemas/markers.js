import { z } from 'zod';
import { getMarker, MARKER_CATEGORIES, MARKER_CODES } from '../markers/catalogue/index.js';
import {
  MARKER_STATUSES,
  SCORING_FLAGS,
  SCORING_PHASES,
  URGENCY_LEVELS,
} from '../markers/constants.js';
import { parseTypedNumber } from '../markers/numbers.js';
import { findRowIssue } from '../markers/rowValidation.js';
import { convertToCanonical } from '../markers/units.js';
import { calendarDateSchema, createTextSchema, sexSchema, uuidSchema } from './common.js';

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

function addIssue(context, message, field) {
  context.issues.push({ code: 'custom', message, input: context.value, path: field && [field] });
  return z.NEVER;
}

/** Parses a number or typed text to `{ value, comparator }`. */
const typedValueSchema = z
  .union([z.number(), z.string()], 'Enter the value.')
  .transform((input, context) => {
    const { message, ...reading } = parseTypedNumber(input);
    return message ? addIssue(context, message) : reading;
  });

/** A blank bound is open, never 0. A typed comparator must point into the range. */
function createBoundSchema(allowedComparator, misplacedMessage) {
  return z
    .union([z.number(), z.string(), z.null()], 'Enter a number or leave this empty.')
    .transform((input, context) => {
      if (input === null || String(input).trim() === '') return null;
      const { message, value, comparator } = parseTypedNumber(input);
      if (message) return addIssue(context, message);
      const isMisplaced = comparator !== null && comparator !== allowedComparator;
      return isMisplaced ? addIssue(context, misplacedMessage) : value;
    });
}

const unitTextSchema = createTextSchema({ label: 'The unit', minLength: 0, maxLength: 40 })
  .nullable()
  .transform((text) => text || null);

const editableFieldsSchema = z.object({
  value: typedValueSchema,
  comparator: comparatorSchema,
  unit: unitTextSchema,
  labRefLow: createBoundSchema('>', 'A limit with < is the upper limit.'),
  labRefHigh: createBoundSchema('<', 'A limit with > is the lower limit.'),
  labRefUnit: unitTextSchema,
  statedCyclePhase: statedPhaseSchema,
});

function checkRow(row, context) {
  const issue = findRowIssue(row);
  return issue ? addIssue(context, issue.message, issue.field) : row;
}

function completeRow(fields, context) {
  const { markerCode, unit = null } = fields;
  const { value, comparator } = fields.value;
  const printedName = fields.printedName || getMarker(markerCode)?.name;
  if (!printedName) return addIssue(context, 'Choose a marker or name the test.', 'printedName');
  const row = {
    ...fields,
    printedName,
    value,
    comparator: comparator ?? fields.comparator ?? null,
    unit,
    valueCanonical: convertToCanonical(markerCode, value, unit),
    labRefLow: fields.labRefLow ?? null,
    labRefHigh: fields.labRefHigh ?? null,
    labRefUnit: fields.labRefUnit ?? unit,
    statedCyclePhase: fields.statedCyclePhase ?? null,
  };
  return checkRow(row, context);
}

/** A schema for a row as received, edited or typed, which also keeps the keys of `extraShape`. */
export function createResultRowSchema(extraShape = {}) {
  return editableFieldsSchema
    .partial()
    .extend({
      markerCode: allowOmitted(markerCodeSchema),
      printedName: createTextSchema({
        label: 'The test name',
        minLength: 0,
        maxLength: 120,
      }).nullish(),
      value: typedValueSchema,
      printedRanges: resultRowShape.printedRanges.nullish().transform((ranges) => ranges ?? []),
      confidence: resultRowShape.confidence.default(1),
      flagReasons: resultRowShape.flagReasons.default([]),
      ...extraShape,
    })
    .transform(completeRow);
}

export const resultRowSchema = createResultRowSchema();

export const resultChangesSchema = editableFieldsSchema
  .partial()
  .transform(({ value: reading, ...changes }, context) => {
    if (reading) changes.value = reading.value;
    if (reading?.comparator) changes.comparator = reading.comparator;
    return checkRow(changes, context);
  });
