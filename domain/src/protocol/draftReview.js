import { findTask, getTaskContent } from './draftContent.js';
import { listCandidateTasks } from './generateProtocol.js';
import { isSameJson } from './isSameJson.js';
import { listSafetyWarnings } from './safety/safetyWarnings.js';

function compareWithApproved(task, approved) {
  const approvedTask = approved && findTask(approved.tasks, task.key);
  if (!approvedTask) return { change: approved ? 'added' : null, approvedContent: null };
  const approvedContent = getTaskContent(approvedTask);
  return isSameJson(approvedContent, getTaskContent(task))
    ? { change: null, approvedContent: null }
    : { change: 'changed', approvedContent };
}

/** What a reviewer sees of `draft`. It does not identify the member. */
export function buildDraftReview({ draft, approved }, results) {
  return {
    id: draft.id,
    version: draft.version,
    revision: draft.revision,
    status: draft.status,
    reviewNote: draft.reviewNote,
    queuedAt: draft.queuedAt.toISOString(),
    basis: draft.basis,
    results: results.filter(({ markerCode }) => markerCode !== null),
    approvedVersion: approved?.version ?? null,
    tasks: draft.tasks.map((task) => ({
      key: task.key,
      ...getTaskContent(task),
      evidence: task.evidence,
      source: task.source,
      origin: task.origin,
      ruleWhy: task.ruleWhy,
      ...compareWithApproved(task, approved),
    })),
    droppedTasks: (approved?.tasks ?? [])
      .filter(({ key }) => !findTask(draft.tasks, key))
      .map(({ key, title, suspensionReason }) => ({ key, title, suspensionReason })),
    removedTasks: listCandidateTasks(draft.basis)
      .filter(({ key }) => draft.removedTaskKeys.includes(key))
      .map(({ key, title }) => ({ key, title })),
    nextSteps: draft.nextSteps,
    warnings: listSafetyWarnings(draft.tasks, draft.basis),
  };
}
