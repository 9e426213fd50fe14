// Doses and foods are read from the words that the member will see. A separate structured dose
// could disagree with those words after an edit.
import { findFoods, listContraindications } from './contraindications.js';
import { parseDoses } from './nutrients.js';

const SUPPLEMENT_WORDS = /\b(take|supplements?|tablets?|capsules?|pills?|drops)\b/i;
const SENTENCE_SEPARATOR = /[.!?](?:\s+|$)/;

/**
 * The title and every sentence of the why that a reviewer wrote. A rule's own sentences are left
 * out because their cautions name the very things that must not be advised.
 */
export function getInstructionText({ origin, title, why, ruleWhy }) {
  if (origin === 'rule') return title;
  const ruleSentences = ruleWhy?.split(SENTENCE_SEPARATOR) ?? [];
  const sentences = why.split(SENTENCE_SEPARATOR).filter((text) => !ruleSentences.includes(text));
  return [title, ...sentences].join('\n');
}

/** `parseDoses` of a task, without nutrients that it names only as part of food. */
export function getTaskDoses(task) {
  const text = getInstructionText(task);
  const isSupplement = task.pillar === 'supplements' || SUPPLEMENT_WORDS.test(text);
  return Object.fromEntries(
    Object.entries(parseDoses(text)).filter(([, amount]) => isSupplement || amount > 0),
  );
}

/**
 * Returns `{ key, reason }` for each contraindication of `task`. The key includes the values behind
 * it, so a reviewer's acknowledgement does not extend to a later result.
 */
export function listTaskContraindications(task, facts) {
  const nutrients = Object.keys(getTaskDoses(task));
  const substances = [...nutrients, ...findFoods(`${task.title} ${task.why}`)];
  if (task.pillar === 'supplements' && nutrients.length === 0)
    substances.push('unknown_supplement');
  return listContraindications(facts, substances).map(({ code, markerCodes = [], reason }) => {
    const values = markerCodes.map((markerCode) => facts.getResult(markerCode)?.valueCanonical);
    return { key: [code, task.key, ...values].join(':'), reason };
  });
}
