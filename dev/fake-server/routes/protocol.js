import {
  buildTodayProtocol,
  calculateCompletionRate,
  createNotFoundError,
  getHistoryStart,
  getTaskContent,
  hasProtocolInputChanged,
  reconcileProtocols,
  resolveTaskCheck,
  taskCheckSchema,
} from '@seedleaf/domain';
import { listApprovedVersions, loadProtocolState, saveProtocols } from '../protocolStore.js';
import { listResults } from '../resultStore.js';

const listMemberTasks = (context, user) =>
  listApprovedVersions(context, user.id).flatMap(({ tasks }) => tasks);

const listTaskChecks = (context, user) =>
  context.getTable('taskChecks').filter({ userId: user.id });

function getTodayProtocol(context, user) {
  const today = context.getMemberToday(user);
  const startDate = getHistoryStart(today);
  const { approved, draft } = loadProtocolState(context, user);
  const schedule = {
    ...(approved ?? { version: null, approvedAt: null }),
    hasOpenDraft: draft !== null,
    tasks: listMemberTasks(context, user).filter(
      ({ endsOn, suspensionReason }) => !endsOn || endsOn > startDate || suspensionReason,
    ),
    checks: listTaskChecks(context, user)
      .filter(({ date, done }) => done && date >= startDate)
      .map(({ taskKey, date }) => ({ taskKey, date })),
  };
  return buildTodayProtocol(schedule, today);
}

export function getCompletionRate(context, user) {
  return calculateCompletionRate(getTodayProtocol(context, user));
}

export function listProtocolRecords(context, user) {
  return {
    protocols: listApprovedVersions(context, user.id).map(
      ({ id, version, status, approvedAt }) => ({ id, version, status, approvedAt }),
    ),
    tasks: listMemberTasks(context, user).map((task) => ({ id: task.id, ...getTaskContent(task) })),
    taskChecks: listTaskChecks(context, user).map(({ taskId, date, done }) => ({
      taskId,
      date,
      done,
    })),
  };
}

function saveTaskCheck(context, user, body) {
  const { id: writeId, ...check } = resolveTaskCheck(body, user, context.clock.now());
  const task = listMemberTasks(context, user).find(({ id }) => id === check.taskId);
  if (!task) throw createNotFoundError('task');

  const table = context.getTable('taskChecks');
  const primaryKey = { userId: user.id, date: check.date, taskKey: task.key };
  const row = table.find(primaryKey) ?? table.insert({ ...primaryKey, ...check, writeIds: [] });
  if (!row.writeIds.includes(writeId) && check.checkedAt >= row.checkedAt) {
    Object.assign(row, check, { writeIds: [writeId, ...row.writeIds] });
  }
  return {};
}

function updateProtocols(context, { user, reportId }) {
  const change = { results: listResults(context, user.id), reportId, draftId: context.createId() };
  saveProtocols(context, reconcileProtocols(loadProtocolState(context, user), change));
}

export const protocolModule = {
  registerRoutes(app, context) {
    const roles = ['member'];
    app.get('/protocol/today', { roles }, ({ user }) => getTodayProtocol(context, user));
    app.put('/task-checks', { roles, body: taskCheckSchema }, ({ user, body }) =>
      saveTaskCheck(context, user, body),
    );
  },
  eventHandlers: {
    resultsChanged: updateProtocols,
    profileChanged(context, { user, previousUser }) {
      if (hasProtocolInputChanged(user, previousUser)) updateProtocols(context, { user });
    },
  },
};
