import {
  addDays,
  buildPartnerSummary,
  buildTodayProtocol,
  calculateCompletionRate,
  DEFAULT_SHARE_SETTINGS,
  getHistoryStart,
  getToday,
  selectSharedData,
} from '@seedleaf/domain';
import { getMemberToday } from '../../infrastructure/clock.js';
import { listResults } from '../markers/service.js';
import * as repository from './sharingRepository.js';

export async function getShareSettings({ database }, user) {
  return (await repository.findShareSettings(database, user.id)) ?? DEFAULT_SHARE_SETTINGS;
}

export function updateShareSettings({ database }, user, changes) {
  return repository.upsertShareSettings(database, user.id, changes);
}

function buildMemberData(context, row) {
  const { displayName, sexAtBirth, birthDate, results } = row;
  const { entries, ovulationTests, typicalCycleLength } = row;
  const { shareMarkers, shareCycle, shareProtocol } = row;
  const schedule = { version: row.version, tasks: row.taskTimings, checks: row.checks };
  const todayProtocol = buildTodayProtocol(schedule, getMemberToday(context, row));
  return {
    displayName,
    sexAtBirth,
    birthDate,
    results,
    cycleHistory: { entries, ovulationTests, typicalCycleLength },
    completionRate: calculateCompletionRate(todayProtocol),
    shareSettings: { shareMarkers, shareCycle, shareProtocol },
  };
}

async function findCoupleRows({ database, clock }, userId) {
  // The partner's time zone is not known yet, and their date can be one day behind UTC.
  const scheduleStart = getHistoryStart(addDays(getToday(clock.now(), 'UTC'), -1));
  const rows = await repository.listCoupleRows(database, userId, scheduleStart);
  return {
    selfRow: rows.find((row) => row.id === userId),
    partnerRow: rows.find((row) => row.id !== userId) ?? null,
  };
}

export async function getPartnerSummary(context, user) {
  const { selfRow, partnerRow } = await findCoupleRows(context, user.id);
  const self = buildMemberData(context, selfRow);
  const partner = partnerRow && buildMemberData(context, partnerRow);
  const { status, inviteCode, expiresAt, linkedAt } = selfRow;
  const link = { status, inviteCode, expiresAt, linkedAt };
  return buildPartnerSummary({ user, self, partner, link, now: context.clock.now() });
}

/** What `user` may see of their partner, with the full result history; null without a link. */
export async function getSharedPartnerData(context, user) {
  const { partnerRow } = await findCoupleRows(context, user.id);
  if (!partnerRow) return null;
  const partner = buildMemberData(context, partnerRow);
  const results = await listResults(context, partnerRow.id);
  return selectSharedData({ ...partner, results }, partner.shareSettings);
}
