import { mergeBoxes } from '../../boxes.js';
import { createTermPattern } from '../lexicon.js';
import { getBounds } from '../results/ranges.js';
import { segmentRangeLabel } from '../structure/labels.js';
import { MONTH } from '../tokens/dates.js';
import {
  getPrintedText,
  isBracketed,
  isDate,
  isNumeric,
  isPlainNumber,
  joinWords,
} from '../tokens/token.js';
import {
  COMMENTARY_TERMS,
  HISTORY_TERMS,
  PERSONAL_TERMS,
  REPORTING_TERMS,
} from '../vocabulary/sentenceTerms.js';
import { findClauses, splitSentences } from './clauses.js';

const MAX_LINK_WORDS = 10;

const REPORTING_PATTERN = createTermPattern(REPORTING_TERMS);
const PERSONAL_PATTERN = createTermPattern(PERSONAL_TERMS);
const COMMENTARY_PATTERN = createTermPattern(COMMENTARY_TERMS);
const HISTORY_PATTERN = createTermPattern(HISTORY_TERMS);
const PERIOD_PATTERN = new RegExp(String.raw`\b(?:in|im|en|last) (?:20\d\d|${MONTH})\b`);
// In "ferritin was normal and her leptin was 9", the value belongs to another test.
const NEW_SUBJECT_PATTERN =
  /;|(?:,|\b(?:and|but|while|with|und|et|y)) (?!(?:which|at|is|was|has|came|measur|now|taken|it|a (?:marker|measure|level|value))|[a-z]+ at\b)[a-z]/;

/** A line break may have split the range into several tokens. */
function readBounds([previous, token, separator, next]) {
  if (!isPlainNumber(token)) return getBounds(token);
  if (/^(?:-|to|a|bis)$/.test(separator?.text) && next && isPlainNumber(next)) {
    return { low: token.value, high: next.value };
  }
  return /^[<>]$/.test(previous?.text) ? getBounds({ ...token, comparator: previous.text }) : null;
}

function findRange(tokens) {
  const index = tokens.findIndex(isNumeric);
  const token = tokens[index];
  const bounds = index > 0 && readBounds(tokens.slice(index - 1));
  if (!bounds) return undefined;
  const hasKeyword = segmentRangeLabel(joinWords(tokens.slice(0, index))).some(({ tags }) =>
    /^(?:keyword|normalTier)$/.test(tags[0]),
  );
  return hasKeyword || (index === 1 && isBracketed(token)) ? { ...bounds, token } : undefined;
}

const isCommentary = (text) => COMMENTARY_PATTERN.test(text.replace(PERIOD_PATTERN, ''));

/** Tests that a clause states the member's current value: not a threshold, target or old value. */
function statesResult({ mention: { lead, link }, valueToken, trailingTokens }) {
  const trailingText = joinWords(trailingTokens);
  if (link.split(' ').length > MAX_LINK_WORDS || NEW_SUBJECT_PATTERN.test(link)) return false;
  if (isCommentary(`${lead.split(/[,;]/).at(-1)} ${link}`.replace(/\d may|may \d/, '')))
    return false;
  if (HISTORY_PATTERN.test(`${lead} ${link.replace(/from .* to$/, '')} ${trailingText}`))
    return false;
  if (REPORTING_PATTERN.test(link)) return true;
  return !valueToken.isVerbal && (PERSONAL_PATTERN.test(lead) || !isCommentary(trailingText));
}

function createReading({ mention, valueToken, unitToken, ...clause }) {
  const labRange = findRange(clause.followingTokens);
  const tokens = [...clause.precedingTokens.slice(-8), valueToken, labRange?.token ?? valueToken];
  const trailingText = clause.trailingTokens.map(({ text }) => text).join(' ');
  return {
    name: mention.name,
    valueToken,
    unitToken,
    printedUnit: unitToken && getPrintedText(unitToken),
    ranges: { labRange, printedRanges: [], usedRanges: labRange ? [labRange] : [] },
    dateAbove: [...clause.precedingTokens, ...clause.trailingTokens].find(isDate),
    hasOwnUnit: Boolean(unitToken),
    hasOwnRange: Boolean(labRange),
    isSentence: true,
    isOnNameLine: true,
    // "In 2024 her prolactin was 800" may be history.
    isLayoutUncertain: PERIOD_PATTERN.test(`${mention.lead} ${trailingText}`),
    nearbyText: `${mention.lead} ${mention.link}`,
    box: mergeBoxes(tokens.map(({ cell }) => cell)),
  };
}

function readSentence(tokens, page) {
  if (!tokens.some(isNumeric)) return [];
  const text = joinWords(tokens);
  const isAboutMember = REPORTING_PATTERN.test(text) || PERSONAL_PATTERN.test(text);
  if (!isAboutMember && isCommentary(text)) return [];
  return findClauses(tokens)
    .filter(statesResult)
    .map((clause) => ({ ...createReading(clause), page, isAboutMember }));
}

/** Reads the results that the sentences of `paragraphs` state, as in a clinic's letter. */
export const readSentences = (paragraphs) =>
  paragraphs.flatMap(({ cells, page }) =>
    splitSentences(cells.flatMap((cell) => cell.tokens)).flatMap((tokens) =>
      readSentence(tokens, page),
    ),
  );
