import { getCenterY, getHorizontalGap, getVerticalGap } from '../../layout/geometry.js';
import { isNumeric } from '../tokens/tokenize.js';
import { hasValue, isModifier, joinLabels } from './entries.js';
import { isTestName } from './labels.js';

const MAX_LINE_GAP = 0.9;

const getDistance = (upper, lower) => getCenterY(lower.line) - getCenterY(upper.line);

function areStacked(upper, lower) {
  return (
    Boolean(upper && lower) &&
    upper.line.page === lower.line.page &&
    !lower.line.startsPanel &&
    getVerticalGap(upper.name, lower.name) < MAX_LINE_GAP &&
    getHorizontalGap(upper.name, lower.name) < 1
  );
}

const hasOpenBracket = (text) => text.lastIndexOf('(') > text.lastIndexOf(')');

/** Tests whether a vocabulary term spans the line break: "Sex hormone binding / globulin". */
function sharesTerm(upper, lower) {
  const { match } = joinLabels(upper, lower);
  const separateCount = upper.match.terms.length + lower.match.terms.length;
  return (
    Boolean(match.rule) && match.unbracketedUnknownCount === 0 && match.terms.length < separateCount
  );
}

function continuesName(upper, lower, next) {
  if (lower.name.kind === 'method' || upper.name.kind === 'method') return false;
  if (sharesTerm(upper.name, lower.name)) return true;
  const isUnfinished = /[,/-]$/.test(upper.name.text) || hasOpenBracket(upper.name.text);
  if (isUnfinished && !upper.tokens.some((token) => token.cell === upper.nameTokens[0]?.cell))
    return true;
  if (hasValue(lower)) {
    return lower.name.kind === 'analyte' && isModifier(upper.name) && !upper.line.isHeading;
  }
  if (!isTestName(upper.name) || lower.name.kind === 'caption') return false;
  if (lower.name.text.startsWith('(')) return true;
  if (lower.line.isHeading && !lower.name.text.includes(':')) return false;
  if (lower.name.kind !== 'qualifier')
    return upper.name.kind === 'unknown' && /^[a-z]{3}/.test(lower.name.printedText);
  if (!isModifier(lower.name) || lower.line.cells[0].tokens.some(isNumeric)) return false;
  // A qualifier between two rows belongs to the nearer one.
  const belongsToNext =
    areStacked(lower, next) &&
    next.name.kind === 'analyte' &&
    (getDistance(lower, next) < 0.9 * getDistance(upper, lower) ||
      sharesTerm(lower.name, next.name));
  return !belongsToNext;
}

/** Moves the rest of each wrapped name to the entry on which it starts. */
export function joinWrappedNames(entries) {
  const namedEntries = entries.filter((entry) => entry.name);
  let [first, hasFirstValue] = [null, false];
  namedEntries.forEach((entry, index) => {
    const canJoin = areStacked(first, entry) && !(hasFirstValue && hasValue(entry));
    if (canJoin && continuesName(first, entry, namedEntries[index + 1])) {
      first.name = joinLabels(first.name, entry.name);
      first.isWrapped = true;
      hasFirstValue ||= hasValue(entry);
      Object.assign(entry, { name: null, continuesName: true });
    } else if (!first || entry.name.left < first.name.right || isTestName(entry.name)) {
      [first, hasFirstValue] = [entry, hasValue(entry)];
    }
  });
}
