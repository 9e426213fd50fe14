import { mergeBoxes } from '../../boxes.js';
import { createTermPattern } from '../lexicon.js';
import {
  isForMembers,
  isMemberSpecific,
  readQualifiers,
  toPrintedRange,
} from '../results/rangeQualifiers.js';
import { getBounds } from '../results/ranges.js';
import { MONTH } from '../tokens/dates.js';
import {
  getPrintedText,
  isBracketed,
  isDate,
  isNumeric,
  isPlainNumber,
  isUnit,
  joinWords,
} from '../tokens/token.js';
import {
  COMMENTARY_TERMS,
  HISTORY_TERMS,
  LIMIT_TERMS,
  PERSONAL_TERMS,
  PRESENT_TERMS,
  REPORTING_TERMS,
} from '../vocabulary/sentenceTerms.js';
import { findClauses, splitSentences } from './clauses.js';

const MAX_LINK_WORDS = 10;

const REPORTING_PATTERN = createTermPattern(REPORTING_TERMS);
const PERSONAL_PATTERN = createTermPattern(PERSONAL_TERMS);
const COMMENTARY_PATTERN = createTermPattern(COMMENTARY_TERMS);
const HISTORY_PATTERN = createTermPattern(HISTORY_TERMS);
const PRESENT_PATTERN = createTermPattern(PRESENT_TERMS);
const LIMIT_PATTERN = createTermPattern(LIMIT_TERMS);
const MONTH_OF_MAY_PATTERN = /(?:in|\d) may|may \d/;
const ASIDE_PATTERN = /^(?:,[^,]{1,60},|\([^)]{1,60}\))/;
const PERIOD_PATTERN = new RegExp(String.raw`\b(?:in|im|en|last) (?:20\d\d|${MONTH})\b`);
// In "ferritin was normal and her leptin was 9", the value belongs to another test.
const NEW_SUBJECT_PATTERN =
  /;|(?:,|\b(?:and|but|while|with|und|et|y)) (?!(?:which|at|is|was|has|came|measur|now|taken|it|a (?:marker|measure|level|value))|[a-z]+ at\b|(?:a|de|bei|mit)$)[a-z]/;

/** A line break may have split the range into several tokens. */
function readBounds([previous, token, separator, next]) {
  if (!isPlainNumber(token)) return getBounds(token);
  if (/^(?:-|to|a|bis)$/.test(separator?.text) && next && isPlainNumber(next)) {
    return { low: token.value, high: next.value };
  }
  return /^[<>]$/.test(previous?.text) ? getBounds({ ...token, comparator: previous.text }) : null;
}

/** Lists the words of the phrase that ends in the range at `index`. */
function listRangeCaption(tokens, index) {
  const start = tokens.slice(0, index - 1).findLastIndex(({ text }) => /^[(,;]$/.test(text));
  return tokens.slice(start + 1, index);
}

function findRange(tokens) {
  const index = tokens.findIndex(isNumeric);
  const token = tokens[index];
  const bounds = index > 0 && readBounds(tokens.slice(index - 1));
  if (!bounds) return undefined;
  const range = { ...bounds, ...readQualifiers(listRangeCaption(tokens, index)), token };
  const { hasKeyword, tags } = readQualifiers(tokens.slice(0, index));
  const isRange = hasKeyword || tags.has('normalTier') || (index === 1 && isBracketed(token));
  // In "which is low (normal 15-150)", the tier is the status of the result.
  if (!range.tags.has('otherGroup')) range.tier = null;
  return isRange && isForMembers(range) ? range : undefined;
}

const isCommentary = (text) => COMMENTARY_PATTERN.test(text.replace(MONTH_OF_MAY_PATTERN, ''));

/** The words before a name, without the end of an aside on the test before it. */
const getOwnLead = ({ lead }) => lead.slice(lead.lastIndexOf(')') + 1);

/** Tests that a clause states the member's value, not a threshold or a target. */
function statesResult({ mention, valueToken, trailingTokens }, isPersonal) {
  const link = mention.link.replace(ASIDE_PATTERN, '');
  if (link.split(' ').length > MAX_LINK_WORDS || NEW_SUBJECT_PATTERN.test(link)) return false;
  if (/which was/.test(link)) return true;
  const lead = isPersonal ? getOwnLead(mention).split(/[,;]/).at(-1) : getOwnLead(mention);
  if (isCommentary(`${lead} ${link}`) || LIMIT_PATTERN.test(lead.split('(').at(-1))) return false;
  if (REPORTING_PATTERN.test(link)) return true;
  return (
    !valueToken.isVerbal &&
    (PERSONAL_PATTERN.test(lead) || !isCommentary(joinWords(trailingTokens)))
  );
}

/** "Last year" before a test also applies to the tests after it, up to a word such as "now". */
function removeHistory(clauses) {
  let isHistory = false;
  return clauses.filter(({ mention, trailingTokens, isUpdate }, index) => {
    // After another value, only the words since the last comma are about this test.
    const lead =
      index === 0
        ? mention.lead
        : getOwnLead(mention)
            .split(/,| and /)
            .at(-1);
    const link = mention.link.replace(/from .* to$/, '');
    if (isUpdate || PRESENT_PATTERN.test(`${mention.lead} ${link}`)) isHistory = false;
    else isHistory ||= HISTORY_PATTERN.test(lead);
    return !isHistory && !HISTORY_PATTERN.test(`${link} ${joinWords(trailingTokens)}`);
  });
}

function createReading({ mention, valueToken, unitToken, ...clause }) {
  const labRange = findRange(clause.followingTokens);
  const usedRanges = labRange ? [labRange] : [];
  const rangeUnit = labRange?.token.next;
  const tokens = [...clause.precedingTokens.slice(-8), valueToken, labRange?.token ?? valueToken];
  const trailingText = clause.trailingTokens.map(({ text }) => text).join(' ');
  return {
    name: mention.name,
    valueToken,
    unitToken,
    printedUnit: unitToken && getPrintedText(unitToken),
    printedRangeUnit: isUnit(rangeUnit) ? getPrintedText(rangeUnit) : undefined,
    ranges: {
      labRange,
      printedRanges: usedRanges.filter(isMemberSpecific).map(toPrintedRange),
      usedRanges,
    },
    dateAbove: [...clause.precedingTokens, ...clause.trailingTokens].find(isDate),
    hasOwnUnit: Boolean(unitToken),
    hasOwnRange: Boolean(labRange),
    isSentence: true,
    isOnNameLine: true,
    // "In 2024 her prolactin was 800" may be history.
    isLayoutUncertain: PERIOD_PATTERN.test(`${getOwnLead(mention)} ${trailingText}`),
    nearbyText: `${mention.lead} ${mention.link}`,
    trailingText,
    box: mergeBoxes(tokens.map(({ cell }) => cell)),
  };
}

function readSentence(tokens, page) {
  if (!tokens.some(isNumeric)) return [];
  const text = joinWords(tokens);
  const isPersonal = REPORTING_PATTERN.test(text) || PERSONAL_PATTERN.test(text);
  const clauses = removeHistory(findClauses(tokens)).filter((clause) =>
    statesResult(clause, isPersonal),
  );
  // "Less estrone (16%) and little estriol (1%) bind to SHBG" is not a list of results.
  const listedCount = clauses.filter(
    ({ mention, valueToken }) => mention.name.match.rule || !isBracketed(valueToken),
  ).length;
  // "Vitamin D is 41 nmol/L, which is a little low."
  const isStatement = clauses.some(
    ({ mention: { lead, link }, valueToken }) =>
      !lead && link === 'is' && isPlainNumber(valueToken),
  );
  const isAboutMember = isPersonal || ((listedCount > 1 || isStatement) && !isCommentary(text));
  return clauses.map((clause) => ({ ...createReading(clause), page, isAboutMember }));
}

/** Reads the results that the sentences of `paragraphs` state, as in a clinic's letter. */
export const readSentences = (paragraphs) =>
  paragraphs.flatMap(({ cells, page }) =>
    splitSentences(cells.flatMap((cell) => cell.tokens)).flatMap((tokens) =>
      readSentence(tokens, page),
    ),
  );
