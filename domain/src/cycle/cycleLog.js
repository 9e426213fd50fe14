import { DomainError } from '../errors.js';

/** An entry with no end occupies only its start day. */
export function getLastPeriodDay({ periodStart, periodEnd }) {
  return periodEnd ?? periodStart;
}

function assertNotFuture(record, field, today, message) {
  if (record[field] > today) throw new DomainError('future_date', message, { field });
}

function assertValidEntry(entry, otherEntries, today) {
  assertNotFuture(entry, 'periodStart', today, "A period can't start in the future.");
  assertNotFuture(entry, 'periodEnd', today, "A period can't end in the future.");
  const lastDay = getLastPeriodDay(entry);
  if (lastDay < entry.periodStart) {
    throw new DomainError('end_before_start', "A period can't end before it starts.", {
      field: 'periodEnd',
    });
  }
  const overlappingEntry = otherEntries.find(
    (other) => other.periodStart <= lastDay && entry.periodStart <= getLastPeriodDay(other),
  );
  if (overlappingEntry) {
    throw new DomainError(
      'period_overlap',
      "These dates overlap a period you've already logged. Change them, or edit that period.",
      { field: overlappingEntry.periodStart > entry.periodStart ? 'periodEnd' : 'periodStart' },
    );
  }
}

/** The record that `body` addresses: the one with its id, or else the one on the same date. */
function findTarget(records, body, dateField) {
  return (
    records.find((record) => record.id === body.id) ??
    records.find((record) => record[dateField] === body[dateField])
  );
}

const omitRecord = (records, id) => records.filter((record) => record.id !== id);

function insertRecord(records, record, dateField) {
  return [...records, record].sort((left, right) => (left[dateField] < right[dateField] ? -1 : 1));
}

function savePeriod(entries, body, today) {
  const target = findTarget(entries, body, 'periodStart');
  // Only an explicit null for the same id clears an end; logging a start again keeps it.
  const isEndCleared = body.periodEnd === null && target?.id === body.id;
  const entry = {
    id: target?.id ?? body.id,
    periodStart: body.periodStart,
    periodEnd: isEndCleared ? null : (body.periodEnd ?? target?.periodEnd ?? null),
  };
  const otherEntries = omitRecord(entries, entry.id);
  assertValidEntry(entry, otherEntries, today);
  return insertRecord(otherEntries, entry, 'periodStart');
}

function saveOvulationTest(tests, body, today) {
  assertNotFuture(body, 'testedOn', today, "A test date can't be in the future.");
  const test = { id: findTarget(tests, body, 'testedOn')?.id ?? body.id, testedOn: body.testedOn };
  const otherTests = omitRecord(tests, test.id);
  if (otherTests.some((other) => other.testedOn === test.testedOn)) {
    throw new DomainError('duplicate_test', "You've already logged a test on that day.", {
      field: 'testedOn',
    });
  }
  return insertRecord(otherTests, test, 'testedOn');
}

const deleteRecord = (records, { id }) => omitRecord(records, id);

const PERIODS = { collection: 'entries', dateField: 'periodStart', recordName: 'period' };
const TESTS = { collection: 'ovulationTests', dateField: 'testedOn', recordName: 'test' };

export const CYCLE_WRITE_TYPES = {
  savePeriod: { ...PERIODS, apply: savePeriod, isDeletion: false },
  deletePeriod: { ...PERIODS, apply: deleteRecord, isDeletion: true },
  saveOvulationTest: { ...TESTS, apply: saveOvulationTest, isDeletion: false },
  deleteOvulationTest: { ...TESTS, apply: deleteRecord, isDeletion: true },
};

/** The existing record that the write would change, or undefined. */
export function findWriteTarget(cycleLog, { type, body }) {
  const { collection, dateField } = CYCLE_WRITE_TYPES[type];
  return findTarget(cycleLog[collection], body, dateField);
}

/** Returns `cycleLog` with the write applied, or throws a DomainError that names the field. */
export function applyCycleWrite(cycleLog, { type, body }, today) {
  const { collection, apply } = CYCLE_WRITE_TYPES[type];
  return { ...cycleLog, [collection]: apply(cycleLog[collection], body, today) };
}

/** The DomainError that `applyCycleWrite` would throw, or null for an acceptable write. */
export function findCycleWriteError(cycleLog, write, today) {
  try {
    applyCycleWrite(cycleLog, write, today);
    return null;
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}
