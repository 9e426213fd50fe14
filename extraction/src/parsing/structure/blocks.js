import { getHeightRatio, getHorizontalGap, getVerticalGap } from '../../layout/geometry.js';
import { getPrintedText, isUnit } from '../tokens/tokenize.js';
import { resolveUnit } from '../tokens/units.js';
import { hasValue } from './entries.js';
import { isModifier, isTestName, joinLabels } from './labels.js';

const MAX_ENTRIES_PER_BLOCK = 24;
const MAX_LINE_GAP = 4;
const MAX_ROWS_UNDER_PARENT = 6;
const MAX_SUBTITLE_HEIGHT_RATIO = 0.92;

const needsValue = (block) => !block.entries.some((entry) => hasValue(entry) || entry.hasNoResult);

const hasUnitOf = (entry, markerCode) =>
  entry.tokens.some(
    (token) => isUnit(token) && resolveUnit(markerCode, getPrintedText(token), true).isKnown,
  );

/** Decides whether a name outside the vocabulary is another test, or text within `block`. */
function startsUnknownTest(entry, followingEntries, block) {
  const valueEntry = hasValue(entry)
    ? entry
    : followingEntries.find((next) => hasValue(next) || isTestName(next.name));
  const hasOwnValue = valueEntry === entry;
  if (
    !valueEntry ||
    (!hasOwnValue && (isTestName(valueEntry.name) || isModifier(valueEntry.name)))
  ) {
    return entry.hasNoResult && entry.line.cells.length > 1;
  }
  if (!block || !needsValue(block)) {
    return (
      hasOwnValue ||
      valueEntry.continuesName ||
      [entry, ...followingEntries].some(({ tokens }) => tokens.some(isUnit))
    );
  }
  // Between a marker's name and a value in its unit, it is probably a subtitle or a method.
  const markerCode = block.name.match.rule?.markerCode;
  if (!markerCode)
    return (
      hasOwnValue || getHeightRatio(entry.name, block.entries[0].line) > MAX_SUBTITLE_HEIGHT_RATIO
    );
  if (![...block.entries, valueEntry].some((other) => hasUnitOf(other, markerCode))) return true;
  if (
    getHeightRatio(entry.name, block.entries[0].line) <= MAX_SUBTITLE_HEIGHT_RATIO &&
    !hasOwnValue
  )
    return false;
  if (
    hasOwnValue &&
    (block.name.match.rule.condition === 'semen' || getVerticalGap(block.name, entry.name) > 1)
  )
    return true;
  block.isInterrupted = !entry.name.text.startsWith('(');
  return false;
}

function startsBlock(entry, followingEntries, block) {
  if (entry.name?.kind === 'analyte') return true;
  if (entry.name?.kind === 'unknown') return startsUnknownTest(entry, followingEntries, block);
  const isGrade =
    entry.name?.kind === 'qualifier' && /^(?:grad|typ|tipo|who)/.test(entry.name.text);
  if (!hasValue(entry) || !(isModifier(entry.name) || isGrade)) return false;
  // On a card, "Normal" beside the value is its status.
  return entry.name.text !== 'normal' || !block || block.name.match.tags.has('morphology');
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
    const maxChildCount = block.name.match.tags.has('variant') ? 2 : MAX_ROWS_UNDER_PARENT;
    if (block.name.kind === 'qualifier' && parent && childCount <= maxChildCount) {
      const { left, top, right, bottom } = block.name;
      block.name = { ...joinLabels(parent.name, block.name), left, top, right, bottom };
    }
    const { name, line } = block.entries.at(-1);
    const endsWithHeading =
      name?.kind === 'unknown' && line.tokens.length === line.cells[0].labelTokens?.length;
    if (endsWithHeading && block !== parent) parent = null;
  }
}

/** On a dashboard's tiles the value stands above the name: this moves it to that name's block. */
function claimValuesAbove(blocks) {
  blocks.forEach((block, index) => {
    const previous = blocks[index - 1];
    const source =
      block.looseEntries.length === 0 && previous?.hasValueAbove
        ? previous.entries
        : block.looseEntries;
    const above = source.at(-1);
    const [nameEntry] = block.entries;
    if (
      !above ||
      above.name ||
      !hasValue(above) ||
      !above.tokens.some(isUnit) ||
      hasValue(nameEntry)
    )
      return;
    const gap = getVerticalGap(above.line, nameEntry.line);
    const below = block.entries.find(hasValue);
    const isNearer = !below || gap < getVerticalGap(below.line, nameEntry.line);
    if (gap > 1.5 || !isNearer || getHorizontalGap(above.line, block.name) > 0) return;
    block.entries.splice(1, 0, Object.assign(source.pop(), { continuesName: true }));
    block.hasValueAbove = true;
  });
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
  claimValuesAbove(blocks);
  inheritNames(blocks);
  return blocks;
}
