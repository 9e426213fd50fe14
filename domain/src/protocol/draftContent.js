import { generateProtocol, listCandidateTasks } from './generateProtocol.js';
import { isSameJson } from './isSameJson.js';

export const findTask = (tasks, taskKey) => tasks.find(({ key }) => key === taskKey);

export function getTaskContent({ pillar, title, why, frequency, linkedMarkerCodes }) {
  return { pillar, title, why, frequency, linkedMarkerCodes };
}

function editTask(task, content) {
  if (isSameJson(task, { ...task, ...content })) return task;
  // The rule's source and evidence grade do not cover a reviewer's words.
  const isReworded = content.title !== task.title || content.why !== task.why;
  return {
    ...task,
    ...content,
    ...(task.origin === 'rule' && { origin: 'edited', ruleWhy: task.why }),
    ...(isReworded && { evidence: null, source: null }),
  };
}

/** Returns `tasks` with a reviewer's `fields` applied to `taskKey`, which is added if absent. */
export function applyTaskEdit(tasks, taskKey, fields) {
  const content = getTaskContent(fields);
  if (findTask(tasks, taskKey)) {
    return tasks.map((task) => (task.key === taskKey ? editTask(task, content) : task));
  }
  const provenance = { origin: 'added', ruleWhy: null, evidence: null, source: null };
  return [...tasks, { key: taskKey, ...content, ...provenance }];
}

/** The generated plan with reviewers' removals, edits and additions applied. */
export function buildDraftContent(basis, unitSystem, { removedTaskKeys, reviewerTasks }) {
  const { tasks, nextSteps } = generateProtocol(basis, { unitSystem, removedTaskKeys });
  return {
    removedTaskKeys,
    nextSteps,
    tasks: [
      ...tasks.map((task) => findTask(reviewerTasks, task.key) ?? task),
      ...reviewerTasks.filter(({ origin }) => origin === 'added'),
    ],
  };
}

export function listReviewerDecisions({ removedTaskKeys, tasks }) {
  return { removedTaskKeys, reviewerTasks: tasks.filter(({ origin }) => origin !== 'rule') };
}

/**
 * The decisions on `protocol` that remain valid under `basis`. A decision expires when the rule's
 * task or a linked result has changed, so that no draft quotes an outdated value.
 */
export function listValidDecisions(protocol, basis) {
  if (!protocol) return { removedTaskKeys: [], reviewerTasks: [] };
  const previousCandidates = listCandidateTasks(protocol.basis);
  const candidates = listCandidateTasks(basis);
  const isRuleUnchanged = (key) =>
    isSameJson(findTask(previousCandidates, key), findTask(candidates, key));
  const getLinkedResults = ({ results }, task) =>
    results.filter(({ markerCode }) => task.linkedMarkerCodes.includes(markerCode));

  const { removedTaskKeys, reviewerTasks } = listReviewerDecisions(protocol);
  return {
    removedTaskKeys: removedTaskKeys.filter(isRuleUnchanged),
    reviewerTasks: reviewerTasks
      .filter(
        (task) =>
          isRuleUnchanged(task.key) &&
          isSameJson(getLinkedResults(protocol.basis, task), getLinkedResults(basis, task)),
      )
      .map((task) => ({ ...task, startsOn: null, endsOn: null, suspensionReason: null })),
  };
}
