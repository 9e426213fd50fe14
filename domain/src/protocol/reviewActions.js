import { getToday } from '../dates/index.js';
import { createNotFoundError, DomainError } from '../errors.js';
import { uuidSchema } from '../schemas/common.js';
import {
  draftApprovalSchema,
  draftRejectionSchema,
  draftRevisionSchema,
  draftTaskEditSchema,
  draftTaskReferenceSchema,
} from '../schemas/review.js';
import { applyTaskEdit, buildDraftContent, findTask } from './draftContent.js';
import { listCandidateTasks } from './generateProtocol.js';
import { supersedeProtocol } from './lifecycle.js';
import { listSafetyWarnings } from './safety/safetyWarnings.js';

const MAX_TASK_COUNT = 20;

const createConflictError = (code, message) => new DomainError(code, message, { status: 409 });

function assertInReview(draft) {
  if (draft.status === 'in_review') return;
  throw createConflictError('draft_decided', 'This draft was rejected. Regenerate it first.');
}

function assertCurrent(draft, { protocolId, reviewerId, revision }) {
  if (draft?.id !== protocolId) {
    throw createConflictError(
      'draft_closed',
      'This draft has already been decided, or replaced after a change to the member’s data.',
    );
  }
  // Without a revision, only the last editor can be known to have seen the edits.
  const isCurrent =
    revision === undefined
      ? (draft.editorId ?? reviewerId) === reviewerId
      : revision === draft.revision;
  if (!isCurrent) {
    throw createConflictError(
      'draft_stale',
      'This draft was changed after you opened it. Please read it again.',
    );
  }
}

function approveDraft({ user, approved, draft, now }, { reviewerId, acknowledgedWarningKeys }) {
  assertInReview(draft);
  if (draft.tasks.length === 0) {
    throw new DomainError('empty_plan', 'A plan needs at least one task.');
  }
  const warnings = listSafetyWarnings(draft.tasks, draft.basis);
  const unseenWarning = warnings.find(({ key }) => !acknowledgedWarningKeys.includes(key));
  if (unseenWarning) {
    const message = `Resolve or acknowledge this safety warning first: ${unseenWarning.message}`;
    throw new DomainError('safety_warning', message, { field: 'acknowledgedWarningKeys' });
  }
  const today = getToday(now, user.timeZone);
  return [
    ...(approved ? [supersedeProtocol(approved, today)] : []),
    {
      ...draft,
      status: 'approved',
      reviewerId,
      approvedAt: now,
      acknowledgedWarningKeys: warnings.map(({ key }) => key),
      tasks: draft.tasks.map((task) => ({ ...task, startsOn: today })),
    },
  ];
}

function rejectDraft({ draft }, { reviewerId, note }) {
  assertInReview(draft);
  return [{ ...draft, status: 'draft', reviewerId, reviewNote: note }];
}

/** Restores the rules' wording. Removed tasks stay out, and added ones stay in. */
function regenerateDraft({ user, draft }) {
  const content = buildDraftContent(draft.basis, user.unitSystem, {
    removedTaskKeys: draft.removedTaskKeys,
    reviewerTasks: draft.tasks.filter(({ origin }) => origin === 'added'),
  });
  return [{ ...draft, ...content, status: 'in_review' }];
}

function saveTask({ draft }, { reviewerId, taskKey, ...fields }) {
  if (!findTask(draft.tasks, taskKey)) {
    // An added task may not take a rule's key, which a later version could generate.
    if (!uuidSchema.safeParse(taskKey).success) throw createNotFoundError('task');
    if (draft.tasks.length >= MAX_TASK_COUNT) {
      throw new DomainError('too_many_tasks', `A plan can have at most ${MAX_TASK_COUNT} tasks.`);
    }
  }
  return [{ ...draft, tasks: applyTaskEdit(draft.tasks, taskKey, fields), editorId: reviewerId }];
}

function removeTask({ draft }, { reviewerId, taskKey }) {
  const removedTask = findTask(draft.tasks, taskKey);
  if (!removedTask) throw createNotFoundError('task');
  const tasks = draft.tasks.filter((task) => task !== removedTask);
  const removedTaskKeys = draft.removedTaskKeys.concat(
    removedTask.origin === 'added' ? [] : taskKey,
  );
  return [{ ...draft, tasks, removedTaskKeys, editorId: reviewerId }];
}

function restoreTask({ user, draft }, { reviewerId, taskKey }) {
  if (!draft.removedTaskKeys.includes(taskKey)) throw createNotFoundError('task');
  const task = findTask(listCandidateTasks(draft.basis, user.unitSystem), taskKey);
  const removedTaskKeys = draft.removedTaskKeys.filter((key) => key !== taskKey);
  return [{ ...draft, tasks: [...draft.tasks, task], removedTaskKeys, editorId: reviewerId }];
}

/** What a reviewer can do to a draft, by the last segment of `POST /review/protocols/:id/...`. */
export const REVIEW_ACTIONS = {
  approve: {
    apply: approveDraft,
    bodySchema: draftApprovalSchema,
    staffAction: 'protocol_approved',
  },
  reject: {
    apply: rejectDraft,
    bodySchema: draftRejectionSchema,
    staffAction: 'protocol_rejected',
  },
  regenerate: {
    apply: regenerateDraft,
    bodySchema: draftRevisionSchema,
    staffAction: 'protocol_edited',
  },
  'save-task': { apply: saveTask, bodySchema: draftTaskEditSchema, staffAction: 'protocol_edited' },
  'remove-task': {
    apply: removeTask,
    bodySchema: draftTaskReferenceSchema,
    staffAction: 'protocol_edited',
  },
  'restore-task': {
    apply: restoreTask,
    bodySchema: draftTaskReferenceSchema,
    staffAction: 'protocol_edited',
  },
};

/**
 * `input` is the parsed body plus `protocolId` and `reviewerId`. Returns the `protocols` to save,
 * the `draft` if it is still open, and the `staffAction` to record.
 */
export function applyReviewAction(state, actionName, input) {
  assertCurrent(state.draft, input);
  const { apply, staffAction } = REVIEW_ACTIONS[actionName];
  const revision = state.draft.revision + 1;
  const protocols = apply({ ...state, draft: { ...state.draft, revision } }, input);
  return { protocols, draft: protocols.find(({ approvedAt }) => !approvedAt), staffAction };
}
