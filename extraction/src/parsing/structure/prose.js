import { getHeightRatio, getVerticalGap, isLeftAligned } from '../../layout/geometry.js';
import { createTermPattern, splitTerms } from '../lexicon.js';
import { isExactMarker } from '../names/matchName.js';
import { isNumeric, isPlainNumber, isUnit, isWord } from '../tokens/token.js';
import * as terms from '../vocabulary/sentenceTerms.js';
import { isRangeCaption } from './labels.js';

const createWordSet = (...termLists) => new Set(termLists.flatMap(splitTerms));
const REPORTING_PATTERN = createTermPattern(terms.REPORTING_TERMS);
const CONNECTING_WORDS = createWordSet(terms.CONNECTING_TERMS);
const SENTENCE_WORDS = createWordSet(
  terms.REPORTING_TERMS,
  terms.PERSONAL_TERMS,
  terms.COMMENTARY_TERMS,
  terms.CLAUSE_TERMS,
);
// The cell's first number is a dose: "Folic acid 400 µg daily".
const DOSE_PATTERN =
  /^\D{1,60}\d[\d.,]{0,6} ?(?:[um]g|mcg|iu|ui|i\.?e\.?) (?!p[eao]r|pro|alb)[a-z]{3}/;

const isFunctionWord = (token) =>
  SENTENCE_WORDS.has(token?.text) || CONNECTING_WORDS.has(token?.text);

/** "AMH <0.5 ng/mL predicts poor response." */
const isGuidance = (number) =>
  !isPlainNumber(number) &&
  / [a-z]{2,} [a-z]{2,}\.$/.test(number.cell.text.slice(number.end).slice(-60));

/** "Serum TSH level 4.86 mU/L [0.27 - 4.2]; this is above the limit" is a row, however it ends. */
function startsWithResult({ label, labelTokens }) {
  const number = labelTokens?.at(-1).next;
  if (!number || !isNumeric(number)) return false;
  if (label.kind === 'caption' && /range|result/.test(label.text)) return true;
  const isKnown =
    label.kind === 'caption' ||
    (label.kind === 'analyte' && label.match.unbracketedUnknownCount === 0);
  if (!isKnown || CONNECTING_WORDS.has(number.previous.text)) return false;
  return (
    !isFunctionWord(isUnit(number.next) ? number.next.next : number.next) && !isGuidance(number)
  );
}

/** "FSH 7.2 IU/L, LH 5.1 IU/L" */
function isResultList({ tokens }) {
  const lastValue = tokens.findLast((token) => isPlainNumber(token) && isUnit(token.next));
  const firstValue = tokens.find(isPlainNumber);
  return tokens.some(
    ({ text, start, next }) =>
      start > firstValue?.start &&
      start < lastValue?.start &&
      next !== lastValue &&
      /^(?:[,;]|and|und|et|y|with|mit|avec|con)$/.test(text),
  );
}

function isSentence(cell, isAfterOpenSentence) {
  const words = cell.tokens.filter(isWord);
  if (words.length < 2) return false;
  if (isResultList(cell) || DOSE_PATTERN.test(cell.foldedText)) return true;
  const countIn = (wordSet) => words.filter((word) => wordSet.has(word.text)).length;
  if (startsWithResult(cell) && !(isAfterOpenSentence && countIn(SENTENCE_WORDS) > 0)) return false;
  const hasNumber = cell.tokens.some(isNumeric);
  if (isExactMarker(cell.label?.match) && !hasNumber) return false;
  return (
    (hasNumber && cell.label?.kind === 'analyte' && isGuidance(cell.tokens.find(isNumeric))) ||
    (hasNumber && REPORTING_PATTERN.test(cell.foldedText)) ||
    (words.length >= 4 && /(?: [a-z]+){3}\.$/.test(cell.text.slice(-60))) ||
    (words.length >= 6 && /[^.]\.$/.test(cell.text) && countIn(CONNECTING_WORDS) >= 2) ||
    (words.length >= 3 && countIn(SENTENCE_WORDS) >= 2) ||
    (words.length >= (hasNumber ? 4 : 6) && countIn(SENTENCE_WORDS) >= 1) ||
    (words.length >= 8 && countIn(CONNECTING_WORDS) >= 3)
  );
}

/** "Your AMH is 3.48 ng/mL" above "Typical range: 0.69 to 9.10" */
const isRangeOfHeadline = (upper, lower) =>
  upper.foldedText.startsWith('your ') && isRangeCaption(lower.label);

function isNextLine(upper, lower) {
  return (
    isLeftAligned(upper, lower, 6) &&
    getVerticalGap(upper, lower) < 1.2 &&
    (Math.abs(Math.log(getHeightRatio(upper, lower))) < 0.35 || isRangeOfHeadline(upper, lower))
  );
}

const endsSentence = (text) =>
  /[.!?:]$/.test(text) && text.lastIndexOf('(') <= text.lastIndexOf(')');

function continuesSentence(upper, lower) {
  if (isFunctionWord(upper.tokens.at(-1)) || upper.text.endsWith(',')) return true;
  if (isUnit(lower.tokens[0]) && isNumeric(upper.tokens.at(-1))) return true;
  if (isRangeOfHeadline(upper, lower)) return true;
  if (startsWithResult(lower)) return /^[a-z]{3}/.test(lower.text);
  const wordCount = lower.tokens.filter(isWord).length;
  return /^[a-zµ]|\.$/.test(lower.text) || (wordCount >= 3 && !lower.label);
}

/** Sets `isProse` on cells of running text, and returns them grouped as `{ page, cells }`. */
export function findParagraphs(lines) {
  const paragraphs = [];
  let openParagraphs = [];
  for (const line of lines) {
    const extendedParagraphs = [];
    for (const cell of line.cells) {
      const above = openParagraphs.find(
        ({ page, cells }) => page === line.page && isNextLine(cells.at(-1), cell),
      );
      const upper = above?.cells.at(-1);
      const isAfterOpenSentence =
        Boolean(upper) && cell === line.cells.at(-1) && !endsSentence(upper.text);
      cell.isProse =
        isSentence(cell, isAfterOpenSentence) ||
        (isAfterOpenSentence && continuesSentence(upper, cell));
      if (!cell.isProse) continue;
      const paragraph = above ?? { page: line.page, cells: [] };
      if (!above) paragraphs.push(paragraph);
      paragraph.cells.push(cell);
      extendedParagraphs.push(paragraph);
    }
    openParagraphs = extendedParagraphs;
  }
  return paragraphs;
}
