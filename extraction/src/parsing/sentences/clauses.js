import { createTermPattern } from '../lexicon.js';
import { getPrintedText, isNumeric, isUnit, isWord, joinWords } from '../tokens/token.js';
import { isDuration, resolveUnit } from '../tokens/units.js';
import { COMPARISON_TERMS, UPDATE_TERMS } from '../vocabulary/sentenceTerms.js';
import { findMention } from './findMention.js';

const MAX_TOKENS_BEFORE_VALUE = 24;
const MAX_TOKENS_AFTER_VALUE = 10;

const COMPARISON_PATTERN = new RegExp(`${createTermPattern(COMPARISON_TERMS).source}$`);
const UPDATE_PATTERN = new RegExp(
  `${createTermPattern(UPDATE_TERMS).source}(?: (?:is|was|at|to|bei|auf|a|de))*$`,
);
const UNITLESS_LINK_PATTERN = /^\W{0,3}(?:was|of|is|de|von|a|(?:.{0,30} )?(?:at|from))?\W{0,3}$/;
const CLAUSE_END_PATTERN = /^(?:[,;(.]|and|but|which|with|und|et|y)$/;
const DOSE_PATTERN =
  /^(?:m?c?g|ug|iu|ui|ie|units?|(?:micro|milli)grams?|daily|once|twice|tablets?)$/;
const ABBREVIATION_PATTERN = /^(?:[a-z]|dr|mrs?|ms|ref|vs|approx|ca|vit|mio)$/;

export function splitSentences(tokens) {
  const sentences = [[]];
  for (const token of tokens) {
    sentences.at(-1).push(token);
    const { previous, next, text } = token;
    const isAbbreviation = previous && isWord(previous) && ABBREVIATION_PATTERN.test(previous.text);
    const precedesInitial = next?.start === token.end && next.text.length === 1;
    if (/^[.!?•]$/.test(text) && !isAbbreviation && !precedesInitial) sentences.push([]);
  }
  return sentences;
}

function splitPhrases(tokens) {
  const phrases = [[]];
  for (const token of tokens) {
    if (CLAUSE_END_PATTERN.test(token.text)) phrases.push([]);
    else phrases.at(-1).push(token);
  }
  return phrases;
}

/** "41% progressive motility" */
function findMentionAfter(trailingTokens) {
  const mention = trailingTokens.some(isNumeric) ? null : findMention(trailingTokens.slice(0, 4));
  return /^(?:(?:of|de|were) )?(?:normal )?$/.test(mention?.lead) ? { ...mention, link: '' } : null;
}

/** In "HbA1c, a measure of blood sugar, was 34 mmol/mol", the unit shows which test is meant. */
function findMentionBefore(tokens, unitToken) {
  const mention = findMention(tokens);
  const hasUnit = (candidate) =>
    resolveUnit(candidate?.name.match.rule?.markerCode, getPrintedText(unitToken), true).isKnown;
  if (!mention || !unitToken || hasUnit(mention)) return mention;
  const isDelimiter = ({ text }) => /^[,()]$/.test(text);
  const end = tokens.findLastIndex(isDelimiter);
  const start = tokens.slice(0, Math.max(end, 0)).findLastIndex(isDelimiter);
  const outerMention =
    start > 0 && findMention([...tokens.slice(0, start), ...tokens.slice(end + 1)]);
  return outerMention && hasUnit(outerMention) ? outerMention : mention;
}

/** "FSH and LH were 6.8 and 4.1 IU/L respectively" */
function pairRespectively(tokens) {
  const values = tokens.filter(({ type }) => type === 'number');
  const precedingTokens = tokens.slice(0, tokens.indexOf(values[0]));
  const mentions = splitPhrases(precedingTokens).map(findMention).filter(Boolean);
  if (mentions.length !== values.length || tokens.length > 3 * MAX_TOKENS_BEFORE_VALUE) return null;
  return values.map((valueToken, index) => ({
    mention: mentions[index],
    valueToken,
    unitToken: tokens.slice(tokens.indexOf(valueToken)).find(isUnit),
    precedingTokens,
    trailingTokens: [],
    followingTokens: [],
  }));
}

/**
 * Pairs each value in a sentence with the `mention` of its test. `trailingTokens` are the rest of
 * the value's clause; `followingTokens` run on past it.
 */
export function findClauses(tokens) {
  const pairs = tokens.some(({ text }) => text.startsWith('respectiv')) && pairRespectively(tokens);
  if (pairs) return pairs;
  const clauses = [];
  let clauseStart = 0;
  tokens.forEach((valueToken, index) => {
    const next = tokens[index + 1];
    if (valueToken.type !== 'number' || isDuration(next)) return;
    const unitToken = isUnit(next) ? next : undefined;
    if (!unitToken && (valueToken.comparator || DOSE_PATTERN.test(next?.text))) return;

    const precedingTokens = tokens.slice(
      Math.max(clauseStart, index - MAX_TOKENS_BEFORE_VALUE),
      index,
    );
    const valueEnd = index + (unitToken ? 2 : 1);
    const followingTokens = tokens.slice(valueEnd, valueEnd + MAX_TOKENS_AFTER_VALUE);
    const [trailingTokens] = splitPhrases(followingTokens);
    const mentionAfter = unitToken?.text === '%' && findMentionAfter(trailingTokens);
    const ownMention = mentionAfter || findMentionBefore(precedingTokens, unitToken);
    // In "rose from 2.1 mU/L to 3.4 mU/L", the name governs the second number.
    if (COMPARISON_PATTERN.test(ownMention?.link)) return;
    if (!unitToken && !UNITLESS_LINK_PATTERN.test(ownMention?.link)) return;
    clauseStart = valueEnd + (mentionAfter ? trailingTokens.length : 0);

    // "... and is now 450 ng/L" replaces the value before it.
    const isUpdate =
      !ownMention && clauses.length > 0 && UPDATE_PATTERN.test(joinWords(precedingTokens));
    const mention = isUpdate
      ? { name: clauses.pop().mention.name, lead: '', link: '' }
      : ownMention;
    if (mention)
      clauses.push({
        mention,
        isUpdate,
        valueToken,
        unitToken,
        precedingTokens,
        trailingTokens,
        followingTokens,
      });
  });
  return clauses;
}
