import { buildPartnerSummary, DEFAULT_SHARE_SETTINGS, selectSharedData } from '@seedleaf/domain';
import { listResults } from '../markers/service.js';
import { getCompletionRate } from '../protocol/service.js';
import * as repository from './sharingRepository.js';

export async function getShareSettings({ database }, user) {
  return (await repository.findShareSettings(database, user.id)) ?? DEFAULT_SHARE_SETTINGS;
}

export function updateShareSettings({ database }, user, changes) {
  return repository.upsertShareSettings(database, user.id, changes);
}

async function loadMemberData(context, row) {
  const { displayName, sexAtBirth, birthDate, results } = row;
  const { entries, ovulationTests, typicalCycleLength } = row;
  const { shareMarkers, shareCycle, shareProtocol } = row;
  return {
    displayName,
    sexAtBirth,
    birthDate,
    results,
    cycleHistory: { entries, ovulationTests, typicalCycleLength },
    completionRate: await getCompletionRate(context, row),
    shareSettings: { shareMarkers, shareCycle, shareProtocol },
  };
}

async function findCoupleRows({ database }, userId) {
  const rows = await repository.listCoupleRows(database, userId);
  return {
    selfRow: rows.find((row) => row.id === userId),
    partnerRow: rows.find((row) => row.id !== userId) ?? null,
  };
}

export async function getPartnerSummary(context, user) {
  const { selfRow, partnerRow } = await findCoupleRows(context, user.id);
  const [self, partner] = await Promise.all([
    loadMemberData(context, selfRow),
    partnerRow && loadMemberData(context, partnerRow),
  ]);
  const { status, inviteCode, expiresAt, linkedAt } = selfRow;
  const link = { status, inviteCode, expiresAt, linkedAt };
  return buildPartnerSummary({ user, self, partner, link, now: context.clock.now() });
}

/** What `user` may see of their partner, with the full result history; null without a link. */
export async function getSharedPartnerData(context, user) {
  const { partnerRow } = await findCoupleRows(context, user.id);
  if (!partnerRow) return null;
  const partner = await loadMemberData(context, partnerRow);
  const results = await listResults(context, partnerRow.id);
  return selectSharedData({ ...partner, results }, partner.shareSettings);
}
