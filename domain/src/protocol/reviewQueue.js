import { getAge, getToday } from '../dates/index.js';

// A routine referral does not move an item ahead. results.urgency_rank uses the same ranks.
const URGENCIES_BY_RANK = ['urgent', 'prompt'];

export function getUrgencyRank(urgency) {
  return URGENCIES_BY_RANK.includes(urgency)
    ? URGENCIES_BY_RANK.indexOf(urgency)
    : URGENCIES_BY_RANK.length;
}

/**
 * `rows` are sorted by urgencyRank, queuedAt and id, and begin after the requested cursor. A row
 * beyond `limit` shows that another page follows.
 */
export function buildQueuePage({ rows, limit, totalCount, now }) {
  const lastRow = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit).map((row) => ({
      kind: row.kind,
      id: row.id,
      urgency: URGENCIES_BY_RANK[row.urgencyRank] ?? null,
      queuedAt: row.queuedAt.toISOString(),
      age: getAge(row.birthDate, getToday(now, row.timeZone)),
      sexAtBirth: row.sexAtBirth,
      version: row.version ?? null,
      status: row.status ?? null,
      basedOnReportId: row.basedOnReportId ?? null,
      markerCode: row.markerCode ?? null,
    })),
    nextCursor: lastRow && [lastRow.urgencyRank, lastRow.queuedAt.getTime(), lastRow.id].join('_'),
    totalCount,
  };
}
