import { mergeBoxes } from '../../boxes.js';
import { createTermPattern } from '../lexicon.js';
import { findMention } from '../names/findMention.js';
import { joinWords } from '../structure/entries.js';
import { segmentRangeLabel } from '../structure/labels.js';
import {
  getPrintedText,
  isBracketed,
  isNumeric,
  isPlainNumber,
  isUnit,
  isWord,
} from '../tokens/tokenize.js';
import { isDuration } from '../tokens/units.js';
import * as terms from '../vocabulary/sentenceTerms.js';
import { getBounds } from './ranges.js';

const MAX_TOKENS_BEFORE_VALUE = 24;
const MAX_LINK_WORDS = 9;
const MAX_TOKENS_AFTER_VALUE = 10;

const REPORTING_PATTERN = createTermPattern(terms.REPORTING_TERMS);
const PERSONAL_PATTERN = createTermPattern(terms.PERSONAL_TERMS);
const COMMENTARY_PATTERN = createTermPattern(terms.COMMENTARY_TERMS);
const HISTORY_PATTERN = createTermPattern(terms.HISTORY_TERMS);
const COMPARISON_PATTERN = new RegExp(`${createTermPattern(terms.COMPARISON_TERMS).source}$`);
// In "ferritin was normal and her cortisol was 140", the value belongs to another test.
const NEW_SUBJECT_PATTERN =
  /;|(?:,|\b(?:and|but|while|with|und|et|y)) (?!(?:which|at|is|was|has|came|measur|now|taken|it|a (?:marker|measure))|[a-z]+ at\b)[a-z]/;
const UNITLESS_LINK_PATTERN = /^\W{0,3}(?:(?:level )?(?:was|of|is|de|von|a)|.{0,30} at)?\W{0,3}$/;
const CLAUSE_END_PATTERN = /^(?:[,;(.]|and|but|which|with|und|et|y)$/;
const DOSE_PATTERN = /^(?:m?c?g|ug|iu|ui|ie|units?|micro|milli|daily|once|twice|tablet)/;
const ABBREVIATION_PATTERN = /^(?:[a-z]|dr|mrs?|ms|ref|vs|approx|ca|vit|mio)$/;

function splitSentences(tokens) {
  const sentences = [[]];
  for (const token of tokens) {
    sentences.at(-1).push(token);
    const isAbbreviation =
      token.previous && isWord(token.previous) && ABBREVIATION_PATTERN.test(token.previous.text);
    if (/^[.!?•]$/.test(token.text) && !isAbbreviation) sentences.push([]);
  }
  return sentences;
}

function findRange(tokens) {
  const index = tokens.findIndex(isNumeric);
  const token = tokens[index];
  if (!token || isPlainNumber(token)) return undefined;
  const hasKeyword = segmentRangeLabel(joinWords(tokens.slice(0, index))).some(({ tags }) =>
    /^(?:keyword|normalTier)$/.test(tags[0]),
  );
  return hasKeyword || (index === 1 && isBracketed(token))
    ? { ...getBounds(token), token }
    : undefined;
}

/** Tests that the clause states the member's current value: not a threshold, target or old value. */
function statesResult({ lead, link }, value, trailingText) {
  const clause = `${lead.split(/[,;]/).at(-1)} ${link}`;
  if (link.split(' ').length > MAX_LINK_WORDS + 1 || NEW_SUBJECT_PATTERN.test(link)) return false;
  if (
    COMMENTARY_PATTERN.test(clause.replace(/(?:in|\d) may/, '')) ||
    COMPARISON_PATTERN.test(link.trim())
  )
    return false;
  if (HISTORY_PATTERN.test(`${lead} ${link} ${trailingText}`)) return false;
  const isReported = REPORTING_PATTERN.test(link);
  return isReported || (!value.isVerbal && !COMMENTARY_PATTERN.test(trailingText));
}

function takeClause(tokens) {
  const end = tokens.findIndex(({ text }) => CLAUSE_END_PATTERN.test(text));
  return end === -1 ? tokens : tokens.slice(0, end);
}

/** "41% progressive motility" */
function findMentionAfter(clauseTokens) {
  const mention = clauseTokens.some(isNumeric) ? null : findMention(clauseTokens.slice(0, 4));
  return /^(?:(?:of|de|were) )?(?:normal )?$/.test(mention?.lead) ? { ...mention, link: '' } : null;
}

function createReading({ mention, valueToken, unitToken, labRange, precedingTokens }) {
  const tokens = [...precedingTokens.slice(-8), valueToken, labRange?.token ?? valueToken];
  return {
    name: mention.name,
    valueToken,
    unitToken,
    hasOwnUnit: Boolean(unitToken),
    hasOwnRange: Boolean(labRange),
    printedUnit: unitToken && getPrintedText(unitToken),
    ranges: { labRange, printedRanges: [], usedRanges: labRange ? [labRange] : [] },
    isSentence: true,
    isOnNameLine: true,
    nearbyText: `${mention.lead} ${mention.link}`,
    box: mergeBoxes(tokens.map(({ cell }) => cell)),
  };
}

function readSentence(tokens, page) {
  const text = joinWords(tokens);
  const isAboutMember = REPORTING_PATTERN.test(text) || PERSONAL_PATTERN.test(text);
  if (!isAboutMember && COMMENTARY_PATTERN.test(text)) return [];
  let clauseStart = 0;
  return tokens.flatMap((valueToken, index) => {
    const next = tokens[index + 1];
    if (valueToken.type !== 'number' || isDuration(next)) return [];
    const unitToken = isUnit(next) ? next : undefined;
    if (!unitToken && (valueToken.comparator || DOSE_PATTERN.test(next?.text))) return [];

    const precedingTokens = tokens.slice(
      Math.max(clauseStart, index - MAX_TOKENS_BEFORE_VALUE),
      index,
    );
    const valueEnd = index + (unitToken ? 2 : 1);
    const followingTokens = tokens.slice(valueEnd, valueEnd + MAX_TOKENS_AFTER_VALUE);
    const clauseTokens = takeClause(followingTokens);
    const mentionAfter = unitToken?.text === '%' && findMentionAfter(clauseTokens);
    const mention = mentionAfter || findMention(precedingTokens);
    if (!unitToken && !UNITLESS_LINK_PATTERN.test(mention?.link)) return [];
    // In "rose from 2.1 mU/L to 3.4 mU/L", the name also governs the second number.
    if (!COMPARISON_PATTERN.test(mention?.link))
      clauseStart = valueEnd + (mentionAfter ? clauseTokens.length : 0);
    if (!mention || !statesResult(mention, valueToken, joinWords(clauseTokens))) return [];

    const labRange = findRange(followingTokens);
    return {
      ...createReading({ mention, valueToken, unitToken, labRange, precedingTokens }),
      page,
      isAboutMember,
    };
  });
}

/** Reads the results that the sentences of `paragraphs` state, as in a clinic's letter. */
export const readSentences = (paragraphs) =>
  paragraphs.flatMap(({ cells, page }) =>
    splitSentences(cells.flatMap((cell) => cell.tokens)).flatMap((tokens) =>
      readSentence(tokens, page),
    ),
  );
