import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { buildCycleResponse, createOnboardingWrite, resolveCycleWrite } from '@seedleaf/domain';
import { getMemberToday } from '../../infrastructure/clock.js';
import { publishEvent } from '../../infrastructure/events.js';
import { runMemberTransaction } from '../../infrastructure/memberTransaction.js';
import * as repository from './repository.js';

const STORAGE_BY_COLLECTION = {
  entries: { upsertRecord: repository.upsertEntry, deleteRecord: repository.deleteEntry },
  ovulationTests: {
    upsertRecord: repository.upsertOvulationTest,
    deleteRecord: repository.deleteOvulationTest,
  },
};

export async function getCycleHistory({ database }, { id, typicalCycleLength }) {
  return { ...(await repository.findCycleLog(database, id)), typicalCycleLength };
}

export async function getCycle({ database }, user) {
  return buildCycleResponse(await repository.findCycleLog(database, user.id), user);
}

/** Applies `write` at most once, however often it is sent. */
export function writeCycle(outerContext, { id: userId }, write) {
  return runMemberTransaction(outerContext, userId, async (context, user) => {
    const { database, clock } = context;
    const change = resolveCycleWrite({
      cycleLog: await repository.findCycleLog(database, userId),
      receipts: await repository.listWriteReceipts(database, userId),
      write,
      user,
      now: clock.now(),
    });
    if (!change) return;

    const { receipt, collection, previousRecord, record } = change;
    await repository.insertWriteReceipt(database, userId, receipt);
    if (isDeepStrictEqual(record, previousRecord)) return;

    const { upsertRecord, deleteRecord } = STORAGE_BY_COLLECTION[collection];
    if (record) await upsertRecord(database, userId, record);
    else await deleteRecord(database, userId, receipt.recordId);
    await publishEvent(context, 'cycleChanged', { user });
  });
}

export async function logReportedPeriodStart(context, { user, periodStart }) {
  const write = createOnboardingWrite({
    cycleLog: await repository.findCycleLog(context.database, user.id),
    body: { id: randomUUID(), periodStart },
    user,
    today: getMemberToday(context, user),
  });
  if (write) await writeCycle(context, user, write);
}
