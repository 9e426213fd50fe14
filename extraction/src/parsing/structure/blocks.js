import {
  getHeightRatio,
  getHorizontalGap,
  getVerticalGap,
  isLeftAligned,
} from '../../layout/geometry.js';
import { isExactMarker } from '../names/matchName.js';
import { getPrintedText, isNumeric, isUnit } from '../tokens/token.js';
import { resolveUnit } from '../tokens/units.js';
import { hasOutcome, hasValue } from './entries.js';
import { isModifier, isTestName, joinLabels } from './labels.js';

const MAX_ENTRIES_PER_BLOCK = 24;
const MAX_LINES_TO_VALUE = 3;
const MAX_ROWS_UNDER_PARENT = 6;
const MAX_SUBTITLE_HEIGHT_RATIO = 0.92;
const MAX_CARD_NAME_HEIGHT_RATIO = 0.87;
// In text heights.
const MAX_LINE_GAP = 4;
const MAX_CARD_LINE_GAP = 7;
const MAX_TILE_LINE_GAP = 1.5;

const RANGE_TITLE_PATTERN =
  /\b(?:ranges?\b|referen|expected|norm(?:al)? ?(?:values|werte|bereich))/;

const needsValue = (block) => Boolean(block) && !block.entries.some(hasOutcome);
const hasRange = ({ tokens, values }) => tokens.filter(isNumeric).length > values.length;
const hasUnit = (entry) => entry.tokens.some(isUnit);

const hasUnitOf = (entry, markerCode) =>
  entry.tokens.some(
    (token) => isUnit(token) && resolveUnit(markerCode, getPrintedText(token), true).isKnown,
  );

/** Finds the line that holds the value of the name on `entry`. */
function findValueEntry(entry, followingEntries) {
  if (hasValue(entry)) return entry;
  const next = followingEntries.find((other) => hasValue(other) || isTestName(other.name));
  return next && !isTestName(next.name) && !isModifier(next.name) ? next : undefined;
}

/** A row whose result is a word, or was not read, keeps its range from the test above it. */
function isRowWithoutValue({ line, tokens, hasNoResult }, block) {
  if (hasNoResult) return line.cells.length > 1;
  const isOwnRange = (token) =>
    isNumeric(token) && !token.captionTokens.some(({ cell }) => cell.label?.kind === 'caption');
  return (
    line.cells.length > 2 &&
    !needsValue(block) &&
    tokens.some(isOwnRange) &&
    Boolean(block) &&
    isLeftAligned(line, block.entries[0].line)
  );
}

/**
 * Classifies a name outside the vocabulary as a new 'test', as 'text' within `block`, or as an
 * 'interruption': probably a subtitle or method between the block's name and its value.
 */
function classifyUnknownName(entry, followingEntries, block) {
  if (block && /^\(.*\)$/.test(entry.name.text)) return 'text';
  const valueEntry = findValueEntry(entry, followingEntries);
  if (!valueEntry) return isRowWithoutValue(entry, block) ? 'test' : 'text';
  const hasOwnValue = valueEntry === entry;
  if (!needsValue(block)) {
    // A citation or a median in the comment under a table's row is not divided into columns.
    const isUnderRow = block?.entries.find(hasOutcome).line.cells.length > 2;
    if (isUnderRow && hasOwnValue && entry.line.cells.length === 1 && !hasUnit(entry))
      return 'text';
    const isCard =
      valueEntry.tokens.length === 1 &&
      getHeightRatio(entry.line, valueEntry.line) < MAX_CARD_NAME_HEIGHT_RATIO;
    const isMeasured =
      hasOwnValue ||
      isCard ||
      valueEntry.continuesName ||
      [entry, ...followingEntries].some(hasUnit);
    return isMeasured ? 'test' : 'text';
  }

  const { rule } = block.name.match;
  const isSubtitle =
    !hasOwnValue && getHeightRatio(entry.name, block.entries[0].line) <= MAX_SUBTITLE_HEIGHT_RATIO;
  if (!rule) return isSubtitle ? 'text' : 'test';
  // On a dial, the unit stands under the value.
  const unitEntry = hasUnit(valueEntry) ? valueEntry : followingEntries.find(hasUnit);
  const unitEntries = [
    ...block.entries,
    unitEntry && !hasValue(unitEntry) ? unitEntry : valueEntry,
  ];
  if (!unitEntries.some((other) => hasUnitOf(other, rule.markerCode))) return 'test';
  if (isSubtitle) return 'text';
  const isUnderHeading = rule.condition === 'semen' || getVerticalGap(block.name, entry.name) > 1;
  // Text after the value is more probably the caption of a range than a name.
  const precedesValue = entry.values.some((token) => token.left > entry.name.left);
  return precedesValue && isUnderHeading ? 'test' : 'interruption';
}

/** Tests for a card's subtitle or status, in small print above or beside the ticks of its bar. */
function isCardDetail(entry, [nextEntry], block) {
  const tickEntry = hasValue(entry) ? entry : nextEntry;
  if (entry.line.isInTable || isExactMarker(entry.name.match) || !tickEntry) return false;
  const isSmall = (tick) =>
    getHeightRatio(tick, block.entries[0].line.cells[0]) <= MAX_CARD_NAME_HEIGHT_RATIO;
  return tickEntry.values.length > 1 && !hasUnit(tickEntry) && tickEntry.values.every(isSmall);
}

/** Tests for "Expected values for FSH" or "Interpretive ranges" under the result of `block`. */
function isRangeTitle({ name, line, hasNoResult }, block) {
  if (!block || !isTestName(name) || hasNoResult || line.tokens.some(isNumeric)) return false;
  const { rule } = block.name.match;
  const namesOtherTest = name.kind === 'analyte' && (!rule || name.match.rule !== rule);
  return RANGE_TITLE_PATTERN.test(name.text) && !namesOtherTest && !needsValue(block);
}

function classifyEntry(entry, followingEntries, block) {
  const { name } = entry;
  if (block && isTestName(name) && isCardDetail(entry, followingEntries, block)) return 'text';
  if (name?.kind === 'analyte') return 'test';
  if (name?.kind === 'unknown') return classifyUnknownName(entry, followingEntries, block);
  const isGrade = name?.kind === 'qualifier' && /^(?:grad|typ|tipo|who)/.test(name.text);
  // On a card, "Normal" beside the value is its status.
  const isStatus = name?.text === 'normal' && block && !block.name.match.tags.has('morphology');
  return hasValue(entry) && (isModifier(name) || isGrade) && !isStatus ? 'test' : 'text';
}

function continuesBlock(block, { line }) {
  const lastLine = block.entries.at(-1).line;
  if (line.startsPanel || block.entries.length >= MAX_ENTRIES_PER_BLOCK) return false;
  // A chart may separate the name on a card from its value, and the value from its range.
  const isOpenCard = !hasOutcome(block.entries[0]) && !block.entries.some(hasRange);
  const maxGap = needsValue(block) || isOpenCard ? MAX_CARD_LINE_GAP : MAX_LINE_GAP;
  return (
    line.page === lastLine.page &&
    line.bottom > lastLine.top &&
    getVerticalGap(lastLine, line) < maxGap
  );
}

function endsWithHeading({ entries }) {
  const { name, line } = entries.at(-1);
  return name?.kind === 'unknown' && line.tokens.length === line.cells[0].labelTokens?.length;
}

/** Completes "Total" or "Normal" with the heading above it, such as "Testosterone". */
function inheritNames(blocks) {
  let [parent, childCount] = [null, 0];
  for (const block of blocks) {
    childCount += 1;
    const heading = needsValue(block) ? block.name : block.entries[0].heading;
    if (heading?.kind === 'analyte') [parent, childCount] = [heading, 0];
    const maxChildCount = block.name.match.tags.has('variant') ? 2 : MAX_ROWS_UNDER_PARENT;
    if (block.name.kind === 'qualifier' && parent && childCount <= maxChildCount) {
      const { left, top, right, bottom } = block.name;
      block.name = { ...joinLabels(parent, block.name), left, top, right, bottom };
    }
    if (heading !== parent && endsWithHeading(block)) parent = null;
  }
}

function isValueOfTile(entry, { name, entries }) {
  if (!entry || entry.name || !hasValue(entry) || !hasUnit(entry)) return false;
  const [gapAbove, gapBelow] = [entry, entries.find(hasValue)].map((other) =>
    other ? getVerticalGap(other.line, entries[0].line) : Infinity,
  );
  return gapAbove < Math.min(MAX_TILE_LINE_GAP, gapBelow) && getHorizontalGap(entry.line, name) < 0;
}

/** On a dashboard's tiles the value stands above the name: this moves it to that name's block. */
function claimValuesAbove(blocks) {
  blocks.forEach((block, index) => {
    const followsTile = block.looseEntries.length === 0 && blocks[index - 1]?.hasValueAbove;
    const entriesAbove = followsTile ? blocks[index - 1].entries : block.looseEntries;
    block.hasValueAbove = isValueOfTile(entriesAbove.at(-1), block);
    if (block.hasValueAbove) {
      block.entries.splice(1, 0, Object.assign(entriesAbove.pop(), { continuesName: true }));
    }
  });
}

/** Gives each block the `referenceEntries` under its marker's name in a separate table of ranges. */
function linkReferenceTables(blocks) {
  const isReference = (block) =>
    isExactMarker(block.name.match) &&
    needsValue(block) &&
    block.entries.filter(({ tokens }) => tokens.some(isNumeric)).length > 1;
  const entriesByRule = new Map(
    blocks.filter(isReference).map(({ name, entries }) => [name.match.rule, entries]),
  );
  for (const block of blocks)
    block.referenceEntries = entriesByRule.get(block.name.match.rule) ?? [];
}

/**
 * Groups entries into blocks `{ name, entries }`, one for each test: the line of its name, then
 * the lines up to the next test, which may hold its value, method or ranges. `looseEntries` are
 * the lines directly above it that belong to no block.
 */
export function groupBlocks(entries) {
  const blocks = [];
  let [block, looseEntries] = [null, []];
  entries.forEach((entry, index) => {
    if (block && !continuesBlock(block, entry)) block = null;
    // The title's words may qualify the ranges below it, as "in pregnancy" does.
    if (isRangeTitle(entry, block)) {
      entry.name = null;
      entry.tokens = entry.line.tokens.filter(({ cell }) => !cell.isProse);
    }
    const kind = classifyEntry(
      entry,
      entries.slice(index + 1, index + 1 + MAX_LINES_TO_VALUE),
      block,
    );
    if (kind === 'test') {
      block = { name: entry.name, entries: [], looseEntries, leadingEntries: [] };
      blocks.push(block);
      looseEntries = [];
    }
    if (kind === 'interruption') block.isInterrupted = true;
    (block?.entries ?? looseEntries).push(entry);
  });
  claimValuesAbove(blocks);
  inheritNames(blocks);
  linkReferenceTables(blocks);
  return blocks;
}
