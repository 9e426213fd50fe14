import { getHorizontalGap } from '../../layout/geometry.js';
import { collectTags } from '../lexicon.js';
import {
  isBracketed,
  isDate,
  isNumeric,
  isPlainNumber,
  isUnit,
  joinWords,
} from '../tokens/token.js';
import { getRole } from './headers.js';
import { isRangeCaption, segmentHeader } from './labels.js';

const MAX_CAPTION_TOKENS = 6;
const CAPTION_ROLES = ['result', 'range', 'change'];
export const STATUS_PATTERN = /(?:in|of|within|outside|above|below)(?: normal| reference)? ?range$/;
const NORMAL_PATTERN = /\bnormale?s?\b(?! (?:range|val))/;

/** A caption may be wrapped after its colon, or be one of a row above the ranges of a scale. */
function findCaptionAbove(token, lineAbove, rangeCount) {
  if (token.previous || isPlainNumber(token) || !lineAbove || lineAbove.isHeader) return undefined;
  const isCaption = (cell) => isRangeCaption(cell.label) && !cell.tokens.some(isNumeric);
  const isScale = rangeCount > 1 && lineAbove.cells.filter(isCaption).length === rangeCount;
  return lineAbove.cells.find(
    (cell) =>
      getHorizontalGap(cell, token) < 0 && (isScale || cell.text.endsWith(':')) && isCaption(cell),
  )?.tokens;
}

/** Finds the unit of "Follicular  pg/mL  12-233", which stands between a caption and its range. */
function findLeadingUnit(tokens) {
  const index = tokens.findIndex((token) => isUnit(token) || isNumeric(token));
  const [unit, range] = [tokens[index], tokens[index + 1]];
  const precedesRange = isUnit(unit) && range && isNumeric(range) && !isPlainNumber(range);
  return precedesRange && isRangeCaption(tokens[0].cell.label) ? unit : undefined;
}

/**
 * Sets `captionTokens` on each numeric token: the text between it and the number before it. A unit
 * between the caption and a range is that range's `leadingUnit`.
 */
export function attachCaptions(tokens, lineAbove) {
  const rangeCount = tokens.filter((token) => isNumeric(token) && !isPlainNumber(token)).length;
  const leadingUnit = findLeadingUnit(tokens);
  if (leadingUnit) tokens.find(isNumeric).leadingUnit = leadingUnit;
  let captionTokens = [];
  for (const token of tokens) {
    if (token === leadingUnit) continue;
    if (isNumeric(token))
      token.captionTokens = findCaptionAbove(token, lineAbove, rangeCount) ?? captionTokens;
    if (isNumeric(token) || (isUnit(token) && !isBracketed(token))) captionTokens = [];
    else captionTokens.push(token);
  }
}

/** Sets `role` from a caption such as "Result". With a colon, or as "Previous", it overrides the token's column. */
export function applyCaptionRole(token) {
  const caption = joinWords(token.captionTokens.slice(-MAX_CAPTION_TOKENS));
  const title = caption.replace(STATUS_PATTERN, '').replace(NORMAL_PATTERN, '');
  const role = getRole(collectTags(segmentHeader(title)));
  // "Low: 20" is a limit, but "Low 20" may be a flag and its value.
  const isField = token.previous?.text === ':' || /limit|min|max/.test(caption);
  const isLimit = isField && (role === 'low' || role === 'high');
  const isOwnField =
    (role === 'range' || /^(?:result|ergebnis)/.test(caption)) &&
    CAPTION_ROLES.includes(role) &&
    token.previous?.text === ':';
  if (token.next?.text === '→' && isPlainNumber(token.next.next ?? {})) token.role = 'previous';
  else if (role === 'previous' || isOwnField) token.role = role;
  else if (isLimit || CAPTION_ROLES.includes(role)) token.role ??= role;
}

/** After the result, a number with a date of its own is an earlier one: "1,98 (12/03/2025)". */
export function markDatedValues(tokens) {
  const dates = tokens.filter(isDate);
  const [first, ...others] = tokens.filter(isNumeric);
  if (dates.length !== 1 || dates[0].isCollectionDate || dates[0].left < first?.left) return;
  for (const token of others.filter(isPlainNumber)) {
    const neighbors = [token.next, token.next?.next, ...token.captionTokens];
    if (neighbors.includes(dates[0])) token.role ??= 'previous';
  }
}
