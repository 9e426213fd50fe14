import { getCenterX, getHeight, getHorizontalGap, isLeftAligned } from '../../layout/geometry.js';
import { isDate, isNumber, isNumeric, isPlainNumber, isUnit } from '../tokens/token.js';
import { getRole, readHeader, readTitles } from './headers.js';
import { isTestName } from './labels.js';
import { createLine } from './readLines.js';

const MAX_PRECEDING_LINES = 3;
const MAX_LINES_TO_VALUE = 3;

const isNameCell = (cell) => !cell.isProse && isTestName(cell.label);
const hasNumber = (cell) => !cell.isProse && cell.tokens.some(isNumber);

/** "Test | Result | Test | Result" */
function findHeaderAnchors(line) {
  if (line.cells.length < 4 || !readHeader(line)) return [];
  const roles = line.cells.map((cell) => getRole(readTitles(cell)[0].tags));
  const startsTable = (index) =>
    roles[index] === 'name' &&
    roles.indexOf('name') < index &&
    roles.slice(0, index).includes('result') &&
    roles.includes('result', index);
  return line.cells.filter((_, index) => index === 0 || startsTable(index));
}

/** "Volume : 2.5 mL    Motility : 40 %" */
function findRowAnchors({ cells, tokens }) {
  if (!tokens.some(isUnit) && !cells.some((cell) => cell.label?.match.rule)) return [];
  const anchors = [cells[0]];
  let [hasName, hasValue] = [false, false];
  cells.forEach((cell, index) => {
    const isName = isNameCell(cell) && !cell.text.startsWith(':');
    if (isName && hasValue) {
      const following = cells.slice(index, index + 3).flatMap((other) => other.tokens);
      const numberIndex = following.findIndex(
        cell.label.kind === 'analyte' ? isNumber : isPlainNumber,
      );
      const hasMeasurement = numberIndex !== -1 && isUnit(following[numberIndex + 1]);
      const hasColon = cell.text.includes(':') || cells[index + 1]?.text.startsWith(':');
      const precedesName = !hasNumber(cell) && cells[index + 1]?.label?.kind === 'analyte';
      if (cell.label.match.rule || ((hasColon || hasMeasurement) && !precedesName)) {
        anchors.push(cell);
        [hasName, hasValue] = [false, false];
      }
    }
    const isTextValue = hasName
      ? cell.label?.kind !== 'analyte' && !cell.tokens.every(isUnit)
      : /: ?\S/.test(cell.text);
    hasName ||= Boolean(cell.label);
    hasValue ||= hasName && (isTextValue || hasNumber(cell));
  });
  const isComplete = (anchor, index) =>
    index === 0 ||
    tokens.some((token) => isNumber(token) && token.left > anchor.left) ||
    anchor !== cells.at(-1);
  // "You: 6.1 IU/L    Others: 7.0 IU/L" belongs to the name above it.
  const isUnderName =
    (cells[0].label?.kind ?? 'caption') === 'caption' &&
    !anchors.some(({ label }) => label?.kind === 'analyte');
  return isUnderName ? [] : anchors.filter(isComplete);
}

/** A row of cards, or the header of a transposed table: names side by side, values below them. */
function findColumnAnchors({ cells }, followingLines) {
  const names = cells.filter(isNameCell);
  if (cells.some(hasNumber) || !names.some((cell) => cell.label.match.rule)) return [];
  const hasValues = (line) => {
    const startsWithName = isNameCell(line.cells[0]) && line.cells[0].label.match.isAnalyte;
    const lanes = line.cells.filter(hasNumber).map((cell) => findLaneIndex(cell, names));
    return !startsWithName && new Set(lanes).size >= 2;
  };
  const markerCount = new Set(names.map((cell) => cell.label.match.rule).filter(Boolean)).size;
  const nextNameIndex = followingLines.findIndex((line) => line.cells[0].label?.kind === 'analyte');
  const valueLines = nextNameIndex === -1 ? followingLines : followingLines.slice(0, nextNameIndex);
  // A column of dates or days before the tests, or a site code beside a name, is no lane.
  const firstTest = names.find(({ label }) => label.kind === 'analyte');
  const tokens = valueLines.flatMap((line) => line.tokens);
  const isDated = tokens.some((token) => isDate(token) && token.right < firstTest.left);
  const holdsValue = (index) =>
    tokens.some(
      (token) =>
        isNumber(token) &&
        (!token.comparator || isUnit(token.next)) &&
        findLaneIndex(token.cell, names) === index,
    );
  const isLane = (cell, index) =>
    cell.label.kind === 'analyte' ||
    (!(isDated && cell.left < firstTest.left) &&
      (!/^[A-Z]{2,4}$/.test(cell.text) || holdsValue(index)));
  return markerCount >= 2 || valueLines.some(hasValues) ? names.filter(isLane) : [];
}

/** Returns -1 for a cell that lies wholly to the left of the first anchor. */
function findLaneIndex(cell, anchors) {
  const overlappedIndex = anchors.findIndex((anchor) => getHorizontalGap(anchor, cell) < 0);
  if (overlappedIndex !== -1) return overlappedIndex;
  return anchors.findLastIndex((anchor) => anchor.left - getHeight(anchor) <= getCenterX(cell));
}

function findBand(line, followingLines) {
  if (line.cells.length < 2) return null;
  const columnAnchors = findColumnAnchors(line, followingLines);
  if (columnAnchors.length > 1) return { anchors: columnAnchors, hasValuesBelow: true };
  const anchors = [findHeaderAnchors(line), findRowAnchors(line)].find(({ length }) => length > 1);
  return anchors ? { anchors, hasValuesBelow: false } : null;
}

function fitsBand(line, { anchors, hasValuesBelow, page }) {
  const crossesLanes = (cell) =>
    anchors.some(
      (anchor, index) => cell.left < anchors[index - 1]?.right && cell.right > anchor.left,
    );
  if (line.page !== page || line.cells.some(crossesLanes)) return false;
  const [firstCell] = line.cells;
  const firstLane = findLaneIndex(firstCell, anchors);
  if (firstLane === -1 && !line.tokens.some(isUnit) && readHeader(line)) return false;
  if (hasValuesBelow && firstCell.label?.kind !== 'analyte') return true;
  if (hasValuesBelow && firstLane === -1) return false;
  if (readHeader(line)) return false;
  // A full-width row has no name where the next lane begins.
  const nextStart = line.cells.find(
    (cell) => findLaneIndex(cell, anchors) > Math.max(firstLane, 0),
  );
  if (!nextStart || !isNameCell(firstCell)) return true;
  return Boolean(nextStart.label) && anchors.some((anchor) => isLeftAligned(anchor, nextStart, 2));
}

const isRowCaption = (cell) => cell.tokens.some(isDate) || !cell.tokens.some(isNumeric);

function splitBand({ anchors, hasValuesBelow, lines, page }) {
  const lanes = anchors.map(() => []);
  for (const line of lines) {
    const cellsByLane = anchors.map(() => []);
    const captions = [];
    for (const cell of line.cells) {
      const laneIndex = findLaneIndex(cell, anchors);
      if (laneIndex !== -1 || !hasValuesBelow) cellsByLane[Math.max(laneIndex, 0)].push(cell);
      else if (line !== lines[0] && isRowCaption(cell)) captions.push(cell);
    }
    // The date or caption that begins a row of a transposed table applies to every column.
    cellsByLane.forEach((cells, index) => {
      if (captions.length + cells.length > 0)
        lanes[index].push({
          ...createLine([...captions, ...cells], page),
          isUnderName: hasValuesBelow,
        });
    });
  }
  for (const [firstLine] of lanes) if (firstLine) firstLine.startsPanel = true;
  return lanes.flat();
}

/** Moves headings and rows with text values from the end of `output` into `band`. */
function extendUpward(band, output) {
  const isAligned = (line) =>
    band.anchors.every((anchor) =>
      line.cells.some((cell) => cell.label && isLeftAligned(anchor, cell)),
    );
  for (let count = 0; count < MAX_PRECEDING_LINES && output.length > 0; count++) {
    const line = output.at(-1);
    if (line.page !== band.page || !isAligned(line) || line.tokens.some(isNumeric)) return;
    band.lines.unshift(output.pop());
  }
}

const isHeading = ({ cells, tokens }) =>
  cells.length === 1 && !tokens.some(isNumeric) && !tokens.some(isUnit);

const hasSameLanes = (first, second) =>
  !second.hasValuesBelow &&
  // Within a row of cards, a line of captions looks like the row of a two-column form.
  !(first.hasValuesBelow && second.anchors.some(({ label }) => label?.kind === 'analyte')) &&
  second.anchors.every((anchor) => first.anchors.some((other) => isLeftAligned(anchor, other, 2)));

/**
 * Reorders side-by-side tables, two-column forms, grids of cards and transposed tables into one
 * column of lines, so that later stages read a single result per line.
 */
export function splitPanels(lines) {
  const output = [];
  let band = null;
  const closeBand = () => {
    if (!band) return;
    // A heading after the last row belongs to what follows every lane.
    const heading = band.lines.length > 1 && isHeading(band.lines.at(-1)) ? [band.lines.pop()] : [];
    for (const line of [...splitBand(band), ...heading]) output.push(line);
    band = null;
  };
  lines.forEach((line, index) => {
    const newBand = findBand(line, lines.slice(index + 1, index + 1 + MAX_LINES_TO_VALUE));
    const continuesBand =
      band?.page === line.page && (newBand ? hasSameLanes(band, newBand) : fitsBand(line, band));
    if (!continuesBand) closeBand();
    if (!band && newBand) {
      band = { ...newBand, page: line.page, lines: [] };
      if (!band.hasValuesBelow) extendUpward(band, output);
    }
    (band?.lines ?? output).push(line);
  });
  closeBand();
  return output;
}
