import { getCenterY, getHeight } from '../../layout/geometry.js';
import { isNumeric, isPlainNumber, isUnit } from '../tokens/token.js';
import { hasOutcome, hasValue } from './entries.js';
import { segmentRangeLabel } from './labels.js';

const MAX_LEADING_LINES = 8;
// Cell padding makes the step between two table rows longer than the line pitch within a cell.
const MIN_ROW_STEP_RATIO = 1.18;
const MAX_LINE_PITCH = 1.9;

const findRange = (entry) =>
  entry.tokens.find(
    (token) => isNumeric(token) && !isPlainNumber(token) && !entry.values.includes(token),
  );

const getPosition = (entry) => getCenterY(findRange(entry) ?? entry.line);

const hasCaption = (entry) => findRange(entry)?.captionTokens.some(({ type }) => type !== 'symbol');

function listTrailingRanges(entries, block) {
  const isRangeLine = (entry) =>
    !hasValue(entry) &&
    findRange(entry) &&
    entry.line.page === block.entries[0].line.page &&
    entry.line.left > block.name.right &&
    entry.line.top < block.name.top;
  const tail = entries.slice(-2 * MAX_LEADING_LINES);
  return tail.slice(tail.findLastIndex((entry) => !isRangeLine(entry)) + 1);
}

const hasTier = (entry) =>
  segmentRangeLabel(findRange(entry).cell.foldedText).some(({ tags }) => /Tier$/.test(tags[0]));

/** Tests that `entry` has the unit of `block`, and that both list tiers or neither does. */
function continuesList(entry, block) {
  const [unit, blockUnit] = [entry, block.entries[0]].map(({ tokens }) => tokens.find(isUnit));
  const nextEntry = block.entries.find(findRange);
  return (
    (!unit || !blockUnit || unit.text === blockUnit.text) &&
    (!nextEntry || hasTier(entry) === hasTier(nextEntry))
  );
}

function countLeadingLines(run, entryAbove, previousBlock, block) {
  const positions = [...run, block.entries[0]].map(getPosition);
  const steps = positions.map((position, index) =>
    index > 0
      ? position - positions[index - 1]
      : entryAbove
        ? position - getPosition(entryAbove)
        : Infinity,
  );
  if (steps.at(-1) > MAX_LINE_PITCH * getHeight(block.entries[0].line)) return 0;
  const [longestStep, secondStep] = [...steps].sort((a, b) => b - a);
  if (longestStep > MIN_ROW_STEP_RATIO * secondStep) return run.length - steps.indexOf(longestStep);
  // Without padding, a centred cell has as many lines below its row as above it.
  const aboveCount = previousBlock.leadingEntries.length;
  if (aboveCount > 0) return Math.max(0, run.length - aboveCount);
  const isPreviousComplete = hasCaption(previousBlock.entries[0]) === false;
  const mayBeCentered = isPreviousComplete && hasCaption(block.entries[0]) !== false;
  return mayBeCentered && continuesList(run.at(-1), block) ? run.length : 0;
}

/**
 * In a table whose cells are centred or aligned at the bottom, a list of ranges starts above the
 * name of its test. This moves those lines to the test's `leadingEntries`.
 */
export function assignLeadingRanges(blocks) {
  blocks.forEach((block, index) => {
    const previousBlock = blocks[index - 1];
    const followsResult =
      block.looseEntries.length === 0 && previousBlock?.entries.some(hasOutcome);
    const source =
      block.looseEntries.length > 0 || !previousBlock ? block.looseEntries : previousBlock.entries;
    const run = listTrailingRanges(source === block.looseEntries ? source : source.slice(1), block);
    if (run.length === 0) return;
    const isPageTop = previousBlock && previousBlock.entries[0].line.page !== run[0].line.page;
    if (
      isPageTop &&
      hasCaption(previousBlock.entries[0]) &&
      previousBlock.leadingEntries.length === 0
    ) {
      // The list of ranges of a top-aligned row continues from the page before.
      previousBlock.entries.push(...source.splice(-run.length));
      return;
    }
    const entryAbove = source.at(-run.length - 1);
    const isAfterRow = followsResult && !entryAbove.line.isHeader && !entryAbove.line.isHeading;
    const count = countLeadingLines(run, isAfterRow ? entryAbove : null, previousBlock, block);
    block.leadingEntries = source.splice(source.length - count, count);
  });
}
