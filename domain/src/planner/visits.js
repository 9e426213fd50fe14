import { addDays } from '../dates/index.js';
import { CYCLE_VISIT_KINDS, findCycleWindow, getLatestDate } from './cycleWindows.js';

// A visit is `{ kind, window, tests }`, where `window` is `{ start, end }` or null.

const compareWindowEnds = (a, b) => a.window.end.localeCompare(b.window.end);

function createSingleTestVisit(test, kind, today) {
  const start = getLatestDate([test.dueOn, today]);
  return { kind, window: { start, end: addDays(start, test.windowDays) }, tests: [test] };
}

/** One visit for all `tests` of the cycle-timed `kind`, apart from any that cannot wait for it. */
function createCycleVisits(kind, tests, cycleHistory, today) {
  if (tests.length === 0) return [];
  const earliestDate = getLatestDate([today, ...tests.map(({ dueOn }) => dueOn)]);
  const window = findCycleWindow(kind, cycleHistory, { earliestDate, today });
  const untimedTest = tests.find(
    ({ overridesCycleTiming, dueOn, windowDays }) =>
      overridesCycleTiming && (!window || window.start > addDays(dueOn, windowDays)),
  );
  if (!untimedTest) return [{ kind, window, tests }];
  const otherTests = tests.filter((test) => test !== untimedTest);
  return [
    createSingleTestVisit(untimedTest, 'any_day', today),
    ...createCycleVisits(kind, otherTests, cycleHistory, today),
  ];
}

/** Greedy interval stabbing, which gives the fewest visits that keep every test in its window. */
function mergeOverlappingVisits(visits) {
  const mergedVisits = [];
  for (const visit of [...visits].sort(compareWindowEnds)) {
    const index = mergedVisits.findIndex(({ window }) => visit.window.start <= window.end);
    if (index === -1) {
      mergedVisits.push(visit);
      continue;
    }
    const { kind, window, tests } = mergedVisits[index];
    mergedVisits[index] = {
      kind: kind === 'any_day' ? visit.kind : kind,
      window: { start: getLatestDate([window.start, visit.window.start]), end: window.end },
      tests: [...tests, ...visit.tests],
    };
  }
  return mergedVisits;
}

function groupBloodVisits(visits) {
  const datedVisits = mergeOverlappingVisits(visits.filter(({ window }) => window));
  const [undatedVisit, ...otherUndatedVisits] = visits.filter(({ window }) => !window);
  if (!undatedVisit) return datedVisits;
  // Only a retest is worth a visit of its own while a cycle-timed visit awaits its date.
  const isDeferrable = ({ kind, tests }) =>
    kind === 'any_day' && tests.every(({ reason }) => reason !== 'out_of_range');
  const deferredTests = datedVisits.filter(isDeferrable).flatMap(({ tests }) => tests);
  return [
    ...datedVisits.filter((visit) => !isDeferrable(visit)),
    { ...undatedVisit, tests: [...undatedVisit.tests, ...deferredTests] },
    ...otherUndatedVisits,
  ];
}

/** One sample yields every semen value, so the most urgent of `tests` sets the window. */
function createSemenVisits(tests, today) {
  const [firstVisit] = tests
    .map((test) => createSingleTestVisit(test, 'semen', today))
    .sort(compareWindowEnds);
  return firstVisit ? [{ ...firstVisit, tests }] : [];
}

/** Groups due `tests` into the fewest lab visits: the soonest first, then those without a date. */
export function groupIntoVisits(tests, cycleHistory, today) {
  const selectTests = (kind) => tests.filter((test) => test.kind === kind);
  const bloodVisits = groupBloodVisits([
    ...CYCLE_VISIT_KINDS.flatMap((kind) =>
      createCycleVisits(kind, selectTests(kind), cycleHistory, today),
    ),
    ...selectTests('any_day').map((test) => createSingleTestVisit(test, 'any_day', today)),
  ]);
  const getSortKey = ({ window }) => window?.start ?? '9999';
  return [...bloodVisits, ...createSemenVisits(selectTests('semen'), today)].sort((a, b) =>
    getSortKey(a).localeCompare(getSortKey(b)),
  );
}
