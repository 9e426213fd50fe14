const READING_FIELDS = ['markerCode', 'value', 'comparator', 'unit'];
const RANGE_FIELDS = ['labRefLow', 'labRefHigh', 'labRefUnit'];
const PRINTED_RANGE_FIELDS = ['low', 'high', 'sex', 'cyclePhase', 'ageMin', 'ageMax'];

const haveEqualFields = (a, b, fields) => fields.every((field) => a[field] === b[field]);

export function hasSameReading(row, otherRow) {
  return haveEqualFields(row, otherRow, READING_FIELDS);
}

/** Ignores each range's `tier`, which a client need not send back. */
export function hasSamePrintedRanges({ printedRanges: ranges }, { printedRanges: otherRanges }) {
  return (
    ranges.length === otherRanges.length &&
    ranges.every((range, index) => haveEqualFields(range, otherRanges[index], PRINTED_RANGE_FIELDS))
  );
}

/** True when `row` differs from `originalRow` in its marker, reading or laboratory range. */
export function isRowEdited(row, originalRow) {
  return !hasSameReading(row, originalRow) || !haveEqualFields(row, originalRow, RANGE_FIELDS);
}
