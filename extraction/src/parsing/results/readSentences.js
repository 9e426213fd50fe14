import { mergeBoxes } from '../../boxes.js';
import { createTermPattern } from '../lexicon.js';
import { hasAnalyte, segmentName } from '../names/matchName.js';
import { joinWords } from '../structure/entries.js';
import { createLabel, segmentRangeLabel } from '../structure/labels.js';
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

const joinTokens = (tokens, getText) =>
  tokens
    .map(
      (token, index) =>
        (index > 0 && token.previous?.end !== token.start ? ' ' : '') + getText(token),
    )
    .join('');

const isNameTerm = (term) =>
  term?.tags.length > 0 &&
  term.start !== null &&
  !/^(?:neutral|normal|grade.)$/.test(term.tags[0]) &&
  !/^(?:no|not|last)$/.test(term.text);

/** Finds the last test named in `tokens`, with its qualifiers, and the words on either side. */
function findMention(tokens) {
  const text = joinTokens(tokens, (token) => token.text);
  const nameTerms = segmentName(text);
  const analyteIndex = nameTerms.findLastIndex(hasAnalyte);
  if (analyteIndex === -1) return null;
  const isJoined = (index) =>
    !/[,;:]/.test(text.slice(nameTerms[index - 1].start ?? 0, nameTerms[index].start));
  const isSpecimen = (term) => /^(?:serum|plasma|blood|de|du|en)$/.test(term?.text);
  let [first, last] = [analyteIndex, analyteIndex];
  while (
    first > 0 &&
    (nameTerms[first].start === null ||
      ((isNameTerm(nameTerms[first - 1]) || isSpecimen(nameTerms[first - 1])) && isJoined(first)))
  )
    first -= 1;
  while (nameTerms[last + 1]?.start === null || isNameTerm(nameTerms[last + 1])) last += 1;
  const [start, end] = [nameTerms[first].start, nameTerms[last + 1]?.start ?? text.length];
  const printedText = joinTokens(tokens, getPrintedText).slice(start, end);
  return {
    name: createLabel(printedText, text.slice(start, end), {}),
    lead: text.slice(0, start),
    link: text.slice(end),
  };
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
  if (link.split(' ').length > MAX_LINK_WORDS + 1 || link.includes(';')) return false;
  if (
    COMMENTARY_PATTERN.test(clause.replace(/(?:in|\d) may/, '')) ||
    COMPARISON_PATTERN.test(link.trim())
  )
    return false;
  if (HISTORY_PATTERN.test(`${lead} ${link} ${trailingText}`)) return false;
  const isReported = REPORTING_PATTERN.test(link);
  return isReported || (!value.isVerbal && !COMMENTARY_PATTERN.test(trailingText));
}

const isMeasurement = (token, next) => token.type === 'number' && isUnit(next) && !isDuration(next);

function readSentence(tokens, page) {
  const text = joinWords(tokens);
  const isAboutMember = REPORTING_PATTERN.test(text) || PERSONAL_PATTERN.test(text);
  if (!isAboutMember && COMMENTARY_PATTERN.test(text)) return [];
  let clauseStart = 0;
  return tokens.flatMap((token, index) => {
    const next = tokens[index + 1];
    const unitToken = isMeasurement(token, next) ? next : undefined;
    const isUnitless = isPlainNumber(token) && !isUnit(next) && !DOSE_PATTERN.test(next?.text);
    if (!unitToken && !isUnitless) return [];
    const before = tokens.slice(Math.max(clauseStart, index - MAX_TOKENS_BEFORE_VALUE), index);
    const mention = findMention(before);
    // In "rose from 2.1 to 3.4", the name also governs the second number.
    if (unitToken && !COMPARISON_PATTERN.test(joinWords(before))) clauseStart = index + 2;
    if (
      !mention ||
      (!unitToken &&
        !/^\W{0,3}(?:(?:level )?(?:was|of|is|de|von|a)|.{0,30} at)?\W{0,3}$/.test(mention.link))
    )
      return [];
    if (!unitToken) clauseStart = index + 1;

    const after = tokens.slice(index + (unitToken ? 2 : 1), index + MAX_TOKENS_AFTER_VALUE);
    const clauseEnd = after.findIndex((other) =>
      /^(?:[,;(]|and|but|which|with|und|et|y)$/.test(other.text),
    );
    if (
      !statesResult(mention, token, joinWords(clauseEnd === -1 ? after : after.slice(0, clauseEnd)))
    )
      return [];
    const labRange = findRange(after);
    const cells = [...before.slice(-8), token, labRange?.token ?? token].map(({ cell }) => cell);
    return {
      name: mention.name,
      valueToken: token,
      unitToken,
      hasOwnUnit: Boolean(unitToken),
      printedUnit: unitToken && getPrintedText(unitToken),
      ranges: { labRange, printedRanges: [], usedRanges: labRange ? [labRange] : [] },
      page,
      isSentence: true,
      isAboutMember,
      isOnNameLine: true,
      nearbyText: `${mention.lead} ${mention.link}`,
      box: mergeBoxes(cells),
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
