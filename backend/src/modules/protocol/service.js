import {
  buildTodayProtocol,
  createNotFoundError,
  getHistoryStart,
  resolveTaskCheck,
} from '@seedleaf/domain';
import { getMemberToday } from '../../infrastructure/clock.js';
import * as repository from './scheduleRepository.js';

export { runProtocolTransaction, saveProtocols } from './lifecycleService.js';

export async function getTodayProtocol(context, user) {
  const today = getMemberToday(context, user);
  const schedule = await repository.getSchedule(context.database, user.id, getHistoryStart(today));
  return buildTodayProtocol(schedule, today);
}

export async function saveTaskCheck({ database, clock }, user, body) {
  const check = resolveTaskCheck(body, user, clock.now());
  const task = await repository.upsertTaskCheck(database, user.id, check);
  if (!task) throw createNotFoundError('task');
  return {};
}

/** `{ protocols, tasks, taskChecks }` for the export: no draft, staff id or review note. */
export function listProtocolRecords({ database }, user) {
  return repository.listMemberRecords(database, user.id);
}
