import { z } from 'zod';
import { getMarker } from '../markers/catalogue/index.js';
import { parseTypedNumber } from '../markers/numbers.js';
import { convertToCanonical, isPlausibleValue } from '../markers/units.js';
import { createTextSchema } from './common.js';
import { resultRowShape } from './markers.js';

function addIssue(context, message, field) {
  context.issues.push({ code: 'custom', message, input: context.value, path: field && [field] });
  return z.NEVER;
}

// A number keeps its typed form until `completeRow`, because reading it needs the marker and unit.
const typedValueSchema = z
  .union([z.number(), z.string()], 'Enter the value.')
  .superRefine((input, context) => {
    const { message } = parseTypedNumber(input);
    if (message) addIssue(context, message);
  });

/** A blank bound is open, never 0. A typed comparator must point into the range. */
function createBoundSchema(allowedComparator, misplacedMessage) {
  return z
    .union([z.number(), z.string(), z.null()], 'Enter a number or leave this empty.')
    .transform((input, context) => {
      if (input === null || String(input).trim() === '') return null;
      const { message, comparator } = parseTypedNumber(input);
      if (message) return addIssue(context, message);
      const isMisplaced = comparator !== null && comparator !== allowedComparator;
      return isMisplaced ? addIssue(context, misplacedMessage) : input;
    });
}

const unitTextSchema = createTextSchema({ label: 'The unit', minLength: 0, maxLength: 40 })
  .nullable()
  .transform((text) => text || null);

/** Checks each field alone. `resultRowSchema` checks the row that the changes produce. */
export const resultChangesSchema = z
  .object({
    value: typedValueSchema,
    comparator: resultRowShape.comparator,
    unit: unitTextSchema,
    labRefLow: createBoundSchema('>', 'A limit with < is the upper limit.'),
    labRefHigh: createBoundSchema('<', 'A limit with > is the lower limit.'),
    labRefUnit: unitTextSchema,
    statedCyclePhase: resultRowShape.statedCyclePhase,
  })
  .partial();

function parseMarkerNumber(input, markerCode, unit) {
  if (input === null || input === undefined) return { value: null };
  return parseTypedNumber(input, (value) => {
    const valueCanonical = convertToCanonical(markerCode, value, unit);
    return valueCanonical !== null && isPlausibleValue(markerCode, valueCanonical);
  });
}

function completeRow(fields, context) {
  const { markerCode, unit = null } = fields;
  const printedName = fields.printedName || getMarker(markerCode)?.name;
  if (!printedName) return addIssue(context, 'Choose a marker or name the test.', 'printedName');

  // A range without a unit adopts the value's, and keeps it through later edits.
  const labRefUnit = fields.labRefUnit ?? unit;
  const numbers = {
    value: parseMarkerNumber(fields.value, markerCode, unit),
    labRefLow: parseMarkerNumber(fields.labRefLow, markerCode, labRefUnit),
    labRefHigh: parseMarkerNumber(fields.labRefHigh, markerCode, labRefUnit),
  };
  for (const [field, { message }] of Object.entries(numbers)) {
    if (message) return addIssue(context, message, field);
  }
  const [value, labRefLow, labRefHigh] = Object.values(numbers).map((number) => number.value);
  if (markerCode && value < 0) return addIssue(context, "This value can't be negative.", 'value');
  if ((labRefLow ?? -Infinity) > (labRefHigh ?? Infinity)) {
    return addIssue(context, "The range's upper limit is below its lower limit.", 'labRefHigh');
  }

  return {
    ...fields,
    printedName,
    value,
    comparator: numbers.value.comparator ?? fields.comparator ?? null,
    unit,
    valueCanonical: convertToCanonical(markerCode, value, unit),
    labRefLow,
    labRefHigh,
    labRefUnit,
    statedCyclePhase: fields.statedCyclePhase ?? null,
  };
}

/** A schema for a row as received, edited or typed, which also keeps the keys of `extraShape`. */
export function createResultRowSchema(extraShape = {}) {
  return resultChangesSchema
    .extend({
      markerCode: resultRowShape.markerCode.default(null),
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
