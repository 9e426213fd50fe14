import { findTask } from './draftContent.js';
import { createFacts } from './facts.js';
import { listCandidateTasks } from './generateProtocol.js';
import { listTaskContraindications } from './safety/taskAnalysis.js';

const RETRACTION_REASON = 'The result behind this supplement was corrected or deleted.';

/** The markers whose value in `approvedBasis` has since been corrected or deleted. */
function listRetractedMarkerCodes(approvedBasis, results) {
  const isSameValue = (first, second) =>
    ['markerCode', 'valueCanonical', 'comparator'].every((field) => first[field] === second[field]);
  return approvedBasis.results
    .filter((approvedResult) => !results.some((result) => isSameValue(result, approvedResult)))
    .map(({ markerCode }) => markerCode);
}

/** True when the rules give `task` the same title, and so the same dose, under both bases. */
function isStillIndicated({ key }, approvedBasis, basis) {
  const findTitle = (ruleBasis) => findTask(listCandidateTasks(ruleBasis), key)?.title;
  const title = findTitle(basis);
  return title !== undefined && title === findTitle(approvedBasis);
}

/**
 * Suspends each task of `approved` that `basis` contraindicates, and each supplement that rested on
 * a retracted value. Resumes a task once neither holds.
 */
export function updateSuspensions(approved, { basis, results, today }) {
  const facts = createFacts(basis);
  const retractedCodes = listRetractedMarkerCodes(approved.basis, results);

  function findSuspensionReason(task) {
    const contraindication = listTaskContraindications(task, facts).find(
      ({ key }) => !approved.acknowledgedWarningKeys.includes(key),
    );
    if (contraindication) return contraindication.reason;
    const isUnsupported =
      task.pillar === 'supplements' &&
      task.linkedMarkerCodes.some((markerCode) => retractedCodes.includes(markerCode)) &&
      !isStillIndicated(task, approved.basis, basis);
    return isUnsupported ? RETRACTION_REASON : null;
  }

  return approved.tasks.map((task) => {
    const suspensionReason = findSuspensionReason(task);
    return { ...task, suspensionReason, endsOn: suspensionReason && (task.endsOn ?? today) };
  });
}
