import { addDays, getLastPeriodDay } from '@seedleaf/domain';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Sprout from 'lucide-react-native/icons/sprout';
import TestTubeDiagonal from 'lucide-react-native/icons/test-tube-diagonal';

/**
 * How the calendar draws each kind of mark, in order of precedence. Kinds differ in `fill`,
 * `borderStyle` or `icon`, never in colour alone. A kind's name is the text `cycle.marks.<kind>`.
 */
export const MARK_KINDS = {
  period: { tone: 'rose', fill: 'solid', icon: Droplet },
  expectedPeriod: { tone: 'rose', fill: 'tint', borderStyle: 'dashed', icon: Droplet },
  expectedRange: { tone: 'rose', borderStyle: 'dashed' },
  ovulation: { tone: 'success', fill: 'tint', borderStyle: 'dashed', icon: Sparkle },
  fertile: { tone: 'success', fill: 'tint', icon: Sprout },
  ovulationTest: { tone: 'info', icon: TestTubeDiagonal },
  labTest: { tone: 'primary', icon: FlaskConical },
};

const KIND_ORDER = Object.keys(MARK_KINDS);

const createMark = (kind, startDate, endDate = startDate) => ({ kind, startDate, endDate });

/** Marks `date` as `centerKind` and the rest of the range around it as `rangeKind`. */
function createRangeMarks(centerKind, date, rangeKind, startDate, endDate) {
  return [
    createMark(centerKind, date),
    createMark(rangeKind, startDate, addDays(date, -1)),
    createMark(rangeKind, addDays(date, 1), endDate),
  ];
}

function buildPredictionMarks(prediction) {
  const { nextPeriodStart, nextPeriodStartMin, nextPeriodStartMax } = prediction;
  const { ovulationDate, fertileWindowStart, fertileWindowEnd } = prediction;
  return [
    ...createRangeMarks(
      'expectedPeriod',
      nextPeriodStart,
      'expectedRange',
      nextPeriodStartMin,
      nextPeriodStartMax,
    ),
    ...createRangeMarks(
      'ovulation',
      ovulationDate,
      'fertile',
      fertileWindowStart,
      fertileWindowEnd,
    ),
  ];
}

export function buildCycleMarks({ entries, ovulationTests = [], prediction }, testWindows = []) {
  return [
    ...entries.map((entry) => createMark('period', entry.periodStart, getLastPeriodDay(entry))),
    ...ovulationTests.map((test) => createMark('ovulationTest', test.testedOn)),
    ...(prediction ? buildPredictionMarks(prediction) : []),
    ...testWindows.map((testWindow) => ({ kind: 'labTest', ...testWindow })),
  ];
}

/** The marks that cover `date`, in order of precedence. */
export function selectMarks(marks, date) {
  return marks
    .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
    .sort((left, right) => KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind));
}

export function listMarkKinds(marks) {
  return KIND_ORDER.filter((kind) => marks.some((mark) => mark.kind === kind));
}

export function getMarkLabel({ kind, label }, t) {
  return label ?? t(`cycle.marks.${kind}`);
}
