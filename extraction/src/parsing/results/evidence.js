import { isFootnoteCode } from '../tokens/token.js';
import { isDuration } from '../tokens/units.js';

const MAX_OTHER_NAME_WORDS = 8;
const MAX_VALUE = 1e9;
// In characters: room for a flag or a range after a value that has no unit.
const MAX_SUFFIX_LENGTH = 16;

const NAME_PATTERN = /[a-z].?[a-z\d]|^k$/;
// OCR reads a rule of "=" signs as one long word.
const MISREAD_RULE_PATTERN = /[a-z]{45}/;
const IDENTIFIER_PATTERN = /^\d{4,}$/;
const UNITLESS_NAME_PATTERN = /\b(?:ph|inr|homa|ratio|index|indice|quotient|score|gravity)\b/;

const isInResultColumn = ({ isInTable, valueToken }) => isInTable && valueToken.role === 'result';

function isMarkerResult(reading, hasKnownUnit) {
  const { name, valueToken, hasOwnRange } = reading;
  if (reading.isCommentary) return hasKnownUnit && (hasOwnRange || !valueToken.comparator);
  if (reading.unitToken || hasOwnRange || isInResultColumn(reading)) return true;
  return (
    reading.isOnNameLine &&
    name.match.unknownCount === 0 &&
    !IDENTIFIER_PATTERN.test(valueToken.text)
  );
}

function isUnitlessResult(reading) {
  const { cell, text, start, end } = reading.valueToken;
  if (reading.hasOwnRange && isInResultColumn(reading) && start === 0) return true;
  if (IDENTIFIER_PATTERN.test(text) || cell.text.length > end + MAX_SUFFIX_LENGTH) return false;
  // In "Plot 55-56, Phase 4", the range comes first.
  if (reading.hasOwnRange) return !cell.tokens.some((token) => token.high && token.start < start);
  const hasOwnCell =
    reading.isOnNameLine &&
    /^:? ?$/.test(cell.text.slice(0, start)) &&
    !/[,+]/.test(cell.text[end]);
  return hasOwnCell && (isInResultColumn(reading) || UNITLESS_NAME_PATTERN.test(reading.name.text));
}

/** "Losing 5% of body weight lowers risk" */
const isInPhrase = ({ cell, next }) => /^ [a-z]{2,} \w+ /.test(cell.text.slice(next?.end));

/** A phone's battery level, or a duration among the fields of a report's letterhead. */
function isMetadata({ name, valueToken, unitToken, hasOwnRange, startsWithTime }) {
  if (hasOwnRange) return false;
  if (!isDuration(unitToken)) return startsWithTime && unitToken?.text === '%';
  const isSecondField = /: [a-z]/i.test(name.printedText) && valueToken.previous?.text === ':';
  return name.kind === 'unknown' && (isSecondField || unitToken === valueToken.column?.unit);
}

function isOtherResult(reading) {
  const { name, hasOwnUnit, hasOwnRange } = reading;
  const isName =
    NAME_PATTERN.test(name.text) &&
    !MISREAD_RULE_PATTERN.test(name.text) &&
    name.printedText
      .replace(/\([^()]*\)/g, '')
      .trim()
      .split(/ +/).length <= MAX_OTHER_NAME_WORDS;
  if (!isName || reading.valueToken.isVerbal || isMetadata(reading)) return false;
  // "TSH varies by 50% during the day."
  const isProportion = Boolean(name.match.rule) && reading.unitToken?.text === '%';
  if (reading.isSentence && (!reading.isAboutMember || isProportion)) return false;
  if (reading.isCommentary) return hasOwnUnit && hasOwnRange && reading.isOnNameLine;
  if (!hasOwnRange && !reading.isSentence && isInPhrase(reading.valueToken)) return false;
  if (!reading.valueToken.comparator) return hasOwnUnit || isUnitlessResult(reading);
  return [hasOwnUnit, hasOwnRange, isInResultColumn(reading)].filter(Boolean).length > 1;
}

/** Separates test results from addresses, identifiers and figures in tables of interpretation. */
export function isResult(reading, markerCode, hasKnownUnit) {
  const { valueToken, unitToken } = reading;
  if (valueToken.value >= MAX_VALUE || (isFootnoteCode(valueToken) && !unitToken)) return false;
  return markerCode ? isMarkerResult(reading, hasKnownUnit) : isOtherResult(reading);
}
