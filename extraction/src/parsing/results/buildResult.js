import { convertToCanonical, listUnits } from '@seedleaf/domain';
import { readStatedPhase } from '../context/cyclePhase.js';
import { resolveMarker } from '../names/resolveMarker.js';
import { resolveUnit } from '../tokens/units.js';
import { listFlagReasons } from './confidence.js';
import { isResult } from './evidence.js';
import { repairUnit } from './repairUnit.js';

const MAX_UNIT_LENGTH = 30;

/** Motility has no unit but %, so a missing one needs no guess. */
function findOnlyUnit(markerCode) {
  const units = listUnits(markerCode);
  return units.length === 1 ? units[0] : undefined;
}

const trimName = (text) =>
  text
    .replace(/(?: 0\d|(?<=\p{L}{6}|\))\.)?[\s:=,;([*–→\uFFFD-]{0,8}$/u, '')
    .replace(/^([^(]*)\)$/, '$1');

/** Returns `{ row, reading, reasons }`, or null when `reading` is not a test result. */
export function buildResult(reading, context) {
  const markerCode = resolveMarker(reading, context);
  const { valueToken, ranges, page, box } = reading;
  const resolve = (text) =>
    resolveUnit(markerCode, text?.slice(0, MAX_UNIT_LENGTH) ?? null, page.isOcr);
  const { unit, isKnown, isRepaired } = resolve(reading.printedUnit ?? findOnlyUnit(markerCode));
  if (!isResult(reading, markerCode, isKnown)) return null;
  const rangeUnit = resolve(reading.printedRangeUnit);
  const row = {
    markerCode,
    printedName: trimName(reading.name.printedText),
    value: valueToken.value,
    comparator: valueToken.comparator,
    unit,
    valueCanonical: convertToCanonical(markerCode, valueToken.value, unit),
    labRefLow: ranges.labRange?.low ?? null,
    labRefHigh: ranges.labRange?.high ?? null,
    labRefUnit: rangeUnit.isKnown ? rangeUnit.unit : unit,
    printedRanges: ranges.printedRanges,
    statedCyclePhase: readStatedPhase(markerCode, reading, context),
    sourceBox: { pageIndex: page.index, ...box },
  };
  const repairedUnit = page.isOcr && !isKnown ? repairUnit(row) : undefined;
  if (repairedUnit) {
    if (row.labRefUnit === row.unit) row.labRefUnit = repairedUnit;
    row.unit = repairedUnit;
    row.valueCanonical = convertToCanonical(markerCode, row.value, repairedUnit);
  }
  const isUnitRepaired = isRepaired || Boolean(repairedUnit);
  return { row, reading, reasons: listFlagReasons(row, { ...reading, isUnitRepaired }, context) };
}

/** The condition of the marker rule that a result matched. */
export const getCondition = ({ row, reading }) =>
  row.markerCode && reading.name.match.rule.condition;

export function demoteToOther(result) {
  Object.assign(result.row, { markerCode: null, valueCanonical: null, statedCyclePhase: null });
  result.reasons = result.reasons.filter((reason) => reason === 'unclear_text');
}
