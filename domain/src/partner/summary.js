import { arePredictionsPaused, predictFromHistory } from '../cycle/index.js';
import { buildRings, getLatestResults } from '../markers/index.js';
import { isInviteExpired } from './invites.js';
import { selectSharedData } from './sharedData.js';

function buildCycleSummary(cycleHistory, isPaused) {
  return {
    entries: cycleHistory.entries.map(({ periodStart, periodEnd }) => ({ periodStart, periodEnd })),
    prediction: isPaused ? null : predictFromHistory(cycleHistory),
  };
}

function buildMemberSummary(visibleData, shareSettings, { isPaused = false } = {}) {
  const { displayName, sexAtBirth, results, cycleHistory, completionRate } = visibleData;
  const latestResults = results && getLatestResults(results);
  const hasCycle = sexAtBirth === 'female' && cycleHistory !== null;
  return {
    displayName,
    sexAtBirth,
    shareSettings,
    rings: latestResults && buildRings(latestResults, sexAtBirth),
    markers:
      latestResults && latestResults.map(({ markerCode, status }) => ({ markerCode, status })),
    cycle: hasCycle ? buildCycleSummary(cycleHistory, isPaused) : null,
    completionRate,
  };
}

/**
 * The body of `GET /partner/summary`. `self` and `partner` (null without an active link) hold each
 * member's unfiltered data and `shareSettings`; `link` is the user's pending or active link, if any.
 */
export function buildPartnerSummary({ user, self, partner, link, now }) {
  const hasInvite = link?.status === 'pending' && !isInviteExpired(link, now);
  return {
    self: buildMemberSummary(self, self.shareSettings, { isPaused: arePredictionsPaused(user) }),
    partner:
      partner &&
      buildMemberSummary(selectSharedData(partner, partner.shareSettings), partner.shareSettings),
    linkedAt: link?.linkedAt ?? null,
    invite: hasInvite ? { inviteCode: link.inviteCode, expiresAt: link.expiresAt } : null,
  };
}
