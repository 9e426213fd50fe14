import { getHorizontalGap } from '../../layout/geometry.js';
import { listUnknownTerms } from '../lexicon.js';
import { isNumeric, isPlainNumber } from '../tokens/token.js';
import { applyCaptionRole, attachCaptions, markDatedValues } from './captions.js';
import { assignColumns } from './columns.js';
import {
  isModifier,
  isTestName,
  joinLabels,
  NO_RESULT_PATTERN,
  segmentRangeLabel,
} from './labels.js';
import { listValues } from './values.js';

const isUnderOtherTitle = (cell, { columns, isInTable }) =>
  isInTable &&
  columns.some(({ role }) => role === 'name') &&
  columns.some(
    (column) =>
      /^(?:other|flag|unit|range)$/.test(column.role) && getHorizontalGap(cell, column) < 0,
  );

/** "Vitamin D deficient  <25 nmol/L" is a range of the test above it. */
function isTierOfMarker({ cells: [{ label }], tokens }) {
  if (!label?.match.rule || tokens.some(isPlainNumber)) return false;
  const isTier = ({ text }) => /Tier$/.test(segmentRangeLabel(text)[0].tags[0]);
  return tokens.filter(isNumeric).length === 1 && listUnknownTerms(label.match.terms).some(isTier);
}

/** The second cell of "Motility | PR 41%" or "Testosterone | Free 9.1 ng/dL". */
function hasNamedValue(cell) {
  const number = cell?.labelTokens?.at(-1).next;
  if (!number || cell.isProse || !isPlainNumber(number)) return false;
  return cell.label.kind === 'analyte' || cell.label.match.tags.has('free');
}

function findNameCells(line) {
  const cells = line.cells.filter((cell) => cell.label && !cell.isProse);
  const nameColumn = line.columns?.find(({ role }) => role === 'name');
  const titledCell = cells.find((cell) => nameColumn && getHorizontalGap(cell, nameColumn) < 0);
  const nameCell =
    [titledCell, ...cells].find((cell) => cell?.label.kind === 'analyte') ??
    titledCell ??
    cells.find(
      (cell) =>
        (cell === line.cells[0] || isTestName(cell.label)) && !isUnderOtherTitle(cell, line),
    );
  if (!nameCell) return [];
  // A specimen or fraction may have a column of its own: "Glucose | Urine". A lone letter is a flag.
  const index = line.cells.indexOf(nameCell);
  // A column before the names holds the code of the test or its panel.
  const isCode = (cell) =>
    nameCell === titledCell &&
    cell.right < nameColumn.left &&
    nameCell.label.match.rule?.condition !== 'semen';
  const isNamePart = (cell) =>
    !cell.tokens.some(isNumeric) &&
    cell.text.length > 2 &&
    (cell.label?.kind === 'analyte'
      ? !isCode(cell)
      : isModifier(cell.label) && !cell.label.match.tags.has('normal'));
  const isExtensible = nameCell.label.kind === 'analyte' && !nameCell.tokens.some(isNumeric);
  const nextCell = line.cells[index + 1];
  if (isExtensible && hasNamedValue(nextCell)) {
    const isHeading =
      nextCell.label.match.rule &&
      !nextCell.label.match.rule.condition &&
      !nameCell.label.match.rule;
    return isHeading ? [nextCell] : [nameCell, nextCell];
  }
  return line.cells
    .slice(Math.max(0, index - 1), index + 2)
    .filter((cell) => cell === nameCell || (isExtensible && isNamePart(cell)));
}

/**
 * Reads a line as `{ line, name, tokens, values, hasNoResult }`: its label, the tokens outside the
 * name of a test, the numbers among them that could be a result, and whether it says "Pending".
 */
export function createEntry(line, lineAbove) {
  if (line.isHeader) return { line, name: null, tokens: [], values: [], hasNoResult: false };
  const nameCells = isTierOfMarker(line) ? [] : findNameCells(line);
  const name = nameCells.length > 0 ? nameCells.map((cell) => cell.label).reduce(joinLabels) : null;
  // The words of any other label may be the caption of a range.
  const nameTokens = name?.kind === 'analyte' ? nameCells.flatMap((cell) => cell.labelTokens) : [];
  const tokens = line.tokens.filter((token) => !token.cell.isProse && !nameTokens.includes(token));
  const numerics = tokens.filter(isNumeric);

  attachCaptions(tokens, lineAbove);
  // "FSH: 8.9 IU/L" as one run of text is in no column.
  const isRunOn = line.cells.length === 1 && numerics.length === 1 && name?.kind === 'analyte';
  if (line.columns && !isRunOn) assignColumns(numerics, line.columns);
  numerics.slice(name?.kind === 'unknown' ? 1 : 0).forEach(applyCaptionRole);
  markDatedValues(tokens);

  const noResultCell = line.cells.find(
    (cell) => !cell.isProse && NO_RESULT_PATTERN.test(cell.foldedText),
  );
  const isReported = (token) =>
    !noResultCell || token.role === 'result' || token.right < noResultCell.right;
  const values = listValues(numerics, name, line).filter(isReported);
  return { line, name, tokens, values, hasNoResult: Boolean(noResultCell) };
}

export const hasValue = (entry) => entry.values.length > 0;

/** Tests whether `entry` gives a test's outcome: a value, or a statement that there is none. */
export const hasOutcome = (entry) => hasValue(entry) || entry.hasNoResult;
