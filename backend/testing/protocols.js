// API calls for the protocol lifecycle. They work on the clients of both servers.
import { randomUUID } from 'node:crypto';
import { expectSuccess } from './apiClient.js';
import { saveResults } from './results.js';

export const getTodayProtocol = (member) => expectSuccess(member.get('/protocol/today'));

export async function listQueueItems(reviewer) {
  return (await expectSuccess(reviewer.get('/review/queue?limit=100'))).items;
}

/** The open draft that `report` prompted, with its `url`, or undefined. */
export async function findDraft(reviewer, report) {
  const items = await listQueueItems(reviewer);
  const item = items.find(({ basedOnReportId }) => basedOnReportId === report.id);
  if (!item) return undefined;
  const url = `/review/protocols/${item.id}`;
  return { ...(await expectSuccess(reviewer.get(url))), url, report };
}

/** Saves `values` as `saveResults` does, and returns the draft that they prompt. */
export async function openDraft({ member, reviewer }, values, collectedOn = '2025-12-14') {
  const [{ reportId }] = Object.values(await saveResults(member, collectedOn, values));
  return findDraft(reviewer, { id: reportId });
}

/** Returns the member's `GET /protocol/today` body, with the `report` behind it. */
export async function approvePlan(clients, values, collectedOn) {
  const { url, report } = await openDraft(clients, values, collectedOn);
  await expectSuccess(clients.reviewer.post(`${url}/approve`, {}));
  return { ...(await getTodayProtocol(clients.member)), report };
}

export const findTask = ({ tasks }, taskKey) => tasks.find(({ key }) => key === taskKey);

/** A `PUT /task-checks` body that checks `taskKey` on the date of `plan`. */
export function createCheck(plan, taskKey, fields) {
  const taskId = findTask(plan, taskKey).id;
  return { id: randomUUID(), taskId, date: plan.date, done: true, ...fields };
}
