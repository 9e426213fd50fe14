import { getHorizontalGap, getVerticalGap } from '../../layout/geometry.js';
import { getQuantile } from '../../statistics.js';
import { hasAnalyte, isExactMarker } from '../names/matchName.js';
import { isDate, isNumeric } from '../tokens/token.js';
import { hasOutcome, hasValue } from './entries.js';
import { hasMeaning, isModifier, isRangeCaption, isTestName, joinLabels } from './labels.js';

// In text heights.
const MAX_LINE_GAP = 0.9;
const MAX_ROW_GAP = 0.75;
const DEFAULT_ROW_GAP = 0.48;
const MIN_CELL_PADDING = 0.2;
const MAX_NAME_LINES = 5;

const PANEL_TITLE_PATTERN =
  /(?:panel|profile|blood count|function|studies|tests)(?: ?\([^)]{1,12}\))?$/;

const isRow = (entry) => hasOutcome(entry) || entry.tokens.some(({ role }) => role === 'previous');

function areStacked(upper, lower) {
  return (
    Boolean(upper && lower) &&
    upper.line.page === lower.line.page &&
    !lower.line.startsPanel &&
    getVerticalGap(upper.name, lower.name) < MAX_LINE_GAP &&
    getHorizontalGap(upper.name, lower.name) < 1
  );
}

/** The usual gap between the names of two rows. Lines of one table cell are closer than this. */
function measureRowGap(entries) {
  const gaps = entries.flatMap((entry, index) => {
    const next = entries[index + 1];
    return next && hasValue(entry) && hasValue(next) ? getVerticalGap(entry.name, next.name) : [];
  });
  return Math.min(getQuantile(gaps, 0.25) ?? DEFAULT_ROW_GAP, MAX_ROW_GAP);
}

/** Tests whether the lines name a marker only together: "Sex hormone binding / globulin". */
function completesName(upper, lower) {
  const { match } = joinLabels(upper, lower);
  const sharesTerm = match.terms.length < upper.match.terms.length + lower.match.terms.length;
  return (
    isExactMarker(match) &&
    (sharesTerm || (match.rule !== upper.match.rule && match.rule !== lower.match.rule))
  );
}

function isUnfinished({ name, line }) {
  const hasOpenBracket = name.text.lastIndexOf('(') > name.text.lastIndexOf(')');
  return (hasOpenBracket || /[,/-]$/.test(name.text)) && !line.cells[0].labelTokens?.at(-1).next;
}

/** A qualifier between two rows, such as "Free", belongs to the nearer one. */
function belongsToNext(upper, lower, next) {
  if (!areStacked(lower, next) || next.name.kind !== 'analyte') return false;
  const gapDifference =
    getVerticalGap(upper.name, lower.name) - getVerticalGap(lower.name, next.name);
  return Math.abs(gapDifference) > MIN_CELL_PADDING
    ? gapDifference > 0
    : completesName(lower.name, next.name);
}

/** Tests whether `lower` starts another name, however near it is to the `stack` above it. */
function startsName({ entry: upper, hasRow }, lower, next) {
  // "(L): below the range" is a legend.
  if (lower.name.text.startsWith('(')) return /^\(.{1,2}\) ?[:=]/.test(lower.name.text);
  if (!isTestName(lower.name)) return false;
  const upperTexts = upper.name.match.terms.filter(hasAnalyte).map(({ text }) => text);
  // A row repeats the analyte of the heading above it, and so does a comment below the row.
  if (lower.name.match.terms.some(({ text }) => upperTexts.includes(text))) return true;
  if (!hasRow) return PANEL_TITLE_PATTERN.test(upper.name.text);
  return (
    areStacked(lower, next) &&
    isRow(next) &&
    (next.name.text.startsWith('(') || isUnfinished(lower) || completesName(lower.name, next.name))
  );
}

/** Lines in one table cell are one name, except for a heading or method beside a complete name. */
function continuesCell(stack, lower) {
  const [upperName, lowerName] = [stack.entry.name, lower.name];
  if (isExactMarker(upperName.match) && !hasMeaning(lowerName)) return false;
  const isBloodMarker = ({ match }) => isExactMarker(match) && match.rule.condition !== 'semen';
  if (isBloodMarker(upperName) && lowerName.kind === 'analyte')
    return Boolean(joinLabels(upperName, lowerName).match.rule);
  if (isExactMarker(lowerName.match) && !stack.hasRow) {
    if (!isExactMarker(upperName.match))
      return hasMeaning(upperName) && upperName.match.unknownCount === 0;
    return Boolean(joinLabels(upperName, lowerName).match.rule);
  }
  return true;
}

function continuesName(stack, lower, next, rowGap) {
  const upper = stack.entry;
  const isUpperField =
    upper.name.kind !== 'analyte' &&
    (/: ?\S/.test(upper.name.text) || upper.line.cells[0].tokens.some(isDate));
  if (lower.name.kind === 'method' || upper.name.kind === 'method' || isUpperField) return false;
  if (isUnfinished(upper)) return true;
  if (completesName(upper.name, lower.name) && !belongsToNext(upper, lower, next)) return true;
  if (startsName(stack, lower, next)) return false;
  const [firstCell] = lower.line.cells;
  const labelsRange =
    !hasValue(lower) &&
    ((firstCell.label === lower.name && firstCell.tokens.some(isNumeric)) ||
      (isRangeCaption(lower.name) && lower.tokens.some(isNumeric)));
  if (labelsRange || [upper, lower].some(({ name }) => /^(?:caption|metadata)$/.test(name.kind)))
    return false;
  if (lower.name.text.startsWith('(') && isTestName(upper.name)) return true;
  if (getVerticalGap(upper.name, lower.name) < rowGap - MIN_CELL_PADDING)
    return continuesCell(stack, lower);

  if (isModifier(upper.name) && lower.name.kind === 'analyte')
    return hasValue(lower) && !upper.line.isHeading;
  if (hasValue(lower) || !isTestName(upper.name)) return false;
  if (lower.line.isHeading && !lower.name.text.includes(':')) return false;
  if (isModifier(lower.name)) return !belongsToNext(upper, lower, next);
  return upper.name.kind === 'unknown' && /^[a-z]{3}/.test(lower.name.printedText);
}

const isBesideName = ({ line }, name) =>
  line.cells.every((cell) => getHorizontalGap(cell, name) > 0);

function isClosedBy({ entry, lineCount }, { line }) {
  const isElsewhere = line.page !== entry.line.page || line.startsPanel || line.isHeader;
  return (
    isElsewhere || lineCount >= MAX_NAME_LINES || getVerticalGap(entry.name, line) >= MAX_LINE_GAP
  );
}

/** Moves the rest of each wrapped name to the entry on which it starts. */
export function joinWrappedNames(entries) {
  const rowGap = measureRowGap(entries.filter(({ name }) => isTestName(name)));
  let stack = null;
  const absorbEntry = (entry) => {
    stack.hasRow ||= isRow(entry);
    Object.assign(entry, { name: null, continuesName: true });
  };
  entries.forEach((entry, index) => {
    if (stack && isClosedBy(stack, entry)) stack = null;
    if (stack && entry.name?.kind !== 'analyte' && isBesideName(entry, stack.entry.name)) {
      // A value centred beside a name of two lines is on a line of its own.
      if (isRow(entry) && getVerticalGap(stack.entry.name, entry.line) < 0) absorbEntry(entry);
      if (!hasValue(entry)) return;
    }
    if (!entry.name) return;
    const next = entries.slice(index + 1, index + 3).find(({ name }) => name);
    const canJoin = areStacked(stack?.entry, entry) && !(stack.hasRow && isRow(entry));
    if (canJoin && continuesName(stack, entry, next, rowGap)) {
      if (isRow(entry) && isModifier(entry.name)) stack.entry.heading = stack.entry.name;
      stack.entry.name = joinLabels(stack.entry.name, entry.name);
      stack.lineCount += 1;
      absorbEntry(entry);
    } else {
      stack = { entry, hasRow: isRow(entry), lineCount: 1 };
    }
  });
}
