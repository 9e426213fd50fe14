import { collectTags } from '../lexicon.js';
import { isRangeRole } from '../structure/headers.js';
import { isTestName, segmentRangeLabel } from '../structure/labels.js';
import {
  isBracketed,
  isFootnoteCode,
  isNumeric,
  isPlainNumber,
  isUnit,
  isWord,
  joinWords,
} from '../tokens/token.js';

const PHASES = ['pregnancy', 'postmenopausal', 'ovulatory', 'follicular', 'luteal'];
const SEX_SYMBOLS = { '♀': 'female', '♂': 'male' };
const STATUS_PATTERN = /^(?:[a-z]|normal|high|low|optimal|borderline|(?:de|in|su)[a-z]{3,8}ent)$/;

function readQualifiers(tokens) {
  const terms = segmentRangeLabel(joinWords(tokens));
  // In "High · Expected range 2-12", the tier before the keyword is the status of the result.
  const keywordIndex = terms.findLastIndex(
    ({ tags, text }) => tags[0] === 'keyword' && text !== 'range',
  );
  const isStatus = ({ tags, text }, index) =>
    tags[0] === 'abnormalTier' &&
    (index < keywordIndex || (/^(?:high|low)$/.test(text) && terms[index + 1]?.text === 'range'));
  const tags = collectTags(terms.filter((term, index) => !isStatus(term, index)));
  for (const { text } of tokens) if (SEX_SYMBOLS[text]) tags.add(SEX_SYMBOLS[text]);
  const sexes = ['female', 'male'].filter((sex) => tags.has(sex));
  const age = tokens.find(({ type }) => type === 'age');
  return {
    sex: sexes.length === 1 ? sexes[0] : null,
    cyclePhase: PHASES.find((phase) => tags.has(phase)) ?? null,
    ageMin: age?.ageMin ?? null,
    ageMax: age ? age.ageMax : tags.has('child') ? 17 : null,
    tier: ['abnormal', 'normal', 'optimal'].find((tier) => tags.has(`${tier}Tier`)) ?? null,
    hasKeyword: tags.has('keyword'),
  };
}

/** Returns 'low' or 'high' for a limit. "- 12" and "10 -" are ranges that are open at one end. */
function getLimitSide({ comparator, role, previous, next }) {
  if (comparator) return comparator === '<' ? 'high' : 'low';
  if (role === 'low' || role === 'high') return role;
  if (previous?.text === '-' && (!previous.previous || isBracketed(previous))) return 'high';
  return next?.text === '-' && !next.next ? 'low' : undefined;
}

export function getBounds(token) {
  if (token.type === 'range') return { low: token.low, high: token.high };
  const isUpper = getLimitSide(token) === 'high';
  return { low: isUpper ? null : token.value, high: isUpper ? token.value : null };
}

function isRangeToken(token, value) {
  if (!isNumeric(token) || token === value.token || token === value.secondValue?.token)
    return false;
  if (token.type === 'number' && /^(?:previous|change)$/.test(token.role)) return false;
  if (!isPlainNumber(token)) return true;
  if (/^(?:199|20[0-3])\d$/.test(token.text) && token.previous) return false;
  // OCR may read the sign before a limit as one or two letters.
  const isInPhrase = isTestName(token.cell.label) && token.cell.label.text.length > 2;
  return isRangeRole(token.role) && !isInPhrase && !isFootnoteCode(token);
}

/** Lists the tokens after `token` up to the next number: the caption of "3.5-12.5 follicular". */
function listTrailingTokens(token, tokens) {
  const following = tokens.slice(tokens.indexOf(token) + 1);
  const end = following.findIndex(isNumeric);
  return end === -1 ? following : following.slice(0, end);
}

function readCaption(token, entry, { isValueLine, isTrailing }) {
  const tokens = isTrailing ? listTrailingTokens(token, entry.tokens) : token.captionTokens;
  const isNamePart = (other) => other.cell === entry.line.cells[0] && other.cell !== token.cell;
  if (!isValueLine) return tokens.filter((other) => !(entry.continuesName && isNamePart(other)));
  // Beside the value, "High" or "F" in a cell of its own is the result's status.
  const isStatus = (other) =>
    (other.cell !== token.cell ||
      isBracketed(token) ||
      entry.values.some(({ cell }) => cell === other.cell)) &&
    other.next?.text !== ':' &&
    STATUS_PATTERN.test(other.text);
  return tokens.filter((other) => !isStatus(other) && !isNamePart(other));
}

/** Joins "0.4" and "4.0" from the Low and High columns, and reads "20-24  1.2-9.0" as age and range. */
function mergeAdjacentRanges(ranges, isAgeTable) {
  const [first, second] = ranges;
  if (!second) return ranges;
  if (isPlainNumber(first.token) && isPlainNumber(second.token)) {
    return [{ ...first, high: second.token.value, isBareLimit: false }, ...ranges.slice(2)];
  }
  // "1.5 (1.4-1.7)" is a lower reference limit with its confidence interval.
  if (first.token.type === 'number' && isBracketed(second.token) && second.low < first.low)
    return [first];
  if (isAgeTable && /^\D{0,3}\d\d(?:\D{1,5}\d\d)?$/.test(first.token.text) && !first.unit) {
    return [{ ...second, sex: first.sex, ageMin: first.low, ageMax: first.high }];
  }
  return ranges;
}

const hasQualifier = ({ sex, cyclePhase, ageMin, ageMax, tier }) =>
  [sex, cyclePhase, ageMin, ageMax, tier].some((qualifier) => qualifier !== null);

function readEntryRanges(entry, value) {
  const tokens = entry.tokens.filter((token) => isRangeToken(token, value));
  const isValueLine = entry === value.entry;
  const readToken = (token, isTrailing) =>
    readQualifiers([
      ...(token.column?.captionTokens ?? []),
      ...((tokens.length > 1 && !isPlainNumber(token) && token.column?.tierTokens) || []),
      ...readCaption(token, entry, { isValueLine, isTrailing }),
    ]);
  const leading = tokens.length > 0 && readToken(tokens[0], false);
  const trailing = leading && !hasQualifier(leading) && readToken(tokens.at(-1), true);
  // In "Range: 0.4-4.5   Low", the tier is the status of the result.
  const isTrailing =
    Boolean(trailing) && hasQualifier(leading.hasKeyword ? { ...trailing, tier: null } : trailing);
  return tokens.map((token) => ({
    ...getBounds(token),
    ...readToken(token, isTrailing),
    token,
    entry,
    // "F" for final, or the code of a laboratory.
    hasCodeAsCaption:
      isTrailing &&
      listTrailingTokens(token, entry.tokens)
        .filter(isWord)
        .every(({ cell }) => cell.text.length <= 2),
    unit: isUnit(token.next) ? token.next : undefined,
    // In a scan, the other end of "- 12" may have been lost.
    isBareLimit:
      isPlainNumber(token) &&
      (entry.line.page.isOcr ? getLimitSide(token) !== token.role : !getLimitSide(token)),
  }));
}

/** Lists every range printed in `entries`, with the sex, phase, age or tier that labels it. */
export function readRanges(entries, value) {
  let heading = { sex: null, cyclePhase: null, hasKeyword: false };
  let isAgeTable = false;
  const allRanges = entries.flatMap((entry) => {
    isAgeTable ||= /\b(?:age|alter|edad)\b/.test(entry.line.text);
    const ranges = mergeAdjacentRanges(readEntryRanges(entry, value), isAgeTable);
    if (ranges.length === 0) {
      // "Female:" on a line of its own applies to the ranges below it.
      const qualifiers = readQualifiers(entry.tokens.filter(({ text }) => text.length > 1));
      if (qualifiers.sex || qualifiers.cyclePhase || qualifiers.hasKeyword) heading = qualifiers;
    }
    return ranges.map((range) => {
      const sex = range.sex ?? (range.cyclePhase ? 'female' : heading.sex);
      const cyclePhase = range.cyclePhase ?? (range.sex ? null : heading.cyclePhase);
      const qualified = {
        ...range,
        sex,
        cyclePhase,
        hasKeyword: range.hasKeyword || heading.hasKeyword,
      };
      if (range.sex) heading = { ...heading, sex, cyclePhase: null };
      return { ...qualified, isQualified: hasQualifier(qualified) };
    });
  });
  // A narrow column wraps a range at its dash.
  const isWrapped = [allRanges[0]?.token.next, allRanges[1]?.token.previous].some(
    (token) => token?.text === '-',
  );
  return isWrapped ? mergeAdjacentRanges(allRanges) : allRanges;
}
