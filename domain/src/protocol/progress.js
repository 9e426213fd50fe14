import { addDays } from '../dates/index.js';
import {
  getHistoryStart,
  HISTORY_DAY_COUNT,
  listDoneKeys,
  listKnownTasks,
} from './todayProtocol.js';

export function getTodayProgress({ date, tasks }) {
  return { date, doneCount: tasks.filter(({ done }) => done).length, taskCount: tasks.length };
}

/** Counts the version in use on `date`. A weekly task counts only on the day that it was done. */
function getPastProgress(tasks, checks, date) {
  const doneKeys = listDoneKeys(checks, date);
  const progress = { date, doneCount: 0, taskCount: 0 };
  for (const { key, frequency, startsOn, endsOn } of tasks) {
    const isInUse = startsOn <= date && (!endsOn || date < endsOn);
    if (!isInUse) continue;
    const isDone = doneKeys.includes(key);
    if (isDone) progress.doneCount += 1;
    if (isDone || frequency === 'daily') progress.taskCount += 1;
  }
  return progress;
}

/** `{ date, doneCount, taskCount }` for the 7 days that end with the date of `todayProtocol`. */
export function listWeekProgress(todayProtocol) {
  const startDate = getHistoryStart(todayProtocol.date);
  const tasks = listKnownTasks(todayProtocol);
  const pastDays = Array.from({ length: HISTORY_DAY_COUNT - 1 }, (_, index) =>
    getPastProgress(tasks, todayProtocol.checks, addDays(startDate, index)),
  );
  return [...pastDays, getTodayProgress(todayProtocol)];
}

/** The share of due tasks done over the last 7 days, from 0 to 1; null when none was due. */
export function calculateCompletionRate(todayProtocol) {
  const days = listWeekProgress(todayProtocol);
  const sumField = (field) => days.reduce((sum, day) => sum + day[field], 0);
  if (todayProtocol.protocolState !== 'active' || sumField('taskCount') === 0) return null;
  return Math.round((100 * sumField('doneCount')) / sumField('taskCount')) / 100;
}
