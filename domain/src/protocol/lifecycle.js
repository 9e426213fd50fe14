// A member has at most one `approved` protocol and one open `draft`. Each function here and in
// reviewActions.js takes the state `{ user, approved, draft, lastApprovedVersion, now }` and
// returns the protocols to save, each with its tasks, in the order in which to save them.
import { getToday } from '../dates/index.js';
import { HEALTH_PROFILE_LISTS } from '../schemas/healthProfile.js';
import { buildProtocolBasis } from './basis.js';
import { buildDraftContent, listReviewerDecisions, listValidDecisions } from './draftContent.js';
import { generateProtocol } from './generateProtocol.js';
import { isSameJson } from './isSameJson.js';
import { getUrgencyRank } from './reviewQueue.js';
import { updateSuspensions } from './suspensions.js';

/** An approved version keeps its tasks for the member's history. A draft keeps only its id. */
export function supersedeProtocol(protocol, today) {
  const endTask = (task) => ({ ...task, endsOn: task.endsOn ?? today, suspensionReason: null });
  const content = protocol.approvedAt
    ? { tasks: protocol.tasks.map(endTask) }
    : { tasks: [], nextSteps: [] };
  return { ...protocol, ...content, status: 'superseded', basis: null };
}

/** Withdraws each approved next step that `basis` no longer calls for, and restores the others. */
function updateNextSteps(approved, basis, unitSystem) {
  const findStep = (steps, { key, urgency }) =>
    steps.find((step) => step.key === key && step.urgency === urgency);
  const { nextSteps: currentSteps } = generateProtocol(basis);
  const { nextSteps: approvedSteps } = generateProtocol(approved.basis, { unitSystem });
  return approvedSteps
    .filter((step) => findStep(currentSteps, step))
    .map((step) => findStep(approved.nextSteps, step) ?? step);
}

/** True when `basis` would change the plan, or has changed in a way that only a person can judge. */
function isOutdated(approved, basis) {
  const decisions = listReviewerDecisions(approved);
  const getPlan = (planBasis) => generateProtocol(planBasis, decisions);
  // The rules cannot evaluate free text at all, nor the profile against a reviewer's own tasks.
  const getUnevaluatedProfile = ({ healthProfile }) =>
    decisions.reviewerTasks.length > 0
      ? healthProfile
      : Object.values(HEALTH_PROFILE_LISTS).map(({ textField }) => healthProfile[textField]);
  return (
    approved.tasks.some(({ suspensionReason }) => suspensionReason) ||
    !isSameJson(getPlan(approved.basis), getPlan(basis)) ||
    !isSameJson(getUnevaluatedProfile(approved.basis), getUnevaluatedProfile(basis)) ||
    countDecisions(listValidDecisions(approved, basis)) < countDecisions(decisions)
  );
}

function countDecisions({ removedTaskKeys, reviewerTasks }) {
  return removedTaskKeys.length + reviewerTasks.length;
}

/** A replacement inherits the open draft's note and waiting time. */
function createDraft(
  { user, approved, draft, lastApprovedVersion, now },
  { id, basis, basedOnReportId },
) {
  const decisions = listValidDecisions(draft ?? approved, basis);
  const content = buildDraftContent(basis, user.unitSystem, decisions);
  return {
    ...content,
    id,
    userId: user.id,
    version: lastApprovedVersion + 1,
    basedOnReportId,
    basis,
    status: 'in_review',
    revision: 1,
    urgencyRank: getUrgencyRank(content.nextSteps[0]?.urgency),
    reviewerId: null,
    editorId: null,
    reviewNote: draft?.reviewNote ?? null,
    acknowledgedWarningKeys: [],
    createdAt: now,
    queuedAt: draft?.queuedAt ?? now,
    approvedAt: null,
  };
}

export function hasProtocolInputChanged(user, previousUser) {
  return ['sexAtBirth', 'birthDate', 'healthProfile'].some(
    (field) => !isSameJson(user[field], previousUser[field]),
  );
}

/**
 * Brings the member's protocols in line with `results` and the profile. `reportId` names a report
 * that was just confirmed, which always opens a review. `draftId` is the id for a new draft.
 */
export function reconcileProtocols(state, { results, reportId, draftId }) {
  const { user, draft, now } = state;
  const today = getToday(now, user.timeZone);
  const supersedeAll = (...protocols) =>
    protocols.filter(Boolean).map((protocol) => supersedeProtocol(protocol, today));
  if (results.length === 0) return supersedeAll(state.approved, draft);

  const basis = buildProtocolBasis(user, results, today);
  const approved = state.approved && {
    ...state.approved,
    tasks: updateSuspensions(state.approved, { basis, results, today }),
    nextSteps: updateNextSteps(state.approved, basis, user.unitSystem),
  };
  const updates = isSameJson(approved, state.approved) ? [] : [approved];
  const knownReportId = [reportId, draft?.basedOnReportId, approved?.basedOnReportId].find((id) =>
    results.some((result) => result.reportId === id),
  );

  const hasNewReport = Boolean(knownReportId) && knownReportId !== approved?.basedOnReportId;
  const hasReviewerWork = draft?.revision > 1 || Boolean(draft?.reviewNote);
  if (approved && !hasNewReport && !hasReviewerWork && !isOutdated(approved, basis)) {
    return [...updates, ...supersedeAll(draft)];
  }
  const basedOnReportId = knownReportId ?? results[0].reportId;
  if (draft?.basedOnReportId === basedOnReportId && isSameJson(draft.basis, basis)) return updates;
  const newDraft = createDraft(state, { id: draftId, basis, basedOnReportId });
  return [...updates, ...supersedeAll(draft), newDraft];
}
