import {
  buildCycleResponse,
  createOnboardingWrite,
  ovulationTestWriteSchema,
  periodWriteSchema,
  resolveCycleWrite,
} from '@seedleaf/domain';

const TABLE_NAMES = { entries: 'cycleEntries', ovulationTests: 'ovulationTests' };

function getCycleLog(context, userId) {
  const listRecords = (collection, dateField) =>
    context
      .getTable(TABLE_NAMES[collection])
      .filter({ userId })
      .map((row) => row.record)
      .sort((left, right) => left[dateField].localeCompare(right[dateField]));
  return {
    entries: listRecords('entries', 'periodStart'),
    ovulationTests: listRecords('ovulationTests', 'testedOn'),
  };
}

export function getCycleHistory(context, { id, typicalCycleLength }) {
  return { ...getCycleLog(context, id), typicalCycleLength };
}

async function writeCycle(context, user, write) {
  const userId = user.id;
  const receipts = context.getTable('cycleWrites');
  const change = resolveCycleWrite({
    cycleLog: getCycleLog(context, userId),
    receipts: receipts.filter({ userId }),
    write,
    user,
    now: context.clock.now(),
  });
  if (!change) return {};

  const { receipt, collection, record } = change;
  const table = context.getTable(TABLE_NAMES[collection]);
  receipts.insert({ ...receipt, userId });
  table.remove((row) => row.userId === userId && row.record.id === receipt.recordId);
  if (record) table.insert({ userId, record });
  await context.publishEvent('cycleChanged', { user });
  return {};
}

export const cycleModule = {
  registerRoutes(app, context) {
    const roles = ['member'];
    app.get('/cycle', { roles }, ({ user }) =>
      buildCycleResponse(getCycleLog(context, user.id), user),
    );
    app.post('/cycle', { roles, body: periodWriteSchema }, ({ user, body }) =>
      writeCycle(context, user, { type: 'savePeriod', body }),
    );
    app.delete('/cycle/:id', { roles }, ({ user, params }) =>
      writeCycle(context, user, { type: 'deletePeriod', body: params }),
    );
    app.post(
      '/cycle/ovulation-tests',
      { roles, body: ovulationTestWriteSchema },
      ({ user, body }) => writeCycle(context, user, { type: 'saveOvulationTest', body }),
    );
    app.delete('/cycle/ovulation-tests/:id', { roles }, ({ user, params }) =>
      writeCycle(context, user, { type: 'deleteOvulationTest', body: params }),
    );
  },
  eventHandlers: {
    async periodStartReported(context, { user, periodStart }) {
      const write = createOnboardingWrite({
        cycleLog: getCycleLog(context, user.id),
        body: { id: context.createId(), periodStart },
        user,
        today: context.getMemberToday(user),
      });
      if (write) await writeCycle(context, user, write);
    },
  },
};
