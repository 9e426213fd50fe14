import { addDays, getWeekStart } from '../dates/index.js';

export const HISTORY_DAY_COUNT = 7;

/** The first date whose tasks and checks `buildTodayProtocol` needs. It covers the current week. */
export function getHistoryStart(today) {
  return addDays(today, 1 - HISTORY_DAY_COUNT);
}

export function listDoneKeys(checks, date) {
  return checks.filter((check) => check.date === date).map(({ taskKey }) => taskKey);
}

function getProtocolState({ version, hasOpenDraft }) {
  if (version !== null) return 'active';
  return hasOpenDraft ? 'in_review' : 'empty';
}

/**
 * The body of `GET /protocol/today`. `schedule` holds the approved `version` and `approvedAt`
 * (null without one), `hasOpenDraft`, the approved `tasks` of every version that was in use since
 * `getHistoryStart(date)`, and the done `checks` since then.
 */
export function buildTodayProtocol(schedule, date) {
  const { version, approvedAt, hasOpenDraft, checks } = schedule;
  const weekStart = getWeekStart(date);
  const doneKeys = listDoneKeys(checks, date);
  const lists = { tasks: [], completedWeeklyTasks: [], inactiveTasks: [] };
  for (const task of schedule.tasks) {
    const { id, key, title, frequency, startsOn, endsOn, suspensionReason } = task;
    if (endsOn) {
      lists.inactiveTasks.push({ id, key, title, frequency, startsOn, endsOn, suspensionReason });
      continue;
    }
    const done = doneKeys.includes(key);
    const { pillar, why, linkedMarkerCodes, evidence, source } = task;
    const item = {
      id,
      key,
      pillar,
      title,
      why,
      frequency,
      linkedMarkerCodes,
      evidence,
      source,
      startsOn,
      done,
    };
    const earlierCheck =
      frequency === 'weekly' &&
      !done &&
      checks.find((check) => check.taskKey === key && check.date >= weekStart && check.date < date);
    if (earlierCheck)
      lists.completedWeeklyTasks.push({ ...item, done: true, doneOn: earlierCheck.date });
    else lists.tasks.push(item);
  }
  return {
    protocolState: getProtocolState(schedule),
    date,
    version,
    approvedAt: approvedAt && new Date(approvedAt).toISOString(),
    isUpdateInReview: version !== null && hasOpenDraft,
    ...lists,
    nextSteps: schedule.nextSteps ?? [],
    checks,
  };
}

export function listKnownTasks({ tasks, completedWeeklyTasks, inactiveTasks }) {
  return [...tasks, ...completedWeeklyTasks, ...inactiveTasks];
}

/** Recomputes a cached `todayProtocol` for `date`, as the server would. */
export function rebuildTodayProtocol(todayProtocol, date) {
  const hasOpenDraft =
    todayProtocol.isUpdateInReview || todayProtocol.protocolState === 'in_review';
  const tasks = listKnownTasks(todayProtocol);
  return buildTodayProtocol({ ...todayProtocol, hasOpenDraft, tasks }, date);
}
