import { getHeightRatio, getVerticalGap } from '../../layout/geometry.js';
import { isUnit } from '../tokens/tokenize.js';
import { hasValue, isModifier, joinLabels } from './entries.js';
import { isTestName } from './labels.js';

const MAX_ENTRIES_PER_BLOCK = 24;
const MAX_LINE_GAP = 4;
const MAX_ROWS_UNDER_PARENT = 6;

const needsValue = (block) => !block.entries.some((entry) => hasValue(entry) || entry.hasNoResult);

/** Decides whether a name outside the vocabulary is another test, or text within `block`. */
function startsUnknownTest(entry, followingEntries, block) {
  const isSubtitle =
    block?.name.match.rule &&
    needsValue(block) &&
    getHeightRatio(entry.name, block.entries[0].line) < 0.92;
  if (isSubtitle) return false;
  if (hasValue(entry) || entry.hasNoResult) return true;
  const nextEntry = followingEntries.find((next) => hasValue(next) || isTestName(next.name));
  if (!nextEntry || isTestName(nextEntry.name) || isModifier(nextEntry.name)) return false;
  return nextEntry.continuesName || nextEntry.tokens.some(isUnit) || !(block && needsValue(block));
}

function startsBlock(entry, followingEntries, block) {
  if (entry.name?.kind === 'analyte') return true;
  if (entry.name?.kind === 'unknown') return startsUnknownTest(entry, followingEntries, block);
  const isGrade =
    entry.name?.kind === 'qualifier' && /^(?:grad|typ|tipo|who)/.test(entry.name.text);
  if (!hasValue(entry) || !(isModifier(entry.name) || isGrade)) return false;
  // On a card, "Normal" beside the value is its status.
  return entry.name.text !== 'normal' || !block || Boolean(block.name.match.tags.has('morphology'));
}

function continuesBlock(block, { line }) {
  const lastLine = block.entries.at(-1).line;
  if (line.startsPanel || block.entries.length >= MAX_ENTRIES_PER_BLOCK) return false;
  return (
    line.page === lastLine.page &&
    line.bottom > lastLine.top &&
    getVerticalGap(lastLine, line) < MAX_LINE_GAP
  );
}

/** Completes "Total" or "Normal" with the heading above it, such as "Testosterone". */
function inheritNames(blocks) {
  let [parent, childCount] = [null, 0];
  for (const block of blocks) {
    childCount += 1;
    if (block.name.kind === 'analyte' && needsValue(block)) [parent, childCount] = [block, 0];
    if (block.name.kind === 'qualifier' && parent && childCount <= MAX_ROWS_UNDER_PARENT) {
      const { left, top, right, bottom } = block.name;
      block.name = { ...joinLabels(parent.name, block.name), left, top, right, bottom };
      block.isDistantChild = childCount > 2;
    }
  }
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
    if (startsBlock(entry, entries.slice(index + 1, index + 4), block)) {
      block = { name: entry.name, entries: [entry], looseEntries, leadingEntries: [] };
      blocks.push(block);
      looseEntries = [];
    } else {
      (block?.entries ?? looseEntries).push(entry);
    }
  });
  inheritNames(blocks);
  return blocks;
}
