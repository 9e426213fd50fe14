import { mergeBoxes } from '../../boxes.js';
import { locateSpan } from '../../layout/cells.js';
import { createLexicon, createTermPattern, listUnknownTerms } from '../lexicon.js';
import { isInBrackets, matchName } from '../names/matchName.js';
import {
  getPrintedText,
  isDate,
  isFootnoteCode,
  isNumeric,
  isPlainNumber,
  isUnit,
  isWord,
  joinTokens,
} from '../tokens/token.js';
import { isDuration } from '../tokens/units.js';
import { HEADER_TERMS } from '../vocabulary/headerTerms.js';
import { RANGE_TERMS } from '../vocabulary/rangeTerms.js';
import {
  METADATA_TERMS,
  METHOD_LABEL_TERMS,
  NO_RESULT_TERMS,
  STATUS_TERMS,
} from '../vocabulary/reportTerms.js';

export const segmentHeader = createLexicon(HEADER_TERMS);
export const segmentRangeLabel = createLexicon(RANGE_TERMS);

const MAX_LABEL_LENGTH = 120;
const MAX_LABEL_WORDS = 13;
const MAX_FIELD_LENGTH = 30;
const UNKNOWN_MATCH = matchName('unknown');
const METADATA_PATTERN = createTermPattern(METADATA_TERMS);
const IDENTIFIER_LABEL_PATTERN = /\b(?:id|id ?no|n[or]\.)[ .:]{0,3}$/;
export const NO_RESULT_PATTERN = createTermPattern(NO_RESULT_TERMS);
const NAME_FIELD_PATTERN = new RegExp(`^${createTermPattern(HEADER_TERMS.name).source} ?:`);
const METHOD_PATTERN = createTermPattern(METHOD_LABEL_TERMS);
const [POSITION, STANDARD, RANGE] = Object.values(STATUS_TERMS).map(
  (terms) => createTermPattern(terms).source,
);
const STATUS_PATTERN = new RegExp(
  `^\\W{0,3}(?:(?:${POSITION} (?:(?:the|de[mrs]|la|les) )?(?=.)(?:${STANDARD} ?)?(?:${RANGE})?)|average|ideal|typical)\\W{0,3}$`,
);

const isFullyKnown = (terms) => listUnknownTerms(terms).length === 0;
const startsWith = (text, pattern) => text.replace(/^[^a-z]{1,4}/, '').search(pattern) === 0;

/** "Result:", "Observed concentration" or "Units: ng/mL" */
function isResultField(text) {
  const terms = segmentHeader(text.split(':')[0]);
  const isFieldTerm = ({ tags }) => tags.length === 1 && /^(?:result|value|unit)$/.test(tags[0]);
  return terms.every(isFieldTerm) && terms.some((term) => !METADATA_PATTERN.test(term.text));
}

function classifyLabel(text, match) {
  if (startsWith(text, METHOD_PATTERN)) return 'method';
  if (text.length < MAX_FIELD_LENGTH && isResultField(text)) return 'caption';
  const isMetadata = startsWith(text, METADATA_PATTERN) || IDENTIFIER_LABEL_PATTERN.test(text);
  if (match.isAnalyte)
    return isMetadata && match.terms[0].tags.length === 0 ? 'metadata' : 'analyte';
  if (startsWith(text, NO_RESULT_PATTERN) || STATUS_PATTERN.test(text)) return 'caption';
  if (match.unknownCount === 0) return 'qualifier';
  if (isFullyKnown(segmentRangeLabel(text)) || isFullyKnown(segmentHeader(text))) return 'caption';
  return isMetadata ? 'metadata' : 'unknown';
}

/**
 * A label is text that may introduce numbers. Its `kind` is analyte ("Free T4"), qualifier
 * ("Total", "CLIA"), method, caption ("Luteal phase", "Ergebnis"), metadata or unknown.
 */
export function createLabel(printedText, foldedText, { left, top, right, bottom }) {
  const text = foldedText.slice(0, MAX_LABEL_LENGTH);
  // Most of a report's words are prose, which is not worth matching.
  const isTooLong = text.split(' ').length > MAX_LABEL_WORDS;
  const match = isTooLong ? UNKNOWN_MATCH : matchName(text);
  const kind = isTooLong ? 'unknown' : classifyLabel(text, match);
  return {
    left,
    top,
    right,
    bottom,
    printedText: printedText.slice(0, MAX_LABEL_LENGTH),
    text,
    match,
    kind,
  };
}

export const isRangeCaption = (label) =>
  Boolean(label) && isFullyKnown(segmentRangeLabel(label.text));

export const isTestName = (label) => label?.kind === 'analyte' || label?.kind === 'unknown';

/** Tests whether `label` has a term that changes which test a name means. */
export const hasMeaning = (label) =>
  [...label.match.tags].some((tag) => !/^(?:neutral|grade.|d2|d3)$/.test(tag));

/** Tests whether `label` consists of known qualifiers that change a name, such as "Free". */
export const isModifier = (label) => label?.kind === 'qualifier' && hasMeaning(label);

/** A field such as "Sample: Urine" qualifies the name but is left out of its printed text. */
export const joinLabels = (first, second) =>
  createLabel(
    /: ?\S/.test(second.text) ? first.printedText : `${first.printedText} ${second.printedText}`,
    `${first.text} ${second.text}`,
    mergeBoxes([first, second]),
  );

/** Creates the label of consecutive `tokens` of one cell. A unit among them is not matched. */
function createTokenLabel(tokens) {
  const [{ cell, start }, { end }] = [tokens[0], tokens.at(-1)];
  const isOmitted = (token) =>
    token.type === 'age' || isFootnoteCode(token) || (isUnit(token) && !isDuration(token));
  const foldedText = joinTokens(tokens, (token) => (isOmitted(token) ? ' ' : token.text));
  return createLabel(cell.text.slice(start, end), foldedText.trim(), locateSpan(cell, start, end));
}

const isInteger = (token) => isPlainNumber(token) && /^\d+$/.test(token.text);

/** "CA 125" and "Glucose 2 hours" keep their numbers when a value follows. */
function belongsToName(token, lastNumber) {
  if (!isInteger(token)) return false;
  const { cell, next, previous } = token;
  if (!previous && !isDuration(next)) return false;
  if (isDuration(next)) {
    // "22 H" is a value and its flag.
    if (next.text === 'h')
      return token.value <= 3 && token !== lastNumber && getPrintedText(next) === 'h';
    return (
      (token !== lastNumber && previous?.text !== ':') ||
      matchName(cell.foldedText.slice(0, token.start)).isAnalyte
    );
  }
  if (isUnit(next) || previous.text === ':') return false;
  const isInBracketedPhrase =
    isInBrackets(cell.foldedText, token.start) &&
    isWord(cell.tokens[0]) &&
    [previous, next].some((other) => other && isWord(other));
  return isInBracketedPhrase || lastNumber?.left > cell.right;
}

/** A row number or order code, as in "3. Ferritin". */
function isEnumerator(token) {
  if (!isInteger(token)) return false;
  const following = /^[.)-]$/.test(token.next?.text ?? '') ? token.next.next : token.next;
  if (!following || !isWord(following)) return false;
  return (
    following !== token.next || matchName(token.cell.foldedText.slice(token.end, 60)).isAnalyte
  );
}

function findLabelTokens({ tokens, foldedText }, lastNumber) {
  // In "Test name: TSH" the name follows the colon, but "Name:" introduces the member.
  const field = NAME_FIELD_PATTERN.exec(foldedText)?.[0] ?? '';
  const offset = field.startsWith('name') || field === foldedText ? 0 : field.length;
  const start = tokens.findIndex(
    (token) =>
      token.start >= offset &&
      (!/^(?:code|date|time|symbol)$/.test(token.type) || token.text === '('),
  );
  if (start === -1) return [];
  const endsLabel = (token, index) =>
    index >= start && (isDate(token) || (isNumeric(token) && !belongsToName(token, lastNumber)));
  const end = tokens.findIndex(endsLabel);
  return tokens.slice(start, end === -1 ? undefined : end);
}

/** Sets `label` and `labelTokens` on each of a line's cells that begins with words. */
export function labelCells({ cells, tokens: lineTokens }) {
  const lastNumber = lineTokens.findLast(isPlainNumber);
  const firstToken = cells[0].tokens[0];
  if (firstToken !== lastNumber && isEnumerator(firstToken)) firstToken.type = 'code';
  for (const cell of cells) {
    // Only the first cell's label can start with a number, as in "2 hour glucose".
    if (cell !== cells[0] && isNumeric(cell.tokens[0])) continue;
    // "% motile" is a unit.
    if (cell !== cells[0] && /^% ?[a-z ]+$/.test(cell.text)) continue;
    const tokens = findLabelTokens(cell, lastNumber);
    if (!tokens.some(isWord) && !(tokens.some(isDuration) && tokens.some(isNumeric))) continue;
    for (const token of tokens.filter(isNumeric)) token.type = 'code';
    cell.labelTokens = tokens;
    cell.label = createTokenLabel(tokens);
  }
}
