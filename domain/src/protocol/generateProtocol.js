import { sortByUrgency } from '../markers/index.js';
import { PILLARS } from '../schemas/protocol.js';
import { createFacts } from './facts.js';
import { FOOD_RULES } from './rules/foodRules.js';
import { LIFESTYLE_RULES } from './rules/lifestyleRules.js';
import { MOVEMENT_RULES } from './rules/movementRules.js';
import { PROFILE_STEP_RULES } from './rules/profileStepRules.js';
import { REFERRAL_RULES, URGENT_ADVICE } from './rules/referralRules.js';
import { SUPPLEMENT_RULES } from './rules/supplementRules.js';
import { listTaskContraindications } from './safety/taskAnalysis.js';

/**
 * A task rule has these fields:
 * - `key`: names the task across versions. Rules that share a key exclude each other.
 * - `findMarkers(facts)`: the markers to link. The why opens with the first one's result.
 * - `appliesTo(facts)`: by default, whether `findMarkers` finds any; without either, always.
 * - `priority`: a number or a function of the facts. The highest fill the plan.
 * - `why(facts)`: sentences, of which false ones are dropped.
 */
const RULES_BY_PILLAR = {
  food: FOOD_RULES,
  supplements: SUPPLEMENT_RULES,
  movement: MOVEMENT_RULES,
  lifestyle: LIFESTYLE_RULES,
};

const TASK_LIMITS = { daily: 8, weekly: 3 };

const joinSentences = (sentences) => sentences.filter(Boolean).join(' ');

function applyRule(rule, pillar, facts) {
  const linkedMarkerCodes = rule.findMarkers?.(facts) ?? [];
  const isTriggered =
    rule.appliesTo?.(facts) ?? (!rule.findMarkers || linkedMarkerCodes.length > 0);
  if (!isTriggered) return [];
  const resultSentences = linkedMarkerCodes.slice(0, 1).map(facts.describeResult);
  const task = {
    key: rule.key,
    pillar,
    title: rule.title,
    why: joinSentences([...resultSentences, ...rule.why(facts)]),
    frequency: rule.frequency,
    linkedMarkerCodes,
    evidence: rule.evidence,
    source: rule.source,
    origin: 'rule',
    ruleWhy: null,
  };
  if (listTaskContraindications(task, facts).length > 0) return [];
  const priority = typeof rule.priority === 'function' ? rule.priority(facts) : rule.priority;
  return [{ task, priority }];
}

/** Every task that is triggered and not contraindicated, highest priority first. */
export function listCandidateTasks(basis, unitSystem) {
  const facts = createFacts(basis, unitSystem);
  return PILLARS.flatMap((pillar) =>
    RULES_BY_PILLAR[pillar].flatMap((rule) => applyRule(rule, pillar, facts)),
  )
    .sort((first, second) => second.priority - first.priority)
    .map(({ task }) => task);
}

/** Takes the first candidate of each pillar, then the rest in order up to `TASK_LIMITS`. */
function selectTasks(candidates) {
  const tasks = PILLARS.flatMap(
    (pillar) => candidates.find((task) => task.pillar === pillar) ?? [],
  );
  for (const candidate of candidates) {
    const taskCount = tasks.filter(({ frequency }) => frequency === candidate.frequency).length;
    if (taskCount < TASK_LIMITS[candidate.frequency] && !tasks.includes(candidate)) {
      tasks.push(candidate);
    }
  }
  return PILLARS.flatMap((pillar) => tasks.filter((task) => task.pillar === pillar));
}

function applyReferralRule({ key, markerCodes, title, advice, getCaution, source }, facts) {
  const linkedMarkerCodes = markerCodes.filter(facts.needsClinician);
  if (linkedMarkerCodes.length === 0) return [];
  const urgency = sortByUrgency(linkedMarkerCodes.map(facts.getResult))[0].urgency ?? 'routine';
  const why = joinSentences([
    ...linkedMarkerCodes.map(facts.describeResult),
    urgency === 'urgent' ? URGENT_ADVICE : advice,
    getCaution?.(facts),
  ]);
  return [{ key, title, why, urgency, linkedMarkerCodes, source }];
}

function listNextSteps(facts) {
  const referralSteps = REFERRAL_RULES.flatMap((rule) => applyReferralRule(rule, facts));
  const profileSteps = PROFILE_STEP_RULES.filter((rule) => rule.appliesTo(facts)).map((rule) => ({
    key: rule.key,
    title: rule.title,
    why: joinSentences(rule.why(facts)),
    urgency: rule.urgency ?? null,
    linkedMarkerCodes: [],
    source: rule.source,
  }));
  return sortByUrgency([...referralSteps, ...profileSteps]);
}

/** Returns `{ tasks, nextSteps }` for `basis`, quoting results in `unitSystem`. */
export function generateProtocol(basis, { unitSystem, removedTaskKeys = [] } = {}) {
  const candidates = listCandidateTasks(basis, unitSystem);
  return {
    tasks: selectTasks(candidates.filter(({ key }) => !removedTaskKeys.includes(key))),
    nextSteps: listNextSteps(createFacts(basis, unitSystem)),
  };
}
