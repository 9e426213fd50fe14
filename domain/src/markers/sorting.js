import { URGENCY_LEVELS } from './constants.js';

/** A stably sorted copy of `items`, most urgent first. A result's urgency is its referral's. */
export function sortByUrgency(items) {
  const getIndex = ({ urgency, referral }) => URGENCY_LEVELS.indexOf(urgency ?? referral?.urgency);
  return [...items].sort((first, second) => getIndex(second) - getIndex(first));
}

/** A stably sorted copy of `results` that starts with those whose status is attention. */
export function sortAttentionFirst(results) {
  const getRank = ({ status }) => (status === 'attention' ? 0 : 1);
  return [...results].sort((first, second) => getRank(first) - getRank(second));
}
