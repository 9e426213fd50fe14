import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { getCycleStatistics } from '../cycle/index.js';
import { listHealthProfileEntries } from '../schemas/healthProfile.js';
import { formatCount, formatDate, formatMonth } from './summaryText.js';

const NONE_RECORDED = 'None recorded';
const STAGE_LABELS = {
  preparing: 'Preparing, not trying yet',
  trying: 'Trying, start date not recorded',
  pregnant: 'Currently pregnant',
  paused: 'Taking a break from trying',
};

const joinParts = (parts) => parts.filter(Boolean).join(' · ');

function describeTimeTrying({ conceptionStage, tryingSince }, today) {
  if (conceptionStage !== 'trying' || !tryingSince) {
    return STAGE_LABELS[conceptionStage] ?? 'Not recorded';
  }
  const monthCount = differenceInCalendarMonths(parseISO(today), parseISO(tryingSince));
  const duration = monthCount > 0 ? formatCount(monthCount, 'month') : 'Under a month';
  return `${duration}, since ${formatMonth(tryingSince)}`;
}

export function listProfileFacts(healthProfile, today) {
  const describeList = (listName) =>
    listHealthProfileEntries(healthProfile, listName).join('; ') || NONE_RECORDED;
  const breastfeeding = healthProfile.isBreastfeeding && 'Breastfeeding';
  return [
    {
      label: 'Time trying',
      text: joinParts([describeTimeTrying(healthProfile, today), breastfeeding]),
    },
    { label: 'Conditions', text: describeList('conditions') },
    { label: 'Medicines', text: describeList('medicines') },
    { label: 'Supplements', text: describeList('supplements') },
    { label: 'Allergies', text: describeList('allergies') },
  ];
}

function describeCycleLength(cycleHistory) {
  const { typicalCycleLength } = cycleHistory;
  const statistics = getCycleStatistics(cycleHistory);
  const { cycleLength, cycleCount, shortestLength, longestLength, meanPeriodLength } = statistics;
  return joinParts([
    statistics.isTypicalLengthUsed
      ? typicalCycleLength && `Usually ${typicalCycleLength} days (own estimate)`
      : `Mean ${cycleLength} days over ${cycleCount} cycles`,
    shortestLength && `Shortest ${shortestLength}, longest ${longestLength} days`,
    meanPeriodLength && `Bleeding ${formatCount(meanPeriodLength, 'day')}`,
  ]);
}

export function listCycleFacts(cycleHistory) {
  const lastStart = cycleHistory.entries.at(-1)?.periodStart;
  return [
    { label: 'Cycle', text: describeCycleLength(cycleHistory) || NONE_RECORDED },
    { label: 'Last period', text: lastStart ? `Began ${formatDate(lastStart)}` : NONE_RECORDED },
  ];
}
