import { getToday } from '../dates/index.js';
import { createNotFoundError, DomainError } from '../errors.js';
import {
  applyCycleWrite,
  CYCLE_WRITE_TYPES,
  findCycleWriteError,
  findWriteTarget,
} from './cycleLog.js';

/** False only for a male member: a period may be reported before onboarding is complete. */
function canLogCycle({ sexAtBirth }) {
  return sexAtBirth !== 'male';
}

/** A write without a `writeId` is identified by its content. */
function getWriteKey({ type, body }) {
  const { dateField } = CYCLE_WRITE_TYPES[type];
  const periodEnd = body.periodEnd === null ? 'cleared' : body.periodEnd;
  return body.writeId ?? [type, body.id, body[dateField], periodEnd].join(':');
}

/** Capped at `now`, so that a device whose clock runs ahead cannot block later edits. */
function getWriteTime({ writtenAt }, now) {
  return writtenAt ? new Date(Math.min(Date.parse(writtenAt), now.getTime())) : null;
}

/**
 * Decides what a server does with a write that may be a replay.
 *
 * `receipts` describe the member's accepted writes as `{ writeKey, clientId, recordId, writtenAt }`.
 * They identify replays, map the id of a twice-logged date to the one record, and outlive a deleted
 * record so that it is not recreated.
 *
 * Returns null for a replay. Otherwise returns the `receipt` to store, the log's `collection`, and
 * the addressed record before and after the write (undefined when absent).
 */
export function resolveCycleWrite({ cycleLog, receipts, write, user, now }) {
  if (!canLogCycle(user)) {
    throw new DomainError('cycle_unavailable', 'Cycle logging is for members who are female.', {
      status: 409,
    });
  }
  const writeKey = getWriteKey(write);
  if (receipts.some((receipt) => receipt.writeKey === writeKey)) return null;

  const { collection, isDeletion, recordName } = CYCLE_WRITE_TYPES[write.type];
  const clientId = write.body.id;
  const knownId = receipts.find((receipt) => receipt.clientId === clientId)?.recordId;
  const resolvedWrite = { ...write, body: { ...write.body, id: knownId ?? clientId } };
  const target = findWriteTarget(cycleLog, resolvedWrite);
  const isDeleted = knownId !== undefined && target?.id !== knownId;
  if (isDeletion ? !target && !isDeleted : isDeleted) throw createNotFoundError(recordName);

  const recordId = knownId ?? target?.id ?? clientId;
  const writtenAt = getWriteTime(write.body, now);
  const isSuperseded =
    writtenAt !== null &&
    receipts.some((receipt) => receipt.recordId === knownId && receipt.writtenAt > writtenAt);

  const findRecord = (log) => log[collection].find((record) => record.id === recordId);
  const today = getToday(now, user.timeZone);
  return {
    receipt: { writeKey, clientId, recordId, writtenAt },
    collection,
    previousRecord: findRecord(cycleLog),
    record: findRecord(isSuperseded ? cycleLog : applyCycleWrite(cycleLog, resolvedWrite, today)),
  };
}

/**
 * The write that stores the profile's `lastPeriodStart` as an ordinary entry, or null for a member
 * with no cycle. Throws the cycle rules' DomainError under the profile's field name.
 */
export function createOnboardingWrite({ cycleLog, body, user, today }) {
  if (!canLogCycle(user)) return null;
  const write = { type: 'savePeriod', body };
  const error = findCycleWriteError(cycleLog, write, today);
  if (error) throw new DomainError(error.code, error.message, { field: 'lastPeriodStart' });
  return write;
}
