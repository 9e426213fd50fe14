import {
  addMonths,
  buildInsights,
  buildInsightsResponse,
  getLastEndedMonth,
  isInsightDue,
} from '@seedleaf/domain';
import { runTransaction } from '../../infrastructure/database.js';
import { lockMembers } from '../../infrastructure/memberTransaction.js';
import { listResults, listScoresOfMembers } from '../markers/service.js';
import * as repository from './repository.js';

const DEFAULT_BATCH_SIZE = 200;
// UTC+14, where each month ends first.
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';
const MIN_UUID = '00000000-0000-0000-0000-000000000000';
const MIN_DATE = '0001-01-01';

export function listInsights({ database }, userId) {
  return repository.listInsights(database, userId);
}

export async function getInsights(context, user) {
  const insights = await listInsights(context, user.id);
  const hasResults = insights.some(({ newResultCount }) => newResultCount > 0);
  const results = hasResults ? await listResults(context, user.id) : [];
  return buildInsightsResponse(insights, results, user);
}

/** Rewrites every insight of the member, because one corrected result can affect many months. */
export async function refreshInsights(context, { user }) {
  const now = context.clock.now();
  const insights = buildInsights({ user, results: await listResults(context, user.id), now });
  const months = insights.map(({ month }) => month);
  await repository.deleteInsightsExcept(context.database, user.id, months);
  await repository.upsertInsights(context.database, insights, now);
}

async function writeMissingInsights(context, members, now) {
  const latestMonths = new Map(members.map(({ id, latestMonth }) => [id, latestMonth]));
  const users = await lockMembers(context, [...latestMonths.keys()]);
  const scores = await listScoresOfMembers(
    context,
    members.map(({ id, latestMonth }) => ({
      userId: id,
      sinceDate: latestMonth ? addMonths(`${latestMonth}-01`, 1) : MIN_DATE,
    })),
  );
  const scoresByUserId = new Map(members.map(({ id }) => [id, []]));
  for (const score of scores) scoresByUserId.get(score.userId).push(score);

  const insights = users.flatMap((user) =>
    buildInsights({
      user,
      results: scoresByUserId.get(user.id),
      now,
      afterMonth: latestMonths.get(user.id),
    }),
  );
  await repository.upsertInsights(context.database, insights, now);
}

/**
 * Writes, for every member, each month that has ended in their time zone since their last insight.
 * Each batch commits on its own, so an interrupted run resumes where it stopped.
 */
export async function generateInsights(context, batchSize = DEFAULT_BATCH_SIZE) {
  const now = context.clock.now();
  const month = getLastEndedMonth(now, EASTERNMOST_TIME_ZONE);
  let members = [];
  do {
    const page = { month, afterId: members.at(-1)?.id ?? MIN_UUID, limit: batchSize };
    members = await repository.listMembersMissingMonth(context.database, page);
    const dueMembers = members.filter((member) => isInsightDue(member, member.latestMonth, now));
    if (dueMembers.length > 0) {
      await runTransaction(context, (batchContext) =>
        writeMissingInsights(batchContext, dueMembers, now),
      );
    }
  } while (members.length === batchSize);
}
