import { collectTags, createLexicon, listUnknownTerms } from '../lexicon.js';
import { ANALYTE_TERMS, QUALIFIER_TERMS } from '../vocabulary/analyteTerms.js';
import { MARKER_RULES } from '../vocabulary/markerRules.js';
import { correctSpelling, expandAbbreviation } from './spelling.js';

export const segmentName = createLexicon({ ...ANALYTE_TERMS, ...QUALIFIER_TERMS });

// One misspelt word leaves the other words of its phrase unknown too.
const MAX_MISSPELT_WORDS = 3;
const ANALYTE_TAGS = new Set(Object.keys(ANALYTE_TERMS).map((tags) => tags.split(' ')[0]));
const RULES = MARKER_RULES.map(([markerCode, required, optional, condition]) => ({
  markerCode,
  condition,
  requiredTags: required.split(' '),
  allowedTags: new Set(`neutral ${required} ${optional}`.split(' ')),
}));

// "TSH with reflex to free T4" is a TSH result.
const REFLEX_PATTERN = /(?:with|w\/?)? ?(?:reflex|rflx?|rfx).{0,80}/;

const CYCLE_DAY_PATTERN = /\b(?:days?|jours?|j|tag|dias?|cd) ?\d{1,2}(?: ?- ?\d{1,2})?/;

// British practice systems print a Read code after the name.
const READ_CODE_PATTERN = /\([4x][a-z\d.]{4}\)/;

export const hasAnalyte = (term) => term.tags.some((tag) => ANALYTE_TAGS.has(tag));

function findRule(tags) {
  return RULES.find(
    ({ requiredTags, allowedTags }) =>
      requiredTags.every((tag) => tags.has(tag)) && [...tags].every((tag) => allowedTags.has(tag)),
  );
}

export const isInBrackets = (text, index) =>
  Math.max(text.lastIndexOf('(', index), text.lastIndexOf('[', index)) >
  Math.max(text.lastIndexOf(')', index), text.lastIndexOf(']', index));

function describeName(text) {
  const terms = segmentName(text);
  const tags = collectTags(terms);
  const unknownTerms = listUnknownTerms(terms);
  const isAnalyte = terms.some(hasAnalyte);
  return {
    terms,
    tags,
    isAnalyte,
    rule: isAnalyte ? findRule(tags) : undefined,
    unknownCount: unknownTerms.length,
    unbracketedUnknownCount: unknownTerms.filter(({ start }) => !isInBrackets(text, start)).length,
  };
}

/**
 * Reads a folded test name as a set of tags. `rule` is the marker rule that they satisfy, if any;
 * `unknownCount` counts the words outside the vocabulary; `isCorrected` marks a misspelling.
 */
export function matchName(foldedText) {
  const text = [REFLEX_PATTERN, CYCLE_DAY_PATTERN, READ_CODE_PATTERN].reduce(
    (result, pattern) => result.replace(pattern, ''),
    foldedText,
  );
  const match = describeName(text);
  if (match.unknownCount === 0) return match;
  const expandedText = expandAbbreviation(text);
  if (expandedText !== text) return describeName(expandedText);
  if (match.unbracketedUnknownCount > MAX_MISSPELT_WORDS) return match;
  const correctedText = correctSpelling(text, listUnknownTerms(match.terms));
  if (correctedText === text) return match;
  const correctedMatch = describeName(correctedText);
  const isBetter = correctedMatch.isAnalyte && correctedMatch.unbracketedUnknownCount === 0;
  return isBetter ? { ...correctedMatch, isCorrected: correctedMatch.rule !== match.rule } : match;
}

export const isExactMarker = (match) => Boolean(match?.rule) && match.unbracketedUnknownCount === 0;
