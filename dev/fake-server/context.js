import { randomUUID } from 'node:crypto';
import { getToday } from '@seedleaf/domain';
import { createDatabase } from './database.js';

/** What route, event and job handlers use in place of the backend's infrastructure. */
export function createContext({ modules, clock, extractor }) {
  const database = createDatabase();
  const { getTable } = database;

  const context = {
    ...database,
    clock,
    extractor,
    sentMail: [],
    createId: () => randomUUID(),
    getUser: (id) => getTable('users').find({ id }) ?? null,
    getMemberToday: (user) => getToday(clock.now(), user.timeZone),
    enqueueJob: (name, data) => getTable('jobs').insert({ name, data }),

    async publishEvent(name, payload) {
      for (const { eventHandlers } of modules) await eventHandlers?.[name]?.(context, payload);
    },

    recordStaffAccess(staffUser, action, memberIds) {
      for (const userId of new Set(memberIds)) {
        const entry = { userId, staffRole: staffUser.role, action, createdAt: clock.now() };
        getTable('staffAccessLog').insert(entry);
      }
    },
  };
  return context;
}
